/** Keeps Expo, the Firebase CLI and firebase-admin from contacting any outside host. */
export const TOOL_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  // Without this, function discovery listens on a random port between 8000 and 8999.
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
} as const;

/** Returns the variables of the Expo dev server. An undefined value removes an inherited variable. */
export function getExpoEnvironment(lanHost?: string) {
  return {
    ...TOOL_ENVIRONMENT,
    // Expo Go on an iPhone requires the CLI's user name, which an offline CLI omits from the manifest.
    EXPO_OFFLINE: lanHost ? undefined : TOOL_ENVIRONMENT.EXPO_OFFLINE,
    REACT_NATIVE_PACKAGER_HOSTNAME: lanHost,
    // One bundle, as in a phone's release build, so that every screen opens at once and offline.
    EXPO_NO_METRO_LAZY: '1',
  };
}
