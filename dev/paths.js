// CommonJS, so that Node scripts, Jest and Playwright can all import it.
const path = require('node:path');

/** Returns the absolute path of `segments`, relative to the repository root. */
function resolveRepositoryPath(...segments) {
  return path.resolve(__dirname, '..', ...segments);
}

module.exports = {resolveRepositoryPath};
