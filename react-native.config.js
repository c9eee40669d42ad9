module.exports = {
  dependencies: {
    // On iOS nothing stops ML Kit's usage reports, so modules/vision-text reads there.
    '@react-native-ml-kit/text-recognition': { platforms: { ios: null } },
  },
};
