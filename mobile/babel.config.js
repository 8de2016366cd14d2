module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // Jest has no UI runtime and uses few of these packages' modules, so it skips most of their transform time.
      test: fileName =>
        /node_modules[\\/]react-native-(reanimated|worklets|gesture-handler)[\\/]/.test(
          fileName,
        ),
      env: {
        test: {
          presets: [
            ['babel-preset-expo', {reanimated: false, lazyImports: () => true}],
          ],
        },
      },
    },
  ],
};
