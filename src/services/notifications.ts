import { escape } from 'es-toolkit/string/escape';
import pLimit from 'p-limit';
import { Linking, Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from 'react-native-notify-kit';

import { animeIdSchema } from '@mitacho/core/primitives';

import type { LocalNotification, NotificationAccess, NotificationService } from './NotificationService';

const CHANNEL_ID = 'reminders';
/** The drawable that the library's config plugin generates. */
const SMALL_ICON_NAME = 'reminder_icon';
/** The library rejects a trigger that is not in the future. */
const MIN_TRIGGER_DELAY_MS = 100;

async function resolveAccess({
  authorizationStatus,
  android,
}: NotificationSettings): Promise<NotificationAccess> {
  if (authorizationStatus < AuthorizationStatus.AUTHORIZED) return 'denied';
  // On Android the viewer can block the channel while the app stays authorized.
  if (await notifee.isChannelBlocked(CHANNEL_ID)) return 'denied';
  return android.alarm === AndroidNotificationSetting.DISABLED ? 'inexact' : 'granted';
}

/** On Android the library parses the title and the body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? escape(text) : text;
}

async function replaceNotifications(notifications: LocalNotification[], channelName: string) {
  const currentIds = new Set(notifications.map(({ id }) => id));
  for (const id of await notifee.getTriggerNotificationIds())
    if (!currentIds.has(id)) await notifee.cancelTriggerNotification(id);

  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  for (const { id, animeId, title, body, triggerMs } of notifications) {
    if (triggerMs < Date.now() + MIN_TRIGGER_DELAY_MS) continue;
    await notifee.createTriggerNotification(
      {
        id,
        title: escapeText(title),
        body: escapeText(body),
        data: { animeId: String(animeId) },
        android: { channelId: CHANNEL_ID, smallIcon: SMALL_ICON_NAME, pressAction: { id: 'default' } },
        ios: { sound: 'default' },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: triggerMs,
        // Without the exact alarm permission, the library sets an inexact alarm.
        alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
      },
    );
  }
}

/** Must run while the entry point loads, because Android delivers a tap on a closed app to a headless task. */
export function createNotificationService(): NotificationService | null {
  const runExclusive = pLimit(1);
  let tapListener: ((animeId: number) => void) | undefined;
  let pendingNotification: Notification | undefined;
  let lastTappedId: string | undefined;

  // The tap that launches the app arrives both as an event and as the initial notification.
  function reportTap(notification: Notification | undefined) {
    const { data: animeId } = animeIdSchema.safeParse(Number(notification?.data?.animeId));
    if (animeId === undefined || notification?.id === lastTappedId) return;
    pendingNotification = tapListener ? undefined : notification;
    if (!tapListener) return;
    lastTappedId = notification?.id;
    tapListener(animeId);
  }

  function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) reportTap(detail.notification);
  }

  notifee.onBackgroundEvent((event) => Promise.resolve(handleEvent(event)));
  return {
    getAccess: async () => resolveAccess(await notifee.getNotificationSettings()),
    requestAccess: async () =>
      resolveAccess(await notifee.requestPermission({ badge: false, carPlay: false })),
    openSettings: (restriction) =>
      restriction === 'inexact' ? notifee.openAlarmPermissionSettings() : Linking.openSettings(),
    replaceNotifications: (notifications, channelName) =>
      runExclusive(replaceNotifications, notifications, channelName),
    clearNotifications: () => runExclusive(() => notifee.cancelAllNotifications()),
    subscribeToTaps(onTap) {
      tapListener = onTap;
      const unsubscribe = notifee.onForegroundEvent(handleEvent);
      reportTap(pendingNotification);
      // After a failure the app stays on its first screen.
      notifee.getInitialNotification().then(
        (initial) => reportTap(initial?.notification),
        () => undefined,
      );
      return () => {
        tapListener = undefined;
        unsubscribe();
      };
    },
  };
}
