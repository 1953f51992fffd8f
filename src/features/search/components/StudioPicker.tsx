import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { KEYBOARD_DISMISS_MODE } from '@/components/keyboard';
import { OptionRow } from '@/components/OptionRow';
import { SearchField } from '@/components/TextField';
import { spacing } from '@/theme';
import { normalizeText, splitKeyword } from '@mitacho/core/normalizeText';

import type { FilterPickerProps } from '../utils/searchFilters';

export function StudioPicker({ facets, filters: { studioId }, onChange, onClose }: FilterPickerProps) {
  const { t } = useTranslation();
  const [keyword, setKeyword] = useState('');
  const studios = useMemo(
    () =>
      facets.studios
        .map((studio) => ({ ...studio, searchText: normalizeText(studio.name) }))
        .sort((left, right) => Number(right.id === studioId) - Number(left.id === studioId)),
    [facets.studios, studioId],
  );
  const words = splitKeyword(keyword);

  return (
    <>
      <SearchField
        label={t('search.filter.studioKeyword')}
        value={keyword}
        onChangeText={setKeyword}
        containerStyle={styles.field}
      />
      <FlashList
        // A new keyword starts at the top of its list.
        key={words.join()}
        data={studios.filter(({ searchText }) => words.every((word) => searchText.includes(word)))}
        keyExtractor={({ id }) => String(id)}
        keyboardDismissMode={KEYBOARD_DISMISS_MODE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        renderItem={({ item: { id, name } }) => (
          <OptionRow
            label={name}
            isSelected={id === studioId}
            onPress={() => {
              onChange({ studioId: id });
              onClose();
            }}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="business-outline"
            title={t('search.filter.noStudio')}
            message={t('search.filter.noStudioHint')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  list: { paddingHorizontal: spacing.lg },
});
