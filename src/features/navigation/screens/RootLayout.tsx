import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { EntryOverlays } from '@/features/entry';
import { WriteFailureBanner } from '@/features/recovery';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { colors } from '@/theme';

import { BackgroundTasks } from '../components/BackgroundTasks';

const navigationTheme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, primary: colors.accent },
};

export default function RootLayout() {
  const isMotionReduced = useReducedMotion();
  return (
    <ThemeProvider value={navigationTheme}>
      <View style={styles.root}>
        <WriteFailureBanner />
        <Stack screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }} />
        <EntryOverlays />
        <BackgroundTasks />
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
