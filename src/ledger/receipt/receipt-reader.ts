import type { TextBox } from '@/platform/camera/text-reader-shared';

import type { Day } from '../calendar';
import { currencyOfRegion, placesOf } from '../currency';
import { toDecimal } from '../money';
import { dateIn } from './receipt-date';
import { figuresIn } from './receipt-figures';
import { rowsOf } from './receipt-rows';
import { totalAmong } from './receipt-total';

/** Null where the receipt does not say. */
export type ReceiptReading = { amount: string | null; direction: 'in' | 'out'; date: Day | null };

// Pairing boxes is quadratic, and no receipt has this many; a page of a newspaper might.
const MOST_BOXES = 800;

/** Finds the amount paid and the day among a receipt's recognised text. */
export function readReceipt(
  boxes: readonly TextBox[],
  locale: string,
  today: Day,
  currency?: string,
): ReceiptReading {
  const region = /-([A-Z]{2})\b/.exec(locale)?.[1] ?? '';
  const rows = rowsOf(boxes.slice(0, MOST_BOXES));
  const total = totalAmong(figuresIn(rows, placesOf(currency ?? currencyOfRegion(region))));
  return {
    amount: total === null ? null : toDecimal(total),
    direction: 'out',
    date: dateIn(rows, region, today),
  };
}
