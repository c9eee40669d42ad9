import { randomUUID } from 'node:crypto';

import * as fc from 'fast-check';

import { drawFill } from '@/features/decoy/generator/first-fill';
import { pricesIn } from '@/features/decoy/generator/prices';
import { seededRng } from '@/features/decoy/generator/rng';
import { drawTopUp } from '@/features/decoy/generator/top-up';
import { holdingsOf, newCharacter, recordsOf } from '@/features/decoy/invent.service';
import { changeEntry, dropWallet, removeEntry, renameWallet, unchanged } from '@/features/decoy/plan-edits';
import { daysFrom, shiftDay } from '@/ledger/calendar';
import { placesProblem } from '@/ledger/currency';
import { CURRENCY_NAMES } from '@/ledger/currency-names';
import { proportion, sum, toDecimal, toMoney } from '@/ledger/money';
import { starterRecords } from '@/ledger/starter-records';

const RUNS = Number(process.env.RUNS ?? 40);
const END = '2027-03-09';
const CURRENCIES = [...CURRENCY_NAMES.keys()];
const starters = starterRecords('USD', randomUUID).map((draft) => ({
  ...draft,
  updatedAt: 0,
  deleted: false,
}));

const request = (answers, seed, records = starters, today = END) => ({
  ...newCharacter(answers, String(seed)),
  today,
  holdings: holdingsOf(records),
  rng: seededRng(`${seed} ${today}`),
  newId: randomUUID,
});
const fill = (answers, seed = 1) => drawFill(request(answers, seed));
const seeds = (count) => Array.from({ length: count }, (_, seed) => seed);
const median = (values) => [...values].sort((one, other) => one - other)[Math.floor(values.length / 2)];
const filed = ({ entries, labels }, name) =>
  entries.filter(({ categoryId }) => labels.some((one) => one.id === categoryId && one.name === name));
const textOf = ({ wallets, labels, entries }) =>
  [...wallets, ...labels]
    .map(({ name }) => name)
    .concat(entries.map(({ note }) => note))
    .join('\n');

/** Replays a plan apart from the app's own arithmetic, failing if a wallet is ever overdrawn. Returns the total. */
function replay({ wallets, entries }) {
  const held = Object.fromEntries(wallets.map((wallet) => [wallet.id, wallet.held + wallet.added]));
  const overdrafts = entries.filter(({ walletId, toWalletId, direction, amount }) => {
    held[walletId] += direction === 'in' ? amount : -amount;
    if (toWalletId) held[toWalletId] += amount;
    return amount <= 0n || Object.values(held).some((balance) => balance < 0n);
  });
  expect(overdrafts.map(({ date }) => date)).toEqual([]);
  expect(entries.map(({ date }) => date)).toEqual(entries.map(({ date }) => date).sort());
  return sum(Object.values(held));
}

