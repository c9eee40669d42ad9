import { router } from 'expo-router';

import { GrowingCard } from '@/components/cards/growing-card';
import { EmptyState, Loaded } from '@/components/feedback/states';
import { Screen } from '@/components/layout/screen';
import { useCatalog, useLedgerQuery, useToday } from '@/hooks/use-vault';
import { dayText } from '@/ledger/day-text';

import { personOf } from '../debt-wording';
import type { OwedDetail } from '../details';
import { readOwed } from '../loans.repository';
import { EventRow } from './event-row';
import { Headline } from './headline';
import { StatementCard } from './statement-card';

/** A line of a loan statement, above the loans, repayments and forgivings that add up to it. */
export function OwedPage({ detail }: { detail: OwedDetail }) {
  const { title, currency, range } = detail;
  const catalog = useCatalog();
  const today = useToday();
  const query = useLedgerQuery(['report', 'owed', detail], (reader) => readOwed(reader, detail));
  return (
    <Screen title={title} leading="back">
      <Loaded query={query}>
        {({ value, carried, events }) => (
          <>
            <Headline
              range={range}
              value={value}
              currency={currency}
              exact
              notes={`${events.length} ${events.length === 1 ? 'change' : 'changes'} to what is owed`}
            />
            {carried !== null && (
              <StatementCard
                title="How it adds up"
                currency={currency}
                lines={[
                  { label: 'Before the last 30 days', value: carried, level: true },
                  { label: 'Changes below', value: value - carried },
                  { label: title, value, level: true, result: true },
                ]}
              />
            )}
            {events.length > 0 ? (
              <GrowingCard first={30}>
                {events.map((event) => (
                  <EventRow
                    key={event.posting?.transaction.id ?? event.debt.id + event.kind}
                    asOwed
                    event={event}
                    currency={currency}
                    details={[personOf(catalog, event.debt), dayText(event.day, today)]}
                    onPress={() => router.navigate(`/debts/${event.debt.id}`)}
                  />
                ))}
              </GrowingCard>
            ) : (
              <EmptyState icon="loan" title="Nothing in this period" />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
