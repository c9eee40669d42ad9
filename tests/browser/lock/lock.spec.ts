import { expect, test } from '@playwright/test';

import { aLedger, aWallet } from '../../support/ledgers';
import { button, CODE, DECOY_CODE, emptyPad, openApp, openTab, typeCode, unlock } from '../support/app';
import { shownWords } from '../support/first-run';
import { setVisible, shake } from '../support/motion';
import { plantVault } from '../support/seed';

const stash = aWallet({ name: 'Floorboard stash', openingBalance: '9000' });
const ledger = aLedger({ wallets: [stash] });
const home = (page) => page.getByRole('heading', { name: 'Home' });

test('a link received while locked is dropped, and no vault screen mounts first', async ({ page }) => {
  await plantVault(page, { ledger, decoy: { ledger: aLedger({ wallets: [aWallet({ name: 'Purse' })] }) } });
  await page.addInitScript(() => {
    window.seen = new Set();
    new MutationObserver(() =>
      document.querySelectorAll('h1').forEach(({ textContent }) => window.seen.add(textContent)),
    ).observe(document, { childList: true, subtree: true });
  });
  await page.goto(`/wallets/${stash.id}`);
  await expect(emptyPad(page)).toBeVisible();
  expect(await page.evaluate(() => [...window.seen])).toEqual([]);
  await unlock(page, DECOY_CODE);
  await expect(page.getByText('Purse')).toBeVisible();
  expect(await page.evaluate(() => [...window.seen])).toEqual(['Home']);
  expect(page.url()).not.toContain(stash.id);
});

test('after five wrong codes the right one is refused until the wait ends, through Forgot, a reload and a moved clock', async ({
  page,
}) => {
  await plantVault(page, { ledger });
  await page.goto('/');
  for (const code of ['000001', '000002', '000003', '000004']) {
    await typeCode(page, code);
    await expect(page.getByText('Wrong code')).toBeVisible();
  }
  await typeCode(page, '000005');
  const waiting = page.getByRole('timer');
  await expect(waiting).toHaveText(/^Try again in 0:(30|2\d)$/);

  await button(page, 'Forgot').click();
  await button(page, 'Back').click();
  await expect(waiting).toBeVisible();
  await page.reload();
  await setVisible(page, true, 3_600_000);
  await expect(button(page, '4')).toBeDisabled();
  await typeCode(page, CODE);
  await expect(emptyPad(page)).toBeVisible();
  await expect(waiting).toBeHidden({ timeout: 40_000 });
  await unlock(page);
});

test('a wrong code shakes the pad', async ({ page }) => {
  await plantVault(page);
  await page.goto('/');
  const offsets = await page.getByTestId('code-pad').evaluateHandle((pad) => {
    const seen = new Set();
    new MutationObserver(() => seen.add(Math.sign(new DOMMatrix(pad.style.transform).e))).observe(pad, {
      attributes: true,
    });
    return seen;
  });
  for (const digit of '135792') await button(page, digit).click();
  await expect.poll(() => offsets.evaluate((seen) => seen.size)).toBeGreaterThan(1);
});

test('a shake takes away a delete dialog, a draft and the 24 words, and deletes nothing', async ({
  page,
}) => {
  await openApp(page, { ledger });
  async function shakeAway(text) {
    await expect(page.getByText(text).first()).toBeVisible();
    await shake(page);
    await expect(emptyPad(page)).toBeVisible();
    await expect(page.getByText(text)).toHaveCount(0);
    await unlock(page);
    await expect(home(page)).toBeVisible();
    await expect(button(page, /^Floorboard stash/)).toBeVisible();
  }
  await button(page, /^Floorboard stash/).click();
  await button(page, /^Delete/).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await shakeAway('Cancel');

  await button(page, 'Add wallet').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Half typed');
  await shakeAway('New wallet');

  await openTab(page, 'Settings');
  await button(page, /^Codes and recovery/).click();
  await typeCode(page, CODE);
  await button(page, /^View the Recovery Code/).click();
  await shownWords(page);
  await shakeAway('Anyone with these 24 words');
});

test('the cover goes up in the background, and over 30 s away locks', async ({ page }) => {
  await openApp(page, { ledger });
  await setVisible(page, false);
  await expect(page.getByTestId('cover')).toBeVisible();
  await setVisible(page, true, 5000);
  await expect(page.getByTestId('cover')).toBeHidden();
  await expect(home(page)).toBeVisible();
  for (const skip of [31_000, -60_000]) {
    await setVisible(page, false);
    await setVisible(page, true, skip);
    await unlock(page);
  }
});

test('the browser’s Back button does not lead past the lock', async ({ page }) => {
  await openApp(page, { ledger });
  await button(page, /^Floorboard stash/).click();
  await button(page, 'Lock').click();
  await expect(emptyPad(page)).toBeVisible();
  await page.goBack();
  await expect(page.getByText('Floorboard stash')).toHaveCount(0);
});

test('a second tab is told so, and gets in once the first is closed', async ({ page, context }) => {
  await openApp(page, { ledger });
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Open in another tab')).toBeVisible();
  await page.close();
  await button(second, 'Retry').click();
  await unlock(second);
});

test('a minute untouched locks, once chosen, and a touch or a typed letter starts it again', async ({
  page,
}) => {
  await page.clock.install();
  await openApp(page, { ledger });
  await openTab(page, 'Settings');
  await button(page, 'Auto-lock, 30 s away, or 5 min untouched').click();
  await page.getByRole('radio', { name: '1 min' }).click();
  await button(page, 'Done').click();
  await openTab(page, 'Home');
  await button(page, 'Add wallet').click();
  const name = page.getByRole('textbox', { name: 'Name' });
  const signsOfLife = [
    () => page.getByText('New wallet').click(),
    () => name.press('T'),
    () => name.fill('Tin'),
  ];
  for (const sign of signsOfLife) {
    await page.clock.fastForward(35_000);
    await sign();
  }
  await page.clock.fastForward(35_000);
  await expect(name).toHaveValue('Tin');
  await page.clock.fastForward(25_000);
  await expect(emptyPad(page)).toBeVisible();
});
