import { randomBytes, randomUUID } from 'node:crypto';

import { SyncFailure } from '../failure';
import type { Query } from './driver';

/** A device that has been away for more pushes than this compares everything, as it does after a loss. */
const PUSHES_REMEMBERED = 10_000;

const COLUMNS = 'id, epoch, version, used, live, erased, history';

export interface VaultRow {
  id: number;
  epoch: string;
  version: number;
  used: number;
  live: number;
  erased: number;
  /** The number of the latest push, a dot, and a random name. */
  history: string;
}

const turnOf = (history: string) => Number(history.split('.')[0]);

export async function findVault(query: Query, tokenHash: string) {
  const [vault] = await query<VaultRow>(`SELECT ${COLUMNS} FROM vaults WHERE token_hash = ?`, [tokenHash]);
  return vault;
}

/**
 * Creates the vault if need be and locks its row until the commit. Its pushes therefore commit in the
 * order of their versions, on any number of instances, and no pull can step over one still in flight.
 */
export async function lockVault(query: Query, tokenHash: string) {
  const [vault] = await query<VaultRow>(
    `INSERT INTO vaults (token_hash, epoch, version, used) VALUES (?, ?, 0, 0)
     ON CONFLICT (token_hash) DO UPDATE SET version = vaults.version
     RETURNING ${COLUMNS}`,
    [tokenHash, randomUUID()],
  );
  return vault!;
}

/** Throws unless the vault still has the push that the caller saw last. An older copy of the database has not. */
export async function requireHistory(query: Query, vault: VaultRow | undefined, seen?: string) {
  if (vault?.erased) throw new SyncFailure('erased', 'This vault has been erased.');
  if (!seen || seen === vault?.history) return;
  const [past] = await query<{ history: string }>(
    'SELECT history FROM past_pushes WHERE vault = ? AND turn = ?',
    [vault?.id ?? 0, turnOf(seen)],
  );
  if (past?.history !== seen)
    throw new SyncFailure('history-changed', 'Pull from the start, and push what is missing.');
}

/** Files the vault's latest push among the past ones, and returns the name of the next. */
export async function extendHistory(query: Query, { id, history }: VaultRow) {
  const turn = turnOf(history);
  await query('INSERT INTO past_pushes (vault, turn, history) VALUES (?, ?, ?)', [id, turn, history]);
  await query('DELETE FROM past_pushes WHERE vault = ? AND turn = ?', [id, turn - PUSHES_REMEMBERED]);
  return `${turn + 1}.${randomBytes(12).toString('base64url')}`;
}

/** What every reply says of the vault. Only a caller that sent a history gets one. */
export const describeVault = (vault: VaultRow | undefined, seen?: string) => ({
  version: vault?.version ?? 0,
  epoch: vault?.epoch ?? null,
  history: seen === undefined ? undefined : (vault?.history ?? ''),
});

/** The row stays, so that the vault's other devices are told, and do not send everything again. */
export async function eraseVault(query: Query, tokenHash: string) {
  const [vault] = await query<{ id: number }>(
    `UPDATE vaults SET erased = 1, version = 0, used = 0, live = 0, history = '' WHERE token_hash = ? RETURNING id`,
    [tokenHash],
  );
  if (!vault) return;
  await query('DELETE FROM records WHERE vault = ?', [vault.id]);
  await query('DELETE FROM past_pushes WHERE vault = ?', [vault.id]);
}

export async function reopenVault(query: Query, tokenHash: string) {
  await query('DELETE FROM vaults WHERE token_hash = ? AND erased = 1', [tokenHash]);
}
