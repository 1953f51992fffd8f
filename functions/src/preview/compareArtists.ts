import { compact, intersection } from 'es-toolkit';

import { hasJapaneseScript, normalizeText, splitKeyword } from '@mitacho/core/search/normalizeText';

/** `unknown`: the names are in different scripts, so they can be two spellings of one performer. */
export type ArtistMatch = 'same' | 'unknown' | 'different';

// "with", "and" and "x" separate names only in lower case, unlike in "MAN WITH A MISSION".
const SEPARATOR_PATTERN =
  /[、,/×&;]|\s(?:[Ff](?:ea)?t[.\s]|featuring\s|starring\s|performed by\s|with\s|and\s|as\s|x\s)/;
const VOICE_ACTOR_PREFIX_PATTERN = /\b(?:C\.?V|Vo)\b[.:]*/gi;
const INNERMOST_PARENTHESES_PATTERN = /\([^()]*\)|\[[^[\]]*\]/g;
/** Karaoke and music-box publishers release tracks under the song's exact title. */
const IMITATION_ARTIST_PATTERN = /オルゴール|カラオケ|歌っちゃ王|karaoke|music ?box|orgel/i;

function splitPerformers(credit: string): string[] {
  return compact(credit.split(SEPARATOR_PATTERN).map((name) => name.trim()));
}

/** Returns the names in `credit` without its parenthesised parts, such as "(CV:…)", which can be nested. */
export function listCreditedNames(credit: string): string[] {
  const foldedCredit = credit.normalize('NFKC');
  const outerCredit = foldedCredit.replace(INNERMOST_PARENTHESES_PATTERN, '');
  return outerCredit === foldedCredit ? splitPerformers(outerCredit) : listCreditedNames(outerCredit);
}

/** Romanisations differ in spacing, in name order and in the spelling of long vowels. */
function getNameKeys(name: string): string[] {
  const words = splitKeyword(name).map((word) => word.replace(/o[ouh]/g, 'o').replaceAll('uu', 'u'));
  return compact([normalizeText(name), words.sort().join('')]);
}

/** Covers the whole credit and each group, character and voice actor in it. */
function getPerformerKeys(credit: string): string[] {
  const names = credit
    .normalize('NFKC')
    .replace(VOICE_ACTOR_PREFIX_PATTERN, '')
    .split(/[()[\]【】:]/)
    .flatMap(splitPerformers);
  // "・" separates either two performers or the parts of one foreign name.
  return [credit, ...names, ...names.flatMap((name) => name.split('・'))].flatMap(getNameKeys);
}

/** @param songArtists The known spellings of the song's artist. */
export function compareArtists(songArtists: string[], trackArtist: string): ArtistMatch {
  if (intersection(songArtists.flatMap(getPerformerKeys), getPerformerKeys(trackArtist)).length > 0)
    return 'same';
  const isSameScript = songArtists.some(
    (artist) => hasJapaneseScript(artist) === hasJapaneseScript(trackArtist),
  );
  return isSameScript || IMITATION_ARTIST_PATTERN.test(trackArtist) ? 'different' : 'unknown';
}
