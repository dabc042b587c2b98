const { getDefaultConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

const { cacheVersion } = require('./scripts/phone-settings');

const config = {
  ...getDefaultConfig(__dirname),
  // The cache is shared between checkouts, yet its entries hold absolute paths.
  cacheVersion: `${__dirname} ${cacheVersion}`,
};

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
  // Otherwise bundling rewrites tsconfig.json.
  disableTypeScriptGeneration: true,
});
