import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/controls/Chip';
import { IconButton } from '@/components/controls/IconButton';
import { Icon } from '@/components/Icon';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme';
import { hasSearchFilter, type SearchFacets, type SearchFilters } from '@mitacho/core/catalogue/catalogueApi';

import { FILTER_NAMES, type FilterName } from '../utils/searchFilters';

interface FilterBarProps {
  filters: SearchFilters;
  facets: SearchFacets | undefined;
  onOpen: (filterName: FilterName) => void;
  onClear: () => void;
}

export function FilterBar({ filters, facets, onOpen, onClear }: FilterBarProps) {
  const { t } = useTranslation();
  const { formatGenre, formatSeason } = useFormatters();
  const { season = null, year = null, genreIds = [], studioId } = filters;
  const firstGenre = facets?.genres.find(({ id }) => id === genreIds[0]);
  const valueLabels = {
    season: formatSeason({ season, year }) || (season && t(`common.season.${season}`)),
    genre: firstGenre && formatGenre(firstGenre) + (genreIds.length > 1 ? ` +${genreIds.length - 1}` : ''),
    studio: facets?.studios.find(({ id }) => id === studioId)?.name,
  };

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {FILTER_NAMES.map((filterName) => {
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
      {hasSearchFilter(filters) && (
        <IconButton icon="close" label={t('search.filter.clearAll')} onPress={onClear} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  content: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
