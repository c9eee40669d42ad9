import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { act, screen, waitFor } from 'expo-router/testing-library';

import { wordsOf } from '@/vault/recovery-words';

import { aLedger, aWallet } from '../support/ledgers';
import { emptyDatabase, startServer } from '../support/sync-server';
import { CODE, find, findText, launch, openApp, press, type, typeCode } from './support/app';
import { picker } from './support/fakes/expo-document-picker';
import { setConnected } from './support/fakes/expo-network';
import { shared } from './support/fakes/expo-sharing';
import { nodeFetch } from './support/node-fetch';
import { phone } from './support/phone';

const ledger = aLedger({ wallets: [aWallet({ name: 'Tin ☕', openingBalance: '100' })] });

async function startOnBlankPhone(how, entropy) {
  await press('Lock');
  await act(async () => screen.unmount());
  phone.wipe();
  launch();
  await press(how);
  await type(/^Word \d+ of 24/, wordsOf(entropy).join(' '));
  await press('Continue');
}

async function finishSetup() {
  await typeCode(CODE);
  await findText('Enter the same six digits again.');
  await typeCode(CODE);
  await press(/^My unlock code/, 'radio');
  await press('Open my vault');
}

test('a backup goes to the share sheet, and restores on a blank phone through the picker', async () => {
  const { entropy } = await openApp({ ledger });
  await press('Settings', 'tab');
  await press('Backup, Never exported');
  await press('Export a backup');
  await findText('Backup made and checked');
  const [{ bytes }] = shared;
  await press('Lock');
  expect(existsSync(join(phone.folder, 'cache', 'Scratch'))).toBe(false);
  await typeCode(CODE);

  await startOnBlankPhone('Restore from a backup', entropy);
  picker.choice = bytes.subarray(0, bytes.length >> 1);
  await press('Choose the backup file');
  await findText(/cut short/);
  expect(readdirSync(join(phone.folder, 'cache', 'DocumentPicker'))).toEqual([]);
  picker.choice = bytes;
  await press('Choose the backup file');
  await finishSetup();
  await find('button', 'Tin ☕, Cash, $100.00');
});

test('11. Offline sync: a transaction made in airplane mode is pending, and then reaches another phone', async () => {
  const database = await emptyDatabase('sqlite');
  const server = await startServer(database.env);
  const network = jest.fn(nodeFetch);
  globalThis.fetch = network;
  try {
    const { entropy } = await openApp({ ledger, premium: true });
    await press('Settings', 'tab');
    await press('Sync, Off');
    await type('Server address', server.url);
    await press('Turn on sync');
    await findText('Up to date');
    await press('Back');
    await press('Home', 'tab');

    network.mockRejectedValue(new TypeError('Network request failed'));
    await press('Add transaction');
    await type('Amount', '12');
    await press('Save');
    await find('button', 'Sync pending (1)');
    network.mockImplementation(nodeFetch);
    await act(async () => setConnected(true));
    await waitFor(() => expect(screen.queryByText('Sync pending (1)')).toBeNull(), { timeout: 30_000 });

    await startOnBlankPhone('Join a synced vault', entropy);
    await press(/^Buy Premium/);
    await findText('Find your vault');
    await type('Server address', server.url);
    await press('Join');
    await finishSetup();
    await find('button', 'Tin ☕, Cash, $88.00');
    await press('Lock');
  } finally {
    await server.stop();
    await database.drop();
  }
});
