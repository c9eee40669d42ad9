import { currencyOfRegion, isIsoCurrency } from '@/ledger/currency';
import { numberStyleOf, type NumberStyle } from '@/ledger/number-style';
import { deviceLocale } from '@/platform/system/locale';

let cached: NumberStyle | undefined;

/** Marks chosen in the system's settings outrank the language's. */
function readNumberStyle(): NumberStyle {
  const { tag, decimal, group } = deviceLocale();
  const style = numberStyleOf(tag);
  const chosen =
    (decimal === '.' || decimal === ',') && decimal !== style.decimal && group && group !== decimal;
  return chosen ? { ...style, decimal, group } : style;
}

/** How this device writes numbers. It is read once, because every amount on screen asks. */
export const deviceNumberStyle = (): NumberStyle => (cached ??= readNumberStyle());

/** The base currency to suggest on this device. */
export function suggestedCurrency(): string {
  const { currency, region } = deviceLocale();
  return currency && isIsoCurrency(currency) ? currency : currencyOfRegion(region);
}
