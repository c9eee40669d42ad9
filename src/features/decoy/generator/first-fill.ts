import { type Day, daysFrom, shiftDay } from '@/ledger/calendar';
import { type Money, proportion, sum } from '@/ledger/money';
import { Refusal } from '@/ledger/refusal';

import {
  closingBalances,
  type Holdings,
  lowestBalances,
  type Plan,
  type PlannedWallet,
  spendable,
} from '../plan';
import { MONTH_DAYS } from './days';
import { inventRoutine } from './invented-routine';
import { type Cast, drawParts, drawPersona, type Persona, type Role } from './persona';
import { least, most, type Prices, pricesIn, scaled } from './prices';
import type { Rng } from './rng';
import { endsNear, keyed, liveThrough } from './routine';

export type FillRequest = {
  currency: string;
  total: Money;
  holdings: Holdings;
  /** The day of the install, and the last day to fill. */
  installed: Day;
  through: Day;
  rng: Rng;
  newId: () => string;
};

/** The bounds of a total, in lunches. */
const SMALLEST = 3;
const LARGEST = 1_000_000;
const SHORTEST_DAYS = 70;
/** As a share of income. */
const LEAST_SPENT = 0.8;
const ATTEMPTS = 200;

type CastWallet = PlannedWallet & { role: Role };

const unusedIn = ({ wallets, unused }: Holdings, currency: string) =>
  wallets.filter((wallet) => wallet.currency === currency && unused.includes(wallet.id));

/** Wallets that the owner made by hand play the parts that suit them; the rest are new, while there is room. */
function castWallets({ currency, holdings, rng, newId }: FillRequest, persona: Persona, wealth: number) {
  const cast: CastWallet[] = [];
  const taken = new Set([...holdings.catalog.wallets.values()].map(({ name }) => name.toLowerCase()));
  let { room } = holdings;
  for (const { role, type, names } of drawParts(rng, persona, wealth)) {
    const free = unusedIn(holdings, currency).filter((one) => !cast.some(({ id }) => id === one.id));
    const own = free.find((one) => one.type === type) ?? (role === 'main' && room <= 0 ? free[0] : undefined);
    const untaken = names.filter((name) => !taken.has(name.toLowerCase()));
    if (own) cast.push({ ...own, role, start: 0n, origin: 'reopened' });
    else if (room > 0 && untaken.length > 0) {
      const name = persona.written(rng.pick(untaken));
      cast.push({ id: newId(), name, type, currency, role, start: 0n, awaited: 0n, origin: 'new' });
      room -= 1;
    }
  }
  return cast;
}

/** Spreads the money that the history does not need over the opening balances. */
function shareOut(wallets: CastWallet[], spare: Money, monthly: Money, rng: Rng, prices: Prices) {
  const has = (role: Role) => wallets.some((wallet) => wallet.role === role);
  const last = (['savings', 'home', 'main'] as const).find(has);
  const float = scaled(
    monthly,
    wallets[0]?.type === 'cash' ? rng.between(0.05, 0.3) : rng.between(0.15, 0.9),
  );
  const caps: Partial<Record<Role, Money>> = { main: float, home: prices.lunches(rng.between(15, 120)) };
  const shares = wallets.map(({ role }) =>
    role === last ? 0n : least(caps[role] ?? 0n, scaled(spare, rng.between(0.15, 0.45))),
  );
  return wallets.map((wallet, index) => {
    const start = wallet.start + (wallet.role === last ? spare - sum(shares) : (shares[index] ?? 0n));
    const counted = wallet.role === 'home' || (wallet.type !== 'bank' && rng.happens(0.6));
    const rounded = counted ? prices.round(start, wallet.role === 'home' ? 14 : 40) : prices.exact(start);
    return { ...wallet, start: most(rounded, wallet.start) };
  });
}

/** One life, or null if it cannot end on the total, hoards or has gone quiet. */
function attempt(request: FillRequest, prices: Prices, thrift: number): Plan | null {
  const { currency, total, holdings, installed, through, rng } = request;
  const wealth = proportion(total, prices.lunch);
  const persona = drawPersona(rng, wealth, thrift);
  const players = castWallets(request, persona, wealth);
  const main = players.find(({ role }) => role === 'main');
  if (!main) return null;
  const cast: Cast = { ...Object.fromEntries(players.map(({ role, id }) => [role, id])), main: main.id };
  const kept = holdings.wallets.filter(({ id }) => !players.some((player) => player.id === id));
  const others = sum(kept.filter((one) => one.currency === currency).map(({ start }) => start));
  if (others >= total) return null;

  // Books that begin before the app was installed need explaining, so they do only when it is new.
  const age = daysFrom(installed, through);
  const length = rng.whole(SHORTEST_DAYS, age > SHORTEST_DAYS ? Math.min(age, 170) : 115);
  const setting = { rng, prices, range: { from: shiftDay(through, -length), to: through } };
  const routine = inventRoutine({ ...setting, persona, cast, categories: holdings.catalog.categories });

  // The history is lived with deep pockets first; each wallet then opens with what it turned out to need.
  const isRefilled = (id: string) => routine.refills.some(({ to }) => to === id);
  const small = players.map((wallet) => ({
    ...wallet,
    start: isRefilled(wallet.id) ? prices.round(scaled(routine.monthly, rng.between(0.01, 0.05)), 12) : 0n,
  }));
  const deep = spendable(
    small.map((one) => (isRefilled(one.id) ? one : { ...one, start: routine.monthly * 100n })),
  );
  const entries = keyed(liveThrough(routine, deep, sum([...deep.values()]), setting));
  const spent = sum(entries.filter(({ direction }) => direction === 'out').map(({ amount }) => amount));
  // Someone who spends far less than they earn would grow richer with every top-up.
  if (spent < scaled(routine.monthly, (LEAST_SPENT * length) / MONTH_DAYS)) return null;
  const lowest = lowestBalances({ wallets: small, entries });
  const needy = small.map((one) => ({ ...one, start: one.start - least(0n, lowest.get(one.id) ?? 0n) }));

  const spare =
    scaled(total, rng.between(0.96, 1.04)) -
    others -
    sum([...closingBalances({ wallets: needy, entries }).values()]);
  if (spare < 0n || !endsNear(entries, through)) return null;
  const opened = shareOut(needy, spare, routine.monthly, rng, prices);
  return { currency, wallets: [...kept, ...rng.shuffled(opened)], entries };
}

/** A few wallets and some months of everyday entries that end near the total. */
export function drawFill(request: FillRequest): Plan {
  const { currency, total, holdings } = request;
  const prices = pricesIn(currency);
  if (!prices) throw new Refusal('Choose a currency from the list.', 'currency');
  if (total < prices.lunches(SMALLEST))
    throw new Refusal(`That is too little to live on in ${currency}. Enter a larger total.`, 'total');
  if (total > prices.lunches(LARGEST))
    throw new Refusal(`That is too much to look everyday in ${currency}. Enter a smaller total.`, 'total');
  if (holdings.room <= 0 && unusedIn(holdings, currency).length === 0)
    throw new Refusal(
      'There is no room for another wallet. Choose the currency of one that is there.',
      'currency',
    );

  for (let tried = 0; tried < ATTEMPTS; tried += 1) {
    const plan = attempt(request, prices, Math.max(0.4, 0.96 ** tried));
    if (plan) return plan;
  }
  throw new Refusal(
    'The wallets that are there already hold about that much. Enter a larger total.',
    'total',
  );
}
