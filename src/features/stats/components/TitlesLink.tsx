import { Touchable, type TouchableProps } from '@/components/controls/Touchable';
import type { TitleQuery } from '@mitacho/core/stats/titleQuery';

import { useOpenTitles } from '../hooks/useOpenTitles';

/** Opens the list of the titles that match `query`. */
export function TitlesLink({ query, ...props }: Omit<TouchableProps, 'onPress'> & { query: TitleQuery }) {
  const openTitles = useOpenTitles();
  return <Touchable {...props} onPress={() => openTitles(query)} />;
}
