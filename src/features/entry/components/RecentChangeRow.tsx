import { StyleSheet, View } from 'react-native';

import { CoverImage } from '@/components/anime/CoverImage';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/i18n/useTranslation';
import type { RecentChange } from '@/store/undo/recentChangesSlice';
import { spacing } from '@/theme';
import type { RevertOutcome } from '@mitacho/core/library/revertChange';

import { useEntryEditor } from '../hooks/useEntryEditor';
import { describeChange } from '../utils/describeChange';

interface RecentChangeRowProps {
  change: RecentChange;
  /** The result of the last tap on Undo. */
  outcome: RevertOutcome | undefined;
  onUndo: () => void;
}

export function RecentChangeRow({ change, outcome, onUndo }: RecentChangeRowProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { anime, title } = useEntryEditor({ animeId: change.changes[0]?.entry.animeId ?? 0 });
  const otherCount = change.changes.length - 1;
  const subject = otherCount > 0 ? t('undo.severalTitles', { title, otherCount }) : title;
  const description = describeChange(t, change);

  return (
    <View testID="recent-change" style={styles.row}>
      <CoverImage anime={anime} style={styles.cover} />
      <View style={styles.text}>
        <AppText variant="label">{description}</AppText>
        <AppText variant="caption" color="bodyText" numberOfLines={2}>
          {subject}
        </AppText>
        {outcome ? (
          <AppText variant="captionBold" color={outcome === 'reverted' ? 'success' : 'warning'}>
            {t(`undo.outcome.${outcome}`)}
          </AppText>
        ) : (
          <AppText variant="caption" color="secondaryText">
            {formatters.formatDateTime(change.changedAt)}
          </AppText>
        )}
      </View>
      {(!outcome || outcome === 'superseded') && (
        <Button
          variant="text"
          label={t('common.actions.undo')}
          aria-label={t('undo.undoLabel', { change: description, subject })}
          onPress={onUndo}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  cover: { width: 40 },
  text: { flex: 1 },
});
