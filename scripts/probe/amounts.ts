import { readFileSync } from 'node:fs';

import { numberStyleOf } from '@/ledger/number-style';
import { readTypedAmount } from '@/ledger/typed-amount';

/** Prints how the amount field reads each line's text. */
export function amounts(file: string): void {
  for (const line of readFileSync(file, 'utf8').split('\n').filter(Boolean)) {
    const { text, locale, currency } = JSON.parse(line) as Record<'text' | 'locale' | 'currency', string>;
    console.log(JSON.stringify(readTypedAmount(text, numberStyleOf(locale), { currency })));
  }
}
