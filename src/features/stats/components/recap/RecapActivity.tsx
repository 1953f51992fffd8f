import { StyleSheet, type TextStyle, View } from 'react-native';

import { CardText } from '@/components/share/CardText';
import { useTranslation } from '@/i18n/useTranslation';
import { colors } from '@/theme';
import type { Recap } from '@mitacho/core/stats/recap';

const MAX_BAR_HEIGHT = 26;
const MIN_BAR_HEIGHT = 2;

interface RecapActivityProps {
  recap: Recap;
  scale: number;
  textStyle: TextStyle;
}

export function RecapActivity({ recap: { habits, timeline }, scale, textStyle }: RecapActivityProps) {
  const { t } = useTranslation();
  const maxCount = Math.max(...timeline.map(({ count }) => count));
  if (maxCount === 0) return null;
  return (
    <View style={{ gap: 4 * scale }}>
      <View style={[styles.row, { gap: 1.5 * scale }]}>
        {timeline.map(({ period, count }) => (
          <View
            key={period.index}
            style={[
              count > 0 ? styles.bar : styles.emptyBar,
              {
                height: (MIN_BAR_HEIGHT + ((MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) * count) / maxCount) * scale,
                borderRadius: 1.5 * scale,
              },
            ]}
          />
        ))}
      </View>
      {habits && (
        <View style={styles.row}>
          <CardText color="accentBright" style={textStyle}>
            {t('stats.recap.activeDays', { count: habits.activeDayCount })}
          </CardText>
          <CardText color="accentBright" style={textStyle}>
            {t('stats.recap.longestStreak', { count: habits.longestStreak.dayCount })}
          </CardText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  bar: { flex: 1, backgroundColor: colors.accentBright },
  emptyBar: { flex: 1, backgroundColor: colors.accentOutline },
});
