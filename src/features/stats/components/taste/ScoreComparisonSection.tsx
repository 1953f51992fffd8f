import { useTranslation } from '@/i18n/useTranslation';
import { selectScoreComparison } from '@/store/stats/statsSelectors';
import { spacing } from '@/theme';
import { MAX_USER_SCORE } from '@mitacho/core/library/libraryEntry';

import { RankedTitleRow } from './RankedTitleRow';
import { useStatsContext } from '../../hooks/useStatsContext';
import { useStatsFormatters } from '../../hooks/useStatsFormatters';
import { ChartCard, Section, SectionRow } from '../Section';
import { StatTile, TileRow } from '../StatTile';

const OUTLIER_GROUPS = [
  { group: 'higher', sign: '+', color: 'success' },
  { group: 'lower', sign: '−', color: 'favourite' },
] as const;

export function ScoreComparisonSection() {
  const { t } = useTranslation();
  const { state, period } = useStatsContext();
  const { describeScores, describeValue, formatValue } = useStatsFormatters();
  const comparison = selectScoreComparison(state, period);
  if (!comparison) return null;

  const tileProps = {
    quantity: 'meanScore',
    maxValue: MAX_USER_SCORE,
    query: { scope: 'compared', period },
  } as const;
  return (
    <Section
      testID="stats-section-comparison"
      title={t('stats.comparison.title')}
      caption={describeValue(comparison.titleCount, 'titles')}
    >
      <TileRow>
        <StatTile
          {...tileProps}
          testID="stats-user-score"
          label={t('stats.comparison.user')}
          icon="star"
          color="warning"
          value={comparison.meanUserScore}
        />
        <StatTile
          {...tileProps}
          testID="stats-community-score"
          label={t('stats.comparison.community')}
          icon="people"
          color="info"
          value={comparison.meanCommunityScore}
        />
      </TileRow>
      <SectionRow gap={spacing.md}>
        {OUTLIER_GROUPS.filter(({ group }) => comparison[group].length > 0).map(({ group, sign, color }) => (
          <ChartCard key={group} title={t(`stats.comparison.${group}`)}>
            {comparison[group].map(({ title, value }) => (
              <RankedTitleRow
                key={title.entry.id}
                title={title}
                caption={describeScores(title)}
                valueText={sign + formatValue(value, 'meanScore')}
                color={color}
              />
            ))}
          </ChartCard>
        ))}
      </SectionRow>
    </Section>
  );
}
