import { findNamesake, kindOf, type Label } from '@/features/labels/labels.service';
import { monthOf } from '@/ledger/calendar';
import type { Catalog } from '@/ledger/catalog';
import type { Category, Debt, LiveRecord, Person, Photo, Rate, Transaction, Wallet } from '@/ledger/records';

import type { CopyIds } from './copy-ids';
import type { Selection } from './selection';

/**
 * Turns real records into the decoy's, still with their originals' times. Every field is named here and no original is
 * spread, so a new one fails the type check until someone has decided what a copy may hold.
 */
export function copierFor(real: Catalog, own: Catalog, ids: CopyIds) {
  const labelIds = new Map<string | null, string>(
    [...real.categories.values(), ...real.people.values()].map((label) => [
      label.id,
      findNamesake(own, kindOf(label), label.name)?.id ?? ids.of(label.id),
    ]),
  );
  const idOf = (id: string | null) => id && ids.of(id);
  const envelope = <Kind>({ record, id, updatedAt }: { record: Kind; id: string; updatedAt: number }) =>
    ({ record, id: ids.of(id), updatedAt, deleted: false }) as const;

  return {
    wallet: (one: Wallet): Wallet => ({
      ...envelope(one),
      name: one.name,
      type: one.type,
      currency: one.currency,
      openingBalance: one.openingBalance,
      unitNote: one.unitNote,
      locationPhotoId: idOf(one.locationPhotoId),
      archived: one.archived,
      createdAt: one.createdAt,
      heldSince: one.heldSince,
    }),

    transaction: (one: Transaction): Transaction => ({
      // Spelt out, since a spread here makes a long history three times slower to preview.
      record: 'transaction',
      id: ids.of(one.id),
      updatedAt: one.updatedAt,
      deleted: false,
      walletId: ids.of(one.walletId),
      toWalletId: idOf(one.toWalletId),
      direction: one.direction,
      amount: one.amount,
      toAmount: one.toAmount,
      categoryId: labelIds.get(one.categoryId) ?? null,
      personId: labelIds.get(one.personId) ?? null,
      date: one.date,
      note: one.note,
      receiptPhotoId: idOf(one.receiptPhotoId),
      debtId: idOf(one.debtId),
      adjustment: one.adjustment,
      createdAt: one.createdAt,
      debtAmount: one.debtAmount,
      origin: null,
      importedAt: null,
      // The real balance stays behind. `restateSetBalances` puts in the copy's.
      balanceSet: one.adjustment && one.balanceSet !== null ? '0' : null,
      balanceTurn: null,
    }),

    debt: (one: Debt): Debt => ({
      ...envelope(one),
      personId: labelIds.get(one.personId) ?? ids.of(one.personId),
      direction: one.direction,
      principal: one.principal,
      dueDate: one.dueDate,
      walletId: ids.of(one.walletId),
      note: one.note,
      createdAt: one.createdAt,
      owedSince: one.owedSince,
      forgivenOn: one.forgivenOn,
    }),

    label: (one: Label): Category | Person =>
      one.record === 'person'
        ? { ...envelope(one), name: one.name }
        : { ...envelope(one), name: one.name, kind: one.kind, icon: one.icon },

    photo: (one: Photo, owner: LiveRecord): Photo => ({
      ...envelope(one),
      kind: one.kind,
      cipherFile: '',
      createdAt: one.createdAt,
      ownerId: ids.of(owner.id),
    }),

    rate: (one: Rate): Rate => ({
      ...envelope(one),
      base: one.base,
      currency: one.currency,
      month: one.month,
      rate: one.rate,
    }),
  };
}

/** The rates that the copied wallets need. Earlier ones would show that the currency was held before, elsewhere. */
export function ratesFor(
  { wallets, candidates }: Selection,
  real: Catalog,
  own: Catalog,
  base: string,
): Rate[] {
  return [...new Set(wallets.map(({ currency }) => currency))].flatMap((currency) => {
    const holders = wallets.filter((wallet) => wallet.currency === currency);
    const isHolder = (id: string | null) => holders.some((wallet) => wallet.id === id);
    const firstEntry = candidates.find(
      ({ seen, omitted }) => !omitted && (isHolder(seen.walletId) || isHolder(seen.toWalletId)),
    );
    const [firstDay] = [firstEntry?.seen.date, ...holders.map(({ heldSince }) => heldSince)]
      .filter(Boolean)
      .sort();
    const from = monthOf(firstDay ?? '');
    const inBase = (rate: Rate) => rate.base === base && rate.currency === currency;
    const byMonth = new Map(
      real.rates.filter(inBase).map((rate) => [rate.month < from ? from : rate.month, rate]),
    );
    for (const { month } of own.rates.filter(inBase)) byMonth.delete(month);
    return [...byMonth].map(([month, rate]) => ({ ...rate, month }));
  });
}
