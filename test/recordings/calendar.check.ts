import { uniq } from 'es-toolkit';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';

import { createAirings } from '@mitacho/core/schedule/airings';
import { getStartMs, LATE_NIGHT_START_MINUTES } from '@mitacho/core/schedule/broadcastTime';
import { buildScheduleWeek } from '@mitacho/core/schedule/buildScheduleWeek';
import { scheduleSlotSchema } from '@mitacho/core/schedule/schedule';

import type { RecordingsContext } from './RecordingsCheck';
import { getBundledIdTable } from '../../functions/src/idMapping/bundledIdTable';
import type { BroadcastChannel } from '../../functions/src/providers/BroadcastProvider';
import { createSyoboiProvider } from '../../functions/src/providers/syoboi/createSyoboiProvider';
import { buildSlots, filterFirstRunPrograms } from '../../functions/src/schedule/buildSlots';
import { buildCatalogueTitle } from '../fakes/backendBuilders';
import { buildBroadcastTitle } from '../fakes/scheduleBuilders';

const ALL_TIME = { startMs: 0, endMs: Date.UTC(2100, 0) };

const calendarCheckSchema = z.object({
  syobocal: z.object({
    ProgItems: z.object({
      ProgItem: z.array(
        z.object({
          TID: z.coerce.number(),
          ChID: z.string(),
          Title: z.string(),
          Count: z.string(),
          StTime: z.string(),
          EdTime: z.string(),
          StOffset: z.coerce.number(),
        }),
      ),
    }),
  }),
});

const replayBody = (body: string) => createSyoboiProvider({ requestText: () => Promise.resolve(body) });
const countMatches = (text: string, pattern: RegExp) => text.match(pattern)?.length ?? 0;

function listRecordings(context: RecordingsContext, namePattern: RegExp): string[] {
  return context.listFiles('syoboi').filter((path) => namePattern.test(path));
}

async function checkPrograms(context: RecordingsContext) {
  for (const path of listRecordings(context, /proglookup-(?!result)/)) {
    const xml = context.readText(path);
    const programs = await replayBody(xml).getPrograms(ALL_TIME);
    const expectedCount = countMatches(xml, /<Deleted>0</g);
    context.reportCheck(
      `${path}: rows not deleted`,
      programs.length === expectedCount,
      `${programs.length} of ${expectedCount}`,
    );
  }
  const readResult = (code: number) =>
    replayBody(context.readText(`syoboi/proglookup-result-${code}.xml`))
      .getPrograms(ALL_TIME)
      .then(
        ({ length }) => `${length} rows`,
        () => 'rejected',
      );
  for (const [code, expectedResult] of [
    [400, 'rejected'],
    [404, '0 rows'],
  ] as const) {
    const result = await readResult(code);
    context.reportCheck(`Result code ${code}`, result === expectedResult, result);
  }
}

async function checkTitles(context: RecordingsContext) {
  for (const path of listRecordings(context, /titlelookup/)) {
    const xml = context.readText(path);
    const titles = await replayBody(xml).getTitles([1]);
    context.reportShare(`${path}: titles`, titles.length, countMatches(xml, /<TitleItem /g), 1);
    if (path.includes('truncated')) continue;
    const songs = titles.flatMap((title) => title.songs).filter((song) => song.artist);
    context.reportShare(
      '  songs with a singer',
      songs.length,
      countMatches(xml, /^\*(オープニング|エンディング|主題歌)/gm),
      0.9,
    );
    context.reportShare(
      '  titles with cast and staff',
      titles.filter(({ cast, staff }) => cast.length > 0 && staff.length > 0).length,
      titles.length,
      1,
    );
  }
}

/** Returns a cal_chk.php time in the format of ProgLookup, which includes the offset. */
function convertTime(compactTime: string, offsetSeconds: number): string {
  const clockMs = Date.parse(compactTime.replace(/(....)(..)(..)(..)(..)(..)/, '$1-$2-$3T$4:$5:$6Z'));
  return new Date(clockMs + offsetSeconds * 1_000).toISOString().slice(0, 19).replace('T', ' ');
}

/** No complete week is recorded as ProgLookup, so cal_chk.php rows are converted. They have no category or flag. */
async function checkWeek(context: RecordingsContext, path: string, channels: BroadcastChannel[]) {
  const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });
  const rows = calendarCheckSchema.parse(parser.parse(context.readText(path))).syobocal.ProgItems.ProgItem;
  const items = rows.map(
    ({ TID, ChID, Count, StTime, EdTime, StOffset }, rowIndex) =>
      `<ProgItem><PID>${rowIndex}</PID><TID>${TID}</TID><ChID>${ChID}</ChID><Count>${Count}</Count>
      <StTime>${convertTime(StTime, StOffset)}</StTime><EdTime>${convertTime(EdTime, StOffset)}</EdTime></ProgItem>`,
  );
  const allPrograms = await replayBody(
    `<ProgLookupResponse><ProgItems>${items.join('')}</ProgItems></ProgLookupResponse>`,
  ).getPrograms(ALL_TIME);
  const programs = filterFirstRunPrograms({ programs: allPrograms, channels });
  const titles = rows.map(({ TID, Title }) => buildBroadcastTitle(TID, { title: Title }));
  const slots = buildSlots({ programs, titles, channels }, (titleId) =>
    getBundledIdTable()
      .getAnimeIds(titleId)
      .map((animeId) => buildCatalogueTitle({ animeId })),
  );

  const exactSlots = slots.filter(
    (slot, index) =>
      scheduleSlotSchema.safeParse(slot).success && getStartMs(slot) === programs[index]?.startMs,
  );
  context.reportShare(`${path}: rows`, allPrograms.length, rows.length, 1);
  context.reportShare(
    '  non-radio rows that give a valid slot at their time',
    exactSlots.length,
    programs.length,
    1,
  );
  context.reportFigure(
    '  late-night slots',
    slots.filter((slot) => slot.startMinutes >= LATE_NIGHT_START_MINUTES).length,
  );
  context.reportShare(
    '  slots with a bundled animeId',
    slots.filter((slot) => slot.animeId).length,
    slots.length,
    0.8,
  );

  const weekStart = slots[0]?.weekStart ?? '';
  const episodeRows = buildScheduleWeek(createAirings(slots), weekStart, {
    region: null,
    hiddenGroups: [],
    exceptions: [],
  }).flat();
  const shownAirings = uniq(episodeRows.flatMap((row) => [row.airing, ...row.otherAirings]));
  const countInWeek = (values: typeof slots) => values.filter((slot) => slot.weekStart === weekStart).length;
  context.reportShare(
    `  slots of the week shown in ${episodeRows.length} rows`,
    countInWeek(shownAirings),
    countInWeek(slots),
    1,
  );
}

export default async function checkCalendar(context: RecordingsContext) {
  const channelXml = context.readText('syoboi/chlookup.xml');
  const channels = await replayBody(channelXml).getChannels();
  context.reportShare('Channels', channels.length, countMatches(channelXml, /<ChItem /g), 1);
  context.reportShare(
    'Channels in a known group',
    channels.filter(({ group }) => group !== 'other').length,
    channels.length,
    0.98,
  );
  await checkPrograms(context);
  await checkTitles(context);
  for (const path of listRecordings(context, /cal-chk/)) await checkWeek(context, path, channels);
}
