const fs = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withAppDelegate, withDangerousMod } = require('expo/config-plugins');

const RULES_NAME = 'data_extraction_rules';
const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');
const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

// "seabag" is ROOT_DIRECTORY_NAME of src/device/files.js. AsyncStorage excludes its own directory.
const SWIFT_ANCHOR = '    let delegate = ReactNativeDelegate()';
const SWIFT_EXCLUSION = `    var dataDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("seabag", isDirectory: true)
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: dataDirectory, withIntermediateDirectories: true)
    try? dataDirectory.setResourceValues(resourceValues)

`;

/** From Android 12, allowBackup="false" no longer stops a transfer to another phone. */
function withAndroidExclusion(config) {
  config = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    return modConfig;
  });
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await fs.mkdir(directory, { recursive: true });
      await fs.writeFile(path.join(directory, `${RULES_NAME}.xml`), EXTRACTION_RULES);
      return modConfig;
    },
  ]);
}

/** iOS has no setting for this: the app marks the directory at each launch. */
function withIosExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (!contents.includes(SWIFT_ANCHOR)) {
      throw new Error(`AppDelegate.swift lacks the line "${SWIFT_ANCHOR.trim()}"; update SWIFT_ANCHOR.`);
    }
    if (!contents.includes(SWIFT_EXCLUSION)) {
      modConfig.modResults.contents = contents.replace(SWIFT_ANCHOR, SWIFT_EXCLUSION + SWIFT_ANCHOR);
    }
    return modConfig;
  });
}

/** Keeps scans, drafts and cached records out of cloud backups and transfers to another phone. */
module.exports = function withBackupExclusion(config) {
  return withIosExclusion(withAndroidExclusion(config));
};
