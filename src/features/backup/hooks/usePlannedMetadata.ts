import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState } from 'react';

import { useOnlineQuery } from '@/hooks/useOnlineQuery';
import { useAppSelector } from '@/hooks/useStore';
import { selectMetadataByAnimeId } from '@/store/metadata/metadataSelectors';
import type { PlannedTitle } from '@mitacho/core/backup/planImport';
import { parseTitleRow } from '@mitacho/core/catalogue/titlePage';
import { formatTimestamp } from '@mitacho/core/primitives';

import { getDownloadedTitles, getStoredTitles } from '../listedTitlesApi';

/** Completes the library's metadata from the public title list, for the titles that the file does not name. */
export function usePlannedMetadata(titles: PlannedTitle[]) {
  const metadata = useAppSelector(selectMetadataByAnimeId);
  // Fixed at the first render, so that a choice or a sync does not restart the download.
  const [animeIds] = useState(() =>
    titles
      .filter(({ animeId, fileEntry }) => !metadata[animeId] && !fileEntry?.fallbackTitle)
      .map(({ animeId }) => animeId),
  );
  const { data: storedList } = getStoredTitles.useQuery(animeIds.length > 0 ? animeIds : skipToken);
  const needsDownload = storedList?.hasMissingPage;
  const { state } = useOnlineQuery(getDownloadedTitles, needsDownload ? animeIds : skipToken);
  const rows = state.type === 'loaded' ? state.data : storedList?.titles;
  return {
    getMetadata: (animeId: number) =>
      metadata[animeId] ?? (rows?.[animeId] && parseTitleRow(rows[animeId], '', formatTimestamp(0))),
    downloadPhase: needsDownload && state.type !== 'loaded' ? state.type : undefined,
  };
}
