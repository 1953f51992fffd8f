import { range } from 'es-toolkit';

import { DAY_MS } from '@mitacho/core/duration';

import type { LibraryModel, ModelEntry } from './libraryModel';
import { getPastTitle, IMPORTED_TITLE_COUNT } from './seasonCatalogue';
import { createRandom } from '../../../../dev/fake-providers/createRandom';
import { formatJapanDate } from '../../../../dev/fake-providers/formatJapanTime';
import { buildMalAnime, buildMalXml } from '../../../fakes/backupBuilders';

const FIELDS_BY_MAL_STATUS = {
  Completed: { status: 'completed' },
  'Plan to Watch': { status: 'want' },
  'On-Hold': { status: 'watching', inactiveReason: 'on-hold' },
  Dropped: { status: 'watching', inactiveReason: 'dropped' },
} as const;

/** Of every 20 titles, 14 are completed, 4 are planned, 1 is on hold and 1 is dropped. */
function getMalStatus(animeId: number): keyof typeof FIELDS_BY_MAL_STATUS {
  const remainder = animeId % 20;
  if (remainder < 14) return 'Completed';
  if (remainder < 18) return 'Plan to Watch';
  return remainder === 18 ? 'On-Hold' : 'Dropped';
}

function generateRecord(animeId: number) {
  const { getNumber, pickItem } = createRandom(`entry:${animeId}`);
  const title = getPastTitle(animeId);
  const malStatus = getMalStatus(animeId);
  const { status } = FIELDS_BY_MAL_STATUS[malStatus];
  const progress = { completed: title.episodesTotal, watching: Math.floor(title.episodesTotal / 3), want: 0 }[
    status
  ];
  const finishMs = getNumber(Date.parse('2019-02-01'), Date.parse('2026-03-20'));
  const finishedOn = status === 'completed' && animeId % 11 > 0 ? formatJapanDate(finishMs) : undefined;
  const userScore = status === 'want' || animeId % 9 === 0 ? undefined : pickItem([5, 6, 7, 7, 8, 8, 9, 10]);
  const tags = animeId % 6 === 0 ? pickItem([['泣ける'], ['作画', 'with family'], ['cozy']]) : undefined;
  const note =
    animeId % 8 === 0
      ? pickItem(['最終回がよかった。\n原作も読む', 'Slow start & a <great> end'])
      : undefined;
  const rewatchCount = status === 'completed' && animeId % 25 === 0 ? 1 : 0;
  const createViewing = () => ({ episodeDates: range(progress).map(() => null) });
  const entry: ModelEntry = {
    ...FIELDS_BY_MAL_STATUS[malStatus],
    title,
    userScore,
    tags,
    note,
    viewings: [{ ...createViewing(), finishedOn }, ...range(rewatchCount).map(createViewing)],
  };
  const element = buildMalAnime(animeId, {
    series_title: `<![CDATA[${title.titleEn}]]>`,
    series_episodes: title.episodesTotal,
    my_watched_episodes: progress,
    my_start_date: finishedOn ? formatJapanDate(finishMs - 20 * DAY_MS) : '0000-00-00',
    my_finish_date: finishedOn ?? '0000-00-00',
    my_score: userScore ?? 0,
    my_status: malStatus,
    my_comments: `<![CDATA[${note ?? ''}]]>`,
    my_times_watched: rewatchCount,
    my_tags: `<![CDATA[${tags?.join(', ') ?? ''}]]>`,
  });
  return { entry, element };
}

/** Returns a MyAnimeList export, and the library that importing it must give. */
export function generateImportedList(): { file: Buffer; model: LibraryModel } {
  const records = range(1, IMPORTED_TITLE_COUNT + 1).map(generateRecord);
  return {
    file: Buffer.from(buildMalXml(records.map(({ element }) => element))),
    model: new Map(records.map(({ entry }) => [entry.title.animeId, entry])),
  };
}
