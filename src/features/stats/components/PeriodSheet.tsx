import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { cardStyles } from '@/components/Card';
import { Touchable } from '@/components/controls/Touchable';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { selectFinishCounts, selectFinishedTitles } from '@/store/stats/statsSelectors';
import { colors, COMPACT_FONT_SCALE_LIMIT, radii, spacing } from '@/theme';
import { getFinishCount, listPeriodCounts, listYears } from '@mitacho/core/stats/history';
import { ALL_TIME, getIndexRange, getPeriodKey, type Period } from '@mitacho/core/stats/period';

import { useStatsContext } from '../hooks/useStatsContext';
import { useStatsFormatters } from '../hooks/useStatsFormatters';

interface PeriodSheetProps {
  onSelect: (period: Period) => void;
  onClose: () => void;
}

/** One row for each year: the year, then its four seasons, each with its number of finished titles. */
export function PeriodSheet({ onSelect, onClose }: PeriodSheetProps) {
  const { t } = useTranslation();
  const { state, period: selectedPeriod, today } = useStatsContext();
  const { describeValue, formatPeriod, formatShortPeriod, formatValue, joinPhrases } = useStatsFormatters();
  const counts = selectFinishCounts(state);

  function renderOption(period: Period, count: number) {
    const key = getPeriodKey(period);
    const isSelected = key === getPeriodKey(selectedPeriod);
    const emptyColor = count === 0 ? 'secondaryText' : undefined;
    const stateColor = isSelected ? 'onAccent' : emptyColor;
    return (
      <Touchable
        key={key}
        role="radio"
        aria-checked={isSelected}
        aria-label={joinPhrases(formatPeriod(period), describeValue(count, 'titles'))}
        onPress={() => onSelect(period)}
        style={[
          cardStyles.surface,
          styles.option,
          period.unit === 'season' && styles.seasonOption,
          isSelected && styles.selectedOption,
        ]}
      >
        <AppText
          variant={period.unit === 'season' ? 'caption' : 'label'}
          color={stateColor}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {period.unit === 'all' ? formatPeriod(period) : formatShortPeriod(period)}
        </AppText>
        <AppText
          variant="badge"
          color={stateColor ?? 'accentText'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {formatValue(count, 'titles')}
        </AppText>
      </Touchable>
    );
  }

  return (
    <BottomSheet title={t('stats.period.label')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('stats.period.label')} style={styles.rows}>
        <View style={styles.row}>{renderOption(ALL_TIME, selectFinishedTitles(state, ALL_TIME).length)}</View>
        {listYears(counts, today).map((year) => (
          <View key={year.index} style={styles.row}>
            {renderOption(year, getFinishCount(counts, year))}
            {listPeriodCounts(counts, 'season', getIndexRange(year, 'season')).map(({ period, count }) =>
              renderOption(period, count),
            )}
          </View>
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.xs },
  option: {
    flex: 1,
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
  seasonOption: { borderColor: colors.transparent, backgroundColor: colors.background },
  selectedOption: { borderColor: colors.accentBright, backgroundColor: colors.accentFill },
});
