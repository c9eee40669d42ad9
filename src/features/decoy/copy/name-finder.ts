import type { LiveRecord } from '@/ledger/records';
import { foldText } from '@/ledger/text-match';

const GAP = /[\s_-]+/g;
const BEYOND_ASCII = /[^ -~]/;
const FULL_NAME = /^\P{Ll}\S*( \P{Ll}\S*)+$/u;

/** What a note may call this record. "Maria Lopez" is also "Maria", but "The landlord" is not "The". */
export function namesOf(record: LiveRecord): string[] {
  if (!('name' in record)) return [];
  const { name } = record;
  const parts = record.record === 'person' && FULL_NAME.test(name) && name.match(/[\p{L}\p{M}]{3,}/gu);
  return [name, ...(parts || [])];
}

/** As a whole word, unless its script has no case and so may have no spaces. */
function patternOf(folded: string) {
  const literal = folded.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&').replace(GAP, '[\\s_-]*');
  return folded === folded.toUpperCase() ? literal : `(?<!\\p{L})${literal}(?!\\p{L})`;
}

/** Gives the first of these names that a text holds, whatever its case, accents and spacing. */
export function nameFinder(names: readonly string[]) {
  const keyOf = (text: string) => foldText(text).replace(GAP, '');
  const sought = names.filter((name) => keyOf(name).length > 1);
  const byKey = new Map(sought.map((name) => [keyOf(name), name]));
  const pattern = new RegExp(sought.map(foldText).map(patternOf).join('|'), 'u');
  return (text: string | null): string | null => {
    // Folding every note of a long history would slow each choice in the preview.
    const found = text && pattern.exec(BEYOND_ASCII.test(text) ? foldText(text) : text.toLowerCase())?.[0];
    return found ? (byKey.get(keyOf(found)) ?? found) : null;
  };
}