describe('a first fill', () => {
  test('has a price level for every currency, in steps that the currency allows', () => {
    expect(
      CURRENCIES.filter((code) => !pricesIn(code) || placesProblem(toDecimal(pricesIn(code).step), code)),
    ).toEqual([]);
  });

  test('is never overdrawn and ends near the total, in any currency and at any size', () => {
    const lunches = fc.integer({ min: -10, max: 70 }).map((tenths) => 10 ** (tenths / 10));
    fc.assert(
      fc.property(fc.constantFrom(...CURRENCIES), lunches, fc.nat(), (currency, size, seed) => {
        const total = pricesIn(currency).exact(pricesIn(currency).lunches(size));
        const plan = fill({ currency, total: toDecimal(total) }, seed);
        expect(Math.abs(proportion(replay(plan), total) - 1)).toBeLessThan(0.07);
        expect(plan.entries.at(-1).date <= END).toBe(true);
        const figures = [
          ...plan.entries.map(({ amount }) => amount),
          ...plan.wallets.map(({ added }) => added),
        ];
        expect(figures.map(toDecimal).filter((figure) => placesProblem(figure, currency))).toEqual([]);
      }),
      { numRuns: 2 * RUNS, seed: 2027, endOnFailure: true },
    );
  });

  test('takes any total above zero: one that is too small gives fewer entries', () => {
    const [tiny, usual] = ['0.01', '3000'].map((total) => fill({ currency: 'USD', total }));
    expect(replay(tiny)).toBe(toMoney('0.01'));
    expect(tiny.entries.length).toBeGreaterThan(0);
    expect(tiny.entries.length).toBeLessThan(usual.entries.length / 3);

    const pinched = fill({ currency: 'USD', total: '5', pay: '4000', lastPayDay: END, rent: '1500' });
    expect(proportion(replay(pinched), toMoney('5'))).toBeCloseTo(1, 1);
    expect(pinched.lacksPay).toBe(true);
    const huge = fill({ currency: 'KWD', total: '999999999999999', cashName: 'Cash' });
    expect(recordsOf(huge, holdingsOf(starters), Date.now(), seededRng('')).length).toBeGreaterThan(100);
  });

  // The ranges are those of eight published personal logs, over 90 days.
  test.each([
    ['USD', '3000'],
    ['CAD', '800'],
    ['EUR', '12000'],
    ['INR', '40000'],
    ['KES', '30000'],
  ])('has the figures of real logs, in %s at %s', (currency, total) => {
    const percent = (items, holds) => (100 * items.filter(holds).length) / items.length;
    const draws = seeds(RUNS).map((seed) => {
      const entries = fill({ currency, total }, seed).entries.filter(({ date }) => date > shiftDay(END, -90));
      const notes = entries.flatMap(({ note }) => note?.toLowerCase() ?? []);
      const spends = entries
        .filter(({ direction }) => direction === 'out')
        .map(({ amount }) => Number(toDecimal(amount)));
      return {
        noted: percent(entries, ({ note }) => note),
        severalWords: percent(notes, (note) => note.includes(' ')),
        distinct: percent(notes, (note, at) => notes.indexOf(note) === at),
        categories: new Set(entries.flatMap(({ categoryId }) => categoryId ?? [])).size,
        largest: Math.max(...spends) / median(spends),
        whole: percent(spends, Number.isInteger),
      };
    });
    const ranges = {
      ...{
        noted: [35, 100],
        severalWords: [38, 100],
        distinct: [48, 97],
        categories: [10, 20],
        largest: [7, 243],
      },
      ...(['USD', 'CAD'].includes(currency) && { whole: [3, 12] }),
    };
    const medians = Object.keys(ranges).map((name) => [name, median(draws.map((draw) => draw[name]))]);
    expect(medians.filter(([name, value]) => value < ranges[name][0] || value > ranges[name][1])).toEqual([]);
  });

  test('invents nothing that needs explaining, and each refund matches a purchase', () => {
    const plans = seeds(RUNS).map((seed) =>
      fill({ currency: ['USD', 'GBP', 'NGN'][seed % 3], total: `${10 ** (2 + (seed % 5))}` }, seed),
    );
    let refunds = 0;
    for (const plan of plans) {
      expect(textOf(plan)).not.toMatch(
        /\b(side work|drawer|stash|hotel|flight|taxi|bar|beer|wine|flowers|gift|doctor|rent|undefined)\b/i,
      );
      expect(
        plan.wallets.filter(({ name }) => !/^(bank|card|debit|cash|wallet|savings)/i.test(name)),
      ).toEqual([]);
      expect(plan.entries.filter(({ personId }) => personId)).toEqual([]);
      expect(filed(plan, 'Groceries').filter(({ date }) => /(12-25|01-01)$/.test(date))).toEqual([]);
      for (const back of plan.entries.filter(
        (one) => one.direction === 'in' && !filed(plan, 'Wages').includes(one),
      )) {
        const bought = plan.entries.find(
          ({ amount, categoryId }) => amount === back.amount && categoryId === back.categoryId,
        );
        expect(bought.direction).toBe('out');
        refunds += 1;
      }
    }
    expect(refunds).toBeGreaterThan(0);
    expect(textOf(fill({ currency: 'EUR' }, 7))).toBe(textOf(fill({ currency: 'EUR' }, 7)));
  });

  test('uses what the owner tells it, in any language', () => {
    const answers = {
      ...{ currency: 'JPY', total: '900000', income: 'Pension', pay: '160000', lastPayDay: '2027-02-15' },
      ...{ rent: '62000', lastRentDay: '2027-02-27', bankName: 'ゆうちょ', cashName: '財布', travel: 'none' },
      ...{
        grocers: 'まいばすけっと、 OK ストア,,',
        eateries: '松屋',
        shops: 'ダイソー',
        people: 'はな，Ken',
        english: false,
      },
    };
    const plan = fill(answers);
    expect(plan.wallets.map(({ name }) => name)).toEqual(['ゆうちょ', '財布']);
    const told = (name) =>
      filed(plan, name)
        .slice(-3)
        .map(({ date, amount }) => `${date} ${toDecimal(amount)}`);
    expect(told('Pension')).toEqual(['2026-12-15 160000', '2027-01-15 160000', '2027-02-15 160000']);
    expect(told('Rent')).toEqual(['2026-12-27 62000', '2027-01-27 62000', '2027-02-27 62000']);
    expect(filed(plan, 'Transport')).toEqual([]);
    expect(new Set(plan.entries.flatMap(({ note }) => note ?? []))).toEqual(
      new Set(['まいばすけっと', 'OK ストア', '松屋', 'ダイソー']),
    );
    expect(plan.labels.filter(({ kind }) => kind === 'person').map(({ name }) => name)).toContain('はな');
    expect(textOf(fill({ ...answers, english: true }))).not.toMatch(/Lawson|Aeon|Starbucks|Amazon/i);

    const unpaid = fill({ currency: 'EUR', total: '400', income: null });
    expect(unpaid.entries.filter(({ direction, refund }) => direction === 'in' && !refund)).toEqual([]);
    expect(() => fill({ currency: 'EUR', bankName: 'Giro', cashName: 'giro ' })).toThrow('has that name');
  });
});

