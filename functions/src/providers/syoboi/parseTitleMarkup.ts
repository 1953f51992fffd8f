import { sortBy, uniqBy } from 'es-toolkit';

import { httpUrlSchema } from '@mitacho/core/primitives';

import type { BroadcastSong, BroadcastTitle } from '../BroadcastProvider';

interface Section {
  heading: string;
  /** Includes the lines of its `**` subsections. */
  lines: string[];
}

const LINE_BREAK_PATTERN = /\r?\n/;
const LINK_PATTERN = /\[\[([^[\]]+?)(?: ([a-z]+:\/\/[^\s\]]+))?\]\]/gi;
const SONG_HEADING_PATTERN = /^(オープニング|エンディング|主題歌)(?:テーマ|主題歌)?\s*(\d*)\s*「(.+)」/;

function splitSections(comment: string): Section[] {
  const sections: Section[] = [];
  for (const line of comment.split(LINE_BREAK_PATTERN)) {
    if (/^\*(?!\*)/.test(line)) sections.push({ heading: line.slice(1).trim(), lines: [] });
    else sections.at(-1)?.lines.push(line);
  }
  return sections;
}

/** Reads the `:key:value` rows. A key can be empty and a value can contain colons. */
function parseRows(lines: string[]): { key: string; value: string }[] {
  return lines.flatMap((line) => {
    const [, key = '', value = ''] = /^:([^:]*):(.*)$/.exec(line.replace(LINK_PATTERN, '$1')) ?? [];
    return value.trim() ? [{ key: key.trim(), value: value.trim() }] : [];
  });
}

/** Splits at each 、 outside parentheses. */
function splitNames(value: string): string[] {
  const names = [''];
  let depth = 0;
  for (const character of value) {
    if ('(（'.includes(character)) depth += 1;
    if (')）'.includes(character)) depth = Math.max(0, depth - 1);
    if (character === '、' && depth === 0) names.push('');
    else names[names.length - 1] += character;
  }
  // A list can end in 他 or ほか, "and others".
  return names.map((name) => name.replace(/^:/, '').trim()).filter((name) => !/^(?:他|ほか)?$/.test(name));
}

function findArtist(lines: string[]): string {
  const rows = parseRows(lines);
  // An exact comparison accepts 作詞・歌 and rejects 主題歌協力.
  const findValue = (role: string) => rows.find(({ key }) => key.split('・').includes(role))?.value;
  return findValue('アーティスト') ?? findValue('歌') ?? '';
}

function parseSongs(sections: Section[]): BroadcastSong[] {
  const lastOrders = { OP: 0, ED: 0 };
  // A 主題歌 comes last, so that it does not take the number of an ending.
  const orderedSections = sortBy(sections, [({ heading }) => Number(heading.startsWith('主題歌'))]);
  return orderedSections.flatMap(({ heading, lines }) => {
    const [, kindText, orderText, song] = SONG_HEADING_PATTERN.exec(heading) ?? [];
    if (!song) return [];
    // 主題歌 names no position. It is mostly a film's song, which plays over the closing credits.
    const kind = kindText === 'オープニング' ? 'OP' : 'ED';
    lastOrders[kind] = Math.max(lastOrders[kind] + 1, Number(orderText));
    return [{ kind, order: lastOrders[kind], song, artist: findArtist(lines) }];
  });
}

function parseLinks(lines: string[]): BroadcastTitle['links'] {
  return [...lines.join('\n').matchAll(LINK_PATTERN)].flatMap(([, label = '', url = '']) =>
    httpUrlSchema.safeParse(url).success ? [{ label, url }] : [],
  );
}

/** Parses the wiki markup of a title's `Comment`. */
export function parseTitleComment(
  comment: string,
): Pick<BroadcastTitle, 'songs' | 'cast' | 'staff' | 'links'> {
  const sections = splitSections(comment);
  const getLines = (name: string) =>
    sections.flatMap(({ heading, lines }) => (heading.startsWith(name) ? lines : []));
  return {
    songs: parseSongs(sections),
    cast: parseRows(getLines('キャスト')).flatMap(({ key, value }) =>
      splitNames(value).map((name) => ({ character: key || null, name })),
    ),
    staff: parseRows(getLines('スタッフ')).flatMap(({ key, value }) =>
      splitNames(value).map((name) => ({ role: key, name })),
    ),
    links: parseLinks(getLines('リンク')),
  };
}

/** @param subtitles One `*01*title` line for each episode. */
export function parseEpisodeTitles(subtitles: string): BroadcastTitle['episodes'] {
  const episodes = subtitles.split(LINE_BREAK_PATTERN).flatMap((line) => {
    const [, numberText, title] = /^\*(\d+)\*(.+)$/.exec(line.trim()) ?? [];
    return title ? [{ number: Number(numberText), title }] : [];
  });
  return uniqBy(episodes, (episode) => episode.number);
}

/** @param keywords A comma-separated list that can contain `wikipedia:Article#Fragment`. */
export function parseWikipediaTitle(keywords: string): string | null {
  return /(?:^|,)\s*wikipedia:([^,#]+)/i.exec(keywords)?.[1]?.trim() || null;
}
