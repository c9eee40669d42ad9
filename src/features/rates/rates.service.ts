import type { Month } from '@/ledger/calendar';
import type { Catalog } from '@/ledger/catalog';
import { currencySchema, removal, type Rate } from '@/ledger/records';
import { Refusal } from '@/ledger/refusal';
import type { OpenVault } from '@/vault/open-vault';

export type RateInput = { currency: string; month: Month; rate: string };

const recordsFor = ({ rates, baseCurrency }: Catalog, { currency, month }: Omit<RateInput, 'rate'>) =>
  rates.filter((rate) => rate.base === baseCurrency && rate.currency === currency && rate.month === month);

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

/** Applies from its month on, and replaces any rate for that same month. */
export const setRate = (vault: OpenVault, input: RateInput) =>
  vault.write(({ catalog }) => {
    const currency = currencySchema.parse(input.currency);
    if (currency === catalog.baseCurrency) throw new Refusal('The base currency needs no rate.');
    const [replaced, ...twins] = recordsFor(catalog, { ...input, currency });
    const id = replaced?.id ?? vault.newId();
    return [{ record: 'rate', id, base: catalog.baseCurrency, ...input, currency }, ...twins.map(removal)];
  });

export const deleteRate = (vault: OpenVault, rate: Rate) =>
  vault.write(({ catalog }) => recordsFor(catalog, rate).map(removal));

/** The rates for the former base currency are kept, and count again if it returns. */
export const setBaseCurrency = (vault: OpenVault, baseCurrency: string) =>
  vault.write(({ catalog }) => [
    { record: 'profile', id: catalog.profile?.id ?? vault.newId(), baseCurrency },
  ]);
