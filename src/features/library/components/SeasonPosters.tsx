import { skipToken } from '@reduxjs/toolkit/query/react';
import { useIsFocused } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CoverAction, PosterCard } from '@/components/anime/PosterCard';
import { Banner } from '@/components/feedback/Banner';
import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { SectionHeading } from '@/components/SectionHeading';
import { QuickAddButton } from '@/features/entry';
import { useOnlineQuery } from '@/hooks/useOnlineQuery';
import { useOpenDetail } from '@/hooks/useOpenDetail';
import { useTitleFormatter } from '@/hooks/useTitleFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { getPopularAnime } from '@/store/api/popularAnimeApi';
import { radii, spacing } from '@/theme';

const POSTER_COUNT = 8;
const POSTER_SIZE = { width: 139, height: 262 };

/** This season's popular titles, each of which can be added in two taps. */
export function SeasonPosters() {
  const { t } = useTranslation();
  const formatTitle = useTitleFormatter();
  const openDetail = useOpenDetail();
  // Library is also mounted beneath a deep link, where it must cause no request.
  const { state, retry } = useOnlineQuery(getPopularAnime, useIsFocused() ? undefined : skipToken);
  if (state.type === 'offline' || state.type === 'failed') {
    return (
      <Banner
        icon="cloud-offline-outline"
        title={t('search.popular.loadFailed')}
        action={state.type === 'failed' ? { label: t('common.actions.retry'), onPress: retry } : undefined}
      />
    );
  }
  const animeList = state.type === 'loaded' ? state.data.thisSeason.slice(0, POSTER_COUNT) : undefined;
  if (animeList?.length === 0) return null;

  return (
    <View style={styles.section}>
      <SectionHeading title={t('search.popular.thisSeason')} />
      {animeList ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
          contentContainerStyle={styles.posters}
        >
          {animeList.map((anime) => (
            <PosterCard
              key={anime.animeId}
              testID={`library-poster-${anime.animeId}`}
              anime={anime}
              title={formatTitle(anime.animeId, anime)}
              actions={
                <CoverAction>
                  <QuickAddButton anime={anime} />
                </CoverAction>
              }
              style={styles.poster}
              onPress={() => openDetail(anime.animeId, anime)}
            />
          ))}
        </ScrollView>
      ) : (
        <Skeleton style={styles.skeleton}>
          {Array.from({ length: POSTER_COUNT }, (_, index) => (
            <SkeletonBlock key={index} {...POSTER_SIZE} borderRadius={radii.card} />
          ))}
        </Skeleton>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  scroller: { marginHorizontal: -spacing.lg },
  posters: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  poster: { width: POSTER_SIZE.width, minHeight: POSTER_SIZE.height },
  skeleton: { flexDirection: 'row', gap: spacing.sm, overflow: 'hidden' },
});
