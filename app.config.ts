import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.alcove';
const PAGE = { light: '#F4F7FC', dark: '#081225' };

const picture = (name: string) => `./assets/icons/${name}.png`;
// The drawing fills the whole layer, so the background only has to be opaque.
const adaptive = (name: string) => ({
  foregroundImage: picture(`${name}-adaptive`),
  backgroundColor: PAGE.dark,
});
const disguise = (name: string) => ({
  name,
  ios: picture(name.toLowerCase()),
  android: adaptive(name.toLowerCase()),
});

// Libraries ask for these, and the app needs none of them.
const BLOCKED_PERMISSIONS = [
  'android.permission.RECORD_AUDIO',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.ACTIVITY_RECOGNITION',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

const config: ExpoConfig = {
  name: 'Alcove',
  slug: 'alcove',
  // expo-router throws at launch without one. with-no-links keeps it from the system.
  scheme: 'alcove',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: picture('default'),
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    adaptiveIcon: adaptive('default'),
    allowBackup: false,
    // Without it, Android 12 samples the accelerometer too slowly to see a shake.
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    blockedPermissions: BLOCKED_PERMISSIONS,
  },
  web: { output: 'single' },
  // Plugins edit the native projects in reverse order, so those that correct a library come first.
  plugins: [
    './plugins/with-no-os-backup',
    './plugins/with-no-reporting',
    './plugins/with-no-links',
    './plugins/with-launcher-aliases',
    './plugins/with-network-rules',
    ['expo-router', { sitemap: false }],
    'react-native-quick-crypto',
    ['expo-alternate-app-icons', ['Calculator', 'Clock', 'Notes'].map(disguise)],
    [
      'expo-build-properties',
      {
        android: { networkInspector: false },
        // Built with the iOS 27 SDK, an app without scenes stops at launch.
        ios: { networkInspector: false, enableSceneSupport: true },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'Photos that you take stay inside this app.',
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-dev-client', { addGeneratedScheme: false }],
    // The screens are in English, and the pad must read 1 2 3 in every locale.
    ['expo-localization', { supportsRTL: false }],
    ['expo-notifications', { icon: picture('notification') }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-sensors', { motionPermission: false }],
    [
      'expo-splash-screen',
      {
        image: picture('splash'),
        imageWidth: 96,
        backgroundColor: PAGE.light,
        dark: { image: picture('splash'), backgroundColor: PAGE.dark },
      },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true, baseUrl: process.env.WEB_BASE_URL },
};

export default config;
