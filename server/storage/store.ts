import { randomUUID } from 'node:crypto';

import {
  MAX_PAGE_BYTES,
  MAX_PAGE_RECORDS,
  type PullReply,
  type PushReply,
  type WireRecord,
} from '../../src/ledger/wire';
import { SyncFailure } from '../failure';
import type { ServerSettings } from '../settings';
import type { Query } from './driver';
import { asRow, merge, type Standing } from './merge';
import { migrate } from './migrations';
import { openPostgres } from './postgres.driver';
import { openSqlite } from './sqlite.driver';

export interface RecordStore {
  push(tokenHash: string, records: WireRecord[]): Promise<PushReply>;
  /** Resolves to the JSON text of a `PullReply`. */
  pull(tokenHash: string, since: number): Promise<string>;
  /** Rejects if the database does not answer. */
  ping(): Promise<unknown>;
  close(): Promise<void>;
}

interface VaultRow {
  id: number;
  epoch: string;
  version: number;
  used: number;
}

const repeated = (sql: string, count: number) => Array<string>(count).fill(sql).join();

async function findVault(query: Query, tokenHash: string) {
  const [vault] = await query<VaultRow>('SELECT id, epoch, version, used FROM vaults WHERE token_hash = ?', [
    tokenHash,
  ]);
  return vault;
}

/**
 * Creates the vault if need be and locks its row until the commit. Its pushes therefore commit in the
 * order of their versions, on any number of instances, and no pull can step over one still in flight.
 */
async function lockVault(query: Query, tokenHash: string) {
  const [vault] = await query<VaultRow>(
    `INSERT INTO vaults (token_hash, epoch, version, used) VALUES (?, ?, 0, 0)
     ON CONFLICT (token_hash) DO UPDATE SET version = vaults.version
     RETURNING id, epoch, version, used`,
    [tokenHash, randomUUID()],
  );
  return vault!;
}

async function push(query: Query, tokenHash: string, records: WireRecord[], limits: ServerSettings) {
  if (records.length === 0) {
    const known = await findVault(query, tokenHash);
    return { version: known?.version ?? 0, epoch: known?.epoch ?? null, stored: 0 };
  }

  const vault = await lockVault(query, tokenHash);
  if (vault.version === 0) {
    const [all] = await query<{ count: number }>('SELECT COUNT(*) AS count FROM vaults');
    if (all!.count > limits.MAX_VAULTS)
      throw new SyncFailure('over-quota', 'This server takes no new vaults.');
  }

  const rows = records.map((record) => asRow(vault.id, record));
  const stored = await query<Standing>(
    `SELECT address, updated_at AS "updatedAt", digest, size FROM records
     WHERE address IN (${repeated('?', rows.length)})`,
    rows.map(({ address }) => address),
  );
  const { winners, growth } = merge(rows, stored);
  // A full vault can still delete, which is its way back under the quota.
  if (growth > 0 && vault.used + growth > limits.VAULT_QUOTA_MB * 2 ** 20) {
    throw new SyncFailure('over-quota', `A vault may keep ${limits.VAULT_QUOTA_MB} MiB on this server.`);
  }

  const version = vault.version + winners.length;
  if (winners.length > 0) {
    await query(
      `INSERT INTO records (address, vault, version, updated_at, size, digest, body)
       VALUES ${repeated('(?,?,?,?,?,?,?)', winners.length)}
       ON CONFLICT (address) DO UPDATE SET version = excluded.version, updated_at = excluded.updated_at,
         size = excluded.size, digest = excluded.digest, body = excluded.body`,
      winners.flatMap(({ address, updatedAt, size, digest, body }, index) => [
        address,
        vault.id,
        vault.version + index + 1,
        updatedAt,
        size,
        digest,
        body,
      ]),
    );
    await query('UPDATE vaults SET version = ?, used = ? WHERE id = ?', [
      version,
      vault.used + growth,
      vault.id,
    ]);
  }
  return { version, epoch: vault.epoch, stored: winners.length };
}

/** The stored records are JSON already, and go out without being parsed. */
const pullReply = (records: string, rest: Omit<PullReply, 'records'>) =>
  `{"records":[${records}],${JSON.stringify(rest).slice(1)}`;

async function pull(query: Query, tokenHash: string, since: number) {
  const vault = await findVault(query, tokenHash);
  if (!vault || since >= vault.version) {
    return pullReply('', { version: vault?.version ?? 0, epoch: vault?.epoch ?? null, more: false });
  }

  // The page's end comes from the sizes alone, so that no blob beyond it is read.
  const [page] = await query<{ version: number }>(
    `SELECT MAX(version) AS version FROM (
       SELECT version, SUM(size) OVER (ORDER BY version ROWS UNBOUNDED PRECEDING) AS total FROM (
         SELECT version, size FROM records WHERE vault = ? AND version > ? ORDER BY version LIMIT ?
       ) AS candidates
     ) AS running WHERE total <= ?`,
    [vault.id, since, MAX_PAGE_RECORDS, MAX_PAGE_BYTES],
  );
  const { version } = page!;
  const [joined] = await query<{ records: string }>(
    `SELECT string_agg(body, ',') AS records FROM (
       SELECT body FROM records WHERE vault = ? AND version > ? AND version <= ? ORDER BY version
     ) AS page`,
    [vault.id, since, version],
  );
  return pullReply(joined!.records, { version, epoch: vault.epoch, more: version < vault.version });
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
    push: (tokenHash, records) =>
      driver.transaction('write', (query) => push(query, tokenHash, records, settings)),
    pull: (tokenHash, since) => driver.transaction('read', (query) => pull(query, tokenHash, since)),
    ping: () => driver.transaction('read', (query) => query('SELECT version FROM migrations')),
    close: driver.close,
  };
}
