import { foldText } from '@/ledger/text-match';
import type { SqlConnection } from '@/platform/device.types';

/** A note as search compares it. Null for plain ASCII, whose case LIKE ignores by itself. */
export const noteKeyOf = (note: string | null): string | null =>
  note && /[^ -~]/.test(note) ? foldText(note) : null;

/** For an image from before the column. */
export async function fillNoteKeys(connection: SqlConnection) {
  const notes = await connection.rows<[number, string]>(
    `SELECT seq, note FROM postings WHERE note_key IS NULL AND note GLOB '*[^ -~]*'`,
  );
  await connection.rows(
    'UPDATE postings SET note_key = value ->> 1 FROM json_each(?) WHERE seq = value ->> 0',
    [JSON.stringify(notes.map(([seq, note]) => [seq, noteKeyOf(note)]))],
  );
}
