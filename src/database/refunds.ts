import { sql } from 'drizzle-orm';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { FLOWS } from '@/ledger/flows';
import type { LedgerRecord } from '@/ledger/records';

import type { Change, EntityIndex } from './entity-index';
import { postings } from './schema';

const [INCOME, EXPENSE] = [FLOWS.indexOf('income'), FLOWS.indexOf('expense')];

const isSpending = (record?: LedgerRecord) =>
  record?.record === 'category' && !record.deleted && record.kind === 'expense';

/**
 * Money in that has a spending category is a refund, and is filed as spending. Sync may bring a category before
 * or after its transactions, so a change to one has every posting looked at again.
 */
export async function fileRefunds(db: SqliteRemoteDatabase, index: EntityIndex, changes: readonly Change[]) {
  let firstSeq = Infinity;
  for (const { number, record } of changes) {
    if (record.record === 'category') firstSeq = 0;
    if (record.record !== 'transaction' || record.deleted || record.direction !== 'in') continue;
    if (isSpending(index.changes.get(record.categoryId ?? '')?.record))
      firstSeq = Math.min(firstSeq, number * 2);
  }
  if (firstSeq === Infinity) return;

  const spending = [...index.changes.values()].filter(({ record }) => isSpending(record));
  const refs = spending.map(({ record }) => index.refOf(record.id));
  const flow = sql.raw(`iif(category IN (${refs.join()}), ${EXPENSE}, ${INCOME})`);
  await db.run(
    sql`UPDATE ${postings} SET flow = ${flow}
        WHERE seq >= ${firstSeq} AND flow IN (${INCOME}, ${EXPENSE}) AND max(l0, l1, l2, l3) > 0 AND flow <> ${flow}`,
  );
}
