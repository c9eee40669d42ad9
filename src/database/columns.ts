import { type SQL, sql } from 'drizzle-orm';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { Day, Month } from '@/ledger/calendar';
import { MAX_PLACES, type Money } from '@/ledger/money';

export type Limbs = [l0: number, l1: number, l2: number, l3: number];

const BASE = 10n ** 9n;
const UNIT0 = 10n ** BigInt(MAX_PLACES);
const UNIT1 = UNIT0 * BASE;
const UNIT2 = UNIT1 * BASE;
const UNIT3 = UNIT2 * BASE;

export const LIMB_SUMS = sql.raw('sum(l0), sum(l1), sum(l2), sum(l3)');

/** Cut from the digits of a positive decimal, which is several times as fast as dividing a bigint. */
export function toLimbs(decimal: string, sign: 1 | -1 = 1): Limbs {
  const [whole = '', fraction = ''] = decimal.split('.');
  const places = fraction.padEnd(MAX_PLACES, '0');
  return [
    sign * Number(places.slice(9)),
    sign * Number(places.slice(0, 9)),
    sign * Number(whole.slice(-9)),
    sign * Number(whole.slice(0, -9)),
  ];
}

/** Also reads sums of limbs, which may exceed the base and differ in sign. */
export function fromLimbs(l0: number, l1: number, l2: number, l3: number): Money {
  let value = BigInt(l2) * UNIT2;
  if (l0) value += BigInt(l0) * UNIT0;
  if (l1) value += BigInt(l1) * UNIT1;
  if (l3) value += BigInt(l3) * UNIT3;
  return value;
}

/** A rate as the whole number by which each limb of an amount is multiplied. */
export const limbWeight = (rate: Money): bigint => rate / UNIT0;

/** The amount times the rate, exactly. */
export const fromWeightedLimbs = (w0: bigint, w1: bigint, w2: bigint, w3: bigint): Money =>
  ((w3 * BASE + w2) * BASE + w1) * BASE + w0;

/** A query's rows as one JSON text, since singly each value would cross between SQLite and JavaScript. */
export async function selectRows<Row>(db: SqliteRemoteDatabase, columns: SQL, source: SQL): Promise<Row[]> {
  const [json] = await db.get<[string]>(sql`SELECT json_group_array(json_array(${columns})) FROM ${source}`);
  return JSON.parse(json) as Row[];
}

/** 2026-05-01 as 20260501, and 2026-05 as 202605. */
export const packDate = (dayOrMonth: Day | Month): number => Number(dayOrMonth.replaceAll('-', ''));

export function unpackDate(packed: number): Day | Month {
  const digits = String(packed);
  const month = `${digits.slice(0, 4)}-${digits.slice(4, 6)}`;
  return digits.length > 6 ? `${month}-${digits.slice(6)}` : month;
}
