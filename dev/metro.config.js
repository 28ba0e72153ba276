const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.assetExts.push('csv', 'wasm');
// Playwright's output would otherwise trigger Fast Refresh.
config.resolver.blockList = [
  config.resolver.blockList,
  /[\\/](screenshots|test-results)[\\/]/,
].flat();

module.exports = config;
