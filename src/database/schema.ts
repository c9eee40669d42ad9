import { sql } from 'drizzle-orm';
import { blob, index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Every record but the transactions. An id that was referred to before its record arrived has no body yet. */
export const entities = sqliteTable('entities', {
  ref: integer().primaryKey(),
  id: text().notNull(),
  change: integer(),
  local: integer(),
  body: text(),
});

/**
 * A transaction's effect on one wallet; a transfer has two rows. References are `entities.ref`, or 0 for none.
 * A tombstone is a row that ends after `local`.
 */
export const postings = sqliteTable(
  'postings',
  {
    /** Twice the change number, plus one on the receiving side of a transfer. */
    seq: integer().primaryKey(),
    id: blob().notNull(),
    updatedAt: integer('updated_at').notNull(),
    /** 1 if the change was made on this device, 0 if sync brought it. */
    local: integer().notNull(),
    /** An index into FLOWS. A refund is an `expense` above zero. */
    flow: integer(),
    /** YYYYMMDD */
    date: integer(),
    wallet: integer(),
    /** A signed amount in base 10⁹, least limb first, so that SQL sums stay below 2⁵³. */
    l0: integer(),
    l1: integer(),
    l2: integer(),
    l3: integer(),
    category: integer(),
    person: integer(),
    debt: integer(),
    photo: integer(),
    otherWallet: integer('other_wallet'),
    /** The other side's amount, when a transfer crosses currencies. */
    otherAmount: text('other_amount'),
    note: text(),
    /** The fields that have no column of their own, as a JSON object without the null ones. */
    rest: text(),
    /** See `noteKeyOf`. */
    noteKey: text('note_key'),
  },
  ({ id, date, wallet, debt, flow, rest, l0, l1, l2, l3 }) => [
    index('postings_by_id').on(id),
    index('postings_by_date').on(date),
    index('postings_by_wallet').on(wallet, date),
    index('postings_by_debt')
      .on(debt, flow, wallet, rest, date, l0, l1, l2, l3)
      .where(sql`debt > 0`),
  ],
);

/** The months (YYYYMM) in which a wallet's rate changes. */
export const ratePeriods = sqliteTable(
  'eras',
  { wallet: integer().notNull(), month: integer().notNull() },
  ({ wallet, month }) => [primaryKey({ columns: [wallet, month] })],
);

/** `balance` is the monthly balance snapshot, kept as each month's change so that back-dating touches one row. */
export const AXES = { balance: 0, flow: 1, category: 2, person: 3 } as const;

/**
 * Monthly sums, kept current by triggers. `ratePeriod` is the first month of the rate in force: with it in the key,
 * SQLite adds up the months that share a rate in one pass and without sorting.
 */
export const rollups = sqliteTable(
  'rollups',
  {
    axis: integer().notNull(),
    wallet: integer().notNull(),
    flow: integer().notNull(),
    /** The category or person on those axes, else 0. */
    key: integer().notNull(),
    ratePeriod: integer('era').notNull(),
    month: integer().notNull(),
    count: integer().notNull(),
    l0: integer().notNull(),
    l1: integer().notNull(),
    l2: integer().notNull(),
    l3: integer().notNull(),
  },
  ({ axis, wallet, flow, key, ratePeriod, month }) => [
    primaryKey({ columns: [axis, wallet, flow, key, ratePeriod, month] }),
  ],
);
