import { randomUUID } from 'node:crypto';

import * as fc from 'fast-check';

import { listPostings } from '@/database/postings';
import { balanceLine } from '@/features/reports/balance-line.repository';
import { combined, movesOf, walletStatements } from '@/features/reports/balances.repository';
import { daysOf } from '@/features/reports/buckets';
import { balanceDetail, sideDetail } from '@/features/reports/details';
import { readFigure } from '@/features/reports/figure.repository';
import { breakdown, trend } from '@/features/reports/flows.repository';
import { loansIn, readOwed } from '@/features/reports/loans.repository';
import { loanLines } from '@/features/reports/statement-lines';
import { shiftDay } from '@/ledger/calendar';
import { ONE, sum, toMoney } from '@/ledger/money';
import { removal } from '@/ledger/records';

import { installed, save } from '../../../support/devices';
import { aCategory, aLedger, aLoan, anEntry, aPerson, aWallet } from '../../../support/ledgers';
import { expectBooksToAddUp } from './adds-up';

const wallets = ['USD', 'USD', 'EUR', 'ETH', 'MILES'].map((currency, at) =>
  aWallet({
    currency,
    openingBalance: `${at * 70 - 50}.5`,
    heldSince: at === 0 ? null : shiftDay('2024-10-01', at * 20),
  }),
);
const categories = [aCategory('Food'), aCategory('Rent'), aCategory('Wages', 'income')];
const people = ['Ana', 'Bo'].map(aPerson);
const debts = ['lent', 'borrowed'].map(
  (way, at) =>
    aLoan(wallets[0], people[at], way, '1', {
      dueDate: '2025-04-01',
      ...(at && { owedSince: '2024-11-20', forgivenOn: '2025-04-20' }),
    }).debt,
);
const ids = Array.from({ length: 40 }, () => randomUUID());

const day = fc.nat(240).map((count) => shiftDay('2024-10-01', count));
const decimal = fc
  .tuple(fc.nat(999_999_999), fc.bigInt(1n, 10n ** 18n - 1n))
  .map(([whole, part]) => `${whole}.${part}`);
const idOf = (records) => fc.constantFrom(null, ...records.map(({ id }) => id));
const someOf = (records) =>
  fc.option(fc.uniqueArray(idOf(records), { minLength: 1 }), { nil: undefined, freq: 2 });

const put = fc.record({
  id: fc.constantFrom(...ids),
  ends: fc.shuffledSubarray(wallets, { minLength: 2, maxLength: 2 }),
  way: fc.constantFrom('in', 'out', 'out', 'transfer'),
  kind: fc.constantFrom('plain', 'plain', 'plain', 'adjustment', 'loan'),
  debt: fc.constantFrom(...debts),
  amount: decimal,
  arrives: decimal,
  date: day,
  categoryId: idOf(categories),
  personId: idOf(people),
});
const steps = fc.array(
  fc.oneof(
    { weight: 6, arbitrary: fc.record({ put }) },
    { weight: 1, arbitrary: fc.record({ remove: fc.constantFrom(...ids) }) },
    { weight: 1, arbitrary: fc.record({ rate: decimal, currency: fc.constantFrom('EUR', 'ETH'), on: day }) },
  ),
  { minLength: 25, maxLength: 40 },
);
const question = fc.record({
  range: fc.tuple(day, day).map((days) => ({ from: days.sort()[0], to: days[1] })),
  walletIds: someOf(wallets),
  categoryIds: someOf(categories),
  personIds: someOf(people),
});

function transactionOf({ ends: [from, to], way, kind, debt, amount, arrives, ...rest }) {
  if (way === 'transfer') {
    return anEntry(from, way, amount, {
      ...rest,
      toWalletId: to.id,
      toAmount: from.currency === to.currency ? null : arrives,
    });
  }
  if (kind === 'loan') {
    const debtAmount = from.currency === 'USD' ? null : arrives;
    return anEntry(from, way, amount, { ...rest, debtId: debt.id, personId: debt.personId, debtAmount });
  }
  return anEntry(from, way, amount, { ...rest, adjustment: kind === 'adjustment' });
}

