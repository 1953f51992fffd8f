import { registerApp } from '@/registerApp';
import { parseAppConfig } from '@/services/appConfig';
import { registerServiceWorker } from '@/services/installation';
import { createNotificationService } from '@/services/notifications';
import { applyConnectionPolicy } from '@/services/requestPolicy';
import { createServices } from '@/services/services';
import { DEFAULT_CONNECTION } from '@/sync/firebase/FirebaseConnection';

// The bundler inlines a variable only where it is read by its full name.
const config = parseAppConfig({
  EXPO_PUBLIC_FUNCTIONS_URL: process.env.EXPO_PUBLIC_FUNCTIONS_URL,
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
});

applyConnectionPolicy(config.functionsUrl, DEFAULT_CONNECTION);
registerApp(
  createServices(config, () => import('@/sync/firebase/createSyncClient'), createNotificationService()),
);
registerServiceWorker();
