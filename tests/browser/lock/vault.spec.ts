import { expect, test } from '@playwright/test';

import { aLedger, anEntry, aWallet } from '../../support/ledgers';
import { button, CODE, DECOY_CODE, emptyPad, openApp, openTab, typeCode, unlock } from '../support/app';
import { enterWords, firstRun, newCode } from '../support/first-run';
import { move, shake } from '../support/motion';

const stash = aWallet({ name: 'Floorboard stash', openingBalance: '9000' });
const ledger = aLedger({ wallets: [stash], transactions: [anEntry(stash, 'out', '125.50')] });

test('1. Fresh install: setup ends on an empty Home with a total of 0, also after a reload', async ({
  page,
}) => {
  await firstRun(page);
  for (const reload of [false, true]) {
    if (reload) {
      await page.reload();
      await unlock(page);
    }
    await expect(page.getByText('Add your first wallet')).toBeVisible();
    await expect(page.getByText('$0.00', { exact: true })).toBeVisible();
  }
});

test('2. Decoy code: it shows only decoy wallets, and Settings has no trace of the real vault', async ({
  page,
}) => {
  await firstRun(page, { decoyCode: DECOY_CODE });
  async function addWallet(name) {
    await button(page, 'Add wallet').click();
    await page.getByRole('textbox', { name: 'Name' }).fill(name);
    await button(page, 'Save').click();
    await expect(button(page, new RegExp(`^${name}`))).toBeVisible();
  }
  async function settings() {
    await openTab(page, 'Settings');
    await expect(button(page, /^Codes and recovery/)).toBeVisible();
    return page.locator('body').ariaSnapshot();
  }
  await addWallet('Floorboard stash');
  const realSettings = await settings();
  await button(page, 'Lock').click();

  await unlock(page, DECOY_CODE);
  await addWallet('Purse');
  await expect(page.getByText('Floorboard')).toHaveCount(0);
  expect(await settings()).toBe(realSettings);
  expect(realSettings).not.toMatch(/decoy|\breal\b/i);

  await page.reload();
  await unlock(page);
  await expect(page.getByText('Floorboard stash')).toBeVisible();
  await expect(page.getByText('Purse')).toHaveCount(0);
});

test('5. Shake lock: a shake shows the code screen, and the code returns to Home', async ({ page }) => {
  await openApp(page, { ledger });
  await openTab(page, 'Settings');
  const shakeLock = page.getByRole('switch', { name: /^Shake to lock/ });
  await move(page, [3, 3, 1, 2.4, 1]);
  await shakeLock.click();
  await shake(page);
  await shakeLock.click();
  await expect(shakeLock).toBeChecked();

  await shake(page);
  await expect(emptyPad(page)).toBeVisible();
  await expect(page.getByRole('heading')).toHaveCount(0);
  await unlock(page);
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
});

test('10. Recovery: the 24 words set a new code, and the data is intact', async ({ page }) => {
  const { entropy } = await openApp(page, { ledger, decoy: {} });
  await button(page, 'Lock').click();
  await button(page, 'Forgot').click();
  await enterWords(page, entropy);
  await typeCode(page, DECOY_CODE);
  await expect(page.getByText('must differ')).toBeVisible();
  await newCode(page, '360581');
  await expect(button(page, /^Floorboard stash.*8,874\.50/)).toBeVisible();

  await page.reload();
  await typeCode(page, CODE);
  await expect(page.getByText('Wrong code')).toBeVisible();
  await unlock(page, '360581');
  await expect(button(page, /^Floorboard stash.*8,874\.50/)).toBeVisible();
});
