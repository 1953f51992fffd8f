import { Banner } from '@/components/feedback/Banner';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useAppDispatch } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { editEntries } from '@/store/library/editEntries';
import { canUseAiredDate, type StatsTitle } from '@mitacho/core/stats/statsTitle';

/** Gives each undated title of `titles` its last air date, as one change that can be undone. */
export function AiredDateAction({ titles }: { titles: StatsTitle[] }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const nowMs = useCurrentTime();
  const targets = titles
    .filter((title) => canUseAiredDate(title, nowMs))
    .map(({ entry }) => ({ animeId: entry.animeId }));
  if (targets.length === 0) return null;
  return (
    <Banner
      icon="calendar-outline"
      title={t('stats.titles.setDates', { count: targets.length })}
      message={t('stats.titles.setDatesMessage')}
      action={{
        label: t('entry.date.aired'),
        onPress: () => dispatch(editEntries(targets, { type: 'completionDate', date: 'aired' })),
      }}
    />
  );
}
