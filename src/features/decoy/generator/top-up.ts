import { type Day, daysFrom, shiftDay } from '@/ledger/calendar';
import { type Money, proportion, sum } from '@/ledger/money';

import { type Entry, type Holdings, type Plan, type PlannedWallet, spendable } from '../plan';
import { byDate } from './days';
import { inventRoutine } from './invented-routine';
import { learnRoutine } from './learned-routine';
import { drawPersona } from './persona';
import { least, most, pricesIn } from './prices';
import type { Rng } from './rng';
import { endsNear, keyed, liveThrough, type Routine, type Setting, type UnkeyedEntry } from './routine';

/** Fewer purchases than this show no rhythm. */
const ENOUGH_TO_LEARN = 8;
const LEARNED_MONTHS = 6;
const ATTEMPTS = 6;

/** The wallets' average total over these rows' days, found by undoing entries from the present one. */
function usualTotal(total: Money, rows: readonly Entry[], lastDay: Day): Money {
  const days = daysFrom(rows[0]?.date ?? lastDay, lastDay) + 1;
  const undone = rows.map(({ direction, amount, date }) => {
    const daysBefore = BigInt(days - 1 - daysFrom(date, lastDay));
    return direction === 'transfer' ? 0n : (direction === 'in' ? amount : -amount) * daysBefore;
  });
  return total - sum(undone) / BigInt(days);
}

/** For books too thin to learn from: a modest life, in the wallets that are there. */
function startRoutine(
  wallets: readonly PlannedWallet[],
  { catalog }: Holdings,
  setting: Setting,
): Routine | null {
  const ofType = (type: PlannedWallet['type']) => wallets.find((wallet) => wallet.type === type);
  const main = ofType('bank') ?? ofType('cash') ?? ofType('ewallet') ?? ofType('other') ?? ofType('savings');
  if (!main) return null;
  const wealth = Math.max(4, proportion(sum(wallets.map(({ start }) => start)), setting.prices.lunch));
  const inBank = main.type === 'bank';
  const persona = drawPersona(setting.rng, inBank ? wealth : Math.min(wealth, 45));
  const cast = { main: main.id, pocket: inBank ? ofType('cash')?.id : undefined };
  return inventRoutine({ ...setting, persona, cast, categories: catalog.categories });
}

function continueIn(holdings: Holdings, lastDay: Day, setting: Setting): UnkeyedEntry[] {
  const { prices, range } = setting;
  const { catalog, history } = holdings;
  const wallets = holdings.wallets.filter(({ currency }) => currency === prices.currency);
  const balances = spendable(wallets);
  const rows = history.filter(
    ({ everyday, walletId, toWalletId }) =>
      everyday && balances.has(walletId) && balances.has(toWalletId ?? walletId),
  );
  const canLearn = rows.filter(({ direction }) => direction === 'out').length >= ENOUGH_TO_LEARN;
  // Money in a second currency that lies still, or was last used on a trip, stays as it is.
  const isInUse = canLearn && daysFrom(rows.at(-1)?.date ?? lastDay, lastDay) < 21;
  const isHome =
    prices.currency === catalog.baseCurrency ||
    !holdings.wallets.some(({ currency }) => currency === catalog.baseCurrency);
  if (!isInUse && !isHome) return [];

  const total = sum([...balances.values()]);
  const usual = canLearn ? usualTotal(total, rows, lastDay) : total;
  const since = shiftDay(rows.at(-1)?.date ?? lastDay, -LEARNED_MONTHS, 'month');
  const recent = rows.filter(({ date }) => date > since);
  let entries: UnkeyedEntry[] = [];
  for (let tried = 0; tried < ATTEMPTS && !endsNear(entries, range.to); tried += 1) {
    const routine = canLearn ? learnRoutine(recent, setting) : startRoutine(wallets, holdings, setting);
    if (!routine) break;
    // A windfall or a big purchase entered by hand moves the level, rather than starting a spree or a fast.
    const level = most(total - routine.monthly, least(total + routine.monthly, usual));
    entries = liveThrough(routine, balances, level, setting);
  }
  return entries;
}

/** Entries for the days after the last one, in the manner of those before. Nothing but the rows is consulted. */
export function drawTopUp(holdings: Holdings, through: Day, rng: Rng): Plan {
  const { catalog, wallets } = holdings;
  const lastDay = holdings.lastDay ?? through;
  const range = { from: shiftDay(lastDay, 1), to: through };
  const entries = [...new Set(wallets.map(({ currency }) => currency))].flatMap((currency) => {
    const prices = pricesIn(currency);
    return prices && lastDay < through ? continueIn(holdings, lastDay, { rng, prices, range }) : [];
  });
  return { currency: catalog.baseCurrency, wallets, entries: keyed(entries.sort(byDate)) };
}
