import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { filesUnder } from '../tasks/shell.mjs';

// The two levels above take twenty times as long.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

async function compress(file) {
  const content = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content, BROTLI));
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: constants.Z_BEST_COMPRESSION }));
}

/** Puts a Brotli and a gzip copy beside each file of code, for a host to send in its place. */
export const precompress = (webRoot) =>
  Promise.all(
    filesUnder(webRoot)
      .filter((file) => /\.(js|wasm)$/.test(file))
      .map(compress),
  );
