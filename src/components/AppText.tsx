import { Children, memo, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import {
  type ColorName,
  colors,
  japaneseFont,
  phraseLineBreaks,
  type TextVariant,
  textVariants,
} from '@/theme';
import { hasJapaneseScript } from '@mitacho/core/search/normalizeText';

import { getLineBreakProps } from './lineBreaks/getLineBreakProps';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Marks the text as a heading for screen readers. */
  headingLevel?: 1 | 2 | 3;
}

function containsJapanese(children: ReactNode): boolean {
  if (Array.isArray(children)) return children.some(containsJapanese);
  return typeof children === 'string' && hasJapaneseScript(children);
}

/** Returns undefined if `children` contains an element. */
function getPlainText(children: ReactNode): string | undefined {
  if (typeof children === 'string') return children;
  const parts = Children.toArray(children);
  return parts.every((part) => typeof part !== 'object') ? parts.join('') : undefined;
}

export const AppText = memo(function AppText({
  variant = 'body',
  color = 'primaryText',
  headingLevel,
  style,
  ...props
}: AppTextProps) {
  const isJapanese = containsJapanese(props.children);
  const wrappingText = isJapanese && props.numberOfLines !== 1 && getPlainText(props.children);
  return (
    <Text
      {...(isJapanese && { lang: 'ja', accessibilityLanguage: 'ja', lineBreakStrategyIOS: 'standard' })}
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      {...props}
      {...(wrappingText && getLineBreakProps(wrappingText, Boolean(props.selectable)))}
      style={[textVariants[variant], colorStyles[color], isJapanese && styles.japanese, style]}
    />
  );
});

const colorStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

const styles = StyleSheet.create({ japanese: { ...japaneseFont, ...phraseLineBreaks } });
