import { useState } from 'react';

import { FigureText } from '@/components/amount';
import { Button } from '@/components/button';
import { Section } from '@/components/card';
import { Field, SelectBox } from '@/components/field';
import { GrowingCard } from '@/components/growing-card';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { currencyOptions, currencyText } from '@/components/picker-field';
import { PickerSheet } from '@/components/picker-sheet';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { useAction } from '@/hooks/use-action';
import { useFigures } from '@/hooks/use-figures';
import { useCatalog, useVault } from '@/hooks/use-vault';
import { monthText } from '@/ledger/day-text';
import type { Rate } from '@/ledger/records';

import { ratesByCurrency, setBaseCurrency } from '../rates.service';
import { RateSheet } from './rate-sheet';

const NEWEST_RATES = 4;

function BaseCurrencyField() {
  const vault = useVault();
  const { baseCurrency } = useCatalog();
  const [open, setOpen] = useState(false);
  const change = useAction((currency: string) => setBaseCurrency(vault, currency));
  const label = 'Base currency';
  return (
    <Field
      label={label}
      hint="Totals and reports are in this currency. Rates are yours to enter; nothing is fetched."
      error={change.failure ?? undefined}
    >
      <SelectBox label={label} text={currencyText(baseCurrency)} onPress={() => setOpen(true)} />
      {open && (
        <PickerSheet
          title={label}
          options={currencyOptions([baseCurrency])}
          value={baseCurrency}
          onPick={change.run}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}

function RateRow({ rate, onPress }: { rate: Rate; onPress: () => void }) {
  const figures = useFigures();
  const since = `From ${monthText(rate.month)}`;
  const worth = figures.rate(rate.rate, rate.base);
  return (
    <ListRow
      title={`1 ${rate.currency}`}
      subtitle={since}
      label={figures.spoken(`${since}, 1 ${rate.currency} = ${worth}`)}
      trailing={<FigureText variant="bodyBold">{worth}</FigureText>}
      onPress={onPress}
    />
  );
}

export function RatesScreen() {
  const catalog = useCatalog();
  const [editing, setEditing] = useState<{ currency: string; rate?: Rate } | null>(null);
  const currencies = ratesByCurrency(catalog);

  return (
    <Screen title="Rates" leading="back" eye lock>
      <BaseCurrencyField />
      {currencies.map(({ currency, rates }) => {
        const add = { label: `Add ${currency} rate`, onPress: () => setEditing({ currency }) };
        return (
          <Section
            key={currency}
            title={currency}
            action={rates.length > 0 && <Button variant="quiet" {...add} />}
          >
            {rates.length > 0 ? (
              <GrowingCard first={NEWEST_RATES}>
                {rates.map((rate) => (
                  <RateRow key={rate.id} rate={rate} onPress={() => setEditing({ currency, rate })} />
                ))}
              </GrowingCard>
            ) : (
              <Notice
                kind="warning"
                message={`Wallets in ${currency} are not in the total until they have a rate.`}
                action={add}
              />
            )}
          </Section>
        );
      })}
      {currencies.length === 0 && (
        <EmptyState
          icon="rate"
          title="No rates needed"
          message="Add a wallet in another currency, and its rate goes here."
        />
      )}
      {editing && <RateSheet {...editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
