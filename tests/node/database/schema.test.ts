import { getTableConfig } from 'drizzle-orm/sqlite-core';

import { migrate } from '@/database/migrations';
import { entities, postings, ratePeriods, rollups } from '@/database/schema';

import { nodeSqlite } from '../../../scripts/support/node-sqlite';

const names = (items) => items.map(({ name }) => name);

function declared(table) {
  const { name, columns, indexes, primaryKeys } = getTableConfig(table);
  const key = names(primaryKeys[0]?.columns ?? columns.filter(({ primary }) => primary));
  return {
    name,
    columns: columns.map((column) => [
      column.name,
      column.getSQLType(),
      Number(column.notNull),
      key.indexOf(column.name) + 1,
    ]),
    indexes: indexes
      .map(({ config }) => [config.name, names(config.columns).join(), Number(Boolean(config.where))])
      .sort(),
  };
}

test('the migrations give the tables, keys and indexes that the schema declares', async () => {
  const connection = await nodeSqlite('.').openMemory();
  await migrate(connection);
  const built = [];
  for (const [name] of await connection.rows(
    "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name",
  )) {
    built.push({
      name,
      columns: await connection.rows(
        'SELECT name, lower(type), "notnull" OR pk, pk FROM pragma_table_info(?)',
        [name],
      ),
      indexes: await connection.rows(
        `SELECT name, (SELECT group_concat(name) FROM pragma_index_info(list.name)), partial
         FROM pragma_index_list(?) AS list WHERE origin = 'c' ORDER BY name`,
        [name],
      ),
    });
  }
  expect(built).toEqual([entities, ratePeriods, postings, rollups].map(declared));
});
