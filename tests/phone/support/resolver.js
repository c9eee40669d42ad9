const nativeResolver = require('@react-native/jest-preset/jest/resolver');
const workletsResolver = require('react-native-worklets/jest/resolver');

module.exports = (request, options) =>
  workletsResolver(request, {
    ...options,
    defaultResolver: (path, chosen) =>
      nativeResolver(path, { ...chosen, defaultResolver: options.defaultResolver }),
  });
