module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module:react-native-dotenv', {allowlist: ['RONDA_API_URL'], quiet: true}],
    ['@babel/plugin-proposal-decorators', {legacy: true}],
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
