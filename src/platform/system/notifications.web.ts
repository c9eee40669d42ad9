import { type NotificationAccess, REMINDER_TEXT } from './notifications-shared';

export const REMINDER_SCOPE = ', while this tab is open';

// A timer stands still while the computer sleeps and overflows after 24 days, so the clock is polled.
const POLL_MS = 30_000;

const ACCESS = { granted: 'granted', default: 'undecided', denied: 'denied' } as const;

// Browsers on phones leave notifications to installed apps and service workers.
const supported = () => 'Notification' in window && !/Android/.test(navigator.userAgent);

export const notificationAccess = async (): Promise<NotificationAccess> =>
  supported() ? ACCESS[Notification.permission] : 'denied';

export const askForNotifications = async (): Promise<NotificationAccess> =>
  supported() ? ACCESS[await Notification.requestPermission()] : 'denied';

let poll: number | undefined;
let shown: Notification | undefined;

/** A page can notify only while its tab is open, locked or not. */
export async function replaceReminders(moments: readonly number[]): Promise<void> {
  window.clearInterval(poll);
  shown?.close();
  if (moments.length === 0) return;

  let checkedAt = Date.now();
  poll = window.setInterval(() => {
    const now = Date.now();
    if (moments.some((moment) => moment > checkedAt && moment <= now)) {
      shown?.close();
      shown = new Notification(REMINDER_TEXT);
    }
    checkedAt = now;
  }, POLL_MS);
}
