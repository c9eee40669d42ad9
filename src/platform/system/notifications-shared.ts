/** All that a notification ever says. No caller can add to it. */
export const REMINDER_TEXT = 'You have a reminder';

export type NotificationAccess = 'granted' | 'undecided' | 'denied';
