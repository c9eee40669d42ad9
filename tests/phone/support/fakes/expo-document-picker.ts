import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { phone } from '../phone';

/** The bytes of the file that the owner will choose; null cancels. */
export const picker = { choice: null };

export async function getDocumentAsync() {
  if (!picker.choice) return { canceled: true, assets: null };
  const folder = join(phone.folder, 'cache', 'DocumentPicker');
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, 'copy'), picker.choice);
  return { canceled: false, assets: [{ name: 'copy', uri: pathToFileURL(join(folder, 'copy')).href }] };
}
