import { CODE_LENGTH } from '@/vault/keys/code-slots';

import {
  type Fraction,
  isDefined,
  negated,
  parseFraction,
  product,
  quotient,
  SIGNIFICANT_DIGITS,
  sum,
} from './fraction';

type Operator = '+' | '−' | '×' | '÷';
type Digit = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';
export type CalculatorKey = Digit | Operator | '.' | '=' | '%' | '±' | 'AC' | '⌫';

/** A number and the operator after it. The last of a finished calculation has "=". */
type Term = { value: Fraction; operator: Operator | '=' };

export type Calculation = {
  terms: readonly Term[];
  /** The keys of the number being typed, leading zeros and all, or a number that was worked out. */
  operand: string | Fraction;
  /** What "=" has just worked out. */
  solved?: readonly Term[];
};

export const CLEARED: Calculation = { terms: [], operand: '' };

const valueOf = (operand: Calculation['operand']) =>
  typeof operand === 'string' ? parseFraction(operand) : operand;

/** Multiplies and divides before it adds. The last term's operator is ignored. */
function evaluate(terms: readonly Term[]): Fraction {
  let [settled, run] = [parseFraction('0'), parseFraction('0')];
  let before: Term['operator'] = '+';
  for (const { value, operator } of terms) {
    if (before === '×') run = product(run, value);
    else if (before === '÷') run = quotient(run, value);
    else [settled, run] = [sum(settled, run), before === '−' ? negated(value) : value];
    before = operator;
  }
  return sum(settled, run);
}

/** Takes back an operator that nothing follows yet. */
function withoutOpenOperator({ terms, operand }: Calculation): Calculation {
  const last = terms.at(-1);
  return last && operand === '' ? { terms: terms.slice(0, -1), operand: last.value } : { terms, operand };
}

function endedWith(calculation: Calculation, operator: Term['operator']): Term[] {
  const { terms, operand } = withoutOpenOperator(calculation);
  return [...terms, { value: valueOf(operand), operator }];
}

/** After + or − it is a share of what came before, so 200 + 10% is 220. */
function percent({ terms, operand }: Calculation): Calculation {
  const share = quotient(valueOf(operand), parseFraction('100'));
  const operator = terms.at(-1)?.operator;
  return { terms, operand: operator === '+' || operator === '−' ? product(evaluate(terms), share) : share };
}

function append(typed: string, key: Digit | '.') {
  if (key === '.') return typed.includes('.') ? typed : `${typed}.`;
  return typed.replace(/^-?0*|\./g, '').length < SIGNIFICANT_DIGITS ? typed + key : typed;
}

export function pressKey(calculation: Calculation, key: CalculatorKey): Calculation {
  const { terms, operand } = calculation;
  if (!isDefined(valueOf(operand))) return pressKey(CLEARED, key);
  const typed = typeof operand === 'string' ? operand : '';
  switch (key) {
    case 'AC':
      return CLEARED;
    case '⌫':
      return operand === '' ? withoutOpenOperator(calculation) : { terms, operand: typed.slice(0, -1) };
    case '±':
      if (typeof operand !== 'string') return { terms, operand: negated(operand) };
      return { terms, operand: typed.startsWith('-') ? typed.slice(1) : `-${typed}` };
    case '%':
      return percent(withoutOpenOperator(calculation));
    case '=': {
      const solved = endedWith(calculation, '=');
      return { terms: [], operand: evaluate(solved), solved: solved.length > 1 ? solved : undefined };
    }
    case '−':
    case '+':
    case '×':
    case '÷': {
      const startsFactor = operand === '' && ['×', '÷'].includes(terms.at(-1)?.operator ?? '');
      if (key === '−' && startsFactor) return { terms, operand: '-' };
      return { terms: endedWith({ terms, operand: operand === '-' ? '' : operand }, key), operand: '' };
    }
    default:
      return { terms, operand: append(typed, key) };
  }
}

/** The code that "=" would try: six digits typed alone. */
export function codeIn({ terms, operand }: Calculation): string | null {
  const alone = terms.length === 0 && typeof operand === 'string';
  return alone && operand.length === CODE_LENGTH && /^\d+$/.test(operand) ? operand : null;
}
