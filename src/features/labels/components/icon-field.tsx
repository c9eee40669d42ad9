import { useState } from 'react';

import { Tile, TileGrid } from '@/components/controls/tile';
import { Field, SelectBox } from '@/components/forms/field';
import { Sheet } from '@/components/overlays/sheet';
import type { IconName } from '@/constants/icons';

import { CATEGORY_ICONS } from '../category-icon';

export function IconField({ value, onChange }: { value: IconName; onChange: (icon: IconName) => void }) {
  const [open, setOpen] = useState(false);
  function choose(icon: IconName) {
    setOpen(false);
    onChange(icon);
  }
  return (
    <Field label="Icon">
      <SelectBox
        label="Icon"
        icon={value}
        text={CATEGORY_ICONS.find(([icon]) => icon === value)?.[1]}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title="Icon" onClose={() => setOpen(false)}>
          <TileGrid label="Icon">
            {CATEGORY_ICONS.map(([icon, label]) => (
              <Tile
                key={icon}
                icon={icon}
                label={label}
                selected={icon === value}
                onPress={() => choose(icon)}
              />
            ))}
          </TileGrid>
        </Sheet>
      )}
    </Field>
  );
}
