/** Exact, so that 0.1 + 0.2 is 0.3 and 1 ÷ 3 × 3 is 1. The denominator is never negative, and zero after ÷ 0. */
export type Fraction = { numerator: bigint; denominator: bigint };

export const SIGNIFICANT_DIGITS = 12;
const SMALLEST_PLAIN_EXPONENT = -7;

const tenTo = (power: number) => 10n ** BigInt(power);

const fraction = (numerator: bigint, denominator: bigint): Fraction =>
  denominator < 0n ? { numerator: -numerator, denominator: -denominator } : { numerator, denominator };

/** Reads what the keys can make: an optional minus, digits and at most one point. */
export function parseFraction(typed: string): Fraction {
  const [, places = ''] = typed.split('.');
  const size = BigInt(`0${typed.replace(/\D/g, '')}`);
  return fraction(typed.startsWith('-') ? -size : size, tenTo(places.length));
}

export const negated = (a: Fraction) => fraction(-a.numerator, a.denominator);

export const sum = (a: Fraction, b: Fraction) =>
  fraction(a.numerator * b.denominator + b.numerator * a.denominator, a.denominator * b.denominator);

export const product = (a: Fraction, b: Fraction) =>
  fraction(a.numerator * b.numerator, a.denominator * b.denominator);

export const quotient = (a: Fraction, b: Fraction) => product(a, fraction(b.denominator, b.numerator));

export const isDefined = (a: Fraction) => a.denominator !== 0n;

/** The leading digits, rounded half up and without zeros at their end, and the power of ten of the first. */
function rounded(size: bigint, denominator: bigint) {
  const shift = SIGNIFICANT_DIGITS + String(denominator).length;
  const exact = String((size * tenTo(shift)) / denominator);
  const digits = String((BigInt(exact.slice(0, SIGNIFICANT_DIGITS + 1)) + 5n) / 10n);
  const carried = digits.length - SIGNIFICANT_DIGITS;
  return { digits: digits.replace(/0+$/, ''), exponent: exact.length - shift - 1 + carried };
}

function withPoint(digits: string, wholeDigits: number) {
  if (wholeDigits <= 0) return `0.${'0'.repeat(-wholeDigits)}${digits}`;
  if (wholeDigits >= digits.length) return digits.padEnd(wholeDigits, '0');
  return `${digits.slice(0, wholeDigits)}.${digits.slice(wholeDigits)}`;
}

/** As "-1234.5", or as "1.2e15" when that would not fit the display. */
export function fractionText({ numerator, denominator }: Fraction): string {
  if (numerator === 0n) return '0';
  if (numerator < 0n) return `-${fractionText({ numerator: -numerator, denominator })}`;
  const { digits, exponent } = rounded(numerator, denominator);
  const fits = exponent >= SMALLEST_PLAIN_EXPONENT && exponent < SIGNIFICANT_DIGITS;
  return fits ? withPoint(digits, exponent + 1) : `${withPoint(digits, 1)}e${exponent}`;
}
