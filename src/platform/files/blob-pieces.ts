import type { ReadableFile } from './file.types';

export const readableBlob = (blob: Blob): ReadableFile => ({
  size: blob.size,
  read: async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
});
