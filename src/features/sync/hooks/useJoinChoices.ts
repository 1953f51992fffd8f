import { useMemo, useState } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectEntriesByAnimeId } from '@/store/library/librarySelectors';
import { type JoinChoices, joinChoicesMade } from '@/store/sync/syncStatusSlice';
import { getFurtherSide, type JoinSide } from '@mitacho/core/library/joinEntries';
import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';

/** Pairs each of `cloudEntries` with this phone's version. The further progress is preselected. */
export function useJoinChoices(cloudEntries: LibraryEntry[]) {
  const dispatch = useAppDispatch();
  const phoneEntries = useAppSelector(selectEntriesByAnimeId);
  const previousChoices = useAppSelector((state) => state.syncStatus.joinChoices);
  const [choices, setChoices] = useState<JoinChoices>(previousChoices ?? {});
  const [defaultSide, setDefaultSide] = useState<JoinSide | 'further'>('further');

  const conflicts = useMemo(
    () =>
      cloudEntries.flatMap((cloudEntry) => {
        const { animeId } = cloudEntry;
        const phoneEntry = phoneEntries[animeId];
        if (!phoneEntry || phoneEntry.deleted) return [];
        const side =
          choices[animeId] ??
          (defaultSide === 'further' ? getFurtherSide(phoneEntry, cloudEntry) : defaultSide);
        return [{ animeId, phoneEntry, cloudEntry, side }];
      }),
    [choices, cloudEntries, defaultSide, phoneEntries],
  );

  return {
    conflicts,
    defaultSide,
    selectSide: (animeId: number, side: JoinSide) =>
      setChoices((current) => ({ ...current, [animeId]: side })),
    selectDefaultSide: (side: typeof defaultSide) => {
      setDefaultSide(side);
      setChoices({});
    },
    submitChoices: () =>
      dispatch(joinChoicesMade(Object.fromEntries(conflicts.map(({ animeId, side }) => [animeId, side])))),
  };
}
