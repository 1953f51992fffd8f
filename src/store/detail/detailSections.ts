import type { AnimeDetail, Credit, DetailSection } from '@mitacho/core/catalogue/animeDetail';

const CREDIT_KINDS = ['cast', 'staff'] as const;

const filterCredits = (credits: Credit[] | undefined, kind: Credit['kind']) =>
  credits?.filter((credit) => credit.kind === kind) ?? [];

export function listCredits(
  { credits, creditsEn }: AnimeDetail,
  kind: Credit['kind'],
  prefersEnglish: boolean,
) {
  const englishCredits = prefersEnglish ? filterCredits(creditsEn, kind) : [];
  return englishCredits.length > 0 ? englishCredits : filterCredits(credits, kind);
}

export function hasBothLanguages({ anime, episodes, creditsEn = [] }: AnimeDetail): boolean {
  return (
    Boolean(anime.synopsisJa && anime.synopsisEn) ||
    creditsEn.length > 0 ||
    episodes.some(({ title, titleEn }) => titleEn && titleEn !== title)
  );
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
  const linkFallback = incompleteSections.length > 0 ? cached : fresh;
  return {
    anime: {
      ...fresh.anime,
      synopsisJa,
      synopsisEn,
      synopsisSource,
      officialSiteUrl: fresh.anime.officialSiteUrl ?? linkFallback.anime.officialSiteUrl,
      xUrl: fresh.anime.xUrl ?? linkFallback.anime.xUrl,
    },
    episodes: selectSource('episodes').episodes,
    credits: CREDIT_KINDS.flatMap((kind) => filterCredits(selectSource(kind).credits, kind)),
    // An outage of the catalogue empties these without marking a section that has Japanese credits.
    creditsEn: fresh.creditsEn?.length ? fresh.creditsEn : (cached.creditsEn ?? fresh.creditsEn),
    trailerUrl: fresh.trailerUrl ?? linkFallback.trailerUrl,
    streamingServices: fresh.streamingServices ?? linkFallback.streamingServices,
    relations: selectSource('relations').relations,
    themeSongs: selectSource('themeSongs').themeSongs,
    failedSections,
    degradedSections: incompleteSections.filter((section) => !failedSections.includes(section)),
  };
}
