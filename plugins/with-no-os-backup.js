const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');

const RULES_NAME = 'no_extraction';
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const exclusions = DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`).join('\n');
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${exclusions}
  </cloud-backup>
  <device-transfer>
${exclusions}
  </device-transfer>
</data-extraction-rules>
`;

// Documents/SQLite is where expo-sqlite keeps the vault's files. The mark covers all that the folder holds.
const EXCLUDE_AT_LAUNCH = `    var databases = URL.documentsDirectory.appendingPathComponent("SQLite", isDirectory: true)
    var keptOnDevice = URLResourceValues()
    keptOnDevice.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: databases, withIntermediateDirectories: true)
    try? databases.setResourceValues(keptOnDevice)`;

// From Android 12 on, allowBackup=false still lets a transfer to a new phone copy the app's files.
const withExtractionRules = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(folder, { recursive: true });
      await writeFile(path.join(folder, `${RULES_NAME}.xml`), RULES);
      return mod;
    },
  ]);

const withBackupOff = (config) =>
  withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:fullBackupContent': 'false',
      'android:dataExtractionRules': `@xml/${RULES_NAME}`,
    });
    return mod;
  });

// mergeContents throws when a new template lacks the anchor, so the exclusion cannot go missing quietly.
const withExcludedFolder = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_AT_LAUNCH,
      tag: 'no-os-backup',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '    //',
    }).contents;
    return mod;
  });

/** Keeps the vault's files out of cloud backup and device transfer. */
module.exports = (config) => withPlugins(config, [withExtractionRules, withBackupOff, withExcludedFolder]);
