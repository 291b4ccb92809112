const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const escapeRegExp = require('lodash/escapeRegExp');
const { withNativeWind } = require('nativewind/metro');

const root = join(__dirname, '..');
const config = getDefaultConfig(__dirname);
config.watchFolders = [root];
// Logs and test output would otherwise trigger Fast Refresh.
const outputPattern = new RegExp(`^${escapeRegExp(root)}/(dev/\\.run|screenshots|test-results)/`);
config.resolver.blockList = [config.resolver.blockList, outputPattern].flat();

module.exports = withNativeWind(config, {
  input: join(root, 'global.css'),
  configPath: join(root, 'tailwind.config.ts'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
