import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { phone } from '../phone';

/** The bytes of the file that the owner will choose; null cancels. A promise keeps the picker open until it settles. */
export const picker = { open: false, choice: null, name: 'copy' };

export async function getDocumentAsync() {
  if (picker.open) throw new Error('Different document picking in progress.');
  picker.open = true;
  const bytes = await picker.choice;
  picker.open = false;
  if (!bytes) return { canceled: true, assets: null };
  const folder = join(phone.folder, 'cache', 'DocumentPicker');
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, 'copy'), bytes);
  return { canceled: false, assets: [{ name: picker.name, uri: pathToFileURL(join(folder, 'copy')).href }] };
}
