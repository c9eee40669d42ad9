import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';

/** What the app chosen in the share sheet read. */
export const shared = [];

/** The sheet stays open until `choice` settles. The file is read only then, by the app that was chosen. */
export const shareSheet = { open: false, choice: null };

export async function shareAsync(uri, { mimeType }) {
  if (shareSheet.open) throw new Error('Another share request is being processed now.');
  shareSheet.open = true;
  await shareSheet.choice;
  shareSheet.open = false;
  const path = fileURLToPath(uri);
  shared.push({ name: basename(path), bytes: readFileSync(path), mimeType, path });
}
