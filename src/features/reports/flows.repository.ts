import type { Reader } from '@/database/reader';
import { sumPostings } from '@/database/sums';
import type { Grouping, Sum } from '@/database/sums-reading';
import type { Catalog } from '@/ledger/catalog';
import { EARNED_AND_SPENT } from '@/ledger/flows';
import { memoized } from '@/ledger/memoized';
import type { Money } from '@/ledger/money';

import { type Grain, type Bucket, bucketOf, bucketsOf } from './buckets';
import { type Selection, valuationOf } from './selection';
import { noTally, type Tally } from './tally';

export type Side = 'income' | 'expense';
/** Both sides are positive, unless refunds exceed spending. */
export type Sides = Record<Side, Tally>;
export type Axis = 'category' | 'person' | 'wallet';

const noSides = (): Sides => ({ income: noTally(), expense: noTally() });

export const netOf = ({ income, expense }: Sides): Money => income.value - expense.value;

/** The income and spending among some sums, leaving out wallets that the selection does not count. */
function sidesBy<Key>(
  catalog: Catalog,
  selection: Selection,
  sums: readonly Sum[],
  keyOf: (part: Sum) => Key,
): Map<Key, Sides> {
  const { filter, valued } = valuationOf(catalog, selection);
  const counted = new Set(filter.walletIds);
  const groups = new Map<Key, Sides>();
  for (const part of sums) {
    if (!counted.has(part.walletId) || !EARNED_AND_SPENT.includes(part.flow)) continue;
    const key = keyOf(part);
    let sides = groups.get(key);
    if (!sides) groups.set(key, (sides = noSides()));
    const tally = part.flow === 'income' ? sides.income : sides.expense;
    tally.value += valued(part);
    tally.count += part.count;
  }
  for (const { expense } of groups.values()) expense.value = -expense.value;
  return groups;
}

const sumSides = (reader: Reader, selection: Selection, grouping: Grouping) =>
  sumPostings(
    reader,
    valuationOf(reader.catalog, { flows: EARNED_AND_SPENT, ...selection }).filter,
    grouping,
  );

export async function incomeAndSpending(reader: Reader, selection: Selection): Promise<Sides> {
  const sums = await sumSides(reader, selection, { by: 'flow' });
  return sidesBy(reader.catalog, selection, sums, () => null).get(null) ?? noSides();
}

/** Income and spending by category, person or wallet. The key is null for no category or person. */
export async function breakdown(reader: Reader, selection: Selection, axis: Axis) {
  const sums = await sumSides(reader, selection, { by: axis === 'wallet' ? 'flow' : axis });
  return breakdownOf(reader.catalog, selection, axis, sums);
}

export const breakdownOf = (catalog: Catalog, selection: Selection, axis: Axis, sums: readonly Sum[]) =>
  sidesBy(catalog, selection, sums, (part) => (axis === 'wallet' ? part.walletId : part.key));

export type TrendPoint = Sides & { bucket: Bucket };

/** Income and spending in each day, month or year of the range, the empty ones included. */
export async function trend(reader: Reader, selection: Selection, grain: Grain): Promise<TrendPoint[]> {
  return trendOf(
    reader.catalog,
    selection,
    grain,
    await sumSides(reader, selection, { by: 'flow', per: grain }),
  );
}

export function trendOf(
  catalog: Catalog,
  selection: Selection,
  grain: Grain,
  sums: readonly Sum[],
): TrendPoint[] {
  const bucketAt = memoized((when: string) => bucketOf(when, grain));
  const groups = sidesBy(catalog, selection, sums, ({ when }) => bucketAt(when));
  return bucketsOf(selection.range, grain).map((bucket) => ({
    bucket,
    ...(groups.get(bucket) ?? noSides()),
  }));
}
