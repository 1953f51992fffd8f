const { cp } = require('node:fs/promises');
const { join } = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

function withBackupRuleFiles(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(
        modConfig.modRequest.projectRoot,
      );
      await cp(join(__dirname, 'android-resources'), resourceDirectory, { recursive: true });
      return modConfig;
    },
  ]);
}

/**
 * Excludes the app from Android's cloud backup and keeps device-to-device transfer. Before Android 12,
 * `allowBackup="false"` would disable both.
 */
module.exports = function withLocalOnlyBackup(config) {
  return withAndroidManifest(withBackupRuleFiles(config), (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return manifestConfig;
  });
};
