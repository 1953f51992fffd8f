import { sample } from 'es-toolkit/array/sample';
import { useRouter } from 'expo-router';

import type { IconName } from '@/components/Icon';
import { useOpenDetail } from '@/hooks/useOpenDetail';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { overlayOpened } from '@/store/library/entryEditorSlice';
import { layoutSelected } from '@/store/library/libraryViewSlice';
import { countActiveFilters } from '@mitacho/core/library/libraryFilter';

import type { LibraryScreenModel } from './useLibraryScreen';

export type LibrarySheetName = 'sort' | 'filter' | 'tags';

interface LibraryAction {
  id: string;
  icon: IconName;
  label: string;
  isActive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** Returns the actions of the header, the most frequent first. */
export function useLibraryActions(
  { activeStatus, listedEntries, query, selection }: LibraryScreenModel,
  openSheet: (name: LibrarySheetName) => void,
): LibraryAction[] {
  const { t } = useTranslation();
  const router = useRouter();
  const dispatch = useAppDispatch();
  const openDetail = useOpenDetail();
  const nextLayout = useAppSelector((state) => (state.libraryView.layout === 'list' ? 'grid' : 'list'));
  const sortKey = useAppSelector((state) => state.libraryView.sortOrders[activeStatus].key);
  const filterCount = countActiveFilters(query.filter);
  const { isSearchOpen } = query;

  return [
    {
      id: 'search',
      icon: isSearchOpen ? 'close' : 'search',
      label: t(isSearchOpen ? 'library.search.close' : 'library.search.open'),
      isActive: isSearchOpen,
      onPress: query.toggleSearch,
    },
    {
      id: 'filter',
      icon: filterCount > 0 ? 'funnel' : 'funnel-outline',
      label: filterCount > 0 ? t('library.filter.activeButton', { filterCount }) : t('library.filter.title'),
      isActive: filterCount > 0,
      onPress: () => openSheet('filter'),
    },
    {
      id: 'history',
      icon: 'time-outline',
      label: t('history.title'),
      onPress: () => router.navigate('/history'),
    },
    {
      id: 'sort',
      icon: 'swap-vertical',
      label: t('library.sort.button', { key: t(`library.sort.keys.${sortKey}`) }),
      onPress: () => openSheet('sort'),
    },
    {
      id: 'layout',
      icon: `${nextLayout}-outline`,
      label: t(`library.layout.${nextLayout}`),
      onPress: () => dispatch(layoutSelected(nextLayout)),
    },
    {
      id: 'selection',
      icon: 'checkmark-circle-outline',
      label: t('library.selection.start'),
      isDisabled: listedEntries.length === 0,
      onPress: selection.startSelection,
    },
    {
      id: 'randomPick',
      icon: 'dice-outline',
      label: t('library.pickRandom'),
      isDisabled: listedEntries.length < 2,
      onPress: () => openDetail(sample(listedEntries).animeId),
    },
    {
      id: 'tags',
      icon: 'pricetags-outline',
      label: t('library.tags.manage'),
      onPress: () => openSheet('tags'),
    },
    {
      id: 'recentChanges',
      icon: 'arrow-undo-outline',
      label: t('undo.title'),
      onPress: () => dispatch(overlayOpened({ type: 'recentChanges' })),
    },
  ];
}
