import { useState } from 'react';

import type { Source } from '@/features/codes/components/source-step';

import { NewVaultFlow } from './new-vault-flow';
import { RestoreFlow } from './restore-flow';
import { Welcome } from './welcome';

export function FirstRun() {
  const [path, setPath] = useState<'new' | Source | null>(null);
  const back = () => setPath(null);
  if (path === null) return <Welcome onStart={() => setPath('new')} onRestore={setPath} />;
  return path === 'new' ? <NewVaultFlow onBack={back} /> : <RestoreFlow source={path} onBack={back} />;
}
