import { z } from 'zod';

import { syncPreferences } from './sync-link';

/** One vault's settings on this device. They lie in its sealed manifest, and are neither synced nor backed up. */
export const preferencesSchema = z.object({
  shakeLock: z.boolean().default(true),
  hideNumbers: z.boolean().default(false),
  startHidden: z.boolean().default(false),
  remindersOn: z.boolean().default(true),
  lastBackupAt: z.int().nullable().default(null),
  ...syncPreferences,
});

export type Preferences = z.infer<typeof preferencesSchema>;
