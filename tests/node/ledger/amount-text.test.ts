import * as fc from 'fast-check';

import { currencyOfRegion, placesOf } from '@/ledger/currency';
import { ONE, toDecimal, toMoney } from '@/ledger/money';
import { formatCompact, formatMoney, formatPercent } from '@/ledger/money-format';
import { numberStyleOf } from '@/ledger/number-style';
import { editableAmount, readTypedAmount } from '@/ledger/typed-amount';

const read = (locale: string, currency: string, text: string, balance = false) =>
  readTypedAmount(text, numberStyleOf(locale), { currency, balance });
const english = numberStyleOf('en-US');

describe('typed amounts', () => {
  test.each([
    ['de-DE', 'EUR', '1.204,70', '1204.7'],
    ['de-DE', 'EUR', '9,876.54', '9876.54'],
    ['de-DE', 'BTC', '0.025', '0.025'],
    ['en-GB', 'GBP', '£ 3,20', '3.2'],
    ['en-GB', 'GBP', 'gbp 61,000', '61000'],
    ['en-US', 'JPY', '650.00', '650'],
    ['en-US', '1INCH', '31 1inch', '31'],
    ['pt-BR', 'BRL', 'R$ 2.500,00', '2500'],
    ['sv-SE', 'SEK', '12 345,5 kr', '12345.5'],
    ['de-CH', 'CHF', "7'000'000", '7000000'],
    ['hi-IN', 'INR', '१२,३४,५६७', '1234567'],
    ['th-TH', 'THB', '๙๐.๕', '90.5'],
    ['ar-KW', 'KWD', '\u200f٢٬٥٠٠٫١٢٥', '2500.125'],
    ['en-PK', 'PKR', 'Rs.50', '50'],
    ['en-US', 'INR', 'Rs. 500', '500'],
    ['en-IN', 'INR', '₹.1,500/-', '1500'],
    ['en-IN', 'INR', '500 rupees only', '500'],
    ['en-KE', 'KES', 'Ksh.200/=', '200'],
    ['ja-JP', 'JPY', '1000円', '1000'],
    ['ja-JP', 'JPY', '￥1,000－', '1000'],
    ['ko-KR', 'KRW', '5,000원', '5000'],
    ['zh-CN', 'CNY', '88.5元', '88.5'],
    ['de-DE', 'EUR', '12,- €', '12'],
    ['de-CH', 'CHF', 'Fr. 12.–', '12'],
    ['sv-SE', 'SEK', '99:-', '99'],
    ['sv-SE', 'SEK', '12:50 kr', '12.5'],
    ['da-DK', 'DKK', 'kr.1.200,-', '1200'],
    ['fr-FR', 'EUR', '12€50', '12.5'],
    ['es-PE', 'PEN', 'S/.50', '50'],
    ['ru-RU', 'RUB', '1 500 руб.', '1500'],
    ['id-ID', 'IDR', 'Rp.25.000,-', '25000'],
    ['vi-VN', 'VND', '50.000đ', '50000'],
    ['en-US', 'USD', '$.50', '0.5'],
  ])('%s %s reads %s as %s', (locale, currency, text, amount) => {
    expect(read(locale, currency, text)).toEqual({ amount });
  });

  test.each([
    ['en-US', 'USD', '  ', /Enter an amount/],
    ['en-US', 'USD', '0.00', /above zero/],
    ['en-US', 'USD', '-3', /above zero/],
    ['en-US', 'USD', '3.14159', /2 decimal places/],
    ['de-DE', 'EUR', '2,500', /2 decimal places/],
    ['en-US', 'JPY', '7.5', /no decimal places/],
    ['en-US', 'KWD', '2,500', /thousands or decimals/],
    ['fr-FR', 'EUR', '2.500', /thousands or decimals/],
    ['en-US', 'USD', '12 50', /separators/],
    ['en-US', 'USD', '12,34.5', /separators/],
    ['en-US', 'USD', '40 EUR', /only digits/],
    ['en-US', 'USD', '4+4', /only digits/],
    ['en-US', 'USD', '9'.repeat(16), /15 digits/],
    ['en-IN', 'INR', '1,50000', /separators/],
    ['ja-JP', 'JPY', '10,0000', /separators/],
    ['ja-JP', 'JPY', '10,00', /separators/],
    ['en-US', 'USD', '1,0000', /separators/],
    ['en-US', 'USD', '1234,000', /separators/],
    ['de-DE', 'BTC', '1.50000', /separators/],
    ['en-US', 'USD', '€50', /only digits/],
    ['ja-JP', 'JPY', '1万円', /only digits/],
    ['en-US', 'USD', '.500.', /separators/],
    ['de-DE', 'EUR', '1e300', /separators|only digits/],
  ])('%s %s refuses %s by its cause', (locale, currency, text, cause) => {
    expect(read(locale, currency, text)).toEqual({ amount: null, error: expect.stringMatching(cause) });
  });

  test.each([
    ['en-US', 'USD', '65,500', '65500'],
    ['de-DE', 'EUR', '60.500', '60500'],
    ['en-IN', 'INR', '7,250', '7250'],
    ['en-US', 'USD', '1.085', '1.085'],
    ['de-DE', 'EUR', '1,085', '1.085'],
  ])('%s reads a rate in %s of %s as %s', (locale, currency, text, amount) => {
    expect(readTypedAmount(text, numberStyleOf(locale), { currency, places: 18 })).toEqual({ amount });
  });

  test('a balance may be zero or negative', () => {
    expect(['0', '−$12.50', '$-3'].map((text) => read('en-US', 'USD', text, true).amount)).toEqual([
      '0',
      '-12.5',
      '-3',
    ]);
  });

  test('what a field shows reads back unchanged, and what a screen shows is never misread', () => {
    const locales = [
      'en-US',
      'de-DE',
      'fr-FR',
      'de-CH',
      'en-IN',
      'ar-EG',
      'fa-IR',
      'ja-JP',
      'es-ES',
      'he-IL',
    ];
    const styles = fc.constantFrom(...locales.map(numberStyleOf));
    const currencies = fc.constantFrom('USD', 'EUR', 'JPY', 'KWD', 'BTC', 'ETH');
    const digits = fc
      .integer({ min: 1, max: 15 })
      .chain((length) => fc.bigInt(1n - 10n ** BigInt(length), 10n ** BigInt(length) - 1n));
    fc.assert(
      fc.property(styles, currencies, digits, (style, currency, units) => {
        const value = (units * ONE) / 10n ** BigInt(placesOf(currency));
        const back = (text: string) => readTypedAmount(text, style, { currency, balance: true }).amount;
        expect(back(editableAmount(toDecimal(value), currency, style))).toBe(toDecimal(value));
        expect([toDecimal(value), null]).toContain(back(formatMoney(value, currency, style)));
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('shown amounts', () => {
  test.each([
    ['en-US', 'USD', '999999999999999.995', '$1,000,000,000,000,000.00'],
    ['en-US', 'USD', '-0.004', '$0.00'],
    ['en-US', 'JPY', '7750', '¥7,750'],
    ['de-DE', 'EUR', '-1204.7', '−1.204,70 €'],
    ['en-IN', 'INR', '12345678', '₹1,23,45,678.00'],
    ['en-US', 'ETH', '11.999999999999999999', '≈12 ETH'],
    ['en-US', 'BTC', '0.5', '0.5 BTC'],
  ])('%s shows %s %s as %s', (locale, currency, value, text) => {
    expect(formatMoney(toMoney(value), currency, numberStyleOf(locale)).replace(/\s/g, ' ')).toBe(text);
  });

  test('axis labels and percentages round exactly', () => {
    const labels = ['0', '0.001234', '12.34', '999.6', '-25400', '999999', '3100000000'];
    expect(labels.map((value) => formatCompact(toMoney(value), english))).toEqual([
      '0',
      '0.00123',
      '12.3',
      '1K',
      '−25.4K',
      '1M',
      '3.1B',
    ]);
    expect([formatPercent(2n, 3n, english), formatPercent(1n, -8n, english, true)]).toEqual([
      '66.7%',
      '+12.5%',
    ]);
  });
});

test('a region suggests its currency', () => {
  expect(['DE', 'JP', 'SN', 'EC', 'CH', '419', null].map(currencyOfRegion).join()).toBe(
    'EUR,JPY,XOF,USD,CHF,USD,USD',
  );
});
