import * as fc from 'fast-check';

import { readReceipt } from '@/ledger/receipt/receipt-reader';
import type { TextBox } from '@/platform/camera/text-reader-shared';

const TODAY = '2026-06-10';

/** Lays out rows split at "/ ", with a box for each part between bars, the last one flush right. */
function printed(receipt: string, slope = 0): TextBox[] {
  return receipt.split(' / ').flatMap((row, down) =>
    row.split('|').map((text, across, parts) => {
      const width = text.length * 12;
      const x = across > 0 && across === parts.length - 1 ? 600 - width : across * 200;
      return { text, x, y: down * 30 + slope * (x + width / 2), width, height: 22 };
    }),
  );
}

const read = (receipt: string, locale = 'en-US') => readReceipt(printed(receipt), locale, TODAY);

const GROCER =
  'Oats|3.49 / Milk|2.19 / Pears|4.80 / Soap|1.95 / Subtotal|12.43 / Tax 8%|0.99 / Total|13.42 / Cash|20.00 / Change|6.58';

test.each([
  ['cash and change', GROCER, '13.42'],
  ['whole rows, as a browser reads them', 'Tea 2 x 1.50 3.00 / Bun 2.25 / TOTAL $5.25 / VISA $5.25', '5.25'],
  ['a tip', 'Amount|40.00 / Tip|6.00 / Total|46.00', '46'],
  ['suggested tips', 'Subtotal|50.00 / Tax|4.00 / Total|54.00 / Suggested tip 20%|10.80|Total 64.80', '54'],
  ['savings above the total', 'Total|8.10 / Debit|8.10 / Total savings|21.40 / Points total|1250', '8.1'],
  ['a coupon', 'Subtotal|30.00 / Coupon|-12.00 / Amount due|18.00', '18'],
  ['rounding for cash', 'Total|9.98 / Rounding|0.02 / Total|10.00', '10'],
  ['a tax table', 'Total|24.00 / VAT summary / Rate|Net|VAT / Total|20.00|4.00', '24'],
  ['tax named in the total', 'Total incl. VAT|24.00 / Total VAT|4.00', '24'],
  ['a count in the total', 'Pen|2.00 / Ink|10.50 / Total (2 items)|12.50', '12.5'],
  ['a gift card', 'Total|7.20 / Gift card|7.20 / Remaining balance|42.80', '7.2'],
  ['a figure under its label', 'Tea|3.10 / TOTAL / 3.10', '3.1'],
  ['misread letters', 'Tea|1O.5O / T0TAL|10.5O', '10.5'],
  ['German', 'Sofa|1.204,70 / SUMME EUR|1.204,70 / Bar|1.250,00 / Rückgeld|45,30', '1204.7'],
  ['French', 'Total HT|1 000,00 € / TVA 20%|200,00 € / Total TTC|1 200,00 €', '1200'],
  ['Swiss', "Total CHF|1'310.50", '1310.5'],
  ['lakh', 'Grand Total|Rs 1,25,000.00', '125000'],
  ['no decimals', 'Nasi|25.000 / Teh|8.000 / Total|33.000 / Tunai|50.000 / Kembali|17.000', '33000'],
  ['no sum at all', 'Thank you / Tel 555 0100 / Table 12 / 10.06.2026 12:30', null],
  ['a price list', 'Tea|3.10 / Coffee|3.60', null],
])('the amount, with %s', (_, receipt, amount) => {
  expect(read(receipt).amount).toBe(amount);
});

test('three decimals are a fraction where the currency has them', () => {
  expect(read('Total|12.500', 'ar-KW').amount).toBe('12.5');
});

test.each([-0.06, 0.04])('a picture tilted by %d and read column by column gives the same total', (slope) => {
  const boxes = printed(GROCER, slope).sort((one, other) => one.x - other.x);
  expect(readReceipt(boxes, 'en-US', TODAY).amount).toBe('13.42');
});

test.each([
  ['en-US', '03/04/2026', '2026-03-04'],
  ['en-GB', '03/04/26', '2026-04-03'],
  ['en-US', '25/04/2026', '2026-04-25'],
  ['en-GB', '05/09/2026', '2026-05-09'],
  ['ja-JP', '26/05/01', '2026-05-01'],
  ['de-DE', 'Datum 7.3.2026', '2026-03-07'],
  ['en-US', '2026-05-01T10:15', '2026-05-01'],
  ['en-US', 'May 1st, 2026', '2026-05-01'],
  ['fr-FR', '14 février 2026', '2026-02-14'],
  ['es-ES', '2 de enero de 2026', '2026-01-02'],
  ['en-US', '05/01/20268:17AM', '2026-05-01'],
  ['en-US', 'Return before 06/01/2026 / 05/02/2026 14:02', '2026-05-02'],
  ['en-US', 'Valid until 05/30/2026', null],
  ['en-GB', '30/02/2026', null],
  ['en-US', 'Order 20260501 / Tel 555-01-0199', null],
])('in %s, "%s" is dated %s', (locale, receipt, date) => {
  expect(read(receipt, locale).date).toBe(date);
});

test('any text gives a positive amount or none, and a past day or none', () => {
  const piece = fc.oneof(
    fc.constantFrom('Total', ' ', '|', ' / ', '.', ',', '-', '/', '%', 'May'),
    fc.nat().map(String),
    fc.nat(40).map(String),
    fc.string({ unit: 'grapheme', maxLength: 3 }),
  );
  const holds = fc.property(fc.array(piece, { maxLength: 40 }), (pieces) => {
    const { amount, date } = read(pieces.join(''));
    expect(amount ?? '1').toMatch(/^(?=.*[1-9])\d{1,15}(\.\d{1,3})?$/);
    expect((date ?? TODAY) <= '2026-06-11').toBe(true);
  });
  fc.assert(holds, { seed: 7, numRuns: 500 });
});
