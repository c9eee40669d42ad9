import { memoized } from '@/ledger/memoized';

import type { Row } from '../sheets/sheet';
import { currenciesFor } from '../values/currencies';
import { shareOf } from '../values/tally';
import { keyword } from '../values/words';
import { fits, guessRoles, sampleColumns } from './guess-roles';
import { type Answers, columnQuestion } from './interview';
import type { Layout, NamedCells } from './layout.types';
import { LAYOUTS } from './layouts';
import type { Table } from './tables';
import { type Role, ROLES } from './vocabulary';

/** `named` moves one cursor from row to row, so its result lasts only until the next call. */
export type Mapping = { layout: Layout | undefined; roles: Role[]; named: (row: Row) => NamedCells };

/** Roles that several columns may have at once. */
const REPEATABLE: Role[] = ['outflow', 'inflow', 'note', 'none'];

function columnFinder(headings: readonly string[]) {
  const keys = headings.map(keyword);
  const find = (name: string) => keys.indexOf(keyword(name));
  return memoized(
    (names: string) =>
      names
        .split('|')
        .map(find)
        .find((column) => column >= 0) ?? -1,
  );
}

/** A translated export is known by its width, and by where its date, amount, currency and type stand. */
function hasShapeOf(table: Table, names: readonly string[]): boolean {
  if (names.length !== (table.headings.findLastIndex(Boolean) + 1 || table.headings.length)) return false;
  return sampleColumns(table).every((column, at) => {
    const name = names[at];
    if (name === 'type') return new Set(column.values).size <= 12 && !fits(column, 'amount');
    if (name === 'currency')
      return shareOf(column.values, (cell) => currenciesFor(String(cell)).length) > 0.5;
    if (/^(amount|converted|exchange-rate|id)/.test(name ?? '')) return fits(column, 'amount');
    return name !== 'date' || fits(column, name);
  });
}

function recognise(table: Table): { layout?: Layout; headings: string[] } {
  const find = columnFinder(table.headings);
  const named = LAYOUTS.find(({ headings }) => headings.split(' ').every((names) => find(names) >= 0));
  if (named) return { layout: named, headings: table.headings };
  const layout = LAYOUTS.find(({ inOrder }) => inOrder && hasShapeOf(table, inOrder.split(' ')));
  return {
    layout,
    headings: table.headings.map((heading, at) => layout?.inOrder?.split(' ')[at] ?? heading),
  };
}

/** The guess, corrected by what is known of the app that wrote the file, and then by the owner. */
export function mapColumns(table: Table, answers: Answers): Mapping {
  const { layout, headings } = recognise(table);
  const find = columnFinder(headings);
  let roles = guessRoles({ ...table, headings });
  const vacate = (role: Role) => (roles = roles.map((held) => (held === role ? 'none' : held)));

  for (const [role, names] of Object.entries(layout?.columns ?? {}) as [Role, string][]) {
    vacate(role);
    for (const column of names.match(/\S+/g)?.map(find) ?? []) if (column >= 0) roles[column] = role;
  }
  for (const column of roles.keys()) {
    const role = answers[columnQuestion(column)] as Role;
    if (!(role in ROLES)) continue;
    if (!REPEATABLE.includes(role)) vacate(role);
    roles[column] = role;
  }

  let cells: Row['cells'] = [];
  const cell = (heading: string) => cells[find(heading)] ?? '';
  const cursor: NamedCells = { cell, text: (heading) => String(cell(heading)) };
  function named(row: Row) {
    cells = row.cells;
    return cursor;
  }
  return { layout, roles, named };
}

/** The answers after the owner gives a column a role, which another column may have had. */
export function withRole(answers: Answers, column: number, role: Role): Answers {
  const kept = Object.entries(answers).filter(([, answer]) => answer !== role || REPEATABLE.includes(role));
  return { ...Object.fromEntries(kept), [columnQuestion(column)]: role };
}
