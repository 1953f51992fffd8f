import { useNavigation } from 'expo-router';

/** Returns a function that mounts the screens below this one anew, since they hold text that was typed. */
export function useHistoryReset(): () => void {
  const navigation = useNavigation();
  return () => {
    const currentRoutes = navigation.getState()?.routes.slice(-1) ?? [];
    navigation.dispatch({
      type: 'RESET',
      payload: { index: 1, routes: [{ name: '(tabs)' }, ...currentRoutes] },
    });
  };
}
