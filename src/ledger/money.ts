/**
 * An exact decimal, counted in units of 10⁻³⁶. Amounts and rates have at most 18 places each,
 * so their product is exact too. Add, subtract and compare with the ordinary operators.
 */
export type Money = bigint;

export const MAX_WHOLE_DIGITS = 15;
export const MAX_PLACES = 18;

const SCALE = 2 * MAX_PLACES;
export const ONE: Money = 10n ** BigInt(SCALE);
/** For components: the React Compiler passes over one that holds a bigint literal. */
export const ZERO: Money = 0n;

/** Reads plain decimal text, such as a record holds. Typed input goes through `readTypedAmount` first. */
export function toMoney(decimal: string): Money {
  const [whole = '', fraction = ''] = decimal.split('.');
  return BigInt(whole + fraction.padEnd(SCALE, '0'));
}

/** The shortest plain decimal text for the value, never with an exponent. */
export function toDecimal(value: Money): string {
  const digits = magnitude(value)
    .toString()
    .padStart(SCALE + 1, '0');
  const fraction = digits.slice(-SCALE).replace(/0+$/, '');
  return `${value < 0n ? '-' : ''}${digits.slice(0, -SCALE)}${fraction && `.${fraction}`}`;
}

export const magnitude = (value: Money): Money => (value < 0n ? -value : value);

export const convert = (amount: Money, rate: Money): Money => (rate === ONE ? amount : (amount * rate) / ONE);

export const sum = (values: readonly Money[]): Money => values.reduce((total, value) => total + value, 0n);

/** Rounds half away from zero. */
export function roundTo(value: Money, places: number): Money {
  const step = 10n ** BigInt(SCALE - places);
  const rounded = ((magnitude(value) + step / 2n) / step) * step;
  return value < 0n ? -rounded : rounded;
}

/** A float for drawing bars and lines; never for a figure. */
export const proportion = (part: Money, whole: Money): number =>
  whole === 0n ? 0 : Number(part) / Number(whole);

/** A quotient to ten significant digits, or as many of them as an amount can hold. */
export function quotient(dividend: Money, divisor: Money): Money {
  const exact = (dividend * ONE) / divisor;
  return roundTo(exact, Math.min(MAX_PLACES, SCALE + 10 - magnitude(exact).toString().length));
}
