import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

// What each release wrote, never to be made again.
const FOLDER = join(__dirname, '../../../fixtures');

export const fixture = (file) => readFileSync(join(FOLDER, file));

/** Such as "vault-1.0". */
export const fixturesOf = (kind) =>
  readdirSync(FOLDER).flatMap((file) => new RegExp(`^(${kind}-[\\d.]+)\\.json$`).exec(file)?.[1] ?? []);
