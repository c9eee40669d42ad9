import type { TextBox } from '@/platform/camera/text-reader-shared';

import type { Day } from '../calendar';
import { currencyOfRegion, placesOf } from '../currency';
import { magnitude, toDecimal } from '../money';
import { currencyIn } from './receipt-currency';
import { dateIn } from './receipt-date';
import { figuresIn } from './receipt-figures';
import { rowsOf } from './receipt-rows';
import { totalAmong } from './receipt-total';

/** Null where the receipt does not say. */
export type ReceiptReading = { amount: string | null; direction: 'in' | 'out'; date: Day | null };

// Pairing boxes is quadratic, and no receipt has this many; a page of a newspaper might.
const MOST_BOXES = 800;

/**
 * Finds the amount paid and the day among a receipt's recognised text. A currency that the receipt names says
 * more about how to read it than the wallet's currency or the device's locale.
 */
export function readReceipt(
  boxes: readonly TextBox[],
  locale: string,
  today: Day,
  walletCurrency?: string,
): ReceiptReading {
  const region = /-([A-Z]{2})\b/.exec(locale)?.[1] ?? '';
  const rows = rowsOf(boxes.slice(0, MOST_BOXES));
  const texts = rows.map(({ text }) => text);
  const named = currencyIn(texts);
  const total = totalAmong(figuresIn(rows, placesOf(named ?? walletCurrency ?? currencyOfRegion(region))));
  return {
    amount: total === null ? null : toDecimal(magnitude(total)),
    direction: total !== null && total < 0n ? 'in' : 'out',
    // A currency's code starts with its region's.
    date: dateIn(texts, named?.slice(0, 2) ?? region, today),
  };
}
