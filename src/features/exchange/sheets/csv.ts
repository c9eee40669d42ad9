import Papa from 'papaparse';

import { memoized } from '@/ledger/memoized';

import { looksLikeEntry } from '../values/shapes';
import { addRow, MOST_COLUMNS, READING, type ReadOptions, type Row, type Sheet } from './sheet';

const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_ROWS = 100;
const SHORT_CELL = 12;
/** The text is parsed a window at a time, and no row is longer than one. */
const WINDOW = 64 * 1024;

/** Papa's own guess is thrown by title rows and decimal commas, so take the one that yields the most entries. */
function delimiterOf(text: string): string {
  const spaced = DELIMITERS.filter((mark) => text.includes(`${mark} "`)).map((mark) => `${mark} `);
  const tried = [...spaced, ...DELIMITERS].map((delimiter) => {
    const config = { delimiter, newline: '\n', preview: SAMPLE_ROWS } as const;
    const { data } = Papa.parse<string[]>(text.slice(0, WINDOW), config);
    const entries = data.filter((cells) => looksLikeEntry(cells.map((cell) => cell.trim()))).length;
    return { delimiter, entries, split: data.filter((cells) => cells.length > 1).length };
  });
  return tried.sort((a, b) => b.entries - a.entries || b.split - a.split)[0]?.delimiter ?? ',';
}

/** For a line whose quotes are not escaped: a quote closes a cell only where the cell could end. */
function splitLeniently(line: string, delimiter: string): string[] {
  const mark = `[${delimiter[0]}]`;
  const cell = new RegExp(`${mark}(?: *"(.*?)" *|(.*?))(?=${mark}|$)`, 'g');
  return [...(delimiter + line).matchAll(cell)].map(([, quoted, bare]) => quoted ?? bare ?? '');
}

export async function readCsv(name: string, source: string, { room, report }: ReadOptions): Promise<Sheet> {
  const text = source.replace(/\r\n?/g, '\n').replaceAll('\ufeff', '');
  const delimiter = delimiterOf(text);
  const rows: Row[] = [];
  // Short cells repeat, so one copy of each serves every row.
  const shared = memoized((cell: string) => cell.trim());
  const trimmed = (cell: string) => (cell && cell.length <= SHORT_CELL ? shared(cell) : cell.trim());
  let line = 1;
  let done = 0;

  function take(cells: string[], end: number) {
    addRow(rows, { line, cells: cells.slice(0, MOST_COLUMNS).map(trimmed) }, room);
    for (; done < end; line++) done = text.indexOf('\n', done) + 1 || end;
  }

  while (done < text.length) {
    await report({ label: READING, fraction: done / text.length });
    const start = done;
    Papa.parse<string[]>(text.slice(start, start + WINDOW), {
      delimiter,
      newline: '\n',
      step({ data, errors, meta: { cursor } }, parser) {
        // After a stray quote Papa would swallow the rows that follow.
        if (errors.length > 0 || cursor >= WINDOW) parser.abort();
        else take(data, start + cursor);
      },
    });
    if (done > start) continue;
    const end = text.indexOf('\n', start) + 1 || text.length;
    take(splitLeniently(text.slice(start, Math.min(end, start + WINDOW)).trimEnd(), delimiter), end);
  }
  return { name, rows, delimiter };
}
