const metroWorker = require('metro-transform-worker');

// Metro inlines `Platform.select` with its `native` branch even for the web.
// Without inlining, react-native-web picks the `default` branch at run time.
module.exports = {
  getCacheKey: metroWorker.getCacheKey,
  transform: (config, projectRoot, filename, data, options) =>
    metroWorker.transform(config, projectRoot, filename, data, {
      ...options,
      inlinePlatform: false,
    }),
};
