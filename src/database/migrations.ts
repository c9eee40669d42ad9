import type { SqlConnection } from '@/platform/device.types';

import { fillNoteKeys } from './note-keys';

const LIMBS = ['l0', 'l1', 'l2', 'l3'];
const each = (pattern: (limb: string) => string) => LIMBS.map(pattern).join(', ');
const feed = (row: string, sign: number) =>
  `INSERT INTO rollup_feed VALUES (${sign}, ${row}.wallet, ${row}.flow, ${row}.category, ${row}.person,
     ${row}.date / 100, ${each((limb) => `${sign} * ${row}.${limb}`)})`;

/** A released migration never changes. schema.ts says what each column holds. */
const MIGRATIONS = [
  `CREATE TABLE entities (ref INTEGER PRIMARY KEY, id TEXT NOT NULL, change INTEGER, local INTEGER, body TEXT);

   CREATE TABLE postings (
     seq INTEGER PRIMARY KEY, id BLOB NOT NULL, updated_at INTEGER NOT NULL, local INTEGER NOT NULL,
     flow INTEGER, date INTEGER, wallet INTEGER, ${each((limb) => `${limb} INTEGER`)},
     category INTEGER, person INTEGER, debt INTEGER, photo INTEGER,
     other_wallet INTEGER, other_amount TEXT, note TEXT);
   CREATE INDEX postings_by_id ON postings (id);
   CREATE INDEX postings_by_date ON postings (date);
   CREATE INDEX postings_by_wallet ON postings (wallet, date);
   CREATE INDEX postings_by_debt ON postings (debt, flow, wallet, date, ${LIMBS.join(', ')}) WHERE debt > 0;

   CREATE TABLE eras (wallet INTEGER, month INTEGER, PRIMARY KEY (wallet, month)) WITHOUT ROWID;

   CREATE TABLE rollups (
     axis INTEGER, wallet INTEGER, flow INTEGER, key INTEGER, era INTEGER, month INTEGER,
     count INTEGER NOT NULL, ${each((limb) => `${limb} INTEGER NOT NULL`)},
     PRIMARY KEY (axis, wallet, flow, key, era, month)) WITHOUT ROWID;

   CREATE VIEW rollup_feed (count, wallet, flow, category, person, month, ${LIMBS.join(', ')})
     AS SELECT 0, 0, 0, 0, 0, 0, 0, 0, 0, 0 WHERE 0;
   CREATE TRIGGER roll_up INSTEAD OF INSERT ON rollup_feed BEGIN
     INSERT INTO rollups
     SELECT column1, NEW.wallet, column2, column3,
            (SELECT coalesce(max(month), 0) FROM eras WHERE wallet = NEW.wallet AND month <= NEW.month),
            NEW.month, NEW.count, ${each((limb) => `NEW.${limb}`)}
     FROM (VALUES (0, 0, 0), (1, NEW.flow, 0), (2, NEW.flow, NEW.category), (3, NEW.flow, NEW.person))
     WHERE column1 < 2 OR NEW.flow < 2
     ON CONFLICT DO UPDATE SET count = count + excluded.count, ${each((limb) => `${limb} = ${limb} + excluded.${limb}`)};
   END;
   CREATE TRIGGER posting_added AFTER INSERT ON postings WHEN NEW.flow IS NOT NULL BEGIN ${feed('NEW', 1)}; END;
   CREATE TRIGGER posting_removed AFTER DELETE ON postings WHEN OLD.flow IS NOT NULL BEGIN ${feed('OLD', -1)}; END;
   CREATE TRIGGER rollup_emptied AFTER UPDATE OF count ON rollups WHEN NEW.count = 0 BEGIN
     DELETE FROM rollups
     WHERE (axis, wallet, flow, key, era, month) = (NEW.axis, NEW.wallet, NEW.flow, NEW.key, NEW.era, NEW.month);
   END;`,
  `ALTER TABLE postings ADD COLUMN rest TEXT;
   ALTER TABLE postings ADD COLUMN note_key TEXT;
   DROP INDEX postings_by_debt;
   CREATE INDEX postings_by_debt ON postings (debt, flow, wallet, rest, date, ${LIMBS.join(', ')}) WHERE debt > 0;
   CREATE TRIGGER posting_refiled AFTER UPDATE OF flow ON postings BEGIN ${feed('OLD', -1)}; ${feed('NEW', 1)}; END;
   UPDATE postings SET flow = 1 WHERE flow = 0 AND category IN
     (SELECT ref FROM entities WHERE body ->> 'record' = 'category' AND body ->> 'kind' = 'expense');`,
];

/** Stored data was written by a later release than this one. */
export class NewerFormat extends Error {}

export async function migrate(connection: SqlConnection) {
  const version = (await connection.rows<[number]>('PRAGMA user_version'))[0]?.[0] ?? 0;
  if (version > MIGRATIONS.length) throw new NewerFormat();
  if (version === MIGRATIONS.length) return;
  await connection.exec(
    `${MIGRATIONS.slice(version).join('\n')} PRAGMA user_version = ${MIGRATIONS.length};`,
  );
  await fillNoteKeys(connection);
}
