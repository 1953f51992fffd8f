import { memo } from 'react';

import { AppText } from '@/components/AppText';
import { useEntryEditor } from '@/features/entry';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { selectTitleTimelines } from '@/store/schedule/scheduleSelectors';
import { type Airing, getAiringPhase } from '@mitacho/core/schedule/airings';
import {
  getAiringProgress,
  getUnwatchedEpisodeCount,
  type TitleTimeline,
} from '@mitacho/core/schedule/titleTimeline';

import { CatchUpButton } from './CatchUpButton';
import { useScheduleFormatters } from '../hooks/useScheduleFormatters';
import { joinParts } from '../utils/createScheduleFormatters';

interface AiringStatusProps {
  animeId: number;
  /** Adds the channel, the countdown and the catch-up button. */
  isDetailed?: boolean;
}

/** The next episode of a title. Renders nothing when it has none. */
export const AiringStatus = memo(function AiringStatus(props: AiringStatusProps) {
  const timeline = useAppSelector((state) => selectTitleTimelines(state).get(props.animeId));
  // Only a title that is in the schedule starts a timer.
  if (!timeline) return null;
  return (
    <>
      <TimelineStatus isDetailed={props.isDetailed} timeline={timeline} />
      {props.isDetailed && <TimelineCatchUp animeId={props.animeId} timeline={timeline} />}
    </>
  );
});

function TimelineCatchUp({ animeId, timeline }: { animeId: number; timeline: TitleTimeline }) {
  const { airedEpisodeCount } = getAiringProgress(timeline, useCurrentTime());
  const { entry, episodesTotal } = useEntryEditor({ animeId });
  const episodeCount = getUnwatchedEpisodeCount(entry, airedEpisodeCount, episodesTotal);
  return episodeCount > 0 && <CatchUpButton animeId={animeId} episodeCount={episodeCount} />;
}

function TimelineStatus({ isDetailed, timeline }: { isDetailed?: boolean; timeline: TitleTimeline }) {
  const { t } = useTranslation();
  const { formatCountdown, formatEpisode, formatLocalTime, formatZonedTime } = useScheduleFormatters();
  const nowMs = useCurrentTime();
  const { nextAiring } = getAiringProgress(timeline, nowMs);
  if (!nextAiring) return null;

  function describeAiring(airing: Airing): string {
    const channel = isDetailed && airing.channel;
    if (getAiringPhase(airing, nowMs) === 'on-air')
      return joinParts([formatEpisode(airing), t('schedule.badge.onAir'), channel]);
    const description = joinParts([
      formatEpisode(airing),
      formatZonedTime(airing, nowMs),
      channel,
      formatLocalTime(airing),
      isDetailed && formatCountdown(airing, nowMs),
    ]);
    return t('schedule.nextAiring', { description });
  }

  return (
    <AppText testID="airing-status" variant={isDetailed ? 'captionBold' : 'badge'} color="accentText">
      {describeAiring(nextAiring)}
    </AppText>
  );
}
