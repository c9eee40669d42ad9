import type { Reader } from '@/database/reader';
import { sumPostings } from '@/database/sums';
import type { Grouping, Sum } from '@/database/sums-from-rows';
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

async function sidesBy<Key>(
  reader: Reader,
  selection: Selection,
  grouping: Grouping,
  keyOf: (part: Sum) => Key,
): Promise<Map<Key, Sides>> {
  const { filter, valued } = valuationOf(reader.catalog, { flows: EARNED_AND_SPENT, ...selection });
  const groups = new Map<Key, Sides>();
  for (const part of await sumPostings(reader, filter, grouping)) {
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

export const incomeAndSpending = async (reader: Reader, selection: Selection): Promise<Sides> =>
  (await sidesBy(reader, selection, { by: 'flow' }, () => null)).get(null) ?? noSides();

/** Income and spending by category, person or wallet. The key is null for no category or person. */
export const breakdown = (reader: Reader, selection: Selection, axis: Axis) =>
  sidesBy(reader, selection, { by: axis === 'wallet' ? 'flow' : axis }, (part) =>
    axis === 'wallet' ? part.walletId : part.key,
  );

export type TrendPoint = Sides & { bucket: Bucket };

/** Income and spending in each day, month or year of the range, the empty ones included. */
export async function trend(reader: Reader, selection: Selection, grain: Grain): Promise<TrendPoint[]> {
  const bucketAt = memoized((when: string) => bucketOf(when, grain));
  const groups = await sidesBy(reader, selection, { by: 'flow', per: grain }, ({ when }) => bucketAt(when));
  return bucketsOf(selection.range, grain).map((bucket) => ({
    bucket,
    ...(groups.get(bucket) ?? noSides()),
  }));
}
