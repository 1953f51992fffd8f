import { useRouter } from 'expo-router';

import { Touchable, type TouchableProps } from '@/components/controls/Touchable';
import { formatQueryParams } from '@mitacho/core/stats/titleQueryParams';

import type { RecordsQuery } from '../utils/chartDatum';

/** Opens the titles, or the days of the watch history, that match `query`. */
export function RecordsLink({ query, ...props }: Omit<TouchableProps, 'onPress'> & { query: RecordsQuery }) {
  const router = useRouter();
  const openRecords = () =>
    router.navigate(
      'scope' in query
        ? { pathname: '/stats/titles', params: formatQueryParams(query) }
        : { pathname: '/history', params: { ...query } },
    );
  return <Touchable {...props} onPress={openRecords} />;
}
