import { xor } from 'es-toolkit/array/xor';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { selectEntries } from '@/store/library/librarySelectors';
import { selectMetadataByAnimeId } from '@/store/metadata/metadataSelectors';
import { MEDIA_TYPES } from '@mitacho/core/catalogue/anime';
import { SEASONS } from '@mitacho/core/catalogue/season';
import {
  collectFilterOptions,
  countActiveFilters,
  EMPTY_FILTER,
  type LibraryFilter,
} from '@mitacho/core/library/libraryFilter';

import { FilterGroup } from './FilterGroup';

interface FilterSheetProps {
  filter: LibraryFilter;
  matchCount: number;
  onChange: (filter: LibraryFilter) => void;
  onClose: () => void;
}

export function FilterSheet({ filter, matchCount, onChange, onClose }: FilterSheetProps) {
  const { t } = useTranslation();
  const { formatGenre } = useFormatters();
  const entries = useAppSelector(selectEntries);
  const metadata = useAppSelector(selectMetadataByAnimeId);
  const options = useMemo(
    () => collectFilterOptions(entries.flatMap(({ animeId }) => metadata[animeId] ?? [])),
    [entries, metadata],
  );

  function bindSingleChoice<Key extends Exclude<keyof LibraryFilter, 'genreIds'>>(key: Key) {
    return {
      selectedValues: [filter[key]],
      onToggle: (value: LibraryFilter[Key]) =>
        onChange({ ...filter, [key]: value === filter[key] ? undefined : value }),
    };
  }

  const footer = (
    <>
      <Button
        label={t('library.filter.apply', { titleCount: t('common.titleCount', { count: matchCount }) })}
        onPress={onClose}
      />
      <Button
        variant="text"
        label={t('library.filter.clear')}
        disabled={countActiveFilters(filter) === 0}
        onPress={() => onChange(EMPTY_FILTER)}
      />
    </>
  );

  return (
    <BottomSheet title={t('library.filter.title')} footer={footer} onClose={onClose}>
      <FilterGroup
        title={t('library.filter.facets.genre')}
        options={options.genres.map((genre) => ({ value: genre.id, label: formatGenre(genre) }))}
        selectedValues={filter.genreIds}
        onToggle={(genreId) => onChange({ ...filter, genreIds: xor(filter.genreIds, [genreId]) })}
      />
      <FilterGroup
        title={t('library.filter.facets.year')}
        options={options.years.map((year) => ({ value: year, label: t('common.year', { year }) }))}
        {...bindSingleChoice('year')}
      />
      <FilterGroup
        title={t('library.filter.facets.season')}
        options={SEASONS.map((value) => ({ value, label: t(`common.season.${value}`) }))}
        {...bindSingleChoice('season')}
      />
      <FilterGroup
        title={t('library.filter.facets.mediaType')}
        options={MEDIA_TYPES.filter((value) => options.mediaTypes.has(value)).map((value) => ({
          value,
          label: t(`common.mediaType.${value}`),
        }))}
        {...bindSingleChoice('mediaType')}
      />
      <FilterGroup
        title={t('library.filter.facets.studio')}
        options={options.studios.map(({ id, name }) => ({ value: id, label: name }))}
        {...bindSingleChoice('studioId')}
      />
    </BottomSheet>
  );
}
