import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PosterCard } from '@/components/anime/PosterCard';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { SectionHeading } from '@/components/SectionHeading';
import { QuickAddButton } from '@/features/entry';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';
import { useOpenDetail } from '@/hooks/useOpenDetail';
import { useTitleFormatter } from '@/hooks/useTitleFormatter';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';
import type { AnimeCache } from '@mitacho/core/catalogue/anime';
import type { PopularAnime } from '@mitacho/core/catalogue/catalogueApi';

import { PosterGrid } from './PosterGrid';

const MIN_COLLAPSED_POSTER_COUNT = 6;

interface PopularSectionProps {
  period: keyof PopularAnime;
  titles: AnimeCache[];
}

export const PopularSection = memo(function PopularSection({ period, titles }: PopularSectionProps) {
  const { t } = useTranslation();
  const { posterColumnCount } = useLayout();
  const { formatSeason } = useFormatters();
  const formatTitle = useTitleFormatter();
  const openDetail = useOpenDetail();
  const [isExpanded, setIsExpanded] = useState(false);
  if (titles.length === 0) return null;

  const collapsedCount = Math.ceil(MIN_COLLAPSED_POSTER_COUNT / posterColumnCount) * posterColumnCount;
  const expandButton = titles.length > collapsedCount && (
    <Button
      variant="text"
      label={t(isExpanded ? 'search.popular.showLess' : 'search.popular.showMore')}
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );

  return (
    <View testID={`search-popular-${period}`} style={styles.section}>
      <SectionHeading title={t(`search.popular.${period}`)} trailing={expandButton} />
      <PosterGrid>
        {(isExpanded ? titles : titles.slice(0, collapsedCount)).map((anime) => (
          <View key={anime.animeId} style={styles.poster}>
            <PosterCard
              testID={`search-poster-${anime.animeId}`}
              anime={anime}
              title={formatTitle(anime.animeId, anime)}
              style={styles.poster}
              onPress={() => openDetail(anime.animeId, anime)}
            >
              <View style={styles.facts}>
                <AppText variant="caption" color="secondaryText" numberOfLines={1}>
                  {formatSeason({ year: anime.year, season: null })}
                </AppText>
                <AppText variant="caption" color="secondaryText" numberOfLines={1}>
                  {anime.mediaType && t(`common.mediaType.${anime.mediaType}`)}
                </AppText>
              </View>
            </PosterCard>
            <View style={styles.quickAdd}>
              <QuickAddButton anime={anime} />
            </View>
          </View>
        ))}
      </PosterGrid>
    </View>
  );
});

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  poster: { flexGrow: 1 },
  // Leaves room for the quick-add button, which lies over the card's bottom right corner.
  facts: { minHeight: MIN_TOUCH_SIZE - spacing.xs, justifyContent: 'flex-end', marginRight: MIN_TOUCH_SIZE },
  quickAdd: { position: 'absolute', right: 6, bottom: 6 },
});
