import { type Catalog, catalogOf } from '@/ledger/catalog';
import type { Transaction } from '@/ledger/records';

import { isTransaction } from '../decoy.repository';
import { byDate } from '../generator/days';
import { type CopyPlan, type CopySource, looksDifferent } from './copy-plan';
import type { Candidate, Omission } from './selection';

/** An entry as a preview lists it. `catalog` is that of the books whose ids it has. */
export type PreviewRow = { transaction: Transaction; catalog: Catalog; tag?: string };

type CopyRow = PreviewRow & { candidate?: Candidate };

const OMISSION_TAGS: Record<Omission, string> = {
  entry: 'By you',
  crossing: 'Other wallet',
  loan: 'Loan',
  category: 'Its category',
  person: 'Its person',
};

/** The entries that the copy would change, hold and leave out, each oldest first. */
export function rowsOf({ selection, held, result, removed, catalog }: CopyPlan, source: CopySource) {
  const changes: CopyRow[] = [];
  const copied: CopyRow[] = [];
  const leftOut: CopyRow[] = [];
  for (const candidate of selection.candidates) {
    const { original, omitted } = candidate;
    if (omitted) {
      leftOut.push({
        transaction: original,
        catalog: source.catalog,
        tag: OMISSION_TAGS[omitted],
        candidate,
      });
      continue;
    }
    const row = { transaction: result.get(source.ids.of(original.id)) as Transaction, catalog, candidate };
    const before = held.get(row.transaction.id);
    const lostNote = original.note && !row.transaction.note;
    copied.push(lostNote ? { ...row, tag: 'Note left out' } : row);
    if (!before || looksDifferent(before, row.transaction))
      changes.push({ ...row, tag: before ? 'Changed' : 'New' });
  }
  const former = catalogOf([...held.values()].filter((record) => !isTransaction(record)));
  for (const transaction of removed.filter(isTransaction))
    changes.push({ transaction, catalog: former, tag: 'Removed' });
  changes.sort((one, other) => byDate(one.transaction, other.transaction));
  return { changes, copied, leftOut };
}

/** "Since the last copy: 12 new, 1 removed." A new name is told too, since no changed entry would show it. */
export function summaryOf(
  { held, written, removed, selection }: CopyPlan,
  changes: readonly CopyRow[],
): string {
  const counts = ['New', 'Changed', 'Removed'].flatMap((wanted) => {
    const { length } = changes.filter(({ tag }) => tag === wanted);
    return length > 0 ? `${length} ${wanted.toLowerCase()}` : [];
  });
  const renamings = written.flatMap((record) => {
    const before = held.get(record.id);
    const isRenamed = before && 'name' in before && 'name' in record && before.name !== record.name;
    return isRenamed ? `“${before.name}” becomes “${record.name}”.` : [];
  });
  const told = counts.length > 0 ? [`Since the last copy: ${counts.join(', ')}.`, ...renamings] : renamings;
  if (told.length === 0)
    told.push(
      written.length + removed.length > 0 ? 'A wallet, loan or rate has changed.' : 'Nothing has changed.',
    );
  if (selection.labels.some(({ isNew }) => isNew))
    told.push('New categories and people stay out until you tick them.');
  return told.join(' ');
}
