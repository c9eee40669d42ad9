import { useState } from 'react';

import { Section } from '@/components/cards/card';
import { GrowingCard } from '@/components/cards/growing-card';
import { ListRow } from '@/components/cards/list-row';
import { PickerSheet } from '@/components/forms/picker-sheet';
import { Text } from '@/components/text/text';
import { useFigures } from '@/hooks/use-figures';
import { MASK } from '@/ledger/masked-text';

import { sampleColumns } from '../mapping/guess-roles';
import type { Table } from '../mapping/tables';
import { type Role, ROLES } from '../mapping/vocabulary';
import { looksLikeAmount } from '../values/amounts';

const ROLE_OPTIONS = Object.entries(ROLES).map(([value, title]) => ({ value, title }));

type ColumnRolesProps = { table: Table; roles: Role[]; onChange: (column: number, role: Role) => void };

/** Each column with a few of its values and what it is read as, which the owner can change. */
export function ColumnRoles({ table, roles, onChange }: ColumnRolesProps) {
  const figures = useFigures();
  const [open, setOpen] = useState<number | null>(null);
  const headingOf = (column: number) => figures.note(table.headings[column] ?? '') || `Column ${column + 1}`;

  return (
    <Section title="Columns" caption="Tap one to change what it is read as.">
      <GrowingCard first={12}>
        {sampleColumns(table)
          .filter(({ at, values }) => values.length > 0 || table.headings[at])
          .map(({ at, values }) => {
            const role = roles[at] ?? 'none';
            const shown = values
              .slice(0, 3)
              .map((cell) => (figures.hidden && looksLikeAmount(cell) ? MASK : cell));
            return (
              <ListRow
                key={at}
                title={headingOf(at)}
                subtitle={figures.note(shown.join(' · '))}
                label={`${figures.spoken(headingOf(at))}, read as ${ROLES[role]}`}
                trailing={
                  <Text variant="captionBold" tone={role === 'none' ? 'faint' : 'accent'}>
                    {ROLES[role]}
                  </Text>
                }
                onPress={() => setOpen(at)}
              />
            );
          })}
      </GrowingCard>
      {open !== null && (
        <PickerSheet
          title={headingOf(open)}
          options={ROLE_OPTIONS}
          value={roles[open]}
          onPick={(role) => onChange(open, role as Role)}
          onClose={() => setOpen(null)}
        />
      )}
    </Section>
  );
}
