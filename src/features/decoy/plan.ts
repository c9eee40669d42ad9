import type { LabelKind } from '@/features/labels/labels.service';
import type { Catalog } from '@/ledger/catalog';
import type { Money } from '@/ledger/money';
import type { Transaction, Wallet } from '@/ledger/records';

export type Entry = Pick<
  Transaction,
  'walletId' | 'toWalletId' | 'direction' | 'categoryId' | 'personId' | 'date' | 'note'
> & { amount: Money };

/** An entry that happens if there is money for it. Those of one habit, such as the rent, share a `series`. */
export type Wish = Entry & { series: string | null; refund?: boolean };

export type PlannedEntry = Wish & { id: string };

export type PlannedWallet = Pick<Wallet, 'id' | 'name' | 'type' | 'currency'> & {
  /** Its balance without the plan, and the part of that which the plan may not spend. */
  held: Money;
  reserved: Money;
  /** What the plan adds to its opening balance. */
  added: Money;
  isNew: boolean;
};

export type PlannedLabel = { id: string; kind: LabelKind; name: string };

/** An invented history, oldest entry first. It lives only on the screen until the owner accepts it. */
export type Plan = {
  currency: string;
  wallets: PlannedWallet[];
  labels: PlannedLabel[];
  entries: PlannedEntry[];
  /** The series that the owner has removed, which no top-up brings back. */
  dropped: string[];
  /** Whether a pay day was left out because the total could not hold it. */
  lacksPay: boolean;
};

/** What a vault holds, as far as inventing needs it. */
export type Holdings = {
  catalog: Catalog;
  /** Those that take new entries. */
  wallets: PlannedWallet[];
  /** How many more wallets may be made. */
  room: number;
  /** Oldest first, without loans and adjustments. */
  history: Entry[];
};

export const currencyOf = (plan: Plan, { walletId }: Entry): string =>
  plan.wallets.find(({ id }) => id === walletId)?.currency ?? plan.currency;

/** What the entry does to its own wallet. */
export const signed = ({ direction, amount }: Entry): Money => (direction === 'in' ? amount : -amount);

export type Balances = Map<string, Money>;

export function post(balances: Balances, entry: Entry) {
  const add = (id: string, change: Money) => balances.set(id, (balances.get(id) ?? 0n) + change);
  add(entry.walletId, signed(entry));
  if (entry.toWalletId) add(entry.toWalletId, entry.amount);
}

export const spendable = (wallets: readonly PlannedWallet[]): Balances =>
  new Map(wallets.map(({ id, held, reserved, added }) => [id, held - reserved + added]));

export function closingBalances({ wallets, entries }: Plan): Balances {
  const balances = new Map(wallets.map(({ id, held, added }) => [id, held + added]));
  for (const entry of entries) post(balances, entry);
  return balances;
}

/** The first wallet that would pay for something with money that it does not have. */
export function findOverdrawn({ wallets, entries }: Plan): PlannedWallet | undefined {
  const balances = spendable(wallets);
  const unpaid = entries.find((entry) => {
    post(balances, entry);
    return entry.direction !== 'in' && (balances.get(entry.walletId) ?? 0n) < 0n;
  });
  return wallets.find(({ id }) => id === unpaid?.walletId);
}
