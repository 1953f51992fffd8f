import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT, colors, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { AppText } from '../AppText';
import { cardStyles } from '../Card';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={[cardStyles.surface, styles.track]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="captionBold"
              color={isSelected ? 'primaryText' : 'secondaryText'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 2 },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.transparent,
    borderRadius: radii.input,
  },
  selected: { borderColor: colors.accentOutline, backgroundColor: colors.inset },
  label: { textAlign: 'center' },
});
