import { type Money, proportion, toDecimal, toMoney } from '@/ledger/money';
import { transactionSchema, walletSchema } from '@/ledger/records';
import { Refusal } from '@/ledger/refusal';
import { nameKey } from '@/ledger/text-match';

import { pricesIn, scaled, toStep } from './generator/prices';
import { currencyOf, findOverdrawn, type Plan, type PlannedEntry, type PlannedWallet } from './plan';

const entryChangeSchema = transactionSchema.pick({ amount: true, note: true });

/** Whether an edit is for one entry or for all of its habit. */
type Reach = 'one' | 'series';

type EntryChange = { amount: string; categoryId: string | null; note: string; reach: Reach };

export const unchanged = ({ amount, categoryId, note }: PlannedEntry): EntryChange => ({
  amount: toDecimal(amount),
  categoryId,
  note: note ?? '',
  reach: 'one',
});

function solvent(plan: Plan, field?: string): Plan {
  const overdrawn = findOverdrawn(plan);
  if (!overdrawn) return plan;
  throw new Refusal(
    `“${overdrawn.name}” would go below zero. Lower or remove some of its spending first.`,
    field,
  );
}

/** The entry and the others of its habit. */
export const seriesOf = (plan: Plan, entry: PlannedEntry): PlannedEntry[] =>
  entry.series === null ? [entry] : plan.entries.filter(({ series }) => series === entry.series);

/** Across a series only what was changed is passed on, and amounts that differ are changed in proportion. */
export function changeEntry(plan: Plan, entry: PlannedEntry, change: EntryChange): Plan {
  const typed = entryChangeSchema.parse(change);
  const note = typed.note || null;
  const amount = toMoney(typed.amount);
  const prices = pricesIn(currencyOf(plan, entry));
  const inProportion = (old: Money) =>
    prices && amount !== entry.amount
      ? toStep(scaled(old, proportion(amount, entry.amount)), prices.grainOf(old))
      : old;
  const targets = change.reach === 'series' ? seriesOf(plan, entry) : [entry];
  const changed = (old: PlannedEntry): PlannedEntry => ({
    ...old,
    amount: old.amount === entry.amount ? amount : inProportion(old.amount),
    categoryId: change.categoryId === entry.categoryId ? old.categoryId : change.categoryId,
    note: note === entry.note ? old.note : note,
  });
  return solvent(
    { ...plan, entries: plan.entries.map((old) => (targets.includes(old) ? changed(old) : old)) },
    'amount',
  );
}

export function removeEntry(plan: Plan, entry: PlannedEntry, reach: Reach): Plan {
  const targets = reach === 'series' ? seriesOf(plan, entry) : [entry];
  const dropped = reach === 'series' && entry.series ? [...plan.dropped, entry.series] : plan.dropped;
  return solvent({ ...plan, dropped, entries: plan.entries.filter((old) => !targets.includes(old)) });
}

export function renameWallet(plan: Plan, id: string, typed: { name: string }): Plan {
  const { name } = walletSchema.pick({ name: true }).parse(typed);
  if (plan.wallets.some((other) => other.id !== id && nameKey(other.name) === nameKey(name)))
    throw new Refusal('Another wallet has that name.', 'name');
  return {
    ...plan,
    wallets: plan.wallets.map((wallet) => (wallet.id === id ? { ...wallet, name } : wallet)),
  };
}

/** The busiest other wallet, which would take over from a dropped one. Only one that the plan makes can be dropped. */
export function heirOf({ wallets, entries }: Plan, id: string) {
  if (!wallets.find((wallet) => wallet.id === id)?.isNew) return undefined;
  const uses = (wallet: PlannedWallet) => entries.filter(({ walletId }) => walletId === wallet.id).length;
  return wallets
    .filter((wallet) => wallet.id !== id && (wallet.isNew || uses(wallet) > 0))
    .sort((one, other) => uses(other) - uses(one))[0];
}

/** Its money and entries pass to its heir, so the total stays and no balance can fall below zero. */
export function dropWallet(plan: Plan, id: string): Plan {
  const heir = heirOf(plan, id);
  const dropped = plan.wallets.find((wallet) => wallet.id === id);
  if (!heir || !dropped) throw new Refusal('This wallet has to stay.');
  const moved = (walletId: string) => (walletId === id ? heir.id : walletId);
  return {
    ...plan,
    wallets: plan.wallets
      .filter((wallet) => wallet !== dropped)
      .map((wallet) => (wallet === heir ? { ...heir, added: heir.added + dropped.added } : wallet)),
    entries: plan.entries
      .map((entry) => ({
        ...entry,
        walletId: moved(entry.walletId),
        toWalletId: entry.toWalletId && moved(entry.toWalletId),
      }))
      .filter(({ walletId, toWalletId }) => walletId !== toWalletId),
  };
}
