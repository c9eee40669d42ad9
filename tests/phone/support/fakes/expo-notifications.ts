type Request = { content: object; trigger: { date: number } };

export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

/** The system's side: its permission, the owner's answer when asked, and the requests that it holds. */
export const notificationCentre = {
  permission: { granted: false, canAskAgain: true },
  ownerAgrees: true,
  pending: [] as Request[],
  shown: [] as Request[],
  /** Shows what has come due. */
  deliverUntil(moment: number) {
    const due = this.pending.filter(({ trigger }) => trigger.date <= moment);
    this.pending = this.pending.filter((request) => !due.includes(request));
    if (this.permission.granted) this.shown.push(...due);
  },
};

export function resetNotifications() {
  const permission = { granted: false, canAskAgain: true };
  Object.assign(notificationCentre, { permission, ownerAgrees: true, pending: [], shown: [] });
}

export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn(async () => null);

export const getPermissionsAsync = async () => notificationCentre.permission;

export async function requestPermissionsAsync() {
  notificationCentre.permission = { granted: notificationCentre.ownerAgrees, canAskAgain: false };
  return notificationCentre.permission;
}

export const scheduleNotificationAsync = jest.fn(async (request: Request) => {
  notificationCentre.pending.push(request);
});

export async function cancelAllScheduledNotificationsAsync() {
  notificationCentre.pending = [];
}

export async function dismissAllNotificationsAsync() {
  notificationCentre.shown = [];
}
