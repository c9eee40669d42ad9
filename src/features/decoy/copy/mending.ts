import { WALLET_DISPLAY } from '@/features/wallets/wallet-display';
import { catalogOf } from '@/ledger/catalog';
import { toDecimal } from '@/ledger/money';
import { type LiveRecord, type Transaction, transactionSchema } from '@/ledger/records';

import { addTo, booksOf, firstSavedAt, isTransaction, openingBalances } from '../decoy.repository';
import type { CopyIds } from './copy-ids';

export function referencesOf(record: LiveRecord): string[] {
  const { walletId, toWalletId, categoryId, personId, debtId, receiptPhotoId } =
    record as Partial<Transaction>;
  const photoId = record.record === 'wallet' ? record.locationPhotoId : receiptPhotoId;
  return [walletId, toWalletId, categoryId, personId, debtId, photoId].filter((id) => typeof id === 'string');
}

/**
 * What was typed in the decoy stays when a copy that it leans on goes. Its wallet, or its loan's person, gives way
 * to a stand-in that keeps no name or amount of the original. Returns the stand-ins and the records that change.
 */
export function rehouse(
  own: readonly LiveRecord[],
  removed: readonly LiveRecord[],
  ids: CopyIds,
): LiveRecord[] {
  const gone = new Set(removed.map(({ id }) => id));
  const stranded = own.filter((record) => referencesOf(record).some((id) => gone.has(id)));
  const needed = new Set(stranded.flatMap(referencesOf));
  const { balances } = booksOf(stranded);

  const standIns = removed.flatMap((record): LiveRecord[] => {
    if (!needed.has(record.id)) return [];
    const id = ids.standInFor(record.id);
    if (
      record.record === 'person' &&
      stranded.some((one) => one.record === 'debt' && one.personId === record.id)
    )
      return [{ ...record, id, name: 'Friend' }];
    if (record.record !== 'wallet') return [];
    const left = balances.get(record.id) ?? 0n;
    const name = WALLET_DISPLAY[record.type].label;
    return [
      {
        ...record,
        id,
        name,
        openingBalance: toDecimal(left < 0n ? -left : 0n),
        unitNote: null,
        locationPhotoId: null,
      },
    ];
  });

  const moved = (id: string | null) =>
    id && gone.has(id) ? (standIns.find((one) => one.id === ids.standInFor(id))?.id ?? null) : id;
  const changed = stranded.flatMap((record): LiveRecord[] => {
    if (record.record !== 'debt' && record.record !== 'transaction') return [];
    const walletId = moved(record.walletId) ?? record.walletId;
    if (record.record === 'debt')
      return [{ ...record, walletId, personId: moved(record.personId) ?? record.personId }];
    const { toWalletId, categoryId, personId, debtId } = record;
    const links = {
      walletId,
      toWalletId: moved(toWalletId),
      categoryId: moved(categoryId),
      personId: moved(personId),
    };
    return [
      {
        ...record,
        ...links,
        ...(gone.has(debtId ?? '') && { debtId: null, debtAmount: null, adjustment: true }),
      },
    ];
  });
  return [...standIns, ...changed];
}

/** Each copied "Set balance" as it would be had it been typed into these books: their balance then, and their count. */
export function restateSetBalances(
  books: readonly LiveRecord[],
  copies: ReadonlySet<LiveRecord>,
  held: ReadonlyMap<string, LiveRecord>,
): Transaction[] {
  const isUnstated = (record: Transaction) => record.balanceSet !== null && copies.has(record);
  const transactions = books.filter(isTransaction);
  if (!transactions.some(isUnstated)) return [];

  const heldTurn = ({ id }: Transaction) => (held.get(id) as Transaction | undefined)?.balanceTurn;
  const turns = new Map<string, number>();
  const reach = (walletId: string, turn: number) =>
    turns.set(walletId, Math.max(turn, turns.get(walletId) ?? 0));
  for (const one of transactions) reach(one.walletId, heldTurn(one) ?? 0);
  const balances = openingBalances(catalogOf(books.filter(({ record }) => record === 'wallet')));
  return transactions
    .sort((one, other) => firstSavedAt(one) - firstSavedAt(other))
    .flatMap((one) => {
      addTo(balances, one);
      if (!isUnstated(one)) return [];
      const balanceTurn = heldTurn(one) ?? (turns.get(one.walletId) ?? 0) + 1;
      reach(one.walletId, balanceTurn);
      const balance = transactionSchema.shape.balanceSet.safeParse(
        toDecimal(balances.get(one.walletId) ?? 0n),
      );
      return [{ ...one, balanceSet: balance.data ?? null, balanceTurn }];
    });
}
