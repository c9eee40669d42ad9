import { z } from 'zod';

import { KEY_BYTES } from '@/platform/device.types';

import type { RestoreKeys } from '../keys/keys';
import { preferencesSchema } from '../preferences';

/** The same size and form in every vault. */
export type Header = RestoreKeys & {
  /** The Recovery Code, unless the owner had it erased. */
  entropy: Uint8Array | null;
  /** The data key of the vault that this one looks after, or random bytes. */
  otherKey: Uint8Array;
};

const contentsSchema = z.object({
  /** Random rather than counted: a count would tell how much use a vault has really had. */
  generation: z.string(),
  imageLength: z.int(),
  /** Format 1 had none, and no spare manifest. */
  parityBlocks: z.int().default(0),
  logLength: z.int(),
  /** The saves in the log, so that damage to it can be counted. Format 1 did not say. */
  logLines: z.int().default(0),
  logHash: z.string(),
  preferences: preferencesSchema,
});

export type Manifest = z.infer<typeof contentsSchema> & { header: Header };

const HEADER_BYTES = 1 + 4 * KEY_BYTES;
const SPACE = 0x20;

export function encodeManifest({ header, ...contents }: Manifest, length: number): Uint8Array {
  const bytes = new Uint8Array(length).fill(SPACE, HEADER_BYTES);
  bytes[0] = header.entropy ? 1 : 0;
  [header.entropy ?? [], header.otherKey, header.backupKey, header.directoryToken].forEach((field, at) =>
    bytes.set(field, 1 + at * KEY_BYTES),
  );
  bytes.set(new TextEncoder().encode(JSON.stringify(contents)), HEADER_BYTES);
  return bytes;
}

export function decodeManifest(bytes: Uint8Array): Manifest {
  const field = (at: number) => bytes.slice(1 + at * KEY_BYTES, 1 + (at + 1) * KEY_BYTES);
  return {
    header: {
      entropy: bytes[0] ? field(0) : null,
      otherKey: field(1),
      backupKey: field(2),
      directoryToken: field(3),
    },
    ...contentsSchema.parse(JSON.parse(new TextDecoder().decode(bytes.subarray(HEADER_BYTES)))),
  };
}
