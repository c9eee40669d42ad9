import { type File, type FileHandle, FileMode } from 'expo-file-system';

import type { ReadableFile } from './file.types';

export function withHandleAt<T>(
  file: File,
  mode: FileMode,
  offset: number,
  job: (handle: FileHandle) => T,
): T {
  const handle = file.open(mode);
  try {
    handle.offset = offset;
    return job(handle);
  } finally {
    handle.close();
  }
}

export const readable = (file: File): ReadableFile => ({
  size: file.size,
  read: async (offset, length) =>
    withHandleAt(file, FileMode.ReadOnly, offset, (handle) => handle.readBytes(length)),
});

export function removeFile(file: File) {
  // A lock sweeps the cache, perhaps before this runs.
  if (file.exists) file.delete();
}
