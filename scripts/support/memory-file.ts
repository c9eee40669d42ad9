import type { ReadableFile, WritableFile } from '@/platform/files/file.types';

export const fileOf = (bytes: Uint8Array): ReadableFile => ({
  size: bytes.length,
  read: async (offset, length) => bytes.subarray(offset, offset + length),
});

export function memoryFile(): WritableFile & { bytes(): Buffer } {
  const pieces = new Map<number, Uint8Array>();
  const bytes = () => Buffer.concat([...pieces.values()]);
  return { bytes, write: (offset, piece) => void pieces.set(offset, piece), finish: () => fileOf(bytes()) };
}
