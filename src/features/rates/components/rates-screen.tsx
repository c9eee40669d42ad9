import { useState } from 'react';

import { Section } from '@/components/cards/card';
import { GrowingCard } from '@/components/cards/growing-card';
import { Button } from '@/components/controls/button';
import { Notice } from '@/components/feedback/notice';
import { EmptyState } from '@/components/feedback/states';
import { Screen } from '@/components/layout/screen';
import { useCatalog } from '@/hooks/use-vault';
import { codeText } from '@/ledger/currency';
import type { Rate } from '@/ledger/records';

import { ratesByCurrency } from '../rates.repository';
import { BaseCurrencyField } from './base-currency-field';
import { RateRow } from './rate-row';
import { RateSheet } from './rate-sheet';

const NEWEST_RATES = 4;

export function RatesScreen() {
  const catalog = useCatalog();
  const [editing, setEditing] = useState<{ currency: string; rate?: Rate } | null>(null);
  const currencies = ratesByCurrency(catalog);

  return (
    <Screen title="Currency and rates" leading="back">
      <BaseCurrencyField />
      {currencies.map(({ currency, rates }) => {
        const add = { label: `Add ${codeText(currency)} rate`, onPress: () => setEditing({ currency }) };
        return (
          <Section
            key={currency}
            title={codeText(currency)}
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
                message={`Wallets in ${codeText(currency)} are not in the total until they have a rate.`}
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