/** The books as a plain fold over the transactions, sharing no code with the rollups. */
function fold(transactions, rates) {
  const moves = transactions.flatMap((entry) => {
    const amount = toMoney(entry.amount);
    const earned = entry.direction !== 'transfer' && !entry.debtId && !entry.adjustment;
    const refund = categories.some(({ id, kind }) => id === entry.categoryId && kind === 'expense');
    const side = earned && (entry.direction === 'in' && !refund ? 'income' : 'expense');
    const near = { ...entry, side, amount: entry.direction === 'in' ? amount : -amount };
    return entry.toWalletId
      ? [near, { ...near, walletId: entry.toWalletId, amount: toMoney(entry.toAmount ?? entry.amount) }]
      : near;
  });
  function worth({ amount, walletId, date }) {
    const { currency } = wallets.find(({ id }) => id === walletId);
    if (currency === 'USD') return amount;
    const months = Object.keys(rates[currency] ?? {}).sort();
    const month = months.findLast((each) => each <= date) ?? months[0];
    return month ? (amount * toMoney(rates[currency][month])) / ONE : 0n;
  }
  for (const { id, openingBalance, heldSince } of wallets) {
    const days = moves.filter(({ walletId }) => walletId === id).map(({ date }) => date);
    moves.push({ walletId: id, amount: toMoney(openingBalance), date: [heldSince ?? '', ...days].sort()[0] });
  }
  const balance = ({ id }, through) =>
    sum(moves.filter(({ walletId, date }) => walletId === id && date <= through).map(({ amount }) => amount));
  return { moves, worth, balance };
}

