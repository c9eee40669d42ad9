import { MAX_PAGE_BYTES, MAX_PAGE_RECORDS, type PullQuery, type PullReply } from '../../src/ledger/wire';
import type { Driver, Query } from './driver';
import { describeVault, findVault, requireHistory, type VaultRow } from './vaults';

/** The stored records are JSON already, and go out without being parsed. */
const pullReply = (records: string | Buffer, rest: Omit<PullReply, 'records'>) =>
  Buffer.concat(
    ['{"records":[', records, `],${JSON.stringify(rest).slice(1)}`].map((part) =>
      typeof part === 'string' ? Buffer.from(part) : part,
    ),
  );

/** It comes from the sizes alone, so that no blob beyond it is read. */
async function pageEnd(query: Query, vault: VaultRow, since: number) {
  const candidates = `(SELECT version, size FROM records WHERE vault = ? AND version > ? ORDER BY version LIMIT ?) AS candidates`;
  const values = [vault.id, since, MAX_PAGE_RECORDS];
  const [all] = await query<{ version: number; total: number }>(
    `SELECT MAX(version) AS version, SUM(size) AS total FROM ${candidates}`,
    values,
  );
  if (all!.total <= MAX_PAGE_BYTES) return all!.version;
  const [fitting] = await query<{ version: number }>(
    `SELECT MAX(version) AS version FROM (
       SELECT version, SUM(size) OVER (ORDER BY version ROWS UNBOUNDED PRECEDING) AS total FROM ${candidates}
     ) AS running WHERE total <= ?`,
    [...values, MAX_PAGE_BYTES],
  );
  return fitting!.version;
}

export async function pull(
  query: Query,
  tokenHash: string,
  { since, history, id }: PullQuery,
  { forSending }: Driver,
) {
  const vault = await findVault(query, tokenHash);
  await requireHistory(query, vault, history);
  const last = { ...describeVault(vault, history), more: false };
  if (!vault || since >= vault.version) return pullReply('', last);
  if (id) {
    const [one] = await query<{ body: string }>(
      'SELECT body FROM records WHERE address = ? AND version > ?',
      [`${vault.id}/${id}`, since],
    );
    return pullReply(one?.body ?? '', last);
  }

  const version = await pageEnd(query, vault, since);
  const [joined] = await query<{ records: string | Buffer }>(
    `SELECT ${forSending("string_agg(body, ',')")} AS records FROM (
       SELECT body FROM records WHERE vault = ? AND version > ? AND version <= ? ORDER BY version
     ) AS page`,
    [vault.id, since, version],
  );
  return pullReply(joined!.records, { ...last, version, more: version < vault.version });
}
