import type { Driver } from './driver';

/** Step n takes the schema from version n to n + 1. Append steps; never edit a released one. */
const steps = ({ serialKey }: Driver) => [
  [
    `CREATE TABLE vaults (
      id ${serialKey},
      token_hash TEXT NOT NULL UNIQUE,
      epoch TEXT NOT NULL,
      version BIGINT NOT NULL,
      used BIGINT NOT NULL
    )`,
    // `address` is "vault/id" in one column. Given (vault, id), PostgreSQL takes a new vault for a small
    // one and scans all of it on every push. `body` is the record as a pull returns it.
    `CREATE TABLE records (
      address TEXT PRIMARY KEY,
      vault BIGINT NOT NULL,
      version BIGINT NOT NULL,
      updated_at BIGINT NOT NULL,
      size INTEGER NOT NULL,
      digest TEXT NOT NULL,
      body TEXT NOT NULL
    )`,
    'CREATE INDEX records_by_version ON records (vault, version, size)',
  ],
  [
    'ALTER TABLE records ADD COLUMN deleted INTEGER NOT NULL DEFAULT 0',
    `UPDATE records SET deleted = 1 WHERE body LIKE '%"deleted":true%'`,
    // `live` is the part of `used` that is not tombstones.
    'ALTER TABLE vaults ADD COLUMN live BIGINT NOT NULL DEFAULT 0',
    'ALTER TABLE vaults ADD COLUMN erased INTEGER NOT NULL DEFAULT 0',
    `ALTER TABLE vaults ADD COLUMN history TEXT NOT NULL DEFAULT ''`,
    `UPDATE vaults SET history = '0.' || version,
      live = (SELECT COALESCE(SUM(size + 256), 0) FROM records WHERE vault = vaults.id AND deleted = 0)`,
    // The values that a vault's `history` had before.
    `CREATE TABLE past_pushes (
      vault BIGINT NOT NULL,
      turn BIGINT NOT NULL,
      history TEXT NOT NULL,
      PRIMARY KEY (vault, turn)
    )`,
  ],
];

export function migrate(driver: Driver) {
  const known = steps(driver);
  return driver.transaction('migrate', async (query) => {
    await query('CREATE TABLE IF NOT EXISTS migrations (version INTEGER PRIMARY KEY)');
    const { length: applied } = await query('SELECT version FROM migrations');
    if (applied > known.length) throw new Error('A newer release wrote this database. Upgrade the server.');

    for (const [index, statements] of [...known.entries()].slice(applied)) {
      for (const statement of statements) await query(statement);
      await query('INSERT INTO migrations (version) VALUES (?)', [index + 1]);
    }
  });
}
