import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { type Flow, flowOf, FLOWS } from '@/ledger/flows';
import { magnitude, type Money, toDecimal } from '@/ledger/money';
import { upgradeRecord } from '@/ledger/record-codec';
import type { Transaction } from '@/ledger/records';

import { fromLimbs, packDate, toLimbs, unpackDate } from './columns';
import type { Change, EntityIndex } from './entity-index';
import { noteKeyOf } from './note-keys';
import { postings } from './schema';

/** A transaction as one wallet sees it. `amount` is signed and in that wallet's currency. */
export type Posting = { seq: number; walletId: string; flow: Flow; amount: Money; transaction: Transaction };

export type PostingRow = [
  seq: number,
  id: string,
  updatedAt: number,
  local: number,
  flow: number | null,
  date: number,
  wallet: number,
  l0: number,
  l1: number,
  l2: number,
  l3: number,
  category: number,
  person: number,
  debt: number,
  photo: number,
  otherWallet: number,
  otherAmount: string | null,
  note: string | null,
  rest: string | null,
];

const NAMES = Object.values(getTableColumns(postings)).map(({ name }) => name);

// Rows travel as one JSON text, both ways: singly, each value would cross between JavaScript and SQLite.

const AS_JSON = sql.raw(
  `json_group_array(json_array(${NAMES.map((name) => (name === 'id' ? 'lower(hex(id))' : name)).join(', ')}))`,
);

/** `clauses` is all that follows WHERE. SQLite keeps a subquery's order for such an aggregate. */
export async function selectPostings(db: SqliteRemoteDatabase, clauses: SQL): Promise<PostingRow[]> {
  const [json] = await db.get<[string]>(
    sql`SELECT ${AS_JSON} FROM (SELECT * FROM ${postings} WHERE ${clauses})`,
  );
  return JSON.parse(json) as PostingRow[];
}

/** Each row is parsed once, into JSONB, rather than once for each column. OR FAIL spares a statement journal. */
export const INSERT_POSTINGS = `WITH given AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))
  INSERT OR FAIL INTO postings (${NAMES.join(', ')})
  SELECT ${NAMES.map((name, at) => (name === 'id' ? `unhex(value ->> '$[${at}]', '-')` : `value ->> '$[${at}]'`)).join(', ')}
  FROM given`;

/** The fields that `rest` holds. One that is neither here nor in `postingFrom` fails the type check. */
const WITHOUT_COLUMN = {
  createdAt: null,
  debtAmount: null,
  origin: null,
  importedAt: null,
  balanceSet: null,
  balanceTurn: null,
};
const IN_REST = [...Object.keys(WITHOUT_COLUMN), 'unknownValues'] as (keyof Transaction)[];

/** SQLite stores it as JSON text. */
function restOf(transaction: Transaction): object | null {
  let rest: Record<string, unknown> | null = null;
  for (const name of IN_REST)
    if ((transaction[name] ?? null) !== null) (rest ??= {})[name] = transaction[name];
  return rest;
}

type RefOf = (id: string | null) => number;

function rowFor({ number, local }: Change, record: Transaction, received: boolean, refOf: RefOf): unknown[] {
  const { walletId, toWalletId, direction, amount, toAmount, note } = record;
  return [
    number * 2 + Number(received),
    record.id,
    record.updatedAt,
    Number(local),
    FLOWS.indexOf(received ? 'transfersIn' : flowOf(record)),
    packDate(record.date),
    refOf(received ? toWalletId : walletId),
    ...(received ? toLimbs(toAmount ?? amount) : toLimbs(amount, direction === 'in' ? 1 : -1)),
    refOf(record.categoryId),
    refOf(record.personId),
    refOf(record.debtId),
    refOf(record.receiptPhotoId),
    refOf(received ? walletId : toWalletId),
    received ? toAmount && amount : toAmount,
    note,
    restOf(record),
    noteKeyOf(note),
  ];
}

export function rowsFor(change: Change, refOf: RefOf): unknown[][] {
  const { number, local, record } = change;
  if (record.deleted || record.record !== 'transaction')
    return [[number * 2, record.id, record.updatedAt, Number(local)]];
  const near = rowFor(change, record, false, refOf);
  return record.toWalletId ? [near, rowFor(change, record, true, refOf)] : [near];
}

const dashed = (hex: string) =>
  `${hex.slice(0, 8)}-${hex.slice(8, 12)}-${hex.slice(12, 16)}-${hex.slice(16, 20)}-${hex.slice(20)}`;

export function postingFrom(row: PostingRow, { idOf }: EntityIndex): Posting {
  const [
    seq,
    id,
    updatedAt,
    ,
    flowAt,
    date,
    wallet,
    l0,
    l1,
    l2,
    l3,
    category,
    person,
    debt,
    photo,
    other,
    otherAmount,
    note,
    rest,
  ] = row;
  const flow = FLOWS[flowAt as number] as Flow;
  const amount = fromLimbs(l0, l1, l2, l3);
  const here = toDecimal(magnitude(amount));
  const walletId = idOf(wallet) as string;
  const received = flow === 'transfersIn';
  const transaction: Transaction = {
    record: 'transaction',
    id: dashed(id),
    updatedAt,
    deleted: false,
    walletId: received ? (idOf(other) as string) : walletId,
    toWalletId: received ? walletId : idOf(other),
    direction: other ? 'transfer' : amount > 0n ? 'in' : 'out',
    amount: received ? (otherAmount ?? here) : here,
    toAmount: received ? otherAmount && here : otherAmount,
    categoryId: idOf(category),
    personId: idOf(person),
    date: unpackDate(date),
    note,
    receiptPhotoId: idOf(photo),
    debtId: idOf(debt),
    adjustment: flow === 'adjustedIn' || flow === 'adjustedOut',
    ...WITHOUT_COLUMN,
  };
  if (rest !== null) Object.assign(transaction, JSON.parse(rest));
  return {
    seq,
    walletId,
    flow,
    amount,
    transaction: transaction.unknownValues ? (upgradeRecord(transaction) as Transaction) : transaction,
  };
}

export function changeFrom(row: PostingRow, index: EntityIndex): Change {
  const [seq, id, updatedAt, local, flow] = row;
  return {
    number: Math.floor(seq / 2),
    local: local === 1,
    record:
      flow === null
        ? { record: 'transaction', id: dashed(id), updatedAt, deleted: true }
        : postingFrom(row, index).transaction,
  };
}
