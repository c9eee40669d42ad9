import { type Balances, post, type Wish } from '../plan';
import { byDate } from './days';
import type { Persona } from './persona';
import { least, most, type Prices } from './prices';
import type { Rng } from './rng';

/** The wallet that plays each part. Income arrives in `main`, which refills `pocket` and falls back on `savings`. */
export type Cast = { main: string; pocket?: string; savings?: string };

type Setting = { cast: Cast; persona: Persona; prices: Prices; rng: Rng };

/** By day. Within one, what is due comes before what is bought, and pay before all. */
export const inOrder = (due: readonly Wish[], everyday: readonly Wish[]): Wish[] =>
  [
    ...due.filter(({ direction }) => direction === 'in'),
    ...due.filter(({ direction }) => direction !== 'in'),
    ...everyday,
  ].sort(byDate);

/** Pays for the wishes in turn, moving money between wallets where one runs short. What none can pay for is left out. */
export function settle(
  wishes: readonly Wish[],
  opening: Balances,
  { cast, persona, prices, rng }: Setting,
): Wish[] {
  const balances = new Map(opening);
  const entries: Wish[] = [];
  const held = (id = '') => balances.get(id) ?? 0n;
  const withdrawal = rng.pick(['ATM', 'cash out', 'ATM withdrawal', undefined]);

  function enter(entry: Wish) {
    post(balances, entry);
    entries.push(entry);
  }

  /** Takes a round sum from another wallet, or all that it has. */
  function refill({ date, walletId: to, amount: needed }: Wish, from: string | undefined) {
    const isWithdrawal = to === cast.pocket;
    const lot = prices.round(
      most(needed * 2n, prices.lunches(isWithdrawal ? rng.pick([2.4, 3.5, 6]) : 15)),
      2,
    );
    const amount = least(lot, held(from));
    if (
      !from ||
      from === to ||
      held(to) >= needed ||
      held(to) + amount < needed ||
      (isWithdrawal && amount < lot)
    )
      return;
    const note = persona.voice.note(rng, { what: isWithdrawal ? withdrawal : undefined });
    const blank = { categoryId: null, personId: null, series: null };
    enter({ ...blank, date, direction: 'transfer', walletId: from, toWalletId: to, amount, note });
  }

  for (const wish of wishes) {
    if (wish.direction === 'in') {
      const paid = entries.findLast(
        ({ amount, categoryId }) => amount === wish.amount && categoryId === wish.categoryId,
      );
      if (!wish.refund) enter(wish);
      else if (paid) enter({ ...wish, walletId: paid.walletId });
      continue;
    }
    for (const from of wish.walletId === cast.pocket ? [cast.main] : [cast.savings, cast.pocket])
      refill(wish, from);
    const walletId = [wish.walletId, cast.main, cast.pocket].find((id) => held(id) >= wish.amount);
    if (walletId) enter({ ...wish, walletId });
  }
  return entries;
}
