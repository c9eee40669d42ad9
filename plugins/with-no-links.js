const { AndroidConfig, withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

const withoutIntentFilter = (config) =>
  withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    activity['intent-filter'] = activity['intent-filter']?.filter(({ data }) => !data) ?? [];
    return mod;
  });

const withoutUrlTypes = (config) =>
  withInfoPlist(config, (mod) => {
    delete mod.modResults.CFBundleURLTypes;
    return mod;
  });

/** Registers no URL scheme with the system, so that no link can open the app or show it behind its disguise. */
module.exports = (config) => withoutUrlTypes(withoutIntentFilter(config));
