const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { getMainActivityOrThrow, getMainApplicationOrThrow } = AndroidConfig.Manifest;
const TARGET = '.MainActivity';

const launches = ({ category = [] }) =>
  category.some(({ $ }) => $['android:name'] === 'android.intent.category.LAUNCHER');

/**
 * Gives the app's own icon an alias like each disguise's. A change of icon disables whatever the app was
 * opened through, and that must never be the activity that the aliases lead to.
 */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = getMainApplicationOrThrow(mod.modResults);
    const activity = getMainActivityOrThrow(mod.modResults);
    activity['intent-filter'] = activity['intent-filter']?.filter((filter) => !launches(filter)) ?? [];

    const name = `${TARGET}${config.name}`;
    const disguises = application['activity-alias'].filter(({ $ }) => $['android:name'] !== name);
    for (const { $: alias } of disguises) {
      // Without these, a launcher falls back to the application's own name and round icon.
      alias['android:label'] = alias['android:name'].replace(TARGET, '');
      alias['android:roundIcon'] = alias['android:icon'];
    }
    const own = {
      $: { 'android:name': name, 'android:exported': 'true', 'android:targetActivity': TARGET },
      'intent-filter': disguises[0]['intent-filter'],
    };
    application['activity-alias'] = [own, ...disguises];
    return mod;
  });
