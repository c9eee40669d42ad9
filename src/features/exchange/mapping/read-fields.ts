import { memoized } from '@/ledger/memoized';
import { nameKey } from '@/ledger/text-match';

import type { Cell, Row } from '../sheets/sheet';
import { isBlankAmount, splitAmount } from '../values/amounts';
import type { Fields } from './fields';
import { type Answers, meaningQuestion } from './interview';
import type { Mapping } from './mapping';
import type { Table } from './tables';
import { type Meaning, meaningOf, type Role, saysOpening } from './vocabulary';

const SIDES = { amount: undefined, outflow: 'out', inflow: 'in' } as const;
const OVERFULL = 'It has more cells than there are columns. Put text that holds the separator in quotes.';

const isNothing = (cell: Cell) => isBlankAmount(cell) || /^[0.,]+$/.test(splitAmount(cell)?.digits ?? '');

function cellAt({ cells }: Row, column?: number): Cell {
  const cell = column === undefined ? '' : (cells[column] ?? '');
  return cell === 'null' ? '' : cell;
}

const textAt = (row: Row, column?: number) => String(cellAt(row, column));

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
  const at: Partial<Record<Role, number>> = Object.fromEntries(roles.map((role, column) => [role, column]));
  const accounts = new Set([...new Set(table.rows.map((row) => textAt(row, at.account)))].map(nameKey));
  const isAccount = memoized((name: string) => name !== '' && accounts.has(nameKey(name)));
  const meaningFor = memoized(
    (word: string) => (answers[meaningQuestion(word)] as Meaning) ?? meaningOf(word),
  );
  const opens = memoized(saysOpening);

  /** A note in the last column may run over. Anywhere else, a stray separator has shifted the cells or cut a number. */
  function takeOverflow(fields: Fields) {
    const { cells } = fields.row;
    const overflow = cells.slice(roles.length).filter(Boolean);
    const cutNumber = money.some(({ column }) => /^\d+(\.\d+)?$/.test(String(cells[column + 1])));
    if (overflow.length > 0 && (cutNumber || roles.at(-1) !== 'note')) fields.skip = OVERFULL;
    fields.note = [fields.note, ...overflow].join(`${table.delimiter?.trim()} `);
  }

  /** What any sheet may say in words. */
  function markOf({ category, note }: Fields): Fields['mark'] {
    if (opens(category) || opens(note)) return 'opening';
    return ['sent', 'received'].includes(meaningFor(category)) ? 'transfer' : undefined;
  }

  function noteOf(row: Row) {
    let note = '';
    for (const column of columnsOf('note')) {
      const part = String(cellAt(row, column));
      if (part && part !== note) note = note ? `${note} · ${part}` : part;
    }
    return note;
  }

  function fieldsOf(row: Row, { column, side, category }: (typeof money)[number]): Fields {
    const fields: Fields = {
      row,
      date: cellAt(row, at.date),
      amount: cellAt(row, column),
      side,
      direction: textAt(row, at.direction),
      account: textAt(row, at.account),
      toAccount: textAt(row, at.toAccount),
      currency: textAt(row, at.currency),
      category: category || textAt(row, at.category),
      person: textAt(row, at.person),
      note: noteOf(row),
      mark: undefined,
    };
    if (table.delimiter && row.cells.length > roles.length) takeOverflow(fields);
    fields.mark = markOf(fields);
    if (!layout?.read) return fields;
    const { cell, text } = named(row);
    return Object.assign(
      fields,
      layout.read(fields, { cell, text, meaning: meaningFor(fields.direction), isAccount }),
    );
  }

  return (row: Row): Fields[] => {
    const filled = money.length > 1 ? money.filter(({ column }) => !isNothing(cellAt(row, column))) : money;
    return (filled.length > 0 ? filled : money.slice(0, 1)).map((column) => fieldsOf(row, column));
  };
}
