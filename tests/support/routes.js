const fs = require('node:fs');
const path = require('node:path');

/** Returns the path of every route in app/, relative to it. */
function listRouteFiles() {
  return fs
    .readdirSync(path.resolve(__dirname, '../../app'), { recursive: true })
    .map((filePath) => filePath.replaceAll(path.sep, '/'))
    .filter((filePath) => filePath.endsWith('.js') && !filePath.endsWith('_layout.js'))
    .sort();
}

/** Returns a URL that `routeFile` renders. `params` has a value for each dynamic segment. */
function buildRouteUrl(routeFile, params) {
  if (routeFile === '+not-found.js') return '/unknown';
  const pathname = routeFile.replace(/\(\w+\)\//, '').replace(/(\/?index)?\.js$/, '');
  return `/${pathname.replace(/\[(\w+)\]/g, (_segment, name) => params[name])}`;
}

module.exports = { buildRouteUrl, listRouteFiles };
