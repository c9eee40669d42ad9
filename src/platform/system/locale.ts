import { getLocales } from 'expo-localization';

/** The device's language and region. A browser names no currency. */
export function deviceLocale() {
  const { languageTag, regionCode, currencyCode, decimalSeparator, digitGroupingSeparator } = getLocales()[0];
  return {
    tag: languageTag,
    region: regionCode,
    currency: currencyCode,
    decimal: decimalSeparator,
    group: digitGroupingSeparator,
  };
}
