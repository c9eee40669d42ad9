const MARKS: [currency: string | null, marks: string][] = [
  ['EUR', '€ euros euro eur'],
  ['GBP', '£ gbp'],
  ['CHF', 'chf'],
  ['DKK', 'kr dkk nok'],
  ['SEK', 'sek'],
  ['PLN', 'zl pln'],
  ['CZK', 'kc czk'],
  ['HUF', 'ft huf'],
  ['BRL', 'r\\$'],
  ['INR', '₹ rs inr'],
  ['MYR', 'rm myr'],
  ['IDR', 'rp idr'],
  ['JPY', '¥ 円 jpy'],
  ['CNY', '元 rmb cny'],
  ['KRW', '₩ 원 krw'],
  ['VND', '₫ vnd'],
  ['AED', 'aed'],
  ['KWD', 'kwd kd'],
  ['BHD', 'bhd bd'],
  ['OMR', 'omr'],
  ['JOD', 'jod jd'],
  ['TND', 'tnd dt'],
  ['LYD', 'lyd'],
  // Dollars are spent in too many countries to tell one.
  [null, '\\$ usd cad aud sgd'],
];

const anyMark = (marks: string) =>
  `(?:${marks
    .split(' ')
    .map((mark) => (/^[a-z]/.test(mark) ? `(?<![a-z])${mark}(?![a-z])` : mark))
    .join('|')})`;

/** The source of a pattern for any currency's sign or code. */
export const CURRENCY_MARK = anyMark(MARKS.map(([, marks]) => marks).join(' '));

/** The currency that is printed beside the most prices. */
export function currencyIn(rows: readonly string[]): string | null {
  const [best] = MARKS.map(([currency, marks]) => {
    const mark = anyMark(marks);
    const beside = new RegExp(`${mark}[\\s.:]*(\\d+[.,]\\d\\d|\\d{3}$)|\\d[\\d.,]\\d\\d?\\s?${mark}$`);
    return { currency, rows: rows.filter((row) => beside.test(row)).length };
  }).sort((one, other) => other.rows - one.rows);
  return best?.rows ? best.currency : null;
}
