import { z } from 'zod';

/** How far this device has come with one sync server. */
const syncLinkSchema = z.object({
  address: z.string(),
  epoch: z.string().nullable(),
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
});

export type SyncLink = z.infer<typeof syncLinkSchema>;

/** Sync's part of a vault's preferences. */
export const syncPreferences = {
  syncOn: z.boolean().default(false),
  syncLink: syncLinkSchema.nullable().default(null),
  /** Records that sync passed over, since the owner last dismissed the report. */
  syncSkipped: z.int().default(0),
};
