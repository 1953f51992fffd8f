import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Button } from '@/components/controls/Button';
import { useAppSelector } from '@/hooks/useStore';
import { selectEntriesByAnimeId } from '@/store/library/librarySelectors';
import { spacing } from '@/theme';
import { type ImportMode, type ImportSource, planImport } from '@mitacho/core/backup/planImport';
import { MAX_LIBRARY_ENTRY_COUNT } from '@mitacho/core/library/libraryEntry';

import { ChangeCounts } from './ChangeCounts';
import { CloudSyncNote } from './CloudSyncNote';
import { Note } from './Note';

interface ImportModeCardProps {
  source: ImportSource;
  mode: ImportMode;
  onSelect: (mode: ImportMode) => void;
}

export function ImportModeCard({ source, mode, onSelect }: ImportModeCardProps) {
  const { t } = useTranslation();
  const storedEntries = useAppSelector(selectEntriesByAnimeId);
  const [openedAtMs] = useState(Date.now);
  const plan = useMemo(
    () => planImport(storedEntries, source, mode, openedAtMs),
    [storedEntries, source, mode, openedAtMs],
  );

  return (
    <Card testID={`import-mode-${mode}`} style={styles.card}>
      <View>
        <AppText variant="subheading" headingLevel={2}>
          {t(`backup.preview.${mode}.title`)}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {t(`backup.preview.${mode}.${source.format}`)}
        </AppText>
      </View>
      <ChangeCounts plan={plan} stage="preview" />
      {plan.supersededByTombstoneCount > 0 && (
        <Note text={t('backup.preview.supersededByTombstone', { count: plan.supersededByTombstoneCount })} />
      )}
      {plan.exceedsEntryLimit && (
        <Note isWarning text={t('backup.exceedsEntryLimit', { limit: MAX_LIBRARY_ENTRY_COUNT })} />
      )}
      {mode === 'replace' && <CloudSyncNote />}
      <Button
        variant={mode === 'merge' ? 'primary' : 'danger'}
        icon={mode === 'merge' ? 'git-merge-outline' : 'swap-horizontal'}
        label={t(`backup.preview.${mode}.action`)}
        disabled={plan.exceedsEntryLimit}
        onPress={() => onSelect(mode)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md, padding: spacing.md } });
