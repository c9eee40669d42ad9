import { useState } from 'react';

import { RowCard, Section } from '@/components/cards/card';
import { ListRow } from '@/components/cards/list-row';
import { IconButton } from '@/components/controls/button';
import { DeleteDialog } from '@/components/overlays/delete-dialog';
import { countText } from '@/features/reports/wording';
import { useLedgerQuery, useVault } from '@/hooks/use-vault';
import { dayAt } from '@/ledger/calendar';
import { dayText } from '@/ledger/day-text';

import { listImports } from '../imports.repository';
import { undoImport } from '../undo-import.service';

export function PastImports({ onUndone }: { onUndone: () => void }) {
  const vault = useVault();
  const { data: imports = [] } = useLedgerQuery(['imports'], listImports);
  const [undoing, setUndoing] = useState<string | null>(null);
  if (imports.length === 0) return null;

  async function undo(id: string) {
    await undoImport(vault, id);
    setUndoing(null);
    onUndone();
  }

  return (
    <Section title="Your imports">
      <RowCard>
        {imports.map(({ id, source, createdAt, entries }) => (
          <ListRow
            key={id}
            icon="table"
            title={source}
            subtitle={`${dayText(dayAt(createdAt))} · ${countText(entries)}`}
            trailing={
              <IconButton
                icon="undo"
                tone="accent"
                label={`Undo the import of ${source}`}
                onPress={() => setUndoing(id)}
              />
            }
          />
        ))}
      </RowCard>
      {undoing && (
        <DeleteDialog
          title="Undo this import?"
          message="Its transactions are deleted, even those that you have edited. So are the wallets, categories and people that it added, unless you have used them since. You can import the file again."
          confirmLabel="Undo the import"
          onDelete={() => undo(undoing)}
          onCancel={() => setUndoing(null)}
        />
      )}
    </Section>
  );
}
