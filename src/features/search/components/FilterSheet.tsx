import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import type { OnlineQuery } from '@/hooks/useOnlineQuery';
import { useTranslation } from '@/i18n/useTranslation';
import { radii, spacing } from '@/theme';
import type { SearchFacets } from '@mitacho/core/catalogue/catalogueApi';

import { FormatPicker } from './FormatPicker';
import { GenrePicker } from './GenrePicker';
import { RequestPlaceholder } from './RequestPlaceholder';
import { SeasonPicker } from './SeasonPicker';
import { SortPicker } from './SortPicker';
import { StudioPicker } from './StudioPicker';
import { CLEARED_FILTERS, type FilterName, type FilterPickerProps } from '../utils/searchFilters';

const PICKERS = {
  season: SeasonPicker,
  genre: GenrePicker,
  format: FormatPicker,
  studio: StudioPicker,
  sort: SortPicker,
};
const SKELETON_CHIP_WIDTHS = [84, 104, 72, 96, 80, 112, 88, 76];

interface FilterSheetProps extends Omit<FilterPickerProps, 'facets'> {
  filterName: FilterName;
  facetsRequest: OnlineQuery<SearchFacets>;
}

/** A choice applies at once, so every way of closing the sheet keeps it. */
export function FilterSheet({ filterName, facetsRequest, ...props }: FilterSheetProps) {
  const { t } = useTranslation();
  const Picker = PICKERS[filterName];
  const { state } = facetsRequest;

  const footer = (
    <View style={styles.buttons}>
      <Button
        variant="secondary"
        label={t('common.actions.clear')}
        style={styles.button}
        onPress={() => {
          props.onChange(CLEARED_FILTERS[filterName]);
          props.onClose();
        }}
      />
      <Button label={t('common.actions.done')} style={styles.button} onPress={props.onClose} />
    </View>
  );
  const skeleton = (
    <Skeleton style={styles.skeleton}>
      {SKELETON_CHIP_WIDTHS.map((width) => (
        <SkeletonBlock key={width} width={width} height={36} borderRadius={radii.pill} />
      ))}
    </Skeleton>
  );

  return (
    <BottomSheet
      testID="search-filter-sheet"
      title={t(`search.filter.${filterName}`)}
      hasListContent={filterName === 'studio' && state.type === 'loaded'}
      footer={state.type === 'loaded' && filterName !== 'format' && filterName !== 'sort' && footer}
      onClose={props.onClose}
    >
      {state.type === 'loaded' ? (
        <Picker facets={state.data} {...props} />
      ) : (
        <RequestPlaceholder
          request={facetsRequest}
          errorTitle={t('search.filter.loadFailed')}
          skeleton={skeleton}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
