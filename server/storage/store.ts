import type { PullQuery, PushReply } from '../../src/ledger/wire';
import type { ServerSettings } from '../settings';
import { migrate } from './migrations';
import { openPostgres } from './postgres.driver';
import { pull } from './pull';
import { type Push, push } from './push';
import { openSqlite } from './sqlite.driver';
import { eraseVault, reopenVault } from './vaults';

export interface RecordStore {
  /** `admit` is asked before a vault is created, and throws to refuse. */
  push(tokenHash: string, request: Push, admit: () => Promise<void>): Promise<PushReply>;
  /** Resolves to the JSON of a `PullReply`. */
  pull(tokenHash: string, request: PullQuery): Promise<string | Buffer>;
  erase(tokenHash: string): Promise<void>;
  /** Lets an erased vault be used again. */
  reopen(tokenHash: string): Promise<void>;
  /** Rejects if the database does not answer. */
  ping(): Promise<unknown>;
  close(): Promise<void>;
}

export async function openStore(settings: ServerSettings): Promise<RecordStore> {
  const driver = settings.DATABASE_URL ? openPostgres(settings.DATABASE_URL) : openSqlite(settings.DATA_DIR);
  try {
    await migrate(driver);
  } catch (error) {
    await driver.close();
    throw error;
  }
  return {
    push: (tokenHash, request, admit) =>
      driver.transaction('write', (query) => push(query, tokenHash, request, { ...settings, admit })),
    pull: (tokenHash, request) =>
      driver.transaction('read', (query) => pull(query, tokenHash, request, driver)),
    erase: (tokenHash) => driver.transaction('erase', (query) => eraseVault(query, tokenHash)),
    reopen: (tokenHash) => driver.transaction('write', (query) => reopenVault(query, tokenHash)),
    ping: () => driver.transaction('read', (query) => query('SELECT version FROM migrations')),
    close: driver.close,
  };
}
