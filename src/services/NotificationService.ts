export interface LocalNotification {
  /** Scheduling the same id again replaces the notification. */
  id: string;
  animeId: number;
  title: string;
  body: string;
  triggerMs: number;
}

/** `inexact`: Android shows notifications, but can delay them until the viewer allows exact alarms. */
export type NotificationAccess = 'granted' | 'inexact' | 'denied';

export interface NotificationService {
  getAccess: () => Promise<NotificationAccess>;
  /** Shows the system's prompt, unless the viewer has already answered it. */
  requestAccess: () => Promise<NotificationAccess>;
  /** Opens the page of the system settings that lifts `restriction`. */
  openSettings: (restriction: 'inexact' | 'denied') => Promise<void>;
  /** Replaces every pending notification. Android's settings show `channelName`. */
  replaceNotifications: (notifications: LocalNotification[], channelName: string) => Promise<void>;
  /** Removes the pending and the delivered notifications. */
  clearNotifications: () => Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that ends the subscription. */
  subscribeToTaps: (onTap: (animeId: number) => void) => () => void;
}
