import type { Reader } from '@/database/reader';
import { walletBalances } from '@/database/sums';
import { planPhoto, type PhotoChange } from '@/features/photos/photos.service';
import { planRate } from '@/features/rates/rates.service';
import { monthOf } from '@/ledger/calendar';
import { rateIn } from '@/ledger/catalog';
import { asTicker, isIsoCurrency } from '@/ledger/currency';
import { magnitude, MAX_WHOLE_DIGITS, ONE, toDecimal, toMoney } from '@/ledger/money';
import { removal, type Wallet } from '@/ledger/records';
import { NeedsPremium, Refusal } from '@/ledger/refusal';
import {
  hasRoomForWallet,
  requireFit,
  requireNotAhead,
  requireWallet,
  requireWalletInUse,
  takesTicker,
} from '@/ledger/wallet-rules';
import type { OpenVault } from '@/vault/open-vault';

import { nextBalanceTurn } from './balance-turns';
import { hasEntries } from './wallets.repository';

export type WalletInput = Pick<
  Wallet,
  'name' | 'type' | 'currency' | 'openingBalance' | 'unitNote' | 'heldSince'
> & {
  photo: PhotoChange;
  /** The first rate of its currency, or '' for none. */
  rate: string;
};

function requireRoom({ catalog, premium }: Reader) {
  if (!hasRoomForWallet(catalog, premium)) throw new NeedsPremium('More wallets come with Premium.');
}

async function checkedCurrency(
  reader: Reader,
  { type, currency }: Pick<Wallet, 'type' | 'currency'>,
  before: Wallet | null,
) {
  const code = currency.trim().toUpperCase();
  if (code === before?.currency) return code;
  if (before && (await hasEntries(reader, before.id)))
    throw new Refusal('The currency is fixed once a wallet has a transaction or a debt.', 'currency');
  if (takesTicker(type)) return code === reader.catalog.baseCurrency ? code : asTicker(code);
  if (!isIsoCurrency(code))
    throw new Refusal('Only crypto and gold take a ticker. Choose a currency from the list.', 'currency');
  return code;
}

/** Adds a wallet, or with `id` changes the given fields of one. Returns its id, which is new if its currency is. */
export async function saveWallet(
  vault: OpenVault,
  { photo: photoChange, rate, ...input }: Partial<WalletInput>,
  id?: string,
): Promise<string> {
  let walletId = id ?? vault.newId();
  await vault.write(
    async (reader) => {
      const { catalog, today } = reader;
      const before = id ? requireWallet(catalog, id) : null;
      if (!before) requireRoom(reader);
      const blank = {
        name: '',
        type: 'cash',
        currency: catalog.baseCurrency,
        openingBalance: '0',
        unitNote: null,
        heldSince: today,
        locationPhotoId: null,
        archived: false,
        createdAt: vault.device.clock.now(),
      } as const;
      const wallet = { ...(before ?? blank), ...input };
      const currency = await checkedCurrency(reader, wallet, before);
      const openingBalance = wallet.openingBalance || '0';
      requireFit(openingBalance, currency, 'openingBalance');
      if (wallet.heldSince) requireNotAhead(wallet.heldSince, today, 'heldSince', before?.heldSince);
      // What another device adds meanwhile stays with the old id, and so in the currency that it was typed in.
      const former = before && currency !== before.currency ? [removal(before)] : [];
      if (former.length > 0) walletId = vault.derivedId('wallet', walletId, currency);
      const photo = planPhoto(
        vault,
        reader,
        { kind: 'location', ownerId: walletId },
        wallet.locationPhotoId,
        photoChange,
      );
      const checked = {
        currency,
        openingBalance,
        unitNote: wallet.unitNote?.trim() || null,
        locationPhotoId: photo.id,
      };
      const month = monthOf(wallet.heldSince ?? today);
      return [
        ...photo.drafts,
        ...former,
        { ...wallet, ...checked, record: 'wallet', id: walletId },
        ...(rate && rateIn(catalog, currency, month) === null
          ? planRate(reader, { currency, month, rate }, vault.newId)
          : []),
      ];
    },
    // The old wallet's deletion is final.
    { undo: id && 'currency' in input ? undefined : 'Wallet saved' },
  );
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
  vault.write(
    async (reader) => {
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
          balanceSet: actual,
          ...(await nextBalanceTurn(reader, walletId, vault.device.clock.now())),
        },
      ];
    },
    { undo: 'Balance set' },
  );
