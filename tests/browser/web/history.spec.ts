import { expect, test } from '@playwright/test';

import { aLedger, aWallet } from '../../support/ledgers';
import { button, emptyPad, openApp, openTab, unlock } from '../support/app';
import { plantVault } from '../support/seed';

const ledger = aLedger({ wallets: [aWallet({ name: 'Floorboard stash' })] });
const heading = (page, name) => page.getByRole('heading', { name, exact: true });

/** Presses the browser's Back, and waits until the app stands ready for the next. */
async function pressBack(page) {
  await page.goBack();
  await page.waitForFunction(() => history.state);
}

/** All that the tab remembers. */
async function historyOf(page) {
  const devtools = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await devtools.send('Page.getNavigationHistory');
  return {
    currentIndex,
    entries: entries.map(({ url, title }) => [url, title]),
    stored: await page.evaluate(() => [history.state, { ...sessionStorage }]),
  };
}

test('the history is the same whatever was opened, and Back goes through screens, tabs and out', async ({
  page,
  baseURL,
}) => {
  await plantVault(page, { ledger });
  await page.goto('about:blank');
  await page.goto('/');
  await unlock(page);
  const atFirst = await historyOf(page);
  const entry = [`${baseURL}/`, 'Alcove'];
  expect(atFirst.entries.slice(-3)).toEqual([['about:blank', ''], entry, entry]);
  const addresses = new Set();
  page.on('framenavigated', (frame) => addresses.add(frame.url()));

  await button(page, /^Floorboard stash/).click();
  await button(page, 'Edit').click();
  await expect(heading(page, 'Edit wallet')).toBeVisible();
  expect(await historyOf(page)).toEqual(atFirst);
  await pressBack(page);
  await expect(heading(page, 'Floorboard stash')).toBeVisible();
  await pressBack(page);
  await openTab(page, 'Reports');
  await pressBack(page);
  await expect(heading(page, 'Home')).toBeVisible();

  await button(page, /^Floorboard stash/).click();
  await button(page, 'Lock').click();
  await expect(emptyPad(page)).toBeVisible();
  expect(await historyOf(page)).toEqual(atFirst);
  expect([...addresses]).toEqual([`${baseURL}/`]);
  await page.evaluate(() => history.back());
  await expect(page).toHaveURL('about:blank');
});

test('Back asks before it drops what was typed in a form or a sheet', async ({ page }) => {
  await openApp(page, { ledger });
  const question = heading(page, 'Discard your changes?');
  await button(page, /^Floorboard stash/).click();
  for (const opener of ['Add transaction', 'Set balance']) {
    await button(page, opener).click();
    const amount = page.getByRole('textbox').first();
    await amount.fill('12');
    await pressBack(page);
    await expect(question).toBeVisible();
    await pressBack(page);
    await expect(question).toBeHidden();
    await expect(amount).toHaveValue(/^12/);
    await pressBack(page);
    await button(page, 'Discard').click();
    await expect(heading(page, 'Floorboard stash')).toBeVisible();
  }
});

test('Back goes one step back in first run, also after a reload', async ({ page }) => {
  await page.goto('/');
  for (let launch = 0; launch < 2; launch++) {
    await button(page, 'Restore from a backup').click();
    await expect(button(page, 'Create a vault')).toBeHidden();
    await pressBack(page);
    await expect(button(page, 'Create a vault')).toBeVisible();
    await page.reload();
  }
});
