import type { PostingFilter } from '@/database/posting-filter';
import type { Sum } from '@/database/sums-reading';
import { type Day, type DayRange, LAST_DAY, type Month, monthOf } from '@/ledger/calendar';
import { type Catalog, rateIn } from '@/ledger/catalog';
import { memoized } from '@/ledger/memoized';
import { convert, type Money, ONE } from '@/ledger/money';
import type { Wallet } from '@/ledger/records';

export type Filters = Pick<PostingFilter, 'walletIds' | 'categoryIds' | 'personIds'>;

/**
 * The transactions behind a figure. With `currency`, only wallets in that currency count and nothing is
 * converted; without, every wallet that has a rate counts, in the base currency.
 */
export type Selection = PostingFilter & { range: DayRange; currency?: string };

/** Whether it keeps only a part of its wallets' transactions. */
export const isNarrowed = ({ categoryIds, personIds }: Filters) => Boolean(categoryIds ?? personIds);

export const hasRate = (catalog: Catalog, { currency }: Wallet) =>
  rateIn(catalog, currency, monthOf(LAST_DAY)) !== null;

export function chosenWallets(catalog: Catalog, { walletIds }: Filters): Wallet[] {
  const chosen = walletIds && new Set(walletIds);
  return [...catalog.wallets.values()].filter(({ id }) => chosen?.has(id) ?? true);
}

/** A `Selection.currency` for each set of the chosen wallets that can be added up. Those with a rate come first. */
export function reportCurrencies(catalog: Catalog, filters: Filters): Selection['currency'][] {
  const wallets = chosenWallets(catalog, filters);
  const unrated = wallets.filter((wallet) => !hasRate(catalog, wallet));
  const own = [...new Set(unrated.map(({ currency }) => currency))];
  return unrated.length < wallets.length ? [undefined, ...own] : own;
}

/** Which wallets a selection counts, and what their money is worth. Figures and their lists both start here. */
export function valuationOf(catalog: Catalog, { currency, ...selection }: Selection) {
  const wallets = chosenWallets(catalog, selection).filter((wallet) =>
    currency ? wallet.currency === currency : hasRate(catalog, wallet),
  );
  const ratesOf = memoized((held: string) =>
    memoized((when: Day | Month) => (currency ? ONE : (rateIn(catalog, held, monthOf(when)) ?? 0n))),
  );
  const ratesFor = memoized((walletId: string) => ratesOf(catalog.wallets.get(walletId)?.currency ?? ''));
  return {
    wallets,
    currency: currency ?? catalog.baseCurrency,
    filter: { ...selection, walletIds: wallets.map(({ id }) => id) } satisfies PostingFilter,
    valued: (sum: Pick<Sum, 'amount' | 'worth'>): Money => (currency ? sum.amount : (sum.worth ?? 0n)),
    /** Zero for a wallet that needs a rate and has none. */
    worth: (amount: Money, walletId: string, when: Day | Month): Money =>
      convert(amount, ratesFor(walletId)(when)),
  };
}
