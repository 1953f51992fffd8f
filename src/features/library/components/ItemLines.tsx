import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { Tag } from '@/components/Tag';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';
import { useTranslation } from '@/i18n/useTranslation';
import { spacing, statusColorNames } from '@/theme';
import type { AnimeCache } from '@mitacho/core/catalogue/anime';
import type { LibraryEntry, LibraryStatus } from '@mitacho/core/library/libraryEntry';
import {
  countFinishedRewatches,
  getActiveRewatch,
  getCurrentProgress,
  getEffectiveProgress,
} from '@mitacho/core/library/progress';
import type { SortKey } from '@mitacho/core/library/sortOrder';

import { describeSortValue } from '../utils/describeSortValue';

/** More than one line holds at any width. Laying out a whole note would slow scrolling. */
const MAX_PREVIEW_LENGTH = 120;
const CATCH_UP_SIZE = { width: 92, height: 23 };
/** On a narrower screen, the catch-up button leaves too little room for a bar. */
const MIN_SCREEN_WIDTH_FOR_BAR = 350;

interface FactsLineProps {
  entry: LibraryEntry;
  anime: AnimeCache | undefined;
  sortKey: SortKey;
}

/** The season, then the value that the list is sorted by or else the format. */
export function FactsLine({ entry, anime, sortKey }: FactsLineProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const facts = [
    anime && formatters.formatSeason(anime),
    describeSortValue(t, formatters, sortKey, entry, anime) ??
      (anime?.mediaType && t(`common.mediaType.${anime.mediaType}`)),
  ];
  return (
    <View style={styles.facts}>
      {facts.filter(Boolean).map((fact, index) => (
        <AppText key={index} variant="caption" color="secondaryText" numberOfLines={1}>
          {fact}
        </AppText>
      ))}
    </View>
  );
}

/** The tags and the start of the note. */
export function AnnotationLine({ entry: { tags = [], note } }: { entry: LibraryEntry }) {
  if (tags.length === 0 && !note) return null;
  const text = [...tags.map((tag) => `#${tag}`), note].join(' ').slice(0, MAX_PREVIEW_LENGTH);
  return (
    <AppText variant="caption" color="bodyText" numberOfLines={1}>
      {text.replace(/\s+/g, ' ').trim()}
    </AppText>
  );
}

interface ProgressLineProps {
  entry: LibraryEntry;
  episodesTotal: number | null;
  segment: LibraryStatus;
  hasBar?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Only Watching has a bar, which would always be empty or full elsewhere. */
export function ProgressLine({ entry, episodesTotal, segment, hasBar = true, style }: ProgressLineProps) {
  const { t } = useTranslation();
  const isWatching = segment === 'watching';
  const progress = (isWatching ? getCurrentProgress : getEffectiveProgress)(entry, episodesTotal);
  const isRewatching = getActiveRewatch(entry) !== undefined;
  const viewingCount = 1 + countFinishedRewatches(entry) + Number(isRewatching);
  return (
    <View style={[styles.progress, style]}>
      <AppText variant="captionBold" color="bodyText" style={styles.progressText}>
        {`${progress} / ${episodesTotal ?? '?'}`}
      </AppText>
      {viewingCount > 1 && (
        <Tag
          icon={isRewatching ? 'repeat' : undefined}
          color={isRewatching ? statusColorNames.watching : 'accentBright'}
          label={`×${viewingCount}`}
          accessibleLabel={t(isRewatching ? 'library.activeViewing' : 'library.viewingCount', {
            viewingCount,
          })}
        />
      )}
      {hasBar && isWatching && episodesTotal !== null && (
        <ProgressBar
          fraction={progress / episodesTotal}
          color={entry.inactiveReason ? 'secondaryText' : statusColorNames.watching}
          style={styles.bar}
        />
      )}
    </View>
  );
}

/** Leaves room for a row's catch-up button: at the end of the line, or below it when the text is enlarged. */
export function ProgressBesideCatchUp(props: ProgressLineProps) {
  const { contentWidth, fontScale } = useLayout();
  if (fontScale > 1) return <ProgressLine {...props} style={styles.aboveCatchUp} />;
  return (
    <ProgressLine {...props} hasBar={contentWidth >= MIN_SCREEN_WIDTH_FOR_BAR} style={styles.besideCatchUp} />
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  progress: { minHeight: 19, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: 'auto' },
  besideCatchUp: { minHeight: CATCH_UP_SIZE.height, marginRight: CATCH_UP_SIZE.width },
  aboveCatchUp: { marginBottom: CATCH_UP_SIZE.height + spacing.sm },
  progressText: { fontVariant: ['tabular-nums'] },
  bar: { flex: 1, marginRight: spacing.xs },
});
