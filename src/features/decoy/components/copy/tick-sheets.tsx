import { CardList } from '@/components/cards/card-list';
import { ListRow } from '@/components/cards/list-row';
import { Button } from '@/components/controls/button';
import { StatusPill } from '@/components/feedback/notice';
import { Sheet } from '@/components/overlays/sheet';
import { Amount, NoteText } from '@/components/text/amount';
import { Text } from '@/components/text/text';
import { kindOf } from '@/features/labels/labels.service';
import { countText } from '@/features/reports/wording';
import { useFigures } from '@/hooks/use-figures';
import type { Category, Debt } from '@/ledger/records';
import { currencyOf, walletName } from '@/ledger/wallet-rules';

import { type CopyChoices, withLabels, withLoan } from '../../copy/choices';
import type { CopyPlan, CopySource } from '../../copy/copy-plan';
import type { LabelTick } from '../../copy/selection';

export type Choosing = {
  source: CopySource;
  plan: CopyPlan;
  choices: CopyChoices;
  onChange: (choices: CopyChoices) => void;
};

type SheetProps = Choosing & { onClose: () => void };

/** The categories of a kind that an entry may be given: all but those that are being left out. */
export const categoryOptions = ({ source, plan, choices }: Choosing, kind: Category['kind']) =>
  [...source.catalog.categories.values()]
    .filter((one) => one.kind === kind && choices.labels[one.id] !== false)
    .filter(({ id }) => plan.selection.labels.every(({ label, ticked }) => ticked || label.id !== id))
    .map(({ id, name }) => ({ value: id, title: name }));

const KIND_TITLES = { expense: 'Spending', income: 'Income', person: 'In these wallets' };

export function LabelSheet({
  title,
  labels,
  choices,
  onChange,
  onClose,
}: SheetProps & { title: string; labels: LabelTick[] }) {
  return (
    <Sheet title={title} tall onClose={onClose} footer={<Button pill label="Done" onPress={onClose} />}>
      <CardList
        quietTitles
        groups={Object.entries(KIND_TITLES).map(([kind, heading]) => ({
          title: heading,
          rows: labels.filter(({ label }) => kindOf(label) === kind),
        }))}
        keyOf={({ label }) => label.id}
        header={<Text tone="soft">Untick one to leave out its name and all of its transactions.</Text>}
        renderRow={({ label, ticked, isNew, uses }) => (
          <ListRow
            title={label.name}
            subtitle={countText(uses)}
            label={[label.name, countText(uses), isNew && 'new'].filter(Boolean).join(', ')}
            trailing={isNew && <StatusPill label="New" tone="accent" />}
            ticked={ticked}
            onPress={() => onChange(withLabels(choices, [label.id], !ticked))}
          />
        )}
      />
    </Sheet>
  );
}

export function LoanSheet({ source, plan, choices, onChange, onClose }: SheetProps) {
  const figures = useFigures();
  const { catalog, paidElsewhere } = source;
  const { offeredLoans, isTicked, secretIn } = plan.selection;

  function row(loan: Debt) {
    const ticked = choices.loans.includes(loan.id);
    const name = catalog.people.get(loan.personId)?.name ?? '';
    const currency = currencyOf(catalog, loan.walletId) ?? '';
    const warning =
      ticked && !isTicked(loan.personId)
        ? 'Not copied while this person is left out'
        : paidElsewhere.has(loan.id) &&
          'Repaid through a wallet that is not copied, so that part would show as owed';
    return (
      <ListRow
        title={name}
        subtitle={walletName(catalog, loan.walletId)}
        label={figures.spoken(
          [name, figures.amount(loan.principal, currency), warning].filter(Boolean).join(', '),
        )}
        trailing={<Amount value={loan.principal} currency={currency} />}
        ticked={ticked}
        onPress={() => onChange(withLoan(choices, loan, !ticked))}
      >
        {loan.note && !secretIn(loan.note) ? <NoteText variant="caption">{loan.note}</NoteText> : null}
        {warning ? (
          <Text variant="caption" tone="warning">
            {warning}
          </Text>
        ) : null}
      </ListRow>
    );
  }

  return (
    <Sheet title="Loans" tall onClose={onClose} footer={<Button pill label="Done" onPress={onClose} />}>
      <CardList
        quietTitles
        groups={[
          { title: 'Lent', rows: offeredLoans.filter(({ direction }) => direction === 'lent').reverse() },
          {
            title: 'Borrowed',
            rows: offeredLoans.filter(({ direction }) => direction === 'borrowed').reverse(),
          },
        ]}
        keyOf={({ id }) => id}
        header={<Text tone="soft">A ticked loan is copied with its person and its repayments.</Text>}
        renderRow={row}
      />
    </Sheet>
  );
}
