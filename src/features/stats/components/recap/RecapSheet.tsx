import { ShareImageSheet } from '@/components/share/ShareImageSheet';
import { useTitleFormatter } from '@/hooks/useTitleFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { getRecapFileName, type Recap } from '@mitacho/core/stats/recap';

import { RecapCard } from './RecapCard';
import { getRecapVariant } from './recapVariant';
import { useStatsFormatters } from '../../hooks/useStatsFormatters';

export function RecapSheet({ recap, onClose }: { recap: Recap; onClose: () => void }) {
  const { t } = useTranslation();
  const formatTitle = useTitleFormatter();
  const { formatCategory, formatPeriod, formatSummary, joinPhrases } = useStatsFormatters();
  const description = joinPhrases(
    formatPeriod(recap.period),
    ...formatSummary(recap.summary, t('stats.recap.finished')).map(({ label, text }) => `${label} ${text}`),
    ...(recap.habits
      ? [
          t('stats.recap.activeDays', { count: recap.habits.activeDayCount }),
          t('stats.recap.longestStreak', { count: recap.habits.longestStreak.dayCount }),
        ]
      : []),
    ...recap.topGenres.map(({ category }) => formatCategory('genre', category)),
    ...recap.topAnime.map((anime) => formatTitle(anime.animeId, anime)),
  );
  return (
    <ShareImageSheet
      title={t(getRecapVariant(recap.period).labelKey)}
      description={description}
      fileName={getRecapFileName(recap.period)}
      covers={recap.topAnime}
      renderCard={(props) => <RecapCard recap={recap} {...props} />}
      onClose={onClose}
    />
  );
}
