import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type AnimeCardProps, AnimeRow } from '@/components/anime/AnimeRow';
import { PosterCard } from '@/components/anime/PosterCard';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { Icon } from '@/components/Icon';
import { Tag } from '@/components/Tag';
import { useEntryEditor } from '@/features/entry';
import { AiringStatus } from '@/features/schedule';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenDetail } from '@/hooks/useOpenDetail';
import { useAppDispatch } from '@/hooks/useStore';
import { stepProgress } from '@/store/library/editProgress';
import type { LibraryLayout } from '@/store/library/libraryViewSlice';
import { spacing, statusColorNames } from '@/theme';
import { isWatchedStatus, type LibraryEntry } from '@mitacho/core/library/libraryEntry';

export const ITEM_MARGIN = 5;

interface LibraryItemProps {
  animeId: number;
  layout: LibraryLayout;
  /** Undefined outside bulk selection. */
  isSelected: boolean | undefined;
  onToggleSelection: (animeId: number) => void;
  onBeforeIncrement: (entry: LibraryEntry) => void;
}

export const LibraryItem = memo(function LibraryItem({
  animeId,
  layout,
  isSelected,
  onToggleSelection,
  onBeforeIncrement,
}: LibraryItemProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openDetail = useOpenDetail();
  const { formatSeason } = useFormatters();
  const { entry, anime, title, openEntrySheet } = useEntryEditor({ animeId });
  if (!entry) return null;

  const isSelecting = isSelected !== undefined;
  const episodesTotal = anime?.episodesTotal;
  const actions = (
    <>
      {entry.status === 'watching' && (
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
      )}
      <IconButton
        icon="ellipsis-horizontal"
        color="secondaryText"
        iconSize={20}
        label={t('entry.edit', { title })}
        onPress={openEntrySheet}
      />
    </>
  );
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
      : { actions, onPress: () => openDetail(animeId), onLongPress: openEntrySheet }),
  };

  const score = entry.userScore !== undefined && (
    <Tag
      icon="star"
      color="warning"
      label={String(entry.userScore)}
      accessibleLabel={t('entry.score.value', { score: entry.userScore })}
    />
  );
  const checkMark = isSelecting && (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      color={isSelected ? 'accentText' : 'secondaryText'}
    />
  );
  const progress = (
    <>
      <View style={styles.line}>
        <AppText variant="captionBold" color="bodyText" style={styles.progressText}>
          {`${entry.watchedEpisodes} / ${episodesTotal ?? '?'}`}
        </AppText>
        {checkMark}
      </View>
      <ProgressBar
        fraction={episodesTotal ? entry.watchedEpisodes / episodesTotal : 0}
        color={entry.inactiveReason ? 'secondaryText' : statusColorNames[entry.status]}
      />
    </>
  );

  if (layout === 'grid') {
    return (
      <PosterCard {...cardProps} badges={score}>
        {progress}
      </PosterCard>
    );
  }
  const facts = anime
    ? [formatSeason(anime), anime.mediaType && t(`common.mediaType.${anime.mediaType}`)]
    : [];
  return (
    <AnimeRow {...cardProps}>
      <View style={styles.line}>
        {score}
        <AppText variant="caption" color="secondaryText" numberOfLines={1} style={styles.facts}>
          {facts.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      {!isWatchedStatus(entry.status) && <AiringStatus animeId={animeId} />}
      {progress}
    </AnimeRow>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, margin: ITEM_MARGIN },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  facts: { flexShrink: 1 },
  progressText: { flex: 1, fontVariant: ['tabular-nums'] },
  incrementButton: { paddingHorizontal: 0 },
});
