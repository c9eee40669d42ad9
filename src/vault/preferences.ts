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

/** One vault's settings on this device. They lie in its sealed manifest, and are neither synced nor backed up. */
export const preferencesSchema = z.object({
  shakeLock: z.boolean().default(true),
  hideNumbers: z.boolean().default(false),
  startHidden: z.boolean().default(false),
  remindersOn: z.boolean().default(true),
  lastBackupAt: z.int().nullable().default(null),
  syncOn: z.boolean().default(false),
  syncLink: syncLinkSchema.nullable().default(null),
  /** Records that sync passed over, since the owner last dismissed the report. */
  syncSkipped: z.int().default(0),
});

export type Preferences = z.infer<typeof preferencesSchema>;
