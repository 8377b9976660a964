module.exports = {
  presets: ['babel-preset-expo'],
  // Jest cannot run import() by itself.
  env: { test: { plugins: ['dynamic-import-node'] } },
};
