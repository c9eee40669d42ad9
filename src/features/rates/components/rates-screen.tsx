import { useState } from 'react';

import { Section } from '@/components/cards/card';
import { GrowingCard } from '@/components/cards/growing-card';
import { ListRow } from '@/components/cards/list-row';
import { Button } from '@/components/controls/button';
import { Notice } from '@/components/feedback/notice';
import { EmptyState } from '@/components/feedback/states';
import { Field, SelectBox } from '@/components/forms/field';
import { currencyOptions, currencyText } from '@/components/forms/picker-field';
import { PickerSheet } from '@/components/forms/picker-sheet';
import { Screen } from '@/components/layout/screen';
import { FigureText } from '@/components/text/amount';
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
