const path = require('node:path');

/**
 * @param {string[]} sourcePaths Absolute paths from a source map.
 * @returns {string[]} The directories of the npm packages that contain them.
 */
function getPackageDirectories(sourcePaths) {
  const pattern = /^.*[\\/]node_modules[\\/](@[^\\/]+[\\/])?[^\\/]+/;
  return [...new Set(sourcePaths.flatMap((source) => pattern.exec(source)?.[0] ?? []))];
}

/**
 * @param {string[]} sourcePaths
 * @param {string} repositoryRoot
 * @returns {string[]}
 */
function findDevSources(sourcePaths, repositoryRoot) {
  return sourcePaths.filter((source) => source.startsWith(path.join(repositoryRoot, 'dev/')));
}

/**
 * @param {string} bundleText
 * @param {string} accountsJson The content of dev/accounts.json.
 * @returns {string[]} The e-mail addresses and passwords that occur in the bundle.
 */
function findTestLogins(bundleText, accountsJson) {
  const logins = [];
  JSON.parse(accountsJson, (key, value) => {
    if (key === 'email' || key === 'password') logins.push(value);
    return value;
  });
  if (logins.length === 0) throw new Error('accountsJson has no "email" or "password" key');
  return logins.filter((login) => bundleText.includes(login));
}

module.exports = { findDevSources, findTestLogins, getPackageDirectories };
