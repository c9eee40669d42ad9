import { listPostings } from '@/database/postings';
import { searchTerms } from '@/features/search/search-terms';
import { eachOnce, readMatches } from '@/features/search/search.repository';
import { deleteTransactions, setCategoryOf, setPersonOf } from '@/features/transactions/bulk-edit.service';
import { toDecimal } from '@/ledger/money';
import { numberStyleOf } from '@/ledger/number-style';

import { open } from '../../../support/bookkeeping';
import { aCategory, aLoan, anEntry, aPerson, aWallet, daysAgo } from '../../../support/ledgers';

const [cash, pesos, euros] = [
  aWallet(),
  aWallet({ name: 'Alcancía', currency: 'MXN' }),
  aWallet({ name: 'Trip', currency: 'EUR' }),
];
const [pets, wages, zoe] = [aCategory('Pets'), aCategory('Wages', 'income'), aPerson('Zoë')];
const loan = aLoan(cash, zoe, 'lent', '20');
const entries = {
  vet: anEntry(cash, 'out', '1204.7', { note: 'Vet bill, 2 cats', categoryId: pets.id }),
  cafe: anEntry(pesos, 'out', '50', { note: 'CAFÉ Olé' }),
  bread: anEntry(euros, 'out', '3', { note: 'Хлеб 100%', personId: zoe.id }),
  ramen: anEntry(cash, 'out', '9', { note: "ラーメン'; --" }),
  pay: anEntry(cash, 'in', '900', { categoryId: wages.id }),
  swap: anEntry(cash, 'transfer', '55', { toWalletId: euros.id, toAmount: '50.5' }),
  old: anEntry(cash, 'out', '1', { note: 'vet', date: daysAgo(60) }),
  loan: loan.entry,
};
const nameOf = (id) => Object.keys(entries).find((name) => entries[name].id === id);
let vault;

beforeAll(async () => {
  ({ vault } = await open({
    wallets: [cash, pesos, euros],
    categories: [pets, wages],
    people: [zoe],
    debts: [loan.debt],
    rates: { EUR: { '2020-01': '2' } },
    transactions: Object.values(entries),
  }));
});

const search = (text, { hidden = false, ...more } = {}) =>
  vault.read(async (reader) => {
    const filter = eachOnce({
      ...more,
      terms: searchTerms(text, reader.catalog, numberStyleOf('en-US'), hidden),
    });
    const found = (await listPostings(reader, filter)).map(({ transaction }) => nameOf(transaction.id));
    const { count, sums } = await readMatches(reader, filter);
    expect(count).toBe(found.length);
    return {
      found: found.sort().join(' '),
      sums: sums.map(({ currency, moneyIn, moneyOut }) => [
        currency,
        toDecimal(moneyIn),
        toDecimal(moneyOut),
      ]),
    };
  });

test.each([
  ['VET', 'vet'],
  ['bill pets', 'vet'],
  ['bill wages', ''],
  ['cafe ole', 'cafe'],
  ['alcancia', 'cafe'],
  ['ХЛЕБ', 'bread'],
  ['らーめん', 'ramen'],
  ['zoe', 'bread loan'],
  ['trip', 'bread swap'],
  ['$1,204.70', 'vet'],
  ['1204', 'vet'],
  ['1204.5', ''],
  ['50', 'cafe swap'],
  ['%', 'bread'],
  ['_', ''],
  ["'; --", 'ramen'],
])('“%s” finds “%s” in the free window', async (text, found) => {
  expect((await search(text)).found).toBe(found);
});

test('while numbers are hidden, digits find nothing and words still do', async () => {
  for (const text of ['1204', 'vet 2', '２', '٩'])
    expect((await search(text, { hidden: true })).found).toBe('');
  expect((await search('vet', { hidden: true })).found).toBe('vet');
});

test('a transfer counts once and in no sum, and a currency with no rate has sums of its own', async () => {
  expect(await search('')).toEqual({
    found: 'bread cafe loan pay ramen swap vet',
    sums: [
      ['USD', '900', '-1239.7'],
      ['MXN', '0', '-50'],
    ],
  });
  expect((await search('', { walletIds: [euros.id] })).found).toBe('bread swap');
  expect((await search('trip', { walletIds: [euros.id, cash.id] })).found).toBe('bread swap');
  expect((await search('', { withPhoto: true })).found).toBe('');
});

test('a bulk change passes over what it does not fit, and is undone as one', async () => {
  const ids = ['cafe', 'ramen', 'pay', 'swap', 'loan'].map((name) => entries[name].id);
  for (const [change, left, text, found] of [
    [() => setCategoryOf(vault, ids, pets.id), 'loan pay swap', 'pets', 'cafe ramen vet'],
    [() => setPersonOf(vault, ids, zoe.id), 'loan swap', 'zoe', 'bread cafe loan pay ramen'],
    [() => deleteTransactions(vault, ids), 'loan', '', 'bread loan vet'],
  ]) {
    const before = await search(text);
    expect((await change()).map(nameOf).sort().join(' ')).toBe(left);
    expect((await search(text)).found).toBe(found);
    await vault.undo();
    expect(await search(text)).toEqual(before);
  }
});
