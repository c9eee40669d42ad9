import { CURRENCY_NAMES } from '@/ledger/currency-names';
import { currencyWords } from '@/ledger/currency-words';

import { groupBy } from './tally';
import { keyword } from './words';

/** Signs that stand for one currency unless the owner says otherwise. */
const USUAL = {
  '£': 'GBP',
  '₽': 'RUB',
  руб: 'RUB',
  rmb: 'CNY',
  a$: 'AUD',
  s$: 'SGD',
  nt$: 'TWD',
  '₿': 'BTC',
  btc: 'BTC',
};

/** In a file, a lone letter beside a number is more often a reference than a currency. */
const spellingsOf = (code: string, name: string) =>
  [...new Set([code, name, `${code.slice(0, 2)}$`, ...currencyWords(code)].map(keyword))].filter(
    (word) => !/^[a-z]$/.test(word),
  );

const SPELLINGS = groupBy(
  [
    ...Object.entries(USUAL),
    ...[...CURRENCY_NAMES].flatMap(([code, name]) =>
      spellingsOf(code, name).flatMap((word): [string, string][] => (word in USUAL ? [] : [[word, code]])),
    ),
  ],
  ([word]) => word,
);

/** The currencies that a code, name or sign may mean: one for "€", many for "$", none for other text. */
export const currenciesFor = (unit: string): string[] =>
  SPELLINGS.get(keyword(unit))?.map(([, code]) => code) ?? [];

/** The unit in a heading such as "Kwota (zł)", "amount_eur" or "Betrag in €", but not in "Gasto real". */
export function unitInHeading(heading: string): string {
  const candidates = heading.match(/(?<=[(（[,_]\s?)[^()（）[\],_]+|\b[A-Z]{3}\b|\p{L}*\p{Sc}/gu) ?? [];
  return candidates.findLast((word) => currenciesFor(word).length > 0) ?? '';
}
