import { concatBytes } from '@noble/hashes/utils.js';

import type { Change } from '@/database/entity-index';
import type { Cipher } from '@/platform/device.types';

import type { Slot } from '../format';
import type { CellFile } from './cell-file';
import { decodeManifest, type Manifest } from './manifest';
import { Parity, PARITY_BLOCKS } from './parity';
import { blockPurpose, imageBlocks, logStart, manifestPurpose, PAYLOAD, sparePurpose } from './slot-layout';

/** Saves that were in a damaged part of the log: how many, and the stamps on either side. Null is not known. */
export type Loss = { saves: number | null; after: number | null; before: number | null };

type Blocks = (Uint8Array | null)[];

/** Null if a stripe lacks more than one block. */
function rebuiltImage(manifest: Manifest, blocks: Blocks) {
  const count = imageBlocks(manifest);
  const parity = new Parity();
  const lacking: number[] = [];
  for (let at = 0; at < count + PARITY_BLOCKS; at++) {
    const block = blocks[at];
    if (block) parity.add(at, block);
    else lacking.push(at);
  }
  const lost = (at: number) =>
    at < count && lacking.some((other) => other > at && (other - at) % PARITY_BLOCKS === 0);
  if (lacking.some(lost)) return null;
  const image = new Uint8Array(count * PAYLOAD);
  for (let at = 0; at < count; at++) image.set(blocks[at] ?? parity.missing(at), at * PAYLOAD);
  parity.clear();
  return image.subarray(0, manifest.imageLength);
}

const stampOf = (line: string | undefined) =>
  line ? ((JSON.parse(line) as Change[]).at(-1)?.record.updatedAt ?? null) : null;

/** A damaged block stands as zeros, which no JSON holds. A spare manifest does not know where the log ends. */
function soundLines(manifest: Manifest, blocks: Blocks, { spare }: { spare: boolean }) {
  const found = blocks.slice(0, blocks.findLastIndex(Boolean) + 1);
  const bytes = concatBytes(...found.map((block) => block ?? new Uint8Array(PAYLOAD)));
  let length = bytes.length;
  while (bytes[length - 1] === 0) length--;
  const whole = spare ? length < bytes.length : length >= manifest.logLength;
  const lines = `${new TextDecoder().decode(bytes.subarray(0, length))}${whole ? '' : '\0\n'}`
    .split('\n')
    .slice(0, -1);
  bytes.fill(0);

  const broken = (line: string) => line.includes('\0');
  const sound = lines.filter((line) => !broken(line));
  if (sound.length === lines.length) return { lines, loss: null };
  const loss: Loss = {
    saves: !spare && manifest.logLines > sound.length ? manifest.logLines - sound.length : null,
    after: stampOf(lines[lines.findIndex(broken) - 1]),
    before: stampOf(lines[lines.findLastIndex(broken) + 1]),
  };
  return { lines: sound, loss };
}

/** All that can still be read of a slot, and only what its key vouches for. Null if the image is beyond repair. */
export async function salvageSlot(file: CellFile, slot: Slot, cipher: Cipher) {
  const openAll = (purposeAt: (position: number) => string, count = file.count) =>
    file.read(slot, 0, count, async (cell, position) => cell && cipher.open(cell, purposeAt(position)));
  const [first] = await openAll(() => manifestPurpose(slot), 1);
  const plain = first ?? (await openAll(() => sparePurpose(slot))).find(Boolean);
  if (!plain) return null;
  const manifest = decodeManifest(plain);
  const blocks = await openAll((position) => blockPurpose(slot, position, manifest));
  try {
    const image = rebuiltImage(manifest, blocks.slice(1, 1 + imageBlocks(manifest) + manifest.parityBlocks));
    return (
      image && {
        manifest,
        image,
        ...soundLines(manifest, blocks.slice(logStart(manifest)), { spare: !first }),
      }
    );
  } finally {
    for (const block of [plain, ...blocks]) block?.fill(0);
  }
}
