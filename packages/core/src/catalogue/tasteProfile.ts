import { type AnimeCache, type MetadataByAnimeId, type NamedResource } from './anime';
import { isWatchedStatus, type LibraryEntry } from '../library/libraryEntry';

export const HIGH_SCORE = 9;
/** A score of this value counts neither for nor against a studio or genre. */
const NEUTRAL_SCORE = 6;
const UNSCORED_WEIGHTS = { favourite: 3, completed: 1, dropped: -2 };
/** Added to each title count, so that one title cannot outweigh many. */
const PRIOR_TITLE_COUNT = 2;

interface Evidence {
  weightSum: number;
  titleCount: number;
  /** The number of titles for each `basis` of a reason. */
  counts: Record<(typeof REASON_BASES)[number], number>;
}

const REASON_BASES = ['highScore', 'favourite', 'finished'] as const;

/** `genre` includes themes, whose ids share one range with the genres. */
export type TasteProfile = Record<'studio' | 'genre', Map<number, Evidence>>;

export interface TasteReason {
  kind: keyof TasteProfile;
  resource: NamedResource;
  basis: (typeof REASON_BASES)[number];
  titleCount: number;
}

/** Returns undefined for an entry that expresses no opinion yet. */
function getEntryWeight({ status, userScore, inactiveReason }: LibraryEntry): number | undefined {
  if (userScore) return userScore - NEUTRAL_SCORE;
  if (inactiveReason === 'dropped') return UNSCORED_WEIGHTS.dropped;
  return status === 'favourite' || status === 'completed' ? UNSCORED_WEIGHTS[status] : undefined;
}

function addEvidence(
  evidenceById: Map<number, Evidence>,
  resources: NamedResource[],
  entry: LibraryEntry,
  weight: number,
) {
  for (const { id } of resources) {
    let evidence = evidenceById.get(id);
    if (!evidence) {
      evidence = { weightSum: 0, titleCount: 0, counts: { highScore: 0, favourite: 0, finished: 0 } };
      evidenceById.set(id, evidence);
    }
    evidence.weightSum += weight;
    evidence.titleCount += 1;
    if ((entry.userScore ?? 0) >= HIGH_SCORE) evidence.counts.highScore += 1;
    if (entry.status === 'favourite') evidence.counts.favourite += 1;
    if (isWatchedStatus(entry.status)) evidence.counts.finished += 1;
  }
}

export function buildTasteProfile(
  entries: readonly LibraryEntry[],
  metadata: MetadataByAnimeId,
): TasteProfile {
  const profile: TasteProfile = { studio: new Map(), genre: new Map() };
  for (const entry of entries) {
    const anime = metadata[entry.animeId];
    const weight = getEntryWeight(entry);
    if (!anime || weight === undefined) continue;
    addEvidence(profile.studio, anime.studios, entry, weight);
    addEvidence(profile.genre, anime.genres, entry, weight);
    if (anime.themes) addEvidence(profile.genre, anime.themes, entry, weight);
  }
  return profile;
}

/** `affinity` is the mean over the studios plus the mean over the genres; `reason` names the strongest one. */
export function matchTaste(
  profile: TasteProfile,
  anime: AnimeCache,
): { affinity: number; reason?: TasteReason } {
  const resourcesByKind = { studio: anime.studios, genre: anime.genres.concat(anime.themes ?? []) };
  let affinity = 0;
  let maxAffinity = 0;
  let reason: TasteReason | undefined;
  for (const kind of ['studio', 'genre'] as const) {
    for (const resource of resourcesByKind[kind]) {
      const evidence = profile[kind].get(resource.id);
      if (!evidence) continue;
      const resourceAffinity = evidence.weightSum / (evidence.titleCount + PRIOR_TITLE_COUNT);
      const contribution = resourceAffinity / resourcesByKind[kind].length;
      affinity += contribution;
      const basis = REASON_BASES.find((candidate) => evidence.counts[candidate] > 0);
      if (!basis || contribution <= maxAffinity) continue;
      maxAffinity = contribution;
      reason = { kind, resource, basis, titleCount: evidence.counts[basis] };
    }
  }
  return { affinity, reason: affinity > 0 ? reason : undefined };
}
