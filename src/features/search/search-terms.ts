import type { SearchTerm } from '@/database/search-term';
import type { Catalog } from '@/ledger/catalog';
import { MAX_PLACES } from '@/ledger/money';
import type { NumberStyle } from '@/ledger/number-style';
import { foldText } from '@/ledger/text-match';
import { readTypedAmount } from '@/ledger/typed-amount';

const MOST_WORDS = 12;
const MATCHES_NOTHING: SearchTerm = {};

export const hasDigit = (text: string): boolean => /\p{N}/u.test(text + foldText(text));

/** Every word must match. While numbers are hidden digits find nothing, or trying them would reveal amounts. */
export function searchTerms(
  typed: string,
  catalog: Catalog,
  style: NumberStyle,
  hidden: boolean,
): SearchTerm[] {
  if (hidden && hasDigit(typed)) return [MATCHES_NOTHING];
  const amountOf = (text: string) =>
    readTypedAmount(text, style, {
      currency: catalog.baseCurrency,
      places: MAX_PLACES,
      balance: true,
    }).amount?.replace('-', '');
  const folded = foldText(typed);
  const words = amountOf(typed) ? [folded] : folded.split(' ').filter(Boolean).slice(0, MOST_WORDS);
  return words.map((text) => {
    const named = (records: ReadonlyMap<string, { id: string; name: string }>) =>
      [...records.values()].filter(({ name }) => foldText(name).includes(text)).map(({ id }) => id);
    return {
      text,
      amount: amountOf(words.length > 1 ? text : typed),
      walletIds: named(catalog.wallets),
      categoryIds: named(catalog.categories),
      personIds: named(catalog.people),
    };
  });
}
