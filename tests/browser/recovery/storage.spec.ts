import { expect, test } from '@playwright/test';

import { aLedger, aWallet } from '../../support/ledgers';
import { button, emptyPad, openTab, unlock } from '../support/app';
import { firstRun } from '../support/first-run';
import { plantVault } from '../support/seed';

/** Runs in the page: which of the texts are in OPFS, IndexedDB, web storage or cookies, and how many bytes were searched. */
async function searchStorage(texts) {
  const stored = [
    JSON.stringify([{ ...localStorage }, { ...sessionStorage }, document.cookie, await caches.keys()]),
  ];
  const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  for (const { name } of await indexedDB.databases()) {
    const db = await done(indexedDB.open(name));
    for (const store of db.objectStoreNames)
      stored.push(JSON.stringify(await done(db.transaction(store).objectStore(store).getAll())));
  }
  async function read(folder) {
    for await (const entry of folder.values()) {
      if (entry.kind === 'directory') await read(entry);
      else stored.push(new TextDecoder('latin1').decode(await (await entry.getFile()).arrayBuffer()));
    }
  }
  await read(await navigator.storage.getDirectory());
  return {
    found: texts.filter((text) => stored.some((bytes) => bytes.includes(text))),
    size: stored.join('').length,
  };
}

test('after real use nothing readable is stored, no other origin is reached, and a reload finds it all', async ({
  page,
  baseURL,
}) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  const words = await firstRun(page);
  await button(page, 'Add wallet').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Under the floorboards');
  await page.getByRole('textbox', { name: 'Opening balance' }).fill('73914.62');
  await button(page, 'Save').click();

  // Enough to make the database outgrow the image that it was loaded from, which unpatched expo-sqlite cannot survive.
  const note = `deposit for the flat ${'財'.repeat(170)}`;
  for (let count = 0; count < 30; count++) {
    await button(page, 'Add transaction').click();
    await page.getByRole('textbox', { name: 'Amount' }).fill('1821.37');
    await page.getByRole('textbox', { name: 'Note' }).fill(note);
    await button(page, 'Save').click();
    await expect(button(page, 'Save')).toBeHidden();
  }
  await page.reload();
  await unlock(page);
  await expect(button(page, 'Under the floorboards, Cash, $19,273.52')).toBeVisible();

  const { found, size } = await page.evaluate(searchStorage, [
    'floorboards',
    'deposit',
    '73914.62',
    '1821.37',
    'Groceries',
    words.slice(0, 2).join(' '),
    'CREATE TABLE cells_0',
  ]);
  expect(found).toEqual(['CREATE TABLE cells_0']);
  expect(size).toBeGreaterThan(40_000_000);
  expect([...origins]).toEqual([baseURL]);
});

test('with slow storage, the cover shows until the pad does, and Home starts masked', async ({ page }) => {
  await plantVault(page, {
    ledger: aLedger({ wallets: [aWallet({ openingBalance: '7391.46' })] }),
    preferences: { hideNumbers: true },
  });
  await page.addInitScript(() => {
    const { getDirectory } = navigator.storage;
    const ready = new Promise((resolve) => (window.letStorageAnswer = resolve));
    navigator.storage.getDirectory = () => ready.then(() => getDirectory.call(navigator.storage));
    window.shown = '';
    new MutationObserver(
      () => (window.shown += document.querySelector('#root')?.textContent.trim() ?? ''),
    ).observe(document, { childList: true, subtree: true, characterData: true });
  });
  await page.goto('/');
  await expect(page.getByTestId('cover')).toBeVisible();
  await page.waitForTimeout(2000);
  expect(await page.evaluate(() => window.shown)).toBe('');
  await page.evaluate(() => window.letStorageAnswer());
  await expect(emptyPad(page)).toBeVisible();
  await unlock(page);
  await expect(button(page, 'Cash, Cash, hidden')).toBeVisible();
  expect(await page.evaluate(() => window.shown)).not.toContain('391');
});

test('a date saved as 1 March in Auckland is 1 March, and in March’s report, in Honolulu', async ({
  page,
  context,
}) => {
  const devtools = await context.newCDPSession(page);
  async function arriveIn(timezoneId) {
    await devtools.send('Emulation.setTimezoneOverride', { timezoneId });
    await page.goto('/');
    await unlock(page);
  }
  await plantVault(page, { ledger: aLedger({ wallets: [aWallet()] }), premium: true });
  await page.clock.setFixedTime(new Date('2027-02-28T11:30:00Z'));
  await arriveIn('Pacific/Auckland');
  await button(page, 'Add transaction').click();
  await expect(page.getByRole('textbox', { name: 'Date' })).toHaveValue('2027-03-01');
  await page.getByRole('textbox', { name: 'Amount' }).fill('40');
  await button(page, 'Save').click();
  await expect(button(page, /^Cash.*40\.00/)).toBeVisible();

  await page.clock.setFixedTime(new Date('2027-03-10T12:00:00Z'));
  await arriveIn('Pacific/Honolulu');
  await openTab(page, 'Reports');
  await button(page, /^Period,/).click();
  await page.getByRole('radio', { name: 'This month' }).click();
  await button(page, /^Spending, \$40\.00/)
    .first()
    .click();
  await expect(page.getByRole('heading', { name: /^Mon 1 Mar/ })).toBeVisible();
});
