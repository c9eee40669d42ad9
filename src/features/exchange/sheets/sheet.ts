import type { OnProgress } from '@/ledger/progress';
import { Refusal } from '@/ledger/refusal';

/** Only a workbook has numbers, which no region's marks can make doubtful. */
export type Cell = string | number;

/** `sheet` is given where a table spans several. */
export type Place = { line: number; sheet?: string };

export type Row = Place & { cells: Cell[] };

/** Its rows without the blank ones. A workbook's sheet has no delimiter. */
export type Sheet = { name: string; rows: Row[]; delimiter?: string };

export const MOST_COLUMNS = 200;

export const READING = 'Reading the file';

/** `room` is how many more records the vault takes. Reading stops as soon as a sheet has more rows. */
export type ReadOptions = { room: number; report: OnProgress };

export function addRow(rows: Row[], row: Row, room: number) {
  if (row.cells.some((cell) => cell !== '')) rows.push(row);
  if (rows.length > room)
    throw new Refusal('This file has more rows than the vault has room for. Export a shorter period.');
}
