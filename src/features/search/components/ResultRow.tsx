import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnimeRow } from '@/components/anime/AnimeRow';
import { AppText } from '@/components/AppText';
import { Tag } from '@/components/Tag';
import { LibraryStatusTag, QuickAddButton } from '@/features/entry';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenDetail } from '@/hooks/useOpenDetail';
import { useAppDispatch } from '@/hooks/useStore';
import { useTitleFormatter } from '@/hooks/useTitleFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { searchRecorded } from '@/store/search/recentSearchesSlice';
import { spacing } from '@/theme';
import { type AnimeCache, listAllGenres, type NamedResource } from '@mitacho/core/catalogue/anime';

const ROW_GENRE_COUNT = 3;

/** Returns every filtered genre, followed by as many others as a row has room for. */
export function selectRowGenres(genres: NamedResource[], filteredIds: number[] = []): NamedResource[] {
  const filteredGenres = genres.filter(({ id }) => filteredIds.includes(id));
  const otherGenres = genres.filter(({ id }) => !filteredIds.includes(id));
  return [...filteredGenres, ...otherGenres].slice(0, Math.max(ROW_GENRE_COUNT, filteredGenres.length));
}

export const ROW_MARGIN = spacing.md / 2;

interface ResultRowProps {
  anime: AnimeCache;
  /** Becomes a recent search when the viewer opens or adds the title. */
  keyword: string;
  filteredGenreIds: number[] | undefined;
  showsScore: boolean;
}

export const ResultRow = memo(function ResultRow({
  anime,
  keyword,
  filteredGenreIds,
  showsScore,
}: ResultRowProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatGenre, formatSeason } = useFormatters();
  const formatTitle = useTitleFormatter();
  const openDetail = useOpenDetail();
  const { animeId, mediaType, episodesTotal, communityScore } = anime;
  const facts = [
    formatSeason(anime),
    mediaType && t(`common.mediaType.${mediaType}`),
    // A no-break space keeps the number beside its unit on a narrow phone.
    episodesTotal &&
      episodesTotal > 1 &&
      t('common.episodeCount', { count: episodesTotal }).replace(' ', '\u00a0'),
    showsScore && communityScore && t('common.communityScore', { score: communityScore.toFixed(1) }),
  ].filter(Boolean);
  const recordSearch = () => dispatch(searchRecorded(keyword));

  return (
    <AnimeRow
      testID={`search-result-${animeId}`}
      anime={anime}
      title={formatTitle(animeId, anime)}
      coverLabel={<LibraryStatusTag isOnCover animeId={animeId} />}
      actions={<QuickAddButton anime={anime} onOpen={recordSearch} />}
      style={styles.row}
      onPress={() => {
        recordSearch();
        openDetail(animeId, anime);
      }}
    >
      {facts.length > 0 && (
        <AppText variant="caption" color="secondaryText">
          {facts.join(' · ')}
        </AppText>
      )}
      <View style={styles.tags}>
        {selectRowGenres(listAllGenres(anime), filteredGenreIds).map((genre) => (
          <Tag
            key={genre.id}
            label={formatGenre(genre)}
            color={filteredGenreIds?.includes(genre.id) ? 'accentBright' : undefined}
          />
        ))}
      </View>
    </AnimeRow>
  );
});

const styles = StyleSheet.create({
  row: { flexGrow: 1, margin: ROW_MARGIN },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
