import { jaModel, Parser } from 'budoux';
import type { TextProps } from 'react-native';

import { COUNTER_PATTERN } from './counterPattern';

/** Prohibits a break as U+2060 does. Android skips it when selecting a font, and the app's font has neither. */
const ZERO_WIDTH_NO_BREAK_SPACE = '\ufeff';

/** Kana and kanji, without punctuation and combining marks. */
const JAPANESE_LETTERS = '\u3005\u3041-\u3096\u30a1-\u30fa\u30fc\u3400-\u9fff\uff66-\uff9d';
const LETTERS = `${JAPANESE_LETTERS}A-Za-z0-9Ａ-Ｚａ-ｚ０-９`;
/** A letter after which Android may break by default. It never breaks between two ASCII letters. */
const BREAKABLE_LETTER_PATTERN = new RegExp(`(?![A-Za-z0-9]{2})[${LETTERS}](?=[${LETTERS}])`, 'g');

const parser = new Parser(jaModel);

function findPhraseBoundaries(text: string): Set<number> {
  const boundaries = new Set(parser.parseBoundaries(text));
  for (const { 0: counter, index } of text.matchAll(COUNTER_PATTERN)) {
    for (let offset = 1; offset < counter.length; offset += 1) boundaries.delete(index + offset);
  }
  return boundaries;
}

/**
 * Returns the props with which Android breaks `text` only between phrases. A copy of selectable text
 * would include the joiners, so that text is unchanged.
 *
 * The theme attribute `android:lineBreakWordStyle` would clip text: it applies to the TextView that draws,
 * but not to the StaticLayout with which React Native measures (`TextLayoutManager.buildLayout`).
 */
export function getLineBreakProps(text: string, isSelectable: boolean): TextProps | undefined {
  if (isSelectable) return undefined;
  const boundaries = findPhraseBoundaries(text);
  return {
    children: text.replace(BREAKABLE_LETTER_PATTERN, (letter, index: number) =>
      boundaries.has(index + 1) ? letter : letter + ZERO_WIDTH_NO_BREAK_SPACE,
    ),
    accessibilityLabel: text,
  };
}
