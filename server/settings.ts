import { homedir } from 'node:os';
import { join } from 'node:path';

import { z } from 'zod';

const whole = (least: number, fallback: number, most = Number.MAX_SAFE_INTEGER) =>
  z.coerce.number('must be a number').int().min(least).max(most).default(fallback);

const settingsSchema = z.object({
  // Fixed, never the next free one: a browser keeps a vault under the origin that made it.
  PORT: whole(0, 8420, 65_535),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default(join(homedir(), '.alcove')),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  VAULT_QUOTA_MB: whole(1, 2_048),
  MAX_VAULTS: whole(0, 10_000),
  NEW_VAULTS_PER_DAY: whole(0, 40),
  REQUESTS_PER_MINUTE: whole(1, 6_000),
  TRUSTED_PROXIES: z.string().optional(),
});

export type ServerSettings = z.infer<typeof settingsSchema>;

export function readSettings(env: Record<string, string | undefined>): ServerSettings {
  const given = Object.entries(env).filter(([, value]) => value?.trim());
  const parsed = settingsSchema.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  throw new Error(parsed.error.issues.map(({ path, message }) => `${path.join()}: ${message}`).join('\n'));
}
