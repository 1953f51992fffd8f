import { Platform, StyleSheet, type TextStyle } from 'react-native';

export const textVariants = StyleSheet.create({
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  subheading: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '700' },
  body: { fontSize: 14, lineHeight: 22 },
  captionBold: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  caption: { fontSize: 12, lineHeight: 17 },
  badge: { fontSize: 11, lineHeight: 15, fontWeight: '700' },
});

export type TextVariant = keyof typeof textVariants;

/** Limits text scaling in fixed-width controls such as tabs and segments. */
export const COMPACT_FONT_SCALE_LIMIT = 1.3;

/**
 * A phone whose language list lacks Japanese draws kanji with Chinese glyph forms unless the font is
 * named. A browser selects the font from the `lang` attribute.
 */
export const japaneseFont = Platform.select<TextStyle>({
  ios: { fontFamily: 'Hiragino Sans' },
  android: { fontFamily: 'NotoSansJP', includeFontPadding: false },
});

/**
 * Breaks Japanese lines between phrases instead of inside words. React Native's types lack the CSS
 * property. `src/components/lineBreaks` has the equivalent for Android. Without `minWidth`, a browser makes
 * a flex item as wide as its longest phrase, which pushes its siblings out of the row.
 */
export const phraseLineBreaks = Platform.select({
  web: { wordBreak: 'auto-phrase', minWidth: 0 } as TextStyle,
});

export const MONOSPACE_FONT_FAMILY = Platform.select({ ios: 'Menlo', default: 'monospace' });
