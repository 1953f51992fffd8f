import { StyleSheet, View, type ViewProps } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { selectImportedMetadataCounts } from '@/store/backup/backupSelectors';
import { refreshMetadata, selectMetadataRefresh } from '@/store/metadata/refreshMetadata';
import type { RootState } from '@/store/storeTypes';
import { spacing } from '@/theme';

function selectProgressPhase(state: RootState) {
  if (!state.network.isOnline) return 'offline';
  return selectMetadataRefresh(state).type === 'failed' ? 'failed' : 'loading';
}

/** Renders nothing once the catalogue has answered for every imported title. */
export function MetadataProgress({ style }: Pick<ViewProps, 'style'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { totalCount, pendingCount } = useAppSelector(selectImportedMetadataCounts);
  const phase = useAppSelector(selectProgressPhase);
  if (pendingCount === 0) return null;

  const loadedCount = totalCount - pendingCount;
  return (
    <View testID="import-metadata-progress" style={[styles.container, style]}>
      <View role="status" aria-live="polite" style={styles.labels}>
        <AppText variant="caption" color={phase === 'failed' ? 'danger' : 'bodyText'} style={styles.phase}>
          {t(`backup.metadata.${phase}`)}
        </AppText>
        <AppText variant="captionBold" color="secondaryText">
          {t('backup.metadata.progress', { loadedCount, totalCount })}
        </AppText>
      </View>
      <ProgressBar fraction={loadedCount / totalCount} />
      {phase === 'failed' && (
        <Button
          variant="text"
          icon="refresh"
          label={t('common.actions.retry')}
          onPress={() => void dispatch(refreshMetadata())}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  labels: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  phase: { flex: 1 },
});
