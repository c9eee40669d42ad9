import { SEAL_OVERHEAD } from '@/platform/device.types';

import { BLOCK_FILE, purpose, type Slot } from '../format';
import type { Manifest } from './manifest';

// A slot's blocks, in order: the manifest, the image, its parity, a spare manifest, and the log.

export const PAYLOAD = BLOCK_FILE.cellBytes - SEAL_OVERHEAD;
/** For the manifests, the parity and a log of 24 blocks. */
const BLOCKS_BESIDE_IMAGE = 34;

export const blockAt = (bytes: Uint8Array, index: number) =>
  bytes.subarray(index * PAYLOAD, (index + 1) * PAYLOAD);

export const imageBlocks = ({ imageLength }: Pick<Manifest, 'imageLength'>) =>
  Math.ceil(imageLength / PAYLOAD);

export const logStart = (manifest: Manifest) =>
  1 + imageBlocks(manifest) + (manifest.parityBlocks > 0 ? manifest.parityBlocks + 1 : 0);

/** The log always ends in an unfinished block, even an empty one, so that an old manifest cannot pass for current. */
export const blocksUsed = (manifest: Manifest) =>
  logStart(manifest) + Math.floor(manifest.logLength / PAYLOAD) + 1;

/** A slot grows by half until it holds the image. */
export const cellsToHold = (imageLength: number, cells = BLOCK_FILE.initialCells): number =>
  cells < imageBlocks({ imageLength }) + BLOCKS_BESIDE_IMAGE
    ? cellsToHold(imageLength, Math.ceil(cells * 1.5))
    : cells;

export const manifestPurpose = (slot: Slot) => purpose('manifest', slot);
export const sparePurpose = (slot: Slot) => purpose('spare-manifest', slot);
export const blockPurpose = (slot: Slot, position: number, { generation }: Manifest) =>
  purpose('block', slot, position, generation);
