import { Button } from '@/components/controls/button';
import { Notice } from '@/components/feedback/notice';
import { FormSheet } from '@/components/forms/form';
import { PickerField } from '@/components/forms/picker-field';
import { NoteField } from '@/components/forms/text-field';
import { PhotoView } from '@/features/photos/components/photo-view';
import { useEntryForm } from '@/hooks/use-entry-form';
import { dayText } from '@/ledger/day-text';

import { withEdit, withEntry, withLoan } from '../../copy/choices';
import { type Candidate, checkedEdit, type Omission } from '../../copy/selection';
import { categoryOptions, type Choosing } from './tick-sheets';

const REASONS: Record<Omission, string> = {
  entry: 'You left this transaction out.',
  crossing:
    'Left out, because its other wallet is not copied. Give it a category to copy it as an ordinary one.',
  loan: 'Left out, because its loan is not ticked.',
  category: 'Left out with its category. Give it another to copy it.',
  person: 'Left out with its person.',
};

type Props = Choosing & { candidate: Candidate; onClose: () => void };

/** How one entry appears in the copy. The real entry is never changed. */
export function CopyEntrySheet({ candidate, onClose, ...choosing }: Props) {
  const { source, plan, choices, onChange } = choosing;
  const { original, seen, omitted } = candidate;
  const form = useEntryForm({
    defaults: { categoryId: seen.categoryId, note: seen.note ?? '' },
    save: (_, changed) => onChange(withEdit(choices, original.id, checkedEdit(plan.selection, changed))),
    onSaved: onClose,
  });
  const loan = plan.selection.offeredLoans.find(({ id }) => id === original.debtId);
  const named = !omitted && !seen.note && plan.selection.secretIn(original.note);
  const kind =
    source.catalog.categories.get(seen.categoryId ?? '')?.kind ??
    (seen.direction === 'in' ? 'income' : 'expense');
  const decide = (decided: typeof choices) => () => {
    onChange(decided);
    onClose();
  };

  return (
    <FormSheet form={form} title={`Copy of ${dayText(original.date)}`} saveLabel="Done" onClose={onClose}>
      {omitted && <Notice message={REASONS[omitted]} />}
      {named ? <Notice message={`Its note is left out, because it names “${named}”.`} /> : null}
      {seen.direction !== 'transfer' && !seen.debtId && !seen.adjustment && (
        <PickerField
          control={form.control}
          name="categoryId"
          label="Category in the copy"
          icon="category"
          none="Uncategorised"
          describe={(id) => source.catalog.categories.get(id)?.name ?? ''}
          options={categoryOptions(choosing, kind)}
        />
      )}
      {!seen.debtId && <NoteField control={form.control} name="note" label="Note in the copy" />}
      {seen.receiptPhotoId && !omitted ? (
        <PhotoView source={{ id: seen.receiptPhotoId }} label="Receipt" />
      ) : null}
      {omitted === 'entry' && (
        <Button
          variant="secondary"
          icon="undo"
          label="Put it back"
          onPress={decide(withEntry(choices, original.id, true))}
        />
      )}
      {!omitted && (
        <Button
          variant="secondary"
          icon="remove"
          label={loan ? 'Leave out this loan' : 'Leave out this transaction'}
          onPress={decide(loan ? withLoan(choices, loan, false) : withEntry(choices, original.id, false))}
        />
      )}
    </FormSheet>
  );
}
