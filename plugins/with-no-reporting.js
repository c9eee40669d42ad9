const { AndroidConfig, withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');

// ML Kit sends usage figures to Google through these parts of the Data Transport library.
const TRANSPORT = 'com.google.android.datatransport.runtime';
const REMOVED = {
  service: [
    `${TRANSPORT}.backends.TransportBackendDiscovery`,
    `${TRANSPORT}.scheduling.jobscheduling.JobInfoSchedulerService`,
  ],
  receiver: [`${TRANSPORT}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`],
};

const withoutTransport = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const [tag, names] of Object.entries(REMOVED)) {
      application[tag] = [
        ...(application[tag] ?? []).filter((entry) => !names.includes(entry.$['android:name'])),
        ...names.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
      ];
    }
    return mod;
  });

// expo-notifications asks for push; reminders are local.
const withoutPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** Removes the channels to Google and Apple that libraries bring along. */
module.exports = (config) => withoutPush(withoutTransport(config));
