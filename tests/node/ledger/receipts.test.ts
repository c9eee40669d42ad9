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
  ['cash and change but no total', 'Twine 6.15 / Hooks 3.00 / Cash 20.00 / Change 10.85', '9.15'],
  ['a count between label and total', 'TOTAL 3 ITEMS 27.00 / CASH 30.00', '27'],
  ['a discount off the goods', 'Goods total 55.00 / Discount 5.00 / Total 50.00', '50'],
  ['a discount off a total', 'Valor total R$ 35,00 / Desconto 3,50 / Valor a pagar R$ 31,50', '31.5'],
  ['goods named like a tender', 'Cashews 14.00 / Cardamom 3.00 / Ground pepper 5.00 / Bal. due 22.00', '22'],
  ['goods named like a total', 'Total care paste 4.99 / Floss 2.00 / Total 6.99', '6.99'],
  ['the net sum printed last', 'Salat 11,90 / Saldo 11,90 / MwSt 1,90 / Netto 10,00', '11.9'],
  ['cash but no change', 'Flan 6,20 / Somme 6,20 / Espèces 10,00', '6.2'],
  ['unit prices', 'Kruh 2,00 2,00 / Sol 2,00 2,00 / Ulje 9,00 9,00 / Ukupno 13,00', '13'],
  [
    'yen, and a total tendered',
    '小計 ¥600 / 消費税 ¥60 / 合計 ¥660 / お預り合計 ¥1,000 / お釣り ¥340',
    '660',
  ],
  ['won', '김밥 4,500 / 라면 5,000 / 합계 9,500원 / 받은금액 10,000 / 거스름돈 500', '9500'],
  ['roubles', 'Хлеб =54.00 / Сыр =310.00 / ИТОГО =364.00 / НАЛИЧНЫМИ =500.00 / СДАЧА =136.00', '364'],
  [
    'Polish tax above the total',
    'Chleb 6,50 / Ser 12,00 / SUMA PTU 0,88 / SUMA PLN 18,50 / Gotówka 20,00',
    '18.5',
  ],
  ['thousands after a space', 'ÖSSZESEN 12 500 Ft', '12500'],
  ['spaced thousands before a point', 'Total CHF 1 299.50', '1299.5'],
  ['a dash for no cents', 'Totalt 125,-', '125'],
  ['an unknown language that adds up', 'Sabuni 3.10 / Mkate 2.45 / Chai 1.20 / Jumla 6.75', '6.75'],
  [
    'unknown words for cash and change',
    'Leib 2.10 / Piim 1.30 / Kokku 3.40 / Sularaha 5.00 / Tagasi 1.60',
    '3.4',
  ],
  ['the label after the figure', 'Tea 3.10 / Bun 2.00 / 5.10 TOTAL', '5.1'],
  ['a split payment', 'Total 30.00 / Visa 20.00 / Cash 10.00', '30'],
  ['change called a balance', 'Total 12.00 / Cash 50.00 / Balance 38.00', '12'],
  ['fuel', 'Pump 4 / Gallons 12.000 / Fuel sale $42.00', '42'],
  ['a space after the thousands', 'TOTAL $2, 450.75', '2450.75'],
  ['a one read as a letter', 'Dal 720.00 / Ghee 650.00 / Total Rsl,370.00', '1370'],
  ['a misread total that the card corrects', 'Subtotal 30.00 / Tax 2.70 / Total 32.10 / MC 32.70', '32.7'],
  ['a garbled total above the card', 'Subtotal 30.00 / Tax 2.70 / IOIRL 82.70 / Debit 32.70', '32.7'],
  ['a total that only the card disputes', 'Total 32.10 / Visa 32.70', null],
  ['a total that only the tax disputes', 'Subtotal 30.00 / Tax 2.70 / Total 82.70', null],
  ['a currency sign read as a digit', 'Dal 720.00 / Ghee 650.00 / Total 21,370.00', null],
  ['a scrap of the total', 'Oven 1,099.00 / Tax 90.00 / TOTAL 98', null],
  ['a total that lost its thousands', 'Oven 1,099.00 / Tax 90.00 / TOTAL $ 189.00', null],
  ['an illegible total after tax', 'Vase 40.00 / Subtotal 40.00 / Tax 3.20 / T#t@l ~~', null],
  ['an illegible total after a discount', 'Goods total 55.00 / Discount 5.00 / T#t@l ~~', null],
  ['a total that a discount follows', 'Valor total R$ 35,00 / Desconto 3,50 / V~lor ##', null],
  ['a discount before the card', 'Total 50.00 / Discount 5.00 / Visa 45.00', '45'],
  ['rand', 'Total R 1 299.50', '1299.5'],
  ['Arabic digits', 'الإجمالي ١٢٫٥٠', '12.5'],
  ['whole dollars', 'Total $45', '45'],
  ['a count for a total', 'Total 3', null],
  ['a card among the goods', 'Pen 1.00 / Birthday card 3.50', null],
  ['nothing but the cash', 'Twine 6.15 / Cash 20.00', null],
  ['prices that add up by chance', 'Tea 3.00 / Bun 3.00 / Pie 6.00', null],
  ['no sum at all', 'Thank you / Tel 555 0100 / Table 12 / 10.06.2026 12:30', null],
  ['a price list', 'Tea|3.10 / Coffee|3.60', null],
])('the amount, with %s', (_, receipt, amount) => {
  expect(read(receipt).amount).toBe(amount);
});

