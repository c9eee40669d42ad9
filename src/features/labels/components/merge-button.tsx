import { useState } from 'react';

import { Button } from '@/components/controls/button';
import { PickerSheet } from '@/components/forms/picker-sheet';
import { ConfirmDialog } from '@/components/overlays/sheet';
import { useAction } from '@/hooks/use-action';
import { useCatalog, useVault } from '@/hooks/use-vault';

import { labelOption } from '../label-options';
import { kindOf, type Label, labelsOf, mergeLabels } from '../labels.service';

/** Asks which label takes this one's place, and then whether to go on. */
export function MergeButton({ label, onMerged }: { label: Label; onMerged: () => void }) {
  const vault = useVault();
  const others = labelsOf(useCatalog(), kindOf(label)).filter(({ id }) => id !== label.id);
  const [choosing, setChoosing] = useState(false);
  const [into, setInto] = useState<Label>();
  const merge = useAction((intoId: string) => mergeLabels(vault, label.id, intoId).then(onMerged));
  if (others.length === 0) return null;

  const moving = label.record === 'person' ? 'transactions and debts' : 'transactions';
  return (
    <>
      <Button variant="secondary" icon="merge" label="Merge into another" onPress={() => setChoosing(true)} />
      {choosing && (
        <PickerSheet
          title="Merge into"
          options={others.map(labelOption)}
          onPick={(picked) => setInto(others.find(({ id }) => id === picked))}
          onClose={() => setChoosing(false)}
        />
      )}
      {into && (
        <ConfirmDialog
          title={`Merge ${label.name} into ${into.name}?`}
          message={`All ${moving} of ${label.name} move to ${into.name}, which is the name that stays.`}
          actions={[{ label: 'Merge', busy: merge.busy, onPress: () => void merge.run(into.id) }]}
          failure={merge.failure}
          onCancel={() => setInto(undefined)}
        />
      )}
    </>
  );
}
