import { useRouter } from 'expo-router';

import type { TitleQuery } from '../utils/titleQuery';
import { formatQueryParams } from '../utils/titleQueryParams';

export function useOpenTitles() {
  const router = useRouter();
  return (query: TitleQuery) =>
    router.navigate({ pathname: '/stats/titles', params: formatQueryParams(query) });
}
