import { registerApp } from '@/registerApp';
import { registerServiceWorker } from '@/services/installation';
import { createNotificationService } from '@/services/notifications';
import { applyConnectionPolicy } from '@/services/requestPolicy';
import { createServices } from '@/services/services';
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createInAppNotifications } from './createInAppNotifications';
import { getAddresses, getPorts, PROJECT_ID } from '../stack/addresses';

// The emulators run on the machine that serves this bundle, with the same port offset.
const appUrl = new URL(Platform.OS === 'web' ? location.origin : `http://${Constants.expoConfig?.hostUri}`);
const addresses = getAddresses(Number(appUrl.port) - getPorts(0).app, appUrl.hostname);
const authUrl = `http://${addresses.authHost}`;

applyConnectionPolicy(addresses.functionsUrl, {
  identityUrl: authUrl,
  tokenUrl: authUrl,
  firestoreUrl: `http://${addresses.firestoreHost}`,
});
registerApp(
  createServices(
    { functionsUrl: addresses.functionsUrl, firebaseApiKey: 'demo-api-key', firebaseProjectId: PROJECT_ID },
    async () => (await import('./connectEmulators')).connectEmulators(addresses),
    Platform.OS === 'web' || isRunningInExpoGo() ? createInAppNotifications() : createNotificationService(),
  ),
);
// Metro serves no service worker.
if (!__DEV__) registerServiceWorker();
