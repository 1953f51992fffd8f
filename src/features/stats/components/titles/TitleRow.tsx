import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnimeRow } from '@/components/anime/AnimeRow';
import { STATUS_ICON_NAMES } from '@/components/anime/StatusIcon';
import { AppText } from '@/components/AppText';
import { Tag } from '@/components/Tag';
import { useOpenDetail } from '@/hooks/useOpenDetail';
import { useTitleFormatter } from '@/hooks/useTitleFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { spacing, statusColorNames } from '@/theme';
import { getRemainingMinutes, type StatsTitle } from '@mitacho/core/stats/statsTitle';
import { MINUTES_PER_HOUR } from '@mitacho/core/stats/summary';
import type { TitleScope } from '@mitacho/core/stats/titleQuery';

import { useStatsFormatters } from '../../hooks/useStatsFormatters';

export const TitleRow = memo(function TitleRow({ title, scope }: { title: StatsTitle; scope?: TitleScope }) {
  const { t } = useTranslation();
  const formatTitle = useTitleFormatter();
  const openDetail = useOpenDetail();
  const { describeScores, describeValue, formatAmount, formatDate } = useStatsFormatters();
  const { entry, anime, isFinished, finishDate, watchedEpisodes, watchedMinutes } = title;
  const { animeId, status, inactiveReason, userScore } = entry;
  const formatMinutes = (minutes: number) =>
    minutes < MINUTES_PER_HOUR
      ? t('stats.value.minutes', { value: Math.ceil(minutes) })
      : formatAmount(minutes / MINUTES_PER_HOUR, 'hours');
  // These scopes count the episodes of all viewings in one period, which is no share of the total.
  const progress =
    scope === 'viewed' || scope === 'episodes'
      ? describeValue(watchedEpisodes, 'episodes')
      : t('stats.titles.progress', { watched: watchedEpisodes, total: anime?.episodesTotal ?? '?' });

  function describeCompletion(): string | undefined {
    if (isFinished)
      return finishDate
        ? t('stats.titles.finishedOn', { date: formatDate(finishDate) })
        : t('stats.titles.unknownDate');
    const remainingMinutes = inactiveReason === 'dropped' ? null : getRemainingMinutes(title);
    return remainingMinutes
      ? t('stats.titles.timeLeft', { time: formatMinutes(remainingMinutes) })
      : undefined;
  }

  return (
    <AnimeRow
      testID={`stats-title-${animeId}`}
      anime={anime}
      title={formatTitle(animeId, anime)}
      onPress={() => openDetail(animeId)}
      style={styles.row}
    >
      <View style={styles.tags}>
        <Tag
          icon={STATUS_ICON_NAMES[status]}
          color={statusColorNames[status]}
          label={inactiveReason ? t(`common.inactiveReason.${inactiveReason}`) : t(`common.status.${status}`)}
        />
        {userScore !== undefined && (
          <Tag icon="star" color="warning" label={t('stats.value.score', { score: userScore })} />
        )}
      </View>
      <View>
        <AppText variant="caption" color="bodyText">
          {watchedMinutes ? `${progress} · ${formatMinutes(watchedMinutes)}` : progress}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {scope === 'compared' ? describeScores(title) : describeCompletion()}
        </AppText>
      </View>
    </AnimeRow>
  );
});

const styles = StyleSheet.create({
  row: { marginBottom: spacing.md },
  tags: { flexDirection: 'row', gap: 6 },
});
