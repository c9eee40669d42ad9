import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { Tile, TileGrid } from '@/components/controls/tile';
import { Field } from '@/components/forms/field';
import { PickerSheet } from '@/components/forms/picker-sheet';
import type { Tone } from '@/constants/theme';
import { useCatalog, useVault } from '@/hooks/use-vault';
import type { Category } from '@/ledger/records';

import { categoryIcon } from '../category-icon';
import { labelOption } from '../label-options';
import { addLabel, categoriesOf } from '../labels.service';

const TILES = 11;
const NARROWEST_TILE = 86;

type Props = {
  kind: Category['kind'];
  tone: Tone;
  uses: ReadonlyMap<string | null, number>;
  value: string | null;
  onChange: (id: string | null) => void;
};

/** The most used categories as tiles, with the chosen one always among them. Pressing it again unchooses it. */
export function CategoryTiles({ kind, tone, uses, value, onChange }: Props) {
  const vault = useVault();
  const categories = categoriesOf(useCatalog(), kind);
  const [open, setOpen] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const usual = [...categories].sort((one, other) => (uses.get(other.id) ?? 0) - (uses.get(one.id) ?? 0));
  const chosenAt = usual.findIndex(({ id }) => id === value);
  const shown = usual.filter((_, at) => at === chosenAt || at < (chosenAt < TILES ? TILES : TILES - 1));
  const all = shown.length === categories.length;

  return (
    <Field label="Category">
      <TileGrid label="Category" columns={width / fontScale >= 4 * NARROWEST_TILE ? 4 : 3}>
        {shown.map(({ id, name, icon }) => (
          <Tile
            key={id}
            label={name}
            icon={categoryIcon({ name, icon })}
            tone={tone}
            selected={id === value}
            onPress={() => onChange(id === value ? null : id)}
          />
        ))}
        <Tile label={all ? 'New' : 'More'} icon={all ? 'add' : 'more'} onPress={() => setOpen(true)} />
      </TileGrid>
      {open && (
        <PickerSheet
          title="Category"
          options={categories.map(labelOption)}
          value={value}
          onPick={onChange}
          onAdd={(name) => addLabel(vault, kind, name)}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}
