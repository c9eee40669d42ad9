import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { GrowingCard } from '@/components/cards/growing-card';
import { Field, SelectBox } from '@/components/forms/field';
import { FormSheet } from '@/components/forms/form';
import { currencyOptions, currencyText } from '@/components/forms/picker-field';
import { PickerSheet } from '@/components/forms/picker-sheet';
import { Text } from '@/components/text/text';
import { useAction } from '@/hooks/use-action';
import { useEntryForm } from '@/hooks/use-entry-form';
import { useCatalog, useToday, useVault } from '@/hooks/use-vault';
import { monthOf } from '@/ledger/calendar';
import { toMoney } from '@/ledger/money';

import { convertedRates } from '../rates.repository';
import { setBaseCurrency } from '../rates.service';
import { RateField } from './rate-field';
import { RateRow } from './rate-row';

const FIRST_RATES = 4;

function ConversionSheet({ base, onClose }: { base: string; onClose: () => void }) {
  const vault = useVault();
  const catalog = useCatalog();
  const month = monthOf(useToday());
  const ratesAt = (worth: string | null) =>
    convertedRates(catalog, base, worth ? { month, rate: toMoney(worth) } : undefined);
  const form = useEntryForm({
    defaults: { worth: '' },
    save: ({ worth }) => setBaseCurrency(vault, base, ratesAt(worth)),
    onSaved: onClose,
  });
  const rates = ratesAt(useWatch({ control: form.control, name: 'worth' }));
  const known =
    catalog.rateSteps.has(base) ||
    catalog.rates.some((rate) => rate.base === base && rate.currency === catalog.baseCurrency);
  return (
    <FormSheet
      form={form}
      title={`Count in ${base}`}
      saveLabel={rates.length > 0 ? 'Use these rates' : 'Change'}
      onClose={onClose}
    >
      <Text tone="soft">
        {known
          ? 'Its rates follow from those that you have entered, month by month. You can change them afterwards.'
          : `Say what ${base} is worth, and your other rates follow from it.`}
      </Text>
      {!known && (
        <RateField control={form.control} name="worth" of={base} autoFocus onSubmitEditing={form.submit} />
      )}
      {rates.length > 0 && (
        <GrowingCard first={FIRST_RATES}>
          {[...rates]
            .sort((one, other) => other.month.localeCompare(one.month))
            .map((offer) => (
              <RateRow key={offer.currency + offer.month} rate={{ ...offer, base }} />
            ))}
        </GrowingCard>
      )}
    </FormSheet>
  );
}

export function BaseCurrencyField() {
  const vault = useVault();
  const { baseCurrency, wallets } = useCatalog();
  const [picking, setPicking] = useState(false);
  const [next, setNext] = useState<string | null>(null);
  const choose = useAction((base: string) => {
    if (base === baseCurrency) return;
    return [...wallets.values()].some(({ currency }) => currency !== base)
      ? setNext(base)
      : setBaseCurrency(vault, base);
  });
  const label = 'Base currency';
  return (
    <Field
      label={label}
      hint="Totals and reports are in this currency. Rates are yours to enter; nothing is fetched."
      error={choose.failure ?? undefined}
    >
      <SelectBox label={label} text={currencyText(baseCurrency)} onPress={() => setPicking(true)} />
      {picking && (
        <PickerSheet
          title={label}
          options={currencyOptions([baseCurrency])}
          value={baseCurrency}
          onPick={choose.run}
          onClose={() => setPicking(false)}
        />
      )}
      {next && <ConversionSheet base={next} onClose={() => setNext(null)} />}
    </Field>
  );
}
