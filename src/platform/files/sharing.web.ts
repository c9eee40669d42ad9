import { readableBlob } from './blob-pieces';
import type { OutgoingFile } from './file.types';

const DOWNLOAD_START_MS = 60_000;

export function outgoingFile(name: string): OutgoingFile {
  const pieces = new Map<number, Blob>();
  const whole = () =>
    new Blob(
      [...pieces].sort(([a], [b]) => a - b).map(([, piece]) => piece),
      { type: 'application/octet-stream' },
    );
  return {
    write: (offset, bytes) => void pieces.set(offset, new Blob([bytes as Uint8Array<ArrayBuffer>])),
    finish: () => readableBlob(whole()),
    async share() {
      const href = URL.createObjectURL(whole());
      Object.assign(document.createElement('a'), { href, download: name }).click();
      setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
    },
    discard: () => pieces.clear(),
  };
}
