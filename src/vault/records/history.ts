import type { Books } from '@/database/books';
import { ALL_CHANGES, listChanges } from '@/database/changes';
import type { Change } from '@/database/entity-index';
import type { LedgerRecord } from '@/ledger/records';

const idOf = ({ record }: Change) => record.id;
const bornAt = ({ record }: Change) => ('createdAt' in record ? record.createdAt : null) ?? record.updatedAt;

/** Entities get their refs in the order in which they are first saved, so the new go in among the held. */
function inOrderOfBirth(held: Change[], added: Change[]) {
  let latest = Infinity;
  // One that was renamed since is still no younger than those that follow it.
  const dated = held.reverse().map((change) => ({ change, at: (latest = Math.min(latest, bornAt(change))) }));
  return [...dated.reverse(), ...added.map((change) => ({ change, at: bornAt(change) }))]
    .sort((a, b) => a.at - b.at)
    .map(({ change }) => change);
}

/**
 * All that the books would hold, in its order and with its numbers, had each of `records` been saved at the moment of
 * its stamp. Sync has its place among the numbers in use, so a `synced` vault takes new ones.
 */
export async function asHistory(
  books: Books,
  records: readonly LedgerRecord[],
  { synced }: { synced: boolean },
) {
  const held = await listChanges(books, ALL_CHANGES, books.lastChange);
  const latest = new Map([...held, ...books.number(records, true)].map((change) => [idOf(change), change]));

  const earliest = records.reduce((least, { updatedAt }) => Math.min(least, updatedAt), Infinity);
  const since = [...latest.values()]
    .filter(({ local, record }) => local && record.updatedAt >= earliest)
    .sort((a, b) => a.number - b.number);
  const numbers = since.map(({ number }, at) => (synced ? books.lastChange + 1 + at : number));
  since
    .sort((a, b) => a.record.updatedAt - b.record.updatedAt)
    .forEach((change, at) => latest.set(idOf(change), { ...change, number: numbers[at] as number }));

  const all = [...latest.values()].sort((a, b) => a.number - b.number);
  const entities = inOrderOfBirth(
    [...books.index.changes.keys()].map((id) => latest.get(id) as Change),
    all.filter(({ record }) => record.record !== 'transaction' && !books.index.changes.has(record.id)),
  );
  return [...entities, ...all.filter(({ record }) => record.record === 'transaction')];
}
