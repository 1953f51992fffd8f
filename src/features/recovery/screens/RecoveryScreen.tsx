import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { Banner } from '@/components/feedback/Banner';
import { Icon } from '@/components/Icon';
import { ConfirmDialog } from '@/components/sheet/ConfirmDialog';
import type { StoreLoader } from '@/storage/persistence/StoreLoader';
import type { ReadFailureReason } from '@/storage/storageErrors';
import { colors, contentWidths, radii, spacing } from '@/theme';

import { useRecoveryScreen } from '../hooks/useRecoveryScreen';

export function RecoveryScreen({ loader, reason }: { loader: StoreLoader; reason: ReadFailureReason }) {
  const { t } = useTranslation();
  const { pendingAction, failedAction, savedEntryCount, ...screen } = useRecoveryScreen(loader);
  const isPending = pendingAction !== undefined;

  return (
    <SafeAreaView role="main" style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.summary}>
          <View style={styles.iconCircle}>
            <Icon name="medkit-outline" size={40} color="warning" />
          </View>
          <AppText variant="title" headingLevel={1} style={styles.centered}>
            {t('storage.recovery.title')}
          </AppText>
          <AppText color="bodyText" style={styles.centered}>
            {t(`storage.recovery.reason.${reason}`)}
          </AppText>
          {failedAction !== 'discard' && (
            <AppText color="success" style={styles.centered}>
              {t('storage.recovery.unchanged')}
            </AppText>
          )}
        </View>
        {failedAction && (
          <Banner
            tone="danger"
            icon="alert-circle-outline"
            title={t(`storage.recovery.${failedAction}Failed`)}
          />
        )}
        {savedEntryCount !== undefined && !failedAction && (
          <Banner
            tone="success"
            icon="checkmark-circle-outline"
            title={t('storage.recovery.saved')}
            message={
              savedEntryCount > 0
                ? t('storage.recovery.savedEntries', { count: savedEntryCount })
                : t('storage.recovery.savedWithoutEntries')
            }
          />
        )}
        <Button
          icon="refresh"
          label={t('common.actions.retry')}
          isBusy={pendingAction === 'retry'}
          disabled={isPending}
          onPress={screen.retryLoad}
        />
        <Button
          variant="secondary"
          icon="download-outline"
          label={t('storage.recovery.saveRawData')}
          isBusy={pendingAction === 'save'}
          disabled={isPending}
          onPress={screen.saveRawData}
        />
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('storage.recovery.startEmpty')}
          disabled={isPending}
          onPress={() => screen.setIsConfirmingDiscard(true)}
        />
      </ScrollView>
      {screen.isConfirmingDiscard && (
        <ConfirmDialog
          isDestructive
          title={t('storage.recovery.confirmTitle')}
          message={t('storage.recovery.confirmMessage')}
          confirmLabel={t('storage.recovery.confirm')}
          isBusy={isPending}
          onConfirm={screen.discardLibrary}
          onCancel={() => screen.setIsConfirmingDiscard(false)}
        />
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: contentWidths.dialog,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  summary: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.md },
  iconCircle: {
    marginBottom: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.pill,
    backgroundColor: colors.warningTint,
  },
  centered: { textAlign: 'center' },
});
