import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BottomSheet } from './BottomSheet';
import { OptionRow } from '../controls/OptionRow';

interface OptionSheetProps<Value extends string | number> {
  title: string;
  options: readonly { value: Value; label: string; description?: string; leading?: ReactNode }[];
  value: Value | undefined;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A short single-choice list that closes on selection. */
export function OptionSheet<Value extends string | number>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>) {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map(({ value: optionValue, ...option }) => (
          <OptionRow
            key={optionValue}
            {...option}
            isSelected={optionValue === value}
            onPress={() => {
              onClose();
              onSelect(optionValue);
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
