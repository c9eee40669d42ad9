import { listPostings } from '@/database/postings';
import { axisTicks, labelledColumns } from '@/features/reports/axis';
import { balanceDetail, sideDetail } from '@/features/reports/details';
import { readFigure } from '@/features/reports/figure.repository';
import {
  customPeriod,
  needsPremium,
  periodText,
  rangeOf,
  stepped,
  stretchBefore,
} from '@/features/reports/periods';
import { withShares } from '@/features/reports/shares';
import { readOverview, readPeople, readRanking, readWallets } from '@/features/reports/views.repository';
import { shiftDay } from '@/ledger/calendar';
import { sum, toDecimal, toMoney } from '@/ledger/money';

import { aCategory, aLoan, aPerson, aWallet } from '../../../support/ledgers';
import { books, entry, JUNE, month, plain, scopeOf, today } from './books';

test('transfers, loans and adjustments are neither income nor spending, and deleted wallets count nowhere', async () => {
  const [cash, bank, ana] = [aWallet({ openingBalance: '1000' }), aWallet(), aPerson('Ana')];
  const first = aLoan(cash, ana, 'lent', '250', { date: '2026-05-03', dueDate: '2026-06-19' });
  const second = aLoan(cash, ana, 'lent', '50', { date: today, dueDate: today });
  const read = await books({
    wallets: [cash, bank],
    people: [ana],
    debts: [first.debt, second.debt],
    transactions: [
      first.entry,
      second.entry,
      entry(cash, 'in', '100', { debtId: first.debt.id, personId: ana.id }),
      entry(bank, 'in', '900'),
      entry(bank, 'out', '40'),
      entry(bank, 'out', '5', { adjustment: true }),
      entry(bank, 'transfer', '300', { toWalletId: cash.id }),
      entry(aWallet(), 'out', '77'),
    ],
  });
  expect(plain(await read(readOverview, JUNE))).toMatchObject({
    now: { income: { value: '900', count: 1 }, expense: { value: '40', count: 1 } },
    statement: { opening: '750', rates: '0', closing: '1655' },
  });
  const people = await read(readPeople, JUNE);
  expect(people.now.has(ana.id)).toBe(false);
  expect(plain(people.loans)).toMatchObject([
    { opening: '250', loan: '0', repayment: '-100', closing: '150', overdue: '150' },
    { opening: '0', loan: '50', repayment: '0', closing: '50', overdue: '0' },
  ]);
  const may = await read(readPeople, scopeOf(month('2026-05')));
  expect(plain(may.loans)).toMatchObject([{ closing: '250', overdue: '0' }]);
});

test('a wallet without a rate is named and left out', async () => {
  const wallets = [
    ['EUR', '200'],
    ['TRY', '3000'],
    ['XAU-G', '10'],
  ].map(([currency, openingBalance]) => aWallet({ currency, openingBalance }));
  const read = await books({ baseCurrency: 'EUR', wallets, rates: { TRY: { '2026-06': '0.025' } } });
  expect(plain((await read(readOverview, JUNE)).statement.closing)).toBe('275');
  const { statements } = await read(readWallets, JUNE);
  expect(statements.filter(({ converted }) => !converted).map(({ wallet }) => wallet.currency)).toEqual([
    'XAU-G',
  ]);
});

test('a new rate leaves the past alone, and what it changes is a line of its own', async () => {
  const read = await books({
    wallets: [aWallet({ currency: 'BTC', openingBalance: '0.1' })],
    rates: { BTC: { '2026-01': '40000', '2026-06': '60000' } },
  });
  const half = plain(await read(readOverview, scopeOf({ from: '2026-01-01', to: '2026-06-30' })));
  expect(half.line.map(({ value }) => value)).toEqual(['4000', '4000', '4000', '4000', '4000', '6000']);
  expect(plain(await read(readOverview, JUNE))).toMatchObject({
    now: { income: { value: '0' } },
    statement: { opening: '4000', rates: '2000', closing: '6000' },
  });
});

