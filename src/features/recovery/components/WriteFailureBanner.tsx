import { useTransition } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components/feedback/Banner';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { selectHasWriteFailed } from '@/store/storage/storageStatusSlice';
import { tryFlushStorage } from '@/store/storage/storageThunks';
import { colors, contentWidths, spacing } from '@/theme';

export function WriteFailureBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { top } = useSafeAreaInsets();
  const hasWriteFailed = useAppSelector(selectHasWriteFailed);
  const [isRetrying, startTransition] = useTransition();
  if (!hasWriteFailed) return null;

  // The screen below adds the top inset too, so the banner overlaps that empty padding.
  return (
    <View style={[styles.container, { paddingTop: top + spacing.sm, marginBottom: -top }]}>
      <Banner
        tone="danger"
        icon="warning-outline"
        title={t('storage.writeFailure.title')}
        message={t('storage.writeFailure.message')}
        action={{
          label: t('common.actions.retry'),
          isBusy: isRetrying,
          onPress: () => startTransition(() => dispatch(tryFlushStorage())),
        }}
        style={styles.banner}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    zIndex: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.background,
  },
  banner: { width: '100%', maxWidth: contentWidths.text, borderColor: colors.danger },
});
