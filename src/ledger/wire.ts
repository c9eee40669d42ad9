import { z } from 'zod';

// The sync protocol (docs/sync.md). The server shares this file, and only this one, with the app.

export const PUSH_PATH = '/sync/push';
export const PULL_PATH = '/sync/pull';
export const ERASE_PATH = '/sync/erase';
export const REOPEN_PATH = '/sync/reopen';

export const MAX_PUSH_RECORDS = 4_000;
/** Of the whole JSON body. */
export const MAX_PUSH_BYTES = 8 * 1024 * 1024;
/** In base64 characters. A sealed photo, the largest record, takes about 300,000. */
export const MAX_BLOB_LENGTH = 512 * 1024;

/** A pull returns at most this many records, and this many characters of blobs. */
export const MAX_PAGE_RECORDS = 2_000;
export const MAX_PAGE_BYTES = 4 * 1024 * 1024;

/** The bearer token: the vault's opaque id. */
export const syncTokenSchema = z.string().regex(/^[0-9a-f]{64}$/);

export const wireRecordSchema = z.object({
  id: z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/),
  /** Milliseconds since 1970. */
  updatedAt: z.int().nonnegative(),
  deleted: z.boolean(),
  /** Padded base64. Ties on `updatedAt` go to the greater SHA-256 of this text. */
  blob: z
    .string()
    .min(4)
    .max(MAX_BLOB_LENGTH)
    // \w is a table look-up, three times as fast as spelling out the ranges, but it admits "_".
    .regex(/^[\w+/]*={0,2}$/)
    .refine((blob) => blob.length % 4 === 0 && !blob.includes('_'), 'Expected padded base64'),
});

const version = z.int().nonnegative();

/** A random name that a vault gets at its first push; null before. */
const epoch = z.string().max(64).nullable();

/**
 * Names a vault's latest push, and is empty before the first. A call that sends one, even empty, gets the current
 * one back, or fails with `history-changed` if the server no longer has the push that it names.
 */
const history = z
  .string()
  .regex(/^(\d{1,15}\.[\w-]{1,40})?$/)
  .optional();

export const pushQuerySchema = z.object({ history });

export const pushRequestSchema = z.object({
  /** With `replaces`, a record also wins over a stored one that has exactly that stamp. */
  records: z
    .array(wireRecordSchema.extend({ replaces: wireRecordSchema.shape.updatedAt.optional() }))
    .max(MAX_PUSH_RECORDS),
  /** For a full vault: records that would take more room are left out, instead of failing the push. */
  skipGrowth: z.boolean().optional(),
});

/** `stored` counts the records that won, which took the versions up to `version`. A server may leave it out. */
export const pushReplySchema = z.object({ version, epoch, history, stored: version.optional() });

export const pullQuerySchema = z.object({
  since: z
    .string()
    .regex(/^\d{1,15}$/)
    .transform(Number),
  history,
  /** Asks for this record alone. */
  id: wireRecordSchema.shape.id.optional(),
});

/** `version` is the next `since`. A push's is not, unless `stored` shows that nothing else lies below it. */
export const pullReplySchema = z.object({
  records: z.array(wireRecordSchema),
  version,
  epoch,
  history,
  more: z.boolean(),
});

/** A failed call answers `{ code, message }` with the status given here. */
export const SYNC_FAILURE_STATUS = {
  malformed: 400,
  unauthenticated: 401,
  'history-changed': 409,
  erased: 410,
  'too-large': 413,
  'over-quota': 422,
  'rate-limited': 429,
  unavailable: 503,
} as const;

export type SyncFailureCode = keyof typeof SYNC_FAILURE_STATUS;
export type WireRecord = z.infer<typeof wireRecordSchema>;
export type PushRequest = z.infer<typeof pushRequestSchema>;
export type PushReply = z.infer<typeof pushReplySchema>;
export type PullQuery = z.infer<typeof pullQuerySchema>;
export type PullReply = z.infer<typeof pullReplySchema>;
