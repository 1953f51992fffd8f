import { Touchable, type TouchableProps } from '@/components/Touchable';

import { useOpenTitles } from '../hooks/useOpenTitles';
import type { TitleQuery } from '../utils/titleQuery';

/** Opens the list of the titles that match `query`. */
export function TitlesLink({ query, ...props }: Omit<TouchableProps, 'onPress'> & { query: TitleQuery }) {
  const openTitles = useOpenTitles();
  return <Touchable {...props} onPress={() => openTitles(query)} />;
}
