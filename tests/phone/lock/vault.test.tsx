import { act, screen } from 'expo-router/testing-library';
import { preventScreenCaptureAsync } from 'expo-screen-capture';

import { wordsOf } from '@/vault/keys/recovery-words';

import { aLedger, anEntry, aWallet } from '../../support/ledgers';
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
import { accelerate } from '../support/fakes/expo-sensors';
import { phone } from '../support/phone';

const stash = aWallet({ name: 'Floorboard stash', openingBalance: '9000' });
const ledger = aLedger({ wallets: [stash], transactions: [anEntry(stash, 'out', '125.50')] });
const decoy = { ledger: aLedger({ wallets: [aWallet({ name: 'Purse' })] }) };

test('1. Fresh install: setup ends on an empty Home with a total of 0', async () => {
  launch();
  await press('Create a vault');
  const words = screen.getAllByRole('img').map(({ props }) => props['aria-label'].split(', ')[1]);
  await press('I have written them down');
  for (const { props } of screen.getAllByLabelText(/^Word \d+$/)) {
    await type(props['aria-label'], words[props['aria-label'].split(' ')[1] - 1]);
  }
  await press('Continue');
  await newCode(CODE);
  await press('Not now');
  await press(/^My unlock code/, 'radio');
  await press('Open my vault');
  expect(await findText('Add your first wallet')).toBeOnTheScreen();
  await press('Lock');
  await unlock();
  expect(await findText('$0.00')).toBeOnTheScreen();
  expect(preventScreenCaptureAsync).toHaveBeenCalled();
});

test('2. Decoy code: after a link into the real vault, it opens the decoy’s Home, and Settings has no trace', async () => {
  await plantVault({ ledger, decoy });
  launch(`/wallets/${stash.id}`);
  await unlock(DECOY_CODE);
  await findText('Purse');
  expect(screen).toHavePathname('/');
  await press('Settings', 'tab');
  await find('button', /^Codes and recovery/);
  expect(screen.queryByText(/floorboard|decoy|\breal\b/i, { includeHiddenElements: true })).toBeNull();
});

test('5. Shake lock: a shake shows the code screen, and the code returns to Home', async () => {
  await openApp({ ledger });
  await press(/^Floorboard stash/);
  act(() => [3, 1, 3].forEach((g, at) => accelerate(g, at * 100)));
  await find('button', 'Forgot');
  expect(screen.queryByText('Floorboard stash', { includeHiddenElements: true })).toBeNull();
  await unlock();
  expect(screen).toHavePathname('/');
});

test('10. Recovery: during a wait the 24 words set a new code, and the data is intact', async () => {
  const { entropy } = await plantVault({ ledger });
  launch();
  for (const code of ['000001', '000002', '000003', '000004', '000005']) await typeCode(code);
  await findText(/^Try again in 0:/);
  await press('Forgot');
  await type('Word 1 of 24', wordsOf(entropy).join(' '));
  await press('Continue');
  await newCode('360581');
  await press('Lock');
  await unlock('360581');
  expect(await find('button', /^Floorboard stash.*8,874\.50/)).toBeOnTheScreen();
});

test('the cover goes up when the app is not active, and over 30 s away locks it', async () => {
  await openApp({ ledger });

  await moveApp('inactive');
  expect(screen.getByTestId('cover')).toBeOnTheScreen();
  await moveApp('active');
  expect(screen.queryByTestId('cover')).toBeNull();
  await findText('Floorboard stash');

  await moveApp('background');
  phone.uptimeAhead += 30_001;
  await moveApp('active');
  expect(await find('button', 'Forgot')).toBeOnTheScreen();
});
