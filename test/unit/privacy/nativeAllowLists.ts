import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { AndroidConfig } from 'expo/config-plugins';
import { XMLParser } from 'fast-xml-parser';

import { TOOL_ENVIRONMENT } from '../../../dev/toolEnvironment';

/** None gives access to personal data. Only reminders ask for one: POST_NOTIFICATIONS and SCHEDULE_EXACT_ALARM. */
export const ALLOWED_ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WAKE_LOCK',
].map((name) => `android.permission.${name}`);

/** The app requests none of them. App Store Connect refuses a binary that links EventKit without its purpose strings. */
const ALLOWED_IOS_PURPOSE_KEYS = [
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  'NSRemindersFullAccessUsageDescription',
  'NSRemindersUsageDescription',
];

/** Before adding a module, check its manifest, its native dependencies and what it sends. */
const ALLOWED_NATIVE_MODULES = [
  '@expo/dom-webview',
  '@expo/log-box',
  '@expo/ui',
  '@react-native-async-storage/async-storage',
  '@react-native-masked-view/masked-view',
  'expo',
  'expo-asset',
  'expo-audio',
  'expo-calendar',
  'expo-clipboard',
  'expo-constants',
  'expo-document-picker',
  'expo-file-system',
  'expo-font',
  'expo-glass-effect',
  'expo-haptics',
  'expo-image',
  'expo-keep-awake',
  'expo-linking',
  'expo-localization',
  'expo-modules-core',
  'expo-modules-jsi',
  'expo-network',
  'expo-router',
  'expo-secure-store',
  'expo-sharing',
  'expo-splash-screen',
  'expo-status-bar',
  'expo-symbols',
  'expo-system-ui',
  'react-native-gesture-handler',
  'react-native-get-random-values',
  'react-native-notify-kit',
  'react-native-pager-view',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
  'react-native-view-shot',
  'react-native-worklets',
];

export interface IntrospectedConfig {
  android: { manifest: AndroidConfig.Manifest.AndroidManifest; gradleProperties: object[] };
  ios: Record<'infoPlist' | 'entitlements' | 'expoPlist', Record<string, unknown>>;
}

/** The directory of each linked package, by its name. */
export type NativeModules = Record<string, string>;

function runJsonCommand<Result>(scriptName: string, commandArguments: string[], projectRoot: string): Result {
  const output = execFileSync(
    process.execPath,
    [require.resolve(scriptName), ...commandArguments, '--json'],
    {
      cwd: projectRoot,
      env: { ...process.env, ...TOOL_ENVIRONMENT },
      encoding: 'utf8',
    },
  );
  return JSON.parse(output) as Result;
}

/** Runs every config plugin, as a native build does. */
export function introspectConfig(projectRoot: string): IntrospectedConfig {
  type Output = { _internal: { modResults: IntrospectedConfig } };
  return runJsonCommand<Output>('expo/bin/cli', ['config', '--type', 'introspect'], projectRoot)._internal
    .modResults;
}

export function findNativeModules(projectRoot: string): NativeModules {
  const nativeModules: NativeModules = {};
  for (const platform of ['android', 'ios']) {
    const runAutolinking = <Result>(command: string) =>
      runJsonCommand<Result>('expo/bin/autolinking', [command, '--platform', platform], projectRoot);
    const expoModules = runAutolinking<Record<string, { path: string }>>('search');
    const { dependencies } = runAutolinking<{ dependencies: Record<string, { root: string }> }>(
      'react-native-config',
    );
    for (const [name, { path }] of Object.entries(expoModules)) nativeModules[name] = path;
    for (const [name, { root }] of Object.entries(dependencies)) nativeModules[name] = root;
  }
  return nativeModules;
}

function readLibraryPermissions(packageDirectory: string): string[] {
  const manifestPath = join(packageDirectory, 'android/src/main/AndroidManifest.xml');
  if (!existsSync(manifestPath)) return [];
  const parser = new XMLParser({ ignoreAttributes: false, isArray: (name) => name === 'uses-permission' });
  type LibraryManifest = { manifest: { 'uses-permission'?: { '@_android:name': string }[] } };
  const { manifest } = parser.parse(readFileSync(manifestPath)) as LibraryManifest;
  return (manifest['uses-permission'] ?? []).map((element) => element['@_android:name']);
}

/** Introspection omits the manifests of libraries, so they are merged here as Gradle merges them. */
export function listAndroidPermissions(
  { android }: IntrospectedConfig,
  nativeModules: NativeModules,
): string[] {
  const permissions = new Set(Object.values(nativeModules).flatMap(readLibraryPermissions));
  for (const { $: attributes } of android.manifest.manifest['uses-permission'] ?? []) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  return [...permissions].sort();
}

/** Returns the name of each permission, capability and module that is not allowed. */
export function findNativeViolations(config: IntrospectedConfig, nativeModules: NativeModules): string[] {
  return [
    ...listAndroidPermissions(config, nativeModules).filter(
      (name) => !ALLOWED_ANDROID_PERMISSIONS.includes(name),
    ),
    ...Object.keys(config.ios.infoPlist).filter(
      (key) => /UsageDescription$|^UIBackgroundModes$/.test(key) && !ALLOWED_IOS_PURPOSE_KEYS.includes(key),
    ),
    ...Object.keys(config.ios.entitlements),
    ...Object.keys(nativeModules).filter((name) => !ALLOWED_NATIVE_MODULES.includes(name)),
  ];
}
