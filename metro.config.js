const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // Large or fast-changing directories that hold no module of the app.
    blockList: /[\\/](\.venv|\.data|\.mypy_cache|test-results)([\\/]|$)/,
  },
});
