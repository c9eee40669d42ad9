import { expect, test as withOwnServer } from '@playwright/test';

import { aLedger, aWallet } from '../../support/ledgers';
import { button, emptyPad, openTab, unlock } from '../support/app';
import { plantVault } from '../support/seed';
import { openSetting, total, turnOnSync } from '../support/transfer';
import { test } from './static-host';

const NAME = 'Заначка Ταμείο Tiền';
const ledger = aLedger({ wallets: [aWallet({ name: NAME })] });

withOwnServer.use({ serviceWorkers: 'allow' });

async function install(page, seed = {}) {
  await plantVault(page, { ledger, ...seed });
  await page.goto('./');
  await expect(emptyPad(page)).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}

const cached = (page) =>
  page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    return (await Promise.all(stores.map((store) => store.keys()))).flat().map(({ url }) => url);
  });

test('from a sub-path of a plain host, it opens with the host gone, and use leaves the cache as it was', async ({
  page,
  host,
}) => {
  await install(page);
  const before = await cached(page);
  host.stop();
  const failed = [];
  page.context().on('requestfailed', (request) => failed.push(request.url()));

  await page.reload();
  const wholeFont = page.waitForResponse(/whole\.woff2/);
  await unlock(page);
  expect((await wholeFont).ok()).toBe(true);
  await button(page, 'Add transaction').click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('12');
  await page.getByRole('radio', { name: 'In', exact: true }).click();
  await button(page, 'Save').click();
  await expect(total(page)).toContainText('$12.00');
  await openSetting(page, 'Import');
  await expect(button(page, /^Choose/)).toBeVisible();

  expect(failed).toEqual([]);
  expect(await cached(page)).toEqual(before);
});

withOwnServer('sync is never cached', async ({ page }) => {
  await install(page, { premium: true });
  const before = await cached(page);
  await unlock(page);
  const pull = page.waitForResponse(/sync\/pull/);
  await turnOnSync(page);
  expect((await pull).fromServiceWorker()).toBe(false);
  expect(await cached(page)).toEqual(before);
});

test('an update waits for the lock, whatever a second tab does, and never interrupts a code', async ({
  page,
  context,
  host,
}) => {
  await install(page);
  const edition = page.locator('html');
  async function publish(name) {
    host.edits['index.html'] = (html) => html.replace('<html', `<html id="${name}"`);
    host.edits['sw.js'] = (code) => code.replace(/(url:"index.html",revision:")\w+/, `$1${name}`);
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    await expect.poll(waiting).toBe(true);
  }
  const waiting = () => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting !== null);

  await unlock(page);
  await publish('second');
  const other = await context.newPage();
  await other.goto('./');
  await expect(other.getByText('Open in another tab')).toBeVisible();
  await other.close();
  await openTab(page, 'Reports');
  expect(await waiting()).toBe(true);
  await button(page, 'Lock').click();
  await expect(edition).toHaveId('second');

  await button(page, '1').click();
  await publish('third');
  await page.keyboard.press('Backspace');
  await unlock(page);
  await expect(page.getByText(NAME)).toBeVisible();
  await expect(edition).toHaveId('second');
  await page.reload();
  await expect(edition).toHaveId('third');
});

test('it can be installed, under the name and picture of its disguise', async ({ page }) => {
  await install(page);
  const devtools = await page.context().newCDPSession(page);
  await unlock(page);
  await openSetting(page, 'App icon');
  await page.getByRole('radio', { name: 'Notes' }).click();
  await expect(page).toHaveTitle('Notes');

  const { url, data, errors } = await devtools.send('Page.getAppManifest');
  const manifest = JSON.parse(data);
  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({ name: 'Notes', display: 'standalone' });
  expect(new URL(manifest.start_url, url).href).toBe(page.url());
  for (const { src } of manifest.icons) {
    expect(src).toMatch(/^notes/);
    await expect(await page.request.get(new URL(src, url).href)).toBeOK();
  }
});
