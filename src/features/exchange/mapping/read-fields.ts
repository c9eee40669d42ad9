import { nameKey } from '@/ledger/text-match';

import type { Cell, Row } from '../sheets/sheet';
import { isBlankAmount, splitAmount } from '../values/amounts';
import { memoized } from '../values/words';
import type { Fields } from './fields';
import { type Answers, meaningQuestion } from './interview';
import type { Mapping } from './mapping';
import type { Table } from './tables';
import { type Meaning, meaningOf, type Role, saysOpening } from './vocabulary';

const SIDES = { amount: undefined, outflow: 'out', inflow: 'in' } as const;
const OVERFULL = 'It has more cells than there are columns. Put text that holds the separator in quotes.';

const isNothing = (cell: Cell) => isBlankAmount(cell) || /^[0.,]+$/.test(splitAmount(cell)?.digits ?? '');

/** Takes rows apart by their mapping. A row with amounts in several columns gives an entry for each. */
export function fieldsReader(table: Table, { layout, roles, named }: Mapping, answers: Answers) {
  const columnsOf = memoized((wanted: Role) =>
    roles.flatMap((role, column) => (role === wanted ? [column] : [])),
  );
  const money = (['amount', 'outflow', 'inflow'] as const).flatMap((role) =>
    columnsOf(role).map((column, _, all) => ({
      column,
      side: SIDES[role],
      category: (all.length > 1 && table.headings[column]) || '',
    })),
  );
  const cellAt = ({ cells }: Row, column = -1) => (cells[column] === 'null' ? '' : (cells[column] ?? ''));
  const textOf = (row: Row, role: Role) => String(cellAt(row, columnsOf(role)[0]));
  const accounts = new Set([...new Set(table.rows.map((row) => textOf(row, 'account')))].map(nameKey));
  const isAccount = memoized((name: string) => name !== '' && accounts.has(nameKey(name)));
  const meaningFor = memoized(
    (word: string) => (answers[meaningQuestion(word)] as Meaning) ?? meaningOf(word),
  );
  const opens = memoized(saysOpening);

  /** A note in the last column may run over. Anywhere else, a stray separator has shifted the cells or cut a number. */
  const isShifted = ({ cells }: Row) =>
    roles.at(-1) !== 'note' || money.some(({ column }) => /^\d+(\.\d+)?$/.test(String(cells[column + 1])));

  /** What any sheet may say in words. */
  function markOf({ category, note }: Fields): Fields['mark'] {
    if (opens(category) || opens(note)) return 'opening';
    return ['sent', 'received'].includes(meaningFor(category)) ? 'transfer' : undefined;
  }

  return (row: Row): Fields[] => {
    const overflow = table.delimiter ? row.cells.slice(roles.length).filter(Boolean) : [];
    const notes = new Set(
      columnsOf('note')
        .map((column) => cellAt(row, column))
        .filter(Boolean),
    );
    const filled = money.length > 1 ? money.filter(({ column }) => !isNothing(cellAt(row, column))) : [];
    return (filled.length > 0 ? filled : money.slice(0, 1)).map(({ column, side, category }) => {
      const fields: Fields = {
        row,
        date: cellAt(row, columnsOf('date')[0]),
        amount: cellAt(row, column),
        side,
        direction: textOf(row, 'direction'),
        account: textOf(row, 'account'),
        toAccount: textOf(row, 'toAccount'),
        currency: textOf(row, 'currency'),
        category: category || textOf(row, 'category'),
        person: textOf(row, 'person'),
        note: [[...notes].join(' · '), ...overflow].join(`${table.delimiter?.trim()} `),
        mark: undefined,
        skip: overflow.length > 0 && isShifted(row) ? OVERFULL : undefined,
      };
      fields.mark = markOf(fields);
      const meaning = meaningFor(fields.direction);
      return Object.assign(fields, layout?.read?.(fields, { ...named(row), meaning, isAccount }));
    });
  };
}
