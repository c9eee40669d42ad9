import { Refusal } from '@/ledger/refusal';

import type { Cell, Row, Sheet } from '../sheets/sheet';
import { looksLikeDate } from '../values/dates';
import { monthReader } from '../values/month-names';
import { looksLikeEntry, looksLikeMoney } from '../values/shapes';
import { groupBy } from '../values/tally';
import { keyword, keywords, wordsIn } from '../values/words';
import { MONEY_ROLES, rolesFor } from './vocabulary';

/** `headings` has a place for every column, empty where the file gives none. `above` is the rows before the header. */
export type Table = Sheet & { headings: string[]; above: Row[] };

const HEADER_WITHIN_ROWS = 100;

/** How many known headings a row has, if it could be a header at all. */
function headerScore(cells: readonly Cell[]): number {
  const roles = cells.map((cell) => rolesFor(cell).map(({ key }) => key)).filter((keys) => keys.length > 0);
  const has = (...wanted: string[]) => roles.flat().some((role) => wanted.includes(role));
  return has('date') && has(...MONEY_ROLES) && !looksLikeEntry(cells) ? roles.length : 0;
}

/** The row with the most known headings, or else a row of words above the first entry. -1 if there is none. */
function findHeader(rows: readonly Row[]): number {
  const scores = rows.map(({ cells }) => headerScore(cells));
  if (scores.some(Boolean)) return scores.indexOf(Math.max(...scores));
  const first = rows.findIndex(({ cells }) => looksLikeEntry(cells));
  const widths = rows.slice(0, Math.max(first, 0) + 1).map(({ cells }) => cells.filter(Boolean).length);
  const words = widths.map((width, at) =>
    rows[at]?.cells.some((cell) => looksLikeMoney(cell) || looksLikeDate(cell)) ? 0 : width,
  );
  const most = Math.max(...words);
  return most > Math.max(1, (widths.at(-1) ?? 0) / 2) ? words.lastIndexOf(most) : -1;
}

function tableIn(sheet: Sheet): Table {
  const top = sheet.rows.slice(0, HEADER_WITHIN_ROWS);
  const at = findHeader(top);
  const header = top[at]?.cells;
  // In a CSV file a cell beyond the header means a stray separator, and so must not become a column.
  const width = header && sheet.delimiter ? header.length : Math.max(...top.map(({ cells }) => cells.length));
  return {
    ...sheet,
    headings: Array.from({ length: width }, (_, column) => String(header?.[column] ?? '')),
    above: sheet.rows.slice(0, Math.max(at, 0)),
    rows: sheet.rows.slice(at + 1),
  };
}

const DATE_PARTS = [
  'year año ano année jahr anno jaar rok yıl tahun год 年 년',
  'month mes mois monat mese maand miesiąc ay bulan месяц 月 월',
  'day día jour tag giorno dag dzień gün tanggal день 日 일',
].map(keywords);

/** Where the year, month and day have a column each, the day's becomes the whole date. */
function joinDateParts(table: Table): Table {
  const columns = DATE_PARTS.map((words) =>
    table.headings.findIndex((heading) => words.includes(keyword(heading))),
  );
  const day = columns.at(-1) ?? -1;
  if (columns.includes(-1) || table.rows[0]?.cells.some((cell) => looksLikeDate(cell))) return table;
  const replaced = <Value>(cells: Value[], value: Value) =>
    cells.map((cell, at) => (at === day ? value : cell));
  const dateIn = ({ cells }: Row) =>
    columns
      .map((at) => cells[at])
      .join(' ')
      .trim();
  const rows = table.rows.map((row) => ({ ...row, cells: replaced<Cell>(row.cells, dateIn(row)) }));
  return { ...table, headings: replaced(table.headings, 'Date'), rows };
}

/** Budget templates set spending and income side by side, each starting with the same heading. */
function splitSideBySide(table: Table): Table[] {
  const keys = table.headings.map(keyword);
  const starts = keys.flatMap((key, column) => (key && key === keys.find(Boolean) ? [column] : []));
  const sides = starts.map(
    (start, at) =>
      <Value>(cells: Value[]) =>
        cells.slice(start, starts[at + 1]),
  );
  if (sides.length < 2 || !sides.every((side) => headerScore(side(table.headings)))) return [table];
  return sides.map((side, at) => ({
    ...table,
    name: `${table.name}: ${side(table.above.at(-1)?.cells ?? []).find(Boolean) ?? `table ${at + 1}`}`,
    headings: side(table.headings),
    rows: table.rows
      .map((row) => ({ ...row, cells: side(row.cells) }))
      .filter(({ cells }) => cells.some(Boolean)),
  }));
}

/** "March" or "2025" continues its neighbours. "Income" or "Cash" may mean something else by the same columns. */
function isPeriod(name: string): boolean {
  const words = wordsIn(name).filter((word) => word !== 'sheet');
  return !name.includes(':') && !words.map(monthReader(words)).includes(undefined);
}

function joined([first, ...rest]: [Table, ...Table[]]): Table {
  if (rest.length === 0) return first;
  const named = (part: 'above' | 'rows') =>
    [first, ...rest].flatMap((table) => table[part].map((row) => ({ ...row, sheet: table.name })));
  return {
    ...first,
    name: `${first.name} – ${rest.at(-1)?.name}`,
    above: named('above'),
    rows: named('rows'),
  };
}

const holdsEntries = ({ headings, rows }: Table) =>
  headerScore(headings) > 0 || rows.slice(0, HEADER_WITHIN_ROWS).some(({ cells }) => looksLikeEntry(cells));

/** The tables of entries in a file, longest first. */
export function findTables(sheets: readonly Sheet[]): [Table, ...Table[]] {
  const found = sheets
    .filter(({ rows }) => rows.length > 0)
    .flatMap((sheet) => splitSideBySide(joinDateParts(tableIn(sheet))))
    .filter((table) => table.rows.length > 0 && holdsEntries(table));
  const series = groupBy(found, (table) =>
    isPeriod(table.name) ? table.headings.map(keyword).join(' ').trimEnd() : table,
  );
  const [longest, ...others] = [...series.values()].map(joined).sort((a, b) => b.rows.length - a.rows.length);
  if (!longest) throw new Refusal('No row of this file has both a date and an amount.');
  return [longest, ...others];
}
