import { listPostings } from '@/database/postings';
import { readHome } from '@/features/home/home.repository';
import { readFigure } from '@/features/reports/figure.repository';
import { readOwed } from '@/features/reports/loans.repository';
import { balanceLines, loanLines } from '@/features/reports/statement-lines';
import {
  readOverview,
  readPeople,
  readRanking,
  readTimeline,
  readUnrated,
} from '@/features/reports/views.repository';
import { walletStatementText } from '@/features/reports/wallet-statement-text';
import { toDecimal } from '@/ledger/money';
import { formatMoney } from '@/ledger/money-format';
import { numberStyleOf } from '@/ledger/number-style';

import { aCategory, aLoan, aPerson, aWallet } from '../../../support/ledgers';
import { books, entry, JUNE, month, plain, scopeOf, today } from './books';

const said = (lines) => lines.map(({ label, value }) => `${label} ${toDecimal(value)}`);
const points = ({ line }) => line.map(({ bucket, value }) => `${bucket} ${toDecimal(value)}`);

async function statementOf(reader, scope) {
  const { statement, holdings } = await readOverview(reader, scope);
  return balanceLines(reader.catalog, statement, holdings);
}

test('what is dated ahead has its own line, so the closing balance is Home’s total', async () => {
  const [cash, euros] = [aWallet({ openingBalance: '1000' }), aWallet({ currency: 'EUR' })];
  const read = await books({
    wallets: [cash, euros],
    rates: { EUR: { '2026-01': '2', '2026-09': '3' } },
    transactions: [
      entry(cash, 'out', '70', { date: '2026-06-21' }),
      entry(cash, 'out', '30', { date: '2027-07-15' }),
      entry(cash, 'in', '100', { adjustment: true }),
      entry(euros, 'in', '10', { date: '2026-10-01' }),
    ],
  });
  expect(toDecimal((await read(readHome)).total)).toBe('1020');
  for (const scope of [JUNE, scopeOf({ from: '2026-01-01', to: '2026-12-31' })]) {
    const lines = await read(statementOf, scope);
    expect(said(lines)).toEqual([
      'Opening balance 1000',
      'Income 0',
      'Spending 0',
      'Adjustments 100',
      'Dated ahead -70',
      'Rate changes -10',
      'Closing balance 1020',
    ]);
    for (const { value, opens } of [lines[4], lines[6]])
      expect((await read(readFigure, opens)).value).toBe(value);
  }
  expect(said(await read(statementOf, scopeOf(month('2026-05'))))).not.toContainEqual(
    expect.stringContaining('ahead'),
  );
});

describe('a wallet counts from the day that it was first held', () => {
  const cash = aWallet({ openingBalance: '100', heldSince: '2026-05-01' });
  const card = aWallet({ openingBalance: '500', heldSince: today });
  const rows = { wallets: [cash, card], transactions: [entry(cash, 'out', '10', { date: '2026-03-09' })] };

  test('the line starts there, or at an earlier transaction, and a new wallet leaves the past alone', async () => {
    const read = await books(rows);
    expect(points(await read(readOverview, scopeOf({ from: '2025-07-01', to: '2026-06-30' })))).toEqual([
      '2026-03 90',
      '2026-04 90',
      '2026-05 90',
      '2026-06 590',
    ]);
    expect(points(await read(readOverview, scopeOf(month('2026-02'))))).toEqual([]);
    expect((await read(readTimeline)).began).toBe('2026-03-09');
  });

  test.each([true, false])(
    'its opening balance is a line of that period, with Premium %s',
    async (premium) => {
      const read = await books(rows, premium);
      const lines = await read(statementOf, JUNE);
      expect(said(lines)).toEqual([
        'Opening balance 90',
        'Wallet opened 500',
        'Income 0',
        'Spending 0',
        'Closing balance 590',
      ]);
      expect(plain(await read(readFigure, lines[4].opens))).toMatchObject({
        carried: premium ? '600' : '590',
        value: '590',
      });
    },
  );
});

test('a wallet or a debt that sync brought from tomorrow counts as it does on Home and in People', async () => {
  const [cash, ana] = [aWallet({ openingBalance: '45', heldSince: '2026-06-21' }), aPerson('Ana')];
  const { debt } = aLoan(cash, ana, 'lent', '30', { owedSince: '2026-06-21' });
  const repaid = entry(cash, 'in', '10', { debtId: debt.id, date: '2026-08-01' });
  const read = await books({ wallets: [cash], people: [ana], debts: [debt], transactions: [repaid] });
  expect(said(await read(statementOf, JUNE))).toContain('Closing balance 55');

  const { loans, selection } = await read(readPeople, JUNE);
  const lines = loanLines(loans, 'lent', { ...selection, currency: 'USD' });
  expect(said(lines.slice(3, 5))).toEqual(['Dated ahead 20', 'Owed to me at the end 20']);
  for (const { value, opens } of lines) expect((await read(readOwed, opens)).value).toBe(value);
});

test('a refund lowers the spending of its category, person and wallet on its own date', async () => {
  const [cash, shoes, ana] = [aWallet(), aCategory('Shoes'), aPerson('Ana')];
  const labels = { categoryId: shoes.id, personId: ana.id };
  const read = await books({
    wallets: [cash],
    categories: [shoes],
    people: [ana],
    transactions: [
      entry(cash, 'out', '80', { ...labels, date: '2026-05-02' }),
      entry(cash, 'in', '30', labels),
    ],
  });
  for (const [axis, { id }] of Object.entries({ category: shoes, person: ana, wallet: cash })) {
    const { now, before } = await read(readRanking, { ...JUNE, previous: month('2026-05') }, axis);
    expect(
      plain([before.get(id).expense.value, now.get(id).expense.value, now.get(id).income.count]),
    ).toEqual(['80', '-30', 0]);
  }
  expect(plain(await read(readHome))).toMatchObject({ income: '0', spending: '-30' });
});

