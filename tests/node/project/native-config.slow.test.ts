import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { APP_ICON_NAMES } from '@/platform/privacy/app-icon-names';

import config from '../../../app.config';

const DISGUISES = ['Calculator', 'Clock', 'Notes'];
const ANDROID = 'android/app/src/main';

const project = mkdtempSync(join(tmpdir(), 'alcove-prebuild-'));
const generated = (path: string) => readFileSync(join(project, path), 'utf8');

/** The attributes of each manifest element with this tag, without their namespaces. */
const declared = (tag: string): Record<string, string>[] =>
  [...generated(`${ANDROID}/AndroidManifest.xml`).matchAll(new RegExp(`<${tag} [^>]*`, 'g'))].map(
    ([element]) =>
      Object.fromEntries([...element.matchAll(/:(\w+)="([^"]*)"/g)].map(([, name, value]) => [name, value])),
  );

const lastWords = (elements: Record<string, string>[], removed: boolean) =>
  elements.filter(({ node }) => (node === 'remove') === removed).map(({ name }) => name?.split('.').at(-1));

beforeAll(() => {
  for (const path of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    cpSync(path, join(project, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');
  execFileSync(process.execPath, [resolve('node_modules/expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: project,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => rmSync(project, { recursive: true }));

describe('Android', () => {
  test('asks for the camera and fast sensors, and strikes out gallery, microphone and push', () => {
    const permissions = declared('uses-permission');
    expect(lastWords(permissions, false)).toEqual([
      'CAMERA',
      'HIGH_SAMPLING_RATE_SENSORS',
      'INTERNET',
      'VIBRATE',
    ]);
    expect(lastWords(permissions, true)).toEqual(
      expect.arrayContaining([
        'ACTIVITY_RECOGNITION',
        'BIND_GET_INSTALL_REFERRER_SERVICE',
        'READ_EXTERNAL_STORAGE',
        'READ_MEDIA_IMAGES',
        'RECEIVE',
        'RECORD_AUDIO',
        'SYSTEM_ALERT_WINDOW',
        'WRITE_EXTERNAL_STORAGE',
      ]),
    );
  });

  test('keeps files out of cloud backup and device transfer', () => {
    const [application] = declared('application');
    expect(application).toMatchObject({ allowBackup: 'false', fullBackupContent: 'false' });
    const rules = generated(`${ANDROID}/res/${application?.dataExtractionRules?.slice(1)}.xml`);
    for (const route of ['cloud-backup', 'device-transfer']) {
      const section = rules.slice(rules.indexOf(`<${route}>`), rules.indexOf(`</${route}>`));
      expect(section).toContain('<exclude domain="root" path="." />');
      expect(section).toContain('<exclude domain="file" path="." />');
    }
  });

  test('is launched only through an alias, so that no change of icon disables the activity', () => {
    const manifest = generated(`${ANDROID}/AndroidManifest.xml`);
    const aliases = /<activity-alias.*?<\/activity-alias>/gs;
    expect(manifest.match(aliases)).toEqual(Array(4).fill(expect.stringContaining('category.LAUNCHER')));
    expect(manifest.replace(aliases, '')).not.toContain('<intent-filter');
    expect(declared('activity-alias')[0]).toEqual({
      name: `.MainActivity${APP_ICON_NAMES.default}`,
      exported: 'true',
      targetActivity: '.MainActivity',
    });
  });

  test('allows plain HTTP only to the phone itself, except in development', () => {
    const rules = `res/${declared('application')[0]?.networkSecurityConfig?.slice(1)}.xml`;
    const release = generated(`${ANDROID}/${rules}`);
    expect(release).toContain('<base-config cleartextTrafficPermitted="false"');
    expect(release.match(/[^>]+(?=<\/domain>)/g)).toEqual(['localhost', '127.0.0.1', '::1']);
    expect(generated(`android/app/src/debug/${rules}`)).toContain(
      '<base-config cleartextTrafficPermitted="true"',
    );
  });

  test('is not mirrored in a right-to-left locale', () => {
    expect(generated(`${ANDROID}/res/values/strings.xml`)).toMatch(
      /"ExpoLocalization_supportsRTL"[^>]*>false</,
    );
  });

  test('has an alias for each disguise, with its own name and icon', () => {
    const aliases = declared('activity-alias').slice(1);
    expect(aliases.map(({ label, enabled }) => [label, enabled])).toEqual(
      DISGUISES.map((name) => [name, 'false']),
    );
    for (const { label = '', icon = '' } of aliases) {
      expect(icon).toBe(`@mipmap/ic_launcher_${label.toLowerCase()}`);
      expect(generated(`${ANDROID}/res/mipmap-anydpi-v26/${icon.split('/')[1]}.xml`)).toContain(
        '<foreground',
      );
    }
  });

  test("removes ML Kit's way of reporting to Google", () => {
    expect(lastWords([...declared('service'), ...declared('receiver')], true)).toEqual([
      'TransportBackendDiscovery',
      'JobInfoSchedulerService',
      'AlarmManagerSchedulerBroadcastReceiver',
    ]);
  });
});

describe('iOS', () => {
  test('asks for the camera alone in a release, and has no push entitlement', () => {
    const plist = generated('ios/Alcove/Info.plist');
    expect(plist.match(/NS\w+UsageDescription/g)).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
    ]);
    expect(generated('ios/Alcove.xcodeproj/project.pbxproj')).toContain(
      'Delete :NSLocalNetworkUsageDescription',
    );
    expect(plist).not.toContain('UIBackgroundModes');
    expect(generated('ios/Alcove/Alcove.entitlements')).not.toContain('<key>');
  });

  test("excludes expo-sqlite's folder from backup before React Native starts", () => {
    expect(readFileSync('node_modules/expo-sqlite/ios/SQLiteModule.swift', 'utf8')).toContain(
      'documentDirectory?.appendingPathComponent("SQLite")',
    );
    expect(generated('ios/Alcove/AppDelegate.swift')).toMatch(
      /documentsDirectory\.appendingPathComponent\("SQLite".*isExcludedFromBackup = true.*setResourceValues.*ExpoReactNativeFactory\(/s,
    );
  });

  test('starts from a scene, as the iOS 27 SDK requires', () => {
    expect(generated('ios/Alcove/Info.plist')).toContain('<string>EXExpoAppSceneDelegate</string>');
    const delegate = generated('ios/Alcove/AppDelegate.swift');
    expect(delegate).toContain('ExpoReactNativeFactoryProvider');
    expect(delegate).not.toMatch(/UIWindow\(|startReactNative/);
  });

  test('empties and switches off the URL cache before React Native starts', () => {
    expect(generated('ios/Alcove/AppDelegate.swift')).toMatch(
      /removeAllCachedResponses.*memoryCapacity: 0, diskCapacity: 0.*ExpoReactNativeFactory\(/s,
    );
  });

  // Xcode writes these names into the built Info.plist.
  test.each(DISGUISES)('has the %s icon', (name) => {
    expect(generated('ios/Alcove.xcodeproj/project.pbxproj')).toMatch(
      new RegExp(`ALTERNATE_APPICON_NAMES = \\([^)]*${name}`),
    );
    expect(
      existsSync(join(project, `ios/Alcove/Images.xcassets/${name}.appiconset/${name.toLowerCase()}.png`)),
    ).toBe(true);
  });
});

// The app's libraries are devDependencies, so that installing the server does not fetch them.
test.each([
  ['android', ['BootClockModule', 'PrivateKeyboardPackage'], []],
  ['ios', ['BootClockModule', 'VisionTextModule'], ['@react-native-ml-kit/text-recognition']],
])('%s links %j, and every native library in package.json but %j', (platform, local, leftOut) => {
  const linked = (command: string) => {
    const cli = resolve('node_modules/expo/bin/autolinking');
    return JSON.parse(
      execFileSync(process.execPath, [cli, command, '-p', platform, '--json'], { encoding: 'utf8' }),
    );
  };
  const { modules } = linked('resolve');
  const names = [
    ...modules.map(({ packageName }) => packageName),
    ...Object.keys(linked('react-native-config').dependencies),
  ];
  const { dependencies, devDependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  const buildFile = platform === 'ios' ? /\.podspec$/ : /^build\.gradle/;
  const native = Object.keys({ ...dependencies, ...devDependencies }).filter((name) =>
    ['', platform]
      .map((folder) => join('node_modules', name, folder))
      .some((folder) => existsSync(folder) && readdirSync(folder).some((file) => buildFile.test(file))),
  );
  expect(native).toEqual(expect.arrayContaining(['expo-sqlite', 'react-native-quick-crypto']));
  // React Native is what the others link into.
  expect(native.filter((name) => !names.includes(name))).toEqual([...leftOut, 'react-native']);
  for (const name of local) expect(JSON.stringify(modules)).toContain(name);
});

test('the router has the scheme that it needs, and neither system knows of it', () => {
  expect(config.scheme).toBe('alcove');
  expect(declared('data').map(({ scheme }) => scheme)).not.toContain(config.scheme);
  expect(generated('ios/Alcove/Info.plist')).not.toContain('CFBundleURL');
});

test.each([`${ANDROID}/AndroidManifest.xml`, `${ANDROID}/res/values/strings.xml`, 'ios/Alcove/Info.plist'])(
  '%s says nothing of money and opens no development link',
  (path) => expect(generated(path)).not.toMatch(/money|financ|wallet|cash|receipt|vault|exp\+/i),
);
