import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { OptionRow } from '@/components/controls/OptionRow';
import { Banner } from '@/components/feedback/Banner';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { SyncCodeCard, UnsentChangesWarning } from '@/features/sync';
import { useLibraryExport } from '@/hooks/useLibraryExport';
import { useTranslation } from '@/i18n/useTranslation';
import { spacing } from '@/theme';

import { useEraseDialog } from '../hooks/useEraseDialog';

export function EraseDialog({ onErased, onCancel }: { onErased: () => void; onCancel: () => void }) {
  const { t } = useTranslation();
  const { hasCloudCopy, deleteCloudCopy, setDeleteCloudCopy, isErasing, failure, confirmErasure } =
    useEraseDialog(onErased);
  const { exportLibrary, canExport, isExporting, hasFailed: hasExportFailed } = useLibraryExport();

  // Failures are in the footer, which stays visible when the content scrolls on a small phone.
  const footer = (
    <>
      {hasExportFailed && !failure && (
        <Banner tone="danger" icon="alert-circle-outline" title={t('backup.export.failedTitle')} />
      )}
      {failure && <Banner tone="danger" icon="alert-circle-outline" {...failure} />}
      <View style={styles.actions}>
        <Button
          style={styles.action}
          variant="secondary"
          label={t('common.actions.cancel')}
          disabled={isErasing}
          onPress={onCancel}
        />
        <Button
          style={styles.action}
          variant="danger"
          label={t('privacy.erase.confirm')}
          isBusy={isErasing}
          disabled={isExporting}
          onPress={() => void confirmErasure()}
        />
      </View>
    </>
  );

  return (
    <BottomSheet
      isDialog
      title={t('privacy.erase.confirmTitle')}
      footer={footer}
      onClose={() => !isErasing && onCancel()}
    >
      <AppText color="bodyText">{t('privacy.erase.confirmMessage')}</AppText>
      <UnsentChangesWarning consequence={t('privacy.erase.unsentHint')} />
      {hasCloudCopy && (
        <View role="radiogroup" aria-label={t('privacy.erase.cloudQuestion')} style={styles.cloudChoice}>
          <AppText variant="label">{t('privacy.erase.cloudQuestion')}</AppText>
          {(['keepCloud', 'deleteCloud'] as const).map((choice) => (
            <OptionRow
              key={choice}
              label={t(`privacy.erase.${choice}`)}
              description={t(`privacy.erase.${choice}Description`)}
              isSelected={deleteCloudCopy === (choice === 'deleteCloud')}
              disabled={isErasing}
              onPress={() => setDeleteCloudCopy(choice === 'deleteCloud')}
            />
          ))}
        </View>
      )}
      {hasCloudCopy && !deleteCloudCopy && <SyncCodeCard buttonVariant="secondary" />}
      {canExport && (
        <Button
          variant="secondary"
          icon="share-outline"
          label={t('privacy.erase.exportFirst')}
          isBusy={isExporting}
          disabled={isErasing}
          onPress={() => void exportLibrary('json')}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  cloudChoice: { gap: spacing.xs },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1, paddingHorizontal: spacing.sm },
});
