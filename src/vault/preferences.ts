import { z } from 'zod';

import { syncPreferences } from './sync-link';

/** What the owner chose in Settings. A backup carries these. */
export const settingsSchema = z.object({
  shakeLock: z.boolean().default(true),
  lockOnLeaving: z.enum(['after-30s', 'at-once']).default('after-30s'),
  idleLockMinutes: z.int().positive().default(5),
  startHidden: z.boolean().default(false),
  remindersOn: z.boolean().default(true),
});

/** One vault's settings and state on this device. They lie in its sealed manifest, and are not synced. */
export const preferencesSchema = settingsSchema.extend({
  hideNumbers: z.boolean().default(false),
  lastBackupAt: z.int().nullable().default(null),
  ...syncPreferences,
});

export type Preferences = z.infer<typeof preferencesSchema>;
