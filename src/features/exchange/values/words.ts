import { foldText } from '@/ledger/text-match';

import type { Cell } from '../sheets/sheet';

/** A heading or keyword without its case, accents, spaces and punctuation. */
export const keyword = (cell: Cell = ''): string => foldText(String(cell)).replace(/[\s\p{P}]+/gu, '');

/** The keywords in a list that is written with a space between each two. */
export const keywords = (list: string): string[] => list.trim().split(/\s+/).map(keyword);

export const wordsIn = (text: string): string[] => foldText(text).match(/[\p{L}\p{M}]+/gu) ?? [];
