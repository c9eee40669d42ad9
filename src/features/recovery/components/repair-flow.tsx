import { useState } from 'react';

import { RowCard } from '@/components/cards/card';
import { SettingsRow } from '@/components/cards/list-row';
import { Notice } from '@/components/feedback/notice';
import { Step } from '@/components/layout/step';
import type { Source } from '@/features/codes/components/source-step';
import { type Proof, RestoreSteps } from '@/features/onboarding/components/restore-flow';

export function RepairFlow({ proof, onBack }: { proof: Proof; onBack: () => void }) {
  const [source, setSource] = useState<Source | null>(null);
  if (source) return <RestoreSteps source={source} proof={proof} onBack={() => setSource(null)} />;
  return (
    <Step title="Recovery" onBack={onBack}>
      <Notice
        kind="warning"
        title="The data on this device cannot be read"
        message="You can bring your vault back from a backup or from sync. The files that are here will be set aside, not erased."
      />
      <RowCard>
        <SettingsRow icon="restore" title="Restore from a backup" onPress={() => setSource('backup')} />
        <SettingsRow icon="sync" title="Join a synced vault" onPress={() => setSource('sync')} />
      </RowCard>
    </Step>
  );
}
