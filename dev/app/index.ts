import { registerApp } from '@/registerApp';
import { createServices } from '@/services/createServices';
import { applyConnectionPolicy } from '@/services/network/applyConnectionPolicy';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { getAddresses, PROJECT_ID } from '../stack/addresses';

// The emulators run on the machine that serves this bundle.
const host = Platform.OS === 'web' ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
const addresses = getAddresses(Number(process.env.EXPO_PUBLIC_DEV_PORT_OFFSET ?? 0), host);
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
  ),
);
