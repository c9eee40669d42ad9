import { z } from 'zod';

const ids = z.array(z.string()).default([]);
const optionalId = z.string().nullable();

/** What the owner has decided about a copy. Every id is the real vault's. */
export const copyChoicesSchema = z.object({
  wallets: ids,
  loans: ids,
  receipts: z.boolean().default(false),
  places: z.boolean().default(false),
  /** Categories and people. One that is not here is ticked until the first copy is `accepted`, and unticked after. */
  labels: z.record(z.string(), z.boolean()).default({}),
  accepted: z.boolean().default(false),
  /** The category for money that went to, or came from, a wallet that is not copied. Null leaves it out. */
  crossing: z.object({ out: optionalId, in: optionalId }).default({ out: null, in: null }),
  /** Single entries, and photos that could not be read. */
  leftOut: ids,
  edits: z
    .record(z.string(), z.object({ categoryId: optionalId, note: z.string().nullable() }).partial())
    .default({}),
  /** Names that notes were dropped for, so that deleting or renaming their owners brings no note back. */
  withheld: z.array(z.string()).default([]),
  /** Records whose copies were changed inside the decoy, and stay so. */
  kept: ids,
});

export type CopyChoices = z.infer<typeof copyChoicesSchema>;
export type EntryEdit = CopyChoices['edits'][string];

export const NO_CHOICES = copyChoicesSchema.parse({});

export const toggled = (list: readonly string[], id: string, on: boolean): string[] => [
  ...list.filter((other) => other !== id),
  ...(on ? [id] : []),
];

export const withLabels = (
  choices: CopyChoices,
  labelIds: readonly string[],
  ticked: boolean,
): CopyChoices => ({
  ...choices,
  labels: { ...choices.labels, ...Object.fromEntries(labelIds.map((id) => [id, ticked])) },
});

/** To pick a category or person is to approve it, unless it was unticked on purpose. */
const approving = (choices: CopyChoices, id?: string | null): CopyChoices =>
  id ? { ...choices, labels: { [id]: true, ...choices.labels } } : choices;

export const withCrossing = (choices: CopyChoices, direction: 'in' | 'out', categoryId: string | null) =>
  approving({ ...choices, crossing: { ...choices.crossing, [direction]: categoryId } }, categoryId);

export function withEdit(choices: CopyChoices, id: string, edit: EntryEdit): CopyChoices {
  if (Object.keys(edit).length === 0) return choices;
  const edits = { ...choices.edits, [id]: { ...choices.edits[id], ...edit } };
  return approving({ ...choices, edits, kept: toggled(choices.kept, id, false) }, edit.categoryId);
}

export const withLoan = (
  choices: CopyChoices,
  { id, personId }: { id: string; personId: string },
  on: boolean,
) => approving({ ...choices, loans: toggled(choices.loans, id, on) }, on ? personId : null);

export const withEntry = (choices: CopyChoices, id: string, on: boolean): CopyChoices => ({
  ...choices,
  leftOut: toggled(choices.leftOut, id, !on),
});
