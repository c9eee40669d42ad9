import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';

/** What the share sheet was handed. */
export const shared = [];

export async function shareAsync(uri) {
  const path = fileURLToPath(uri);
  shared.push({ name: basename(path), bytes: readFileSync(path) });
}
