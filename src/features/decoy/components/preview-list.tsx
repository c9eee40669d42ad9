import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardList } from '@/components/cards/card-list';
import { ListRow } from '@/components/cards/list-row';
import { Amount, NoteText } from '@/components/text/amount';
import { Text } from '@/components/text/text';
import { space } from '@/constants/theme';
import { displayOf } from '@/features/history/posting-display';
import { useFigures } from '@/hooks/use-figures';
import { useToday } from '@/hooks/use-vault';
import type { Day } from '@/ledger/calendar';
import { nearDayText } from '@/ledger/day-text';
import { flowOf } from '@/ledger/flows';
import { toMoney } from '@/ledger/money';
import { currencyOf, walletName } from '@/ledger/wallet-rules';

import type { PreviewRow } from '../copy/preview';
import { RowDetail } from './row-detail';

/** Unlike a wallet's row it never cuts the note short, since the owner is to approve every word. */
function Row({ transaction, catalog, tag, onPress }: PreviewRow & { onPress?: () => void }) {
  const figures = useFigures();
  const { walletId, direction, personId, note, receiptPhotoId, debtId } = transaction;
  const value = direction === 'in' ? toMoney(transaction.amount) : -toMoney(transaction.amount);
  const { title, icon, tone } = displayOf(catalog, {
    seq: 0,
    walletId,
    flow: flowOf(transaction),
    amount: value,
    transaction,
  });
  const currency = currencyOf(catalog, walletId) ?? '';
  const details = [
    walletName(catalog, walletId),
    !debtId && catalog.people.get(personId ?? '')?.name,
    receiptPhotoId && 'Photo',
  ];
  const spoken = [
    title,
    figures.amount(value, currency, { signed: true }),
    note && figures.note(note),
    ...details,
    tag,
  ];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title}
      subtitle={details.filter(Boolean).join(' · ')}
      label={figures.spoken(spoken.filter(Boolean).join(', '))}
      trailing={
        <>
          <Amount value={value} currency={currency} signed tone={tone} />
          {tag ? (
            <Text variant="label" tone="faint">
              {tag}
            </Text>
          ) : null}
        </>
      }
      onPress={onPress}
    >
      {note ? (
        <RowDetail>
          <NoteText variant="caption">{note}</NoteText>
        </RowDetail>
      ) : null}
    </ListRow>
  );
}

function newestFirst<Item extends PreviewRow>(rows: readonly Item[], today: Day) {
  const days = new Map<Day, { title: string; rows: Item[] }>();
  for (const row of [...rows].reverse()) {
    const { date } = row.transaction;
    if (!days.has(date)) days.set(date, { title: nearDayText(date, today), rows: [] });
    days.get(date)?.rows.push(row);
  }
  return [...days.values()];
}

type Props<Item> = {
  /** Oldest first. */
  rows: readonly Item[];
  /** What a tap on the row does, if anything. */
  openerOf: (row: Item) => (() => void) | undefined;
  header: ReactNode;
};

/** Entries that are not saved yet, by day. */
export function PreviewList<Item extends PreviewRow>({ rows, openerOf, header }: Props<Item>) {
  return (
    <CardList
      quietTitles
      groups={newestFirst(rows, useToday())}
      keyOf={({ transaction }) => transaction.id}
      renderRow={(row) => (
        <Row transaction={row.transaction} catalog={row.catalog} tag={row.tag} onPress={openerOf(row)} />
      )}
      header={<View style={styles.header}>{header}</View>}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: space.lg } });
