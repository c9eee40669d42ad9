import { useState } from 'react';

import { Segment } from '@/components/controls/segment';
import { AddTile } from '@/components/controls/tile';
import { EmptyState } from '@/components/feedback/states';
import { Screen } from '@/components/layout/screen';
import { useCatalog } from '@/hooks/use-vault';

import { labelsOf, type Label, type LabelKind } from '../labels.service';
import { LabelList } from './label-list';
import { LabelSheet } from './label-sheet';

const KINDS = [
  { value: 'expense', label: 'Spending' },
  { value: 'income', label: 'Income' },
  { value: 'person', label: 'People' },
] as const;

export function LabelsScreen() {
  const [kind, setKind] = useState<LabelKind>('expense');
  const [editing, setEditing] = useState<{ label?: Label } | null>(null);
  const labels = labelsOf(useCatalog(), kind);
  const people = kind === 'person';
  const add = { label: people ? 'Add person' : 'Add category', onPress: () => setEditing({}) };

  return (
    <Screen title="Categories and people" leading="back">
      <Segment label="Kind" options={KINDS} value={kind} onChange={setKind} />
      {labels.length === 0 ? (
        <EmptyState
          icon={people ? 'people' : 'category'}
          title={people ? 'No people yet' : 'No categories yet'}
          action={add}
        />
      ) : (
        <>
          <LabelList key={kind} labels={labels} onOpen={(label) => setEditing({ label })} />
          <AddTile {...add} />
        </>
      )}
      {editing && <LabelSheet kind={kind} label={editing.label} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
