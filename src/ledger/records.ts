import { z } from 'zod';

import { FIRST_DAY, LAST_DAY } from './calendar';
import { MAX_PLACES, MAX_WHOLE_DIGITS } from './money';

export const WALLET_TYPES = [
  'cash',
  'bank',
  'ewallet',
  'giftcard',
  'crypto',
  'gold',
  'savings',
  'other',
] as const;
export type WalletType = (typeof WALLET_TYPES)[number];

const text = (limit: number) =>
  z
    .string()
    .overwrite((typed) =>
      typed
        .replace(/[\0-\x1f\x7f]+/g, ' ')
        .trim()
        .normalize('NFC'),
    )
    .max(limit, `Use at most ${limit} characters.`);
const name = (limit: number) => text(limit).min(1, 'Enter a name.');

const id = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
const moment = z.int().nonnegative();
const note = text(200).nullable();
const decimal = z.string().regex(new RegExp(`^-?\\d{1,${MAX_WHOLE_DIGITS}}(\\.\\d{1,${MAX_PLACES}})?$`));
const positive = decimal.regex(/^[0.]*[1-9]/, 'Enter an amount above zero.');

export const daySchema = z.iso
  .date('Choose a date.')
  .refine((day) => day >= FIRST_DAY && day <= LAST_DAY, 'Choose a date between 1900 and 2199.');

export const currencySchema = text(10).toUpperCase().min(1, 'Enter a currency or ticker.').max(10);

/** Values that a newer release wrote and this one has no name for, by their place in the record. */
const unknownValues = z.record(z.string(), z.unknown()).optional();
const envelope = { id, updatedAt: moment, deleted: z.literal(false), unknownValues };

/**
 * The one definition of a kind of record. Backups and sync carry its fields by their place here, so a new one
 * goes last, inside `later`, which makes it null in the records that were written without it.
 */
const record = <Kind extends string, Shape extends z.ZodRawShape>(type: Kind, shape: Shape) =>
  z.object({ record: z.literal(type), ...envelope, ...shape });

const later = <Schema extends z.ZodType>(schema: Schema) => schema.nullable().default(null);

export const walletSchema = record('wallet', {
  name: name(40),
  type: z.enum(WALLET_TYPES),
  currency: currencySchema,
  openingBalance: decimal,
  unitNote: note,
  locationPhotoId: id.nullable(),
  archived: z.boolean(),
  createdAt: moment,
  /** The opening balance counts from this day, or from an earlier first transaction. Null is always. */
  heldSince: later(daySchema),
});

export const transactionSchema = record('transaction', {
  walletId: id,
  toWalletId: id.nullable(),
  direction: z.enum(['in', 'out', 'transfer']),
  amount: positive,
  /** What arrives, when a transfer crosses currencies. */
  toAmount: positive.nullable(),
  categoryId: id.nullable(),
  personId: id.nullable(),
  date: daySchema,
  note,
  receiptPhotoId: id.nullable(),
  debtId: id.nullable(),
  adjustment: z.boolean(),
  /** When it was first saved, which is its place within its day. Null until it is changed. */
  createdAt: later(moment),
  /** What a repayment counts as in its debt's currency, where its wallet has another. */
  debtAmount: later(positive),
  /** What made an adjustment, unless the owner set a balance. */
  origin: later(z.enum(['deletedWallet'])),
  /** The `createdAt` of the import that brought it. */
  importedAt: later(moment),
  /** The balance that the owner set, while this adjustment is as that made it. */
  balanceSet: later(decimal),
  /** Numbers a wallet's set balances. Two with one number were set without knowing of each other. */
  balanceTurn: later(z.int()),
});

export const categorySchema = record('category', {
  name: name(30),
  kind: z.enum(['income', 'expense']),
  /** Null lets the name choose. */
  icon: later(z.string().max(30)),
});

export const personSchema = record('person', { name: name(40) });

/** Its status and what remains are derived from the transactions that carry its id. */
export const debtSchema = record('debt', {
  personId: id,
  direction: z.enum(['lent', 'borrowed']),
  principal: positive,
  dueDate: daySchema.nullable(),
  walletId: id,
  note,
  createdAt: moment,
  /** Set for an earlier debt, which is owed from that day and has no first payment. */
  owedSince: later(daySchema),
  /** Nothing remains from this day. */
  forgivenOn: later(daySchema),
});

/** From `month` on, one unit of `currency` is worth `rate` units of `base`. */
export const rateSchema = record('rate', {
  base: currencySchema,
  currency: currencySchema,
  month: z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/),
  rate: positive,
});

const photoSchema = record('photo', {
  kind: z.enum(['location', 'receipt']),
  /** Where this device keeps the sealed picture. Empty in a backup and in sync. */
  cipherFile: z.string().max(40),
  createdAt: moment,
  /** The record that it was taken for, which sync gives it back to if an edit made elsewhere drops it. */
  ownerId: later(id),
});

