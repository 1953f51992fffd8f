import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Chip, ChipGroup } from '@/components/controls/Chip';
import { SectionHeading } from '@/components/SectionHeading';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { recentSearchesCleared, selectRecentKeywords } from '@/store/search/recentSearchesSlice';

export function RecentSearches({ onSelect }: { onSelect: (keyword: string) => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const keywords = useAppSelector(selectRecentKeywords);
  if (keywords.length === 0) return null;

  const clearButton = (
    <Button
      variant="text"
      label={t('common.actions.clear')}
      aria-label={t('search.recent.clear')}
      onPress={() => dispatch(recentSearchesCleared())}
    />
  );
  return (
    <View testID="search-recent">
      <SectionHeading title={t('search.recent.title')} trailing={clearButton} />
      <ChipGroup>
        {keywords.map((keyword) => (
          <Chip key={keyword} icon="time-outline" label={keyword} onPress={() => onSelect(keyword)} />
        ))}
      </ChipGroup>
    </View>
  );
}
