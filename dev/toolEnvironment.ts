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
