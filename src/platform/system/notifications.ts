import * as Notifications from 'expo-notifications';
import pLimit from 'p-limit';

import { handOver } from '../files/hand-over';
import { type NotificationAccess, REMINDER_TEXT } from './notifications-shared';

/** Ends the sentence that says when a reminder comes. */
export const REMINDER_SCOPE = '';

const CHANNEL_ID = 'reminders';
// iOS keeps this many pending requests and silently drops the rest.
const PENDING_LIMIT = 64;

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

// Android reports "denied" before it has ever asked, so only canAskAgain tells the two apart.
const accessIn = (answer: Notifications.NotificationPermissionsStatus): NotificationAccess =>
  answer.granted ? 'granted' : answer.canAskAgain ? 'undecided' : 'denied';

const createChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
    showBadge: false,
  });

export const notificationAccess = async (): Promise<NotificationAccess> =>
  accessIn(await Notifications.getPermissionsAsync());

export async function askForNotifications(): Promise<NotificationAccess> {
  // Android shows its question only to an app that has a channel.
  await createChannel();
  const ios = { allowAlert: true, allowSound: true, allowBadge: false };
  return accessIn(await handOver(Notifications.requestPermissionsAsync({ ios })));
}

async function replace(moments: readonly number[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
  // Made in any case: a channel that exists only after a reminder would show in the system's settings.
  await createChannel();
  for (const date of moments.slice(0, PENDING_LIMIT)) {
    await Notifications.scheduleNotificationAsync({
      content: { body: REMINDER_TEXT, sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
    });
  }
}

const exclusive = pLimit(1);

/**
 * Withdraws every reminder, pending or shown, and sets one for each moment, soonest first. Calls take turns,
 * so that a slow one from a vault that has been locked cannot land after the next vault's.
 */
export const replaceReminders = (moments: readonly number[]): Promise<void> =>
  exclusive(() => replace(moments));
