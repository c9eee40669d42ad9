import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { Loaded } from '@/components/feedback/states';
import { Step } from '@/components/layout/step';
import { useVault } from '@/hooks/use-vault';

import type { CopyChoices } from '../../copy/choices';
import { openCopy } from '../../copy/copy.service';
import type { FlowProps } from '../preview-screen';
import { CopyPreview } from './copy-preview';
import { WalletTicks } from './wallet-ticks';

/** Tick, look, accept. Once wallets are remembered, it starts with the look. */
export function CopyFlow({ decoy, onBack, onAccepted }: FlowProps) {
  const vault = useVault();
  /** The choices that the books were last read for, and those made since. */
  const [asked, setAsked] = useState<CopyChoices>();
  const [edited, setEdited] = useState<CopyChoices>();
  const [ticking, setTicking] = useState(false);
  const query = useQuery({
    queryKey: ['decoy-copy', asked],
    queryFn: () => openCopy(vault, decoy, asked),
    staleTime: 'static',
    gcTime: 0,
  });
  const isUpdate = decoy.recipe.method === 'copied';
  const title = isUpdate ? 'Bring up to date' : 'Preview';
  if (!query.data) {
    return (
      <Step title={title} onBack={onBack}>
        <Loaded query={query}>{() => null}</Loaded>
      </Step>
    );
  }

  function backToTicks() {
    setEdited(undefined);
    setTicking(true);
  }

  const { source, choices: unedited } = query.data;
  const choices = edited ?? unedited;
  const hasPreview = choices.wallets.length > 0 || isUpdate;
  if (ticking || !hasPreview) {
    const preview = (wallets: string[]) => {
      setAsked({ ...unedited, wallets });
      setEdited(edited && { ...edited, wallets });
      setTicking(false);
    };
    return (
      <WalletTicks
        source={source}
        ticked={choices.wallets}
        allowNone={isUpdate}
        onDone={preview}
        onBack={hasPreview && (isUpdate || edited) ? () => setTicking(false) : onBack}
      />
    );
  }
  return (
    <CopyPreview
      title={title}
      source={source}
      choices={choices}
      edited={edited !== undefined}
      onChange={setEdited}
      onChangeWallets={() => setTicking(true)}
      onBack={isUpdate ? onBack : backToTicks}
      onAccepted={onAccepted}
    />
  );
}
