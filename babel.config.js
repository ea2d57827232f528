module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // The router imports these indexes, which would otherwise run their whole libraries at start.
      test: (file) => /react-native-(web.dist|screens.lib.module).index\.js$/.test(file),
      plugins: [['@babel/plugin-transform-modules-commonjs', { lazy: () => true }]],
    },
  ],
};
