// Keeps ideas and scripts out of the phone's own cloud backups and device-to-device transfers.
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

// SQLite and MMKV write under Documents. A folder's mark covers what is later put in it, and is
// set at every launch because file operations can clear it.
const EXCLUDE_FOLDERS = `    for folder in [FileManager.SearchPathDirectory.documentDirectory, .applicationSupportDirectory] {
      do {
        var url = try FileManager.default.url(for: folder, in: .userDomainMask, appropriateFor: nil, create: true)
        var values = URLResourceValues()
        values.isExcludedFromBackup = true
        try url.setResourceValues(values)
      } catch {
        NSLog("Could not exclude a data folder from backup: %@", error.localizedDescription)
      }
    }`;

const RULES_NAME = 'without_backups';
const EXCLUDE_DOMAINS = ['root', 'file', 'database', 'sharedpref']
    .flatMap((domain) => [domain, `device_${domain}`])
    .concat('external')
    .map((domain) => `    <exclude domain="${domain}" path="." />`)
    .join('\n');

// From Android 12, allowBackup="false" no longer stops a transfer to a new phone. These rules do.
const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_DOMAINS}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_DOMAINS}
  </device-transfer>
</data-extraction-rules>
`;

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withExcludedFolders = (config) =>
    withAppDelegate(config, (mod) => {
        // Throws when a new template lacks the anchor, so the exclusion is never silently lost.
        mod.modResults.contents = CodeGenerator.mergeContents({
            src: mod.modResults.contents,
            newSrc: EXCLUDE_FOLDERS,
            tag: 'without-backups',
            anchor: /let delegate = ReactNativeDelegate\(\)/,
            offset: 0,
            comment: '//',
        }).contents;
        return mod;
    });

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withBackupOff = (config) =>
    withAndroidManifest(config, (mod) => {
        Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
            'android:allowBackup': 'false',
            'android:fullBackupContent': 'false',
            'android:dataExtractionRules': `@xml/${RULES_NAME}`,
        });
        return mod;
    });

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withExtractionRules = (config) =>
    withDangerousMod(config, [
        'android',
        async (mod) => {
            const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
            await mkdir(folder, { recursive: true });
            await writeFile(path.join(folder, `${RULES_NAME}.xml`), EXTRACTION_RULES);
            return mod;
        },
    ]);

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withoutBackups(config) {
    return withPlugins(config, [withExcludedFolders, withBackupOff, withExtractionRules]);
};
