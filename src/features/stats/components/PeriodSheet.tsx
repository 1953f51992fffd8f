import { chunk } from 'es-toolkit/array/chunk';
import { range } from 'es-toolkit/math/range';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { cardStyles } from '@/components/Card';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { Touchable } from '@/components/controls/Touchable';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { useTranslation } from '@/i18n/useTranslation';
import { selectActivity, selectFinishCounts } from '@/store/stats/statsSelectors';
import { colors, COMPACT_FONT_SCALE_LIMIT, radii, spacing } from '@/theme';
import { SEASONS } from '@mitacho/core/catalogue/season';
import {
  ALL_TIME,
  getIndexRange,
  getPeriodIndex,
  getPeriodKey,
  getPeriodOfDate,
  type Period,
} from '@mitacho/core/stats/period';
import { getPeriodCount, listYears } from '@mitacho/core/stats/periodCounts';

import { useStatsContext } from '../hooks/useStatsContext';
import { useStatsFormatters } from '../hooks/useStatsFormatters';

const YEAR_SUBUNITS = ['season', 'month'] as const;

interface PeriodSheetProps {
  onSelect: (period: Period) => void;
  onClose: () => void;
}

/** Lists each year with its seasons or months up to today, each with its number of episodes. */
export function PeriodSheet({ onSelect, onClose }: PeriodSheetProps) {
  const { t } = useTranslation();
  const { state, period: selectedPeriod, today } = useStatsContext();
  const { describeValue, formatPeriod, formatShortPeriod, joinPhrases } = useStatsFormatters();
  const [unit, setUnit] = useState<(typeof YEAR_SUBUNITS)[number]>(
    selectedPeriod.unit === 'month' ? 'month' : 'season',
  );
  const activity = selectActivity(state);

  /** `name` replaces the calendar name of `period`. */
  function renderOption(period: Period, name?: string) {
    const key = getPeriodKey(period);
    if (period.unit !== 'all' && period.index > getPeriodIndex(today, period.unit))
      return <View key={key} style={[styles.option, styles.spacer]} />;
    const count = period.unit === 'all' ? activity.episodeCount : getPeriodCount(activity.episodes, period);
    const isSelected = key === getPeriodKey(selectedPeriod);
    const emptyColor = count === 0 ? 'secondaryText' : undefined;
    const stateColor = isSelected ? 'onAccent' : emptyColor;
    const isSubunit = period.unit === unit && !name;
    const textProps = {
      numberOfLines: 1,
      adjustsFontSizeToFit: true,
      maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT,
    };
    return (
      <Touchable
        key={key}
        role="radio"
        aria-checked={isSelected}
        aria-label={joinPhrases(name ?? formatPeriod(period), describeValue(count, 'episodes'))}
        onPress={() => onSelect(period)}
        style={[
          cardStyles.surface,
          styles.option,
          isSubunit && styles.subunitOption,
          isSelected && styles.selectedOption,
        ]}
      >
        <AppText {...textProps} variant={isSubunit ? 'caption' : 'label'} color={stateColor}>
          {name ?? (period.unit === 'all' ? formatPeriod(period) : formatShortPeriod(period))}
        </AppText>
        <AppText {...textProps} variant="badge" color={stateColor ?? 'accentText'}>
          {t('stats.value.shortEpisodes', { value: count })}
        </AppText>
      </Touchable>
    );
  }

  return (
    <BottomSheet title={t('stats.period.label')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('stats.period.label')} style={styles.row}>
        {renderOption(ALL_TIME)}
        {(['week', 'month'] as const).map((currentUnit) =>
          renderOption(getPeriodOfDate(today, currentUnit), t(`stats.period.current.${currentUnit}`)),
        )}
      </View>
      <SegmentedControl
        label={t('stats.period.unitLabel')}
        options={YEAR_SUBUNITS.map((value) => ({ value, label: t(`stats.unit.${value}`) }))}
        value={unit}
        onChange={setUnit}
      />
      <View style={styles.years}>
        {listYears([selectFinishCounts(state), activity.episodes], today).map((year) => (
          <View key={year.index} role="radiogroup" aria-label={formatPeriod(year)} style={styles.row}>
            {renderOption(year)}
            <View style={styles.subunits}>
              {chunk(range(...getIndexRange(year, unit)), SEASONS.length)
                .filter((indexes) => Math.min(...indexes) <= getPeriodIndex(today, unit))
                .map((indexes) => (
                  <View key={indexes[0]} style={styles.row}>
                    {indexes.map((index) => renderOption({ unit, index }))}
                  </View>
                ))}
            </View>
          </View>
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  years: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.xs },
  subunits: { flex: SEASONS.length, gap: spacing.xs },
  option: {
    flex: 1,
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
  spacer: { borderWidth: 1, borderColor: colors.transparent },
  subunitOption: { borderColor: colors.transparent, backgroundColor: colors.background },
  selectedOption: { borderColor: colors.accentBright, backgroundColor: colors.accentFill },
});
