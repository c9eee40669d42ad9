import { type LedgerRecord, RECORD_FIELDS, recordSchema, unknownKindSchema } from './records';

type Fields = Record<string, unknown> & { unknownValues?: Record<string, unknown> };

/** The kind, then the values without their names, which halves a ledger. A tombstone has the kind alone. */
export function encodeRecord(record: LedgerRecord): unknown[] {
  const kind = record.record === 'unknown' ? record.kind : record.record;
  const content: unknown[] = [kind];
  if (record.deleted) return content;
  for (const [name] of RECORD_FIELDS.get(kind) ?? []) content.push((record as Fields)[name]);
  // Nulls at the end need not travel. One value stays, or it would read as a tombstone.
  while (content.length > 2 && content.at(-1) === null && !record.unknownValues) content.pop();
  for (const [place, value] of Object.entries(record.unknownValues ?? {})) content[Number(place)] = value;
  return content;
}

/** Throws unless this is a valid record. What this release has no name for is kept by its place. */
export function decodeRecord(id: unknown, updatedAt: unknown, content: readonly unknown[]): LedgerRecord {
  const kind = content[0] as string;
  const known = RECORD_FIELDS.get(kind);
  const fields: Fields = { record: kind, id, updatedAt, deleted: content.length === 1 };
  for (let place = 1; place < Math.max(content.length, 1 + (known?.length ?? 0)); place++) {
    const name = known?.[place - 1]?.[0];
    if (name) fields[name] = content[place] ?? null;
    else (fields.unknownValues ??= {})[place] = content[place];
  }
  return known ? recordSchema.parse(fields) : unknownKindSchema.parse({ ...fields, record: 'unknown', kind });
}

/** A record that an older release stored: new fields get their defaults, or the values that it kept unread. */
export function upgradeRecord(stored: LedgerRecord): LedgerRecord {
  const complete = RECORD_FIELDS.get(stored.record)?.every(([name]) => stored.deleted || name in stored);
  if (complete && !('unknownValues' in stored)) return stored;
  return decodeRecord(stored.id, stored.updatedAt, encodeRecord(stored));
}
