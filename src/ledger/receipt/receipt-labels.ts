/** What the words before a figure say that it is. */
export type Role =
  | 'payable'
  | 'total'
  | 'subtotal'
  | 'tax'
  | 'extra'
  | 'rounding'
  | 'card'
  | 'cash'
  | 'change'
  | 'count'
  | 'aside'
  | 'item';

const anyOf = (words: string) => new RegExp(words.trim().split(/\s+/).join('|'));

// Recognisers drop and add spaces, so labels are matched as bare letters. The first rule that fits wins.
const RULES: [Role, RegExp][] = [
  [
    'change',
    anyOf('(?<!ex)change cambio ruckgeld zuruck rendu monnaie resto wisselgeld terug troco baki kembali'),
  ],
  [
    'aside',
    anyOf(`sav(ing|ed) points suggest perperson perguest comensal cashback deposit
      (remaining|card|new|previous|opening|account)bal`),
  ],
  ['tax', anyOf('includes includedin')],
  [
    'subtotal',
    anyOf('su[bh]to?t soustot zwischensumme excl before (total|montant)ht netto$ imponibile baseimp'),
  ],
  ['payable', anyOf('(tot|amount|amt).*(after|rounded) roundedtot roundingtot (due|payable).*inc')],
  ['total', anyOf('(total|amount|amt|sales).*(incl|inc[gvt]|with)')],
  ['aside', anyOf('disc coupon promo voucher rabatt remise descuento sconto korting desconto')],
  ['count', anyOf('qty quantit item(s|count|ssold)?$ artic artikel pieces')],
  ['rounding', anyOf('round rnd adj arrondi redondeo arrotond afronding')],
  ['tax', anyOf('tax(?!i) [ghps]st vat tva mwst ^(total|di?cui)?(iva|ust) btw moms cuota')],
  ['extra', anyOf('service svc ^tip gratuity trinkgeld pourboire propina deliveryfee')],
  [
    'cash',
    anyOf('cash(?!ier) tender ^bar(geld)?(eur)?$ gegeben especes efectivo entregado contant dinheiro tunai'),
  ],
  [
    'payable',
    anyOf(`grandto?t ^gtotal finaltot nett?(total|amount|amt|payable) totaldue amountdue amtdue balancedue
      payable topay ttc apayer apagar zuzahlen endsumme endbetrag rechnungsbetrag tebetalen dapagare complessivo attbetala`),
  ],
  [
    'card',
    anyOf(`visa master amex debit credit card(?!s) karte carte ^cb tarjeta carta ^pin bancomat maestro eftpos
      contactless paid payment paiement pagamento`),
  ],
  [
    'total',
    anyOf(
      'tota ^tot$ ^to?tl summe gesamt betrag montant importe amount ^amt ^bal(ance)?$ ^due jumlah suma razem summa toplam 合計 合计 합계 итог',
    ),
  ],
];

const CURRENCY_WORD = /\b(rm|myr|usd|eur|euros?|gbp|chf|cad|aud|sgd|inr|rs|rp|kr|aed)\b/g;

/** A label as bare letters. Empty when there is nothing but signs and currency codes. */
export const lettersOf = (label: string): string =>
  label
    .replace(CURRENCY_WORD, '')
    .replace(/[^a-z\u0400-\u04ff\u1100-\u11ff\u3040-\u9fff]/g, '')
    .normalize('NFC');

export const roleOf = (letters: string): Role =>
  RULES.find(([, words]) => words.test(letters))?.[0] ?? 'item';

/** Under this heading, "total" means the total of a tax table. */
export const opensTaxTable = (letters: string): boolean =>
  /(gst|vat|tax|tva|iva|mwst|btw)(summary|analysis|breakdown|code|rate)|netto.*brutto|steuersatz/.test(
    letters,
  );
