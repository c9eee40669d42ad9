import { useState } from 'react';

import { Amount } from '@/components/amount';
import { Button } from '@/components/button';
import { RowCard, Section } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { useFigures } from '@/hooks/use-figures';
import { useVault } from '@/hooks/use-vault';
import type { Catalog } from '@/ledger/catalog';
import { nearDayText } from '@/ledger/day-text';

import type { Plan, PlannedEntry } from '../plan';
import { PlannedEntrySheet } from './planned-entry-sheet';

type Props = { plan: Plan; categories: Catalog['categories']; onEdit: (plan: Plan) => void };

const PAGE = 40;

/** The plan's entries, newest first. */
export function PlannedEntries({ plan, categories, onEdit }: Props) {
  const figures = useFigures();
  const today = useVault().today();
  const [shown, setShown] = useState(PAGE);
  const [editing, setEditing] = useState<PlannedEntry | null>(null);
  const walletOf = (id: string | null) => plan.wallets.find((wallet) => wallet.id === id);

  function row(entry: PlannedEntry) {
    const { direction, note } = entry;
    const { name, currency = plan.currency } = walletOf(entry.walletId) ?? {};
    const receiver = walletOf(entry.toWalletId);
    const kind = receiver ? 'Transfer' : (categories.get(entry.categoryId ?? '')?.name ?? 'Uncategorised');
    const title = note ? `${kind} · ${figures.note(note)}` : kind;
    const subtitle = `${nearDayText(entry.date, today)} · ${name}${receiver ? ` to ${receiver.name}` : ''}`;
    const value = direction === 'out' ? -entry.amount : entry.amount;
    const signed = direction === 'in';
    return (
      <ListRow
        key={entry.key}
        icon={direction}
        tone={direction}
        title={title}
        subtitle={subtitle}
        label={figures.spoken(`${title}, ${figures.amount(value, currency, { signed })}, ${subtitle}`)}
        trailing={<Amount value={value} currency={currency} signed={signed} tone={direction} />}
        onPress={() => setEditing(entry)}
      />
    );
  }

  const count = plan.entries.length;
  return (
    <Section
      title={count === 1 ? '1 entry' : `${count} entries`}
      caption="Tap any that does not fit your life. A few notes in your own words help most."
    >
      {count === 0 ? (
        <Text tone="soft">No entries are left. Redraw for new ones.</Text>
      ) : (
        <RowCard>{plan.entries.slice(-shown).reverse().map(row)}</RowCard>
      )}
      {count > shown && (
        <Button variant="quiet" label="Show earlier entries" onPress={() => setShown(shown + PAGE)} />
      )}
      {editing && (
        <PlannedEntrySheet
          plan={plan}
          entry={editing}
          categories={categories}
          onEdit={onEdit}
          onClose={() => setEditing(null)}
        />
      )}
    </Section>
  );
}
