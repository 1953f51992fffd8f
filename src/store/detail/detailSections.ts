import type { AnimeDetail, DetailSection } from '@mitacho/core/catalogue/animeDetail';

export function listCredits({ credits }: AnimeDetail, kind: 'cast' | 'staff') {
  return credits.filter((credit) => credit.kind === kind);
}

/** Returns the sections that a later request can fill or improve. */
export function listIncompleteSections({
  failedSections,
  degradedSections = [],
}: AnimeDetail): DetailSection[] {
  return [...failedSections, ...degradedSections];
}

/** Keeps each section of `cached` that a source outage has emptied or degraded in `fresh`. */
export function mergeDetails(fresh: AnimeDetail, cached: AnimeDetail | undefined): AnimeDetail {
  if (!cached) return fresh;
  const incompleteSections = listIncompleteSections(fresh);
  const selectSource = (section: DetailSection) =>
    incompleteSections.includes(section) && !cached.failedSections.includes(section) ? cached : fresh;
  const { synopsisJa, synopsisEn, synopsisSource } = selectSource('synopsis').anime;
  const failedSections = fresh.failedSections.filter((section) => selectSource(section) === fresh);
  // The links come from the same sources as the sections.
  const linkFallback = incompleteSections.length > 0 ? cached.anime : fresh.anime;
  return {
    anime: {
      ...fresh.anime,
      synopsisJa,
      synopsisEn,
      synopsisSource,
      officialSiteUrl: fresh.anime.officialSiteUrl ?? linkFallback.officialSiteUrl,
      xUrl: fresh.anime.xUrl ?? linkFallback.xUrl,
    },
    episodes: selectSource('episodes').episodes,
    credits: [...listCredits(selectSource('cast'), 'cast'), ...listCredits(selectSource('staff'), 'staff')],
    relations: selectSource('relations').relations,
    themeSongs: selectSource('themeSongs').themeSongs,
    failedSections,
    degradedSections: incompleteSections.filter((section) => !failedSections.includes(section)),
  };
}
