import type { Day } from '@/ledger/calendar';
import type { Catalog } from '@/ledger/catalog';
import type { Money } from '@/ledger/money';
import type { Transaction, Wallet } from '@/ledger/records';

export type Entry = Pick<
  Transaction,
  'walletId' | 'toWalletId' | 'direction' | 'categoryId' | 'personId' | 'date' | 'note'
> & { amount: Money };

/** Entries that come from one habit, such as the rent, share a `series`. It is never saved. */
export type PlannedEntry = Entry & { key: number; series: string | null };

export type PlannedWallet = Pick<Wallet, 'id' | 'name' | 'type' | 'currency'> & {
  /** Its balance without the planned entries. */
  start: Money;
  /** The part of `start` that is dated in the future, and so cannot be spent yet. */
  awaited: Money;
  /** `new` is made by the plan, `reopened` gets `start` as its opening balance, and `kept` is not written. */
  origin: 'new' | 'reopened' | 'kept';
};

/** What would be written, oldest entry first. It lives only on the screen until the owner accepts it. */
export type Plan = { currency: string; wallets: PlannedWallet[]; entries: PlannedEntry[] };

/** What a vault holds, as far as drawing needs it. */
export type Holdings = {
  catalog: Catalog;
  /** Those that take new entries. */
  wallets: PlannedWallet[];
  /** The ids of those that have no entry at all. */
  unused: string[];
  /** How many more wallets may be made. */
  room: number;
  /** The latest date up to today that has an entry. */
  lastDay: Day | null;
  /** The year up to `lastDay`, oldest first. `everyday` is false for loans, adjustments and exchanges. */
  history: (Entry & { everyday: boolean })[];
};

export const currencyOf = (plan: Plan, { walletId }: Entry): string =>
  plan.wallets.find(({ id }) => id === walletId)?.currency ?? plan.currency;

export type Balances = Map<string, Money>;

export function post(balances: Balances, { walletId, toWalletId, direction, amount }: Entry) {
  const add = (id: string, change: Money) => balances.set(id, (balances.get(id) ?? 0n) + change);
  add(walletId, direction === 'in' ? amount : -amount);
  if (toWalletId) add(toWalletId, amount);
}

export const spendable = (wallets: readonly PlannedWallet[]): Balances =>
  new Map(wallets.map(({ id, start, awaited }) => [id, start - awaited]));

export function closingBalances({ wallets, entries }: Pick<Plan, 'wallets' | 'entries'>): Balances {
  const balances = new Map(wallets.map(({ id, start }) => [id, start]));
  for (const entry of entries) post(balances, entry);
  return balances;
}

/** The least that each wallet holds just after paying something. One that never pays is left out. */
export function lowestBalances({ wallets, entries }: Pick<Plan, 'wallets' | 'entries'>): Balances {
  const balances = spendable(wallets);
  const lowest: Balances = new Map();
  for (const entry of entries) {
    post(balances, entry);
    const left = balances.get(entry.walletId) ?? 0n;
    if (entry.direction !== 'in' && left <= (lowest.get(entry.walletId) ?? left))
      lowest.set(entry.walletId, left);
  }
  return lowest;
}
