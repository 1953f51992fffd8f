import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { spacing } from '@/theme';
import type { Airing, AiringPhase } from '@mitacho/core/schedule/airings';
import { formatBroadcastTime } from '@mitacho/core/schedule/broadcastTime';

import { AiringCover, AiringTags, OnAirTag } from './AiringParts';
import { useScheduleFormatters } from '../hooks/useScheduleFormatters';

interface AiringSummaryProps {
  airing: Airing;
  title: string;
  phase: AiringPhase;
  countdown: string | null;
}

/** The cover and the text of a row. */
export function AiringSummary({ airing, title, phase, countdown }: AiringSummaryProps) {
  const localTime = useScheduleFormatters().formatLocalTime(airing);
  return (
    <>
      <AiringCover airing={airing} />
      <View style={styles.text}>
        <View style={styles.times}>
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
          {countdown && (
            <AppText variant="captionBold" color="accentText">
              {countdown}
            </AppText>
          )}
          {phase === 'on-air' && <OnAirTag />}
        </View>
        <AppText variant="label" numberOfLines={2}>
          {title}
        </AppText>
        {airing.episodeTitle ? (
          <AppText variant="caption" color="bodyText" numberOfLines={1}>
            {airing.episodeTitle}
          </AppText>
        ) : null}
        <AiringTags airing={airing} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: spacing.xs },
  times: { alignItems: 'flex-start' },
  timeLine: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  time: { fontVariant: ['tabular-nums'] },
  channel: { flexShrink: 1 },
});
