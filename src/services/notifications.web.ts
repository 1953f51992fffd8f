import type { NotificationService } from './NotificationService';

/** A closed page can be notified only through a push service, so the web build has no reminders. */
export function createNotificationService(): NotificationService | null {
  return null;
}
