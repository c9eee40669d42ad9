import type { Label } from '@/features/labels/labels.service';
import type { Catalog } from '@/ledger/catalog';
import {
  type Debt,
  type LiveRecord,
  type Transaction,
  transactionSchema,
  type Wallet,
} from '@/ledger/records';
import { Refusal } from '@/ledger/refusal';
import { nameKey } from '@/ledger/text-match';

import type { CopyChoices, EntryEdit } from './choices';
import { nameFinder, namesOf } from './name-finder';

export type Omission = 'entry' | 'crossing' | 'loan' | 'category' | 'person';

/** `seen` is the entry as the copy would tell it, still with the real vault's ids. */
export type Candidate = { original: Transaction; seen: Transaction; omitted: Omission | null };

export type LabelTick = { label: Label; ticked: boolean; isNew: boolean; uses: number };

/** Whether the money came from, or went to, a wallet that is not copied. A deleted one is not. */
export const crosses = ({ walletId, toWalletId, origin }: Transaction, wallets: readonly string[]): boolean =>
  origin !== null || !wallets.includes(walletId) || !wallets.includes(toWalletId ?? walletId);

function nearSide(original: Transaction, { wallets, crossing }: CopyChoices): Transaction {
  const { walletId, toWalletId, amount, toAmount } = original;
  const arrives = !wallets.includes(walletId);
  const direction = arrives || original.direction === 'in' ? 'in' : 'out';
  return {
    ...original,
    toWalletId: null,
    toAmount: null,
    personId: null,
    note: null,
    receiptPhotoId: null,
    adjustment: false,
    walletId: (arrives && toWalletId) || walletId,
    amount: (arrives && toAmount) || amount,
    direction,
    categoryId: crossing[direction],
  };
}

/** What the choices let through of the real books. `shownAnyway` are the decoy's own records. */
export function select(
  { catalog, transactions }: { catalog: Catalog; transactions: readonly Transaction[] },
  choices: CopyChoices,
  shownAnyway: readonly LiveRecord[],
) {
  const leftOut = new Set(choices.leftOut);
  const labelOf = (id: string) => catalog.categories.get(id) ?? catalog.people.get(id);
  const isTicked = (id: string | null) =>
    id === null || (choices.labels[id] ?? (!choices.accepted || !labelOf(id)));
  const uses = new Map<string | null, number>();
  const count = (id: string | null) => uses.set(id, (uses.get(id) ?? 0) + 1);

  const offeredLoans = [...catalog.debts.values()].filter(
    ({ walletId, personId }) => choices.wallets.includes(walletId) && catalog.people.has(personId),
  );
  const tickedLoans = offeredLoans.filter(({ id }) => choices.loans.includes(id));
  for (const { personId } of tickedLoans.filter(({ owedSince }) => owedSince)) count(personId);
  const loans = tickedLoans.filter(({ personId }) => isTicked(personId));
  const debtors = new Map(tickedLoans.map(({ id, personId }) => [id, personId]));

  const candidates = transactions.map((original): Candidate => {
    const isCrossing = crosses(original, choices.wallets);
    const seen = { ...(isCrossing ? nearSide(original, choices) : original), ...choices.edits[original.id] };
    if (leftOut.has(original.id)) return { original, seen, omitted: 'entry' };
    if (original.debtId && !debtors.has(original.debtId)) return { original, seen, omitted: 'loan' };
    if (isCrossing && !labelOf(seen.categoryId ?? '')) return { original, seen, omitted: 'crossing' };
    seen.personId = debtors.get(seen.debtId ?? '') ?? seen.personId;
    count(seen.categoryId);
    count(seen.personId);
    return {
      original,
      seen,
      omitted: !isTicked(seen.categoryId) ? 'category' : !isTicked(seen.personId) ? 'person' : null,
    };
  });

  const allLabels = [...catalog.categories.values(), ...catalog.people.values()];
  const labels = allLabels
    .filter(({ id }) => uses.has(id))
    .map((label): LabelTick => {
      const isNew = choices.accepted && !(label.id in choices.labels);
      return { label, ticked: isTicked(label.id), isNew, uses: uses.get(label.id) ?? 0 };
    });
  const wallets = [...catalog.wallets.values()].filter(({ id }) => choices.wallets.includes(id));
  const copiedLabels = new Set<string | null>(loans.map(({ personId }) => personId));
  for (const { seen, omitted } of candidates)
    if (!omitted) copiedLabels.add(seen.categoryId).add(seen.personId);
  const copied = [...wallets, ...allLabels.filter(({ id }) => copiedLabels.has(id))];
  const shown = new Set([...shownAnyway, ...copied].flatMap(namesOf).map(nameKey));
  const names = [...[...catalog.wallets.values(), ...allLabels].flatMap(namesOf), ...choices.withheld];
  const secretIn = nameFinder(names.filter((name) => !shown.has(nameKey(name))));
  const withheld = new Set<string>();
  function safe(note: string | null) {
    const secret = secretIn(note);
    if (secret) withheld.add(secret);
    return secret ? null : note;
  }
  const photo = (id: string | null, wanted: boolean) =>
    id && wanted && catalog.photos.has(id) && !leftOut.has(id) ? id : null;

  for (const { seen } of candidates) {
    const kind = catalog.categories.get(seen.categoryId ?? '')?.kind;
    const takesIt = kind === 'expense' ? seen.direction !== 'transfer' : kind && seen.direction === 'in';
    seen.categoryId = takesIt && !seen.adjustment ? seen.categoryId : null;
    seen.personId = catalog.people.has(seen.personId ?? '') ? seen.personId : null;
    seen.note = safe(seen.note);
    seen.receiptPhotoId = photo(seen.receiptPhotoId, choices.receipts);
  }
  return {
    wallets: wallets.map((one): Wallet => ({
      ...one,
      unitNote: safe(one.unitNote),
      locationPhotoId: photo(one.locationPhotoId, choices.places),
    })),
    loans: loans.map((one): Debt => ({ ...one, note: safe(one.note) })),
    offeredLoans,
    candidates,
    labels,
    isTicked,
    /** The name of something left out, if the text has one. */
    secretIn,
    withheld,
  };
}

export type Selection = ReturnType<typeof select>;

/** The fields that the owner changed in an entry's copy, as they are remembered. */
export function checkedEdit({ secretIn }: Selection, { note: typed, ...others }: EntryEdit): EntryEdit {
  if (typed === undefined) return others;
  const note = transactionSchema.pick({ note: true }).parse({ note: typed }).note || null;
  const secret = secretIn(note);
  if (secret) throw new Refusal(`That names “${secret}”, which is left out of the copy.`, 'note');
  return { ...others, note };
}
