import type { PostingFilter } from '@/database/posting-filter';
import { type DayRange, LAST_DAY, type Month, monthOf } from '@/ledger/calendar';
import { type Catalog, rateIn } from '@/ledger/catalog';
import { convert, type Money } from '@/ledger/money';
import type { Wallet } from '@/ledger/records';

export type Filters = Pick<PostingFilter, 'walletIds' | 'categoryIds' | 'personIds'>;

/**
 * The transactions behind a figure. With `currency`, only wallets in that currency count and nothing is
 * converted; without, every wallet that has a rate counts, in the base currency.
 */
export type Selection = PostingFilter & { range: DayRange; currency?: string };

export const hasRate = (catalog: Catalog, { currency }: Wallet) =>
  rateIn(catalog, currency, monthOf(LAST_DAY)) !== null;

export const chosenWallets = (catalog: Catalog, { walletIds }: Filters): Wallet[] =>
  [...catalog.wallets.values()].filter(({ id }) => walletIds?.includes(id) ?? true);

/** Which wallets a selection counts, and what their money is worth. Figures and their lists both start here. */
export function valuationOf(catalog: Catalog, { currency, ...selection }: Selection) {
  const wallets = chosenWallets(catalog, selection).filter((wallet) =>
    currency ? wallet.currency === currency : hasRate(catalog, wallet),
  );
  return {
    wallets,
    currency: currency ?? catalog.baseCurrency,
    filter: { ...selection, walletIds: wallets.map(({ id }) => id) } satisfies PostingFilter,
    worth: (amount: Money, walletId: string, month: Month): Money =>
      currency ? amount : inBase(catalog, amount, walletId, month),
  };
}

/** Zero for a wallet without a rate. */
export function inBase(catalog: Catalog, amount: Money, walletId: string, month: Month): Money {
  const wallet = catalog.wallets.get(walletId);
  return convert(amount, (wallet && rateIn(catalog, wallet.currency, month)) ?? 0n);
}
