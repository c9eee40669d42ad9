import { debtBalances } from '@/database/debts';
import type { Catalog } from '@/ledger/catalog';
import { personSchema, removal, type Category, type Person } from '@/ledger/records';
import { Refusal } from '@/ledger/refusal';
import type { OpenVault } from '@/vault/open-vault';

/** What a transaction can be labelled with. */
export type Label = Category | Person;
export type LabelKind = Category['kind'] | 'person';

export const labelsOf = ({ people, categories }: Catalog, kind: LabelKind): Label[] =>
  kind === 'person'
    ? [...people.values()]
    : [...categories.values()].filter((category) => category.kind === kind);

function namesake(catalog: Catalog, kind: LabelKind, name: string): Label | undefined {
  const wanted = personSchema.shape.name.safeParse(name).data?.toLowerCase();
  return labelsOf(catalog, kind).find((label) => label.name.toLowerCase() === wanted);
}

/** Returns the new label's id, or that of the one that already has this name. */
export async function addLabel(vault: OpenVault, kind: LabelKind, name: string): Promise<string> {
  let id = vault.newId();
  await vault.write(({ catalog }) => {
    const existing = namesake(catalog, kind, name);
    id = existing?.id ?? id;
    if (existing) return [];
    return [kind === 'person' ? { record: 'person', id, name } : { record: 'category', id, name, kind }];
  });
  return id;
}

export const renameLabel = (vault: OpenVault, id: string, name: string) =>
  vault.write(({ catalog }) => {
    const label = catalog.people.get(id) ?? catalog.categories.get(id);
    if (!label) throw new Refusal('This name has been deleted.');
    const other = namesake(catalog, label.record === 'person' ? 'person' : label.kind, name);
    if (other && other.id !== id) throw new Refusal('This name is already in use.', 'name');
    return [{ ...label, name }];
  });

/** Its transactions stay, and read as having no category or person. */
export const deleteLabel = (vault: OpenVault, label: Label) =>
  vault.write(
    async (reader) => {
      const balances = await debtBalances(reader);
      if (balances.some(({ debt, status }) => debt.personId === label.id && status !== 'settled')) {
        throw new Refusal('This person has an open debt. Settle or delete it first.');
      }
      return [removal(label)];
    },
    { scrub: true },
  );
