import { createHash, randomUUID } from 'node:crypto';

import * as fc from 'fast-check';

import { listChanges } from '@/database/changes';
import {
  acceptPlan,
  planFill,
  planTopUp,
  readFreshness,
  snapshotDecoy,
} from '@/features/decoy/decoy.service';
import { drawFill } from '@/features/decoy/generator/first-fill';
import { pricesIn } from '@/features/decoy/generator/prices';
import { seededRng } from '@/features/decoy/generator/rng';
import { drawTopUp } from '@/features/decoy/generator/top-up';
import { changeEntry, dropWallet, removeEntry, renameWallet, unchanged } from '@/features/decoy/plan-edits';
import { dayAt, daysFrom, shiftDay } from '@/ledger/calendar';
import { catalogOf } from '@/ledger/catalog';
import { placesProblem } from '@/ledger/currency';
import { CURRENCY_NAMES } from '@/ledger/currency-names';
import { proportion, sum, toDecimal, toMoney } from '@/ledger/money';
import { starterRecords } from '@/ledger/starter-records';

import { DECOY_CODE, installed, vaultOf } from '../../../support/devices';
import { aCategory, aLedger, anEntry, aWallet, daysAgo } from '../../../support/ledgers';

const END = '2027-03-09';
const DAY = 86_400_000;
const CURRENCIES = [...CURRENCY_NAMES.keys()];
const catalog = catalogOf(
  starterRecords('USD', randomUUID).map((draft) => ({ ...draft, updatedAt: 0, deleted: false })),
);
const idOf = (name) => [...catalog.categories.values()].find((category) => category.name === name).id;
const seeded = (seed) => seededRng(createHash('sha256').update(String(seed)).digest());

function fill(currency, total, seed) {
  let ids = 0;
  const holdings = { catalog, wallets: [], unused: [], room: 8, lastDay: null, history: [] };
  return drawFill({
    currency,
    total,
    holdings,
    installed: END,
    through: END,
    rng: seeded(seed),
    newId: () => `w${ids++}`,
  });
}

/** Replays a plan apart from the app's own arithmetic, failing if a wallet is ever overdrawn. */
function replay({ wallets, entries }) {
  const held = Object.fromEntries(wallets.map(({ id, start }) => [id, start]));
  const isOverdrawn = () => Object.values(held).some((balance) => balance < 0n);
  expect(isOverdrawn()).toBe(false);
  const overdrafts = entries.filter(({ walletId, toWalletId, direction, amount }) => {
    held[walletId] += direction === 'in' ? amount : -amount;
    if (toWalletId) held[toWalletId] += amount;
    return amount <= 0n || isOverdrawn();
  });
  expect(overdrafts.map(({ date }) => date)).toEqual([]);
  expect(entries.map(({ date }) => date)).toEqual(entries.map(({ date }) => date).sort());
  return { held, total: sum(Object.values(held)) };
}

/** Accepts the plan in memory and tops it up by some days. `history` is everything before the plan. */
function topUp({ plan, history }, days, seed) {
  const { held } = replay(plan);
  const all = [...history, ...plan.entries.map((entry) => ({ ...entry, everyday: true }))];
  const lastDay = all.at(-1).date;
  const holdings = {
    catalog: { ...catalog, baseCurrency: plan.currency },
    wallets: plan.wallets.map((wallet) => ({ ...wallet, start: held[wallet.id], origin: 'kept' })),
    unused: [],
    room: 0,
    lastDay,
    history: all.filter(({ date }) => date >= shiftDay(lastDay, -1, 'year')),
  };
  return { plan: drawTopUp(holdings, shiftDay(lastDay, days), seeded(seed)), history: all };
}

