import { DeviceEventEmitter, Platform, TurboModuleRegistry } from 'react-native';
import { EventType } from 'react-native-notify-kit';

import { createNotificationService } from '@/services/notifications';

// Only the native module is replaced, so the library's own validators check each call.
const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createChannel: jest.fn(() => Promise.resolve()),
  createTriggerNotification: jest.fn(() => Promise.resolve()),
  cancelTriggerNotification: jest.fn(() => Promise.resolve()),
  cancelAllNotificationsWithIds: jest.fn(() => Promise.resolve()),
  getTriggerNotificationIds: () => Promise.resolve(['outdated', 'current']),
  getInitialNotification: () => Promise.resolve({ notification: { id: 'launch', data: { animeId: '7' } } }),
  getNotificationSettings: jest.fn(),
  isChannelBlocked: jest.fn(() => Promise.resolve(false)),
};

beforeAll(() => {
  const { getEnforcing } = TurboModuleRegistry;
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockImplementation((name) =>
      name === 'NotifeeApiModule' ? { ...nativeModule, getConstants: () => ({}) } : getEnforcing(name),
    );
});

test('replaces the pending notifications, skips a past one and keeps a title as text', async () => {
  const notification = {
    id: 'current',
    animeId: 7,
    title: '<A> & B',
    body: 'Ep. 5',
    triggerMs: Date.now() + 60_000,
  };
  await createNotificationService()!.replaceNotifications(
    [{ ...notification, id: 'past', triggerMs: Date.now() }, notification],
    'Reminders',
  );

  const cancelCalls = [
    ...nativeModule.cancelTriggerNotification.mock.calls,
    ...nativeModule.cancelAllNotificationsWithIds.mock.calls,
  ];
  expect(cancelCalls.map((call) => String(call.at(0)))).toEqual(['outdated']);
  expect(nativeModule.createTriggerNotification.mock.calls).toMatchObject([
    [
      {
        id: 'current',
        title: Platform.OS === 'android' ? '&lt;A&gt; &amp; B' : '<A> & B',
        data: { animeId: '7' },
      },
      { timestamp: notification.triggerMs },
    ],
  ]);
});

test('reports the launching tap once, and later taps that name a title', async () => {
  const onTap = jest.fn();
  const unsubscribe = createNotificationService()!.subscribeToTaps(onTap);
  const emitEvent = (type: EventType, id: string, animeId: string) =>
    DeviceEventEmitter.emit('app.notifee.notification-event', {
      type,
      detail: { notification: { id, data: { animeId } } },
    });
  await new Promise((resolve) => setTimeout(resolve));
  emitEvent(EventType.PRESS, 'launch', '7');
  emitEvent(EventType.DELIVERED, 'delivered', '8');
  emitEvent(EventType.PRESS, 'invalid', '../settings');
  emitEvent(EventType.PRESS, 'later', '9');
  unsubscribe();
  expect(onTap.mock.calls).toEqual([[7], [9]]);
});

test.each([
  [0, 1, 'denied'],
  [1, 1, 'granted'],
  [1, 0, Platform.OS === 'android' ? 'inexact' : 'granted'],
])(
  'authorizationStatus %i with alarm setting %i is %s',
  async (authorizationStatus, alarm, expectedAccess) => {
    nativeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus, android: { alarm } });
    expect(await createNotificationService()!.getAccess()).toBe(expectedAccess);
  },
);

test('a blocked Android channel counts as denied', async () => {
  nativeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus: 1, android: { alarm: 1 } });
  nativeModule.isChannelBlocked.mockResolvedValueOnce(true);
  expect(await createNotificationService()!.getAccess()).toBe(
    Platform.OS === 'android' ? 'denied' : 'granted',
  );
});
