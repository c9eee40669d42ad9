import { debtBalances, debtsWith } from '@/database/debts';
import { listPostings } from '@/database/postings';
import { type Reader, wholeHistory } from '@/database/reader';
import type { Catalog } from '@/ledger/catalog';
import { type Category, type Draft, type Person, removal } from '@/ledger/records';
import { Refusal } from '@/ledger/refusal';
import { nameKey } from '@/ledger/text-match';
import type { OpenVault } from '@/vault/open-vault';

import { hasRefunds } from './labels.repository';

/** What a transaction can be labelled with. */
export type Label = Category | Person;
export type LabelKind = Category['kind'] | 'person';

export const kindOf = (label: Label): LabelKind => (label.record === 'person' ? 'person' : label.kind);

export const categoriesOf = ({ categories }: Catalog, kind: Category['kind']): Category[] =>
  [...categories.values()].filter((category) => category.kind === kind);

export const labelsOf = (catalog: Catalog, kind: LabelKind): Label[] =>
  kind === 'person' ? [...catalog.people.values()] : categoriesOf(catalog, kind);

export function findNamesake(catalog: Catalog, kind: LabelKind, name: string): Label | undefined {
  const wanted = nameKey(name);
  return labelsOf(catalog, kind).find((label) => nameKey(label.name) === wanted);
}

function requireLabel({ people, categories }: Catalog, id: string): Label {
  const label = people.get(id) ?? categories.get(id);
  if (!label) throw new Refusal('This name has been deleted.');
  return label;
}

function requireFreeName(catalog: Catalog, kind: LabelKind, name: string, ownId?: string) {
  if (!nameKey(name)) throw new Refusal('Enter a name.', 'name');
  const other = findNamesake(catalog, kind, name);
  if (other && other.id !== ownId) throw new Refusal('This name is already in use.', 'name');
}

/** Returns the new label's id. A picker offers no `undo`, since its form goes on to use the label. */
export async function addLabel(
  vault: OpenVault,
  kind: LabelKind,
  name: string,
  { icon, undo }: { icon?: string | null; undo?: string } = {},
) {
  const id = vault.newId();
  await vault.write(
    ({ catalog }) => {
      requireFreeName(catalog, kind, name);
      return [
        kind === 'person' ? { record: 'person', id, name } : { record: 'category', id, name, kind, icon },
      ];
    },
    { undo },
  );
  return id;
}

/** Changes the given fields. A person has no icon. */
export const editLabel = (vault: OpenVault, id: string, change: Partial<Pick<Category, 'name' | 'icon'>>) =>
  vault.write(
    ({ catalog }) => {
      const label = requireLabel(catalog, id);
      if (change.name !== undefined) requireFreeName(catalog, kindOf(label), change.name, id);
      return [{ ...label, ...change }];
    },
    { undo: 'Saved' },
  );

/** A debt always names someone, so settled ones go with their person. What they moved stays, as adjustments. */
async function planDebtsGone(reader: Reader, personId: string): Promise<Draft[]> {
  const debts = debtsWith(reader.catalog, personId);
  if ((await debtBalances(reader, debts)).some(({ status }) => status !== 'settled'))
    throw new Refusal('This person has an open debt. Settle, forgive or delete it first.');
  const payments = await listPostings(wholeHistory(reader), { debtIds: debts.map(({ id }) => id) });
  return [
    ...payments.reverse().map(({ transaction }) => ({
      ...transaction,
      debtId: null,
      debtAmount: null,
      personId: null,
      adjustment: true,
    })),
    ...debts.map(removal),
  ];
}

/** Its transactions stay, and read as having no category or person. */
export const deleteLabel = (vault: OpenVault, label: Label) =>
  vault.write(
    async (reader) => {
      if (kindOf(label) === 'expense' && (await hasRefunds(reader, label.id)))
        throw new Refusal('Its refunds would become income. Merge it into another category instead.');
      return [...(await planDebtsGone(reader, label.id)), removal(label)];
    },
    // A deleted debt stays deleted.
    { undo: debtsWith(vault.state.getState().catalog, label.id).length > 0 ? undefined : 'Deleted' },
  );

/** Moves every transaction and debt from one label to another, whatever the free window. */
async function planRelabel(reader: Reader, fromId: string, into: Label): Promise<Draft[]> {
  const [filter, change] =
    into.record === 'person'
      ? [{ personIds: [fromId] }, { personId: into.id }]
      : [{ categoryIds: [fromId] }, { categoryId: into.id }];
  const transactions = (await listPostings(wholeHistory(reader), filter))
    .filter(({ flow }) => flow !== 'transfersIn')
    .map(({ transaction }) => transaction);
  return [...debtsWith(reader.catalog, fromId), ...transactions.reverse()].map((record) => ({
    ...record,
    ...change,
  }));
}

async function planMerge(reader: Reader, from: Label, into: Label): Promise<Draft[]> {
  // Across kinds, refunds would become income and income refunds.
  if (from.id === into.id || kindOf(from) !== kindOf(into))
    throw new Refusal('Choose another of the same kind.');
  return [...(await planRelabel(reader, from.id, into)), { record: 'merged', id: from.id, intoId: into.id }];
}

export const mergeLabels = (vault: OpenVault, fromId: string, intoId: string) =>
  vault.write(
    (reader) => planMerge(reader, requireLabel(reader.catalog, fromId), requireLabel(reader.catalog, intoId)),
    { undo: 'Merged' },
  );