async function check(reader, { moves, worth, balance }, selection) {
  const { range, walletIds, categoryIds, personIds } = selection;
  const among = (chosen, id) => chosen?.includes(id) ?? true;
  const during =
    (days) =>
    ({ date }) =>
      date >= days.from && date <= days.to;
  const matches = moves
    .filter(during(range))
    .filter(
      (move) =>
        among(walletIds, move.walletId) &&
        among(categoryIds, move.categoryId) &&
        among(personIds, move.personId),
    );
  const expected = (side, keep) =>
    sum(matches.filter((move) => move.side === side && keep(move)).map(worth)) *
    (side === 'income' ? 1n : -1n);

  async function expectDrillDown(detail, value) {
    const figure = await readFigure(reader, detail);
    const rows = await listPostings(reader, figure.filter);
    const listed = sum(
      rows.map((row) =>
        detail.selection.currency ? row.amount : worth({ ...row, date: row.transaction.date }),
      ),
    );
    expect([figure.value, figure.listed.count]).toEqual([value, rows.length]);
    expect((figure.carried ?? 0n) + (detail.outgoing ? -listed : listed) + (figure.rates ?? 0n)).toBe(value);
  }

  for (const side of ['income', 'expense']) {
    for (const axis of ['category', 'person', 'wallet']) {
      const groups = [...(await breakdown(reader, selection, axis))];
      expect(sum(groups.map(([, sides]) => sides[side].value))).toBe(expected(side, () => true));
      for (const [id, sides] of groups) {
        const value = expected(side, (move) => move[`${axis}Id`] === id);
        expect(sides[side].value).toBe(value);
        await expectDrillDown(sideDetail(side, { ...selection, [`${axis}Ids`]: [id] }), value);
      }
    }
    const points = [
      ...(await trend(reader, selection, 'month')),
      ...(await trend(reader, selection, 'year')),
    ];
    for (const point of points) {
      expect(point[side].value).toBe(expected(side, during(daysOf(point.bucket, range))));
    }
  }

  const holdings = { range, walletIds };
  const held = wallets.filter(({ id }) => among(walletIds, id));
  const totalOn = (date) =>
    sum(held.map((wallet) => worth({ amount: balance(wallet, date), walletId: wallet.id, date })));
  const eve = shiftDay(range.from, -1);
  const statements = await walletStatements(reader, holdings);
  for (const { wallet, own } of statements) {
    expect([own.opening, own.opening + movesOf(own), own.closing]).toEqual(
      [eve, range.to, range.to].map((date) => balance(wallet, date)),
    );
    await expectDrillDown(
      balanceDetail('', { walletIds: [wallet.id], currency: wallet.currency }, range.to),
      own.closing,
    );
  }
  const all = combined(statements);
  const moved = sum(
    moves
      .filter(during(range))
      .filter(({ walletId }) => among(walletIds, walletId))
      .map(worth),
  );
  expect([all.opening, movesOf(all), all.opening + moved + all.rates, all.closing]).toEqual([
    totalOn(eve),
    moved,
    totalOn(range.to),
    totalOn(range.to),
  ]);
  await expectDrillDown(balanceDetail('', holdings, range.to), all.closing);
  for (const { bucket, value } of await balanceLine(reader, holdings, 'month')) {
    expect(value).toBe(totalOn(daysOf(bucket, range).to));
  }

  const loans = await loansIn(reader, { range });
  for (const { id, direction, principal, owedSince, forgivenOn } of debts) {
    const owed = moves
      .filter(({ debtId }) => debtId === id)
      .map(({ date, amount, debtAmount }) => {
        const counted = debtAmount ? toMoney(debtAmount) * (amount < 0n ? -1n : 1n) : amount;
        return [date, direction === 'lent' ? -counted : counted];
      });
    if (owedSince) owed.push([owedSince, toMoney(principal)]);
    if (forgivenOn) owed.push([forgivenOn, -sum(owed.map(([, value]) => value))]);
    const owedOn = (through) => sum(owed.filter(([date]) => date <= through).map(([, value]) => value));

    const own = loans.filter(({ debt }) => debt.id === id);
    const lines = loanLines(own, direction, { range, currency: 'USD' });
    const values = lines.map(({ value }) => value);
    expect([values[0], sum(values.slice(0, -2)), values.at(-2)]).toEqual(
      [eve, range.to, range.to].map(owedOn),
    );
    for (const { value, opens } of lines) {
      expect(sum((await readOwed(reader, opens)).events.map((event) => event.owed))).toBe(value);
    }
  }
}

test('after any edits the rollups equal a plain fold, statements reconcile and drill-downs add up', async () => {
  const { vault } = await installed({
    premium: true,
    ledger: aLedger({ wallets, categories, people, debts }),
  });
  const [transactions, rates] = [new Map(), { EUR: {}, ETH: {} }];
  const rateIds = new Map();

  async function apply({ put: fields, remove, rate, currency, on }) {
    if (fields) {
      transactions.set(fields.id, transactionOf(fields));
      return save(vault, { transactions: [transactions.get(fields.id)] });
    }
    if (remove)
      return (
        transactions.delete(remove) && vault.write(() => [removal({ record: 'transaction', id: remove })])
      );
    const month = on.slice(0, 7);
    const id = rateIds.get(currency + month) ?? randomUUID();
    rateIds.set(currency + month, id);
    rates[currency][month] = rate;
    return vault.write(() => [{ record: 'rate', id, base: 'USD', currency, month, rate }]);
  }

  // The runs share one vault, so each edits, back-dates and deletes what the earlier ones left.
  await fc.assert(
    fc.asyncProperty(
      steps,
      fc.array(question, { minLength: 4, maxLength: 4 }),
      async (changes, questions) => {
        for (const change of changes) await apply(change);
        const plain = fold([...transactions.values()], rates);
        await expectBooksToAddUp(vault);
        for (const selection of questions) await vault.read((reader) => check(reader, plain, selection));
      },
    ),
    { seed: 20270106, numRuns: Number(process.env.RUNS ?? 12), endOnFailure: true },
  );
}, 120_000);
