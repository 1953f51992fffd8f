import { compact } from 'es-toolkit';

import { type AnimeDetail, DETAIL_SECTIONS, type DetailSection } from '@mitacho/core/catalogue/animeDetail';
import { formatTimestamp } from '@mitacho/core/primitives';

import { createSourceLoaders } from './createSourceLoaders';
import type { DetailContext } from './DetailContext';
import { listRelations } from './listRelations';
import { mergeEpisodes } from './mergeEpisodes';
import { convertToThemeSong, mergeSongs } from './mergeSongs';
import { selectSynopsis } from './selectSynopsis';
import { getRetryAfterSeconds, settleSource, type SourceResult } from './SourceResult';
import { waitUnlessAborted } from '../cache/waitUnlessAborted';
import { convertToAnimeCache } from '../catalogue/convertToAnimeCache';
import type { CreditRecord, TitleLinks } from '../providers/detailRecords';
import { PREFETCH_OPTIONS } from '../providers/ProviderTransport';

/** Leaves time to ask the catalogue when a Japanese source does not respond. */
const JAPANESE_CREDITS_TIMEOUT_MS = 4_000;

type SectionStates = Record<DetailSection, { hasContent: boolean; sources: SourceResult<unknown>[] }>;

async function loadSources(context: DetailContext, animeId: number) {
  const loaders = createSourceLoaders(context, animeId);
  await loaders.loadMetadata();

  const record = settleSource(loaders.loadCatalogueRecord());
  const community = settleSource(loaders.loadCommunityRecord());
  const calendar = settleSource(loaders.loadCalendarRecord());
  const episodes = settleSource(loaders.loadCatalogueEpisodes());
  /** Beside Japanese credits, the catalogue's add only romanised names, which get only spare quota. */
  async function loadCatalogueCredits(kind: CreditRecord['kind']) {
    const hasCredits = async () =>
      Boolean((await community).value?.[kind].length || (await calendar).value?.[kind].length);
    const hasJapaneseCredits = await waitUnlessAborted(
      hasCredits(),
      AbortSignal.timeout(JAPANESE_CREDITS_TIMEOUT_MS),
    ).catch(() => false);
    return loaders.loadCatalogueCredits(kind, hasJapaneseCredits ? PREFETCH_OPTIONS : undefined);
  }
  const cast = settleSource(loadCatalogueCredits('cast'));
  const staff = settleSource(loadCatalogueCredits('staff'));
  const index = settleSource(loaders.loadIndex());
  // Each record can name the article, so a slow one delays no other. Equal names share one request.
  const excerpts = [community, record, calendar].map(async (source: Promise<SourceResult<TitleLinks>>) =>
    settleSource(loaders.loadSynopsis((await source).value?.articleTitle)),
  );

  return {
    record: await record,
    community: await community,
    calendar: await calendar,
    catalogueEpisodes: await episodes,
    catalogueCast: await cast,
    catalogueStaff: await staff,
    index: (await index).value,
    excerpts: await Promise.all(excerpts),
  };
}

/** Selects the first source that has credits. The sources after it cannot affect the section. */
function selectCredits(sources: SourceResult<CreditRecord[] | undefined>[]) {
  const index = sources.findIndex(({ value }) => value?.length);
  return {
    credits: sources[index]?.value ?? [],
    hasContent: index >= 0,
    sources: index < 0 ? sources : sources.slice(0, index),
  };
}

function classifySections(states: SectionStates): Pick<AnimeDetail, 'failedSections' | 'degradedSections'> {
  const affectedSections = DETAIL_SECTIONS.filter((section) =>
    states[section].sources.some(({ isFailed }) => isFailed),
  );
  return {
    failedSections: affectedSections.filter((section) => !states[section].hasContent),
    degradedSections: affectedSections.filter((section) => states[section].hasContent),
  };
}

/** Combines every source, Japanese first. Rejects when the catalogue failed and no section has or awaits content. */
export async function getAnimeDetail(context: DetailContext, animeId: number): Promise<AnimeDetail> {
  const { record, community, calendar, catalogueEpisodes, catalogueCast, catalogueStaff, index, excerpts } =
    await loadSources(context, animeId);

  const fetchedAt = record.value?.anime.fetchedAt ?? formatTimestamp(Date.now());
  function getIndexedMetadata(id: number) {
    const title = index?.getTitle(id);
    return title && convertToAnimeCache(title, { coverBaseUrl: context.config.coverBaseUrl, fetchedAt });
  }

  // The index is refreshed daily, so its episode total is more current than a cached record's.
  const metadata = getIndexedMetadata(animeId) ?? record.value?.anime;
  if (!metadata) throw record.error;

  const synopsis = selectSynopsis(compact(excerpts.map(({ value }) => value)), {
    titles: metadata,
    relations: record.value?.relations,
    index,
  });
  const synopsisEn = record.value?.anime.synopsisEn ?? null;
  const linkSources = compact([community.value, record.value, calendar.value]);
  const episodes = mergeEpisodes(
    catalogueEpisodes.value ?? [],
    compact([community.value, calendar.value]),
    metadata.episodesTotal,
  );
  const listJapaneseCredits = (kind: CreditRecord['kind']) =>
    [community, calendar].map((source) => ({ ...source, value: source.value?.[kind] }));
  const cast = selectCredits([...listJapaneseCredits('cast'), catalogueCast]);
  const staff = selectCredits([...listJapaneseCredits('staff'), catalogueStaff]);
  const relations = record.value?.relations ?? [];
  const songs = mergeSongs(record.value, calendar.value);

  const sectionStates: SectionStates = {
    synopsis: {
      hasContent: Boolean(synopsis.synopsisJa ?? synopsisEn),
      sources: synopsis.synopsisSource?.scope === 'title' ? [] : [record, community, calendar, ...excerpts],
    },
    episodes: { hasContent: episodes.length > 0, sources: [community, calendar, catalogueEpisodes] },
    cast,
    staff,
    relations: { hasContent: relations.length > 0, sources: [record] },
    themeSongs: { hasContent: songs.length > 0, sources: [calendar, record] },
  };
  const states = Object.values(sectionStates);
  const retryAfterSeconds = getRetryAfterSeconds(states.flatMap(({ sources }) => sources));
  if (record.isFailed && !retryAfterSeconds && !states.some(({ hasContent }) => hasContent))
    throw record.error;

  return {
    anime: {
      ...metadata,
      ...synopsis,
      synopsisEn,
      officialSiteUrl: linkSources.find(({ officialSiteUrl }) => officialSiteUrl)?.officialSiteUrl ?? null,
      xUrl: linkSources.find(({ xUrl }) => xUrl)?.xUrl ?? null,
    },
    episodes: episodes.map((episode) => ({ animeId, ...episode })),
    credits: [...cast.credits, ...staff.credits].map((credit) => ({ animeId, ...credit })),
    creditsEn: [catalogueCast, catalogueStaff]
      .flatMap(({ value }) => (value === cast.credits || value === staff.credits ? [] : (value ?? [])))
      .map((credit) => ({ animeId, ...credit })),
    relations: listRelations(relations, getIndexedMetadata),
    trailerUrl: record.value?.trailerUrl,
    streamingServices: record.value?.streamingServices,
    themeSongs: songs.map((song) => convertToThemeSong(animeId, song)),
    ...classifySections(sectionStates),
    retryAfterSeconds,
  };
}
