import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionRow } from '@/components/controls/OptionRow';
import { SearchableList } from '@/components/controls/SearchableList';
import { EmptyState } from '@/components/feedback/EmptyState';
import type { NamedResource } from '@mitacho/core/catalogue/anime';

import type { FilterPickerProps } from '../utils/searchFilters';

const getStudioName = ({ name }: NamedResource) => name;

export function StudioPicker({ facets, filters: { studioId }, onChange, onClose }: FilterPickerProps) {
  const { t } = useTranslation();
  const studios = useMemo(
    () =>
      [...facets.studios].sort((left, right) => Number(right.id === studioId) - Number(left.id === studioId)),
    [facets.studios, studioId],
  );
  return (
    <SearchableList
      items={studios}
      getSearchText={getStudioName}
      keywordLabel={t('search.filter.studioKeyword')}
      renderItem={({ id, name }) => (
        <OptionRow
          label={name}
          isSelected={id === studioId}
          onPress={() => {
            onChange({ studioId: id });
            onClose();
          }}
        />
      )}
      emptyState={
        <EmptyState
          icon="business-outline"
          title={t('search.filter.noStudio')}
          message={t('search.filter.noStudioHint')}
        />
      }
    />
  );
}
