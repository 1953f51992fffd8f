import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { type AnimeCardProps, AnimeRow } from '@/components/anime/AnimeRow';
import { CoverAction, PosterCard } from '@/components/anime/PosterCard';
import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { Icon } from '@/components/Icon';
import { Tag } from '@/components/Tag';
import { useEntryEditor } from '@/features/entry';
import { AiringStatus, CatchUpButton } from '@/features/schedule';
import { useOpenDetail } from '@/hooks/useOpenDetail';
import { useAppDispatch } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { stepProgress } from '@/store/library/editProgress';
import type { LibraryLayout } from '@/store/library/libraryViewSlice';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme';
import { isWatchedStatus, type LibraryEntry, type LibraryStatus } from '@mitacho/core/library/libraryEntry';
import type { SortKey } from '@mitacho/core/library/sortOrder';
import { getUnwatchedEpisodeCount } from '@mitacho/core/schedule/titleTimeline';

import { AnnotationLine, FactsLine, ProgressBesideCatchUp, ProgressLine } from './ItemLines';

export const ITEM_MARGIN = 4;

const CHECK_MARK_SIZE = 24;

interface LibraryItemProps {
  animeId: number;
  /** Differs from the entry's status for a rewatch in Watching. */
  segment: LibraryStatus;
  layout: LibraryLayout;
  sortKey: SortKey;
  airedEpisodeCount: number | null;
  /** Undefined outside bulk selection. */
  isSelected: boolean | undefined;
  onToggleSelection: (animeId: number) => void;
  onBeforeIncrement: (entry: LibraryEntry) => void;
}

export const LibraryItem = memo(function LibraryItem({
  animeId,
  segment,
  layout,
  sortKey,
  airedEpisodeCount,
  isSelected,
  onToggleSelection,
  onBeforeIncrement,
}: LibraryItemProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openDetail = useOpenDetail();
  const { entry, anime, episodesTotal, title, openEntrySheet } = useEntryEditor({ animeId });
  if (!entry) return null;

  const isSelecting = isSelected !== undefined;
  const isGrid = layout === 'grid';
  const cardProps: AnimeCardProps = {
    anime,
    title,
    testID: `library-row-${animeId}`,
    style: styles.card,
    ...(isSelecting
      ? {
          role: 'checkbox',
          'aria-checked': isSelected,
          isSelected,
          onPress: () => onToggleSelection(animeId),
        }
      : { onPress: () => openDetail(animeId), onLongPress: openEntrySheet }),
  };

  const editButton = (
    <IconButton
      icon="ellipsis-horizontal"
      color={isGrid ? 'bodyText' : 'secondaryText'}
      iconSize={20}
      label={t('entry.edit', { title })}
      onPress={openEntrySheet}
    />
  );
  const incrementButton = segment === 'watching' && (
    <Button
      label="+1"
      aria-label={t('library.addEpisode', { title })}
      style={styles.incrementButton}
      isRepeatable
      onPress={() => {
        onBeforeIncrement(entry);
        dispatch(stepProgress({ animeId }, 1));
      }}
    />
  );
  const unwatchedCount = getUnwatchedEpisodeCount(entry, airedEpisodeCount, episodesTotal);
  const catchUpButton = !isSelecting && unwatchedCount > 0 && (
    <CatchUpButton
      animeId={animeId}
      episodeCount={unwatchedCount}
      style={isGrid ? styles.posterCatchUp : styles.rowCatchUp}
      onBeforeCatchUp={() => onBeforeIncrement(entry)}
    />
  );
  const score = entry.userScore !== undefined && (
    <Tag
      icon="star"
      color="warning"
      label={String(entry.userScore)}
      accessibleLabel={t('entry.score.value', { score: entry.userScore })}
    />
  );
  const checkMark = isSelecting && (
    <CoverAction style={styles.checkMark}>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={CHECK_MARK_SIZE}
        color={isSelected ? 'accentText' : 'secondaryText'}
      />
    </CoverAction>
  );
  const progressProps = { entry, episodesTotal, segment };
  const lines = (
    <>
      <FactsLine entry={entry} anime={anime} sortKey={sortKey} />
      {!isWatchedStatus(entry.status) && entry.inactiveReason !== 'dropped' && (
        <AiringStatus animeId={animeId} />
      )}
      {!isGrid && <AnnotationLine entry={entry} />}
      {catchUpButton && !isGrid ? (
        <ProgressBesideCatchUp {...progressProps} />
      ) : (
        <ProgressLine {...progressProps} />
      )}
    </>
  );

  if (isGrid) {
    const actions = (
      <>
        <View style={styles.corner}>
          <CoverAction style={styles.editBacking} />
          {editButton}
        </View>
        {catchUpButton}
        {incrementButton}
      </>
    );
    return (
      <PosterCard {...cardProps} badges={score} actions={checkMark || actions}>
        {lines}
      </PosterCard>
    );
  }
  const actions = !isSelecting && (
    <>
      {editButton}
      {incrementButton}
    </>
  );
  return (
    <AnimeRow {...cardProps} isCompact badge={score} overlay={checkMark || catchUpButton} actions={actions}>
      {lines}
    </AnimeRow>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, margin: ITEM_MARGIN },
  incrementButton: { paddingHorizontal: 0 },
  corner: { position: 'absolute', top: 0, right: 0 },
  editBacking: { position: 'absolute', inset: 7, borderRadius: radii.pill },
  checkMark: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    width: CHECK_MARK_SIZE,
    height: CHECK_MARK_SIZE,
    justifyContent: 'center',
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
  rowCatchUp: {
    position: 'absolute',
    right: MIN_TOUCH_SIZE + 2 * spacing.sm,
    bottom: 0,
    justifyContent: 'flex-end',
    paddingBottom: spacing.sm,
  },
  posterCatchUp: { flexShrink: 1, alignSelf: 'flex-end', justifyContent: 'flex-end', marginRight: 'auto' },
});
