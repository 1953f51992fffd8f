import { useImperativeHandle, useRef } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { consumeRepeatedTap, recordTap } from './doubleTap';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
  /** Every tap of a quick series counts, as on +1. By default a double tap equals one tap. */
  isRepeatable?: boolean;
}

const SPACE_ACTIVATED_ROLES = ['checkbox', 'radio', 'switch', 'tab'];

/** The base of every control: a button by default, dimmed while pressed or disabled. */
export function Touchable({
  role = 'button',
  style,
  onPress,
  onLongPress,
  isRepeatable,
  ...props
}: TouchableProps) {
  const label = props['aria-label'];
  const repeatPressRef = useRef<(pressedLabel?: string) => void>(null);
  // A different label means that a list has recycled this control for another item.
  useImperativeHandle(repeatPressRef, () => (pressedLabel?: string) => {
    if (isRepeatable && !props.disabled && label === pressedLabel) onPress?.();
  });
  const wasLongPressRef = useRef(false);
  const longPressProps: PressableProps | null | undefined = onLongPress && {
    onLongPress(event) {
      wasLongPressRef.current = true;
      onLongPress(event);
    },
    onTouchStart() {
      wasLongPressRef.current = false;
    },
    // A browser would otherwise click whatever the long press has opened under the finger.
    onTouchEnd(event) {
      if (wasLongPressRef.current && event.cancelable) event.preventDefault();
    },
  };
  // react-native-web activates only the button role with the space bar.
  const keyboardProps = Platform.OS === 'web' &&
    SPACE_ACTIVATED_ROLES.includes(role) && {
      onKeyDown: (event: KeyboardEvent) => {
        if (event.key !== ' ' || props.disabled) return;
        event.preventDefault();
        onPress?.();
      },
    };
  return (
    <Pressable
      {...keyboardProps}
      {...longPressProps}
      {...props}
      role={role}
      onPress={(event) => {
        if (consumeRepeatedTap(event)) return;
        recordTap(event, () => repeatPressRef.current?.(label));
        onPress?.();
      }}
      style={({ pressed }) => [
        styles.control,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // A browser would otherwise move its selection on every tap, and select the label on a double tap.
  control: { userSelect: 'none' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
