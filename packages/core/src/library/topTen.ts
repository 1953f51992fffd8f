import { getEditTime } from './fieldGroups';
import { type LibraryEntry, type LibraryStatus, MAX_TOP_RANK } from './libraryEntry';

/** A removal can leave a gap in the ranks, and a merge a tie, in which the title that was ranked later leads. */
export function listTopTenIds(entries: readonly LibraryEntry[]): number[] {
  const getRankTimeMs = (entry: LibraryEntry) => Date.parse(getEditTime(entry, 'rating'));
  return entries
    .filter(({ topRank }) => topRank !== undefined)
    .sort(
      (left, right) =>
        Number(left.topRank) - Number(right.topRank) || getRankTimeMs(right) - getRankTimeMs(left),
    )
    .slice(0, MAX_TOP_RANK)
    .map(({ animeId }) => animeId);
}

export function moveRankedId(rankedIds: readonly number[], fromIndex: number, toIndex: number): number[] {
  const nextIds = [...rankedIds];
  nextIds.splice(toIndex, 0, ...nextIds.splice(fromIndex, 1));
  return nextIds;
}

/** Ranked titles come first, then the others by status, Favourite first, and by score. */
export function listTopTenCandidates(entriesByStatus: Record<LibraryStatus, LibraryEntry[]>): LibraryEntry[] {
  const unranked = MAX_TOP_RANK + 1;
  return (['favourite', 'completed', 'watching', 'want'] as const)
    .flatMap((status) =>
      [...entriesByStatus[status]].sort((left, right) => (right.userScore ?? 0) - (left.userScore ?? 0)),
    )
    .sort((left, right) => (left.topRank ?? unranked) - (right.topRank ?? unranked));
}
