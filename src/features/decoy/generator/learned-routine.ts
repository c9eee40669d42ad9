import { type Day, daysFrom, shiftDay } from '@/ledger/calendar';
import { type Money, proportion, sum } from '@/ledger/money';

import type { Entry } from '../plan';
import { dueDays, isRestDay, MONTH_DAYS, workdayBy } from './days';
import { least, most, scaled, toStep } from './prices';
import { findSeries, median, type Series } from './recurring';
import type { Refill, Routine, Setting, Wish } from './routine';

function grouped<Item>(items: readonly Item[], keyOf: (item: Item) => string | number): Item[][] {
  const groups = new Map<string | number, Item[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return [...groups.values()];
}

const kindOf = ({ direction, categoryId, toWalletId }: Entry) => [direction, categoryId, toWalletId].join();

/** A new row after the model. A note or a person that came up only once belongs to that occasion. */
function after(model: Entry, kin: readonly Entry[], date: Day, amount: Money, series: string): Wish {
  const ifUsual = (field: 'note' | 'personId') =>
    kin.some((other) => other !== model && other[field] === model[field]) ? model[field] : null;
  const { walletId, toWalletId, direction, categoryId } = model;
  return {
    walletId,
    toWalletId,
    direction,
    categoryId,
    personId: ifUsual('personId'),
    note: ifUsual('note'),
    date,
    amount,
    series,
    whim: 0,
  };
}

/** A nearby amount that is as round as the model's. */
function varied(value: Money, model: Money, { rng, prices }: Setting): Money {
  if (model === prices.tagged(model) && prices.grainOf(model) === prices.step) return prices.tagged(value);
  const grain = prices.grainOf(model);
  // Some amounts are round by accident; without this, each top-up would be rounder than the last.
  return toStep(value, rng.happens(0.12) && (grain / 10n) % prices.step === 0n ? grain / 10n : grain);
}

/** The next amount of a series: the same again if it is fixed, or else one that orphans as far as the others do. */
function nextAmount(rows: readonly Entry[], { rng, prices }: Setting): Money {
  const amounts = rows.map(({ amount }) => amount);
  const [newest = 0n, before] = amounts;
  const grain = amounts.map(prices.grainOf).reduce(least);
  const isFixed = amounts.filter((amount) => amount === newest).length > 0.7 * amounts.length;
  // The same figure twice running, where the others differ finely, is a new price.
  if (isFixed || (newest === before && grain * 40n < newest)) return newest;
  const logs = amounts.map((amount) => Math.log(proportion(amount, newest)));
  const mean = logs.reduce((total, log) => total + log) / logs.length;
  const spread = Math.hypot(...logs.map((log) => log - mean)) / Math.sqrt(logs.length - 1);
  return toStep(scaled(newest, Math.exp(mean) * rng.factor(Math.min(0.18, spread))), grain);
}

function continued({ rows, period, anchor, slips }: Series, name: string, setting: Setting): Wish[] {
  const { rng, prices, range } = setting;
  const isSalary = rows.every(
    ({ direction, date }) => direction === 'in' && !isRestDay(date, prices.currency),
  );
  // A salary is only ever early, so its latest showing is the day it is due.
  const start = isSalary && period === 'month' ? shiftDay(anchor, Math.max(...slips)) : anchor;
  return dueDays(start, period, shiftDay(range.to, 3))
    .map((due) => (isSalary ? workdayBy(due, prices.currency) : shiftDay(due, rng.pick(slips))))
    .filter((day) => daysFrom(day, range.from) <= 4)
    .map((day) =>
      after(
        rng.pick(rows.slice(0, 3)),
        rows,
        day < range.from ? range.from : day,
        nextAmount(rows, setting),
        name,
      ),
    );
}

/** Whether the wallet has paid out more than it earned over the last quarter, and so has nothing to put by. */
function isRunningDown(walletId: string, rows: readonly Entry[], lastDay: Day) {
  const since = shiftDay(lastDay, -3, 'month');
  const own = rows.filter((row) => row.walletId === walletId && row.date > since);
  return sum(own.map(({ direction, amount }) => (direction === 'in' ? amount : -amount))) < 0n;
}

/** Each missing week takes this kind of spending from some past week, which keeps its weekdays and its rhythm. */
function replayed(
  rows: readonly Entry[],
  weeks: readonly number[],
  weekOf: (day: Day) => number,
  setting: Setting,
): Wish[] {
  const { rng, range } = setting;
  const byWeek = new Map(
    grouped(rows, ({ date }) => weekOf(date)).map((week) => [weekOf(week[0]?.date ?? ''), week]),
  );
  const typical = median(rows.map(({ amount }) => amount));
  const wishes: Wish[] = [];
  for (let week = weekOf(range.from); week <= weekOf(range.to); week += 1) {
    for (const flush of [0, 1]) {
      const source = rng.pick(weeks);
      for (const model of byWeek.get(source) ?? []) {
        const isFare =
          rows.filter(({ amount }) => amount === model.amount).length > Math.max(2, rows.length / 8);
        // A slight pull to the middle keeps the amounts from spreading with each top-up.
        const value = scaled(model.amount, rng.factor(0.2) * proportion(typical, model.amount) ** 0.02);
        const date = shiftDay(model.date, (week - source) * 7 + rng.pick([-1, 0, 0, 0, 0, 0, 0, 0, 1]));
        const amount = isFare ? model.amount : varied(value, model.amount, setting);
        wishes.push({
          ...after(model, rows, date, amount, kindOf(model)),
          whim: flush + rng.between(0, 1),
        });
      }
    }
  }
  return wishes;
}

/** The routine that these rows show, whoever wrote them, carried on over the range. They are oldest first. */
export function learnRoutine(rows: readonly Entry[], setting: Setting): Routine {
  const [firstDay, lastDay] = [rows[0]?.date ?? '', rows.at(-1)?.date ?? ''];
  const span = daysFrom(firstDay, lastDay) + 1;
  const spent = rows.filter(({ direction }) => direction === 'out');
  const monthly = most(
    setting.prices.lunch,
    scaled(sum(spent.map(({ amount }) => amount)), MONTH_DAYS / Math.max(span, 14)),
  );

  const spenders = new Set(spent.map(({ walletId }) => walletId));
  const isRefill = ({ toWalletId }: Entry) => toWalletId !== null && spenders.has(toWalletId);
  const refills = grouped(rows.filter(isRefill), ({ toWalletId }) => toWalletId ?? '').map(
    (moves): Refill => {
      const [usual = []] = grouped(moves, ({ walletId }) => walletId).sort(
        (one, other) => other.length - one.length,
      );
      const { walletId, toWalletId } = usual[0] as Entry;
      return { from: walletId, to: toWalletId as string, amounts: usual.map(({ amount }) => amount) };
    },
  );

  const savers = new Set(rows.map(({ walletId }) => walletId));
  for (const walletId of savers) if (isRunningDown(walletId, rows, lastDay)) savers.delete(walletId);
  const kinds = grouped(
    rows.filter((row) => row.direction !== 'transfer' || (!isRefill(row) && savers.has(row.walletId))),
    kindOf,
  );
  const series = kinds.flatMap((kind) => findSeries(kind, lastDay, span));
  const scheduled = new Set(series.flatMap((one) => one.rows));
  // A payday that fell outside its schedule is still that pay, and no second income.
  const isStrayPay = (row: Entry) =>
    row.direction === 'in' &&
    series.some(({ rows: [pay] }) => pay && kindOf(pay) === kindOf(row) && row.amount * 2n > pay.amount);

  // Weeks are counted back from the last entry, so that the newest is whole. Those with no entry say nothing.
  const weekOf = (day: Day) => Math.ceil(daysFrom(lastDay, day) / 7);
  const weeks = [...new Set(rows.map(({ date }) => weekOf(date)))];
  const loose = kinds
    .map((kind) =>
      kind.filter(
        (row) => !scheduled.has(row) && !isStrayPay(row) && (row.amount * 2n < monthly || kind.length > 2),
      ),
    )
    .filter((kind) => kind.length > 0);

  return {
    wishes: [
      ...series.flatMap((one, index) => continued(one, String(index), setting)),
      ...loose.flatMap((kind) => replayed(kind, weeks, weekOf, setting)),
    ],
    refills,
    monthly,
  };
}
