import { useEffect, useState } from 'react';

import { RowCard, Section } from '@/components/cards/card';
import { SettingsRow } from '@/components/cards/list-row';
import { Button } from '@/components/controls/button';
import { Explainer } from '@/components/feedback/explainer';
import { Notice } from '@/components/feedback/notice';
import { Step } from '@/components/layout/step';
import { DeleteDialog } from '@/components/overlays/delete-dialog';
import { type Source, SourceStep, useStagedVault } from '@/features/codes/components/source-step';
import { type Proof, RestoreSteps } from '@/features/onboarding/components/restore-flow';
import type { Damage } from '@/vault/damage';
import type { Role, SourceKeys } from '@/vault/keys/keys';
import type { OwnerAccess } from '@/vault/owner-access';

import { lossText } from '../loss-text';

const NAMES = { real: 'vault', decoy: 'decoy' };

function Sources({ onChoose }: { onChoose: (source: Source) => void }) {
  return (
    <RowCard>
      <SettingsRow icon="restore" title="Restore from a backup" onPress={() => onChoose('backup')} />
      <SettingsRow icon="sync" title="Join a synced vault" onPress={() => onChoose('sync')} />
    </RowCard>
  );
}

/** For files so damaged that the words cannot even be tried on them. */
export function ReinstallFlow({ proof, onBack }: { proof: Proof; onBack: () => void }) {
  const [source, setSource] = useState<Source | null>(null);
  if (source) return <RestoreSteps source={source} proof={proof} onBack={() => setSource(null)} />;
  return (
    <Step title="Recovery" onBack={onBack}>
      <Notice
        kind="warning"
        title="The data on this device cannot be read"
        message="You can bring your vault back from a backup or from sync. The files that are here will be set aside, until you erase them under Codes and recovery."
      />
      <Sources onChoose={setSource} />
    </Step>
  );
}

export type Repair = { access: OwnerAccess; role: Role; damage: Damage; keys: SourceKeys };

type RepairFlowProps = Repair & { onBack: () => void; onRepaired: () => Promise<void> };

/** For one damaged vault: keep what is left of it, or fetch it from elsewhere. Nothing is written before the owner agrees. */
export function RepairFlow({ access, role, damage, keys, onBack, onRepaired }: RepairFlowProps) {
  const { remains, loss } = damage;
  const [source, setSource] = useState<Source | 'remains' | null>(null);
  const [fetched, setFetched] = useStagedVault();
  useEffect(() => () => void remains?.close(), [remains]);
  const chosen = source === 'remains' ? remains : fetched;
  const name = NAMES[role];
  const untouched = access.decoy ? ` Your ${NAMES[role === 'real' ? 'decoy' : 'real']} is not touched.` : '';

  function chooseAgain() {
    setSource(null);
    setFetched(undefined);
  }

  if (source && source !== 'remains' && !fetched)
    return <SourceStep source={source} keys={keys} onBack={chooseAgain} onStaged={setFetched} />;
  return (
    <Step
      title="Recovery"
      onBack={onBack}
      footer={
        <>
          {remains && <Button label="Repair" onPress={() => setSource('remains')} />}
          {role === 'decoy' && <Button variant="quiet" label="Not now" onPress={onBack} />}
        </>
      }
    >
      <Explainer
        icon="warning"
        tone="warning"
        title={remains ? `Part of your ${name} is damaged` : `Your ${name} cannot be read`}
        message={remains ? lossText(loss) : 'You can bring it back from a backup or from sync.'}
      />
      <Section title={remains ? 'Or replace it' : 'Replace it'}>
        <Sources onChoose={setSource} />
      </Section>
      {chosen && (
        <DeleteDialog
          title={fetched ? `Replace your ${name}?` : `Repair your ${name}?`}
          message={
            fetched
              ? `The damaged ${name} is erased for good, with anything that this copy lacks.${untouched}`
              : `The damaged part is erased for good.${untouched}`
          }
          confirmLabel={fetched ? 'Erase and replace' : 'Erase it and repair'}
          onDelete={() => access.repair(role, damage, chosen).then(onRepaired)}
          onCancel={chooseAgain}
        />
      )}
    </Step>
  );
}
