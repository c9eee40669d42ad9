import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { daysAgo, loansDueIn } from '../../support/ledgers';
import { DECOY_CODE, find, openApp, press, type, unlock } from '../support/app';
import {
  notificationCentre as centre,
  resetNotifications,
  scheduleNotificationAsync,
} from '../support/fakes/expo-notifications';

const nineIn = (days) => new Date(`${daysAgo(-days)}T09:00:00`).getTime();
const pendingIs = (days) =>
  waitFor(() => expect(centre.pending.map(({ trigger }) => trigger.date)).toEqual(days.map(nineIn)), {
    timeout: 30_000,
  });
const allow = () => (centre.permission = { granted: true, canAskAgain: false });

beforeEach(resetNotifications);

test('12. Neutral reminder: a debt’s reminder comes at 09:00 and says "You have a reminder" only', async () => {
  await openApp({ ledger: loansDueIn() });
  await press('People', 'tab');
  await press('Lend or borrow');
  await type('Amount', '200');
  await press(/^Person/);
  await press('Ana', 'radio');
  await press(/^Due date/);
  await act(async () =>
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(nineIn(3))),
  );
  if (Platform.OS === 'ios') await press('Done');
  expect(centre.permission.canAskAgain).toBe(true);
  await press('Save');
  await pendingIs([3]);

  await press('Lock');
  centre.deliverUntil(nineIn(3));
  expect(centre.shown).toEqual([
    {
      content: { body: 'You have a reminder', sound: true },
      trigger: { type: 'date', date: nineIn(3), channelId: 'reminders' },
    },
  ]);

  await unlock();
  await pendingIs([3]);
  expect(centre.shown).toEqual([]);
  await press('People', 'tab');
  await press(/^Ana, \$200.00/);
  await press('Record repayment');
  await type('Amount', '200');
  await press('Save');
  await pendingIs([]);
});

test('the soonest 64 due days get one reminder each, and the switch withdraws them', async () => {
  allow();
  const days = Array.from({ length: 70 }, (_, index) => index + 1);
  await openApp({ ledger: loansDueIn(-2, 5, ...days.toReversed()) });
  await pendingIs(days.slice(0, 64));
  await press('Settings', 'tab');
  await press(/^Reminders/, 'switch');
  await pendingIs([]);
});

test('the decoy pauses the real reminders, even those still being scheduled at its unlock', async () => {
  allow();
  const schedule = scheduleNotificationAsync.getMockImplementation();
  let finish;
  scheduleNotificationAsync.mockImplementationOnce((request) =>
    new Promise((resolve) => (finish = resolve)).then(() => schedule(request)),
  );
  await openApp({ ledger: loansDueIn(2, 4), decoy: { ledger: loansDueIn(-1, 9) } });
  await waitFor(() => expect(finish).toBeDefined(), { timeout: 30_000 });
  await press('Lock');
  await unlock(DECOY_CODE);
  await find('button', 'A debt is overdue');
  finish();
  await pendingIs([9]);

  await press('Lock');
  await unlock();
  await pendingIs([2, 4]);
});

test('with permission denied, Settings says so and due debts show in the app only', async () => {
  centre.ownerAgrees = false;
  await openApp({ ledger: loansDueIn(-3, 0, 6) });
  await press('A debt is overdue, Another is due today');
  await find('button', /^Ana, \$200.00, Overdue/);
  await press('Settings', 'tab');
  expect(await find('switch', /^Reminders/)).not.toBeChecked();
  await press(/^Reminders/, 'switch');
  expect(await find('switch', /Notifications are blocked/)).toBeChecked();
  expect(centre.pending).toEqual([]);
});
