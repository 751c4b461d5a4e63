import {GENERATED_PATHS, generateApiTypes} from './apiTypes.mjs';

await generateApiTypes();
console.log(`Generated ${GENERATED_PATHS.join(', ')}`);
