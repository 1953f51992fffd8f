import type { TFunction } from 'i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import type { Formatters } from '@/i18n/createFormatters';
import { useTranslation } from '@/i18n/useTranslation';
import { radii, spacing } from '@/theme';
import { getCompletionDate, parsePartialDate } from '@mitacho/core/library/completionDate';
import { getLastEditTime, OLDEST_EDIT_TIME } from '@mitacho/core/library/fieldGroups';
import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';
import { getEffectiveProgress } from '@mitacho/core/library/progress';

import { AppText } from '../AppText';
import { cardStyles } from '../Card';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../Icon';
import { StatusIcon } from './StatusIcon';

interface EntryVersion {
  label: string;
  /** Null or a tombstone for a side that lacks the title. */
  entry: LibraryEntry | null;
}

interface EntryComparisonProps {
  title: string;
  episodesTotal: number | null;
  versions: readonly [EntryVersion, EntryVersion];
  /** The version that is kept. */
  selectedIndex: 0 | 1;
  /** Without it, the comparison is read-only. */
  onSelect?: (index: 0 | 1) => void;
  testID?: string;
}

function describeValues(
  t: TFunction,
  { formatDate }: Formatters,
  entry: LibraryEntry,
  episodesTotal: number | null,
) {
  const { userScore, topRank, startedOn, stoppedOn, rewatches, tags, note } = entry;
  const completionDate = getCompletionDate(entry);
  return [
    t('comparison.progress', {
      watchedEpisodes: getEffectiveProgress(entry, episodesTotal),
      episodesTotal: episodesTotal ?? '?',
    }),
    userScore && t('comparison.score', { score: userScore }),
    topRank && t('comparison.topRank', { rank: topRank }),
    startedOn && t('comparison.started', { date: formatDate(parsePartialDate(startedOn)) }),
    completionDate && t('comparison.finished', { date: formatDate(completionDate) }),
    stoppedOn && t('comparison.stopped', { date: formatDate(parsePartialDate(stoppedOn)) }),
    rewatches && t('comparison.rewatchCount', { count: rewatches.length }),
    tags && t('comparison.tags', { tags: tags.join(' · ') }),
    note && t('comparison.note', { note }),
  ].filter((text) => typeof text === 'string');
}

function EntryValues({ entry, episodesTotal }: { entry: LibraryEntry | null; episodesTotal: number | null }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  if (!entry || entry.deleted) return <AppText color="secondaryText">{t('comparison.absent')}</AppText>;
  const editTime = getLastEditTime(entry);
  return (
    <>
      <View style={styles.line}>
        <StatusIcon status={entry.status} size={16} />
        <AppText variant="label" style={styles.lineText}>
          {entry.inactiveReason
            ? t(`common.inactiveReason.${entry.inactiveReason}`)
            : t(`common.status.${entry.status}`)}
        </AppText>
      </View>
      {describeValues(t, formatters, entry, episodesTotal).map((text) => (
        <AppText key={text} variant="caption" color="bodyText" numberOfLines={3}>
          {text}
        </AppText>
      ))}
      {editTime > OLDEST_EDIT_TIME && (
        <AppText variant="caption" color="secondaryText">
          {t('comparison.edited', { time: formatters.formatDateTime(editTime) })}
        </AppText>
      )}
    </>
  );
}

/** Shows two versions of one title side by side. */
export function EntryComparison({
  title,
  episodesTotal,
  versions,
  selectedIndex,
  onSelect,
  testID,
}: EntryComparisonProps) {
  function renderVersion(index: 0 | 1) {
    const { label, entry } = versions[index];
    const isSelected = index === selectedIndex;
    const style = [cardStyles.surface, styles.version, isSelected && cardStyles.selected];
    const content = (
      <>
        <View style={styles.line}>
          <AppText variant="caption" color="secondaryText" style={styles.lineText}>
            {label}
          </AppText>
          {isSelected && <Icon name="checkmark-circle" size={18} color="accentText" />}
          {!isSelected && onSelect && <Icon name="ellipse-outline" size={18} color="secondaryText" />}
        </View>
        <EntryValues entry={entry} episodesTotal={episodesTotal} />
      </>
    );
    return onSelect ? (
      <Touchable role="radio" aria-checked={isSelected} style={style} onPress={() => onSelect(index)}>
        {content}
      </Touchable>
    ) : (
      <View style={style}>{content}</View>
    );
  }

  return (
    <View testID={testID} style={styles.comparison}>
      <AppText variant="label" numberOfLines={2}>
        {title}
      </AppText>
      <View role={onSelect ? 'radiogroup' : 'group'} aria-label={title} style={styles.versions}>
        {renderVersion(0)}
        {renderVersion(1)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  comparison: { gap: spacing.sm, paddingVertical: spacing.sm },
  versions: { flexDirection: 'row', gap: spacing.sm },
  version: { flex: 1, gap: 2, padding: 10, borderRadius: radii.input },
  line: { minHeight: 20, flexDirection: 'row', alignItems: 'center', gap: 6 },
  lineText: { flex: 1 },
});
