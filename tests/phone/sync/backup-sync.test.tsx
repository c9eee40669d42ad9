import { existsSync, readdirSync, truncateSync } from 'node:fs';
import { join } from 'node:path';

import { act, screen, waitFor } from 'expo-router/testing-library';

import { syncRound } from '@/features/sync/sync-round';
import { turnSyncOn } from '@/features/sync/sync.service';
import { saveTransaction } from '@/features/transactions/transactions.service';
import { saveWallet } from '@/features/wallets/wallets.service';
import { wordsOf } from '@/vault/keys/recovery-words';
import { syncLinkSchema } from '@/vault/sync-link';

import { installed, vaultOf } from '../../support/devices';
import { aLedger, anEntry, aWallet } from '../../support/ledgers';
import { emptyDatabase, startServer } from '../../support/sync-server';
import { startStandIn } from '../../support/sync-stand-in';
import { archiveOf, joined } from '../../support/transfer';
import {
  CODE,
  DECOY_CODE,
  find,
  findText,
  launch,
  newCode,
  openApp,
  plantVault,
  press,
  type,
  typeCode,
  unlock,
} from '../support/app';
import { picker } from '../support/fakes/expo-document-picker';
import { setConnected } from '../support/fakes/expo-network';
import { shared } from '../support/fakes/expo-sharing';
import { nodeFetch } from '../support/node-fetch';
import { phone } from '../support/phone';

const ledger = aLedger({ wallets: [aWallet({ name: 'Tin ☕', openingBalance: '100' })] });
const purse = aLedger({ wallets: [aWallet({ name: 'Purse', openingBalance: '7' })] });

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
  await newCode(CODE);
  await press(/^My unlock code/, 'radio');
  await press('Open my vault');
}

async function chooseDecoySource(source) {
  await press('Settings', 'tab');
  await press(/^Codes and recovery/);
  await typeCode(CODE);
  await press(/^Set a decoy code/);
  await press(source);
}

