import { Button } from '@/components/controls/button';
import { Explainer } from '@/components/feedback/explainer';
import { Notice } from '@/components/feedback/notice';
import { ProgressCard } from '@/components/feedback/progress-card';
import { Step } from '@/components/layout/step';
import type { SourceProps } from '@/features/backup/components/backup-source';
import { useEntryForm } from '@/hooks/use-entry-form';
import { useGate, usePremium } from '@/hooks/use-gate';
import { useLongJob } from '@/hooks/use-long-job';
import { defaultSyncAddress } from '@/platform/system/network';

import { stageSynced } from '../join.service';
import { readServerAddress } from '../server-address';
import { AddressField, type AddressValues } from './address-field';
import { PremiumStep } from './premium-step';

/** Brings a vault from a sync server. It needs no open vault, and writes nothing. */
export function SyncSource({ keys, onStaged, onBack }: SourceProps) {
  const { device } = useGate();
  const premium = usePremium();
  const join = useLongJob(async (report, signal, address: string) => {
    const staged = await stageSynced(device, keys, { address, signal, report });
    if (signal.aborted) await staged.close();
    else onStaged(staged);
  });
  const form = useEntryForm<AddressValues>({
    defaults: { address: defaultSyncAddress() },
    save: ({ address }) => join.run(readServerAddress(address)),
    onSaved: (): void => form.reset(form.getValues()),
  });

  return (
    <Step
      title="Join a synced vault"
      onBack={onBack}
      footer={
        <Button pill icon="sync" label="Join" disabled={!premium} busy={join.busy} onPress={form.submit} />
      }
    >
      {premium ? (
        <Explainer
          icon="devices"
          title="Find your vault"
          message="Your 24 words find it on the server and open it on this device. The words themselves are never sent."
        />
      ) : (
        <PremiumStep />
      )}
      <AddressField
        control={form.control}
        hint="As in Settings, Sync, on your other device."
        onSubmit={form.submit}
      />
      {join.progress && <ProgressCard {...join.progress} />}
      {join.failure ? <Notice kind="error" title="Could not join" message={join.failure} /> : null}
    </Step>
  );
}
