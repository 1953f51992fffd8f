import type { TFunction } from 'i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { Banner } from '@/components/feedback/Banner';
import { Icon } from '@/components/Icon';
import { ConfirmDialog } from '@/components/sheet/ConfirmDialog';
import { useTranslation } from '@/i18n/useTranslation';
import type { SalvagedLibrary } from '@/storage/persistence/recovery/salvageLibrary';
import type { StoreLoader } from '@/storage/persistence/StoreLoader';
import type { ReadFailureReason } from '@/storage/storageErrors';
import { colors, contentWidths, radii, spacing } from '@/theme';

import { RestorePointsSheet } from '../components/RestorePointsSheet';
import { useRecoveryScreen } from '../hooks/useRecoveryScreen';

function describeSalvage(t: TFunction, { entryCount, totalCount }: SalvagedLibrary): string {
  return totalCount === null
    ? t('storage.recovery.recoverableOfUnknown', { count: entryCount })
    : t('storage.recovery.recoverable', { entryCount, count: totalCount });
}

export function RecoveryScreen({ loader, reason }: { loader: StoreLoader; reason: ReadFailureReason }) {
  const { t } = useTranslation();
  const { pendingAction, failedAction, savedEntryCount, ...screen } = useRecoveryScreen(loader);
  const isPending = pendingAction !== undefined;
  // The library of a newer version is intact, and an update opens it.
  const canReplace = reason !== 'newerVersion';
  const salvagedLibrary = canReplace ? screen.salvagedLibrary : undefined;
  const canRecover = Boolean(salvagedLibrary?.entryCount);
  const isRecoveryPreferred = canRecover && reason === 'corrupt';
  const closeDialog = () => screen.setDialog(undefined);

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
        {salvagedLibrary && (
          <Banner
            icon="library-outline"
            title={describeSalvage(t, salvagedLibrary)}
            message={
              salvagedLibrary.unverifiedCount > 0
                ? t('storage.recovery.unverified', { count: salvagedLibrary.unverifiedCount })
                : undefined
            }
          />
        )}
        {canRecover && (
          <Button
            variant={isRecoveryPreferred ? 'primary' : 'secondary'}
            icon="medkit-outline"
            label={t('storage.recovery.recover')}
            disabled={isPending}
            onPress={() => screen.setDialog('recover')}
          />
        )}
        {canReplace && screen.hasRestorePoints && (
          <Button
            variant="secondary"
            icon="time-outline"
            label={t('storage.recovery.chooseRestorePoint')}
            disabled={isPending}
            onPress={() => screen.setDialog('restorePoints')}
          />
        )}
        <Button
          variant={isRecoveryPreferred ? 'secondary' : 'primary'}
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
          onPress={() => screen.setDialog('discard')}
        />
      </ScrollView>
      {screen.dialog === 'recover' && salvagedLibrary && (
        <ConfirmDialog
          title={describeSalvage(t, salvagedLibrary)}
          message={t('storage.recovery.recoverMessage')}
          confirmLabel={t('storage.recovery.confirmRecover')}
          isBusy={isPending}
          onConfirm={screen.recoverEntries}
          onCancel={closeDialog}
        />
      )}
      {screen.dialog === 'restorePoints' && (
        <RestorePointsSheet onRestore={screen.applyRestorePoint} onClose={closeDialog} />
      )}
      {screen.dialog === 'discard' && (
        <ConfirmDialog
          isDestructive
          title={t('storage.recovery.confirmTitle')}
          message={t('storage.recovery.confirmMessage')}
          confirmLabel={t('storage.recovery.confirm')}
          isBusy={isPending}
          onConfirm={screen.discardLibrary}
          onCancel={closeDialog}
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
