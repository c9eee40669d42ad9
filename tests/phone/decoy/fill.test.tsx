import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { aCategory, aLedger, anEntry, aWallet, daysAgo } from '../../support/ledgers';
import { CODE, DECOY_CODE, find, findText, openApp, press, type, typeCode, unlock } from '../support/app';

const DAY = 86_400_000;
const PATIENCE = { timeout: 30_000 };

async function pressFirst(name) {
  const [row] = await screen.findAllByLabelText(name, {}, PATIENCE);
  await act(async () => fireEvent.press(row));
}
const backHome = () => waitFor(() => expect(screen).toHavePathname('/'), PATIENCE);
const tellingText = () => screen.queryAllByText(/decoy|other vault|top.up/i, { includeHiddenElements: true });

async function switchTo(code, daysLater = 0) {
  await press('Lock');
  const now = Date.now.bind(Date);
  if (daysLater) jest.spyOn(Date, 'now').mockImplementation(() => now() + daysLater * DAY);
  await unlock(code);
}

async function practise(code) {
  await press('Practise now');
  await typeCode(code);
}

afterEach(() => jest.restoreAllMocks());

test('the prompt tells nothing without the decoy code, and with it the owner copies a wallet', async () => {
  const [purse, fund] = [aWallet({ name: 'Purse', openingBalance: '100' }), aWallet({ name: 'Escape fund' })];
  const [food, lawyer] = [aCategory('Food'), aCategory('Lawyer')];
  const transactions = [
    anEntry(purse, 'out', '4', { categoryId: food.id, note: 'bread', date: daysAgo(70) }),
    anEntry(purse, 'out', '30', { categoryId: lawyer.id }),
    anEntry(purse, 'transfer', '20', { toWalletId: fund.id }),
  ];
  await openApp({
    ledger: aLedger({ wallets: [purse, fund], categories: [food, lawyer], transactions }),
    decoy: {},
    keepWords: false,
  });
  await practise(CODE);
  await findText('That is right');
  expect(tellingText()).toHaveLength(0);
  await press('Done');
  await backHome();
  expect(screen.queryByText('Practise now')).toBeNull();

  await switchTo(CODE);
  await practise(DECOY_CODE);
  await pressFirst(/^Copy everyday wallets/);
  await press(/^Purse/, 'checkbox');
  await press('Preview');
  await findText('What is copied');
  await press('Back');
  expect(await find('checkbox', /^Purse/)).toBeChecked();
  await press('Preview');
  await pressFirst(/^Categories, 2 of 2/);
  await press(/^Lawyer/, 'checkbox');
  await press('Done');
  await pressFirst(/^Food, minus \$4.00, bread/);
  await type('Note in the copy', 'for the escape fund');
  await press('Done');
  await findText(/That names “Escape fund”/);
  await type('Note in the copy', 'rolls');
  await press('Done');
  await findText('rolls');
  await press('Accept');
  await backHome();

  await switchTo(DECOY_CODE);
  expect(await find('button', /^Purse, /)).toHaveTextContent('$96.00', { exact: false });
  await act(async () => router.push('/practice'));
  await typeCode(CODE);
  await findText('Wrong code');
  await typeCode(DECOY_CODE);
  await findText('That is right');
  expect(tellingText()).toHaveLength(0);
});

test('the owner invents a history, edits it, and tops it up a month later', async () => {
  await openApp({ decoy: {} });
  await practise(DECOY_CODE);
  await pressFirst(/^Invent a history/);
  await type('Rough total', '3000');
  await type('Account or card', 'Giro');
  await press('Preview');
  await press('Redraw');
  await pressFirst(/^[^,]+, minus \$/);
  await type('Amount', '50000');
  await press('Done');
  await findText(/would go below zero/);
  await press('Remove this transaction');
  const approved = screen.getAllByText(/^\$[\d,.]+$/)[0].props.children;
  await press('Accept');
  await backHome();

  await switchTo(DECOY_CODE);
  expect(await find('button', /^Giro, /)).toHaveTextContent(approved, { exact: false });

  await switchTo(CODE, 31);
  await practise(DECOY_CODE);
  await findText(/^[1-9]\d+ transactions$/);
  await press('Accept');
  await backHome();
  expect(screen.queryByText('Practise now')).toBeNull();
});
