import { useState } from 'react';

import { SettingsRow } from '@/components/cards/list-row';
import { Button } from '@/components/controls/button';
import { Segment } from '@/components/controls/segment';
import { Notice } from '@/components/feedback/notice';
import { Field } from '@/components/forms/field';
import { Sheet } from '@/components/overlays/sheet';
import { useAction } from '@/hooks/use-action';
import { usePreference, useVault } from '@/hooks/use-vault';
import type { Preferences } from '@/vault/preferences';

const ON_LEAVING = {
  label: 'On leaving the app',
  options: [
    { value: 'at-once', label: 'At once' },
    { value: 'after-30s', label: 'After 30 s' },
  ],
} as const;

const WHEN_UNTOUCHED = {
  label: 'When untouched for',
  options: ['1', '5', '15'].map((value) => ({ value, label: `${value} min` })),
};

export function AutoLockRow() {
  const vault = useVault();
  const onLeaving = usePreference('lockOnLeaving');
  const minutes = usePreference('idleLockMinutes');
  const [open, setOpen] = useState(false);
  const save = useAction((change: Partial<Preferences>) => vault.setPreferences(change), { everyTap: true });
  const close = () => setOpen(false);
  return (
    <>
      <SettingsRow
        icon="timer"
        title="Auto-lock"
        subtitle={`${onLeaving === 'at-once' ? 'On leaving' : '30 s away'}, or ${minutes} min untouched`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title="Auto-lock" onClose={close} footer={<Button label="Done" onPress={close} />}>
          <Field label={ON_LEAVING.label} hint="Turning the screen off counts as leaving.">
            <Segment
              {...ON_LEAVING}
              value={onLeaving}
              onChange={(lockOnLeaving) => void save.run({ lockOnLeaving })}
            />
          </Field>
          <Field label={WHEN_UNTOUCHED.label} hint="It waits for a backup, an import or other long work.">
            <Segment
              {...WHEN_UNTOUCHED}
              value={String(minutes)}
              onChange={(chosen) => void save.run({ idleLockMinutes: Number(chosen) })}
            />
          </Field>
          {save.failure ? <Notice kind="error" message={save.failure} /> : null}
        </Sheet>
      )}
    </>
  );
}
