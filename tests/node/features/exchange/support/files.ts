import { strToU8, zipSync } from 'fflate';

import { readHistory } from '@/features/exchange/history/read-history';
import { findTables } from '@/features/exchange/mapping/tables';
import { readSheets } from '@/features/exchange/sheets/read-sheets';
import { toDecimal } from '@/ledger/money';

import { fileOf } from '../../../../../scripts/support/memory-file';

/** Text loses the indentation of its lines, so that it can be written in place. */
export const aFile = (content, name = 'sheet.csv') => ({
  name,
  ...fileOf(typeof content === 'string' ? Buffer.from(content.replace(/^ +/gm, '')) : content),
});

export const tablesIn = async (content, room = 1_000_000) =>
  findTables(await readSheets(aFile(content), { room, report() {} }));

const legText = ({ account, amount }) => `${account.name} ${toDecimal(amount)} ${account.currency}`.trim();

/** Reads a file without a vault, and gives each entry as a line of text. */
export async function read(content, answers = {}) {
  const [table] = await tablesIn(content);
  const { layout, questions, history } = await readHistory(table, answers, '2026-06-30', () => {});
  const openings = (history?.accounts ?? []).flatMap((account) =>
    account.opening ? [{ ...account.opening, account, kind: 'opening' }] : [],
  );
  return {
    history,
    layout: layout?.name,
    open: questions.filter(({ answer }) => !answer).map(({ id }) => id),
    leftOut: history?.leftOut.map(({ line, why }) => `${line}: ${why}`),
    entries: [...openings, ...(history?.entries ?? [])].map((entry) =>
      [
        entry.date,
        legText(entry),
        entry.arrival ? `> ${legText(entry.arrival)}` : entry.kind !== 'plain' && entry.kind,
        entry.category,
      ]
        .filter(Boolean)
        .join(' '),
    ),
  };
}

/** A cell is a number, text, or `{ xml }` for the cell's own attributes and content. Style 1 shows a date. */
export function aWorkbook(sheets, { properties = '', parts = {} } = {}) {
  const cellXml = (cell) =>
    cell.xml ?? (typeof cell === 'number' ? `><v>${cell}</v>` : ` t="inlineStr"><is><t>${cell}</t></is>`);
  const rowXml = (cells, row) =>
    `<row r="${row + 1}">${cells.map((cell, at) => (cell === '' ? '' : `<c r="${'ABCDEFGHIJKL'[at]}${row + 1}"${cellXml(cell)}</c>`)).join('')}</row>`;
  const names = Object.keys(sheets);
  const link = (id, type, target) =>
    `<Relationship Id="${id}" Type="http://x/${type}" Target="${target}.xml"/>`;
  const files = {
    'xl/workbook.xml': `<workbook><workbookPr ${properties}/><sheets>${names.map((name, at) => `<sheet name="${name}" r:id="r${at}"/>`).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${names.map((_, at) => link(`r${at}`, 'worksheet', `/xl/s${at}`)).join('')}${link('a', 'styles', 'styles')}${link('b', 'sharedStrings', 'strings')}</Relationships>`,
    'xl/styles.xml': `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="dd/mm/yy"/><numFmt numFmtId="165" formatCode="[Red]0.00 &quot;yd&quot;"/></numFmts><cellStyleXfs><xf numFmtId="14"/></cellStyleXfs><cellXfs><xf numFmtId="165"/><xf numFmtId="164"/></cellXfs></styleSheet>`,
    ...Object.fromEntries(
      names.map((name, at) => [
        `xl/s${at}.xml`,
        `<worksheet><sheetData>${sheets[name].map(rowXml).join('')}</sheetData></worksheet>`,
      ]),
    ),
    ...parts,
  };
  return zipSync(Object.fromEntries(Object.entries(files).map(([path, xml]) => [path, strToU8(xml)])));
}

export const aDateCell = (serial) => ({ xml: ` s="1"><v>${serial}</v>` });
