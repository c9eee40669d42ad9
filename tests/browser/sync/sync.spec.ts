import { expect, test } from '@playwright/test';

import { syncRound } from '@/features/sync/sync-round';
import { turnSyncOn } from '@/features/sync/sync.service';
import { saveWallet } from '@/features/wallets/wallets.service';

import { wireClient } from '../../support/sync-server';
import { startStandIn } from '../../support/sync-stand-in';
import { button, DECOY_CODE, openApp, openTab, unlock } from '../support/app';
import { openSetting } from '../support/transfer';

let server;
test.beforeEach(async () => (server = await startStandIn()));
test.afterEach(() => server.stop());

const heading = (page, name) => page.getByRole('heading', { name });

test('a failing server is retried unasked, and a refusal pauses sync until the owner asks again', async ({
  page,
}) => {
  await openApp(page, { premium: true });
  await openSetting(page, 'Sync');
  const address = page.getByRole('textbox', { name: 'Server address' });
  await address.fill('http://sync.example.com');
  await button(page, 'Turn on sync').click();
  await expect(page.getByRole('alert')).toContainText('https://');

  server.behave({ status: 503 });
  await address.fill(` ${server.url}/`);
  await button(page, 'Turn on sync').click();
  await expect(heading(page, 'Waiting to try again')).toBeVisible();
  server.behave({ status: 401 });
  await expect(heading(page, 'Paused by the server')).toBeVisible();

  server.behave();
  server.requests.length = 0;
  await page.context().setOffline(true);
  await page.context().setOffline(false);
  await button(page, 'Back').click();
  await button(page, /^Sync, Sync pending/).click();
  expect(server.requests).toEqual([]);
  await button(page, 'Sync now').click();
  await expect(heading(page, 'Up to date')).toBeVisible();
  await page.getByRole('switch', { name: /^Sync this device/ }).click();
  await expect(address).toHaveValue(server.url);
});

test('the owner erases the server’s copy, and a vault erased from elsewhere pauses until asked', async ({
  page,
}) => {
  let wire;
  await openApp(page, {
    premium: true,
    async prepare({ vault }) {
      wire = wireClient(server.url, vault.keys.vaultId);
      await turnSyncOn(vault, server.url);
      await syncRound(vault);
      await wire.erase();
    },
  });
  await button(page, 'Sync needs a look').click();
  await expect(heading(page, 'Erased on the server')).toBeVisible();
  await button(page, 'Send everything again').click();
  await expect(heading(page, 'Up to date')).toBeVisible();
  expect(await wire.pullAll()).not.toEqual([]);

  await button(page, /^Erase on the server/).click();
  server.behave({ status: 503 });
  await button(page, 'Erase').click();
  await expect(page.getByRole('alert')).toContainText('busy or out of order');
  server.behave();
  await button(page, 'Erase').click();
  await expect(page.getByText(`${server.url} now holds no copy of this vault.`)).toBeVisible();
  await expect(wire.pull(0)).rejects.toThrow('410 erased');
});

test('the decoy shows and sends nothing of the real vault’s queue, server or backup date', async ({
  page,
}) => {
  server.behave({ status: 503 });
  await openApp(page, {
    premium: true,
    decoy: {},
    code: DECOY_CODE,
    preferences: { lastBackupAt: Date.now() },
    async prepare({ vault }) {
      await turnSyncOn(vault, server.url);
      await saveWallet(vault, {
        name: 'Tin',
        type: 'cash',
        currency: 'USD',
        openingBalance: '1',
        unitNote: null,
      });
    },
  });
  await expect(page.getByText('Add your first wallet')).toBeVisible();
  await openTab(page, 'Settings');
  await expect(button(page, 'Backup, Never exported')).toBeVisible();
  await button(page, 'Sync, Off').click();
  await expect(page.getByRole('textbox', { name: 'Server address' })).toHaveValue(new URL(page.url()).origin);
  await expect(page.getByText(/Sync pending/)).toHaveCount(0);
  expect(server.requests).toEqual([]);

  await button(page, 'Lock').click();
  await unlock(page);
  await expect(button(page, /^Sync pending/)).toBeVisible();
});
