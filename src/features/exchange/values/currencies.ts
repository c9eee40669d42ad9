import { CURRENCY_NAMES } from '@/ledger/currency-names';

import { keyword, keywords } from './words';

/** Signs and short names, by the currencies that they may stand for. */
const SIGNS = {
  'USD CAD AUD NZD MXN ARS CLP COP UYU SGD HKD TWD': '$ dollar dollars',
  'JPY CNY': '¥',
  'CNY TWD': '元',
  'SEK NOK DKK ISK': 'kr',
  'INR PKR LKR NPR': 'Rs',
  USD: 'US$ U$S',
  CAD: 'CA$',
  AUD: 'A$ AU$',
  NZD: 'NZ$',
  MXN: 'MX$',
  SGD: 'S$',
  HKD: 'HK$',
  TWD: 'NT$ NTD',
  BRL: 'R$ reais',
  EUR: '€ euros',
  GBP: '£',
  INR: '₹',
  JPY: '円 yen',
  CNY: 'RMB 人民币',
  KRW: '₩ 원',
  RUB: '₽ руб',
  UAH: '₴ грн',
  KZT: '₸',
  PLN: 'zł',
  CZK: 'Kč',
  HUF: 'Ft',
  RON: 'lei',
  TRY: '₺ TL',
  ILS: '₪',
  IDR: 'Rp',
  MYR: 'RM',
  PHP: '₱',
  THB: '฿ บาท',
  VND: '₫ VNĐ',
  NGN: '₦',
  BDT: '৳',
  KES: 'Ksh',
  BTC: '₿ BTC',
};

const MEANINGS = new Map<string, string[]>([
  ...[...CURRENCY_NAMES].flatMap(([code, name]) =>
    [code, name].map((word) => [keyword(word), [code]] as [string, string[]]),
  ),
  ...Object.entries(SIGNS).flatMap(([codes, signs]) =>
    keywords(signs).map((sign) => [sign, codes.split(' ')] as [string, string[]]),
  ),
]);

/** The currencies that a code, name or sign may mean: one for "€", many for "$", none for other text. */
export const currenciesFor = (unit: string): string[] => MEANINGS.get(keyword(unit)) ?? [];

/** The unit in a heading such as "Amount (EUR)" or "Betrag in €". */
export const unitInHeading = (heading: string): string =>
  heading.split(/[\s()（）[\],_]+/).findLast((word) => currenciesFor(word).length > 0) ?? '';
