import type { PushReply, PushRequest } from '../../src/ledger/wire';
import { SyncFailure } from '../failure';
import type { ServerSettings } from '../settings';
import type { Query } from './driver';
import { asRow, merge, type PushedRow, type StoredRow } from './merge';
import { describeVault, extendHistory, findVault, lockVault, requireHistory, type VaultRow } from './vaults';

export type Push = PushRequest & { history?: string };

/** `admit` is asked before a vault is created, and throws to refuse. */
type Limits = Pick<ServerSettings, 'MAX_VAULTS' | 'VAULT_QUOTA_MB'> & { admit: () => Promise<void> };

const repeated = (sql: string, count: number) => Array<string>(count).fill(sql).join();

async function admitVault(query: Query, { MAX_VAULTS, admit }: Limits) {
  const [all] = await query<{ count: number }>('SELECT COUNT(*) AS count FROM vaults WHERE erased = 0');
  if (all!.count > MAX_VAULTS) throw new SyncFailure('over-quota', 'This server takes no new vaults.');
  await admit();
}

/** Tombstones lie outside the quota, so that deleting frees room. With them a vault may take twice as much. */
function requireRoom(vault: VaultRow, growth: { used: number; live: number }, { VAULT_QUOTA_MB }: Limits) {
  const passes = (part: 'used' | 'live', megabytes: number) =>
    growth[part] > 0 && vault[part] + growth[part] > megabytes * 2 ** 20;
  if (passes('live', VAULT_QUOTA_MB) || passes('used', 2 * VAULT_QUOTA_MB))
    throw new SyncFailure('over-quota', `A vault may keep ${VAULT_QUOTA_MB} MiB on this server.`);
}

const putRows = (query: Query, vault: VaultRow, rows: PushedRow[]) =>
  query(
    `INSERT INTO records (address, vault, version, updated_at, deleted, size, digest, body)
     VALUES ${repeated('(?,?,?,?,?,?,?,?)', rows.length)}
     ON CONFLICT (address) DO UPDATE SET version = excluded.version, updated_at = excluded.updated_at,
       deleted = excluded.deleted, size = excluded.size, digest = excluded.digest, body = excluded.body`,
    rows.flatMap(({ address, updatedAt, deleted, size, digest, body }, index) => [
      address,
      vault.id,
      vault.version + index + 1,
      updatedAt,
      deleted,
      size,
      digest,
      body,
    ]),
  );

export async function push(
  query: Query,
  tokenHash: string,
  request: Push,
  limits: Limits,
): Promise<PushReply> {
  const { records, history: seen, skipGrowth } = request;
  const vault = await (records.length > 0 ? lockVault : findVault)(query, tokenHash);
  await requireHistory(query, vault, seen);
  const unchanged = { ...describeVault(vault, seen), stored: 0 };
  if (!vault || records.length === 0) return unchanged;
  if (vault.version === 0) await admitVault(query, limits);

  const rows = records.map((record) => asRow(vault.id, record));
  const stored = await query<StoredRow>(
    `SELECT address, updated_at AS "updatedAt", deleted, digest, size FROM records
     WHERE address IN (${repeated('?', rows.length)})`,
    rows.map(({ address }) => address),
  );
  const { winners, growth } = merge(rows, stored, skipGrowth);
  if (winners.length === 0) return unchanged;
  requireRoom(vault, growth, limits);

  await putRows(query, vault, winners);
  const version = vault.version + winners.length;
  const history = await extendHistory(query, vault);
  await query('UPDATE vaults SET version = ?, history = ?, used = used + ?, live = live + ? WHERE id = ?', [
    version,
    history,
    growth.used,
    growth.live,
    vault.id,
  ]);
  return { ...describeVault({ ...vault, version, history }, seen), stored: winners.length };
}
