import axios, { type AxiosInstance } from 'axios';
import { range } from 'es-toolkit';
import sharp from 'sharp';

import { createProviderControl } from '../../../dev/fake-providers/control/createProviderControl';
import { createFakeProviders } from '../../../dev/fake-providers/createFakeProviders';
import { FAKE_COMMUNITY_TOKEN } from '../../../dev/fake-providers/getFakeProviderEnvironment';
import { startHttpServer, type HttpServer } from '../../fakes/startHttpServer';

const CATALOGUE_RECORDS = [
  { mal_id: 900_001, title: '<b>&"', images: { jpg: { image_url: 'https://images.invalid/1.jpg' } } },
  { mal_id: 52991, title: 'Recorded Frieren' },
];

let server: HttpServer;
let client: AxiosInstance;

beforeAll(async () => {
  server = await startHttpServer(createFakeProviders({ catalogueRecords: CATALOGUE_RECORDS }));
  client = axios.create({ baseURL: server.url, proxy: false, validateStatus: null });
});
afterAll(() => server.close());

async function getStatus(path: string): Promise<number> {
  return (await client.get(path)).status;
}

describe('catalogueRecords', () => {
  it('replaces the title list, with covers on the fake server', async () => {
    expect((await client.get('/catalogue/anime?limit=1&page=2')).data).toMatchObject({
      pagination: { last_visible_page: 2, has_next_page: false },
      data: [{ mal_id: 900_001, images: { jpg: { image_url: `${server.url}/covers/900001/regular.jpeg` } } }],
    });
    expect(await getStatus('/catalogue/anime/21/full')).toBe(404);
  });

  it('keeps the other sample data', async () => {
    expect((await client.get('/catalogue/anime/52991/episodes')).data).toHaveProperty('data.length', 28);
    expect((await client.get('/catalogue/anime/900001/episodes')).data).toHaveProperty('data', []);
  });

  it('draws a cover for a title that contains markup', async () => {
    const { data } = await client.get<Buffer>('/covers/900001/large.webp', { responseType: 'arraybuffer' });
    expect(await sharp(data).metadata()).toMatchObject({ format: 'webp', width: 600, height: 848 });
  });
});

describe('limits of the real services', () => {
  function listCommunityWorks(token = FAKE_COMMUNITY_TOKEN) {
    const operation = { operationName: 'WorkNames', variables: {} };
    return client.post('/community/graphql', operation, { headers: { Authorization: `Bearer ${token}` } });
  }

  it('rejects a catalogue page of more than 100 titles', async () => {
    expect(await getStatus('/catalogue/anime?limit=101')).toBe(400);
  });

  it('requires the community token', async () => {
    expect((await listCommunityWorks()).status).toBe(200);
    expect((await listCommunityWorks('other-token')).status).toBe(401);
  });

  it.each([
    ['101 title ids', `TitleLookup&TID=${range(1, 102).join()}`, 400],
    ['a range without an end', 'ProgLookup&Range=20270104_050000-', 400],
    ['a range without rows', 'ProgLookup&Range=19800101_050000-19800108_050000', 404],
  ])('reports %s as a calendar result code under HTTP 200', async (_description, command, expectedCode) => {
    const { status, data } = await client.get<string>(`/broadcast/db.php?Command=${command}`);
    expect(status).toBe(200);
    expect(data).toContain(`<Code>${expectedCode}</Code>`);
  });
});

it('serves 30 seconds of audio in byte ranges', async () => {
  const { status, data: header } = await client.get<Buffer>('/audio/3.wav', {
    headers: { Range: 'bytes=0-43' },
    responseType: 'arraybuffer',
  });
  const [bytesPerSecond, dataByteCount] = [header.readUInt32LE(28), header.readUInt32LE(40)];
  expect([status, header.length, dataByteCount / bytesPerSecond]).toEqual([206, 44, 30]);
});

describe('faults', () => {
  it('affect only matching requests, and end after requestCount', async () => {
    const control = createProviderControl(server.url);
    await control.addFault({
      provider: 'music',
      includes: '勇者',
      status: 429,
      retryAfterSeconds: 7,
      requestCount: 1,
    });
    const path = `/music/search?term=${encodeURIComponent('勇者')}`;

    expect(await getStatus('/music/search?term=milet')).toBe(200);
    expect(await client.get(path)).toMatchObject({ status: 429, headers: { 'retry-after': '7' } });
    expect(await getStatus(path)).toBe(200);
    expect(await control.getRequests({ provider: 'music', includes: '勇者' })).toHaveLength(2);
  });

  it('are removed only by the client that added them', async () => {
    const [firstControl, secondControl] = [
      createProviderControl(server.url),
      createProviderControl(server.url),
    ];
    await firstControl.addFault({ includes: '/staff', status: 500 });
    await secondControl.addFault({ includes: '/characters', status: 503 });
    await firstControl.removeFaults();

    expect(await getStatus('/catalogue/anime/52991/staff')).toBe(200);
    expect(await getStatus('/catalogue/anime/52991/characters')).toBe(503);
  });

  it('reject an invalid status', async () => {
    await expect(createProviderControl(server.url).addFault({ status: 200 })).rejects.toThrow(
      /returned 400.*status/,
    );
  });
});
