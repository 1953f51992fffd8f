import { HOUR_MS } from '@mitacho/core/duration';

import { createProviderCache } from '../../../../functions/src/cache/createProviderCache';
import { createCatalogueIndex } from '../../../../functions/src/catalogue/CatalogueIndex';
import { refreshCatalogue } from '../../../../functions/src/catalogue/refreshCatalogue';
import { createIdMapping } from '../../../../functions/src/idMapping/createIdMapping';
import { createIdTableSource } from '../../../../functions/src/idMapping/idTableSource';
import { buildCatalogueTitle } from '../../../fakes/backendBuilders';
import { createMemoryCacheStore } from '../../../fakes/createMemoryCacheStore';
import { createMemoryCatalogueStore } from '../../../fakes/createMemoryCatalogueStore';
import { type HttpServer, startHttpServer } from '../../../fakes/startHttpServer';
import { ANIME_ID, CALENDAR_ID, COMMUNITY_ID } from '../providers/providerBodies';

jest.mock('firebase-functions/logger');

const NEW_ROW = { mal_id: 900_001, annict_id: 900_002, syobocal_tid: 900_003, anilist_id: 900_004 };
let server: HttpServer;
let reply: { status: number; body: string };

beforeAll(async () => {
  server = await startHttpServer(
    (_request, response) => void response.writeHead(reply.status).end(reply.body),
  );
});
afterAll(() => server.close());

function createInstances(rows: object[]) {
  reply = { status: 200, body: JSON.stringify(rows) };
  const store = createMemoryCacheStore();
  const clock = { nowMs: 0 };
  const createSource = () => createIdTableSource(createProviderCache(store), server.url, () => clock.nowMs);
  return { job: createSource(), api: createSource(), clock };
}

it('gives a new title its three ids after the daily job, also on an instance that is already running', async () => {
  const { job, api, clock } = createInstances([NEW_ROW]);
  const title = buildCatalogueTitle({ animeId: NEW_ROW.mal_id });
  const idMapping = createIdMapping({
    cache: createProviderCache(createMemoryCacheStore()),
    communityProvider: undefined,
    getCatalogueIndex: () => Promise.resolve(createCatalogueIndex([title])),
    getIdTable: api.getIdTable,
  });
  const reference = {
    animeId: title.animeId,
    getMetadata: () => Promise.resolve(title),
    getLinkedCalendarId: () => Promise.resolve(null),
  };
  expect(await idMapping.findCommunityId(reference)).toBeNull();

  const store = createMemoryCatalogueStore();
  const writeVersion = jest.spyOn(store, 'writeVersion');
  const getTitlePage = () => Promise.resolve({ titles: [title], pageCount: 1, invalidRecordCount: 0 });
  await refreshCatalogue({ getTitlePage, getFullTitle: jest.fn(), getFullTitles: jest.fn() }, store, {
    refreshIdTable: job.refreshIdTable,
  });
  clock.nowMs += HOUR_MS;

  expect(writeVersion.mock.calls[0]?.[0].titles[0]?.anilistId).toBe(NEW_ROW.anilist_id);
  expect(await idMapping.findCommunityId(reference)).toBe(NEW_ROW.annict_id);
  expect(await idMapping.findCalendarId(reference)).toBe(NEW_ROW.syobocal_tid);
  expect([...(await idMapping.findAnimeIds([{ calendarId: NEW_ROW.syobocal_tid, title: '' }]))]).toEqual([
    [NEW_ROW.syobocal_tid, [title.animeId]],
  ]);
});

it('corrects a bundled id, and keeps the ids that the table lacks or has malformed', async () => {
  const { job } = createInstances([{ mal_id: ANIME_ID, syobocal_tid: 900_003, annict_id: 'unknown' }]);
  const table = await job.refreshIdTable();
  expect(table.getRow(ANIME_ID)).toMatchObject({ communityId: COMMUNITY_ID, calendarId: 900_003 });
  expect(table.getAnimeIds(CALENDAR_ID)).toEqual([]);
  expect(table.getRow(1)?.anilistId).toBe(1);
});

it.each([
  [500, '[]'],
  [200, '[]'],
  [200, '<html>'],
  [200, '[{"mal_id":1,'],
])('keeps the stored ids after status %d with the body %s', async (status, body) => {
  const { job, api } = createInstances([NEW_ROW]);
  await job.refreshIdTable();
  reply = { status, body };
  await job.refreshIdTable();
  expect((await api.getIdTable()).getRow(NEW_ROW.mal_id)?.calendarId).toBe(NEW_ROW.syobocal_tid);
});
