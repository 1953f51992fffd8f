import { compact, uniq } from 'es-toolkit';

import { hasJapaneseScript } from '@mitacho/core/search/normalizeText';

import type { SongNames } from '../detailRecords';

const MAX_THEME_LENGTH = 1_000;
const INDEX_PATTERN = /^#?[A-Z]{0,2}\d+[a-z]? ?(?::|\.?(?= ?"))\s*/;
const EPISODE_RANGE_PATTERN = / ?(?:[([](?:eps?|episodes?)(?![a-z]).*|\(\d[\d ,-]*\))$/i;
const PERFORMER_SEPARATOR_PATTERN = /(, | & | (?:feat\.?|featuring|and|with|x|×) )(?![^()]*\)|[^[]*\])/;
/** An entry that says "None", or that continues the previous entry's list of performers. */
const NON_SONG_ENTRY_PATTERN = /^(?:"?(?:none|n\/a)"?|cont\. .*|\[[^"]*\]|\([^"()]*\)|[^"(]*\)[^"]*)$/i;

/** Each captures the title and the artist. "by" also occurs inside both, so the quoted forms come first. */
const TITLE_AND_ARTIST_PATTERNS = [
  /^(.+?") ?by\b:? ?(.*)$/i,
  /^(".+"[^"]*?) by (.*)$/i,
  /^("[^"]+") (?:- )?([^"(][^"]*)$/,
  /^(".+"(?: ?\(.*\))?)()$/,
  /^(.+) by (.*)$/,
  /^(.+\)) - (.*)$/,
];

/** Returns the top-level parenthesised groups of `text`. An unclosed group runs to the end. */
function findParenthesisedGroups(text: string): { startIndex: number; content: string }[] {
  const groups = [];
  let depth = 0;
  let startIndex = 0;
  for (const { 0: parenthesis, index } of text.matchAll(/[()]/g)) {
    if (parenthesis === '(' && depth++ === 0) startIndex = index;
    if (parenthesis === ')' && depth > 0 && --depth === 0)
      groups.push({ startIndex, content: text.slice(startIndex + 1, index) });
  }
  if (depth > 0) groups.push({ startIndex, content: text.slice(startIndex + 1) });
  return groups;
}

/** Removes the enclosing quotation marks, a note that follows them, and unpaired marks. */
function removeQuotes(text: string): string {
  const title = text.trim();
  const quotedTitle = /^"+([^"]+)"+ ?(?:[([].*)?$/.exec(title) ?? /^"(.*)"$/.exec(title);
  const innerText = quotedTitle?.[1] ?? title;
  const hasPairedMarks = (value: string) => value.split('"').length % 2 === 1;
  const candidates = [innerText, innerText.replace(/^"/, ''), innerText.replace(/"$/, '')];
  return (candidates.find(hasPairedMarks) ?? innerText.replaceAll('"', '')).trim();
}

function parseTitles(text: string): string[] {
  const group = findParenthesisedGroups(text).find(({ content }) => hasJapaneseScript(content));
  const romanisedTitle = removeQuotes(text.slice(0, group?.startIndex));
  // In a title that is already Japanese, parentheses are part of the title.
  if (!group || !romanisedTitle || hasJapaneseScript(romanisedTitle.replace(/[・ー]/g, '')))
    return [removeQuotes(text)];
  // An English translation can follow the Japanese title.
  const japaneseTitle = group.content.split(/;|, (?=[ -~]+$)/).find(hasJapaneseScript) ?? group.content;
  return [removeQuotes(japaneseTitle), romanisedTitle];
}

function parseArtists(text: string): string[] {
  const splitNames = (credit: string) => {
    const group = findParenthesisedGroups(credit).find(({ content }) => hasJapaneseScript(content));
    // The parentheses of "character (CV: actor)" do not hold the character's Japanese name.
    if (!group || /^CV\b/i.test(group.content)) return { japanese: credit, romanised: credit };
    return { japanese: group.content.trim(), romanised: credit.slice(0, group.startIndex).trim() };
  };
  const parts = text.split(PERFORMER_SEPARATOR_PATTERN).map(splitNames);
  const translatedParts = parts.filter(({ japanese, romanised }) => japanese !== romanised);
  // One final group that lists several names translates the whole credit, not only the last performer.
  const lastPart = parts.at(-1);
  const isWholeTranslation =
    lastPart && translatedParts[0] === lastPart && /[、,&＆×]|feat|with/.test(lastPart.japanese);
  return [
    isWholeTranslation ? lastPart.japanese : parts.map(({ japanese }) => japanese).join(''),
    parts.map(({ romanised }) => romanised).join(''),
  ];
}

/**
 * Parses `N: "Romaji (日本語)" by Artist (日本語) (eps range)`, in which any part can be missing or mistyped.
 * Returns null when `themeString` names no song.
 */
export function parseThemeString(themeString: string): SongNames | null {
  const text = themeString
    .slice(0, MAX_THEME_LENGTH)
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/[“”]|''/g, '"')
    .replaceAll('（', '(')
    .replaceAll('）', ')')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(INDEX_PATTERN, '')
    .replace(EPISODE_RANGE_PATTERN, '');
  if (NON_SONG_ENTRY_PATTERN.test(text)) return null;

  const [, titleText = text, artistText = ''] =
    TITLE_AND_ARTIST_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean) ?? [];
  const [title, ...otherTitles] = uniq(compact(parseTitles(titleText)));
  return title
    ? { titles: [title, ...otherTitles], artists: uniq(compact(parseArtists(removeQuotes(artistText)))) }
    : null;
}