const anyLife = fc.record({
  currency: fc.constantFrom(...CURRENCIES),
  // From about three lunches to half a million.
  size: fc.integer({ min: 5, max: 57 }).map((tenths) => 10 ** (tenths / 10)),
  seed: fc.nat(),
});
const forAll = (numRuns, check) =>
  fc.assert(
    fc.property(anyLife, ({ currency, size, seed }) => {
      const total = pricesIn(currency).lunches(size);
      check(fill(currency, total, seed), { currency, total, seed });
    }),
    { numRuns, seed: 2027, endOnFailure: true },
  );

describe('a first fill', () => {
  test('has a price level for every currency, in steps that the currency allows', () => {
    expect(
      CURRENCIES.filter((code) => !pricesIn(code) || placesProblem(toDecimal(pricesIn(code).step), code)),
    ).toEqual([]);
  });

  test('is never overdrawn, and ends near the total and near today, in any currency and at any size', () =>
    forAll(80, (plan, { currency, total }) => {
      expect(Math.abs(proportion(replay(plan).total, total) - 1)).toBeLessThan(0.12);
      expect(daysFrom(plan.entries.at(-1).date, END)).toBeLessThanOrEqual(2);
      expect(plan.entries.at(-1).date <= END).toBe(true);
      expect(daysFrom(plan.entries[0].date, END)).toBeGreaterThan(45);
      expect(new Set(plan.wallets.map(({ name }) => name)).size).toBe(plan.wallets.length);
      const figures = [
        ...plan.entries.map(({ amount }) => amount),
        ...plan.wallets.map(({ start }) => start),
      ];
      expect(figures.map(toDecimal).filter((figure) => placesProblem(figure, currency))).toEqual([]);
    }));

  test('repeats for a seed, and shares no wallet name, note or amount across seeds', () => {
    const total = toMoney('5000');
    expect(fill('EUR', total, 1)).toEqual(fill('EUR', total, 1));
    const marks = Array.from({ length: 12 }, (_, seed) => fill('EUR', total, seed)).map(
      ({ wallets, entries }) => [
        ...wallets.map(({ name }) => name),
        ...entries.flatMap(({ note, amount }) => [note ?? [], toDecimal(amount)].flat()),
      ],
    );
    expect(marks[0].filter((mark) => marks.every((others) => others.includes(mark)))).toEqual([]);
  });

  test('refuses a total that no everyday life fits', () => {
    expect(() => fill('IDR', toMoney('500'), 1)).toThrow('too little to live on in IDR');
    expect(() => fill('KWD', toMoney('999999999999999'), 1)).toThrow('too much');
  });
});

describe('edits', () => {
  test('dropping wallets keeps the total and overdraws nothing, and the last one stays', () =>
    forAll(15, (drawn) => {
      let plan = drawn;
      while (plan.wallets.length > 1) {
        plan = dropWallet(plan, plan.wallets[0].id);
        expect(replay(plan).total).toBe(replay(drawn).total);
      }
      expect(() => dropWallet(plan, plan.wallets[0].id)).toThrow('has to stay');
    }));

  test('reach one entry or its whole series, and are refused if a wallet would go below zero', () => {
    const plan = [1, 2, 3, 4, 5, 6]
      .map((seed) => fill('EUR', toMoney('6000'), seed))
      .find(({ entries }) => entries.some(({ categoryId }) => categoryId === idOf('Rent')));
    const named = (of, name) => of.entries.filter(({ categoryId }) => categoryId === idOf(name));
    const [rent] = named(plan, 'Rent');
    const rents = (reach) =>
      named(changeEntry(plan, rent, { ...unchanged(rent), amount: '101', reach }), 'Rent').map(({ amount }) =>
        toDecimal(amount),
      );
    expect(new Set(rents('series'))).toEqual(new Set(['101']));
    expect(rents('one').filter((amount) => amount === '101')).toHaveLength(1);
    expect(named(removeEntry(plan, rent, 'series'), 'Rent')).toEqual([]);
    expect(() => changeEntry(plan, rent, { ...unchanged(rent), amount: '99999' })).toThrow('below zero');
    expect(() => removeEntry(plan, named(plan, 'Wages')[0], 'series')).toThrow('below zero');
    expect(() => renameWallet(plan, plan.wallets[0].id, { name: plan.wallets[1].name })).toThrow(
      'has that name',
    );
  });
});