/** The settings that belong to the books, and so travel with them. */
const profileSchema = record('profile', { baseCurrency: currencySchema });

/** What undoing an import takes, besides the transactions that carry its `createdAt`. */
const importSchema = record('import', {
  source: name(40),
  createdAt: moment,
  /** The wallets, categories, people, debts and rates that it added. */
  added: z.array(id),
  /** What it replaced: opening balances by wallet, and the base currency. */
  formerOpenings: z.record(id, decimal),
  formerCurrency: currencySchema.nullable(),
});

/** How the owner fills the decoy, as JSON that features/decoy reads. It names secrets, so only the real vault has one. */
const recipeSchema = record('recipe', {
  body: z.string().max(120_000, 'Too many single changes. Leave out a whole category instead.'),
});

/** Takes the place, and the id, of a category or person that was merged, so that entries made elsewhere can follow. */
const mergedSchema = record('merged', { intoId: id });

/** The currency of a deleted wallet, kept only while entries made on another device wait in it. */
const formerWalletSchema = record('formerWallet', { walletId: id, currency: currencySchema });

const liveSchema = z.discriminatedUnion('record', [
  walletSchema,
  transactionSchema.refine(
    ({ direction, walletId, toWalletId, toAmount }) =>
      direction === 'transfer' ? toWalletId !== null && toWalletId !== walletId : !toWalletId && !toAmount,
    'A transfer needs two different wallets.',
  ),
  categorySchema,
  personSchema,
  debtSchema,
  rateSchema,
  photoSchema,
  profileSchema,
  importSchema,
  recipeSchema,
  mergedSchema,
  formerWalletSchema,
]);

/** The schema of each kind's own fields, in their stored order. */
export const RECORD_FIELDS: ReadonlyMap<string, readonly [name: string, schema: z.ZodType][]> = new Map(
  liveSchema.options.map(({ shape: { record: kind, ...shape } }) => [
    kind.value,
    Object.entries<z.ZodType>(shape).filter(([field]) => !(field in envelope)),
  ]),
);

/** A kind from a newer release, or its tombstone. It is stored and passed on, and nothing else reads it. */
export const unknownKindSchema = z.object({
  ...envelope,
  record: z.literal('unknown'),
  deleted: z.boolean(),
  kind: z.string().min(1).max(40),
});

/** A deleted record keeps none of its content. */
const tombstoneSchema = z.object({
  record: z.enum(liveSchema.options.map((option) => option.shape.record.value)),
  id,
  updatedAt: moment,
  deleted: z.literal(true),
});

export const recordSchema = z.discriminatedUnion('deleted', [liveSchema, tombstoneSchema]);

export type Wallet = z.infer<typeof walletSchema>;
export type Transaction = z.infer<typeof transactionSchema>;
export type Category = z.infer<typeof categorySchema>;
export type Person = z.infer<typeof personSchema>;
export type Debt = z.infer<typeof debtSchema>;
export type Rate = z.infer<typeof rateSchema>;
export type Photo = z.infer<typeof photoSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type Import = z.infer<typeof importSchema>;
export type Merged = z.infer<typeof mergedSchema>;
export type FormerWallet = z.infer<typeof formerWalletSchema>;
export type LiveRecord = z.infer<typeof liveSchema>;
export type Tombstone = z.infer<typeof tombstoneSchema>;
export type KnownRecord = LiveRecord | Tombstone;
export type LedgerRecord = KnownRecord | z.infer<typeof unknownKindSchema>;

/** A change as a service asks for it. The write path stamps it, and keeps whatever fields it leaves out. */
export type Draft<Of extends KnownRecord = KnownRecord> = Of extends Tombstone
  ? Omit<Of, 'updatedAt'>
  : Omit<Extract<z.input<typeof liveSchema>, Pick<Of, 'record'>>, 'updatedAt' | 'deleted'>;

export const removal = ({
  record: type,
  id: target,
}: Pick<KnownRecord, 'record' | 'id'>): Draft<Tombstone> => ({
  record: type,
  id: target,
  deleted: true,
});

/** A transaction's place within its day. */
export const firstSavedAt = ({ createdAt, updatedAt }: Transaction): number => createdAt ?? updatedAt;

/** Whether it is there, not deleted and known to this release; with `kind`, also whether it is of that kind. */
export const isLive = <Kind extends LiveRecord['record']>(
  record: LedgerRecord | undefined,
  kind?: Kind,
): record is Extract<LiveRecord, { record: Kind }> =>
  record !== undefined && !record.deleted && (kind ? record.record === kind : record.record !== 'unknown');
