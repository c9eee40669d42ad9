import type { TextBox } from '@/platform/camera/text-reader-shared';

import type { Day } from '../calendar';
import { toDecimal } from '../money';
import { dateIn } from './receipt-date';
import { figuresIn } from './receipt-figures';
import { rowsOf } from './receipt-rows';
import { totalAmong } from './receipt-total';

/** Null where the receipt does not say. */
export type ReceiptReading = { amount: string | null; date: Day | null };

// Where 12.500 is twelve and a half, and not twelve thousand five hundred.
const THREE_PLACE_REGIONS = ['BH', 'JO', 'KW', 'LY', 'OM', 'TN'];
// Pairing boxes is quadratic, and no receipt has this many; a page of a newspaper might.
const MOST_BOXES = 800;

/** Finds the amount paid and the day among a receipt's recognised text. */
export function readReceipt(boxes: readonly TextBox[], locale: string, today: Day): ReceiptReading {
  const region = /-([A-Z]{2})\b/.exec(locale)?.[1] ?? '';
  const rows = rowsOf(boxes.slice(0, MOST_BOXES));
  const total = totalAmong(figuresIn(rows, THREE_PLACE_REGIONS.includes(region) ? 3 : 2));
  return { amount: total === null ? null : toDecimal(total), date: dateIn(rows, region, today) };
}
