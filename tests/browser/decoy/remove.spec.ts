import { expect, test } from '@playwright/test';

import { syncRound } from '@/features/sync/sync-round';
import { turnSyncOn } from '@/features/sync/sync.service';

import { wireClient } from '../../support/sync-server';
import { startStandIn } from '../../support/sync-stand-in';
import { button, CODE, openApp, openTab, typeCode } from '../support/app';

let server;
test.beforeEach(async () => (server = await startStandIn()));
test.afterEach(() => server.stop());

test('a synced decoy is erased on its server as it is removed, and stays if the server fails', async ({
  page,
}) => {
  let wire;
  const prepare = ({ gate, vault }) =>
    gate.withOtherVault(vault, async (decoy) => {
      wire = wireClient(server.url, decoy.keys.vaultId);
      await turnSyncOn(decoy, server.url);
      await syncRound(decoy);
    });
  await openApp(page, { premium: true, decoy: {}, prepare });
  expect(await wire.pullAll()).not.toEqual([]);
  await openTab(page, 'Settings');
  await button(page, /^Codes and recovery/).click();
  await typeCode(page, CODE);
  await button(page, /^Remove the decoy/).click();

  server.behave({ status: 503 });
  await button(page, 'Remove, and erase on the server').click();
  await expect(page.getByRole('alertdialog').getByRole('alert')).toContainText('server');
  server.behave();
  await button(page, 'Remove, and erase on the server').click();
  await expect(button(page, /^Set a decoy code/)).toBeVisible();
  await expect(wire.pull(0)).rejects.toThrow('410 erased');
});
