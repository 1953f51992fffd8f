import { View } from 'react-native';

import { OptionRow } from '@/components/controls/OptionRow';
import { useTranslation } from '@/i18n/useTranslation';
import { SEARCH_SORT_KEYS } from '@mitacho/core/catalogue/catalogueApi';

import type { FilterPickerProps } from '../utils/searchFilters';

export function SortPicker({ filters, onChange, onClose }: FilterPickerProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('search.filter.sort')}>
      {SEARCH_SORT_KEYS.map((sort) => (
        <OptionRow
          key={sort}
          label={t(`search.sort.${sort}`)}
          isSelected={sort === (filters.sort ?? 'relevance')}
          onPress={() => {
            onChange({ sort: sort === 'relevance' ? undefined : sort });
            onClose();
          }}
        />
      ))}
    </View>
  );
}
