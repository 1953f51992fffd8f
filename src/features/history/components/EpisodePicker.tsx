import { FlashList } from '@shopify/flash-list';
import { range } from 'es-toolkit/math/range';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/controls/Chip';
import { LIST_FOCUS_PROPS } from '@/components/listFocusProps';
import { useTranslation } from '@/i18n/useTranslation';
import { spacing } from '@/theme';
import type { HistoryRecord } from '@mitacho/core/library/watchHistory';

interface EpisodePickerProps {
  record: HistoryRecord;
  value: number | 'all';
  onChange: (value: number | 'all') => void;
}

export function EpisodePicker({
  record: { firstEpisode, episodeCount },
  value,
  onChange,
}: EpisodePickerProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('history.dateSheet.episodes')}>
      <FlashList
        {...LIST_FOCUS_PROPS}
        horizontal
        keyboardShouldPersistTaps="handled"
        data={['all' as const, ...range(firstEpisode, firstEpisode + episodeCount)]}
        renderItem={({ item }) => (
          <Chip
            role="radio"
            label={
              item === 'all'
                ? t('history.dateSheet.allEpisodes')
                : t('history.dateSheet.episode', { number: item })
            }
            isSelected={item === value}
            style={styles.chip}
            onPress={() => onChange(item)}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({ chip: { marginRight: spacing.sm } });
