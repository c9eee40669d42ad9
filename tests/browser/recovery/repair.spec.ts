import { randomBytes } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { writeArchive } from '@/features/backup/export.service';

import { memoryFile } from '../../../scripts/support/memory-file';
import { ruinPage } from '../../node/vault/support/cells';
import { aLedger, aWallet } from '../../support/ledgers';
import { button, CODE, DECOY_CODE, openTab, typeCode, unlock } from '../support/app';
import { enterWords, finishRestore, newCode, startRestore } from '../support/first-run';
import { plantVault } from '../support/seed';
import { chooseFile } from '../support/transfer';

const RESTORE = 'Restore from a backup';
const named = (name) => aLedger({ wallets: [aWallet({ name })] });

/** Plants a vault with a photo and a decoy, after `spoil` has had its block file. Returns the words and a backup. */
async function plantSpoiled(page, spoil) {
  const file = memoryFile();
  async function prepare({ gate, vault }) {
    const photo = { record: 'photo', id: vault.newId(), kind: 'receipt', cipherFile: '', createdAt: 1 };
    await vault.write(() => [{ ...photo, image: randomBytes(9000) }]);
    await writeArchive(vault, file);
    const [[, , path]] = await vault.files.blocks.connection.rows('PRAGMA database_list');
    await gate.stop();
    spoil(path, vault.slot);
  }
  const { entropy } = await plantVault(page, {
    ledger: named('Tin'),
    decoy: { ledger: named('Purse') },
    prepare,
  });
  return { entropy, backup: { name: 'file', mimeType: 'application/octet-stream', buffer: file.bytes() } };
}

const expectAccessible = async (page) =>
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);

test('a vault with a ruined page is offered a repair, or replaced from a backup, and the decoy stays', async ({
  page,
}) => {
  const { entropy, backup } = await plantSpoiled(page, (path, slot) => ruinPage(dirname(path), slot, 1));
  await page.goto('/');
  await typeCode(page, CODE);
  await button(page, 'Use the Recovery Code').click();
  await enterWords(page, entropy);
  await expect(page.getByText(/^Nothing is lost/)).toBeVisible();
  await expectAccessible(page);
  await button(page, RESTORE).click();
  await chooseFile(page, backup);
  await expect(page.getByText('Your decoy is not touched.')).toBeVisible();
  await button(page, 'Erase and replace').click();
  await newCode(page, CODE);
  await expect(button(page, /^Tin/)).toBeVisible();
  await page.reload();
  await unlock(page, DECOY_CODE);
  await expect(button(page, /^Purse/)).toBeVisible();
});

test('files that are no longer databases are set aside until the owner erases them', async ({ page }) => {
  const { entropy, backup } = await plantSpoiled(page, (path) => writeFileSync(path, randomBytes(100_000)));
  const oldFiles = () =>
    page.evaluate(async () =>
      (await Array.fromAsync((await navigator.storage.getDirectory()).keys())).filter((name) =>
        name.includes('.old'),
      ),
    );
  await startRestore(page, 'Use the Recovery Code', entropy);
  await button(page, RESTORE).click();
  await chooseFile(page, backup);
  await finishRestore(page);
  expect(await oldFiles()).toHaveLength(2);
  await openTab(page, 'Settings');
  await button(page, /^Codes and recovery/).click();
  await typeCode(page, CODE);
  await button(page, 'Erase them').click();
  await button(page, 'Erase').click();
  await expect(page.getByText('Damaged files were set aside')).toBeHidden();
  expect(await oldFiles()).toEqual([]);
});

test('a restore without enough space says how much it needs, leaves nothing, and works with that much', async ({
  page,
  playwright,
  launchOptions,
  baseURL,
}) => {
  const { entropy, backup } = await plantSpoiled(page, () => {});
  // Only a profile on disk reserves space ahead.
  const profile = await playwright.chromium.launchPersistentContext(
    test.info().outputPath('profile'),
    launchOptions,
  );
  const blank = await profile.newPage();
  const devtools = await profile.newCDPSession(blank);
  const allow = (megabytes) =>
    devtools.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: megabytes * 1e6 });
  await startRestore(blank, RESTORE, entropy);
  await allow(95);
  await chooseFile(blank, backup);
  await newCode(blank, CODE);
  await blank.getByRole('radio', { name: /^My unlock code/ }).click();
  await button(blank, 'Open my vault').click();
  const refusal = blank.getByRole('alert');
  await expect(refusal).toContainText(/needs about \d+\sMB of free space/);
  await expect
    .poll(async () => (await devtools.send('Storage.getUsageAndQuota', { origin: baseURL })).usage)
    .toBeLessThan(10e6);

  await allow(Number(/\d+/.exec(await refusal.innerText())[0]));
  await button(blank, 'Open my vault').click();
  await expect(button(blank, /^Tin/)).toBeVisible();
  await profile.close();
});
