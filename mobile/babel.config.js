module.exports = {
  presets: ['babel-preset-expo'],
  // Jest cannot run import() as Metro does.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
