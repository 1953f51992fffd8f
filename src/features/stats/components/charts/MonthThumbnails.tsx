import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/controls/Touchable';
import { useLayout } from '@/hooks/useLayout';
import { colors, COMPACT_FONT_SCALE_LIMIT, radii, spacing } from '@/theme';
import { listHeatMapCells, MAX_WEEKS_PER_MONTH } from '@mitacho/core/stats/heatMap';
import { type CalendarPeriod, DAYS_PER_WEEK, getPeriodKey } from '@mitacho/core/stats/period';
import { getPeriodCount, type PeriodCounts } from '@mitacho/core/stats/periodCounts';

import { useStatsFormatters } from '../../hooks/useStatsFormatters';
import { getHeatLevel } from '../../utils/heatLevels';

const CELL_SIZE = 9;
const CELL_GAP = 1.5;
const MIN_THUMBNAIL_WIDTH = 76;

interface MonthThumbnailsProps {
  episodes: PeriodCounts;
  months: CalendarPeriod[];
  /** A month index. */
  selectedIndex: number;
  onSelect: (monthIndex: number) => void;
}

/** The heat map of many months, scrolled to the last. A whole month is one touch target. */
export function MonthThumbnails({ episodes, months, selectedIndex, onSelect }: MonthThumbnailsProps) {
  const { describeValue, formatPeriod, joinPhrases } = useStatsFormatters();
  const [width, setWidth] = useState(useLayout().contentWidth);
  const visibleCount = Math.max(1, Math.floor(width / MIN_THUMBNAIL_WIDTH));
  // A whole number of months fills the row, so that the last one is not cut off.
  const thumbnailWidth = width / visibleCount;

  const renderMonth = (month: CalendarPeriod) => (
    <Touchable
      role="radio"
      aria-checked={month.index === selectedIndex}
      aria-label={joinPhrases(
        formatPeriod(month),
        describeValue(getPeriodCount(episodes, month), 'episodes'),
      )}
      onPress={() => onSelect(month.index)}
      style={[styles.thumbnail, { width: thumbnailWidth }, month.index === selectedIndex && styles.selected]}
    >
      <Svg width={DAYS_PER_WEEK * CELL_SIZE - CELL_GAP} height={MAX_WEEKS_PER_MONTH * CELL_SIZE}>
        {listHeatMapCells(episodes, month).map(({ period, count, column, row }) => (
          <Rect
            key={period.index}
            x={column * CELL_SIZE}
            y={row * CELL_SIZE}
            width={CELL_SIZE - CELL_GAP}
            height={CELL_SIZE - CELL_GAP}
            rx={2}
            fill={colors[getHeatLevel(count).fill]}
          />
        ))}
      </Svg>
      <AppText
        variant="caption"
        color="bodyText"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={styles.label}
      >
        {formatPeriod(month)}
      </AppText>
    </Touchable>
  );

  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      <FlatList
        key={width}
        horizontal
        data={months}
        keyExtractor={getPeriodKey}
        renderItem={({ item }) => renderMonth(item)}
        getItemLayout={(_data, index) => ({
          index,
          length: thumbnailWidth,
          offset: index * thumbnailWidth,
        })}
        initialScrollIndex={Math.max(0, months.length - visibleCount)}
        initialNumToRender={visibleCount + 1}
        windowSize={3}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  thumbnail: {
    alignItems: 'center',
    paddingTop: 6,
    paddingBottom: spacing.xs,
    borderWidth: 1,
    borderColor: colors.transparent,
    borderRadius: radii.cover,
    outlineOffset: -2,
  },
  selected: { borderColor: colors.accentText },
  label: { fontSize: 11, textAlign: 'center' },
});
