import { expect, test } from '@playwright/test';

import { daysAgo, loansDueIn } from '../../support/ledgers';
import { button, openApp, openTab } from '../support/app';

// The system draws notifications out of a test's sight, and headless Chromium denies them all.
function recordNotifications() {
  window.notified = [];
  window.Notification = class {
    static permission = 'default';
    static requestPermission = async () => (Notification.permission = 'granted');
    constructor(...given) {
      window.notified.push(given);
    }
    close() {}
  };
}

test('12. Neutral reminder: a locked tab notifies at 09:00 with "You have a reminder" only', async ({
  page,
}) => {
  await page.addInitScript(recordNotifications);
  await page.clock.install();
  await openApp(page, { ledger: loansDueIn(-1, 2) });
  await button(page, 'A debt is overdue').click();
  await expect(button(page, /^Ana, .*Overdue/)).toBeVisible();
  await openTab(page, 'Settings');
  const reminders = page.getByRole('switch', { name: /^Reminders/ });
  await reminders.click();
  await expect(reminders).toBeChecked();
  await button(page, 'Lock').click();

  const notifiedBy = async (time) => {
    await page.clock.pauseAt(new Date(`${daysAgo(-2)}T${time}`));
    return page.evaluate(() => window.notified);
  };
  expect(await notifiedBy('08:59')).toEqual([]);
  expect(await notifiedBy('09:01')).toEqual([['You have a reminder']]);
  expect(await notifiedBy('23:00')).toHaveLength(1);
});
