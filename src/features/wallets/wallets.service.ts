import type { Reader } from '@/database/reader';
import { walletBalances } from '@/database/sums';
import { planPhoto, type PhotoChange } from '@/features/photos/photos.service';
import type { Catalog } from '@/ledger/catalog';
import { isIsoCurrency, placesProblem } from '@/ledger/currency';
import { magnitude, MAX_WHOLE_DIGITS, ONE, toDecimal, toMoney } from '@/ledger/money';
import type { Wallet, WalletType } from '@/ledger/records';
import { NeedsPremium, Refusal } from '@/ledger/refusal';
import type { OpenVault } from '@/vault/open-vault';

import { hasTransactions } from './wallets.repository';

export const FREE_WALLETS = 8;

export type WalletInput = Pick<Wallet, 'name' | 'type' | 'currency' | 'openingBalance' | 'unitNote'> & {
  photo?: PhotoChange;
};

export const takesTicker = (type: WalletType): boolean => type === 'crypto' || type === 'gold';

export const walletsInUse = ({ wallets }: Catalog): Wallet[] =>
  [...wallets.values()].filter(({ archived }) => !archived);

export const hasRoomForWallet = (catalog: Catalog, premium: boolean): boolean =>
  premium || walletsInUse(catalog).length < FREE_WALLETS;

function requireRoom({ catalog, premium }: Reader) {
  if (!hasRoomForWallet(catalog, premium)) throw new NeedsPremium('More wallets come with Premium.');
}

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

export function requireFit(amount: string, currency: string, field: string): void {
  const problem = placesProblem(amount, currency);
  if (problem) throw new Refusal(problem, field);
}

/** Adds a wallet, or with `id` changes one. Returns its id. */
export async function saveWallet(
  vault: OpenVault,
  { photo: photoChange, ...input }: WalletInput,
  id?: string,
): Promise<string> {
  const walletId = id ?? vault.newId();
  await vault.write(async (reader) => {
    const before = id ? requireWallet(reader.catalog, id) : null;
    if (!before) requireRoom(reader);

    const currency = input.currency.trim().toUpperCase();
    const changed = currency !== before?.currency;
    if (before && changed && (await hasTransactions(reader, before.id))) {
      throw new Refusal('The currency is fixed once a wallet has a transaction.', 'currency');
    }
    if (changed && !isIsoCurrency(currency) && !takesTicker(input.type)) {
      throw new Refusal('Only crypto and gold take a ticker. Choose a currency from the list.', 'currency');
    }
    const openingBalance = input.openingBalance || '0';
    requireFit(openingBalance, currency, 'openingBalance');

    const kept = before ?? { locationPhotoId: null, archived: false, createdAt: vault.device.clock.now() };
    const unitNote = input.unitNote?.trim() || null;
    const photo = planPhoto(vault, reader, 'location', kept.locationPhotoId, photoChange);
    const checked = { currency, openingBalance, unitNote, locationPhotoId: photo.id };
    return [...photo.drafts, { ...kept, ...input, ...checked, record: 'wallet', id: walletId }];
  });
  return walletId;
}

export const setArchived = (vault: OpenVault, id: string, archived: boolean) =>
  vault.write((reader) => {
    const wallet = requireWallet(reader.catalog, id);
    if (wallet.archived && !archived) requireRoom(reader);
    return [{ ...wallet, archived }];
  });

/** Writes the difference as an adjustment dated today, which is neither income nor spending. */
export const setActualBalance = (vault: OpenVault, walletId: string, actual: string) =>
  vault.write(async (reader) => {
    requireFit(actual, requireWalletInUse(reader.catalog, walletId).currency, 'actual');
    const difference = toMoney(actual) - ((await walletBalances(reader)).get(walletId) ?? 0n);
    if (difference === 0n) return [];
    if (magnitude(difference) >= ONE * 10n ** BigInt(MAX_WHOLE_DIGITS)) {
      throw new Refusal('The difference is too large for one adjustment.', 'actual');
    }
    return [
      {
        record: 'transaction',
        id: vault.newId(),
        walletId,
        toWalletId: null,
        direction: difference > 0n ? 'in' : 'out',
        amount: toDecimal(magnitude(difference)),
        toAmount: null,
        categoryId: null,
        personId: null,
        date: reader.today,
        note: null,
        receiptPhotoId: null,
        debtId: null,
        adjustment: true,
      },
    ];
  });
