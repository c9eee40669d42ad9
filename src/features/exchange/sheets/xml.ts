import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { Parser } from 'saxen';

import type { OnProgress } from '@/ledger/progress';
import { Refusal } from '@/ledger/refusal';

import { READING } from './sheet';

const CHARACTERS_PER_STEP = 256 * 1024;
const ENTITIES: Record<string, string> = { amp: '&', apos: "'", gt: '>', lt: '<', quot: '"' };
const LAST_CODE_POINT = 0x10ffff;

export const damagedWorkbook = () =>
  new Refusal('This is not a workbook that can be read. Save it as .xlsx or CSV UTF-8.');

/** saxen's own decoder cuts a character such as an emoji to 16 bits. */
const unescaped = (text: string) =>
  !text.includes('&')
    ? text
    : text.replace(
        /&(?:(amp|apos|gt|lt|quot)|#(\d+|x[\da-fA-F]+));/g,
        (_, name = '', code) =>
          ENTITIES[name] ?? String.fromCodePoint(Math.min(Number(`0${code}`), LAST_CODE_POINT)),
      );

const withoutPrefix = (name: string) => name.slice(name.indexOf(':') + 1);

type Visitor = {
  open?: (tag: string, attribute: (name: string) => string) => void;
  /** `text` is what the element held, if it had no children. */
  close?: (tag: string, text: string) => void;
};

/** Names come without their namespace prefix, which writers choose freely. A part that is absent has no elements. */
export async function walkXml(part: Uint8Array | undefined, { open, close }: Visitor, report?: OnProgress) {
  if (!part) return;
  const xml = legacyHookDecode(part);
  let text = '';
  let attributes = (): Record<string, string> => ({});
  function attribute(name: string) {
    const all = attributes();
    for (const key in all)
      if (key.endsWith(name) && withoutPrefix(key) === name) return unescaped(all[key] ?? '');
    return '';
  }
  const parser = new Parser()
    .on('openTag', (tag, own) => {
      text = '';
      attributes = own;
      open?.(withoutPrefix(tag), attribute);
    })
    .on('text', (piece) => (text += piece))
    .on('closeTag', (tag) => {
      close?.(withoutPrefix(tag), unescaped(text));
      text = '';
    })
    .on('error', () => {
      throw damagedWorkbook();
    });
  for (let at = 0; at < xml.length; at += CHARACTERS_PER_STEP) {
    await report?.({ label: READING, fraction: at / xml.length });
    parser.write(xml.slice(at, at + CHARACTERS_PER_STEP));
  }
  parser.end();
}
