import type { Response } from 'express';

import { SCHEDULE_CACHE_LOOKUP } from '../../../../functions/src/schedule/scheduleSnapshot';
import { buildCatalogueTitle } from '../../../fakes/backendBuilders';
import { startDetailBackend } from '../detail/startDetailBackend';
import { ANIME_ID, buildWorksResponse, CALENDAR_ID, FULL_RECORD } from '../providers/providerBodies';

jest.mock('firebase-functions/logger');

// Above every id in the bundled table.
const NEW_ANIME_ID = 900_001;
const NEW_COMMUNITY_ID = 900_002;
const NEW_CALENDAR_ID = 900_003;
const NEW_WORK = {
  annictId: NEW_COMMUNITY_ID,
  title: '別名',
  malAnimeId: `${NEW_ANIME_ID}`,
  syobocalTid: NEW_CALENDAR_ID,
};

async function startMappingBackend(seasonWorks: object[] = [], external: object[] = []) {
  const backend = await startDetailBackend({
    titles: [
      buildCatalogueTitle({
        animeId: NEW_ANIME_ID,
        titleJa: '新しい星 第2期',
        season: 'fall',
        year: 2026,
        airingStatus: 'airing',
      }),
      buildCatalogueTitle({ animeId: 900_008, titleJa: 'STAЯ -スター-', airingStatus: 'airing' }),
      buildCatalogueTitle({ animeId: 900_009, titleJa: '終わった星' }),
    ],
  });
  backend.responders.SeasonWorks = (response) => response.json(buildWorksResponse(seasonWorks));
  backend.responders.full = (response) =>
    response.json({ data: { ...FULL_RECORD, mal_id: NEW_ANIME_ID, external } });

  return {
    ...backend,
    findAnimeIds: async (calendarId: number, title = '不明') =>
      (await backend.sources.idMapping.findAnimeIds([{ calendarId, title }])).get(calendarId),
    /** Returns the ids with which a detail request queries the two Japanese sources. */
    getQueriedIds: async () => {
      await backend.getDetail(NEW_ANIME_ID);
      const findRequest = (name: string) =>
        backend.requests.find(({ resource }) => resource === name)?.request;
      const workBody = findRequest('WorkDetail')?.body as { variables: { annictIds: number[] } } | undefined;
      return {
        communityId: workBody?.variables.annictIds[0],
        calendarId: Number(findRequest('db.php')?.query.TID) || undefined,
      };
    },
  };
}

it('maps a calendar id to each of its titles from the bundled table while the other sources fail', async () => {
  const backend = await startMappingBackend();
  backend.setFailingResources(['SeasonWorks']);
  backend.sources.getCatalogueIndex.mockRejectedValue(new Error('No index'));
  expect((await backend.findAnimeIds(6812))?.sort()).toEqual([56505, 57605]);
  expect(await backend.sources.idMapping.isCalendarIdShared(6812, 56505)).toBe(true);
  expect(await backend.sources.idMapping.isCalendarIdShared(CALENDAR_ID, ANIME_ID)).toBe(false);
});

it("maps a newer title from the community service's season list", async () => {
  const backend = await startMappingBackend([NEW_WORK]);
  expect(await backend.getQueriedIds()).toEqual({
    communityId: NEW_COMMUNITY_ID,
    calendarId: NEW_CALENDAR_ID,
  });
  expect(await backend.findAnimeIds(NEW_CALENDAR_ID)).toEqual([NEW_ANIME_ID]);
});

it('keeps loading a slow season list after the calendar lookup has stopped waiting for it', async () => {
  const { sources, responders, takeRequestedResources } = await startMappingBackend();
  const seasonResponse = new Promise<Response>((resolve) => (responders.SeasonWorks = resolve));
  const metadata = buildCatalogueTitle({ animeId: NEW_ANIME_ID, season: 'fall', year: 2026 });
  const findCalendarId = () =>
    sources.idMapping.findCalendarId({
      animeId: NEW_ANIME_ID,
      getMetadata: () => Promise.resolve(metadata),
      getLinkedCalendarId: () => Promise.resolve(CALENDAR_ID),
    });
  const createTimeout = AbortSignal.timeout.bind(AbortSignal);
  const timeoutSpy = jest
    .spyOn(AbortSignal, 'timeout')
    .mockImplementation((timeoutMs) => createTimeout(timeoutMs / 10));
  expect(await findCalendarId()).toBe(CALENDAR_ID);
  timeoutSpy.mockRestore();
  (await seasonResponse).json(buildWorksResponse([NEW_WORK]));
  expect(await findCalendarId()).toBe(NEW_CALENDAR_ID);
  expect(takeRequestedResources()).toEqual(['SeasonWorks']);
});

it('adds a new part that reuses a bundled calendar id', async () => {
  const backend = await startMappingBackend([{ ...NEW_WORK, syobocalTid: CALENDAR_ID }]);
  expect(await backend.findAnimeIds(CALENDAR_ID)).toEqual([ANIME_ID, NEW_ANIME_ID]);
});

it("falls back to the catalogue's link when the season list fails", async () => {
  const backend = await startMappingBackend(
    [],
    [{ name: 'Syoboi', url: `https://cal.syoboi.jp/tid/${NEW_CALENDAR_ID}` }],
  );
  backend.responders.SeasonWorks = (response) => response.sendStatus(500);
  expect(await backend.getQueriedIds()).toEqual({ calendarId: NEW_CALENDAR_ID });
  expect(await backend.findAnimeIds(NEW_CALENDAR_ID)).toEqual([NEW_ANIME_ID]);
});

it('matches a calendar title only to an airing title with an equal normalized title', async () => {
  const backend = await startMappingBackend();
  expect(await backend.findAnimeIds(NEW_CALENDAR_ID, '新しい星(第２期)')).toEqual([NEW_ANIME_ID]);
  expect(await backend.findAnimeIds(NEW_CALENDAR_ID, '新しい星')).toBeUndefined();
  expect(await backend.findAnimeIds(NEW_CALENDAR_ID, '終わった星')).toBeUndefined();
});

it('matches a title whose logo spelling has a stylized letter', async () => {
  const backend = await startMappingBackend();
  expect(await backend.findAnimeIds(NEW_CALENDAR_ID, 'STAR -スター-')).toEqual([900_008]);
  expect(await backend.findAnimeIds(NEW_CALENDAR_ID, 'STAY -スター-')).toBeUndefined();
});

it('uses the ids matched by title for a detail', async () => {
  const backend = await startMappingBackend([
    { ...NEW_WORK, title: '新しい星　第２期', malAnimeId: null, syobocalTid: null },
  ]);
  await backend.sources.cache.setValue(SCHEDULE_CACHE_LOOKUP.key, {
    calendarTitles: [{ calendarId: NEW_CALENDAR_ID, title: '新しい星(第2期)', animeIds: [NEW_ANIME_ID] }],
  });
  expect(await backend.getQueriedIds()).toEqual({
    communityId: NEW_COMMUNITY_ID,
    calendarId: NEW_CALENDAR_ID,
  });
});
