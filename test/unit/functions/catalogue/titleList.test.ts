import { range } from 'es-toolkit';

import { titleListManifestSchema } from '@mitacho/core/catalogue/titlePage';

import {
  type CatalogueIndex,
  createCatalogueIndex,
} from '../../../../functions/src/catalogue/CatalogueIndex';
import type { CatalogueTitle } from '../../../../functions/src/catalogue/CatalogueProvider';
import {
  assignChangeDates,
  createTitleList,
  MAX_CHANGED_TITLE_COUNT,
} from '../../../../functions/src/catalogue/titleList';
import { buildCatalogueTitle } from '../../../fakes/backendBuilders';
import { startTitleListServer } from '../../../fakes/startTitleListServer';

const FRIEREN = buildCatalogueTitle({ animeId: 52_991 });

function buildIndex(titles: CatalogueTitle[], japanTime: string, previousIndex?: CatalogueIndex) {
  const nowMs = Date.parse(`${japanTime}:00+09:00`);
  return createCatalogueIndex(assignChangeDates(titles, previousIndex, nowMs), nowMs);
}

it('ignores a member count, and publishes a second refresh of one day on the next', () => {
  const first = buildIndex([FRIEREN], '2027-01-01T04:00');
  const second = buildIndex([{ ...FRIEREN, memberCount: 9 }], '2027-01-02T04:00', first);
  const third = buildIndex([{ ...FRIEREN, episodesTotal: 28 }], '2027-01-02T23:00', second);
  const fourth = buildIndex([{ ...FRIEREN, episodesTotal: 28 }], '2027-01-03T04:00', third);
  expect([second, third, fourth].map((index) => createTitleList(index).manifest.changeDates)).toEqual([
    ['2027-01-01'],
    [],
    ['2027-01-03'],
  ]);
  expect(createTitleList(fourth).getChanges('2027-01-03').columns.episodesTotal).toEqual([28]);
});

it('serves an index of release 1.0 with AniList ids, and requires a full read after its first refresh', () => {
  const titles = [
    FRIEREN,
    ...range(MAX_CHANGED_TITLE_COUNT).map((index) => buildCatalogueTitle({ animeId: index + 1 })),
  ];
  const storedIndex = createCatalogueIndex(titles, Date.parse('2027-01-01'));
  const { manifest, getPage } = createTitleList(storedIndex);
  expect(range(manifest.pageCount).flatMap((pageIndex) => getPage(pageIndex).columns.anilistId)).toContain(
    154_587,
  );
  expect(createTitleList(buildIndex(titles, '2027-01-02T04:00', storedIndex)).manifest).toMatchObject({
    changesSince: '2027-01-02',
    changeDates: [],
  });
});

it('lets a shared cache keep only the files that cannot change', async () => {
  const server = await startTitleListServer([FRIEREN]);
  async function describeResponse(path: string, encoding = 'gzip') {
    const response = await fetch(server.url + path, { headers: { 'Accept-Encoding': encoding } });
    await response.json();
    return [
      response.status,
      ...['Cache-Control', 'Content-Encoding'].map((name) => response.headers.get(name)),
    ];
  }
  try {
    const { version, date } = titleListManifestSchema.parse(
      await (await fetch(`${server.url}/catalogue/manifest`)).json(),
    );
    const immutable = 'public, max-age=3024000, immutable';
    expect(await describeResponse('/catalogue/manifest')).toEqual([200, 'public, max-age=600', null]);
    expect(await describeResponse(`/catalogue/${version}/0`)).toEqual([200, immutable, 'gzip']);
    expect(await describeResponse(`/catalogue/${version}/0`, 'identity')).toEqual([200, immutable, null]);
    expect(await describeResponse(`/catalogue-changes/${date}`)).toEqual([200, immutable, 'gzip']);
    expect(await describeResponse('/catalogue/1/0')).toEqual([200, 'no-store', 'gzip']);
    expect(await describeResponse(`/catalogue/${version}0/0`)).toEqual([503, 'no-store', null]);
    expect(await describeResponse(`/catalogue/${version}/32`)).toEqual([404, 'no-store', null]);
    expect(await describeResponse('/catalogue-changes/2999-01-01')).toEqual([503, 'no-store', null]);
    expect(await describeResponse('/catalogue-changes/2020-01-01')).toEqual([404, 'no-store', null]);
    expect(await describeResponse('/catalogue-changes/2027-02-30')).toEqual([400, 'no-store', null]);
  } finally {
    await server.close();
  }
});
