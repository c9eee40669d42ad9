import type { Reader } from '@/database/reader';
import type { Month } from '@/ledger/calendar';
import type { Catalog } from '@/ledger/catalog';
import { toDecimal } from '@/ledger/money';
import { currencySchema, removal, type Draft, type Rate } from '@/ledger/records';
import { Refusal } from '@/ledger/refusal';
import type { OpenVault } from '@/vault/open-vault';

import { firstHeldMonth, type RateInput } from './rates.repository';

const recordsFor = ({ rates, baseCurrency }: Catalog, { currency, month }: Omit<RateInput, 'rate'>) =>
  rates.filter((rate) => rate.base === baseCurrency && rate.currency === currency && rate.month === month);

export function planRate({ catalog }: Reader, input: RateInput, newId: () => string): Draft[] {
  const [replaced, ...twins] = recordsFor(catalog, input);
  return [
    { record: 'rate', id: replaced?.id ?? newId(), base: catalog.baseCurrency, ...input },
    ...twins.map(removal),
  ];
}

/** Applies from its month until the next rate. The first reaches back to when its currency was first held. */
export const setRate = (vault: OpenVault, input: RateInput) =>
  vault.write(
    async (reader) => {
      const currency = currencySchema.parse(input.currency);
      if (currency === reader.catalog.baseCurrency) throw new Refusal('The base currency needs no rate.');
      const plan = (month: Month, rate: string) => planRate(reader, { currency, month, rate }, vault.newId);
      const held = await firstHeldMonth(reader, currency);
      const first = reader.catalog.rateSteps.get(currency)?.[0];
      if (held >= input.month) return plan(input.month, input.rate);
      if (!first) return plan(held, input.rate);
      // Earlier months leant on the rate that is being replaced, and keep it.
      const kept = first.month === input.month ? plan(held, toDecimal(first.rate)) : [];
      return [...kept, ...plan(input.month, input.rate)];
    },
    { undo: 'Rate saved' },
  );

/** Corrects a rate, for all the months that it governs. */
export const correctRate = (vault: OpenVault, { currency, month }: Rate, rate: string) =>
  vault.write((reader) => planRate(reader, { currency, month, rate }, vault.newId), { undo: 'Rate saved' });

export const deleteRate = (vault: OpenVault, rate: Rate) =>
  vault.write(({ catalog }) => recordsFor(catalog, rate).map(removal), { undo: 'Rate deleted' });

/** `rates` are `convertedRates`. Those for the former base currency are kept, and count again if it returns. */
export const setBaseCurrency = (vault: OpenVault, base: string, rates: readonly RateInput[] = []) =>
  vault.write(
    ({ catalog }) => [
      { record: 'profile', id: catalog.profile?.id ?? vault.newId(), baseCurrency: base },
      ...rates.map((rate): Draft => ({ record: 'rate', id: vault.newId(), base, ...rate })),
    ],
    { undo: 'Currency changed' },
  );
