import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';

// The database and the photo. Shared preferences stay out: they hold the sync key and the alarms.
const FILES = '<include domain="file" path="."/>';

const RULES = {
  backup_rules: `<full-backup-content>${FILES}</full-backup-content>`,
  data_extraction_rules: `<data-extraction-rules><cloud-backup>${FILES}</cloud-backup><device-transfer>${FILES}</device-transfer></data-extraction-rules>`,
};

/** expo-secure-store's own rules would leave the archive out of Android's backup and transfer. */
const withDeviceBackup: ConfigPlugin = (config) => {
  const withRuleFiles = withDangerousMod(config, [
    'android',
    async (mod): Promise<typeof mod> => {
      const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(folder, { recursive: true });
      for (const [name, xml] of Object.entries(RULES))
        await writeFile(path.join(folder, `${name}.xml`), xml);
      return mod;
    },
  ]);
  return withAndroidManifest(withRuleFiles, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });
};

export default withDeviceBackup;
