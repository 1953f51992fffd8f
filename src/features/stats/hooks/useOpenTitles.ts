import { useRouter } from 'expo-router';

import type { TitleQuery } from '@mitacho/core/stats/titleQuery';
import { formatQueryParams } from '@mitacho/core/stats/titleQueryParams';

export function useOpenTitles() {
  const router = useRouter();
  return (query: TitleQuery) =>
    router.navigate({ pathname: '/stats/titles', params: formatQueryParams(query) });
}
