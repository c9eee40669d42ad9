import { CURRENCY_NAMES } from './currency-names';
import { MAX_PLACES } from './money';

const NO_PLACES = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_PLACES = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

/** Regions whose currency code does not start with the region's own. */
const SHARED_CURRENCIES = {
  EUR: 'AD AT AX BE BG CY DE EE ES FI FR GF GP GR HR IE IT LT LU LV MC ME MQ MT NL PT RE SI SK SM VA XK YT',
  USD: 'AS BQ EC FM GU MH MP PR PW SV TC TL VG VI',
  XAF: 'CF CG CM GA GQ TD',
  XOF: 'BF BJ CI GW ML NE SN TG',
  XCD: 'AG AI DM GD KN LC MS VC',
  XCG: 'CW SX',
  XPF: 'NC PF WF',
  AUD: 'KI NR TV',
  GBP: 'GG IM JE',
  DKK: 'FO GL',
  CHF: 'LI',
  ILS: 'PS',
};

/** False for a free ticker, such as a coin or a weight of gold. */
export const isIsoCurrency = (currency: string): boolean => CURRENCY_NAMES.has(currency.toUpperCase());

/** A coin may spell a currency's code, as MNT does. It is stored with this mark, so that the two share no places or rates. */
const TICKER_MARK = '*';

export const asTicker = (code: string): string => (isIsoCurrency(code) ? code + TICKER_MARK : code);

/** A currency or ticker as the owner wrote it. */
export const codeText = (currency: string): string =>
  currency.endsWith(TICKER_MARK) && isIsoCurrency(currency.slice(0, -1)) ? currency.slice(0, -1) : currency;

/** How many decimal places an amount may have. */
export function placesOf(currency: string): number {
  const code = currency.toUpperCase();
  if (!isIsoCurrency(code)) return code === 'BTC' ? 8 : MAX_PLACES;
  if (NO_PLACES.includes(code)) return 0;
  return THREE_PLACES.includes(code) ? 3 : 2;
}

export const placesLimit = (currency: string, places: number): string =>
  places === 0 ? `${currency} has no decimal places.` : `Use at most ${places} decimal places.`;

/** Why plain decimal text is too fine for the currency, if it is. */
export function placesProblem(decimal: string, currency: string, places = placesOf(currency)): string | null {
  const fraction = decimal.split('.')[1]?.replace(/0+$/, '') ?? '';
  return fraction.length > places ? placesLimit(currency, places) : null;
}

/** The currency to suggest in a two-letter region. */
export function currencyOfRegion(region: string | null): string {
  if (region?.length !== 2) return 'USD';
  const shared = Object.entries(SHARED_CURRENCIES).find(([, regions]) => regions.includes(region));
  return shared?.[0] ?? [...CURRENCY_NAMES.keys()].find((code) => code.startsWith(region)) ?? 'USD';
}
