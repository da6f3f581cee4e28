module.exports = function createConfig(api) {
  api.cache(true);
  return { presets: ['babel-preset-expo'] };
};
