import type { Day } from './calendar';
import type { Catalog } from './catalog';
import { placesProblem } from './currency';
import type { Wallet, WalletType } from './records';
import { Refusal } from './refusal';

export const FREE_WALLETS = 8;

export const takesTicker = (type: WalletType): boolean => type === 'crypto' || type === 'gold';

export const walletsInUse = ({ wallets }: Catalog): Wallet[] =>
  [...wallets.values()].filter(({ archived }) => !archived);

export const hasRoomForWallet = (catalog: Catalog, premium: boolean): boolean =>
  premium || walletsInUse(catalog).length < FREE_WALLETS;

export function requireWallet({ wallets }: Catalog, id: string | null, field?: string): Wallet {
  const wallet = wallets.get(id ?? '');
  if (!wallet) throw new Refusal(field ? 'Choose a wallet.' : 'This wallet has been deleted.', field);
  return wallet;
}

/** A wallet that may take a new transaction. */
export function requireWalletInUse(catalog: Catalog, id: string | null, field?: string): Wallet {
  const wallet = requireWallet(catalog, id, field);
  if (wallet.archived) throw new Refusal('This wallet is archived and takes no new transactions.', field);
  return wallet;
}

/** Nothing is dated after today, due dates aside. A later day that is already `stored` may stay. */
export function requireNotAhead(day: Day, today: Day, field: string, stored?: Day | null): void {
  if (day > today && day !== stored) throw new Refusal('Choose today or an earlier day.', field);
}

export function requireFit(amount: string, currency: string, field: string): void {
  const problem = placesProblem(amount, currency);
  if (problem) throw new Refusal(problem, field);
}

/** Sync can bring a transaction whose wallet another device has deleted. */
export const DELETED_WALLET = 'Deleted wallet';

export const walletName = ({ wallets }: Catalog, id: string | null): string =>
  wallets.get(id ?? '')?.name ?? DELETED_WALLET;

/** Also of a deleted wallet in which entries wait. */
export const currencyOf = ({ wallets, formerWallets }: Catalog, id: string | null): string | undefined =>
  (wallets.get(id ?? '') ?? formerWallets.get(id ?? ''))?.currency;