test('edits reach one entry or its whole series, and never overdraw a wallet or change the total', () => {
  const plan = fill({ currency: 'EUR', total: '6000', rent: '700' });
  const [rent] = filed(plan, 'Rent');
  const rents = (reach) =>
    filed(changeEntry(plan, rent, { ...unchanged(rent), amount: '101', reach }), 'Rent').map(({ amount }) =>
      toDecimal(amount),
    );
  expect(new Set(rents('series'))).toEqual(new Set(['101']));
  expect(rents('one').filter((amount) => amount === '101')).toHaveLength(1);
  expect(filed(removeEntry(plan, rent, 'series'), 'Rent')).toEqual([]);
  expect(() => changeEntry(plan, rent, { ...unchanged(rent), amount: '99999' })).toThrow('below zero');
  expect(() => removeEntry(plan, filed(plan, 'Wages')[0], 'series')).toThrow('below zero');
  expect(() => renameWallet(plan, plan.wallets[0].id, { name: plan.wallets[1].name })).toThrow(
    'has that name',
  );

  let merged = plan;
  while (merged.wallets.length > 1) merged = dropWallet(merged, merged.wallets[0].id);
  expect(replay(merged)).toBe(replay(plan));
  expect(() => dropWallet(merged, merged.wallets[0].id)).toThrow('has to stay');
});

