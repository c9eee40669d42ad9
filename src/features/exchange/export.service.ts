import Papa from 'papaparse';

import { ALL_CHANGES, countChanges } from '@/database/changes';
import { cursorAfter, listPostings, type PostingCursor } from '@/database/postings';
import { wholeHistory } from '@/database/reader';
import type { OnProgress } from '@/ledger/progress';
import type { WritableFile } from '@/platform/files/file.types';
import type { OpenVault } from '@/vault/open-vault';

import { COLUMNS, type ExportRow, guardText } from './own-format/columns';
import { exportRows } from './own-format/export-rows';

const ROWS_PER_PIECE = 4000;
/** Without it Excel reads UTF-8 as its region's old encoding. */
const BYTE_ORDER_MARK = '\ufeff';

const cellsOf = (row: ExportRow) =>
  COLUMNS.map((column) => (column === 'Amount' ? row[column] : guardText(row[column] ?? '')));

/** Writes all of the vault but its photos as CSV, whatever the tier. One read, so that no change lands midway. */
export const writeExport = (vault: OpenVault, file: WritableFile, report: OnProgress = () => {}) =>
  vault.read(async (reader) => {
    const { listed, rowsOf } = exportRows(reader.catalog);
    const expected = await countChanges(reader.books, ALL_CHANGES);
    const written = { bytes: 0, rows: 0 };
    function write(rows: ExportRow[], before = '') {
      const bytes = new TextEncoder().encode(`${before}${Papa.unparse(rows.map(cellsOf))}\r\n`);
      file.write(written.bytes, bytes);
      written.bytes += bytes.length;
      written.rows += rows.length;
    }

    write(listed, `${BYTE_ORDER_MARK}${COLUMNS.join(',')}\r\n`);
    for (let after: PostingCursor | undefined; ;) {
      await report({ label: 'Writing the file', fraction: Math.min(1, written.rows / expected) });
      const postings = await listPostings(wholeHistory(reader), {}, { after, limit: ROWS_PER_PIECE });
      const last = postings.at(-1);
      if (!last) return;
      write(postings.flatMap(rowsOf));
      after = cursorAfter(last);
    }
  });
