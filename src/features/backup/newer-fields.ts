import { RECORD_FIELDS } from '@/ledger/records';
import type { SqlConnection } from '@/platform/device.types';

import type { Contents } from './archive-format';

export const FIELD_NAMES: Contents['fields'] = Object.fromEntries(
  [...RECORD_FIELDS].map(([kind, fields]) => [kind, fields.map(([name]) => name)]),
);

const move = (table: string, json: string, kind: string) =>
  `UPDATE ${table} SET ${json} = json_set(json_remove(${json}, named), placed, ${json} -> named)
   FROM (SELECT ? AS kind, ? AS named, ? AS placed) WHERE ${kind} = kind AND ${json} -> named IS NOT NULL`;
const MOVE_IN_POSTINGS = move('postings', 'rest', `'transaction'`);
const MOVE_IN_ENTITIES = move('entities', 'body', `body ->> 'record'`);
const MARK_UNKNOWN = `UPDATE entities SET body = json_set(body, '$.kind', body ->> 'record', '$.record', 'unknown')
  WHERE body ->> 'record' = ?`;

/** A newer release's image holds its new fields by name. This one can pass them on only by their place. */
export async function keepNewerFields(connection: SqlConnection, fields: Contents['fields']) {
  for (const [kind, names] of Object.entries(fields)) {
    const known = RECORD_FIELDS.get(kind);
    for (let at = known?.length ?? 0; at < names.length; at++) {
      const paths = [`$."${names[at]}"`, `$.unknownValues."${at + 1}"`];
      await connection.rows(kind === 'transaction' ? MOVE_IN_POSTINGS : MOVE_IN_ENTITIES, [kind, ...paths]);
    }
    if (!known) await connection.rows(MARK_UNKNOWN, [kind]);
  }
}
