import { useEffect, useState } from 'react';

import { RowCard } from '@/components/cards/card';
import { SettingsRow } from '@/components/cards/list-row';
import { ErrorState, Loaded } from '@/components/feedback/states';
import { Step } from '@/components/layout/step';
import { asRefusal } from '@/hooks/use-action';
import { useVault } from '@/hooks/use-vault';

import type { Decoy } from '../decoy.service';
import { useDecoy } from '../use-decoy';
import { CopyFlow } from './copy/copy-flow';
import { InventFlow, TopUpFlow } from './invent/invent-flow';
import { PromptNotice } from './prompt-notice';

const TITLE = 'Fill the decoy';

type Props = {
  /** Opens the update at once, where there is one. */
  startWithUpkeep?: boolean;
  onClose: () => void;
};

function Ways({ decoy, startWithUpkeep, onClose }: Props & { decoy: Decoy }) {
  const { upkeep } = decoy.status;
  const [way, setWay] = useState<typeof upkeep | 'invent'>(startWithUpkeep ? upkeep : null);
  const flow = { decoy, onBack: () => setWay(null), onAccepted: onClose };
  if (way === 'copy') return <CopyFlow {...flow} />;
  if (way === 'top-up') return <TopUpFlow {...flow} />;
  if (way === 'invent') return <InventFlow {...flow} />;

  return (
    <Step title={TITLE} intro="You see everything first. Nothing is saved until you accept." onBack={onClose}>
      <RowCard>
        {upkeep === 'top-up' && (
          <SettingsRow
            icon="history"
            title="Add the missing days"
            subtitle="Goes on with the same pay, bills and habits"
            onPress={() => setWay('top-up')}
          />
        )}
        <SettingsRow
          icon="copy"
          title={upkeep === 'copy' ? 'Bring up to date' : 'Copy everyday wallets'}
          subtitle={
            upkeep === 'copy'
              ? 'Copies what is new, corrected or deleted'
              : 'The safest way: true transactions convince someone who knows you'
          }
          onPress={() => setWay('copy')}
        />
        <SettingsRow
          icon="edit"
          title="Invent a history"
          subtitle="For when you have none to copy yet"
          onPress={() => setWay('invent')}
        />
      </RowCard>
      <PromptNotice />
    </Step>
  );
}

/** The ways to fill the decoy. Show it only after the decoy code, or on the Codes page. */
export function DecoyFillScreen(props: Props) {
  const query = useDecoy();
  const { forgetUndo } = useVault();
  // Under a preview, an Undo would seem to be about the decoy, and would change the real books.
  useEffect(forgetUndo, [forgetUndo]);
  if (query.data) return <Ways decoy={query.data} {...props} />;
  return (
    <Step title={TITLE} onBack={props.onClose}>
      {query.error ? (
        <ErrorState message={asRefusal(query.error).message} onRetry={() => void query.refetch()} />
      ) : (
        <Loaded query={query}>{() => null}</Loaded>
      )}
    </Step>
  );
}
