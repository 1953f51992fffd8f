import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SectionHeading } from '@/components/SectionHeading';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/i18n/useTranslation';
import { spacing } from '@/theme';
import { DAY_MS } from '@mitacho/core/duration';
import { parsePartialDate } from '@mitacho/core/library/completionDate';
import { getWeekdayOfDate, type HistoryDay } from '@mitacho/core/library/watchHistory';

const RELATIVE_DAY_NAMES = ['today', 'yesterday'] as const;

export function DayHeading({ day: { date, episodeCount }, today }: { day: HistoryDay; today: string }) {
  const { t } = useTranslation();
  const { formatShortDate, formatWeekdayName } = useFormatters();
  const relativeName = RELATIVE_DAY_NAMES[(Date.parse(today) - Date.parse(date)) / DAY_MS];
  return (
    <View style={styles.heading}>
      <SectionHeading
        title={relativeName ? t(`entry.date.${relativeName}`) : formatShortDate(parsePartialDate(date))}
        trailing={
          <AppText variant="caption" color="secondaryText" style={styles.caption}>
            {formatWeekdayName(getWeekdayOfDate(date))}
            {episodeCount > 0 && ` · ${t('common.episodeCount', { count: episodeCount })}`}
          </AppText>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.md },
  caption: { maxWidth: '50%', textAlign: 'right' },
});
