import { useRouter } from 'expo-router';

import { Touchable, type TouchableProps } from '@/components/controls/Touchable';
import type { TitleQuery } from '@mitacho/core/stats/titleQuery';
import { formatQueryParams } from '@mitacho/core/stats/titleQueryParams';

export function useOpenTitles() {
  const router = useRouter();
  return (query: TitleQuery) =>
    router.navigate({ pathname: '/stats/titles', params: formatQueryParams(query) });
}

/** Opens the list of the titles that match `query`. */
export function TitlesLink({ query, ...props }: Omit<TouchableProps, 'onPress'> & { query: TitleQuery }) {
  const openTitles = useOpenTitles();
  return <Touchable {...props} onPress={() => openTitles(query)} />;
}
