import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useTranslation } from '@/i18n/useTranslation';
import { colors, spacing } from '@/theme';

/** A normal launch ends before this delay, and so shows no flash of a spinner. */
const SPINNER_DELAY_MS = 1_000;

export function LoadingScreen() {
  const { t } = useTranslation();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsSlow(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <View role="status" style={styles.screen}>
      {isSlow && (
        <>
          <ActivityIndicator aria-hidden size="large" color={colors.accentText} />
          <AppText color="secondaryText">{t('storage.loading')}</AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    backgroundColor: colors.background,
  },
});