test('no free report, comparison or drill-down reaches before the window, while balances do', async () => {
  const [cash, old] = [aWallet({ openingBalance: '500' }), aCategory('Old')];
  const transactions = [
    entry(cash, 'out', '70', { date: '2026-05-21', categoryId: old.id }),
    entry(cash, 'out', '4', { date: '2026-05-22' }),
  ];
  const read = await books({ wallets: [cash], categories: [old], transactions }, false);
  const greedy = scopeOf({ from: '2026-05-01', to: today }, { previous: month('2026-04') });

  const overview = plain(await read(readOverview, greedy));
  expect(overview).toMatchObject({
    before: null,
    now: { expense: { value: '4' } },
    statement: { opening: '430', closing: '426' },
  });
  expect([overview.line.length, overview.line[0].bucket, overview.bars[0].bucket]).toEqual([
    30,
    '2026-05-22',
    '2026-05-22',
  ]);
  expect([...(await read(readRanking, greedy, 'category')).now.keys()]).toEqual([null]);

  const spent = await read(readFigure, sideDetail('expense', { range: greedy.range, categoryIds: [old.id] }));
  expect([spent.value, await read(listPostings, spent.filter)]).toEqual([0n, []]);
  const balance = await read(readFigure, balanceDetail('Balance', greedy, today));
  expect(plain(balance)).toMatchObject({ carried: '430', listed: { value: '-4', count: 1 }, value: '426' });
});

describe('periods', () => {
  const timeline = { today: '2026-03-31', began: '2023-08-09', visibleFrom: null };
  const text = (period) => periodText(rangeOf(period, timeline));

  test.each([
    ['last30', '2 Mar – 31 Mar 2026', '31 Jan – 1 Mar 2026'],
    ['thisMonth', 'March 2026', 'February 2026'],
    ['lastMonth', 'February 2026', 'January 2026'],
    ['threeMonths', 'Jan – Mar 2026', 'Oct – Dec 2025'],
    ['sixMonths', 'Oct 2025 – Mar 2026', 'Apr – Sep 2025'],
    ['twelveMonths', 'Apr 2025 – Mar 2026', 'Apr 2024 – Mar 2025'],
    ['thisYear', '2026', '2025'],
  ])('%s is %s, after %s', (kind, now, before) => {
    expect([text({ kind, steps: 0 }), text(stepped({ kind, steps: 0 }, -1, timeline))]).toEqual([
      now,
      before,
    ]);
  });

  test.each([
    ['thisMonth', '2027-01-07', '1 Dec – 7 Dec 2026'],
    ['thisMonth', '2026-03-30', 'February 2026'],
    ['thisMonth', '2026-02-28', 'January 2026'],
    ['lastMonth', '2027-01-07', 'November 2026'],
    ['threeMonths', '2027-01-07', '1 Aug – 7 Oct 2026'],
    ['thisYear', '2028-02-29', 'Jan – Feb 2027'],
    ['last30', '2026-03-31', '31 Jan – 1 Mar 2026'],
  ])('%s on %s is compared with %s', (kind, day, stretch) => {
    expect(periodText(stretchBefore({ kind, steps: 0 }, { ...timeline, today: day }))).toBe(stretch);
  });

  test('nothing is compared with a stretch that began before the books or the free window', () => {
    const before = (more) => stretchBefore({ kind: 'thisMonth', steps: 0 }, { ...timeline, ...more });
    expect([
      before({ began: '2026-02-01' }),
      before({ began: '2026-02-02' }),
      before({ visibleFrom: '2026-02-02' }),
    ]).toEqual([month('2026-02'), null, null]);
  });

  test('a period inside the free window is free', () => {
    const free = { ...timeline, today: '2026-03-30', visibleFrom: '2026-03-01' };
    const week = customPeriod({ from: '2026-03-02', to: '2026-03-08' });
    const periods = [{ kind: 'last30', steps: 0 }, { kind: 'thisMonth', steps: 0 }, week];
    expect(periods.map((period) => needsPremium(period, free))).toEqual([false, false, false]);
    expect(periods.map((period) => needsPremium({ ...period, steps: -1 }, free))).toEqual([true, true, true]);
  });

  test('the arrows stop at the present, and all time has no neighbour', () => {
    expect(stepped({ kind: 'thisMonth', steps: 0 }, 1, timeline)).toBeNull();
    expect(text(stepped({ kind: 'lastMonth', steps: 0 }, 1, timeline))).toBe('March 2026');
    expect(text({ kind: 'allTime', steps: 0 })).toBe('Aug 2023 – Mar 2026');
    expect(stepped({ kind: 'allTime', steps: 0 }, -1, timeline)).toBeNull();
  });

  test('a custom range steps by its own length, and a reversed one is refused', () => {
    const week = customPeriod({ from: '2024-03-01', to: '2024-03-07' });
    expect(text(stepped(week, -1, timeline))).toBe('23 Feb – 29 Feb 2024');
    expect(() => customPeriod({ from: '2024-03-02', to: '2024-03-01' })).toThrow('before the first day');
  });

  test('a transaction on the first of a month is in that month alone', async () => {
    const cash = aWallet();
    const read = await books({
      wallets: [cash],
      transactions: [entry(cash, 'out', '9', { date: '2026-03-01' })],
    });
    const march = await read(readOverview, scopeOf(month('2026-03'), { previous: month('2026-02') }));
    expect([march.now.expense.count, march.before.expense.count, march.bars[0].expense.count]).toEqual([
      1, 0, 1,
    ]);
  });
});

