import { type ReactNode, use } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { CoverImage } from '@/components/anime/CoverImage';
import { cardStyles } from '@/components/Card';
import { Touchable } from '@/components/controls/Touchable';
import { Tag } from '@/components/Tag';
import { LibraryStatusTag } from '@/features/entry';
import { useOpenDetail } from '@/hooks/useOpenDetail';
import { useTranslation } from '@/i18n/useTranslation';
import { colors, spacing } from '@/theme';
import type { Airing, AiringPhase } from '@mitacho/core/schedule/airings';

import { CanShowCoverContext } from './ScheduleCovers';
import { useScheduledAnime } from '../hooks/useScheduledAnime';
import { useScheduleFormatters } from '../hooks/useScheduleFormatters';

interface ContainerProps {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function AiringCard({ phase, style, children }: ContainerProps & { phase: AiringPhase }) {
  return (
    <View
      testID="schedule-slot"
      style={[
        cardStyles.surface,
        phase === 'on-air' && cardStyles.selected,
        phase === 'ended' && styles.ended,
        style,
      ]}
    >
      {children}
    </View>
  );
}

/** Opens Detail, unless the slot has no catalogue title. */
export function AiringLink({
  airing: { animeId },
  label,
  ...props
}: ContainerProps & { airing: Airing; label?: string }) {
  const openDetail = useOpenDetail();
  const metadata = useScheduledAnime(animeId)?.metadata;
  if (animeId === null) return <View accessible role="group" aria-label={label} {...props} />;
  return <Touchable aria-label={label} onPress={() => openDetail(animeId, metadata)} {...props} />;
}

export function AiringCover({ airing }: { airing: Airing }) {
  const canShowCover = use(CanShowCoverContext);
  const anime = useScheduledAnime(airing.animeId);
  return (
    <View style={styles.coverFrame}>
      <CoverImage
        anime={anime?.hasCover && canShowCover(anime.animeId) ? anime : undefined}
        style={styles.cover}
      />
      {airing.animeId !== null && <LibraryStatusTag isOnCover animeId={airing.animeId} />}
    </View>
  );
}

export function AiringTags({ airing }: { airing: Airing }) {
  const { t } = useTranslation();
  const episodeLabel = useScheduleFormatters().formatEpisode(airing);
  return (
    <View style={styles.tags}>
      {episodeLabel && <Tag label={episodeLabel} />}
      {airing.isFirstEpisode && <Tag color="success" label={t('schedule.badge.firstEpisode')} />}
      {airing.isFinalEpisode && <Tag color="accentBright" label={t('schedule.badge.finalEpisode')} />}
    </View>
  );
}

export function OnAirTag() {
  const { t } = useTranslation();
  return <Tag color="danger" icon="radio" label={t('schedule.badge.onAir')} />;
}

const styles = StyleSheet.create({
  ended: { backgroundColor: colors.group, borderColor: colors.groupBorder },
  coverFrame: { alignSelf: 'center' },
  cover: { width: 60 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
