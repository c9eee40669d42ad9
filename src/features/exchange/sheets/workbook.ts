import { unzipSync, type Unzipped } from 'fflate';

import type { OnProgress } from '@/ledger/progress';
import { Refusal } from '@/ledger/refusal';

import { MEGABYTE, UNPACKED_LIMIT_MB } from '../limits';
import { serialDateText } from '../values/dates';
import { addRow, type Cell, MOST_COLUMNS, type ReadOptions, type Row, type Sheet } from './sheet';
import { damagedWorkbook, walkXml } from './xml';

const DAYS_FROM_1900_TO_1904 = 1462;
/** The built-in number formats that show a day. */
const DATE_FORMATS = [14, 15, 16, 17, 22, 27, 28, 29, 30, 31, 34, 35, 36, 50, 51, 52, 53, 54, 55, 56, 57, 58];

type Lookups = { strings: string[]; dateStyles: boolean[]; epoch: number };

function unpack(bytes: Uint8Array): Unzipped {
  let size = 0;
  try {
    // The first pass only reads the stated sizes, and fflate never writes past those.
    unzipSync(bytes, {
      filter: ({ originalSize }) => {
        size += originalSize;
        return false;
      },
    });
    if (size <= UNPACKED_LIMIT_MB * MEGABYTE)
      return unzipSync(bytes, { filter: ({ name }) => /^xl\/.*\.(xml|rels)$/.test(name) });
  } catch {
    throw damagedWorkbook();
  }
  throw new Refusal(`This workbook unpacks to more than ${UNPACKED_LIMIT_MB} MB. Save it as CSV UTF-8.`);
}

/** Gathers a string's runs. `rPh` holds how Japanese text is pronounced, and is no part of it. */
function stringRuns() {
  let [whole, last] = ['', ''];
  return {
    add(tag: string, text: string) {
      if (tag === 't' || tag === 'v') whole += last = text;
      if (tag === 'rPh') whole = whole.slice(0, whole.length - last.length);
    },
    take() {
      const taken = whole.trim();
      whole = '';
      return taken.includes('_x')
        ? taken.replace(/_x([\dA-F]{4})_/g, (_, code) => String.fromCharCode(parseInt(code, 16)))
        : taken;
    },
  };
}

async function readStrings(part: Uint8Array | undefined, report: OnProgress) {
  const strings: string[] = [];
  const runs = stringRuns();
  await walkXml(
    part,
    { close: (tag, text) => (tag === 'si' ? strings.push(runs.take()) : runs.add(tag, text)) },
    report,
  );
  return strings;
}

/** A date is a number whose style shows it as one. */
async function readDateStyles(part: Uint8Array | undefined) {
  const showsDay = new Map(DATE_FORMATS.map((id) => [String(id), true]));
  const styles: boolean[] = [];
  let list = '';
  await walkXml(part, {
    open(tag, attribute) {
      const format = attribute('numFmtId');
      if (tag.endsWith('Xfs')) list = tag;
      if (tag === 'xf' && list === 'cellXfs') styles.push(showsDay.get(format) ?? false);
      if (tag !== 'numFmt') return;
      const code = attribute('formatCode').replace(/"[^"]*"|\[[^\]]*]|[\\_*]./g, '');
      showsDay.set(format, /[dy]/i.test(code) && !code.includes('#'));
    },
  });
  return styles;
}

function cellOf(text: string, type: string, style: number, { strings, dateStyles, epoch }: Lookups): Cell {
  if (text === '') return '';
  if (type === 's') return strings[Number(text)] ?? '';
  if (type === 'b') return String(text === '1');
  const value = type === '' || type === 'n' ? Number(text) : NaN;
  if (!Number.isFinite(value)) return text;
  return (dateStyles[style] && serialDateText(value + epoch)) || value;
}

/** From 0, for a reference such as "AB12". */
function columnOf(reference: string): number {
  let column = 0;
  for (const letter of reference) if (letter >= 'A') column = column * 26 + parseInt(letter, 36) - 9;
  return column - 1;
}

async function readRows(part: Uint8Array | undefined, lookups: Lookups, { room, report }: ReadOptions) {
  const rows: Row[] = [];
  const runs = stringRuns();
  let cells: Cell[] = [];
  let line = 0;
  let cell = { column: 0, type: '', style: 0 };
  await walkXml(
    part,
    {
      open(tag, attribute) {
        if (tag === 'row') [line, cells] = [Number(attribute('r')) || line + 1, []];
        if (tag !== 'c') return;
        const column = Math.max(columnOf(attribute('r')), cells.length);
        cell = { column, type: attribute('t'), style: Number(attribute('s')) };
      },
      close(tag, text) {
        runs.add(tag, text);
        if (tag === 'row') addRow(rows, { line, cells }, room);
        if (tag !== 'c') return;
        const value = cellOf(runs.take(), cell.type, cell.style, lookups);
        if (cell.column >= MOST_COLUMNS) return;
        while (cells.length < cell.column) cells.push('');
        cells.push(value);
      },
    },
    report,
  );
  return rows;
}

export async function readWorkbook(bytes: Uint8Array, options: ReadOptions): Promise<Sheet[]> {
  const parts = unpack(bytes);
  const paths = new Map<string, string>();
  await walkXml(parts['xl/_rels/workbook.xml.rels'], {
    open(_, attribute) {
      const path = attribute('Target').replace(/^(\/xl\/)?/, 'xl/');
      paths.set(attribute('Id'), path).set(attribute('Type').replace(/.*\//, ''), path);
    },
  });
  const part = (idOrType: string) => parts[paths.get(idOrType) ?? ''];

  const names = new Map<string, string>();
  let epoch = 0;
  await walkXml(parts['xl/workbook.xml'], {
    open(tag, attribute) {
      if (tag === 'sheet') names.set(attribute('id'), attribute('name'));
      if (['1', 'true'].includes(attribute('date1904'))) epoch = DAYS_FROM_1900_TO_1904;
    },
  });
  if (names.size === 0) throw damagedWorkbook();

  const strings = await readStrings(part('sharedStrings'), options.report);
  const lookups = { strings, dateStyles: await readDateStyles(part('styles')), epoch };
  const sheets: Sheet[] = [];
  for (const [id, name] of names) sheets.push({ name, rows: await readRows(part(id), lookups, options) });
  return sheets;
}
