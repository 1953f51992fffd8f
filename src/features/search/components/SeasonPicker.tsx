import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup } from '@/components/controls/Chip';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { GroupLabel } from '@/components/SectionHeading';
import { useTranslation } from '@/i18n/useTranslation';
import { spacing } from '@/theme';
import { type Season, SEASONS } from '@mitacho/core/catalogue/season';

import type { FilterPickerProps } from '../utils/searchFilters';

export function SeasonPicker({ facets, filters, onChange }: FilterPickerProps) {
  const { t } = useTranslation();
  const anyLabel = t('search.filter.any');
  const seasonOptions = SEASONS.map((season) => ({ value: season, label: t(`common.season.${season}`) }));
  return (
    <>
      <SegmentedControl<Season | 'any'>
        label={t('search.filter.season')}
        options={[{ value: 'any', label: anyLabel }, ...seasonOptions]}
        value={filters.season ?? 'any'}
        onChange={(value) => onChange({ season: value === 'any' ? undefined : value })}
      />
      <View style={styles.years}>
        <GroupLabel title={t('search.filter.year')} />
        <ChipGroup role="radiogroup" aria-label={t('search.filter.year')}>
          {[undefined, ...facets.years].map((year) => (
            <Chip
              key={year ?? 'any'}
              role="radio"
              label={String(year ?? anyLabel)}
              isSelected={year === filters.year}
              style={styles.year}
              onPress={() => onChange({ year })}
            />
          ))}
        </ChipGroup>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  years: { gap: spacing.xs },
  year: { flexGrow: 1, minWidth: 78, maxWidth: '34%' },
});
