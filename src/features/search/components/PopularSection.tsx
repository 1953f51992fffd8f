import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CatalogueBadges } from '@/components/anime/CatalogueBadges';
import { CoverAction, PosterCard } from '@/components/anime/PosterCard';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { SectionHeading } from '@/components/SectionHeading';
import { QuickAddButton } from '@/features/entry';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';
import { useOpenDetail } from '@/hooks/useOpenDetail';
import { useTitleFormatter } from '@/hooks/useTitleFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { spacing } from '@/theme';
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
          <PosterCard
            key={anime.animeId}
            testID={`search-poster-${anime.animeId}`}
            anime={anime}
            title={formatTitle(anime.animeId, anime)}
            badges={<CatalogueBadges anime={anime} />}
            actions={
              <CoverAction>
                <QuickAddButton anime={anime} />
              </CoverAction>
            }
            style={styles.poster}
            onPress={() => openDetail(anime.animeId, anime)}
          >
            <AppText variant="caption" color="secondaryText" numberOfLines={1}>
              {formatSeason(anime)}
            </AppText>
          </PosterCard>
        ))}
      </PosterGrid>
    </View>
  );
});

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  poster: { flexGrow: 1 },
});
