import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import { SealedSlot } from '@/vault/storage/sealed-slot';

import { aLedger, anEntry, aWallet } from '../../support/ledgers';
import { find, findText, openApp, press, type } from '../support/app';

const total = () => within(screen.getByLabelText('Total balance'));

test('3. Wallet limit: with 8 wallets in the free tier, Add opens the Paywall', async () => {
  await openApp({ ledger: aLedger({ wallets: Array.from({ length: 8 }, () => aWallet()) }) });
  await press('Add wallet');
  expect(screen).toHavePathname('/premium');
});

test('4. Balance formula: opening 100, in 50 and out 30 shows 120, and the total includes it', async () => {
  await openApp();
  await press('Add wallet');
  await type('Name', 'Tin');
  await type('Opening balance', '100');
  await press('Save');
  await find('button', 'Tin, Cash, $100.00');
  for (const [amount, direction, category, balance] of [
    ['50', 'In', 'Wages', '$150.00'],
    ['30', 'Out', 'Groceries', '$120.00'],
  ]) {
    await press('Add transaction');
    await type('Amount', amount);
    await press(direction, 'radio');
    await press(category, 'radio');
    await press('Save');
    await find('button', `Tin, Cash, ${balance}`);
  }
  expect(total().getByText('$120.00')).toBeOnTheScreen();
});

test('6. Hide numbers: the eye masks Home, the wallet and the reports', async () => {
  const cash = aWallet({ openingBalance: '8642' });
  await openApp({
    ledger: aLedger({ wallets: [cash], transactions: [anEntry(cash, 'out', '975', { note: '975 owed' })] }),
  });
  const figures = /7,667|8,642|975|\$/;
  const expectMasked = () => {
    expect(screen.queryAllByText(figures, { includeHiddenElements: true })).toEqual([]);
    expect(screen.queryAllByLabelText(figures, { includeHiddenElements: true })).toEqual([]);
  };
  await findText('$7,667.00');

  await press('Hide numbers');
  expect(total().getByText('•••••')).toBeOnTheScreen();
  await press('Cash, Cash, hidden');
  await findText('••••• owed');
  expectMasked();
  await press('Back');
  await press('Reports', 'tab');
  await screen.findAllByRole('button', { name: /^Spending.*hidden/ });
  expectMasked();
});

test('a failed save keeps what was typed, and two taps on a slow one make one transaction', async () => {
  await openApp({ ledger: aLedger({ wallets: [aWallet({ openingBalance: '20' })] }) });
  await press('Add transaction');
  await type('Amount', '7');
  const { append } = SealedSlot.prototype;
  const disk = jest
    .spyOn(SealedSlot.prototype, 'append')
    .mockRejectedValueOnce(new Error('database or disk is full'));
  await press('Save');
  await findText(/no free space left/);
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('7');

  let finish;
  const slow = new Promise((resolve) => (finish = resolve));
  disk.mockImplementation(async function (entry) {
    await slow;
    return append.call(this, entry);
  });
  const save = await find('button', 'Save');
  await act(async () => [save, save].forEach((control) => fireEvent.press(control)));
  await press('Save');
  await act(async () => finish());
  await press('Cash, Cash, $13.00');
  expect(await screen.findAllByRole('button', { name: /^Uncategorised/ })).toHaveLength(1);
  disk.mockRestore();
});

test('8,400 yen less 650 is 7,750 on Home, in the wallet and in reports', async () => {
  const yen = aWallet({ currency: 'JPY', openingBalance: '8400' });
  await openApp({ ledger: aLedger({ baseCurrency: 'JPY', wallets: [yen] }) });
  await press('Add transaction');
  await type('Amount', '650');
  await press('Save');
  await press('Cash, Cash, ¥7,750');
  expect(await within(await screen.findByLabelText('Balance')).findByText('¥7,750')).toBeOnTheScreen();
  await press('Back');
  expect(total().getByText('¥7,750')).toBeOnTheScreen();
  await press('Reports', 'tab');
  await find('button', 'Closing balance, ¥7,750');
});
