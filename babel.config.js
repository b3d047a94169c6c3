module.exports = {
  presets: ['babel-preset-expo'],
  // Jest has no `import()`, which every lazy screen uses.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
