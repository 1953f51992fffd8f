import { View } from 'react-native';

import { STATUS_ICON_NAMES } from '@/components/anime/StatusIcon';
import { useTranslation } from '@/i18n/useTranslation';
import { selectBacklogs } from '@/store/stats/statsSelectors';
import { statusColorNames } from '@/theme';
import { estimateDayCount, getDatesOfDayRange, type Pace } from '@mitacho/core/stats/habits';
import { ALL_TIME, DAYS_PER_WEEK } from '@mitacho/core/stats/period';

import { useStatsContext } from '../../hooks/useStatsContext';
import { useStatsFormatters } from '../../hooks/useStatsFormatters';
import { MissingDataNote } from '../MissingDataNote';
import { Section } from '../Section';
import { StatTile, TileRow } from '../StatTile';

const SCOPE_STATUSES = { inProgress: 'watching', want: 'want' } as const;

/** Unfinished titles have no finish date, so this section does not follow the selected period. */
export function BacklogSection({ pace }: { pace?: Pace | null }) {
  const { t } = useTranslation();
  const { describeDuration, describeValue } = useStatsFormatters();
  const backlogs = selectBacklogs(useStatsContext().state)
    .filter(({ titleCount }) => titleCount > 0)
    .map((backlog) => ({
      ...backlog,
      status: SCOPE_STATUSES[backlog.scope],
    }));
  if (backlogs.length === 0) return null;
  return (
    <Section title={t('stats.backlog.title')} caption={t('stats.period.asOfNow')}>
      {pace && (
        <TileRow>
          <StatTile
            testID="stats-pace"
            label={t('stats.backlog.pace')}
            icon="speedometer"
            color="accentText"
            quantity="weeklyEpisodes"
            value={(DAYS_PER_WEEK * pace.episodeCount) / pace.dayCount}
            caption={t('stats.backlog.paceBasis', {
              episodes: describeValue(pace.episodeCount, 'episodes'),
              days: pace.dayCount,
            })}
            query={getDatesOfDayRange(pace)}
          />
        </TileRow>
      )}
      <View>
        <TileRow>
          {backlogs.map(({ scope, status, hours, titleCount, episodeCount }) => (
            <StatTile
              key={scope}
              testID={`stats-time-left-${status}`}
              label={t(`common.status.${status}`)}
              icon={STATUS_ICON_NAMES[status]}
              color={statusColorNames[status]}
              quantity="hours"
              value={hours}
              caption={[
                describeValue(titleCount, 'titles'),
                ...(episodeCount > 0 ? [describeValue(episodeCount, 'episodes')] : []),
              ].join(' · ')}
              footnote={
                pace && episodeCount > 0
                  ? t('stats.backlog.estimate', {
                      duration: describeDuration(estimateDayCount(episodeCount, pace)),
                    })
                  : undefined
              }
              query={{ scope, period: ALL_TIME }}
            />
          ))}
        </TileRow>
        {backlogs.map(({ scope, status, missingCount }) => (
          <MissingDataNote
            key={scope}
            count={missingCount}
            field="remainingTime"
            scope={scope}
            period={ALL_TIME}
            scopeLabel={t(`common.status.${status}`)}
          />
        ))}
      </View>
    </Section>
  );
}
