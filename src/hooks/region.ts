import { currencyOfRegion, isIsoCurrency } from '@/ledger/currency';
import { numberStyleOf, type NumberStyle } from '@/ledger/number-style';
import { deviceLocale } from '@/platform/locale';

let cached: { key: string; style: NumberStyle } | undefined;

/** How this device writes numbers. Marks chosen in the system's settings outrank the language's. */
export function deviceNumberStyle(): NumberStyle {
  const { tag, decimal, group } = deviceLocale();
  const key = [tag, decimal, group].join();
  if (cached?.key !== key) {
    const style = numberStyleOf(tag);
    const chosen =
      (decimal === '.' || decimal === ',') && decimal !== style.decimal && group && group !== decimal;
    cached = { key, style: chosen ? { ...style, decimal, group } : style };
  }
  return cached.style;
}

/** The base currency to suggest on this device. */
export function suggestedCurrency(): string {
  const { currency, region } = deviceLocale();
  return currency && isIsoCurrency(currency) ? currency : currencyOfRegion(region);
}
