import { useTranslation } from '@/i18n/useTranslation';
import type { RankedTitle } from '@mitacho/core/stats/taste';

import { RankedTitleRow } from './RankedTitleRow';
import { ChartCard, Section } from '../Section';

export function RewatchedSection({ rankedTitles }: { rankedTitles: RankedTitle[] }) {
  const { t } = useTranslation();
  return (
    <Section testID="stats-section-rewatched" title={t('stats.rewatched.title')}>
      <ChartCard>
        {rankedTitles.map(({ title, value }) => (
          <RankedTitleRow
            key={title.entry.id}
            title={title}
            caption={t('stats.rewatched.count', { count: value })}
            valueText={`×${value}`}
            color="accentText"
          />
        ))}
      </ChartCard>
    </Section>
  );
}
