import { union } from 'es-toolkit/array/union';
import { xor } from 'es-toolkit/array/xor';
import { useMemo } from 'react';

import { Button } from '@/components/controls/Button';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { selectEntries } from '@/store/library/librarySelectors';
import { selectTagCounts } from '@/store/library/tagSelectors';
import { selectMetadataByAnimeId } from '@/store/metadata/metadataSelectors';
import { MEDIA_TYPES } from '@mitacho/core/catalogue/anime';
import { SEASONS } from '@mitacho/core/catalogue/season';
import {
  collectFilterOptions,
  countActiveFilters,
  EMPTY_FILTER,
  LENGTH_CLASSES,
  type LibraryFilter,
  VIEWING_STATES,
} from '@mitacho/core/library/libraryFilter';

import { FilterGroup } from './FilterGroup';

const SCORE_OPTIONS = [10, 9, 8, 7, 5, 'unscored'] as const;

interface FilterSheetProps {
  filter: LibraryFilter;
  matchCount: number;
  onChange: (filter: LibraryFilter) => void;
  onClose: () => void;
}

export function FilterSheet({ filter, matchCount, onChange, onClose }: FilterSheetProps) {
  const { t } = useTranslation();
  const { formatGenre, formatStudio } = useFormatters();
  const entries = useAppSelector(selectEntries);
  const metadata = useAppSelector(selectMetadataByAnimeId);
  const tagCounts = useAppSelector(selectTagCounts);
  // A selected tag stays listed after its last title has lost it, so that it can be deselected.
  const tags = union(
    tagCounts.map(({ tag }) => tag),
    filter.tags,
  );
  const options = useMemo(
    () => collectFilterOptions(entries.flatMap(({ animeId }) => metadata[animeId] ?? [])),
    [entries, metadata],
  );

  function bindSingleChoice<Key extends Exclude<keyof LibraryFilter, 'genreIds' | 'tags'>>(key: Key) {
    return {
      selectedValues: [filter[key]],
      onToggle: (value: LibraryFilter[Key]) =>
        onChange({ ...filter, [key]: value === filter[key] ? undefined : value }),
    };
  }

  function formatScore(score: (typeof SCORE_OPTIONS)[number]): string {
    if (score === 'unscored') return t('library.filter.unscored');
    return score === 10 ? `★${score}` : t('library.filter.minimumScore', { score });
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
        title={t('library.filter.facets.viewingState')}
        options={VIEWING_STATES.map((value) => ({
          value,
          label:
            value === 'behind' || value === 'airing'
              ? t(`library.filter.${value}`)
              : t(`common.inactiveReason.${value}`),
        }))}
        {...bindSingleChoice('viewingState')}
      />
      <FilterGroup
        title={t('library.tags.title')}
        options={tags.map((tag) => ({ value: tag, label: tag }))}
        selectedValues={filter.tags}
        onToggle={(tag) => onChange({ ...filter, tags: xor(filter.tags, [tag]) })}
      />
      <FilterGroup
        title={t('library.sort.keys.score')}
        options={SCORE_OPTIONS.map((value) => ({ value, label: formatScore(value) }))}
        {...bindSingleChoice('score')}
      />
      <FilterGroup
        title={t('library.filter.facets.length')}
        options={LENGTH_CLASSES.map((value) => ({ value, label: t(`library.filter.lengths.${value}`) }))}
        {...bindSingleChoice('lengthClass')}
      />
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
        options={options.studios.map((studio) => ({ value: studio.id, label: formatStudio(studio) }))}
        {...bindSingleChoice('studioId')}
      />
    </BottomSheet>
  );
}
