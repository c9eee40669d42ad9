const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
} = require('expo/config-plugins');

/** Writes Android's `@xml/NAME`, for every build or for one build type. */
exports.withXmlResource = (config, { name, xml, sourceSet = 'main' }) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src', sourceSet, 'res/xml');
      await mkdir(folder, { recursive: true });
      await writeFile(path.join(folder, `${name}.xml`), `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`);
      return mod;
    },
  ]);

exports.withApplicationAttributes = (config, attributes) =>
  withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, attributes);
    return mod;
  });

/** Runs Swift before React Native starts. It throws if a new template lacks the anchor. */
exports.withSwiftAtLaunch = (config, { tag, swift }) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: swift,
      tag,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '    //',
    }).contents;
    return mod;
  });
