import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { SelectField } from '@/components/controls/SelectField';
import { OptionSheet } from '@/components/sheet/OptionSheet';
import { useTranslation } from '@/i18n/useTranslation';
import { spacing } from '@/theme';
import type { Episode } from '@mitacho/core/catalogue/animeDetail';

interface EpisodeRangePickerProps {
  ranges: Episode[][];
  rangeIndex: number;
  onChange: (rangeIndex: number) => void;
}

const formatRange = (episodes: Episode[] = []) => `${episodes[0]?.number} – ${episodes.at(-1)?.number}`;

export function EpisodeRangePicker({ ranges, rangeIndex, onChange }: EpisodeRangePickerProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={styles.row}>
      <IconButton
        variant="outlined"
        isRepeatable
        icon="chevron-back"
        label={t('detail.episodes.previousRange')}
        disabled={rangeIndex === 0}
        onPress={() => onChange(rangeIndex - 1)}
      />
      <SelectField
        label={t('detail.episodes.range')}
        value={formatRange(ranges[rangeIndex])}
        style={styles.field}
        onPress={() => setIsSheetOpen(true)}
      />
      <IconButton
        variant="outlined"
        isRepeatable
        icon="chevron-forward"
        label={t('detail.episodes.nextRange')}
        disabled={rangeIndex === ranges.length - 1}
        onPress={() => onChange(rangeIndex + 1)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('detail.sections.episodes.title')}
          options={ranges.map((episodes, value) => ({ value, label: formatRange(episodes) }))}
          value={rangeIndex}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.sm }, field: { flex: 1 } });
