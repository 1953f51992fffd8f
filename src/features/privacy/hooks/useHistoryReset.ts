import { useNavigation } from 'expo-router';

import { useAppDispatch } from '@/hooks/useStore';
import { baseApi } from '@/store/api/baseApi';

/**
 * Returns a function that remounts the screens below this one, since they hold text that was typed, and
 * clears the query cache. Both take effect in one render, so that no old screen sends its request again.
 */
export function useHistoryReset(): () => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return () => {
    const currentRoutes = navigation.getState()?.routes.slice(-1) ?? [];
    navigation.dispatch({
      type: 'RESET',
      payload: { index: 1, routes: [{ name: '(tabs)' }, ...currentRoutes] },
    });
    dispatch(baseApi.util.resetApiState());
  };
}
