import type { CSSProperties } from 'react';
import type { TextProps } from 'react-native';

import { COUNTER_PATTERN } from './counterPattern';

const counterStyle: CSSProperties = { whiteSpace: 'nowrap' };

/** `word-break: auto-phrase` can break inside a counter. A span prevents that, and adds no character. */
export function getLineBreakProps(text: string): TextProps | undefined {
  const parts = text.split(COUNTER_PATTERN);
  if (parts.length === 1) return undefined;
  return {
    children: parts.map((part, index) =>
      index % 2 === 0 ? (
        part
      ) : (
        <span key={index} style={counterStyle}>
          {part}
        </span>
      ),
    ),
  };
}
