import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { cardStyles } from '@/components/Card';
import { Touchable } from '@/components/controls/Touchable';
import { useLayout } from '@/hooks/useLayout';
import { useTranslation } from '@/i18n/useTranslation';
import { colors, COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';
import { getBroadcastDate } from '@mitacho/core/schedule/broadcastTime';

import { useScheduleFormatters } from '../hooks/useScheduleFormatters';

export const PILL_MARGIN = 3;

interface DaySwitcherProps {
  weekStart: string;
  rowCounts: number[];
  todayWeekday: number | null;
  selectedWeekday: number;
  onSelect: (weekday: number) => void;
}

export function DaySwitcher({ rowCounts, todayWeekday, selectedWeekday, ...pillProps }: DaySwitcherProps) {
  const { t } = useTranslation();
  const { contentWidth, isWide } = useLayout();
  // On the narrowest phones the gutter shrinks, so that all seven days keep a full touch target.
  const remainingWidth = Math.max(0, contentWidth - rowCounts.length * MIN_TOUCH_SIZE);
  const paddingHorizontal = Math.min(spacing.lg - PILL_MARGIN, remainingWidth / 2);
  return (
    <View role="tablist" aria-label={t('schedule.days')} style={[styles.switcher, { paddingHorizontal }]}>
      {rowCounts.map((rowCount, weekday) => (
        <DayPill
          key={weekday}
          {...pillProps}
          weekday={weekday}
          rowCount={rowCount}
          isWide={isWide}
          isToday={weekday === todayWeekday}
          isSelected={weekday === selectedWeekday}
        />
      ))}
    </View>
  );
}

interface DayPillProps extends Pick<DaySwitcherProps, 'weekStart' | 'onSelect'> {
  weekday: number;
  rowCount: number;
  isWide: boolean;
  isToday: boolean;
  isSelected: boolean;
}

const DayPill = memo(function DayPill({
  weekStart,
  weekday,
  rowCount,
  isWide,
  isToday,
  isSelected,
  onSelect,
}: DayPillProps) {
  const { t } = useTranslation();
  const { formatDay, formatWeekday } = useScheduleFormatters();
  const labelParts = [
    formatDay({ weekStart, weekday }),
    isToday && t('schedule.today'),
    t('common.titleCount', { count: rowCount }),
  ];
  const unselectedColor = isToday ? 'accentBright' : rowCount > 0 ? 'bodyText' : 'secondaryText';
  const textProps = {
    color: isSelected ? 'onAccent' : unselectedColor,
    numberOfLines: 1,
    maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT,
  } as const;
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={labelParts.filter(Boolean).join(', ')}
      testID={`schedule-day-${weekday}`}
      onPress={() => onSelect(weekday)}
      style={styles.target}
    >
      <View
        style={[
          cardStyles.surface,
          styles.pill,
          isWide && styles.widePill,
          rowCount === 0 && styles.emptyPill,
          isToday && cardStyles.selected,
          isSelected && styles.selectedPill,
        ]}
      >
        <AppText variant={isWide ? 'label' : 'captionBold'} {...textProps}>
          {formatWeekday(weekday)}
        </AppText>
        <AppText variant={isWide ? 'label' : 'subheading'} {...textProps}>
          {new Date(getBroadcastDate({ weekStart, weekday })).getUTCDate()}
        </AppText>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  switcher: { flexDirection: 'row' },
  target: { flex: 1, borderRadius: radii.panel },
  pill: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    marginHorizontal: PILL_MARGIN,
    paddingVertical: 7,
    borderRadius: radii.panel,
  },
  widePill: { flexDirection: 'row', borderRadius: radii.pill },
  selectedPill: { backgroundColor: colors.accentFill, borderColor: colors.accentFill },
  emptyPill: { backgroundColor: colors.background },
});
