import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { Refusal } from '@/ledger/refusal';
import type { ReadableFile } from '@/platform/files/file.types';

import { FILE_LIMIT_MB, MEGABYTE } from '../limits';
import { readCsv } from './csv';
import { READING, type ReadOptions, type Sheet } from './sheet';
import { readWorkbook } from './workbook';

const ZIP_SIGNATURE = [0x50, 0x4b, 3, 4];

export type NamedFile = ReadableFile & { name: string };

export async function readSheets(file: NamedFile, options: ReadOptions): Promise<Sheet[]> {
  if (file.size === 0) throw new Refusal('This file is empty.');
  if (file.size > FILE_LIMIT_MB * MEGABYTE)
    throw new Refusal(`This file is larger than ${FILE_LIMIT_MB} MB. Export a shorter period.`);
  await options.report({ label: READING });
  const bytes = await file.read(0, file.size);
  if (ZIP_SIGNATURE.every((byte, at) => bytes[at] === byte)) return readWorkbook(bytes, options);

  const text = legacyHookDecode(bytes);
  if (text.includes('\ufffd'))
    throw new Refusal(
      'The text in this file comes out broken. Open it in a spreadsheet and save it as CSV UTF-8.',
    );
  return [await readCsv(file.name.replace(/\.\w+$/, ''), text, options)];
}
