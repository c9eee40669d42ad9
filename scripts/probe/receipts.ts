import { readFileSync } from 'node:fs';

import { dayAt } from '@/ledger/calendar';
import { readReceipt } from '@/ledger/receipt/receipt-reader';
import type { TextBox } from '@/platform/camera/text-reader-shared';

/** Prints the amount and date of each receipt in a file of JSON lines. */
export function receipts(file: string): void {
  const today = dayAt(Date.now());
  for (const line of readFileSync(file, 'utf8')
    .split('\n')
    .filter((text) => text.trim())) {
    const { lines, locale } = JSON.parse(line) as { lines: TextBox[]; locale: string };
    console.log(JSON.stringify(readReceipt(lines, locale, today)));
  }
}
