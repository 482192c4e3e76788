const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** Metro for an entry under dev/, whose code and packages are at the repository's root. */
module.exports = function metroConfig(entryFolder) {
  const root = path.resolve(__dirname, '..');
  const config = getDefaultConfig(entryFolder);
  config.watchFolders = [root];
  config.resolver.blockList = [/[/\\]\.cache[/\\]/];
  return config;
};
