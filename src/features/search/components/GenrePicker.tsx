import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip, ChipGroup } from '@/components/controls/Chip';
import { GroupLabel } from '@/components/SectionHeading';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/i18n/useTranslation';
import { spacing } from '@/theme';

import { type FilterPickerProps, GENRE_GROUPS } from '../utils/searchFilters';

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
      {GENRE_GROUPS.filter((group) => facets[group]?.length).map((group) => (
        <View key={group} style={styles.group}>
          <GroupLabel title={t(`search.genreGroup.${group}`)} />
          <ChipGroup role="group" aria-label={t(`search.genreGroup.${group}`)}>
            {facets[group]?.map((genre) => (
              <Chip
                key={genre.id}
                role="checkbox"
                label={formatGenre(genre)}
                isSelected={genreIds.includes(genre.id)}
                onPress={() => toggleGenre(genre.id)}
              />
            ))}
          </ChipGroup>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.xs } });
