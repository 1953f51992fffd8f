import { use, useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { selectIsOnline } from '@/store/network/networkSlice';
import type { CoverSize } from '@mitacho/core/catalogue/anime';

import { PublicListContext } from './PublicListContext';

interface CoverOptions {
  size: CoverSize;
  needsExactSize: boolean;
  isStoredOnly: boolean;
}

/**
 * Returns the address to display: null without a cover, and undefined while a stored one is read.
 * A library title's cover is stored when it is first displayed. Loading all of them after an import
 * would send the list of the library's ids.
 */
export function useCoverUri(
  animeId: number | undefined,
  { size, needsExactSize, isStoredOnly }: CoverOptions,
) {
  const { animeApi, covers } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const ignoresLibrary = use(PublicListContext) && isOnline && !isStoredOnly;
  const isInLibrary = useAppSelector(
    (state) => !ignoresLibrary && animeId !== undefined && state.library.entries[animeId]?.deleted === false,
  );
  const remoteUrl = animeId === undefined || isStoredOnly ? null : animeApi.getCoverUrl(animeId, size);
  const openedUri = animeId !== undefined && isInLibrary ? covers.getOpenedCover(animeId, size) : undefined;
  const isOpened = openedUri !== undefined;
  const [result, setResult] = useState({ remoteUrl, uri: isInLibrary ? undefined : remoteUrl });
  // A title that is added while its row is visible keeps the remote image until the stored one is ready.
  if (!isInLibrary && (result.remoteUrl !== remoteUrl || result.uri !== remoteUrl))
    setResult({ remoteUrl, uri: remoteUrl });

  useEffect(() => {
    if (animeId === undefined || !isInLibrary || isOpened) return;
    let isCurrent = true;
    const canDownload = isOnline && remoteUrl !== null;
    const showUri = (uri: string | null) => isCurrent && setResult({ remoteUrl, uri });
    void covers.findStoredCover(animeId, size).then(async (storedUri) => {
      if (storedUri !== undefined) showUri(storedUri);
      // The image cache may have it from Search.
      else if (!canDownload) showUri(remoteUrl);
      // With a full disk, the cover is still displayed from the server.
      if (isCurrent && canDownload && (storedUri === undefined || needsExactSize))
        showUri(await covers.storeCover(animeId, size).catch(() => storedUri ?? remoteUrl));
    });
    return () => {
      isCurrent = false;
    };
  }, [animeId, covers, isInLibrary, isOnline, isOpened, needsExactSize, remoteUrl, size]);

  const loadedUri = result.remoteUrl === remoteUrl ? result.uri : undefined;
  const uri = isOpened ? openedUri : loadedUri;
  return { uri, isRemote: uri === remoteUrl, isOnline };
}