describe('a top-up', () => {
  const accepted = (records, plan) => [
    ...new Map(
      [...records, ...recordsOf(plan, holdingsOf(records), Date.now() * 2, seededRng(''))].map((one) => [
        one.id,
        one,
      ]),
    ).values(),
  ];

  test.each(seeds(Math.ceil(RUNS / 10)))(
    'keeps pay, rent, pace and total steady for a year (seed %i)',
    (seed) => {
      const answers = { currency: 'EUR', total: '5000', pay: '1900', lastPayDay: '2027-01-31', rent: '750' };
      const first = fill(answers, seed);
      let [records, today, total] = [accepted(starters, first), END, 0n];
      const added = [];
      for (const days of [15, 40, 21, 120, 14, 30, 125]) {
        today = shiftDay(today, days);
        const plan = drawTopUp(request(answers, seed, records, today));
        total = replay(plan);
        records = accepted(records, plan);
        added.push(...plan.entries);
      }
      const year = { labels: first.labels, entries: added };
      for (const [name, amount] of [
        ['Wages', '1900'],
        ['Rent', '750'],
      ]) {
        expect(filed(year, name).map((one) => toDecimal(one.amount))).toEqual(Array(12).fill(amount));
        expect(new Set(filed(year, name).map(({ date }) => date.slice(0, 7))).size).toBe(12);
      }
      const pace = added.length / 365 / (first.entries.length / daysFrom(first.entries[0].date, END));
      expect(Math.abs(Math.log(pace))).toBeLessThan(0.4);
      expect(Math.abs(proportion(total - toMoney('5000'), toMoney('1900')))).toBeLessThan(1.5);
    },
  );

  test('brings back no habit that the owner removed', () => {
    const answers = { currency: 'EUR', total: '5000' };
    const drawn = fill(answers);
    const [unwanted] = filed(drawn, 'Groceries');
    const edited = removeEntry(drawn, unwanted, 'series');
    const next = request(answers, 1, accepted(starters, edited), shiftDay(END, 60));
    const hasIt = (dropped) =>
      drawTopUp({ ...next, dropped }).entries.some(({ series }) => series === unwanted.series);
    expect([hasIt([]), hasIt(edited.dropped)]).toEqual([true, false]);
  });

  test('learns hand-made rows: fortnightly pay and the rent, but no one-off, and nothing that was typed meanwhile', () => {
    const wallet = {
      record: 'wallet',
      id: randomUUID(),
      name: 'Giro',
      type: 'bank',
      currency: 'EUR',
      openingBalance: '6000',
    };
    const row = (date, direction, amount, category, note = null) => ({
      ...{ record: 'transaction', walletId: wallet.id, toWalletId: null, date, direction, amount, note },
      categoryId: starters.find(({ name }) => name === category).id,
    });
    const rows = [
      ...seeds(7).map((n) => row(shiftDay('2026-12-04', 14 * n), 'in', '612.4', 'Wages')),
      ...seeds(4).map((n) => row(shiftDay('2026-12-03', n, 'month'), 'out', '800', 'Rent', 'Miete')),
      ...seeds(47).map((n) => row(shiftDay('2026-12-05', 2 * n), 'out', `${20 + n}.37`, 'Groceries')),
      row('2027-01-20', 'out', '1400', 'Shopping', 'laptop'),
      row('2027-05-04', 'out', '800', 'Rent', 'paid late'),
    ];
    const { entries } = drawTopUp(
      request({ currency: 'EUR' }, 1, [...starters, wallet, ...rows], '2027-05-08'),
    );
    const told = (name) =>
      filed({ entries, labels: starters }, name).map(({ date, amount, note }) =>
        [date.slice(5), toDecimal(amount), note].join(' ').trim(),
      );
    expect(told('Wages')).toEqual([
      '03-12 612.4',
      '03-26 612.4',
      '04-09 612.4',
      '04-23 612.4',
      '05-07 612.4',
    ]);
    expect(told('Rent')).toEqual(['04-03 800 Miete']);
    expect(entries.filter(({ note }) => note === 'laptop')).toEqual([]);
    expect(entries.length).toBeGreaterThan(20);
  });
});
