import { useMemo } from 'react';

import { OptionRow } from '@/components/controls/OptionRow';
import { SearchableList } from '@/components/controls/SearchableList';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/i18n/useTranslation';
import type { NamedResource } from '@mitacho/core/catalogue/anime';
import { createSearchKey } from '@mitacho/core/search/searchKey';

import type { FilterPickerProps } from '../utils/searchFilters';

const getStudioKey = ({ name, nameJa }: NamedResource) =>
  createSearchKey({ titleJa: nameJa ?? null, titleRomaji: name, titleEn: null, year: null });

export function StudioPicker({ facets, filters: { studioId }, onChange, onClose }: FilterPickerProps) {
  const { t } = useTranslation();
  const { formatStudio } = useFormatters();
  const studios = useMemo(
    () =>
      [...facets.studios].sort((left, right) => Number(right.id === studioId) - Number(left.id === studioId)),
    [facets.studios, studioId],
  );
  return (
    <SearchableList
      items={studios}
      getSearchKey={getStudioKey}
      keywordLabel={t('search.filter.studioKeyword')}
      renderItem={(studio) => (
        <OptionRow
          label={formatStudio(studio)}
          isSelected={studio.id === studioId}
          onPress={() => {
            onChange({ studioId: studio.id });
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
