const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Names each Android launcher alias after its icon. Without a label, a calculator would be called Alcove. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const { $: alias } of application['activity-alias']) {
      alias['android:label'] = alias['android:name'].replace('.MainActivity', '');
      // Otherwise a launcher that prefers round icons falls back to the application's own.
      alias['android:roundIcon'] = alias['android:icon'];
    }
    return mod;
  });