describe('a top-up', () => {
  test('adds only missing days, and over a year neither overdraws, drifts nor changes its income', () =>
    forAll(14, (first, { currency, seed }) => {
      const monthly = (entries, direction) =>
        (sum(entries.filter((one) => one.direction === direction).map(({ amount }) => amount)) * 30n) /
        BigInt(daysFrom(entries[0].date, entries.at(-1).date));
      let books = { plan: first, history: [] };
      for (const days of [15, 40, 21, 120, 14, 30, 125]) {
        books = topUp(books, days, seed + days);
        const lastDay = books.history.at(-1).date;
        expect(
          books.plan.entries.filter(({ date }) => date <= lastDay || date > shiftDay(lastDay, days)),
        ).toEqual([]);
        expect(books.plan.entries.filter(({ amount }) => placesProblem(toDecimal(amount), currency))).toEqual(
          [],
        );
      }
      expect(
        Math.abs(proportion(replay(books.plan).total - replay(first).total, monthly(first.entries, 'out'))),
      ).toBeLessThan(2.5);
      const growth = proportion(monthly(books.plan.entries, 'in'), monthly(first.entries, 'in'));
      expect(Math.abs(Math.log(growth))).toBeLessThan(0.55);
    }));

  test('learns hand-made rows: fortnightly pay, the rent and the Saturday shop, but no one-off', () => {
    const row = (date, direction, amount, category, note = null) => ({
      date,
      direction,
      note,
      amount: toMoney(String(amount)),
      categoryId: idOf(category),
      walletId: 'w',
      toWalletId: null,
      personId: null,
    });
    const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
    const entries = [
      ...times(7, (n) => row(shiftDay('2026-12-04', 14 * n), 'in', 612.4, 'Wages')),
      ...times(4, (n) => row(shiftDay('2026-12-03', n, 'month'), 'out', 800, 'Rent', 'Miete')),
      ...times(14, (n) =>
        row(
          shiftDay('2026-12-05', 7 * n),
          'out',
          `${95 + ((n * 7) % 40)}.37`,
          'Groceries',
          n === 3 ? 'for the party' : null,
        ),
      ),
      row('2027-01-20', 'out', 1400, 'Shopping', 'laptop'),
    ].sort((one, other) => one.date.localeCompare(other.date));
    const wallets = [
      { id: 'w', name: 'Giro', type: 'bank', currency: 'EUR', start: toMoney('3000'), awaited: 0n },
    ];
    const added = topUp({ plan: { currency: 'EUR', wallets, entries }, history: [] }, 62, 1).plan.entries;
    const told = (name) => added.filter(({ categoryId }) => categoryId === idOf(name));
    const brief = ({ date, amount, note }) => [date.slice(5), toDecimal(amount), note ?? []].flat().join(' ');

    expect(told('Wages').map(brief)).toEqual([
      '03-12 612.4',
      '03-26 612.4',
      '04-09 612.4',
      '04-23 612.4',
      '05-07 612.4',
    ]);
    expect(told('Rent').map(brief)).toEqual(['04-03 800 Miete', '05-03 800 Miete']);
    expect(told('Shopping')).toEqual([]);
    expect(told('Groceries').length).toBeGreaterThan(3);
    expect(
      told('Groceries').filter(({ date, note }) => note || ![5, 6, 0].includes(new Date(date).getUTCDay())),
    ).toEqual([]);
  });
});

