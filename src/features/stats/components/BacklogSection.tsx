import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { STATUS_ICON_NAMES } from '@/components/anime/StatusIcon';
import { selectBacklogs } from '@/store/stats/statsSelectors';
import { statusColorNames } from '@/theme';
import { ALL_TIME } from '@mitacho/core/stats/period';

import { MissingDataNote } from './MissingDataNote';
import { Section } from './Section';
import { StatTile, TileRow } from './StatTile';
import { useStatsContext } from '../hooks/useStatsContext';
import { useStatsFormatters } from '../hooks/useStatsFormatters';

const SCOPE_STATUSES = { inProgress: 'watching', want: 'want' } as const;

/** Unfinished titles have no finish date, so this section does not follow the selected period. */
export function BacklogSection() {
  const { t } = useTranslation();
  const { describeValue } = useStatsFormatters();
  const backlogs = selectBacklogs(useStatsContext().state).map((backlog) => ({
    ...backlog,
    status: SCOPE_STATUSES[backlog.scope],
  }));
  return (
    <Section title={t('stats.backlog.title')} caption={t('stats.backlog.caption')}>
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
