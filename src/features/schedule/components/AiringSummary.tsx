import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CoverImage } from '@/components/anime/CoverImage';
import { PublicListContext } from '@/components/anime/PublicListContext';
import { AppText } from '@/components/AppText';
import { Tag } from '@/components/Tag';
import { LibraryStatusTag } from '@/features/entry';
import { useAppSelector } from '@/hooks/useStore';
import { selectScheduledAnimeById } from '@/store/schedule/scheduleSelectors';
import { spacing } from '@/theme';
import type { Airing, AiringPhase } from '@mitacho/core/schedule/airings';
import { formatBroadcastTime } from '@mitacho/core/schedule/broadcastTime';

import { useScheduleFormatters } from '../hooks/useScheduleFormatters';

interface AiringSummaryProps {
  airing: Airing;
  title: string;
  phase: AiringPhase;
}

/** The cover and the text of a row. */
export function AiringSummary({ airing, title, phase }: AiringSummaryProps) {
  const { t } = useTranslation();
  const { formatEpisode, formatLocalTime } = useScheduleFormatters();
  const { animeId } = airing;
  const isLibraryOnly = useAppSelector((state) => state.scheduleFilter.isLibraryOnly);
  const anime = useAppSelector((state) =>
    animeId === null ? undefined : selectScheduledAnimeById(state).get(animeId),
  );
  const episodeLabel = formatEpisode(airing);
  const localTime = formatLocalTime(airing);

  return (
    <>
      <PublicListContext value={!isLibraryOnly}>
        <View style={styles.coverFrame}>
          <CoverImage anime={anime?.hasCover ? anime : undefined} style={styles.cover} />
          {animeId !== null && <LibraryStatusTag isOnCover animeId={animeId} />}
        </View>
      </PublicListContext>
      <View style={styles.text}>
        <View>
          <View style={styles.timeLine}>
            <AppText
              variant="heading"
              color={phase === 'ended' ? 'secondaryText' : 'accentBright'}
              style={styles.time}
            >
              {formatBroadcastTime(airing.startMinutes)}
            </AppText>
            <AppText variant="caption" color="bodyText" numberOfLines={1} style={styles.channel}>
              {airing.channel}
            </AppText>
          </View>
          {localTime && (
            <AppText variant="caption" color="secondaryText">
              {localTime}
            </AppText>
          )}
        </View>
        <AppText variant="label" numberOfLines={2}>
          {title}
        </AppText>
        <View style={styles.tags}>
          {phase === 'on-air' && <Tag color="danger" icon="radio" label={t('schedule.badge.onAir')} />}
          {episodeLabel && <Tag label={episodeLabel} />}
          {airing.isFirstEpisode && <Tag color="success" label={t('schedule.badge.firstEpisode')} />}
          {airing.isFinalEpisode && <Tag color="accentBright" label={t('schedule.badge.finalEpisode')} />}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  coverFrame: { alignSelf: 'center' },
  cover: { width: 60 },
  text: { flex: 1, gap: spacing.xs },
  timeLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  time: { fontVariant: ['tabular-nums'] },
  channel: { flexShrink: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: 2 },
});
