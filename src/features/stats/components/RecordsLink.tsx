import { type Href, useRouter } from 'expo-router';

import { Touchable, type TouchableProps } from '@/components/controls/Touchable';
import { formatQueryParams } from '@mitacho/core/stats/titleQueryParams';

import type { RecordsQuery } from '../utils/chartDatum';

function getRecordsHref(query: RecordsQuery): Href {
  if (!('scope' in query)) return { pathname: '/history', params: { ...query } };
  // The router reads a fragment as the parameter `#`, but does not write that parameter as one.
  const { '#': fragment, ...params } = formatQueryParams(query);
  return `/stats/titles?${new URLSearchParams(params).toString()}${fragment ? `#${fragment}` : ''}`;
}

/** Opens the titles, or the days of the watch history, that match `query`. */
export function RecordsLink({ query, ...props }: Omit<TouchableProps, 'onPress'> & { query: RecordsQuery }) {
  const router = useRouter();
  return <Touchable {...props} onPress={() => router.navigate(getRecordsHref(query))} />;
}
