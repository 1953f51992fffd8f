import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/controls/IconButton';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { layoutSelected } from '@/store/library/libraryViewSlice';
import { MIN_TOUCH_SIZE } from '@/theme';
import type { LibraryStatus } from '@mitacho/core/library/libraryEntry';
import { countActiveFilters, type LibraryFilter } from '@mitacho/core/library/libraryFilter';

import { FilterSheet } from './FilterSheet';
import { SortSheet } from './SortSheet';

interface LibraryToolbarProps {
  status: LibraryStatus;
  matchCount: number;
  totalCount: number;
  hasQuery: boolean;
  filter: LibraryFilter;
  onChangeFilter: (filter: LibraryFilter) => void;
  onStartSelection: () => void;
}

export const LibraryToolbar = memo(function LibraryToolbar({
  status,
  matchCount,
  totalCount,
  hasQuery,
  filter,
  onChangeFilter,
  onStartSelection,
}: LibraryToolbarProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const nextLayout = useAppSelector((state) => (state.libraryView.layout === 'list' ? 'grid' : 'list'));
  const sortOrder = useAppSelector((state) => state.libraryView.sortOrders[status]);
  const [openSheet, setOpenSheet] = useState<'sort' | 'filter'>();
  const closeSheet = () => setOpenSheet(undefined);
  const filterCount = countActiveFilters(filter);
  const sortLabel = t(`library.sort.keys.${sortOrder.key}`);

  return (
    <View style={styles.toolbar}>
      <View style={styles.summary}>
        <AppText variant="label" testID="library-entry-count" aria-live="polite">
          {hasQuery
            ? t('library.filteredCount', { matchCount, totalCount })
            : t('common.titleCount', { count: totalCount })}
        </AppText>
        <AppText aria-hidden variant="caption" color="secondaryText" numberOfLines={1}>
          {`${sortLabel} ${sortOrder.direction === 'asc' ? '↑' : '↓'}`}
        </AppText>
      </View>
      <IconButton
        icon="swap-vertical"
        iconSize={20}
        label={t('library.sort.button', { key: sortLabel })}
        onPress={() => setOpenSheet('sort')}
      />
      <IconButton
        icon={filterCount > 0 ? 'funnel' : 'funnel-outline'}
        iconSize={19}
        variant={filterCount > 0 ? 'tinted' : 'plain'}
        label={
          filterCount > 0 ? t('library.filter.activeButton', { filterCount }) : t('library.filter.title')
        }
        onPress={() => setOpenSheet('filter')}
      />
      <IconButton
        icon={`${nextLayout}-outline`}
        iconSize={19}
        label={t(`library.layout.${nextLayout}`)}
        onPress={() => dispatch(layoutSelected(nextLayout))}
      />
      <IconButton
        icon="checkmark-circle-outline"
        label={t('library.selection.start')}
        disabled={matchCount === 0}
        onPress={onStartSelection}
      />
      {openSheet === 'sort' && <SortSheet status={status} sortOrder={sortOrder} onClose={closeSheet} />}
      {openSheet === 'filter' && (
        <FilterSheet filter={filter} matchCount={matchCount} onChange={onChangeFilter} onClose={closeSheet} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  toolbar: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
});
