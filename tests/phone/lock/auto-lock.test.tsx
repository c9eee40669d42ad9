import { existsSync } from 'node:fs';

import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { handOver } from '@/platform/files/hand-over';
import { wordsOf } from '@/vault/keys/recovery-words';

import { installed, vaultOf } from '../../support/devices';
import { aLedger, aWallet } from '../../support/ledgers';
import { archiveOf } from '../../support/transfer';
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
import { moveApp } from '../support/app-state';
import { dateDialog } from '../support/fakes/date-picker';
import { picker } from '../support/fakes/expo-document-picker';
import { shared, shareSheet } from '../support/fakes/expo-sharing';
import { phone } from '../support/phone';

const MINUTE = 60_000;
const named = (name) => aLedger({ wallets: [aWallet({ name })] });
const ledger = named('Floorboard stash');

const locked = () => find('button', 'Forgot');
const anywhere = (text) => screen.queryAllByText(text, { includeHiddenElements: true });
const shownWords = () => screen.getAllByRole('img').map(({ props }) => props['aria-label']);

async function stayAway(ms, meanwhile = () => {}) {
  await moveApp('background');
  phone.slept += ms;
  await act(async () => meanwhile());
  await moveApp('active');
}

const { now } = Date;
afterEach(() => (Date.now = now));

async function leaveUntouched(ms) {
  const before = Date.now;
  Date.now = () => before() + ms;
  await act(() => new Promise((resolve) => setTimeout(resolve, 1100)));
}

/** Opens the picker or share sheet. Returns the function that answers it. */
async function openSystemSheet(sheet, open) {
  let answer;
  sheet.choice = new Promise((resolve) => (answer = resolve));
  await open();
  await waitFor(() => expect(sheet.open).toBe(true), { timeout: 30_000 });
  return answer;
}

