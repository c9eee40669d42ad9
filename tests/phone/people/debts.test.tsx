import { act, fireEvent, screen } from 'expo-router/testing-library';

import { debtHistory } from '@/database/debts';
import { saveDebt } from '@/features/people/debts.service';
import { OpenVault } from '@/vault/open-vault';

import { aLedger, aLoan, aPerson, aWallet, daysAgo, TODAY } from '../../support/ledgers';
import { find, findText, openApp, press, type } from '../support/app';

test('7. Repayments: a lent debt of 200 refuses 250 and is settled by 200', async () => {
  await openApp({ ledger: aLedger({ wallets: [aWallet()], people: [aPerson('Ana')] }) });
  await press('People', 'tab');
  await press('Lend or borrow');
  await type('Amount', '200');
  await press(/^Person/);
  await press('Ana', 'radio');
  await press('Save');
  await press(/^Ana, \$200.00, Open/);

  await press('Record repayment');
  await type('Amount', '250');
  await press('Save');
  await findText('That is more than remains to be repaid.');
  await type('Amount', '200');
  await press('Save');
  await find('button', /^Repayment, \+\$200.00/);
  expect(screen.getByText('Settled')).toBeTruthy();
  expect(screen.getAllByRole('button', { name: /^Repayment/ })).toHaveLength(1);
  expect(screen.queryByRole('button', { name: 'Record repayment' })).toBeNull();
});

const [cash, euros, coins] = [
  aWallet(),
  aWallet({ name: 'Euros', currency: 'EUR' }),
  aWallet({ name: 'Coins', type: 'crypto', currency: 'BTC' }),
];
const [thu, bo] = [aPerson('Thu'), aPerson('Bo')];
const loans = [
  aLoan(cash, thu, 'lent', '50', { date: daysAgo(9), note: 'Tyres' }),
  aLoan(cash, thu, 'lent', '30', { date: daysAgo(8), dueDate: daysAgo(-3), note: 'Fare' }),
  aLoan(cash, bo, 'lent', '5', { date: daysAgo(7), forgivenOn: daysAgo(1) }),
];
const family = aLedger({
  wallets: [cash, euros, coins],
  people: [thu, bo],
  debts: loans.map(({ debt }) => debt),
  transactions: loans.map(({ entry }) => entry),
});

async function choose(field, option) {
  await press(field);
  await press(option, 'radio');
}

test('a loan to Thư is not one to Thu, shows though Settled did, and asks for its amount in another currency', async () => {
  await openApp({ ledger: family });
  await press('People', 'tab');
  await press('Settled', 'radio');
  await press('Add debt');
  await type('Amount', '5');
  await choose(/^From wallet/, /^Cash,/);
  await press(/^Person/);
  await type('Search or add', 'Thư');
  await act(async () => fireEvent(screen.getByLabelText('Search or add'), 'submitEditing'));
  await press('Add “Thư”');
  await find('button', 'Person, Thư');
  await press('Save');
  await press(/^Thư, \$5.00, Open/);

  await press('Edit');
  await choose(/^From wallet/, /^Euros/);
  await press('Save');
  await findText(/^Enter (an|the) amount/);
  await type('Amount', '5');
  await press('Save');
  await find('button', /^Lent, minus €5.00/);
});

test('one payment shows its split, takes another currency, and lands on the person’s page', async () => {
  await openApp({ ledger: family });
  await press('People', 'tab');
  await press('Everyone', 'radio');
  await press('Thu');
  await press('Record payment');
  await type('Amount', '40');
  expect(screen.getByLabelText('Split')).toHaveTextContent(
    /Fare.*\$30.00\$0.00 left.*Tyres.*\$10.00\$40.00 left/,
  );
  await choose(/^Into wallet/, /^Coins/);
  await type('Amount received', '36');
  await choose(/^Into wallet/, /^Cash,/);
  await choose(/^Into wallet/, /^Euros/);
  expect(screen.getByLabelText('Amount received')).toHaveDisplayValue('');
  await type('Amount received', '36');
  await press('Save');
  await find('button', /^Lent .*, \$40.00, Open, Tyres/);
  await find('button', /^Repaid by Thu, \+€27.00/);

  await press('Share statement');
  await findText(/You owe me: \$40.00/);
});

test.each([false, true])(
  'the same edits store the same records, with hideNumbers %s',
  async (hideNumbers) => {
    const opening = jest.spyOn(OpenVault, 'open');
    await openApp({ ledger: family, preferences: { hideNumbers } });
    const vault = await opening.mock.results.at(-1).value;
    await press('People', 'tab');
    await press(/^Thu.*Tyres/);
    await press('Record repayment');
    await type('Amount', '12.50');
    await choose(/^Into wallet/, /^Euros/);
    await type('Amount received', '11');
    await type('Note', '2 notes');
    await press('Save');

    await press(/^Repayment/);
    await type(/^Counts as/, '13');
    await press('Save');
    await press('Edit');
    await find('button', /^Person/);
    // As sync would, while the form is open.
    await act(() => saveDebt(vault, { amount: '55' }, loans[0].debt.id));
    await choose(/^Person/, 'Bo');
    await press('Save');
    await press('Everything with Bo');
    await find('button', 'Lend');
    expect(screen.queryByRole('button', { name: 'Share statement' }) === null).toBe(hideNumbers);
    await press('Record payment');
    await type('Amount', '2');
    await press('Save');
    await press(/^Lent .*Open, Tyres/);
    await press('Forgive');
    await press('Save');
    await find('button', 'Reopen');

    const stored = await vault.read((reader) => debtHistory(reader, loans[0].debt.id));
    const common = { personId: bo.id, debtId: loans[0].debt.id };
    expect(stored.debt).toMatchObject({
      ...loans[0].debt,
      personId: bo.id,
      principal: '55',
      forgivenOn: TODAY,
    });
    expect([...stored.repayments, stored.opening].map(({ transaction }) => transaction)).toMatchObject([
      { ...common, walletId: cash.id, amount: '2', debtAmount: null, note: null, date: TODAY },
      { ...common, walletId: euros.id, amount: '11', debtAmount: '13', note: '2 notes', date: TODAY },
      { ...loans[0].entry, ...common, amount: '55', note: 'Tyres' },
    ]);
  },
);
