import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { doubleTapHandlers } from '@/components/controls/doubleTap';
import { EntryOverlays } from '@/features/entry';
import { WriteFailureBanner } from '@/features/recovery';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { connectivityChanged } from '@/store/network/networkSlice';
import { colors } from '@/theme';

import { renderStackScreen } from './SubPageLayout';
import { BackgroundTasks } from '../components/BackgroundTasks';
import { SheetHost } from '../sheets/SheetHost';

function useConnectivity(): void {
  const dispatch = useAppDispatch();
  const { networkMonitor } = useServices();
  useEffect(
    () => networkMonitor.subscribe((isOnline) => dispatch(connectivityChanged(isOnline))),
    [dispatch, networkMonitor],
  );
}

const navigationTheme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, primary: colors.accent },
};

/** On web, a screen under a card loses its layout, and its virtualized lists their scroll positions. */
const PRESENTATION = Platform.OS === 'web' ? 'transparentModal' : 'card';

export default function RootLayout() {
  const isMotionReduced = useReducedMotion();
  useConnectivity();
  return (
    <ThemeProvider value={navigationTheme}>
      <View style={styles.root} {...doubleTapHandlers}>
        <SheetHost>
          <WriteFailureBanner />
          <Stack
            screenLayout={renderStackScreen}
            screenOptions={{
              headerShown: false,
              presentation: PRESENTATION,
              animation: isMotionReduced ? 'none' : 'default',
            }}
          />
          <EntryOverlays />
        </SheetHost>
        <BackgroundTasks />
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