test('five idle minutes lock, typing and long work are not idleness, and "at once" locks on leaving', async () => {
  await openApp({ ledger, premium: true });
  await press('Add wallet');
  await leaveUntouched(4 * MINUTE);
  fireEvent(screen.getByLabelText('Name'), 'change', { nativeEvent: { text: 'T' } });
  await leaveUntouched(4 * MINUTE);
  expect(screen.getByLabelText('Name')).toBeOnTheScreen();
  await leaveUntouched(MINUTE);
  await unlock();

  await press('Settings', 'tab');
  await press(/^Codes and recovery/);
  await typeCode(CODE);
  await press(/^Set a decoy code/);
  await press(/^Join a synced decoy/);
  const silentServer = jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(
      (_url, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
    );
  await type('Server address', 'https://sync.example');
  await press('Join');
  await waitFor(() => expect(silentServer).toHaveBeenCalled(), { timeout: 30_000 });
  await leaveUntouched(20 * MINUTE);
  expect(screen.getByRole('button', { name: 'Join' })).toBeBusy();
  await press('Lock');
  silentServer.mockRestore();

  await unlock();
  await press('Settings', 'tab');
  await press(/^Auto-lock/);
  await press('At once', 'radio');
  await moveApp('inactive', 'active');
  expect(screen.getByRole('radio', { name: 'At once' })).toBeChecked();
  await moveApp('background');
  expect(anywhere('Auto-lock')).toEqual([]);
  await moveApp('active');
  await locked();
});

test('a lock takes the date picker with it, and spares a file that is being shared until the next unlock', async () => {
  await openApp({ ledger });
  const calendarShows = () =>
    Platform.OS === 'android' ? dateDialog.answer !== null : anywhere('Done').length > 0;
  await press('Add transaction');
  await press(/^Date, /);
  expect(calendarShows()).toBe(true);
  await stayAway(MINUTE);
  await locked();
  expect(calendarShows()).toBe(false);

  await unlock();
  const ways = {
    Backup: () => press('Export a backup'),
    Export: () => press('Export as CSV').then(() => typeCode(CODE)),
  };
  for (const [title, share] of Object.entries(ways)) {
    await press('Settings', 'tab');
    await press(new RegExp(`^${title},`));
    const closeSheet = await openSystemSheet(shareSheet, share);
    await stayAway(MINUTE);
    await locked();
    expect(anywhere(title)).toEqual([]);
    await act(async () => closeSheet());
    expect(existsSync(shared.at(-1).path)).toBe(true);
    await unlock();
    expect(existsSync(shared.at(-1).path)).toBe(false);
  }
});

describe('with the file picker open', () => {
  let entropy, realBackup, decoyBackup;
  beforeAll(async () => {
    const source = await installed({ ledger, decoy: { ledger: named('Purse') } });
    [entropy, realBackup] = [source.entropy, await archiveOf(source.vault)];
    source.gate.lock();
    await source.gate.unlock(DECOY_CODE);
    decoyBackup = await archiveOf(vaultOf(source.gate));
  });

  test('the code is asked for and the restore goes on; cancelling, or six minutes, locks outright', async () => {
    await plantVault({ ledger, entropy });
    launch();
    async function chooseAfter(ms, choice) {
      await unlock();
      await press('Settings', 'tab');
      await press(/^Codes and recovery/);
      await typeCode(CODE);
      await press(/^Set a decoy code/);
      await press(/^Restore a decoy/);
      const choose = await openSystemSheet(picker, () => press('Choose the backup file'));
      await stayAway(ms, () => choose(choice));
      await locked();
    }
    await chooseAfter(MINUTE, null);
    expect(anywhere(/decoy|backup/i)).toEqual([]);
    await chooseAfter(6 * MINUTE, decoyBackup);
    expect(anywhere(/decoy|backup/i)).toEqual([]);

    await chooseAfter(MINUTE, decoyBackup);
    await typeCode('000000');
    await findText('Wrong code');
    expect(screen.queryByText(/decoy|backup/i)).toBeNull();
    expect(screen.queryByRole('button', { name: 'Hide numbers' })).toBeNull();
    await unlock();
    await newCode(DECOY_CODE);
    await findText('The decoy code is set.');
    await press('Lock');
    await unlock(DECOY_CODE);
    await findText('Purse');
  });

  test('the decoy code opens the decoy’s Home, with nothing of what was waiting', async () => {
    await openApp({ ledger, decoy: { ledger: named('Purse') } });
    await press(/^Floorboard stash/);
    let choose;
    void handOver(new Promise((resolve) => (choose = resolve)));
    await stayAway(MINUTE, () => choose(realBackup));
    await unlock(DECOY_CODE);
    await findText('Purse');
    expect(screen).toHavePathname('/');
    expect(anywhere(/Floorboard|^Wallet$/)).toEqual([]);
  });

  test('a first run’s restore goes on, but the restored vault does not wait for its code unattended', async () => {
    launch();
    await press('Restore from a backup');
    await type('Word 1 of 24', wordsOf(entropy).join(' '));
    await press('Continue');
    const choose = await openSystemSheet(picker, () => press('Choose the backup file'));
    await stayAway(2 * MINUTE, () => choose(realBackup));
    await find('heading', 'Your code');

    await stayAway(31_000);
    await findText('Setup was closed while you were away');
    await press('Restore from a backup');
    await find('button', 'Word 1, empty');
  });
});

test('first run’s words outlast a glance elsewhere, and after 30 s away are gone for good', async () => {
  launch();
  await press('Create a vault');
  const words = shownWords();
  await stayAway(10_000);
  expect(shownWords()).toEqual(words);
  await stayAway(31_000);
  await findText(/will get different ones/);
  await press('Create a vault');
  expect(shownWords()).not.toEqual(words);
});

test('a wait explains itself, passes in sleep and outlasts a reboot, and Recovery says why its words are gone', async () => {
  const { entropy } = await plantVault({ ledger });
  launch();
  for (const code of ['000001', '000002', '000003', '000004', '000005']) await typeCode(code);
  await findText(/One is forgiven every 15 minutes/);
  await stayAway(30_000);
  await waitFor(() => expect(screen.getByRole('button', { name: '1' })).toBeEnabled(), { timeout: 5000 });
  await typeCode('000006');
  await findText(/^Try again in (1:00|0:5\d)$/);

  await act(async () => screen.unmount());
  phone.reboot();
  launch();
  await findText(/^Try again in (1:00|0:[345]\d)$/);
  await press('Forgot');
  await type('Word 1 of 24', wordsOf(entropy).slice(0, 12).join(' '));
  await stayAway(MINUTE);
  await findText('Recovery was closed while you were away');
  await unlock();
});

test('a tap that changes the screen shields its spot for a moment, however slow the change', async () => {
  launch();
  const create = await find('button', 'Create a vault');
  fireEvent(create, 'startShouldSetResponderCapture', { nativeEvent: { pageX: 190, pageY: 700 } });
  await leaveUntouched(0);
  expect(screen.queryByTestId('tap-shield')).toBeNull();
  fireEvent.press(create);
  expect(screen.getByTestId('tap-shield')).toHaveStyle({ left: 190, top: 700 });
  await waitFor(() => expect(screen.queryByTestId('tap-shield')).toBeNull(), { timeout: 5000 });
});