test('wallets without a rate are reported in their own currency', async () => {
  const [cash, pesos] = [aWallet(), aWallet({ currency: 'MXN', openingBalance: '900' })];
  const read = await books({
    wallets: [cash, pesos],
    transactions: [entry(cash, 'out', '3'), entry(pesos, 'out', '500')],
  });
  expect(plain(await read(readUnrated, JUNE))).toMatchObject([
    { selection: { currency: 'MXN' }, expense: { value: '500' } },
  ]);
  const filtered = { ...JUNE, filters: { walletIds: [pesos.id] } };
  expect(plain(await read(readOverview, filtered))).toMatchObject({
    currency: 'MXN',
    now: { expense: { value: '500' } },
    statement: { closing: '400' },
  });
  expect(await read(readUnrated, filtered)).toEqual([]);
});

test('a loan statement counts earlier debts, forgiving and repayments in another currency', async () => {
  const [cash, euros, ana] = [aWallet(), aWallet({ currency: 'EUR' }), aPerson('Ana')];
  const { debt } = aLoan(cash, ana, 'lent', '500', { owedSince: '2026-05-10', forgivenOn: '2026-06-15' });
  const repaid = entry(euros, 'in', '90', { debtId: debt.id, debtAmount: '100', date: '2026-06-02' });
  // Ana herself is missing, as after 1.0 let her be deleted.
  const rows = { wallets: [cash, euros], debts: [debt], transactions: [repaid] };
  async function linesIn(reader, range) {
    return loanLines((await readPeople(reader, scopeOf(range))).loans, 'lent', { range, currency: 'USD' });
  }

  const read = await books(rows);
  expect(said(await read(linesIn, { from: '2026-05-01', to: today }))).toEqual([
    'Owed to me at the start 0',
    'Already owed to me 500',
    'Lent 0',
    'Repaid to me -100',
    'Forgiven by me -400',
    'Owed to me at the end 0',
    'Overdue to me 0',
  ]);
  expect(said(await read(linesIn, month('2026-05')))).toContain('Owed to me at the end 500');
  expect((await read(readPeople, { ...JUNE, filters: { personIds: [null] } })).loans).toEqual([]);

  const free = await books(rows, false);
  const closing = (await free(linesIn, { from: '2026-06-01', to: '2026-06-10' })).find(
    ({ result }) => result,
  );
  expect(plain(await free(readOwed, closing.opens))).toMatchObject({
    carried: '500',
    events: [{ owed: '-100' }],
    value: '400',
  });
});

describe('a wallet’s statement', () => {
  const [tin, safe] = [aWallet({ name: 'Tin', openingBalance: '50' }), aWallet({ name: 'Safe' })];
  const [food, ana] = [aCategory('Food'), aPerson('Ana')];
  const loan = aLoan(tin, ana, 'lent', '20', { date: '2026-06-03' });
  const rows = {
    wallets: [tin, safe],
    categories: [food],
    people: [ana],
    debts: [loan.debt],
    transactions: [
      entry(safe, 'transfer', '300', { toWalletId: tin.id, date: '2026-06-01' }),
      entry(tin, 'transfer', '300', { toWalletId: safe.id, date: '2026-06-02' }),
      loan.entry,
      entry(tin, 'in', '20', { debtId: loan.debt.id, personId: ana.id, date: '2026-06-04' }),
      entry(tin, 'out', '9', { categoryId: food.id, personId: ana.id, note: 'With Ana', date: '2026-06-05' }),
      entry(tin, 'in', '4', { categoryId: food.id }),
    ],
  };
  const figures = {
    amount: (value, currency, options) => formatMoney(value, currency, numberStyleOf('en-US'), options),
  };
  const wanted = { walletId: tin.id, range: { from: '2026-06-01', to: today } };

  test('each line opens its own transactions', async () => {
    const read = await books(rows);
    const lines = await read(statementOf, { ...JUNE, filters: { walletIds: [tin.id] } });
    const behind = async ({ opens }) =>
      (await read(listPostings, (await read(readFigure, opens)).filter)).map(({ amount }) =>
        toDecimal(amount),
      );
    expect(await Promise.all(lines.slice(1, -1).map(behind))).toEqual([
      [],
      ['4', '-9'],
      ['300'],
      ['-300'],
      ['20'],
      ['-20'],
    ]);
  });

  test('as text, it has transfers and loans in and out, and names no person or other wallet', async () => {
    expect(await (await books(rows))(walletStatementText, figures, wanted)).toBe(`Statement of Tin
1 Jun – 20 Jun 2026

Opening balance: $50.00
Income: $0.00
Spending: −$5.00
Transfers in: +$300.00
Transfers out: −$300.00
Loans in: +$20.00
Loans out: −$20.00
Closing balance: $45.00

1 Jun 2026: Transfer in +$300.00
2 Jun 2026: Transfer out −$300.00
3 Jun 2026: Loan out −$20.00
4 Jun 2026: Loan in +$20.00
5 Jun 2026: Food −$9.00
20 Jun 2026: Food refund +$4.00`);
  });

  test('as text, it says when it lists only the last entries', async () => {
    const read = await books({
      wallets: [tin],
      transactions: Array.from({ length: 501 }, () => entry(tin, 'in', '1')),
    });
    expect(await read(walletStatementText, figures, wanted)).toContain(
      '$551.00\n\nThe last 500 of 501 transactions\n',
    );
  });
});
