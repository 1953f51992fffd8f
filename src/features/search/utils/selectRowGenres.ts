import type { NamedResource } from '@mitacho/core/catalogue/anime';

const ROW_GENRE_COUNT = 3;

/** Returns every filtered genre, followed by as many others as a row has room for. */
export function selectRowGenres(genres: NamedResource[], filteredIds: number[] = []): NamedResource[] {
  const filteredGenres = genres.filter(({ id }) => filteredIds.includes(id));
  const otherGenres = genres.filter(({ id }) => !filteredIds.includes(id));
  return [...filteredGenres, ...otherGenres].slice(0, Math.max(ROW_GENRE_COUNT, filteredGenres.length));
}
