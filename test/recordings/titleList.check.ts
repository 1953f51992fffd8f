import { gzipSync } from 'node:zlib';

import { isEqual, range, sumBy } from 'es-toolkit';

import { createTitlePage, parseTitleRow, readTitleRows } from '@mitacho/core/catalogue/titlePage';

import { readRecordedCatalogue } from './readRecordedCatalogue';
import type { RecordingsContext } from './RecordingsCheck';
import { createCatalogueIndex } from '../../functions/src/catalogue/CatalogueIndex';
import { convertToAnimeCache } from '../../functions/src/catalogue/convertToAnimeCache';
import { createTitleList } from '../../functions/src/catalogue/titleList';
import { getBundledIdTable } from '../../functions/src/idMapping/bundledIdTable';

const OPTIONS = { coverBaseUrl: 'https://covers.invalid', fetchedAt: '2027-01-01T00:00:00.000Z' };

const measureGzipKilobytes = (value: unknown) => gzipSync(JSON.stringify(value), { level: 9 }).length / 1_000;

export default function checkTitleList({
  readText,
  reportCheck,
  reportFigure,
  reportShare,
}: RecordingsContext): void {
  const index = createCatalogueIndex(
    readRecordedCatalogue({ readText }).map((title) => ({
      ...title,
      anilistId: getBundledIdTable().getRow(title.animeId)?.anilistId,
    })),
  );
  const { manifest, getPage } = createTitleList(index);
  const pages = range(manifest.pageCount).map(getPage);
  const rows = pages.flatMap((page) => readTitleRows(page, () => true));

  const matchingRows = rows.filter((row) => {
    const title = index.getTitle(Number(row.animeId));
    const parsedTitle = parseTitleRow(row, `${OPTIONS.coverBaseUrl}/${title?.animeId}`, OPTIONS.fetchedAt);
    return title && isEqual(parsedTitle, JSON.parse(JSON.stringify(convertToAnimeCache(title, OPTIONS))));
  });
  reportShare('titles equal to their search result', matchingRows.length, index.titles.length, 1);
  reportFigure('titles with an AniList id', rows.filter(({ anilistId }) => anilistId).length);

  const listKilobytes = Math.round((sumBy(pages, measureGzipKilobytes) * 30_000) / rows.length);
  reportCheck('gzip kB for 30,000 titles', listKilobytes <= 2_500, listKilobytes);
  const changedRows = rows.filter((_row, rowIndex) => rowIndex % 70 === 0);
  const changeKilobytes = Math.round(measureGzipKilobytes(createTitlePage(changedRows)));
  reportCheck(`gzip kB for ${changedRows.length} changed titles`, changeKilobytes <= 50, changeKilobytes);
  reportFigure('stored kB', Math.round(Buffer.byteLength(JSON.stringify(pages)) / 1_000));
}
