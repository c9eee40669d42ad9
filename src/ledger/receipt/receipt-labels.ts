import { CURRENCY_MARK } from './receipt-currency';

/** What the words beside a figure say that it is. */
export type Role =
  | 'payable'
  | 'total'
  | 'refund'
  | 'subtotal'
  | 'tax'
  | 'extra'
  | 'discount'
  | 'rounding'
  | 'card'
  | 'cash'
  | 'change'
  | 'count'
  | 'aside'
  | 'item';

/** The roles that claim to be the receipt's amount. */
export const TOTALS: readonly Role[] = ['payable', 'total', 'refund'];

const anyOf = (words: string) => new RegExp(words.trim().split(/\s+/).join('|'));

// Recognisers drop and add spaces, so a rule is tried on each word and on all of them run together: ^ and $
// are a word's edges. The first rule that fits wins.
const RULES: [Role, RegExp][] = [
  [
    'change',
    anyOf(`(?<!ex)change cambio vuelto ruckgeld zuruck rendu monnaie retourd?argent ^reste?o?$ reszta wisselgeld terug
      troco ^baki kembali vaxel tillbaka tilbage takaisin vraceno povrat visszajaro paraustu tienthua sukli
      сдача решта ρεστα الباقي ทอน 釣 おつり 找零 找续 거스름`),
  ],
  [
    'aside',
    anyOf(`sav(ing|ed) gespart ahorr points puntos punkte suggest perperson perguest comensal cashback deposit tributos spent todate
      no[nt]?refund refund(s|able|polic|with)
      (remaining|card|new|previous|opening|closing|account|available)bal ポイント 対象 残高 积分 포인트`),
  ],
  ['tax', anyOf('includes includedin')],
  [
    'subtotal',
    anyOf(`su[bh]to?t ^s.{1,2}total btotal soustot zwischensumme excl before (total|montant|prix)ht netto$ imponibile baseimp
      (goods|items?|merchandise)total delsumma mezisoucet aratoplam подытог 小計 小计 소계 과세 공급가`),
  ],
  ['refund', anyOf('refund erstattung rembours reembolso rimborso возврат 返金 退款 환불')],
  ['payable', anyOf('(tot|amount|amt).*(after|rounded) round(ed|ing|up)(tot|amount) (due|payable).*inc')],
  ['total', anyOf('(total|amount|amt|sales).*(incl|inc[gvt]|with) (summe|gesamt|total).*inkl')],
  [
    'discount',
    anyOf(`disc coupon promo voucher ^rabat nachlass remise descuento dto$ sconto korting desconto diskon popust
      sleva indirim скидка 値引 割引 优惠 折扣 할인`),
  ],
  [
    'count',
    anyOf(
      'qty qtde? quantit ite[mn](s|count|ssold)?$ artic artikel pieces gallons litres liters 点数 数量 수량',
    ),
  ],
  ['rounding', anyOf('(?<!g)round rnd adj arrondi redondeo arrotond afronding rundung avrund pembulatan')],
  [
    'tax',
    anyOf(`tax(?!i) [ghps]st ^vat vat$ tva mwst steuer ^(total|di?cui)?(iva|ust) btw moms cuota impuesto
      ^(suma|top)?(pdv|ptu|dph|kdv|alv|mva|afa|ppn|igv)$ ндс пдв φπα ضريبة 消費税 内税 外税 税額 税额 부가세`),
  ],
  ['extra', anyOf('servic[eio] svc ^tip gratuity trinkgeld pourboire propina deliveryfee shipping')],
  [
    'cash',
    anyOf(`cash($|tend|pa[iy]|rec|am|tot|sale) tender accepted received ^bar(geld|zahlung)?(eur)?$ gegeben especes efectivo entregado contant
      dinheiro numerar tunai kontant kateinen gotovina gotowka hotovost keszpenz nakit tienmat наличны готівка
      μετρητα نقد เงินสด 預 現金 现金 实收 현금 받은`),
  ],
  [
    'payable',
    anyOf(`grandto?t ^gtotal finaltot nett?(total|amount|amt|payable) (total|amount|amt|bal|balance)due payable topay
      ttc apayer apagar zuzahlen zahlbetrag endsumme endbetrag rechnungsbetrag tebetalen dapagare complessivo attbetala
      dozaplaty kuhrade fizetendo zaplatiti zaplacilo коплате досплати πληρωτεο 应付 应收 实付 결제금액 받을금액`),
  ],
  [
    'card',
    anyOf(`visa master(c|$) ^mc$ amex debit credit card($|pay|tend|sale|am|tot) karte ^carte ^cb tarjeta ^cartao?$ ^kart[ay]?$
      kartica ^kortt?i?$ ^pin(nen)?$ ^(upi|pix)$ bancomat maestro eftpos contactless paid payment paiement pagamento
      картои クレジット 카드`),
  ],
  [
    'total',
    anyOf(`tota ^.?otal$ ^tot$ ^to?tl summe gesamt betrag ^saldo$ ^somme$ montant import[eo]$ amount ^amt ^bal(ance)?$ ^due$
      (fuel|gas)sale jumlah ^suma$ razem ^summa$ ^sum$ ^ialt$ yhteensa ukupno skupaj celkem ^spolu$ osszesen toplam
      tong(cong|tien) итог всего ^сума$ συνολο جمالي المجموع סהכ รวม कुल 合計 合计 总计 總計 会計 합계 총액`),
  ],
];

const MARKS = new RegExp(CURRENCY_MARK, 'g');

/** A label's words. There are none when it holds nothing but signs and currency codes. */
export const wordsIn = (label: string): string[] => label.replace(MARKS, ' ').match(/[\p{L}\p{M}]+/gu) ?? [];

export function roleOf(words: readonly string[]): Role {
  const spellings = [words.join(''), ...words];
  return RULES.find(([, rule]) => spellings.some((spelling) => rule.test(spelling)))?.[0] ?? 'item';
}

/** Under this heading, "total" means the total of a tax table. */
export const opensTaxTable = (words: readonly string[]): boolean =>
  /(gst|vat|tax|tva|iva|mwst|btw)(summary|analysis|breakdown|code|rate)|netto.*brutto|steuersatz/.test(
    words.join(''),
  );
