import { StyleSheet, View } from 'react-native';

import { Card, RowCard, Section } from '@/components/cards/card';
import { GrowingCard } from '@/components/cards/growing-card';
import { ListRow } from '@/components/cards/list-row';
import { Notice } from '@/components/feedback/notice';
import { Amount } from '@/components/text/amount';
import { Text } from '@/components/text/text';
import { space } from '@/constants/theme';
import { useFigures } from '@/hooks/use-figures';
import { useLedgerQuery, useToday } from '@/hooks/use-vault';
import { FIRST_DAY, LAST_DAY } from '@/ledger/calendar';
import { dayText } from '@/ledger/day-text';
import { FREE_WALLETS } from '@/ledger/wallet-rules';

import type { History, LeftOut } from '../history/history.types';
import { changesNothing, type ImportPlan, type PlannedEntry } from '../plan/plan-import';
import { counted, placeText } from '../wording';

const LATEST = 5;

const useVisibleFrom = () =>
  useLedgerQuery(['visible-from'], ({ visibleFrom }) => visibleFrom ?? FIRST_DAY).data;

/** What the owner might not expect of this import. */
export function PlanNotices({ plan, history }: { plan: ImportPlan; history: History }) {
  const { hidden } = useFigures();
  const visibleFrom = useVisibleFrom() ?? FIRST_DAY;
  const { known, leftOut, entries, wallets, baseCurrency } = plan;
  const facts = [
    known > 0 &&
      `${counted(known, 'transaction is', 'transactions are')} already here, and will not be added again.`,
    history.rounded > 0 &&
      !hidden &&
      `${counted(history.rounded, 'amount is', 'amounts are')} rounded to fit the currency.`,
    history.cut > 0 &&
      `${counted(history.cut, 'long name or note is', 'long names or notes are')} cut short.`,
    baseCurrency && `Your total will be in ${baseCurrency}.`,
    changesNothing(plan) && 'There is nothing new to import.',
    wallets.some(({ archived, existing, account }) => archived && !existing && !account.own?.archived) &&
      `Without Premium, wallets past ${FREE_WALLETS} arrive archived.`,
    entries[0] &&
      entries[0].leg.date < visibleFrom &&
      'Transactions older than 30 days count in your balances, and Premium shows them.',
  ].filter(Boolean);
  return (
    <>
      {leftOut.length > 0 && (
        <Notice
          kind="warning"
          message={`${counted(leftOut.length, 'row is', 'rows are')} left out. See why below.`}
        />
      )}
      {facts.length > 0 && <Notice message={facts.join('\n\n')} />}
    </>
  );
}

export function LeftOutRows({ rows }: { rows: LeftOut[] }) {
  if (rows.length === 0) return null;
  return (
    <Section title="Left out">
      <GrowingCard first={3}>
        {rows.map((row, at) => (
          <View key={at} style={styles.leftOut}>
            <Text variant="captionBold">{placeText(row)}</Text>
            <Text variant="caption" tone="soft">
              {row.why}
            </Text>
          </View>
        ))}
      </GrowingCard>
    </Section>
  );
}

function kindText({ leg, arrival }: PlannedEntry): string {
  if (arrival) return 'Transfer';
  if (leg.own?.debt) return 'Loan';
  if (leg.kind === 'refund') return 'Refund';
  return leg.kind === 'plain' ? leg.category || 'Uncategorised' : 'Adjustment';
}

/** A few entries as they were read, by which to judge the dates and directions. The free window holds here too. */
export function LatestEntries({ entries }: { entries: PlannedEntry[] }) {
  const figures = useFigures();
  const today = useToday();
  const visibleFrom = useVisibleFrom() ?? LAST_DAY;
  const latest = entries
    .slice(-LATEST)
    .filter(({ leg }) => leg.date >= visibleFrom)
    .reverse();
  if (latest.length === 0) return null;
  return (
    <Section title="Latest transactions">
      <RowCard>
        {latest.map((entry) => {
          const { id, leg, arrival } = entry;
          return (
            <ListRow
              key={id}
              title={kindText(entry)}
              subtitle={[dayText(leg.date, today), figures.note(leg.note)].filter(Boolean).join(' · ')}
              trailing={
                <Amount
                  value={leg.amount}
                  currency={leg.account.currency}
                  signed
                  tone={arrival ? 'transfer' : 'bySign'}
                />
              }
            />
          );
        })}
      </RowCard>
    </Section>
  );
}

const LABEL_TITLES = {
  expense: 'New spending categories',
  income: 'New income categories',
  person: 'New people',
};
const MOST_NAMES = 60;

export function NewLabels({ labels }: Pick<ImportPlan, 'labels'>) {
  const figures = useFigures();
  return Object.entries(LABEL_TITLES).map(([kind, title]) => {
    const names = labels.filter((label) => label.kind === kind).map(({ name }) => name);
    if (names.length === 0) return null;
    return (
      <Section key={kind} title={title}>
        <Card>
          <Text tone="soft">
            {figures.note(names.slice(0, MOST_NAMES).join(', '))}
            {names.length > MOST_NAMES && ` and ${names.length - MOST_NAMES} more`}
          </Text>
        </Card>
      </Section>
    );
  });
}

const styles = StyleSheet.create({
  leftOut: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