test.each([
  ['Total|12.500', 'ar-KW', undefined, '12.5'],
  ['Total|12.500', 'en-GB', 'BHD', '12.5'],
  ['Total|12.500', 'en-GB', 'BTC', '12500'],
  ['Juice 1.250 / Wrap 3.000 / Total KWD 4.250', 'en-GB', 'GBP', '4.25'],
  ['Water 0.250 / Wrap 3.000 / Total 3.250', 'en-GB', 'GBP', '3.25'],
  ['Total Rp 12.500', 'ar-KW', 'KWD', '12500'],
])('"%s" in %s, paid from a wallet in %s, is %s', (receipt, locale, currency, amount) => {
  expect(readReceipt(printed(receipt), locale, TODAY, currency).amount).toBe(amount);
});

test.each([
  ['TOTAL -14.00', 'in'],
  ['Total -$14.00', 'in'],
  ['Hemd 14,00- / Summe 14,00-', 'in'],
  ['Shirt -13.00 / Tax -1.00 / Total (14.00)', 'in'],
  ['Refund total 14.00', 'in'],
  ['Total - 14.00', 'out'],
  ['Total -----14.00', 'out'],
  ['Total 14.00 / Visa -14.00', 'out'],
  ['Total 14.00 / Cash 50.00 / Refund 36.00', 'out'],
  ['Total 14.00 / No refunds after 14 days', 'out'],
])('"%s" is 14 %s', (receipt, direction) => {
  expect(read(receipt)).toMatchObject({ amount: '14', direction });
});

test('digits that the recogniser doubts need more than their label', () => {
  const doubted = (receipt) =>
    readReceipt(
      printed(receipt).map((box) => ({ ...box, doubtful: true })),
      'en-US',
      TODAY,
    ).amount;
  expect(doubted('Total|13.42')).toBeNull();
  expect(doubted(GROCER)).toBe('13.42');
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
  ['en-US', 'Datum 04.03.2026 / Summe EUR 7,00', '2026-03-04'],
  ['en-US', '04/03/2026 / Total £7.00', '2026-03-04'],
  ['en-US', '2026-06-11 01:15', TODAY],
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
    expect((date ?? TODAY) <= TODAY).toBe(true);
  });
  fc.assert(holds, { seed: 7, numRuns: 500 });
});
