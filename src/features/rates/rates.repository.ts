import { firstPostingDay } from '@/database/postings';
import type { Reader } from '@/database/reader';
import { openingDays } from '@/database/sums';
import { earlierOf, FIRST_DAY, monthOf, shiftDay, type Month } from '@/ledger/calendar';
import { type Catalog, rateIn } from '@/ledger/catalog';
import { type Money, quotient, toDecimal } from '@/ledger/money';
import { rateSchema, type Rate } from '@/ledger/records';

export type RateInput = Pick<Rate, 'currency' | 'month' | 'rate'>;

/** Each currency that a wallet holds or a rate names, with its rates newest first. */
export function ratesByCurrency(catalog: Catalog): { currency: string; rates: Rate[] }[] {
  const { wallets, rates, baseCurrency } = catalog;
  const inForce = rates.filter(({ base }) => base === baseCurrency);
  return [...new Set([...wallets.values(), ...inForce].map(({ currency }) => currency))]
    .filter((currency) => currency !== baseCurrency)
    .sort()
    .map((currency) => {
      const own = inForce.filter((rate) => rate.currency === currency);
      return { currency, rates: [...new Map(own.map((rate) => [rate.month, rate])).values()].reverse() };
    });
}

/** The month from which the books hold this currency. What was always held counts from their start, or from last month. */
export async function firstHeldMonth(reader: Reader, currency: string): Promise<Month> {
  const { catalog, today } = reader;
  const first = [...(await openingDays(reader))]
    .filter(([id]) => catalog.wallets.get(id)?.currency === currency)
    .reduce((earliest, [, day]) => earlierOf(earliest, day), today);
  if (first !== FIRST_DAY) return monthOf(first);
  return monthOf(earlierOf((await firstPostingDay(reader, {})) ?? today, shiftDay(today, -1, 'month')));
}

/**
 * The rates that `base` would need, worked out month by month from those in force. Months that it has rates for
 * already are left alone. `worth` stands in for its own rate where none was entered.
 */
export function convertedRates(
  held: Catalog,
  base: string,
  worth?: { month: Month; rate: Money },
): RateInput[] {
  const catalog = worth ? { ...held, rateSteps: new Map(held.rateSteps).set(base, [worth]) } : held;
  const monthsOf = (currency: string) => (catalog.rateSteps.get(currency) ?? []).map(({ month }) => month);
  return [catalog.baseCurrency, ...catalog.rateSteps.keys()]
    .filter((currency) => currency !== base)
    .flatMap((currency) => {
      const entered = catalog.rates.findLast((rate) => rate.base === base && rate.currency === currency);
      return [...new Set([...monthsOf(currency), ...monthsOf(base)])]
        .filter((month) => month > (entered?.month ?? ''))
        .sort()
        .map((month) => {
          const [own, unit] = [rateIn(catalog, currency, month), rateIn(catalog, base, month)];
          return { currency, month, rate: own && unit ? toDecimal(quotient(own, unit)) : '' };
        })
        .filter(
          ({ rate }, at, all) =>
            rate !== (all[at - 1] ?? entered)?.rate && rateSchema.shape.rate.safeParse(rate).success,
        );
    });
}
