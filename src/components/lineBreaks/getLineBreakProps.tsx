import type { TextProps } from 'react-native';

import { COUNTER_PATTERN } from './counterPattern';

const WORD_JOINER = '\u2060';

/**
 * Returns the props with which iOS keeps each counter in `text` on one line. A copy of selectable text
 * would include the joiners, so that text is unchanged.
 */
export function getLineBreakProps(text: string, isSelectable: boolean): TextProps | undefined {
  if (isSelectable) return undefined;
  const joinedText = text.replace(COUNTER_PATTERN, (counter) => counter.split('').join(WORD_JOINER));
  return joinedText === text ? undefined : { children: joinedText, accessibilityLabel: text };
}
