import { View } from 'react-native';

import { OptionRow } from '@/components/controls/OptionRow';
import { useTranslation } from '@/i18n/useTranslation';
import { MEDIA_TYPES } from '@mitacho/core/catalogue/anime';

import type { FilterPickerProps } from '../utils/searchFilters';

export function FormatPicker({ filters, onChange, onClose }: FilterPickerProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('search.filter.format')}>
      {[undefined, ...MEDIA_TYPES].map((mediaType) => (
        <OptionRow
          key={mediaType ?? 'any'}
          label={t(mediaType ? `common.mediaType.${mediaType}` : 'search.filter.any')}
          isSelected={mediaType === filters.mediaType}
          onPress={() => {
            onChange({ mediaType });
            onClose();
          }}
        />
      ))}
    </View>
  );
}
