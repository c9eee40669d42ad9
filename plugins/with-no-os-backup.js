const { withPlugins } = require('expo/config-plugins');

const { withApplicationAttributes, withSwiftAtLaunch, withXmlResource } = require('./native-edits');

const RULES_NAME = 'no_extraction';
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const exclusions = DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`).join('\n');
const RULES = `<data-extraction-rules>
  <cloud-backup>
${exclusions}
  </cloud-backup>
  <device-transfer>
${exclusions}
  </device-transfer>
</data-extraction-rules>`;

// Documents/SQLite is where expo-sqlite keeps the vault's files. The mark covers all that the folder holds.
const EXCLUDE_AT_LAUNCH = `    var databases = URL.documentsDirectory.appendingPathComponent("SQLite", isDirectory: true)
    var keptOnDevice = URLResourceValues()
    keptOnDevice.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: databases, withIntermediateDirectories: true)
    try? databases.setResourceValues(keptOnDevice)`;

/** Keeps the vault's files out of cloud backup and device transfer. */
module.exports = (config) =>
  withPlugins(config, [
    // From Android 12 on, allowBackup=false still lets a transfer to a new phone copy the app's files.
    [withXmlResource, { name: RULES_NAME, xml: RULES }],
    [
      withApplicationAttributes,
      { 'android:fullBackupContent': 'false', 'android:dataExtractionRules': `@xml/${RULES_NAME}` },
    ],
    [withSwiftAtLaunch, { tag: 'no-os-backup', swift: EXCLUDE_AT_LAUNCH }],
  ]);
