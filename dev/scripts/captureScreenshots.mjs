// Usage: npm run screenshots -- [variant...|all] [Playwright argument...]
// Example: npm run screenshots -- small large-text home.screens.js
import {execa} from 'execa';
import {SCREENSHOT_VARIANTS} from '../../e2e/support/screenshotVariants.mjs';

const DEFAULT_VARIANTS = ['light', 'dark'];

const args = process.argv.slice(2);
const variantNames = Object.keys(SCREENSHOT_VARIANTS);
const selectedVariants = variantNames.filter(
  name => args.includes(name) || args.includes('all'),
);
const projectArgs = (
  selectedVariants.length > 0 ? selectedVariants : DEFAULT_VARIANTS
).map(name => `--project=${name}`);
const otherArgs = args.filter(arg => ![...variantNames, 'all'].includes(arg));

const {exitCode} = await execa(
  'playwright',
  ['test', ...otherArgs, ...projectArgs],
  {
    preferLocal: true,
    stdio: 'inherit',
    reject: false,
  },
);
process.exitCode = exitCode ?? 1;
