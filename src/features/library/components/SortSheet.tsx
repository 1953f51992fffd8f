import { View } from 'react-native';

import { OptionRow } from '@/components/controls/OptionRow';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { sortOrderSelected } from '@/store/library/libraryViewSlice';
import { isWatchedStatus, type LibraryStatus } from '@mitacho/core/library/libraryEntry';
import { SORT_KEYS, type SortKey, type SortOrder } from '@mitacho/core/library/sortOrder';

const DIRECTIONS = ['asc', 'desc'] as const;
const ASCENDING_BY_DEFAULT: readonly SortKey[] = ['title', 'nextAiring', 'timeLeft'];

function isSortKeyAvailable(key: SortKey, status: LibraryStatus): boolean {
  if (key === 'completed') return isWatchedStatus(status);
  if (key === 'nextAiring' || key === 'timeLeft') return !isWatchedStatus(status);
  return key !== 'episodesBehind' || status === 'watching';
}

interface SortSheetProps {
  status: LibraryStatus;
  onClose: () => void;
}

export function SortSheet({ status, onClose }: SortSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const sortOrder = useAppSelector((state) => state.libraryView.sortOrders[status]);
  const selectOrder = (nextOrder: SortOrder) => dispatch(sortOrderSelected({ status, sortOrder: nextOrder }));
  return (
    <BottomSheet
      title={t('library.sort.title')}
      footer={
        <SegmentedControl
          label={t('library.sort.direction')}
          options={DIRECTIONS.map((value) => ({ value, label: t(`library.sort.directions.${value}`) }))}
          value={sortOrder.direction}
          onChange={(direction) => selectOrder({ ...sortOrder, direction })}
        />
      }
      onClose={onClose}
    >
      <View role="radiogroup" aria-label={t('library.sort.title')}>
        {SORT_KEYS.filter((key) => isSortKeyAvailable(key, status)).map((key) => (
          <OptionRow
            key={key}
            label={t(`library.sort.keys.${key}`)}
            isSelected={key === sortOrder.key}
            onPress={() =>
              selectOrder({ key, direction: ASCENDING_BY_DEFAULT.includes(key) ? 'asc' : 'desc' })
            }
          />
        ))}
      </View>
    </BottomSheet>
  );
}
