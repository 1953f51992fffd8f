import { useState } from 'react';
import { Animated, FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useLayout } from '@/hooks/useLayout';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { type Gradient, GradientFill } from './GradientFill';
import { useChartAnimation } from '../../hooks/useChartAnimation';
import { type ChartDatum, getMaxValue } from '../../utils/chartDatum';
import { ChangeLabel } from '../ChangeLabel';
import { RecordsLink } from '../RecordsLink';

const MAX_BAR_HEIGHT = 124;
const MIN_BAR_HEIGHT = 4;
const VALUE_LABEL_HEIGHT = 22;

/** A timeline can have thousands of items, so `createDatum` formats only those that are rendered. */
interface Columns<Item> {
  items: Item[];
  getValue: (item: Item) => number;
  createDatum: (item: Item) => ChartDatum;
}

export function listColumns(data: ChartDatum[]): Columns<ChartDatum> {
  return { items: data, getValue: (datum) => datum.value, createDatum: (datum) => datum };
}

interface ColumnChartProps<Item> extends Columns<Item> {
  gradient: Gradient;
  maxValue?: number;
  minColumnWidth?: number;
}

/** Columns that do not all fit are sized so that one is cut in half, which shows that the chart scrolls. */
function getVisibleColumnCount(columnCount: number, capacity: number): number {
  return columnCount <= capacity ? columnCount : Math.max(1, Math.round(capacity) - 0.5);
}

/** Scrolls horizontally, starting at its last bar. */
export function ColumnChart<Item>({
  items,
  getValue,
  createDatum,
  gradient,
  maxValue = getMaxValue(items.map(getValue)),
  minColumnWidth = MIN_TOUCH_SIZE,
}: ColumnChartProps<Item>) {
  const layout = useLayout();
  const [width, setWidth] = useState(layout.contentWidth);
  const progress = useChartAnimation(width);
  const textScale = Math.max(1, layout.fontScale);
  const visibleCount = getVisibleColumnCount(items.length, width / (minColumnWidth * textScale));
  const columnWidth = width / visibleCount;
  const lastBarIndex = items.map((item) => getValue(item) > 0).lastIndexOf(true);

  const renderColumn = ({
    key,
    label,
    caption,
    value,
    valueText,
    change,
    description,
    isComparison,
    query,
  }: ChartDatum) => (
    <RecordsLink
      testID={key}
      aria-label={description}
      query={query}
      style={[styles.column, { width: columnWidth }]}
    >
      <View style={[styles.plot, { height: MAX_BAR_HEIGHT + VALUE_LABEL_HEIGHT * textScale }]}>
        <AppText
          variant="badge"
          color={value > 0 && !isComparison ? 'primaryText' : 'secondaryText'}
          numberOfLines={1}
        >
          {valueText}
        </AppText>
        {value > 0 && (
          <Animated.View
            testID="stats-column"
            style={[
              styles.bar,
              isComparison && styles.outlinedBar,
              {
                height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * value) / maxValue),
                transform: [{ scaleY: progress }],
              },
            ]}
          >
            <GradientFill {...gradient} direction="up" opacity={isComparison ? 0.15 : 1} />
          </Animated.View>
        )}
      </View>
      <AppText variant="caption" color="bodyText" numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {caption && (
        <AppText variant="caption" color="secondaryText" style={styles.caption}>
          {caption}
        </AppText>
      )}
      <ChangeLabel change={change} />
    </RecordsLink>
  );

  return (
    <View style={styles.chart} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      <FlatList
        key={width}
        horizontal
        data={items}
        renderItem={({ item }) => renderColumn(createDatum(item))}
        getItemLayout={(_data, index) => ({ index, length: columnWidth, offset: index * columnWidth })}
        initialScrollIndex={Math.max(0, lastBarIndex + 1 - Math.floor(visibleCount))}
        initialNumToRender={Math.ceil(visibleCount)}
        windowSize={5}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginVertical: 'auto' },
  column: { alignItems: 'center', paddingVertical: spacing.sm, outlineOffset: -2 },
  plot: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  bar: {
    width: '62%',
    maxWidth: 48,
    overflow: 'hidden',
    borderTopLeftRadius: radii.tag,
    borderTopRightRadius: radii.tag,
    transformOrigin: 'bottom',
  },
  outlinedBar: { borderWidth: 1, borderBottomWidth: 0, borderColor: colors.secondaryText },
  label: { marginTop: 6, fontSize: 11 },
  caption: { fontSize: 11, lineHeight: 14 },
});
