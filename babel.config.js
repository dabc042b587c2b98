module.exports = api => {
  const underJest = api.env('test');
  return {
    // NativeWind's preset brings the worklets plugin with it.
    presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
    plugins: [
      // Jest cannot hoist mocks past the compiler's caches, nor run import().
      underJest ? 'dynamic-import-node' : 'react-compiler',
      ['module-resolver', { alias: { '@': './src' } }],
      './scripts/phone-settings',
    ],
  };
};
