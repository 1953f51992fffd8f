import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { z } from 'zod';

import { preloadIconFont } from '@/components/Icon';
import type { Services } from '@/services/services';
import { AppProviders } from '@/shell/components/AppProviders';
import { createStoreLoader } from '@/storage/persistence/StoreLoader';

export function registerApp(services: Services): void {
  // zod otherwise compiles schemas with `new Function`, which the page's policy forbids and Hermes runs unoptimized.
  z.config({ jitless: true });
  void preventAutoHideAsync();
  const storeLoader = createStoreLoader(services);
  preloadIconFont();
  const routes = require.context('./app');

  function App() {
    return (
      <AppProviders services={services} storeLoader={storeLoader}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  }
  registerRootComponent(App);
}
