import type {
  LocalNotification,
  NotificationAccess,
  NotificationService,
} from '@/services/NotificationService';

interface FakeNotifications extends NotificationService {
  access: NotificationAccess;
  accessRequestCount: number;
  pendingNotifications: LocalNotification[];
  tapListener?: (animeId: number) => void;
}

export function createFakeNotifications(access: NotificationAccess = 'granted'): FakeNotifications {
  const fake: FakeNotifications = {
    access,
    accessRequestCount: 0,
    pendingNotifications: [],
    getAccess: () => Promise.resolve(fake.access),
    requestAccess() {
      fake.accessRequestCount += 1;
      return fake.getAccess();
    },
    openSettings: () => Promise.resolve(),
    replaceNotifications(notifications) {
      fake.pendingNotifications = notifications;
      return Promise.resolve();
    },
    clearNotifications() {
      fake.pendingNotifications = [];
      return Promise.resolve();
    },
    subscribeToTaps(onTap) {
      fake.tapListener = onTap;
      return () => delete fake.tapListener;
    },
  };
  return fake;
}
