import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { RowCard } from '@/components/cards/card';
import { SettingsRow } from '@/components/cards/list-row';
import { Button } from '@/components/controls/button';
import { Explainer } from '@/components/feedback/explainer';
import { Notice } from '@/components/feedback/notice';
import { FormSheet } from '@/components/forms/form';
import { Screen } from '@/components/layout/screen';
import { useAction } from '@/hooks/use-action';
import { useEntryForm } from '@/hooks/use-entry-form';
import { usePremium } from '@/hooks/use-gate';
import { usePreference, useVault } from '@/hooks/use-vault';
import { defaultSyncAddress } from '@/platform/system/network';

import { syncAfresh } from '../sync-query';
import { startSyncOver, turnSyncOff, turnSyncOn } from '../sync.service';
import { useSyncStatus } from '../use-sync';
import { AddressField, type AddressValues } from './address-field';
import { EraseRow } from './erase-row';
import { SyncStatus } from './sync-status';

const FRAME = { title: 'Sync', leading: 'back' } as const;

function useAddressForm(onSaved: () => void, otherwise = defaultSyncAddress()) {
  const vault = useVault();
  return useEntryForm<AddressValues>({
    defaults: { address: usePreference('syncLink')?.address ?? otherwise },
    save: ({ address }) => turnSyncOn(vault, address),
    onSaved,
  });
}

/** `erasedAt` is the server on which the owner has just erased the vault. */
function SyncIsOff({
  erasedAt,
  setErasedAt,
}: {
  erasedAt?: string;
  setErasedAt: (address?: string) => void;
}) {
  const form = useAddressForm(() => setErasedAt(), erasedAt);
  const address = useWatch({ control: form.control, name: 'address' });
  const label = usePremium() ? 'Turn on sync' : 'Turn on sync with Premium';
  return (
    <Screen
      {...FRAME}
      footer={<Button pill icon="sync" label={label} busy={form.saving} onPress={form.submit} />}
    >
      {erasedAt && <Notice kind="success" message={`${erasedAt} now holds no copy of this vault.`} />}
      <Explainer
        icon="devices"
        title="The same books on every device"
        message="Records and photos are encrypted here before they are sent, so the server cannot read them. If you lose this device, your 24 words bring them back."
      />
      <AddressField
        control={form.control}
        hint="The server sees when this device connects and how much it sends."
        onSubmit={form.submit}
      />
      {form.failure ? <Notice kind="error" message={form.failure} /> : null}
      <RowCard>
        <EraseRow address={address} onErased={setErasedAt} />
      </RowCard>
    </Screen>
  );
}

function AddressSheet({ onClose }: { onClose: () => void }) {
  const queries = useQueryClient();
  const form = useAddressForm(() => {
    void syncAfresh(queries);
    onClose();
  });
  return (
    <FormSheet form={form} title="Change the server" onClose={onClose}>
      <AddressField
        control={form.control}
        hint="A new server is sent everything, and the old one keeps its copy until you erase it. Change it on your other devices too."
        onSubmit={form.submit}
      />
    </FormSheet>
  );
}

function SyncIsOn({ onErased }: { onErased: (address: string) => void }) {
  const vault = useVault();
  const { phase } = useSyncStatus();
  const skipped = usePreference('syncSkipped');
  const queries = useQueryClient();
  const address = usePreference('syncLink')?.address ?? '';
  const [moving, setMoving] = useState(false);
  const change = useAction((how: () => Promise<void>) => how());
  const startOver = (mayReopen: boolean) =>
    change.run(() => startSyncOver(vault, { mayReopen }).finally(() => void syncAfresh(queries)));
  return (
    <Screen {...FRAME}>
      <SyncStatus onResend={() => startOver(true)} />
      {skipped > 0 && (
        <Notice
          kind="warning"
          title={skipped === 1 ? '1 record was skipped' : `${skipped} records were skipped`}
          message="Sync passes over a record that is forged, replayed, damaged or from a newer version of the app. Your books were not changed by it."
          action={{ label: 'Check again', onPress: () => startOver(false) }}
          onDismiss={() => change.run(() => vault.setPreferences({ syncSkipped: 0 }))}
        />
      )}
      {change.failure ? <Notice kind="error" message={change.failure} /> : null}
      <RowCard>
        <SettingsRow
          icon="sync"
          title="Sync this device"
          subtitle="Turning it off leaves the encrypted copy on the server"
          value
          onValueChange={() => change.run(() => turnSyncOff(vault))}
        />
        <SettingsRow icon="devices" title="Server" subtitle={address} onPress={() => setMoving(true)} />
        <EraseRow address={address} onErased={onErased} />
      </RowCard>
      {phase !== 'erased' && (
        <Notice
          title="To add a device"
          message="Install the app there and choose “Join a synced vault”. It asks for your 24 words and this server’s address."
        />
      )}
      {moving && <AddressSheet onClose={() => setMoving(false)} />}
    </Screen>
  );
}

export function SyncScreen() {
  const [erasedAt, setErasedAt] = useState<string>();
  return usePreference('syncOn') ? (
    <SyncIsOn onErased={setErasedAt} />
  ) : (
    <SyncIsOff erasedAt={erasedAt} setErasedAt={setErasedAt} />
  );
}
