import { z } from 'zod';

/** How far this device has come with one sync server. */
export const syncLinkSchema = z.object({
  address: z.string(),
  epoch: z.string().nullable(),
  /**
   * The server's name for the latest push that this device has heard of. Release 1.0 kept none, and passed over fields
   * and kinds that it did not know, so its links get a name that no server has, and compare everything once.
   */
  history: z.string().default('0.unknown'),
  /** The next pull's `since`. */
  pulledVersion: z.int(),
  /** The highest version that the server has named. It has lost data if it falls below this. */
  seenVersion: z.int(),
  /** Local changes numbered above this are the queue. */
  pushedUpTo: z.int(),
  /** Up to this number, the queue also holds the changes that sync brought. */
  resendUpTo: z.int(),
  /** Whether the key directory names this vault. */
  listed: z.boolean(),
  /** Up to this number, what takes no room has gone ahead of a queue that a full server holds up. */
  sentAheadUpTo: z.int().default(0),
  /** Whether records have arrived since the last repair, which covered the changes up to `repairedUpTo`. */
  repairDue: z.boolean().default(true),
  repairedUpTo: z.int().default(0),
  /** The owner has just asked for this vault to be on the server, even if it was erased there. */
  mayReopen: z.boolean().default(false),
  /** Roughly when a round last succeeded, and whether one has failed long after that. */
  syncedAt: z.int().default(0),
  stalled: z.boolean().default(false),
});

export type SyncLink = z.infer<typeof syncLinkSchema>;

/** Sync's part of a vault's preferences. */
export const syncPreferences = {
  syncOn: z.boolean().default(false),
  syncLink: syncLinkSchema.nullable().default(null),
  /** Records that sync passed over, since the owner last dismissed the report. */
  syncSkipped: z.int().default(0),
};
