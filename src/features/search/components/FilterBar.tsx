import { partition } from 'es-toolkit/array/partition';
import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/controls/Chip';
import { IconButton } from '@/components/controls/IconButton';
import { Icon } from '@/components/Icon';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/i18n/useTranslation';
import { spacing } from '@/theme';
import { listAllGenres } from '@mitacho/core/catalogue/anime';
import { hasSearchFilter, type SearchFacets, type SearchFilters } from '@mitacho/core/catalogue/catalogueApi';

import { FILTER_NAMES, type FilterName } from '../utils/searchFilters';

interface FilterBarProps {
  filters: SearchFilters;
  facets: SearchFacets | undefined;
  hiddenFilterName?: FilterName;
  onOpen: (filterName: FilterName) => void;
  onClear: () => void;
}

export function FilterBar({ filters, facets, hiddenFilterName, onOpen, onClear }: FilterBarProps) {
  const { t } = useTranslation();
  const { formatGenre, formatSeason, formatStudio } = useFormatters();
  const { season = null, year = null, genreIds = [], studioId, mediaType, sort } = filters;
  const studio = facets?.studios.find(({ id }) => id === studioId);
  const firstGenre = facets && listAllGenres(facets).find(({ id }) => id === genreIds[0]);
  const valueLabels = {
    season: formatSeason({ season, year }) || (season && t(`common.season.${season}`)),
    genre: firstGenre && formatGenre(firstGenre) + (genreIds.length > 1 ? ` +${genreIds.length - 1}` : ''),
    format: mediaType && t(`common.mediaType.${mediaType}`),
    studio: studio && formatStudio(studio),
    sort: sort && t(`search.sort.${sort}`),
  };

  // The chips overflow a phone, so those that are set come first.
  const [activeNames, inactiveNames] = partition(
    FILTER_NAMES.filter((name) => name !== hiddenFilterName),
    (name) => Boolean(valueLabels[name]),
  );
  const scrollView = useRef<ScrollView>(null);
  useEffect(() => {
    scrollView.current?.scrollTo({ x: 0, animated: false });
  }, [activeNames.length]);

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {[...activeNames, ...inactiveNames].map((filterName) => {
          const name = t(`search.filter.${filterName}`);
          const value = valueLabels[filterName];
          return (
            <Chip
              key={filterName}
              testID={`search-filter-${filterName}`}
              label={value || name}
              aria-label={value ? t('search.filter.selection', { name, value }) : name}
              isSelected={Boolean(value)}
              trailing={<Icon name="chevron-down" size={14} color={value ? 'onAccent' : 'secondaryText'} />}
              onPress={() => onOpen(filterName)}
            />
          );
        })}
      </ScrollView>
      {hasSearchFilter(filters) && (
        <IconButton icon="close" label={t('search.filter.clearAll')} onPress={onClear} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  content: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
