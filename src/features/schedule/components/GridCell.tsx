import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme';
import type { Airing, AiringPhase } from '@mitacho/core/schedule/airings';
import { formatBroadcastTime } from '@mitacho/core/schedule/broadcastTime';

import { AiringCard, AiringCover, AiringLink, AiringTags, OnAirTag } from './AiringParts';
import { EpisodeButton } from './EpisodeButton';
import { useAiringTitleFormatter } from '../hooks/useAiringTitleFormatter';
import { useScheduleFormatters } from '../hooks/useScheduleFormatters';
import { joinParts } from '../utils/createScheduleFormatters';

export const GridCell = memo(function GridCell({ airing, phase }: { airing: Airing; phase: AiringPhase }) {
  const title = useAiringTitleFormatter()(airing);
  const { formatDay, formatEpisode, formatLocalTime } = useScheduleFormatters();
  const time = formatBroadcastTime(airing.startMinutes);
  const localTime = formatLocalTime(airing);
  // A screen reader moves along a line of the grid, so each cell names its day.
  const label = joinParts([formatDay(airing), time, airing.channel, localTime, title, formatEpisode(airing)]);
  return (
    <AiringCard phase={phase} style={styles.card}>
      <AiringLink airing={airing} label={label} style={styles.link}>
        <View style={styles.header}>
          <AiringCover airing={airing} />
          <View style={styles.times}>
            <AppText variant="subheading" color={phase === 'ended' ? 'secondaryText' : 'accentBright'}>
              {time}
            </AppText>
            <AppText variant="caption" color="bodyText" numberOfLines={2} style={styles.channel}>
              {airing.channel}
            </AppText>
            {phase === 'on-air' && <OnAirTag />}
          </View>
        </View>
        {localTime && (
          <AppText variant="caption" color="secondaryText">
            {localTime}
          </AppText>
        )}
        <AppText variant="captionBold" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <View style={styles.footer}>
          <AiringTags airing={airing} />
        </View>
      </AiringLink>
      {airing.animeId !== null && (
        <View style={styles.action}>
          <EpisodeButton animeId={airing.animeId} airing={airing} title={title} phase={phase} />
        </View>
      )}
    </AiringCard>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  link: { flexGrow: 1, gap: spacing.xs, padding: spacing.sm, borderRadius: radii.card },
  header: { flexDirection: 'row', gap: spacing.sm },
  times: { flex: 1, alignItems: 'flex-start' },
  channel: { alignSelf: 'stretch' },
  title: { flexGrow: 1 },
  // Reserves the corner that the button covers.
  footer: {
    minHeight: MIN_TOUCH_SIZE - spacing.xs,
    justifyContent: 'flex-end',
    paddingRight: MIN_TOUCH_SIZE,
  },
  action: { position: 'absolute', right: spacing.xs, bottom: spacing.xs },
});
