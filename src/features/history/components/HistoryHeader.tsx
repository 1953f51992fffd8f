import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Banner } from '@/components/feedback/Banner';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/i18n/useTranslation';
import { colors, COMPACT_FONT_SCALE_LIMIT, spacing } from '@/theme';
import { parsePartialDate } from '@mitacho/core/library/completionDate';
import type { HistoryFilter } from '@mitacho/core/library/watchHistory';

const TOTAL_NAMES = ['episodes', 'finishes', 'days'] as const;

interface HistoryHeaderProps {
  filter: HistoryFilter;
  totals: Record<(typeof TOTAL_NAMES)[number], number>;
  onClearFilter: () => void;
}

export function HistoryHeader({ filter, totals, onClearFilter }: HistoryHeaderProps) {
  const { t } = useTranslation();
  const { formatDate, formatNumber, formatWeekdayName } = useFormatters();

  function describeRange() {
    const [from, to] = [filter.from, filter.to].map((date) => date && formatDate(parsePartialDate(date)));
    if (from && to) return from === to ? from : t('history.filter.range', { from, to });
    return from ? t('history.filter.from', { from }) : to && t('history.filter.to', { to });
  }
  const [filterTitle, filterMessage] = [
    filter.weekday === undefined ? undefined : formatWeekdayName(filter.weekday),
    describeRange(),
  ].filter(Boolean);

  return (
    <View style={styles.header}>
      {filterTitle && (
        <Banner
          icon="calendar-outline"
          title={filterTitle}
          message={filterMessage}
          action={{ label: t('history.filter.clear'), onPress: onClearFilter }}
        />
      )}
      {totals.days > 0 && (
        <Card style={styles.totals}>
          {TOTAL_NAMES.map((name, index) => (
            <View key={name} accessible style={[styles.total, index > 0 && styles.divided]}>
              <AppText
                variant="heading"
                testID={`history-total-${name}`}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              >
                {formatNumber(totals[name])}
              </AppText>
              <AppText
                variant="caption"
                color="secondaryText"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              >
                {t(`history.totals.${name}`, { count: totals[name] })}
              </AppText>
            </View>
          ))}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingVertical: spacing.xs },
  totals: { flexDirection: 'row', paddingHorizontal: 0, paddingVertical: spacing.md },
  total: { flex: 1, alignItems: 'center' },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
});
