import { formatJikanTimestamp } from './createJikanRecord';
import { listEpisodes } from '../samples/listEpisodes';
import type { SampleWork } from '../samples/loadSampleData';

const EPISODE_PAGE_SIZE = 100;

export function createPage<Item>(items: Item[], page: number, pageSize: number) {
  const pageCount = Math.max(1, Math.ceil(items.length / pageSize));
  return {
    pagination: { last_visible_page: pageCount, has_next_page: page < pageCount },
    data: items.slice((page - 1) * pageSize, page * pageSize),
  };
}

function createEpisodeRows(work: SampleWork) {
  return listEpisodes(work).map(({ number, titleRomaji, airedDate }) => ({
    mal_id: number,
    title: titleRomaji,
    title_japanese: null,
    aired: formatJikanTimestamp(airedDate),
    // Fictional marks, which only long series reach.
    filler: number % 50 > 46,
    recap: number % 50 === 0,
  }));
}

function createCharacterRows({ romajiCast }: SampleWork) {
  return romajiCast.map(([character, actor], index) => ({
    character: { mal_id: index + 1, name: character },
    role: index < 3 ? 'Main' : 'Supporting',
    voice_actors: [{ person: { name: actor }, language: 'Japanese' }],
  }));
}

function createStaffRows({ romajiStaff }: SampleWork) {
  return romajiStaff.map(([position, name]) => ({ person: { name }, positions: [position] }));
}

/**
 * Returns the body of `/anime/{id}/{resource}`, or undefined for an unknown `resource`.
 * @param work Undefined for a recorded title that is not in the sample data.
 */
export function createResourceBody(resource: string, work: SampleWork | undefined, page: number) {
  if (resource === 'episodes')
    return createPage(work ? createEpisodeRows(work) : [], page, EPISODE_PAGE_SIZE);
  if (resource === 'characters') return { data: work ? createCharacterRows(work) : [] };
  if (resource === 'staff') return { data: work ? createStaffRows(work) : [] };
  return undefined;
}
