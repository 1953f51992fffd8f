import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Tag } from '@/components/Tag';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useAppSelector } from '@/hooks/useStore';
import { selectEntry } from '@/store/library/librarySelectors';
import { selectMetadata } from '@/store/metadata/metadataSelectors';
import { selectTitleTimelines } from '@/store/schedule/scheduleSelectors';
import { spacing } from '@/theme';
import { type Airing, getAiringPhase } from '@mitacho/core/schedule/airings';
import {
  getAiringProgress,
  getUnwatchedEpisodeCount,
  type TitleTimeline,
} from '@mitacho/core/schedule/titleTimeline';

import { useScheduleFormatters } from '../hooks/useScheduleFormatters';
import { isJapanTimeZone } from '../utils/createScheduleFormatters';

interface AiringStatusProps {
  animeId: number;
  /** Adds the channel and the local time. */
  isDetailed?: boolean;
}

/** The next episode of a title and the number of unwatched ones. Renders nothing when it has neither. */
export const AiringStatus = memo(function AiringStatus(props: AiringStatusProps) {
  const timeline = useAppSelector((state) => selectTitleTimelines(state).get(props.animeId));
  // Only a title that is in the schedule starts a timer.
  return timeline ? <TimelineStatus {...props} timeline={timeline} /> : null;
});

function TimelineStatus({ animeId, isDetailed, timeline }: AiringStatusProps & { timeline: TitleTimeline }) {
  const { t } = useTranslation();
  const { formatAiringTime, formatEpisode, formatLocalTime } = useScheduleFormatters();
  const nowMs = useCurrentTime();
  const { nextAiring, airedEpisodeCount } = getAiringProgress(timeline, nowMs);
  const unwatchedEpisodeCount = useAppSelector((state) =>
    getUnwatchedEpisodeCount(
      selectEntry(state, animeId),
      airedEpisodeCount,
      selectMetadata(state, animeId)?.episodesTotal ?? null,
    ),
  );
  if (!nextAiring && unwatchedEpisodeCount === 0) return null;

  function describeAiring(airing: Airing): string {
    const isOnAir = getAiringPhase(airing, nowMs) === 'on-air';
    const time = formatAiringTime(airing, nowMs);
    const zonedTime = isJapanTimeZone(nowMs) ? time : t('schedule.withJapanTimeZone', { time });
    return [
      formatEpisode(airing) ?? (!isOnAir && t('schedule.next')),
      isOnAir ? t('schedule.badge.onAir') : zonedTime,
      isDetailed && airing.channel,
      isDetailed && !isOnAir && formatLocalTime(airing),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <View testID="airing-status" style={styles.status}>
      {unwatchedEpisodeCount > 0 && (
        <Tag color="warning" label={t('schedule.unwatchedCount', { episodeCount: unwatchedEpisodeCount })} />
      )}
      {nextAiring && (
        <View style={styles.nextAiring}>
          <Icon name="time-outline" size={13} color="accentText" />
          <AppText variant="badge" color="accentText" style={styles.text}>
            {describeAiring(nextAiring)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: spacing.xs },
  nextAiring: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
