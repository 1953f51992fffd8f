import { useTranslation } from '@/i18n/useTranslation';
import { selectInactiveSummary } from '@/store/stats/statsSelectors';
import { type BreakdownRow, fillRowGaps } from '@mitacho/core/stats/breakdown';
import { EPISODE_RANGES } from '@mitacho/core/stats/dimensions';
import { ALL_TIME } from '@mitacho/core/stats/period';

import { useStatsContext } from '../../hooks/useStatsContext';
import { useStatsFormatters } from '../../hooks/useStatsFormatters';
import type { ChartDatum } from '../../utils/chartDatum';
import { ColumnChart, listColumns } from '../charts/ColumnChart';
import { MissingDataNote } from '../MissingDataNote';
import { ChartCard, Section } from '../Section';
import { StatTile, TileRow } from '../StatTile';

/** These are current states, so the section does not follow the selected period. */
export function InactiveSection() {
  const { t } = useTranslation();
  const { describeValue, formatCategory, formatValue, joinPhrases } = useStatsFormatters();
  const { onHoldCount, droppedCount, lastEpisodes } = selectInactiveSummary(useStatsContext().state);
  const rows = fillRowGaps(lastEpisodes.rows, [0, EPISODE_RANGES.lastEpisode.length - 1]);
  const tiles = [
    { scope: 'on-hold', icon: 'pause-circle', color: 'warning', value: onHoldCount },
    { scope: 'dropped', icon: 'close-circle', color: 'danger', value: droppedCount },
  ] as const;

  const createDatum = ({ category, summary: { titleCount } }: BreakdownRow): ChartDatum => ({
    key: `stats-lastEpisode-${category.id}`,
    label: formatCategory('lastEpisode', category, true),
    value: titleCount,
    valueText: formatValue(titleCount, 'titles'),
    description: joinPhrases(formatCategory('lastEpisode', category), describeValue(titleCount, 'titles')),
    query: { scope: 'dropped', period: ALL_TIME, category: { dimension: 'lastEpisode', id: category.id } },
  });

  return (
    <Section title={t('stats.inactive.title')} caption={t('stats.period.asOfNow')}>
      <TileRow>
        {tiles.map(({ scope, ...tile }) => (
          <StatTile
            key={scope}
            {...tile}
            testID={`stats-${scope}-count`}
            label={t(`common.inactiveReason.${scope}`)}
            quantity="titles"
            query={{ scope, period: ALL_TIME }}
          />
        ))}
      </TileRow>
      {rows.length > 0 && (
        <ChartCard title={t('stats.dimension.lastEpisode')}>
          <ColumnChart
            {...listColumns(rows.map(createDatum))}
            gradient={{ startColor: 'accentFill', endColor: 'danger' }}
          />
          <MissingDataNote
            count={lastEpisodes.missingCount}
            field="lastEpisode"
            scope="dropped"
            period={ALL_TIME}
          />
        </ChartCard>
      )}
    </Section>
  );
}
