import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { LIST_FOCUS_PROPS } from '@/components/listFocusProps';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useTranslation } from '@/i18n/useTranslation';
import { spacing } from '@/theme';
import { getLocalSeason, SEASONS, type YearSeason } from '@mitacho/core/catalogue/season';

/** The year of the catalogue's oldest titles. */
const FIRST_YEAR = 1917;

interface SeasonSheetProps {
  value: YearSeason;
  onSelect: (yearSeason: YearSeason) => void;
  onClose: () => void;
}

export function SeasonSheet({ value, onSelect, onClose }: SeasonSheetProps) {
  const { t } = useTranslation();
  const lastYear = getLocalSeason(useCurrentTime()).year + 1;
  const years = Array.from({ length: lastYear - FIRST_YEAR + 1 }, (_, index) => lastYear - index);
  const options = SEASONS.map((season) => ({ value: season, label: t(`common.season.${season}`) }));
  return (
    <BottomSheet hasListContent title={t('season.choose')} onClose={onClose}>
      <FlashList
        {...LIST_FOCUS_PROPS}
        data={years}
        initialScrollIndex={Math.max(0, years.indexOf(value.year) - 2)}
        renderItem={({ item: year }) => (
          <View style={styles.row}>
            <AppText variant="label" color={year === value.year ? 'accentBright' : 'bodyText'}>
              {year}
            </AppText>
            <View style={styles.seasons}>
              <SegmentedControl
                label={t('common.year', { year })}
                options={options}
                value={year === value.year ? value.season : undefined}
                onChange={(season) => onSelect({ year, season })}
              />
            </View>
          </View>
        )}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  seasons: { flex: 1 },
});
