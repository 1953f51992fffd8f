import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Button } from '@/components/controls/Button';
import { useTranslation } from '@/i18n/useTranslation';
import { spacing } from '@/theme';
import type {
  ImportChangeType,
  ImportMode,
  ImportSource,
  PlannedTitle,
} from '@mitacho/core/backup/planImport';

import { ChangeCounts } from './ChangeCounts';
import { CloudSyncNote } from './CloudSyncNote';
import { Note } from './Note';
import { PlannedTitlesSheet } from './PlannedTitlesSheet';
import { useImportPreview } from '../hooks/useImportPreview';

interface ImportModeCardProps {
  file: ImportSource;
  mode: ImportMode;
  isBusy: boolean;
  onConfirm: (source: ImportSource, mode: ImportMode) => void;
}

export function ImportModeCard({ file, mode, isBusy, onConfirm }: ImportModeCardProps) {
  const { t } = useTranslation();
  const [preferredAnimeIds, setPreferredAnimeIds] = useState<ReadonlySet<number>>(new Set());
  const source = useMemo(() => ({ ...file, preferredAnimeIds }), [file, preferredAnimeIds]);
  const plan = useImportPreview(source, mode);
  // The open list keeps its rows, although a choice moves a title to another count.
  const [openList, setOpenList] = useState<{ changeType: ImportChangeType; titles: PlannedTitle[] }>();

  return (
    <Card testID={`import-mode-${mode}`} style={styles.card}>
      <View>
        <AppText variant="subheading" headingLevel={2}>
          {t(`backup.preview.${mode}.title`)}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {t(`backup.preview.${mode}.${file.format === 'json' ? 'json' : 'list'}`)}
        </AppText>
      </View>
      <ChangeCounts
        plan={plan}
        stage="preview"
        onOpenTitles={plan && ((changeType) => setOpenList({ changeType, titles: plan.titles[changeType] }))}
      />
      {plan && plan.supersededByTombstoneCount > 0 && (
        <Note text={t('backup.preview.supersededByTombstone', { count: plan.supersededByTombstoneCount })} />
      )}
      {plan?.exceedsEntryLimit && (
        <Note isWarning text={t('backup.exceedsEntryLimit', { limit: plan.entryLimit })} />
      )}
      {mode === 'replace' && <CloudSyncNote />}
      <Button
        variant={mode === 'merge' ? 'primary' : 'danger'}
        icon={mode === 'merge' ? 'git-merge-outline' : 'swap-horizontal'}
        label={t(`backup.preview.${mode}.action`)}
        disabled={!plan || plan.exceedsEntryLimit}
        isBusy={isBusy}
        onPress={() => onConfirm(source, mode)}
      />
      {openList && (
        <PlannedTitlesSheet
          {...openList}
          preferredAnimeIds={preferredAnimeIds}
          onChangePreferred={setPreferredAnimeIds}
          onClose={() => setOpenList(undefined)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md, padding: spacing.md } });
