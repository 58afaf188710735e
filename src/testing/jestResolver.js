const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveReanimated = require('react-native-reanimated/jest/resolver');

/** Without its `.native` files, WatermelonDB's SQLite adapter runs on better-sqlite3. */
module.exports = function resolveModule(request, options) {
  const isInsideWatermelon = options.basedir.includes('watermelondb');
  return resolveReanimated(request, {
    ...options,
    extensions: isInsideWatermelon
      ? options.extensions?.filter(extension => !extension.includes('native'))
      : options.extensions,
    defaultResolver: (path, resolverOptions) =>
      resolveReactNative(path, {
        ...resolverOptions,
        defaultResolver: options.defaultResolver,
      }),
  });
};
