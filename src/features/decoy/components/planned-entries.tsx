import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/cards/card';
import { CardList } from '@/components/cards/card-list';
import { ListRow } from '@/components/cards/list-row';
import { Amount } from '@/components/text/amount';
import { space } from '@/constants/theme';
import { iconForCategory } from '@/features/labels/category-icon';
import { useFigures } from '@/hooks/use-figures';
import { useToday } from '@/hooks/use-vault';
import type { Catalog } from '@/ledger/catalog';
import { nearDayText } from '@/ledger/day-text';

import { currencyOf, type Plan, type PlannedEntry } from '../plan';
import { PlannedEntrySheet } from './planned-entry-sheet';

type Props = {
  plan: Plan;
  categories: Catalog['categories'];
  onEdit: (plan: Plan) => void;
  header: ReactNode;
};

/** The plan's entries by day, newest first, as a wallet would list them. */
export function PlannedEntries({ plan, categories, onEdit, header }: Props) {
  const figures = useFigures();
  const today = useToday();
  const [editing, setEditing] = useState<PlannedEntry | null>(null);
  const nameOf = (id: string) => plan.wallets.find((wallet) => wallet.id === id)?.name;

  function row(entry: PlannedEntry) {
    const { direction, note, walletId, toWalletId } = entry;
    const category = categories.get(entry.categoryId ?? '')?.name;
    const title = toWalletId ? `To ${nameOf(toWalletId)}` : (category ?? 'Uncategorised');
    const subtitle = [note && figures.note(note), nameOf(walletId)].filter(Boolean).join(' · ');
    const value = direction === 'out' ? -entry.amount : entry.amount;
    const currency = currencyOf(plan, entry);
    const signed = direction === 'in';
    return (
      <ListRow
        icon={category ? iconForCategory(category) : direction}
        tone={direction}
        title={title}
        subtitle={subtitle}
        label={figures.spoken(`${title}, ${figures.amount(value, currency, { signed })}, ${subtitle}`)}
        trailing={<Amount value={value} currency={currency} signed={signed} tone={direction} />}
        onPress={() => setEditing(entry)}
      />
    );
  }

  const newestFirst = [...plan.entries].reverse();
  const count = newestFirst.length;
  return (
    <>
      <CardList
        quietTitles
        groups={[...new Set(newestFirst.map(({ date }) => date))].map((day) => ({
          title: nearDayText(day, today),
          rows: newestFirst.filter(({ date }) => date === day),
        }))}
        keyOf={({ key }) => String(key)}
        renderRow={row}
        header={
          <View style={styles.header}>
            {header}
            <Section
              title={count === 1 ? '1 entry' : `${count} entries`}
              caption={
                count === 0
                  ? 'Redraw for new ones.'
                  : 'Tap any that does not fit your life. A few notes in your own words help most.'
              }
            >
              {null}
            </Section>
          </View>
        }
      />
      {editing && (
        <PlannedEntrySheet
          plan={plan}
          entry={editing}
          categories={categories}
          onEdit={onEdit}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: space.lg } });
