import { isDeepStrictEqual } from 'node:util';

import { sumBy, unescape } from 'es-toolkit';

import { formatMalXml } from '@mitacho/core/backup/mal/formatMalXml';
import { parseImportFile } from '@mitacho/core/backup/parseImportFile';

import type { RecordingsContext } from './RecordingsCheck';

const ROUND_TRIP_ELEMENTS = [
  'series_animedb_id',
  'my_status',
  'my_watched_episodes',
  'my_score',
  'my_start_date',
  'my_finish_date',
  'my_times_watched',
  'my_rewatching',
  'my_tags',
  'my_comments',
];
const STATUS_NAMES = ['', 'Watching', 'Completed', 'On-Hold', 'Dropped', '', 'Plan to Watch'];
const ANIME_ID_BY_ANILIST_ID = new Map([
  [154587, 52991],
  [21, 21],
  [130003, 47917],
]);

/** Reads the values with regular expressions, so that the check does not depend on the app's parser. */
function readMalValues(xml: string): string[][] {
  return xml
    .split('<anime>')
    .slice(1)
    .map((element) =>
      ROUND_TRIP_ELEMENTS.map((name) => {
        const content = new RegExp(`<${name}>(?:<!\\[CDATA\\[)?(.*?)(?:]]>)?</${name}>`, 's').exec(
          element,
        )?.[1];
        // A date without a year is unknown. The preview lists one that has a month.
        const text = unescape(content ?? '')
          .trim()
          .replace(/^0(000-..-..)?$/, '');
        return name === 'my_status' ? (STATUS_NAMES[Number(text)] ?? text) : text;
      }),
    );
}

export default function checkListImports({
  readText,
  listFiles,
  reportCheck,
  reportShare,
}: RecordingsContext) {
  function parseFile(path: string) {
    const { file, problem } = parseImportFile(
      Buffer.from(readText(path)),
      Date.now(),
      ANIME_ID_BY_ANILIST_ID,
    );
    if (!file) throw new Error(`${path} was rejected: ${JSON.stringify(problem)}`);
    return file;
  }
  function checkValue(name: string, value: unknown, expectedValue: unknown) {
    reportCheck(name, isDeepStrictEqual(value, expectedValue), JSON.stringify(value));
  }

  const malPaths = listFiles('mal-export').filter((path) => path.includes('.xml'));
  for (const path of [...malPaths, 'list-import/history-fields.xml']) {
    const originalRows = readMalValues(readText(path));
    const exportedRows = readMalValues(formatMalXml(parseFile(path).entries, {}));
    const equalCount = originalRows.filter((row, index) =>
      isDeepStrictEqual(row, exportedRows[index]),
    ).length;
    reportShare(`${path}: entries unchanged by import and export`, equalCount, originalRows.length, 1);
  }

  const viewings = parseFile('list-import/history-fields.xml').entries.flatMap((entry) => [
    entry,
    ...(entry.rewatches ?? []),
  ]);
  checkValue(
    'history-fields.xml: episodes',
    sumBy(viewings, (viewing) => viewing.watchedEpisodes),
    157,
  );

  const { entries, omissions } = parseFile('list-import/converter-values.xml');
  checkValue(
    'converter-values.xml: entries',
    entries.map((entry) => [entry.status, entry.userScore, entry.completedAtPrecision]),
    [
      ['completed', 9, undefined],
      ['want', undefined, undefined],
      ['completed', 7, 'year'],
    ],
  );
  checkValue(
    'converter-values.xml: omissions',
    omissions.map(({ entryNumber, field }) => [entryNumber, field]),
    [[4, 'status']],
  );

  const anilistEntries = parseFile('list-import/anilist-account.json').entries;
  checkValue(
    'anilist-account.json: entries',
    anilistEntries.map((entry) => [
      entry.animeId,
      entry.inactiveReason ?? entry.status,
      entry.watchedEpisodes,
    ]),
    [
      [52991, 'favourite', 28],
      [21, 'on-hold', 300],
      [47917, 'want', 0],
    ],
  );
  const { userScore, rewatches, tags, watchLog } = anilistEntries[0] ?? {};
  checkValue(
    'anilist-account.json: history',
    [userScore, rewatches?.length, tags, watchLog?.map((record) => record.slice(1))],
    [
      9,
      1,
      ['With family'],
      [
        [1, 4],
        [5, 5],
        [28, 28],
      ],
    ],
  );
}
