import type { Reader } from '@/database/reader';
import { walletBalances } from '@/database/sums';
import { planPhoto, type PhotoChange } from '@/features/photos/photos.service';
import { isIsoCurrency } from '@/ledger/currency';
import { magnitude, MAX_WHOLE_DIGITS, ONE, toDecimal, toMoney } from '@/ledger/money';
import type { Wallet } from '@/ledger/records';
import { NeedsPremium, Refusal } from '@/ledger/refusal';
import {
  hasRoomForWallet,
  requireFit,
  requireWallet,
  requireWalletInUse,
  takesTicker,
} from '@/ledger/wallet-rules';
import type { OpenVault } from '@/vault/open-vault';

import { hasTransactions } from './wallets.repository';

export type WalletInput = Pick<Wallet, 'name' | 'type' | 'currency' | 'openingBalance' | 'unitNote'> & {
  photo?: PhotoChange;
};

function requireRoom({ catalog, premium }: Reader) {
  if (!hasRoomForWallet(catalog, premium)) throw new NeedsPremium('More wallets come with Premium.');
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
    const photo = planPhoto(
      vault,
      reader,
      { kind: 'location', ownerId: walletId },
      kept.locationPhotoId,
      photoChange,
    );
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
