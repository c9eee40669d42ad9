import { expect, test } from '@playwright/test';

import { aLedger, aPerson, aWallet, daysAgo } from '../../support/ledgers';
import { button, openApp, openTab } from '../support/app';

const field = (page, name) => page.getByRole('textbox', { name });

test('a date ahead is refused, and one before the free window is asked about and can be corrected', async ({
  page,
}) => {
  await openApp(page);
  await button(page, 'Add wallet').click();
  await field(page, 'Name').fill('Tin');
  await button(page, 'Save').click();
  await button(page, /^Tin/).click();
  await button(page, 'Add transaction').click();
  await expect(field(page, 'Note')).toBeInViewport({ ratio: 1 });
  const oneLine = (await field(page, 'Note').boundingBox()).height;
  await field(page, 'Note').fill('A long story. '.repeat(12));
  expect((await field(page, 'Note').boundingBox()).height).toBeGreaterThan(2 * oneLine);
  await field(page, 'Amount').fill('20');
  await page.getByLabel('Date').fill(daysAgo(-357));
  await page.setViewportSize({ width: 390, height: 480 });
  await field(page, 'Amount').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Choose today or an earlier day.');
  await expect(page.getByRole('alert')).toBeInViewport();
  await page.getByLabel('Date').fill(daysAgo(365));
  await button(page, 'Save').click();
  await button(page, 'Change the date').click();
  await button(page, 'Save').click();
  await button(page, 'Save with this date').click();
  await button(page, 'Correct an entry').click();
  await button(page, /^Uncategorised/).click();
  await button(page, 'Delete transaction').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('group', { name: 'Balance' })).toContainText('$0.00');
});

test('a new currency takes its rate in the form, and another base currency keeps the total whole', async ({
  page,
}) => {
  await openApp(page, { ledger: aLedger({ wallets: [aWallet({ openingBalance: '500' })] }) });
  await button(page, 'Add wallet').click();
  await field(page, 'Name').fill('Coins');
  await page.getByRole('radio', { name: 'Crypto' }).click();
  await field(page, 'Opening balance').fill('1');
  await field(page, '1 BTC =').fill('65,500');
  await expect(page.getByText('$65,500.00')).toBeVisible();
  await button(page, 'Save').click();
  const total = page.getByRole('group', { name: 'Total balance' });
  await expect(total).toContainText('$66,000.00');

  await openTab(page, 'Settings');
  await button(page, /^Currency and rates/).click();
  await button(page, 'Add BTC rate').click();
  await field(page, '1 BTC =').fill('70500');
  await button(page, 'Save').click();
  await button(page, 'Replace').click();
  await button(page, /^Base currency/).click();
  await field(page, 'Search').fill('EUR');
  await page.keyboard.press('Enter');
  await field(page, '1 EUR =').fill('2');
  await button(page, 'Use these rates').click();
  await button(page, 'Back').click();
  await openTab(page, 'Home');
  await expect(total).toContainText('€35,500.00');
});

test('a heading is read out before its wallets, also once rows have been reused', async ({ page }) => {
  await openApp(page, {
    ledger: aLedger({
      wallets: [aWallet(), aWallet({ name: 'Yen', currency: 'JPY' })],
      rates: { JPY: { '2020-01': '0.01' } },
    }),
  });
  await button(page, /^Yen/).click();
  await button(page, 'Rates').click();
  await button(page, /^From /).click();
  await button(page, 'Delete rate').click();
  await button(page, 'Delete').click();
  await button(page, 'Back').click();
  await expect(button(page, 'Set balance')).toBeVisible();
  await button(page, 'Back').click();
  await expect
    .poll(() => page.locator('body').ariaSnapshot())
    .toMatch(/heading "Wallets".*"Cash, .*heading "Not in total".*"Yen, /s);
});

test('at 200% zoom every control lies inside the window, and the amount can be read', async ({ page }) => {
  await page.setViewportSize({ width: 195, height: 422 });
  await openApp(page, { ledger: aLedger({ wallets: [aWallet()], people: [aPerson('Ana')] }) });
  const cutOff = () =>
    page.locator('[role=button], [role=radio], [role=tab], [role=heading]').evaluateAll((controls) =>
      controls
        .filter((control) => {
          const { left, right } = control.getBoundingClientRect();
          return left < 0 || right > innerWidth;
        })
        .map((control) => control.ariaLabel ?? control.textContent),
    );
  async function fitsWith(control) {
    await expect(control).toBeVisible();
    await expect.poll(cutOff).toEqual([]);
    await control.click();
  }

  await button(page, /^Cash/).click();
  await expect(button(page, 'Statement')).toBeVisible();
  await fitsWith(button(page, 'Add transaction'));
  await field(page, 'Amount').fill('437.50');
  expect(
    await field(page, 'Amount').evaluate((box) => parseFloat(getComputedStyle(box).fontSize)),
  ).toBeGreaterThan(16);
  await fitsWith(button(page, 'Save'));
  await button(page, 'Back').click();
  await openTab(page, 'Reports');
  await fitsWith(page.getByRole('radio', { name: 'Overview' }));
  await openTab(page, 'People');
  await page.getByRole('radio', { name: 'Everyone' }).click();
  await button(page, 'Ana').click();
  await fitsWith(button(page, 'Edit person'));
  await button(page, 'Lock').click();
  await fitsWith(button(page, '1'));
});
