import type { NumberStyle } from '@/ledger/number-style';

import type { Calculation } from './calculation';
import { fractionText, isDefined } from './fraction';

function numberText(operand: Calculation['operand'], { decimal, group, upperGroupSize }: NumberStyle) {
  if (typeof operand !== 'string' && !isDefined(operand)) return 'Error';
  const plain = typeof operand === 'string' ? operand : fractionText(operand);
  const [, sign = '', whole = '', rest = ''] = /^(-?)0*(\d*)(.*)$/.exec(plain) ?? [];
  const grouped = whole.replace(new RegExp(`\\B(?=(\\d{${upperGroupSize}})*\\d{3}$)`, 'g'), group);
  return `${sign}${grouped || '0'}${rest.replace('.', decimal)}`.replaceAll('-', '−');
}

/** The two lines of the display: the working so far, and the number in hand. */
export function displayOf({ terms, operand, solved = terms }: Calculation, style: NumberStyle) {
  const inHand = operand === '' ? (terms.at(-1)?.value ?? '') : operand;
  return {
    working: solved.map(({ value, operator }) => `${numberText(value, style)} ${operator}`).join(' '),
    number: numberText(inHand, style),
  };
}
