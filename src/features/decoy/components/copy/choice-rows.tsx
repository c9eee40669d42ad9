import { useState } from 'react';

import { RowCard, Section } from '@/components/cards/card';
import { SettingsRow } from '@/components/cards/list-row';
import { PickerSheet } from '@/components/forms/picker-sheet';
import { countText } from '@/features/reports/wording';

import { withCrossing } from '../../copy/choices';
import { crosses, type LabelTick } from '../../copy/selection';
import { categoryOptions, type Choosing, LabelSheet, LoanSheet } from './tick-sheets';

const LABELS = {
  category: { title: 'Categories', icon: 'category' },
  person: { title: 'People', icon: 'people' },
} as const;

const CROSSINGS = {
  in: { title: 'Money from other wallets', shownAs: 'income', kind: 'income' },
  out: { title: 'Money to other wallets', shownAs: 'spending', kind: 'expense' },
} as const;

function tally(labels: readonly LabelTick[]) {
  const fresh = labels.filter(({ isNew }) => isNew).length;
  const ticked = `${labels.filter((one) => one.ticked).length} of ${labels.length}`;
  return fresh > 0 ? `${ticked} · ${fresh} new, left out until ticked` : ticked;
}

/** One row for each thing that these wallets give the owner to decide. */
export function ChoiceRows(choosing: Choosing) {
  const { source, plan, choices, onChange } = choosing;
  const { labels, candidates, loans, offeredLoans } = plan.selection;
  const [open, setOpen] = useState<keyof typeof LABELS | keyof typeof CROSSINGS | 'loans' | null>(null);
  const onClose = () => setOpen(null);
  const labelsOf = (kind: keyof typeof LABELS) => labels.filter(({ label }) => label.record === kind);
  const crossing = candidates.filter(({ original }) => crosses(original, choices.wallets));

  const labelRow = (kind: keyof typeof LABELS) =>
    labelsOf(kind).length > 0 && (
      <SettingsRow
        key={kind}
        {...LABELS[kind]}
        tone={labelsOf(kind).some(({ isNew }) => isNew) ? 'warning' : undefined}
        subtitle={tally(labelsOf(kind))}
        onPress={() => setOpen(kind)}
      />
    );

  function crossingRow(direction: keyof typeof CROSSINGS) {
    const count = crossing.filter(({ seen }) => seen.direction === direction).length;
    const category = source.catalog.categories.get(choices.crossing[direction] ?? '');
    return (
      count > 0 && (
        <SettingsRow
          key={direction}
          icon={direction}
          title={CROSSINGS[direction].title}
          subtitle={`${countText(count)} · ${category ? `shown as ${category.name}` : 'left out'}`}
          onPress={() => setOpen(direction)}
        />
      )
    );
  }

  const photoRow = (choice: 'receipts' | 'places', title: string) => (
    <SettingsRow
      key={choice}
      icon="photo"
      title={title}
      value={choices[choice]}
      onValueChange={(on) => onChange({ ...choices, [choice]: on })}
    />
  );

  const rows = [
    labelRow('category'),
    labelRow('person'),
    crossingRow('in'),
    crossingRow('out'),
    offeredLoans.length > 0 && (
      <SettingsRow
        key="loans"
        icon="loan"
        title="Loans"
        subtitle={`${loans.length} of ${offeredLoans.length}`}
        onPress={() => setOpen('loans')}
      />
    ),
    source.transactions.some(({ receiptPhotoId }) => receiptPhotoId) &&
      photoRow('receipts', 'Receipt photos'),
    choices.wallets.some((id) => source.catalog.wallets.get(id)?.locationPhotoId) &&
      photoRow('places', 'Location photos'),
  ].filter(Boolean);
  if (rows.length === 0) return null;

  return (
    <Section title="What is copied">
      <RowCard>{rows}</RowCard>
      {(open === 'category' || open === 'person') && (
        <LabelSheet {...choosing} title={LABELS[open].title} labels={labelsOf(open)} onClose={onClose} />
      )}
      {open === 'loans' && <LoanSheet {...choosing} onClose={onClose} />}
      {(open === 'in' || open === 'out') && (
        <PickerSheet
          title={`Show it as ${CROSSINGS[open].shownAs}`}
          options={categoryOptions(choosing, CROSSINGS[open].kind)}
          value={choices.crossing[open]}
          none={{ title: 'Leave it out', onPick: () => onChange(withCrossing(choices, open, null)) }}
          onPick={(id) => onChange(withCrossing(choices, open, id))}
          onClose={onClose}
        />
      )}
    </Section>
  );
}
