import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';

import { type SearchFilters, searchRequestSchema } from '@mitacho/core/catalogue/catalogueApi';

/** Consumes the route's `genreId` and `studioId`, so that the same link applies again later. */
export function useLinkedFilters(onLink: (filters: SearchFilters) => void): void {
  const router = useRouter();
  const { genreId, studioId } = useLocalSearchParams();
  const applyLink = useLatestCallback(onLink);
  useEffect(() => {
    if (!genreId && !studioId) return;
    const { data: filters } = searchRequestSchema.safeParse({
      genreIds: genreId ? [Number(genreId)] : undefined,
      studioId: studioId ? Number(studioId) : undefined,
    });
    if (filters) applyLink(filters);
    router.setParams({ genreId: undefined, studioId: undefined });
  }, [applyLink, genreId, router, studioId]);
}
