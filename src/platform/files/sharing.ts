import { File, FileMode } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { readable, removeFile, withHandleAt } from './file-pieces';
import type { OutgoingFile } from './file.types';
import { handOver } from './hand-over';
import { scratchDirectory } from './scratch-files';

const CSV = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };
const OPAQUE = { mimeType: 'application/octet-stream', UTI: 'public.data' };

/** A shared file stays until the next lock: the app that was chosen may read it after the sheet has closed. */
export function outgoingFile(name: string): OutgoingFile {
  const file = new File(scratchDirectory(), name);
  file.create();
  return {
    write: (offset, bytes) =>
      withHandleAt(file, FileMode.ReadWrite, offset, (handle) => handle.writeBytes(bytes)),
    finish: () => readable(file),
    share: () => handOver(shareAsync(file.uri, name.endsWith('.csv') ? CSV : OPAQUE), { final: true }),
    discard: () => removeFile(file),
  };
}
