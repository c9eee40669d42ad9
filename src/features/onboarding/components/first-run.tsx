import { Notice } from '@/components/feedback/notice';
import type { Source } from '@/features/codes/components/source-step';
import { useUntilLock } from '@/features/lock/use-until-lock';
import { useGate } from '@/hooks/use-gate';
import { ENTROPY_BYTES } from '@/vault/keys/recovery-words';

import { NewVaultFlow } from './new-vault-flow';
import { RestoreFlow } from './restore-flow';
import { Welcome } from './welcome';

export function FirstRun() {
  const { crypto } = useGate().device;
  const path = useUntilLock<'new' | Source>();
  // Kept through Back, since the words may be on paper already. Not through a lock: anyone could then read them.
  const entropy = useUntilLock<Uint8Array>();
  const back = () => path.set(null);

  function start() {
    entropy.set(entropy.value ?? crypto.random(ENTROPY_BYTES));
    path.set('new');
  }

  if (path.value === 'new') return entropy.value && <NewVaultFlow entropy={entropy.value} onBack={back} />;
  if (path.value) return <RestoreFlow source={path.value} onBack={back} />;

  const outcome = entropy.interrupted
    ? 'A new vault will get different ones, so write those down instead.'
    : 'Nothing was saved on this device. Start again when you are ready.';
  const notice = (path.interrupted || entropy.interrupted) && (
    <Notice
      kind="warning"
      icon="lock"
      title="Setup was closed while you were away"
      message={`The words were cleared, so that nobody else could read them. ${outcome}`}
    />
  );
  return <Welcome notice={notice} onStart={start} onRestore={path.set} />;
}