test('shares add up to exactly 100%', () => {
  const shares = (values) =>
    withShares(
      values.map((value) => ({ value })),
      ({ value }) => value,
    ).map(({ share }) => share);
  expect(shares([1n, 1n, 1n])).toEqual([334n, 333n, 333n]);
  expect(shares([3n, -5n, 1n])).toEqual([750n, 0n, 250n]);
  expect(shares([0n, -1n])).toEqual([0n, 0n]);
  expect(sum(shares(Array.from({ length: 200 }, (_, at) => BigInt(at * at + 1))))).toBe(1000n);
});

test.each([
  [['0'], ['0', '0.5']],
  [['120'], ['100', '150']],
  [
    ['-130', '260'],
    ['-200', '-100', '0', '100', '200', '300'],
  ],
  [
    ['1000010', '1000090'],
    ['1000000', '1010000'],
  ],
  [
    ['0.00000001', '0.00000003'],
    ['0.00000001', '0.000000015', '0.00000002', '0.000000025', '0.00000003'],
  ],
])('the axis for %j is %j', (values, ticks) => {
  expect(axisTicks(values.map(toMoney)).map(toDecimal)).toEqual(ticks);
});

test('one point and ten years both get readable labels', () => {
  expect([labelledColumns(1, 6), labelledColumns(12, 6), labelledColumns(120, 4)]).toEqual([
    [0],
    [1, 3, 5, 7, 9, 11],
    [0, 40, 79, 119],
  ]);
});

test('with a rate every month, each month is still converted at its own', async () => {
  const [euros, miles] = [aWallet({ currency: 'EUR' }), aWallet({ currency: 'MILES' })];
  const months = Array.from({ length: 48 }, (_, at) => shiftDay('2022-07-01', at, 'month'));
  const read = await books({
    wallets: [euros, aWallet({ currency: 'EUR' }), miles],
    rates: { EUR: Object.fromEntries(months.map((day, at) => [day.slice(0, 7), String(at + 1)])) },
    transactions: months.flatMap((date) => [
      entry(euros, 'out', '1.5', { date }),
      entry(euros, 'in', '9', { date, adjustment: true }),
      entry(miles, 'out', '7', { date }),
    ]),
  });
  const scope = scopeOf({ from: months[0], to: today });
  const overview = plain(await read(readOverview, scope));
  expect(overview.bars.map(({ expense }) => expense.value)).toEqual(['31.5', '225', '441', '657', '409.5']);
  const spent = { value: '1764', count: 48 };
  expect([overview.now.expense, plain((await read(readWallets, scope)).now.get(euros.id).expense)]).toEqual([
    spent,
    spent,
  ]);
});
