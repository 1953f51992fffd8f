import { type ReactNode, type Ref, useLayoutEffect, useReducer, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import { useTranslation } from '@/i18n/useTranslation';
import { colors, japaneseFont, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { AppText } from '../AppText';
import { cardStyles } from '../Card';
import { Icon, type IconName } from '../Icon';
import { IconButton } from './IconButton';

interface TextFieldProps extends TextInputProps {
  label: string;
  isLabelHidden?: boolean;
  error?: string;
  icon?: IconName;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  icon,
  trailing,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  // In a sheet, `value` arrives one commit late, and reverting the text in between would end IME composition.
  const [pendingText, setPendingText] = useReducer((_: string | null, text: string | null) => text, null);
  useLayoutEffect(() => {
    if (pendingText !== null) setPendingText(null);
  }, [pendingText]);
  return (
    <View style={[styles.container, containerStyle]}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="captionBold" color="secondaryText">
          {label}
        </AppText>
      )}
      <View
        style={[
          cardStyles.surface,
          styles.field,
          icon && styles.withIcon,
          isFocused && styles.focused,
          !!error && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} size={18} />}
        <TextInput
          aria-label={label}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          keyboardAppearance="dark"
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.accent}
          {...props}
          value={props.value === undefined ? undefined : (pendingText ?? props.value)}
          onChangeText={(text) => {
            setPendingText(text);
            props.onChangeText?.(text);
          }}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, style]}
        />
        {trailing}
      </View>
      {error ? (
        <AppText role="alert" variant="caption" color="danger">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  const clearButton = props.value !== '' && (
    <IconButton
      icon="close-circle"
      iconSize={18}
      color="secondaryText"
      label={t('common.actions.clear')}
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <TextField
      isLabelHidden
      icon="search"
      enterKeyHint="search"
      placeholder={props.label}
      trailing={clearButton}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  field: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.input },
  withIcon: { paddingLeft: spacing.md },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.danger },
  // The field's border shows the focus. A size of 16 stops mobile Safari from zooming in.
  input: {
    // The font must not depend on the value: on iOS, a change of text attributes ends kana composition.
    ...japaneseFont,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 10,
    fontSize: 16,
    color: colors.primaryText,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
