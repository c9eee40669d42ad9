import { sql } from 'drizzle-orm';

import type { Reader } from '@/database/reader';
import { kindOf } from '@/features/labels/labels.service';
import { type Draft, type LedgerRecord, isLive } from '@/ledger/records';
import { nameKey } from '@/ledger/text-match';

import { type Outcome } from './outcome';
import { entitiesOf, naming, transactionsWhere } from './repair.repository';

const isLabel = (record?: LedgerRecord) => isLive(record, 'category') || isLive(record, 'person');

/** A label's record, then that of each one that it was merged into. It stops at a circle, or at one that has not arrived. */
function trailOf(id: string | null, find: (id: string) => LedgerRecord | undefined): LedgerRecord[] {
  const trail: LedgerRecord[] = [];
  for (let next = id ? find(id) : undefined; next && !trail.includes(next);) {
    trail.push(next);
    next = isLive(next, 'merged') ? find(next.intoId) : undefined;
  }
  return trail;
}

/** Of categories or people with one name, the one with the lowest id stays. */
export function mergeNamesakes({ catalog }: Reader): Draft[] {
  const kept = new Map<string, string>();
  return [...catalog.categories.values(), ...catalog.people.values()]
    .sort((a, b) => (a.id < b.id ? -1 : 1))
    .flatMap((label): Draft[] => {
      const key = `${kindOf(label)}/${nameKey(label.name)}`;
      const intoId = kept.get(key);
      if (!intoId) kept.set(key, label.id);
      return intoId ? [{ record: 'merged', id: label.id, intoId }] : [];
    });
}

/** Whatever still names a merged label moves to the one that took its place. */
export async function followMerges({ books, catalog }: Reader): Promise<Draft[]> {
  const moves = new Map<string, string>();
  for (const { id } of entitiesOf(books).filter((record) => isLive(record, 'merged'))) {
    const last = trailOf(id, (next) => books.index.changes.get(next)?.record).at(-1);
    if (last && isLabel(last)) moves.set(id, last.id);
  }
  if (moves.size === 0) return [];
  const moved = <Id extends string | null>(id: Id): Id | string => moves.get(id ?? '') ?? id;
  const ids = [...moves.keys()];
  const transactions = await transactionsWhere(
    books,
    sql`${naming(books, 'category', ids)} OR ${naming(books, 'person', ids)}`,
  );
  return [
    ...[...catalog.debts.values()]
      .filter(({ personId }) => moves.has(personId))
      .map((debt) => ({ ...debt, personId: moved<string>(debt.personId) })),
    ...transactions.map((one) => ({
      ...one,
      categoryId: moved(one.categoryId),
      personId: moved(one.personId),
    })),
  ];
}

/** Two devices may each have merged one label into the other. */
function breakCircles(outcome: Outcome) {
  for (const merged of outcome.live('merged', [])) {
    const last = trailOf(merged.id, outcome.get).at(-1);
    const held = outcome.books.index.changes.get(merged.id)?.record;
    if (held && isLive(last, 'merged') && last.intoId === merged.id) outcome.overrule(merged, held);
  }
}

/** A debt keeps its person, and a refund its category, though another device deleted them. */
export async function keepNeededLabels(outcome: Outcome) {
  breakCircles(outcome);
  const { books } = outcome;
  const { categories, people } = books.catalog;
  const isLost = (id: string) => trailOf(id, outcome.get).at(-1)?.deleted;
  if (![...categories.keys(), ...people.keys()].some(isLost)) return;

  const lost = entitiesOf(books).flatMap(({ id, deleted }) => (!deleted && isLost(id) ? [id] : []));
  const moneyIn = await outcome.transactions(
    sql`${naming(books, 'category', lost)} AND max(l0, l1, l2, l3) > 0`,
  );
  const needed = [
    ...outcome.live('debt').map(({ personId }) => personId),
    ...moneyIn.flatMap(({ direction, categoryId }) => (direction === 'in' && categoryId) || []),
  ];
  for (const id of new Set(needed)) {
    if (!isLost(id)) continue;
    const winner = trailOf(id, outcome.get).findLast(
      (step) => people.has(step.id) || categories.has(step.id),
    );
    const label = winner && (people.get(winner.id) ?? categories.get(winner.id));
    if (label && kindOf(label) !== 'income') outcome.overrule(winner, label);
  }
}
