import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Chip, ChipGroup } from '@/components/controls/Chip';
import { useFormatters } from '@/hooks/useFormatters';

import type { FilterPickerProps } from '../utils/searchFilters';

export function GenrePicker({ facets, filters: { genreIds = [] }, onChange }: FilterPickerProps) {
  const { t } = useTranslation();
  const { formatGenre } = useFormatters();

  function toggleGenre(genreId: number) {
    const nextIds = genreIds.includes(genreId)
      ? genreIds.filter((id) => id !== genreId)
      : [...genreIds, genreId];
    onChange({ genreIds: nextIds.length > 0 ? nextIds : undefined });
  }

  return (
    <>
      <AppText color="secondaryText">{t('search.filter.genreHint')}</AppText>
      <ChipGroup role="group" aria-label={t('search.filter.genre')}>
        {facets.genres.map((genre) => (
          <Chip
            key={genre.id}
            role="checkbox"
            label={formatGenre(genre)}
            isSelected={genreIds.includes(genre.id)}
            onPress={() => toggleGenre(genre.id)}
          />
        ))}
      </ChipGroup>
    </>
  );
}
