import { act, screen } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';

import { thisDevice } from '@/platform/device';
import { wordsOf } from '@/vault/keys/recovery-words';
import { closeFiles, openFiles } from '@/vault/storage/vault-files';

import { install } from '../../../scripts/support/install-ledger';
import { ruinPage, withCells } from '../../node/vault/support/cells';
import { aLedger, aWallet } from '../../support/ledgers';
import {
  CODE,
  DECOY_CODE,
  find,
  findText,
  launch,
  newCode,
  plantVault,
  press,
  type,
  typeCode,
  unlock,
} from '../support/app';
import { undecryptable } from '../support/fakes/expo-secure-store';
import { nativeBlobs } from '../support/fakes/expo-sqlite';
import { phone } from '../support/phone';

const named = (name) => aLedger({ wallets: [aWallet({ name })] });
const both = { ledger: named('Tin'), decoy: { ledger: named('Purse') } };

async function enterWords(entropy) {
  await type(/^Word \d+ of 24/, wordsOf(entropy).join(' '));
  await press('Continue');
}

afterEach(() => undecryptable.clear());

test('when the Keystore throws, the words open the vault, and the codes are replaced only if the owner asks', async () => {
  const { entropy } = await plantVault(both);
  const slots = await phone.disk.keychain.get('slots');
  undecryptable.add('slots');
  launch();
  await press('Use the Recovery Code');
  await enterWords(entropy);
  await press('Open without a code this time');
  await find('button', /^Tin/);
  expect(await phone.disk.keychain.get('slots')).toBe(slots);

  await press('Lock');
  await press('Forgot');
  await enterWords(entropy);
  await press('Set a new code');
  await newCode(CODE);
  await findText(/^Your decoy’s data is kept too/);
  await newCode(DECOY_CODE);
  await press('Lock');
  await unlock(DECOY_CODE);
  await find('button', /^Purse/);
});

test('both vaults are repaired from a file with ruined pages', async () => {
  const { entropy } = await plantVault(both);
  for (const slot of [0, 1]) ruinPage(phone.folder, slot, 1);
  launch();
  await typeCode(CODE);
  await press('Use the Recovery Code');
  await enterWords(entropy);
  for (const name of ['vault', 'decoy']) {
    await findText(`Part of your ${name} is damaged`);
    await press('Repair');
    await press('Erase it and repair');
  }
  await newCode(CODE);
  await find('button', /^Tin/);
});

test('a damaged decoy raises Home’s prompt, which says how to repair it', async () => {
  const { gate, vault } = await install(phone.disk, both);
  await gate.stop();
  withCells(phone.folder, 'store.db', ({ all, set }) => set(1 - vault.slot, 1, all(vault.slot)[1]));
  launch();
  await unlock();
  await press('Practise now');
  await typeCode(DECOY_CODE);
  await findText(/damaged.*choose Forgot/);
});

test('Android’s Back on the backup step returns to the words', async () => {
  const handlers = new Set();
  const listening = jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  launch();
  await press('Restore from a backup');
  await enterWords(new Uint8Array(32));
  await findText('Find your backup');
  // The newest is asked first, and the app is left if none answers true.
  await act(async () => expect([...handlers].reverse().some((handler) => handler())).toBe(true));
  listening.mockRestore();
  await findText('Enter the 24 words of the vault, in order.');
  expect(screen.queryByText('Find your backup')).toBeNull();
});

test('reading a whole slot holds at most 4 MiB of blobs in native memory', async () => {
  await plantVault();
  const files = await openFiles(thisDevice());
  nativeBlobs.peak = 0;
  const lengths = await files.blocks.read(0, 0, files.blocks.count, async (cell) => cell.length);
  await closeFiles(files);
  expect(lengths.reduce((sum, length) => sum + length)).toBeGreaterThan(16_000_000);
  expect(nativeBlobs.peak).toBeLessThanOrEqual(4 * 2 ** 20);
});
