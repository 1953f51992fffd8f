import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Chip, ChipGroup } from '@/components/controls/Chip';
import { GroupLabel } from '@/components/SectionHeading';
import { useTranslation } from '@/i18n/useTranslation';
import { spacing } from '@/theme';

const COLLAPSED_OPTION_COUNT = 8;

interface FilterGroupProps<Value> {
  title: string;
  options: readonly { value: Value; label: string }[];
  selectedValues: readonly (Value | undefined)[];
  onToggle: (value: Value) => void;
}

export function FilterGroup<Value extends string | number>({
  title,
  options,
  selectedValues,
  onToggle,
}: FilterGroupProps<Value>) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (options.length === 0) return null;
  const visibleOptions = options.filter(
    ({ value }, index) => isExpanded || index < COLLAPSED_OPTION_COUNT || selectedValues.includes(value),
  );
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <GroupLabel title={title} />
      <ChipGroup>
        {visibleOptions.map(({ value, label }) => (
          <Chip
            key={value}
            role="checkbox"
            label={label}
            isSelected={selectedValues.includes(value)}
            onPress={() => onToggle(value)}
          />
        ))}
        {visibleOptions.length < options.length && (
          <Button
            variant="text"
            label={t('library.filter.showAll', { optionCount: options.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.xs } });
