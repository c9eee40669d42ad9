import { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';

import { OpenVault } from '@/vault/open-vault';

import { aCategory, aLedger, anEntry, aWallet, daysAgo } from '../../support/ledgers';
import { recordsIn } from '../../support/transfer';
import { find, findText, openApp, press, type } from '../support/app';
import { phone } from '../support/phone';

const cash = aWallet({ openingBalance: '-70', unitNote: 'Shelf 3' });
const euros = aWallet({ name: 'Euros', currency: 'EUR' });
const coins = aWallet({ name: 'Coins', type: 'crypto', currency: 'BTC' });
const food = aCategory('Food');
const ledger = aLedger({
  wallets: [cash, euros, coins],
  categories: [food],
  rates: { EUR: { '2020-01': '1.1' } },
  transactions: [
    anEntry(cash, 'transfer', '55', { toWalletId: euros.id, toAmount: '50' }),
    anEntry(cash, 'out', '30', { categoryId: food.id, note: 'Party food for 12 guests' }),
  ],
});

const field = (label) => screen.findByLabelText(new RegExp(`^${label}(, hidden)?$`));
const home = () => find('heading', 'Home');

/** Types at the end of a field, and leaves it. */
async function append(label, text) {
  const input = await field(label);
  await act(async () => fireEvent.changeText(input, input.props.value + text));
  await act(async () => fireEvent(input, 'blur'));
}

async function editEveryForm(hideNumbers) {
  const opening = jest.spyOn(OpenVault, 'open');
  await openApp({ ledger, preferences: { hideNumbers } });
  await press(/^Food/);
  await append('Note', ' - paid');
  await append('Amount', '.25');
  await press('Save');

  await press('Add transaction');
  await append('Amount', '120');
  await press('Food', 'radio');
  await append('Amount', '.50');
  await press('Save');

  await press(/^Cash, Cash/);
  await press('Edit');
  const before = (await field('Opening balance')).props.value;
  await press('Change sign');
  expect(await field('Opening balance')).not.toHaveDisplayValue(before);
  await append('Note', ', box 4');
  await press('Save');
  await press('Set balance');
  await press('Change sign');
  await append('Actual balance', '50');
  await press('Save');
  await find('button', /^Adjustment/);
  await press('Back');

  await press(/^Euros, Cash/);
  await press('Rates');
  await press(/^From January 2020/);
  await append('1 EUR =', '5');
  await press('Save');
  await findText('Rate saved');

  const records = await recordsIn(await opening.mock.results.at(-1).value);
  await press('Lock');
  screen.unmount();
  return records.map(({ id, updatedAt, createdAt, ...content }) => JSON.stringify(content)).sort();
}

test('the same edits store the same records with numbers shown and hidden', async () => {
  const shown = await editEveryForm(false);
  phone.wipe();
  expect(await editEveryForm(true)).toEqual(shown);
  for (const value of [
    'Party food for 12 guests - paid',
    '30.25',
    '120.5',
    '70',
    'Shelf 3, box 4',
    '-50',
    '1.105',
  ])
    expect(shown.join()).toContain(`:"${value}"`);
});

test('a wallet of another currency empties a stored amount and asks again', async () => {
  await openApp({ ledger });
  await press(/^To Euros/);
  await press('To, Euros');
  await press(/^Coins/, 'radio');
  expect(await field('Amount received')).toHaveDisplayValue('');
  await press('From, Cash');
  await press(/^Euros/, 'radio');
  await press('Save');
  await findText('Enter the amount in BTC.');
  await findText('Enter the amount in EUR.');
  await type('Amount', '55');
  await type('Amount received', '0.001');
  await press('Save');
  await find('button', /^Coins, Crypto, 0.001/);
  await find('button', 'Euros, Cash, minus €55.00');
});

test('an entry saved before the free window can be reached and corrected', async () => {
  await openApp({
    ledger: { ...ledger, transactions: [anEntry(cash, 'out', '20', { date: daysAgo(365) })] },
  });
  await press(/^Cash, Cash/);
  await press('Correct an entry');
  await press(/^Uncategorised/);
  await press('Yesterday', 'radio');
  await press('Save');
  await find('heading', 'Yesterday');
  await find('button', 'Opening balance, minus $70.00');
});

test('entries follow one another, and one is copied, refunded, undone or turned into a loan', async () => {
  await openApp({ ledger: { ...ledger, transactions: [] } });
  await press('Add transaction');
  await type('Amount', '4');
  await press('Yesterday', 'radio');
  await press('Save and add another');
  await waitFor(() => expect(screen.getByLabelText('Amount')).toHaveDisplayValue(''));
  expect(await find('radio', 'Yesterday')).toBeChecked();
  await find('button', 'Undo');
  await type('Amount', '6');
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  await press('Food', 'radio');
  await press('Save');
  for (const [action, title, balance] of [
    ['Copy to today', 'New transaction', '86'],
    ['Refund', 'New refund', '80'],
  ]) {
    await home();
    const [latest] = await screen.findAllByRole('button', { name: /^Food/ });
    await act(async () => fireEvent.press(latest));
    await press(action);
    await find('heading', title);
    await press('Save');
    await find('button', `Cash, Cash, minus $${balance}.00`);
  }
  await find('button', /^Refund: Food/);
  await press('Undo');
  await find('button', 'Cash, Cash, minus $86.00');

  await press(/^Uncategorised/);
  await press('Refund');
  await find('heading', 'New refund');
  await press('Save');
  await findText('Choose the category that this refund lowers.');
  await press('Close');

  await press('Add transaction');
  await type('Amount', '1,250.5');
  await type('Note', 'R&D #2, a%20b?');
  await press('Borrow');
  await find('heading', 'New debt');
  await findText('$1,250.50');
  expect(await field('Note')).toHaveDisplayValue('R&D #2, a%20b?');
  await press('Close');
  await find('heading', 'Discard your changes?');
});

test('buying Premium for a ninth wallet goes on to its form, and the total names its currency once', async () => {
  await openApp({
    ledger: aLedger({
      baseCurrency: 'IDR',
      wallets: Array.from({ length: 8 }, () => aWallet({ currency: 'IDR' })),
    }),
  });
  expect(within(await screen.findByLabelText('Total balance')).getAllByText(/IDR/)).toHaveLength(1);
  await press('Add wallet');
  await press(/^Buy/);
  await press('Continue');
  await find('heading', 'New wallet');
});

test('a wallet that is given another currency stays on screen', async () => {
  await openApp({ ledger });
  await press(/^Coins, Crypto/);
  await press('Edit');
  await press(/^Currency/);
  await press('ETH', 'radio');
  await press('Save');
  await findText('Crypto · ETH');
  await press('Back');
  await home();
});
