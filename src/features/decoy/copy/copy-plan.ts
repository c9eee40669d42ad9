import { type Catalog, catalogOf } from '@/ledger/catalog';
import type { Money } from '@/ledger/money';
import { type LiveRecord, RECORD_FIELDS, type Transaction, isLive } from '@/ledger/records';

import { booksOf, isTransaction, outlastsReplacing } from '../decoy.repository';
import type { Decoy } from '../decoy.service';
import type { CopyChoices } from './choices';
import { copierFor, ratesFor } from './copies';
import type { CopyIds } from './copy-ids';
import { referencesOf, rehouse, restateSetBalances } from './mending';
import { select } from './selection';

/** The real books as far as the ticked wallets go, oldest entry first, and the decoy that they are for. */
export type CopySource = {
  catalog: Catalog;
  transactions: Transaction[];
  balances: ReadonlyMap<string, Money>;
  /** The loans with a payment in a wallet that is not ticked. */
  paidElsewhere: ReadonlySet<string | null>;
  decoy: Decoy;
  ids: CopyIds;
};

/** Fields that no screen shows. */
const UNSEEN = ['createdAt', 'cipherFile', 'balanceSet', 'balanceTurn'];

const differ = (one: LiveRecord, other: LiveRecord, ignored: readonly string[]) =>
  (RECORD_FIELDS.get(one.record) ?? []).some(
    ([name]) => one[name as keyof LiveRecord] !== other[name as keyof LiveRecord] && !ignored.includes(name),
  );

export const looksDifferent = (one: LiveRecord, other: LiveRecord) => differ(one, other, UNSEEN);

const byId = (records: readonly LiveRecord[]) => new Map(records.map((record) => [record.id, record]));

/** What the decoy would hold under these choices, and the changes that lead there. `replace` removes its own books. */
export function planCopy(source: CopySource, choices: CopyChoices, { replace = false } = {}) {
  const { catalog: real, decoy, ids } = source;
  const held = byId([...decoy.records.values()].filter((record) => isLive(record)));
  const typed = [...held.values()].filter(({ id, record }) => record === 'merged' || !ids.isCopy(id));
  const own = replace ? typed.filter(outlastsReplacing) : typed;
  const ownCatalog = catalogOf(own.filter((record) => !isTransaction(record)));
  const selection = select(source, choices, own);
  const copy = copierFor(real, ownCatalog, ids);

  const entries = selection.candidates.filter(({ omitted }) => !omitted).map(({ seen }) => seen);
  const originalPhotos = new Map<string, string>();
  function photoOf(owner: LiveRecord, id: string | null) {
    const photo = real.photos.get(id ?? '');
    if (photo) originalPhotos.set(ids.of(photo.id), photo.id);
    return photo ? [copy.photo(photo, owner)] : [];
  }
  const baseCurrency = ownCatalog.wallets.size > 0 ? ownCatalog.baseCurrency : real.baseCurrency;
  const labels = [...real.categories.values(), ...real.people.values()].filter(({ id }) =>
    selection.isTicked(id),
  );
  const offered = byId([
    ...labels.map(copy.label),
    ...selection.wallets.flatMap((wallet) => [
      ...photoOf(wallet, wallet.locationPhotoId),
      copy.wallet(wallet),
    ]),
    ...ratesFor(selection, real, ownCatalog, baseCurrency).map(copy.rate),
    ...selection.loans.map(copy.debt),
    ...entries.flatMap((entry) => [...photoOf(entry, entry.receiptPhotoId), copy.transaction(entry)]),
  ]);

  const result = byId(own);
  const kept = byId(
    choices.kept
      .flatMap((id) => held.get(ids.of(id)) ?? [])
      .filter(
        (record) =>
          offered.has(record.id) && referencesOf(record).every((id) => offered.has(id) || result.has(id)),
      ),
  );
  const wanted = [...offered.values()].map((record) => kept.get(record.id) ?? record);
  const used = new Set([...own, ...wanted].flatMap(referencesOf));
  for (const record of wanted)
    if (used.has(record.id) || !['category', 'person', 'photo'].includes(record.record))
      result.set(record.id, record);
  for (const { id } of ownCatalog.photos.values()) if (!used.has(id)) result.delete(id);

  const removed = [...held.values()].filter(({ id }) => !result.has(id));
  const put = (records: readonly LiveRecord[]) => records.forEach((record) => result.set(record.id, record));
  put(rehouse(own, removed, ids));
  put(restateSetBalances([...result.values()], new Set(offered.values()), held));
  if (ownCatalog.profile) put([{ ...ownCatalog.profile, baseCurrency }]);

  const written = [...result.values()].filter((record) => {
    const before = held.get(record.id);
    return !before || differ(before, record, ['createdAt', 'cipherFile']);
  });
  const { catalog, balances } = booksOf([...result.values()]);
  return {
    selection,
    held,
    result,
    written,
    removed,
    catalog,
    balances,
    originalPhotos,
  };
}

export type CopyPlan = ReturnType<typeof planCopy>;
