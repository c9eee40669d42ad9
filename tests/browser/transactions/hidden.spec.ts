import { expect, test } from '@playwright/test';

import { aLedger, anEntry, aWallet, daysAgo } from '../../support/ledgers';
import { button, openApp, openTab, unlock } from '../support/app';
import { plantVault } from '../support/seed';

const cash = aWallet({ openingBalance: '58213.07', unitNote: '58213 counted in May' });
const coins = aWallet({ name: 'Coins', type: 'crypto', currency: 'BTC', openingBalance: '0.6184' });
const ledger = aLedger({
  wallets: [cash, coins],
  rates: { BTC: { '2020-01': '43219.5' } },
  transactions: [anEntry(cash, 'out', '7391.46', { note: '7391 for the deposit' })],
});
const DIGITS = /7,?391|58,?213|50,?821|6184|43,?219|26,?726|77,?548|\$/;
const hidden = { hideNumbers: true };

const field = (page, name) => page.getByRole('textbox', { name });

/** Runs in the page: every text, label, placeholder and input value, covered screens included. */
const everything = () =>
  [
    document.querySelector('#root')?.textContent,
    ...[...document.querySelectorAll('[aria-label], input, textarea')].flatMap((node) => [
      node.ariaLabel,
      node.placeholder,
      node.value,
    ]),
  ].join('\n');

async function expectNoDigits(page, landmark) {
  await expect(landmark).toBeVisible();
  expect(await page.evaluate(everything)).not.toMatch(DIGITS);
}

test('no text, label or input holds an amount, and saving a masked form changes nothing', async ({
  page,
}) => {
  await openApp(page, { ledger, preferences: hidden });
  await expectNoDigits(page, button(page, 'Cash, Cash, hidden'));
  await button(page, /^Cash, /).click();
  await button(page, 'Uncategorised, hidden, hidden for the deposit').click();
  await field(page, 'Amount, hidden').focus();
  await expect(field(page, 'Note')).toHaveValue('••••• for the deposit');
  await expectNoDigits(page, field(page, 'Note'));
  await button(page, 'Save').click();

  await button(page, 'Edit').click();
  await expectNoDigits(page, field(page, 'Opening balance, hidden'));
  await field(page, 'Name').fill('Tin');
  await button(page, 'Save').click();
  await button(page, 'Delete').click();
  await expectNoDigits(page, button(page, 'Archive instead'));
  await page.keyboard.press('Escape');
  await button(page, 'Back').click();

  await button(page, /^Coins/).click();
  await button(page, 'Rates').click();
  await button(page, /1 BTC = hidden/).click();
  await expectNoDigits(page, field(page, '1 BTC =, hidden'));
  await button(page, 'Show numbers').click();
  await expect(field(page, '1 BTC =')).toHaveValue('43219.50');
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Coins' })).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Tin, Cash, $50,821.61').click();
  await expect(button(page, /7,391\.46, 7391 for the deposit/)).toBeVisible();
  await expect(page.getByText('58213 counted in May')).toBeVisible();
});

test('typing replaces a masked amount, and shows only while it is being typed', async ({ page }) => {
  await openApp(page, { ledger, preferences: hidden });
  await button(page, /^Cash, /).click();
  await button(page, /^Uncategorised/).click();
  const amount = field(page, /^Amount/);
  await amount.click();
  await expect.poll(() => amount.evaluate((input) => input.selectionEnd - input.selectionStart)).toBe(5);
  await amount.pressSequentially('12.5');
  await expect(amount).toHaveValue('12.5');
  await amount.blur();
  await expect(amount).toHaveValue('•••••');
  await amount.click();
  await amount.pressSequentially('5');
  await field(page, 'Note').click();
  await page.keyboard.press('End');
  await page.keyboard.type(' - paid');
  await button(page, 'Save').click();
  await expect(amount).toBeHidden();
  await button(page, 'Show numbers').click();
  await expect(button(page, /minus \$12\.55, 7391 for the deposit - paid/)).toBeVisible();
});

test('the eye moves nothing in a scrolled list', async ({ page }) => {
  const transactions = Array.from({ length: 200 }, (_, at) =>
    anEntry(cash, 'out', `${7 ** (at % 18)}`, { date: daysAgo(at % 25), note: `Crate ${at}` }),
  );
  await openApp(page, { ledger: { ...ledger, transactions } });
  await button(page, /^Cash, /).click();
  const rows = button(page, /^Uncategorised/);
  await rows.first().hover();
  await page.mouse.wheel(0, 2000);
  await expect(button(page, 'Edit')).not.toBeInViewport();
  const layout = () =>
    rows.evaluateAll((nodes) =>
      nodes
        .map((node) => node.getBoundingClientRect())
        .filter(({ top }) => top > 0 && top < innerHeight)
        .map(({ top, height }) => `${top}+${height}`)
        .sort(),
    );
  await button(page, 'Hide numbers').hover();
  await expect.poll(async () => (await layout()).length).toBeGreaterThan(6);
  const before = await layout();
  await button(page, 'Hide numbers').click();
  await expect(rows.last()).toContainText('Crate •••••');
  expect(await layout()).toEqual(before);
});

test('the eye is stored, and no frame from unlock to Home holds an amount', async ({ page }) => {
  await plantVault(page, { ledger });
  // Each change to the page is recorded, which is finer than each frame.
  await page.addInitScript(`
    window.recording = new Set();
    new MutationObserver(() => recording.add((${everything})()))
      .observe(document, { subtree: true, childList: true, attributes: true, characterData: true });`);
  async function recordUnlock() {
    await page.goto('/');
    await unlock(page);
    await expect(button(page, /^Coins/)).toBeVisible();
    return page.evaluate(() => [...window.recording].join());
  }

  expect(await recordUnlock()).toMatch(DIGITS);
  await button(page, 'Hide numbers').click();
  await button(page, 'Lock').click();
  await unlock(page);
  expect(await recordUnlock()).not.toMatch(DIGITS);

  await button(page, 'Show numbers').click();
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: /^Always start hidden/ }).click();
  await expect(button(page, 'Hide numbers')).toBeVisible();
  await button(page, 'Lock').click();
  await unlock(page);
  await expect(button(page, 'Show numbers')).toBeVisible();
  expect(await recordUnlock()).not.toMatch(DIGITS);
});
