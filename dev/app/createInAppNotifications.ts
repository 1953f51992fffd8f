import type { LocalNotification, NotificationService } from '@/services/NotificationService';
import { Alert, Platform } from 'react-native';

/** A longer delay makes `setTimeout` fire at once. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/** A stand-in for Expo Go and the browser, which lack the notification module. It shows a dialog while the app runs. */
export function createInAppNotifications(): NotificationService {
  let timers: ReturnType<typeof setTimeout>[] = [];
  let tapListener: ((animeId: number) => void) | undefined;

  function showNotification({ animeId, title, body }: LocalNotification) {
    const openTitle = () => tapListener?.(animeId);
    if (Platform.OS !== 'web')
      Alert.alert(title, body, [{ text: 'Close' }, { text: 'Open', onPress: openTitle }]);
    else if (confirm(`${title}\n${body}`)) openTitle();
  }

  function replaceNotifications(notifications: LocalNotification[]) {
    timers.forEach(clearTimeout);
    timers = notifications
      .filter(({ triggerMs }) => triggerMs - Date.now() < MAX_TIMEOUT_MS)
      .map((notification) =>
        setTimeout(() => showNotification(notification), notification.triggerMs - Date.now()),
      );
    return Promise.resolve();
  }

  return {
    getAccess: () => Promise.resolve('granted'),
    requestAccess: () => Promise.resolve('granted'),
    openSettings: () => Promise.resolve(),
    replaceNotifications,
    clearNotifications: () => replaceNotifications([]),
    subscribeToTaps(onTap) {
      tapListener = onTap;
      return () => (tapListener = undefined);
    },
  };
}
