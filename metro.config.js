const fs = require('node:fs');
const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const ENV_FILE_PATH = path.join(__dirname, '.env');

if (fs.existsSync(ENV_FILE_PATH)) {
  process.loadEnvFile(ENV_FILE_PATH);
}

const apiUrl = process.env.RONDA_API_URL ?? '';
const defaultConfig = getDefaultConfig(__dirname);

/** Metro calls this once per bundle, before it transforms any module. */
function getTransformOptions(entryFiles, {dev, platform}) {
  const isPhoneRelease = !dev && ['android', 'ios'].includes(platform);
  if (isPhoneRelease && !/^https:\/\/\S+$/.test(apiUrl)) {
    throw new Error(
      `RONDA_API_URL must be an https:// URL in a release build, got "${apiUrl}"`,
    );
  }
  return defaultConfig.transformer.getTransformOptions();
}

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines the address, so a cached module would keep an earlier one.
  cacheVersion: apiUrl,
  transformer: {getTransformOptions},
  resolver: {
    // Large or fast-changing directories that hold no module of the app.
    blockList: /[\\/](\.venv|\.data|\.mypy_cache|test-results)([\\/]|$)/,
  },
});