async function openAsDecoy() {
  await newCode(DECOY_CODE);
  await findText('The decoy code is set.');
  await press('Lock');
  await unlock(DECOY_CODE);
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

test('a damaged store asks for the words, and is replaced from a backup', async () => {
  const { vault, entropy } = await installed({ ledger });
  picker.choice = await archiveOf(vault);
  await plantVault({ entropy });
  truncateSync(join(phone.folder, 'store.db'), 1_000_000);
  launch();
  await findText('Something could not be read');
  await press('Use the Recovery Code');
  await type(/^Word \d+ of 24/, wordsOf(entropy).join(' '));
  await press('Continue');
  await press('Restore from a backup');
  await press('Choose the backup file');
  await finishSetup();
  await find('button', 'Tin ☕, Cash, $100.00');
  expect(readdirSync(phone.folder)).toContainEqual(expect.stringMatching(/^store\.db\.\d+\.old$/));
});

test('a decoy comes back from its own backup, and not from the real vault’s', async () => {
  const { gate, vault, entropy } = await installed({ ledger, decoy: { ledger: purse } });
  picker.choice = await archiveOf(vault);
  gate.lock();
  await gate.unlock(DECOY_CODE);
  const decoyBackup = await archiveOf(vaultOf(gate));

  await openApp({ ledger, entropy });
  await chooseDecoySource(/^Restore a decoy/);
  await press('Choose the backup file');
  await findText(/do not open this backup/);
  picker.choice = decoyBackup;
  await press('Choose the backup file');
  await openAsDecoy();
  await find('button', 'Purse, Cash, $7.00');
});

test('a decoy that another phone has synced is joined from the Codes page', async () => {
  const server = await startStandIn();
  globalThis.fetch = nodeFetch;
  try {
    const other = await installed({ ledger, decoy: { ledger: purse }, premium: true });
    const sync = (vault) => turnSyncOn(vault, server.url).then(() => syncRound(vault));
    await other.gate.withOtherVault(other.vault, sync);
    await sync(other.vault);

    await openApp({ ledger, entropy: other.entropy, premium: true });
    await chooseDecoySource(/^Join a synced decoy/);
    await type('Server address', server.url);
    await press('Join');
    await openAsDecoy();
    await find('button', 'Purse, Cash, $7.00');
    expect(screen.queryByText('Tin ☕')).toBeNull();
    await press('Lock');
  } finally {
    await server.stop();
  }
});

test('a transaction that outlived its wallet is listed outside the total, and can be moved', async () => {
  await openApp({ ledger: { ...ledger, transactions: [anEntry(aWallet(), 'in', '5')] } });
  await find('button', 'Tin ☕, Cash, $100.00');
  await press(/^Deleted wallet/);
  await press(/^Uncategorised/);
  await press('Wallet, Deleted wallet');
  await press(/^Tin/, 'radio');
  await press('Save');
  await findText('No transactions');
  await press('Back');
  await find('button', 'Tin ☕, Cash, $105.00');
  expect(screen.queryByText('Deleted wallet')).toBeNull();
});

describe('with sync on', () => {
  const [tin] = ledger.wallets;
  const ferry = anEntry(tin, 'out', '12', { note: 'Ferry' });
  const jar = aWallet({ name: 'Jar' });
  let server, network;
  beforeEach(async () => {
    server = await startStandIn();
    globalThis.fetch = network = jest.fn(nodeFetch);
  });
  afterEach(() => server.stop());

  const openSynced = (link = {}) => {
    const cursors = { pulledVersion: 0, seenVersion: 0, pushedUpTo: 0, resendUpTo: 0 };
    const syncLink = syncLinkSchema.parse({
      address: server.url,
      epoch: null,
      history: '',
      listed: false,
      ...cursors,
      ...link,
    });
    return openApp({
      ledger: { ...ledger, wallets: [tin, jar], transactions: [ferry] },
      premium: true,
      preferences: { syncOn: true, syncLink },
    });
  };
  const reconnect = () => act(async () => [false, true].forEach(setConnected));
  const pause = (ms) => act(() => new Promise((resolve) => setTimeout(resolve, ms)));
  const untilCalls = (count) =>
    waitFor(() => expect(network.mock.calls.length).toBeGreaterThanOrEqual(count), { timeout: 30_000 });

  test('Home says that sync has stalled, and only a network that comes back cuts its wait short', async () => {
    network.mockResolvedValue({ ok: false, status: 503, headers: new Map([['retry-after', '300']]) });
    await openSynced({ pushedUpTo: 100, syncedAt: Date.now() - 86_400_000 });
    await find('button', 'Sync has stalled');
    await act(async () => setConnected(true));
    await pause(200);
    expect(network).toHaveBeenCalledTimes(1);

    network.mockImplementation(() => {
      throw new RangeError('Out of memory');
    });
    await reconnect();
    await press('Sync has stalled');
    await findText(/unexpected went wrong \(RangeError\)/);
    await press('Lock');
  });

  test('the owner erases the server’s copy', async () => {
    const { entropy } = await openSynced();
    await press('Settings', 'tab');
    await press('Sync, Up to date');
    await press(/^Erase on the server/);
    await press('Erase');
    await findText(`${server.url} now holds no copy of this vault.`);
    await expect(joined(entropy, server.url)).rejects.toThrow('no vault for these 24 words');
    await press('Lock');
  });

  test('an open form keeps the amount that another device changed, and an entry keeps its currency', async () => {
    const { entropy } = await openSynced();
    await untilCalls(5);
    const { vault: other } = await joined(entropy, server.url);
    await press(/^Tin ☕, Cash/);
    await press(/Ferry/);
    await type('Note', 'Night ferry');
    await saveTransaction(other, { amount: '15' }, ferry.id);
    const { vault: third } = await joined(entropy, server.url);
    await saveWallet(other, { currency: 'JPY' }, jar.id);
    await saveTransaction(third, { walletId: jar.id, direction: 'in', amount: '12.50' });
    for (const vault of [other, third]) await syncRound(vault);
    network.mockClear();
    await reconnect();
    await untilCalls(1);
    await pause(500);
    await press('Save');
    await find('button', /Night ferry/);
    await press('Back');
    await find('button', 'Tin ☕, Cash, $85.00');
    await press(/^Deleted wallet/);
    await find('button', /\$12\.50/);
    await press('Lock');
  });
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

    await act(async () => setConnected(false));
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
