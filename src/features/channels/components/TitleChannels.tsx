import { partition } from 'es-toolkit/array/partition';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Button } from '@/components/controls/Button';
import { GroupLabel, SectionHeading } from '@/components/SectionHeading';
import { joinParts, useScheduleFormatters } from '@/features/schedule';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { selectAirings, selectChannelFilter } from '@/store/schedule/scheduleSelectors';
import { spacing } from '@/theme';
import type { Airing } from '@mitacho/core/schedule/airings';
import { getSlotChannel, isChannelVisible } from '@mitacho/core/schedule/channelVisibility';
import { listTitleChannels } from '@mitacho/core/schedule/listTitleChannels';

const COLLAPSED_CHANNEL_COUNT = 5;

/** Every channel and streaming service of `animeId`, the viewer's own first, followed by `children`. */
export function TitleChannels({ animeId, children }: { animeId: number; children?: ReactNode }) {
  const { t } = useTranslation();
  const nowMs = useCurrentTime();
  const filter = useAppSelector(selectChannelFilter);
  const airings = partition(listTitleChannels(useAppSelector(selectAirings), animeId, nowMs), (airing) =>
    isChannelVisible(getSlotChannel(airing), filter),
  ).flat();
  if (airings.length === 0 && !children) return null;

  const [streams, broadcasts] = partition(airings, ({ channelGroup }) => channelGroup === 'streaming');
  return (
    <View testID="title-channels" style={styles.group}>
      <SectionHeading title={t('schedule.channels.title')} />
      <ChannelList title={t('schedule.channels.television')} airings={broadcasts} nowMs={nowMs} />
      <ChannelList title={t('schedule.channels.streaming')} airings={streams} nowMs={nowMs} />
      {children}
    </View>
  );
}

function ChannelList({ title, airings, nowMs }: { title: string; airings: Airing[]; nowMs: number }) {
  const { t } = useTranslation();
  const { formatEpisode, formatLocalTime, formatZonedTime } = useScheduleFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  if (airings.length === 0) return null;

  const visibleAirings = isExpanded ? airings : airings.slice(0, COLLAPSED_CHANNEL_COUNT);
  return (
    <Card style={styles.group}>
      <GroupLabel title={title} />
      {visibleAirings.map((airing) => {
        const { name, group } = getSlotChannel(airing);
        const hasEnded = airing.endMs <= nowMs;
        const timeNote = hasEnded ? t('schedule.channels.ended') : formatLocalTime(airing);
        return (
          <View key={name} accessible style={styles.row}>
            <View style={styles.column}>
              <AppText variant="label">{name}</AppText>
              <AppText variant="caption" color="secondaryText">
                {joinParts([
                  group !== 'streaming' && t(`schedule.channelGroup.${group}`),
                  formatEpisode(airing),
                ])}
              </AppText>
            </View>
            <View style={styles.column}>
              <AppText
                variant="label"
                color={hasEnded ? 'secondaryText' : 'accentBright'}
                style={styles.time}
              >
                {formatZonedTime(airing, nowMs)}
              </AppText>
              {timeNote && (
                <AppText variant="caption" color="secondaryText" style={styles.time}>
                  {timeNote}
                </AppText>
              )}
            </View>
          </View>
        );
      })}
      {visibleAirings.length < airings.length && (
        <Button
          variant="text"
          label={t('schedule.channels.showAll', { channelCount: airings.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
  time: { textAlign: 'right' },
});
