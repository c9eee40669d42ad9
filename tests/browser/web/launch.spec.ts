import { chromium, expect, test } from '@playwright/test';

import { aLedger, aWallet } from '../../support/ledgers';
import { button, DECOY_CODE, openApp, unlock } from '../support/app';

const DAY_MS = 86_400_000;

test('something shows before the app has arrived, and the first screen takes under 1 MB', async ({
  page,
}) => {
  const sizes = [];
  page.on('requestfinished', (request) => sizes.push(request.sizes()));
  await page.route('**/entry-*.js', async (route) => {
    await expect(page.getByRole('img', { name: 'Starting' })).toBeVisible();
    await route.continue();
  });
  await page.goto('/');
  await expect(button(page, 'Create a vault')).toBeVisible();
  const bytes = (await Promise.all(sizes)).reduce((sum, { responseBodySize }) => sum + responseBodySize, 0);
  expect(bytes).toBeGreaterThan(100_000);
  expect(bytes).toBeLessThan(1_000_000);
});

test('over plain HTTP away from localhost it says that HTTPS is needed', async ({
  launchOptions,
  baseURL,
}) => {
  const args = [...launchOptions.args, '--no-proxy-server', '--host-resolver-rules=MAP * 127.0.0.1'];
  const browser = await chromium.launch({ ...launchOptions, args });
  try {
    const page = await browser.newPage();
    await page.goto(baseURL.replace('127.0.0.1', 'home.test'));
    await expect(page.locator('body')).toHaveText(/^HTTPS is needed[^]*localhost\.$/, { useInnerText: true });
  } finally {
    await browser.close();
  }
});

test('where persistent storage is refused, each vault without a recent backup is urged to make one', async ({
  page,
}) => {
  const answerPersist = (granted) =>
    page.addInitScript((answer) => (navigator.storage.persist = async () => answer), granted);
  const warning = button(page, /may erase the vault/);
  const backedUp = (days) => ({
    ledger: aLedger({ wallets: [aWallet({ name: 'Purse' })] }),
    preferences: { lastBackupAt: Date.now() - days * DAY_MS },
  });
  async function expectNoWarning() {
    await expect(button(page, /^Purse/)).toBeVisible();
    await expect(warning).toBeHidden();
  }

  await answerPersist(false);
  await openApp(page, { ...backedUp(2), decoy: backedUp(40) });
  await expectNoWarning();
  await button(page, 'Lock').click();
  await unlock(page, DECOY_CODE);
  await warning.click();
  await expect(button(page, 'Export a backup')).toBeVisible();

  await answerPersist(true);
  await page.reload();
  await unlock(page, DECOY_CODE);
  await expectNoWarning();
});
