import { File, FileMode } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { readable, removeFile, withHandleAt } from './file-pieces';
import type { OutgoingFile } from './file.types';
import { scratchDirectory } from './scratch-files';

/** A shared file stays until the next lock: the app that was chosen may read it after the sheet has closed. */
export function outgoingFile(name: string): OutgoingFile {
  const file = new File(scratchDirectory(), name);
  file.create();
  return {
    write: (offset, bytes) =>
      withHandleAt(file, FileMode.ReadWrite, offset, (handle) => handle.writeBytes(bytes)),
    finish: () => readable(file),
    share: () => shareAsync(file.uri, { mimeType: 'application/octet-stream', UTI: 'public.data' }),
    discard: () => removeFile(file),
  };
}
