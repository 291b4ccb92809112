const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const root = join(__dirname, '..');
const config = getDefaultConfig(__dirname);
config.watchFolders = [root];

module.exports = withNativeWind(config, {
  input: join(root, 'global.css'),
  configPath: join(root, 'tailwind.config.ts'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
