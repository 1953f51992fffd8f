import { mkdirSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';

import { XMLParser } from 'fast-xml-parser';

import {
  ALLOWED_ANDROID_PERMISSIONS,
  findNativeModules,
  findNativeViolations,
  introspectConfig,
  listAndroidPermissions,
} from './nativeAllowLists';
import appJson from '../../../app.json';

const repositoryRoot = resolve(__dirname, '../../..');
const config = introspectConfig(repositoryRoot);

function readBackupRules(path: string): unknown {
  const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '', ignoreDeclaration: true });
  return parser.parse(readFileSync(join(repositoryRoot, 'plugins/android-resources', path)));
}

test('the app has only the allowed permissions and native modules', () => {
  const nativeModules = findNativeModules(repositoryRoot);
  expect(findNativeViolations(config, nativeModules)).toEqual([]);
  expect(listAndroidPermissions(config, nativeModules)).toEqual(ALLOWED_ANDROID_PERMISSIONS);
});

test('a project with the default audio plugin, push and a tracking module fails the allow-lists', () => {
  const parentDirectory = mkdtempSync(join(tmpdir(), 'mitacho-native-'));
  const projectRoot = join(parentDirectory, 'app');
  const contentsByPath = {
    'app.json': JSON.stringify({
      expo: {
        name: 'app',
        plugins: ['expo-audio'],
        ios: { entitlements: { 'aps-environment': 'production' } },
      },
    }),
    'package.json': JSON.stringify({ name: 'app', dependencies: { expo: '*', tracker: '*' } }),
    'node_modules/tracker/package.json': JSON.stringify({ name: 'tracker', version: '1.0.0' }),
    'node_modules/tracker/expo-module.config.json': JSON.stringify({ platforms: ['android'] }),
    'node_modules/tracker/android/src/main/AndroidManifest.xml':
      '<manifest><uses-permission android:name="com.google.android.gms.permission.AD_ID"/></manifest>',
  };
  try {
    symlinkSync(join(repositoryRoot, 'node_modules'), join(parentDirectory, 'node_modules'), 'junction');
    for (const [path, contents] of Object.entries(contentsByPath)) {
      mkdirSync(dirname(join(projectRoot, path)), { recursive: true });
      writeFileSync(join(projectRoot, path), contents);
    }
    expect(findNativeViolations(introspectConfig(projectRoot), findNativeModules(projectRoot))).toEqual(
      expect.arrayContaining([
        'android.permission.RECORD_AUDIO',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'com.google.android.gms.permission.AD_ID',
        'NSMicrophoneUsageDescription',
        'UIBackgroundModes',
        'aps-environment',
        'tracker',
      ]),
    );
  } finally {
    rmSync(parentDirectory, { recursive: true });
  }
});

test('Android backs up nothing to the cloud, and transfers the database to a new device', () => {
  expect(config.android.manifest.manifest.application?.[0]?.$).toMatchObject({
    'android:allowBackup': 'true',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
    'android:fullBackupContent': '@xml/backup_rules',
  });
  const exclude = ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
    domain,
    path: '.',
  }));
  const include = { domain: 'database', path: '.' };
  expect(readBackupRules('xml/data_extraction_rules.xml')).toEqual({
    'data-extraction-rules': { 'cloud-backup': { exclude }, 'device-transfer': { include } },
  });
  expect(readBackupRules('xml-v28/backup_rules.xml')).toEqual({
    'full-backup-content': { include: { ...include, requireFlags: 'deviceToDeviceTransfer' } },
  });
  expect(readBackupRules('xml/backup_rules.xml')).toEqual({ 'full-backup-content': { exclude } });
});

test('iOS declares no tracking and excludes the storage from backups', () => {
  const { privacyManifests } = appJson.expo.ios;
  expect(privacyManifests).toMatchObject({ NSPrivacyTracking: false, NSPrivacyTrackingDomains: [] });
  expect(
    privacyManifests.NSPrivacyCollectedDataTypes.map((type) => type.NSPrivacyCollectedDataTypeTracking),
  ).toEqual([false, false]);
  expect(config.ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
});

test('the update check is off on both platforms', () => {
  expect(config.ios.expoPlist.EXUpdatesEnabled).toBe(false);
  expect(config.android.manifest.manifest.application?.[0]?.['meta-data']).toContainEqual({
    $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
  });
});

test("Android's storage limit is 200 MB", () => {
  expect(config.android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '200',
  });
});

test.each(['android/build.gradle', 'RNNotifee.podspec', 'RNNotifeeCore.podspec'])(
  "the notification library's %s links no push or messaging SDK",
  (path) => {
    const text = readFileSync(join(repositoryRoot, 'node_modules/react-native-notify-kit', path), 'utf8');
    const dependencyLines = text.match(/^\s*(?:api|implementation|runtimeOnly|s\.dependency)\b.*/gm) ?? [];
    expect(dependencyLines).not.toHaveLength(0);
    expect(dependencyLines.join('\n')).not.toMatch(/firebase|messaging|push|play-services|installreferrer/i);
  },
);
