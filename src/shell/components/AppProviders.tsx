import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { StoreProvider } from '@/features/recovery';
import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/services';
import type { StoreLoader } from '@/storage/persistence/StoreLoader';

import { AppLanguageProvider, DeviceLanguageProvider } from './LanguageProvider';
import { SheetHost } from '../sheets/SheetHost';

interface AppProvidersProps {
  services: Services;
  storeLoader: StoreLoader;
  children: ReactNode;
}

export function AppProviders({ services, storeLoader, children }: AppProvidersProps) {
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="light" />
        <DeviceLanguageProvider>
          <StoreProvider loader={storeLoader} onSettled={hideSplashScreen} RecoveryLayout={SheetHost}>
            <AppLanguageProvider>{children}</AppLanguageProvider>
          </StoreProvider>
        </DeviceLanguageProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
