import { uniqBy } from 'es-toolkit';

import { readRecordedCatalogue } from './readRecordedCatalogue';
import type { RecordingsContext } from './RecordingsCheck';
import { createIdTable, getBundledIdTable } from '../../functions/src/idMapping/bundledIdTable';
import { matchByTitle } from '../../functions/src/idMapping/findAnimeIds';
import { createSyoboiProvider } from '../../functions/src/providers/syoboi/createSyoboiProvider';

/** The season in which the catalogue was recorded. */
const FIRST_MONTH = '2026-04';

export default async function checkIdMapping(context: RecordingsContext): Promise<void> {
  const lookups = context
    .listFiles('syoboi')
    .filter((path) => path.includes('titlelookup-2026'))
    .map((path) =>
      createSyoboiProvider({ requestText: () => Promise.resolve(context.readText(path)) }).getTitles([1]),
    );
  const recordedTitles = (await Promise.all(lookups)).flat();
  const titles = uniqBy(recordedTitles, ({ titleId }) => titleId)
    .filter(({ category, firstMonth }) => category !== 'other' && (firstMonth ?? '') >= FIRST_MONTH)
    .map(({ titleId, title }) => ({ calendarId: titleId, title }));
  const unfinishedTitles = readRecordedCatalogue(context).filter(
    ({ airingStatus }) => airingStatus !== 'finished',
  );
  const matches = createIdTable(matchByTitle(titles, unfinishedTitles));

  for (const [name, table] of [
    ['the bundled table', getBundledIdTable()],
    ['title alone', matches],
  ] as const) {
    const mappedTitles = titles.filter(({ calendarId }) => table.getAnimeIds(calendarId).length > 0);
    context.reportFigure(
      `calendar titles since ${FIRST_MONTH} mapped by ${name}`,
      `${mappedTitles.length} of ${titles.length}`,
    );
  }
  const animeIds = matches.getAnimeIds(8053).join();
  context.reportCheck('PSYREN (8053) matches PSYЯEN (63098)', animeIds === '63098', animeIds);
}
