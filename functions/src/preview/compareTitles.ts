import { uniq } from 'es-toolkit';

import { foldWidthAndCase, normalizeText } from '@mitacho/core/search/normalizeText';

/** From the most to the least preferred. A `respelled` title differs in punctuation, accents or kana. */
export const TRACK_VERSIONS = ['exact', 'full', 'respelled', 'short', 'alternative', 'live'] as const;
export type TrackVersion = (typeof TRACK_VERSIONS)[number];

// These patterns apply to what follows the song's title, without spaces: a title itself can contain any word.
const SUFFIX_START_PATTERN = /^(?:[([【<~-]|feat\.|tv-?(?:size|サイズ|ver|edit))/;
const REJECTED_SUFFIX_PATTERN =
  /instrumental|(?<!aga)inst(?:ver|\b)|インスト|karaoke|カラオケ|off-?vo|オフ・?(?:ボ|ヴォ)|vocalless|(?:less|no)vocal|without(?!you|me\b)|backingtrack|オルゴール|musicbox|orgel|原曲歌手|originallyperformed|(?<!under|dis|re)cover|カバー/;
const TRACK_SUFFIX_PATTERN = /(?<=.)(?:[([【<~-].*|inst(?:rumental|\.)$)/;
const VERSION_PATTERNS: [TrackVersion, RegExp][] = [
  ['live', /live|ライ[ブヴ]|firsttake|tour|concert/],
  ['alternative', /mix|acoustic|english|engver|korean/],
  ['short', /tv|short|ショート|(?:anime|アニメ)(?:size|サイズ|ver|バージョン|edit)/],
  ['full', /^[([]?(?:feat\.|with|producedby)|remaster|(?:full|album|single|original)ver/],
];
const SONG_NOTE_PATTERN =
  /\s*(?:[([（][^()（）]*(?:ver\b|version|size|サイズ|edit\b|mix\b|inst|vocal|karaoke|カラオケ|feat\.).*|\sfeat\..*|[-~〜～][^-~〜～]*(?:ver\.?|version|size|instrumental)[-~〜～])$/i;

/** NFKC leaves wave dashes, hyphens and quotation marks in several forms. */
function foldTitle(title: string): string {
  return foldWidthAndCase(title)
    .replace(/\s/g, '')
    .replaceAll('〜', '~')
    .replace(/[‐-―−]/g, '-')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"');
}

/** Removes a note such as "(2019 Version)" or "feat. X", which the music catalogue spells in its own way. */
export function removeVersionNote(songTitle: string): string {
  return songTitle.replace(SONG_NOTE_PATTERN, '') || songTitle;
}

function getSuffixVersion(suffix: string): TrackVersion | undefined {
  if (!suffix) return 'exact';
  if (!SUFFIX_START_PATTERN.test(suffix)) return undefined;
  return VERSION_PATTERNS.find(([, pattern]) => pattern.test(suffix))?.[0] ?? 'alternative';
}

/**
 * Returns which version of the song `trackTitle` names, or undefined for another song or a version without vocals.
 *
 * @param songTitles The known spellings of the song's title.
 */
export function compareTitles(songTitles: string[], trackTitle: string): TrackVersion | undefined {
  const foldedTrackTitle = foldTitle(trackTitle);
  const suffixes = uniq([...songTitles, ...songTitles.map(removeVersionNote)].map(foldTitle))
    .filter((title) => foldedTrackTitle.startsWith(title))
    .map((title) => foldedTrackTitle.slice(title.length));
  // The track's own suffix counts too, since a catalogue can list an instrumental version as the song.
  const trackSuffix = TRACK_SUFFIX_PATTERN.exec(foldedTrackTitle)?.[0] ?? '';
  if ([trackSuffix, ...suffixes].some((suffix) => REJECTED_SUFFIX_PATTERN.test(suffix))) return undefined;
  const versions = suffixes.map(getSuffixVersion);
  const normalizedTrackTitle = normalizeText(trackTitle);
  if (normalizedTrackTitle && songTitles.map(normalizeText).includes(normalizedTrackTitle))
    versions.push('respelled');
  return TRACK_VERSIONS.find((version) => versions.includes(version));
}