describe('in the vaults', () => {
  const everything = (vault) =>
    vault.read(({ books }) => listChanges(books, { after: 0, localOnly: false }, 9999));

  test('a fill and a top-up reach only the decoy, as if typed in since the install', async () => {
    const { gate, vault, device, time } = await installed({ decoy: {} });
    const installedAt = time.wall - 200 * DAY;
    await device.storage.set('installedAt', String(installedAt));
    const before = await everything(vault);

    const empty = await snapshotDecoy(gate, vault);
    const plan = planFill(vault, empty, { currency: 'JPY', total: '400000' });
    expect(await readFreshness(gate, vault)).toEqual({ age: null });
    await acceptPlan(gate, vault, empty, plan);
    await expect(acceptPlan(gate, vault, empty, plan)).rejects.toThrow('has changed');

    time.wall += 20 * DAY;
    expect((await readFreshness(gate, vault)).age).toBeGreaterThanOrEqual(20);
    const stale = await snapshotDecoy(gate, vault);
    expect(stale.wallets.map(({ start }) => start)).toEqual(
      plan.wallets.map(({ id }) => replay(plan).held[id]),
    );
    const more = planTopUp(vault, stale);
    await acceptPlan(gate, vault, stale, more);
    expect((await readFreshness(gate, vault)).age).toBeLessThan(14);
    expect(await everything(vault)).toEqual(before);

    gate.lock();
    await gate.unlock(DECOY_CODE);
    const decoy = vaultOf(gate);
    expect(await snapshotDecoy(gate, decoy)).toBeNull();
    expect(decoy.state.getState().catalog.baseCurrency).toBe('JPY');
    const written = (await everything(decoy))
      .map(({ record }) => record)
      .filter(({ record }) => record !== 'category');
    const rows = written.filter(({ record }) => record === 'transaction');
    expect(rows).toHaveLength(plan.entries.length + more.entries.length);
    const stamps = written.map(({ updatedAt }) => updatedAt);
    expect(stamps[0]).toBeGreaterThanOrEqual(installedAt);
    expect(stamps.at(-1)).toBeLessThanOrEqual(time.wall);
    expect(stamps.filter((stamp, index) => stamp - stamps[index - 1] < 2000)).toEqual([]);
    expect(rows.filter(({ date, updatedAt }) => dayAt(updatedAt) < date)).toEqual([]);
    expect(new Set(stamps.map(dayAt)).size).toBeGreaterThan(25);
    await gate.stop();
  });

  test('a fill uses the wallets that are there, within the limit, and a lone entry is enough to go on', async () => {
    const wallets = ['Purse', ...'BCDEFGH'].map((name) =>
      aWallet({ name, type: name === 'Purse' ? 'cash' : 'giftcard', openingBalance: '20' }),
    );
    const { gate, vault } = await installed({ decoy: { ledger: aLedger({ wallets }) } });
    const snapshot = await snapshotDecoy(gate, vault);
    expect(() => planFill(vault, snapshot, { currency: 'EUR', total: '900' })).toThrow('no room');
    expect(() => planFill(vault, snapshot, { currency: 'USD', total: '60' })).toThrow('already hold');
    await acceptPlan(gate, vault, snapshot, planFill(vault, snapshot, { currency: 'USD', total: '900' }));
    const filled = await snapshotDecoy(gate, vault);
    expect(filled.wallets.map(({ name }) => name).sort()).toEqual(wallets.map(({ name }) => name).sort());
    expect(proportion(sum(filled.wallets.map(({ start }) => start)), toMoney('900'))).toBeCloseTo(1, 0.6);
    await gate.stop();

    const [purse, food] = [aWallet({ openingBalance: '300' }), aCategory('Food')];
    const transactions = [anEntry(purse, 'out', '12', { date: daysAgo(40), categoryId: food.id })];
    const thin = await installed({
      decoy: { ledger: aLedger({ wallets: [purse], categories: [food], transactions }) },
    });
    const plan = planTopUp(thin.vault, await snapshotDecoy(thin.gate, thin.vault));
    expect(plan.entries.length).toBeGreaterThan(3);
    expect(replay(plan).total).toBeGreaterThanOrEqual(0n);
    await thin.gate.stop();
  });
});
