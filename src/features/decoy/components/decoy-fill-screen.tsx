import { useEffect, useEffectEvent, useState } from 'react';

import { EmptyState, ErrorState } from '@/components/feedback/states';
import { Screen } from '@/components/layout/screen';
import { usePreference, useVault } from '@/hooks/use-vault';
import { daysFrom } from '@/ledger/calendar';

import { type FillChoice, planFill, planTopUp, type Snapshot } from '../decoy.service';
import type { Plan } from '../plan';
import { useSnapshot } from '../use-decoy';
import { FillChoiceForm } from './fill-choice-form';
import { PlanPreview } from './plan-preview';

type FlowProps = { snapshot: Snapshot; onClose: () => void };

function FirstFill({ snapshot, onClose }: FlowProps) {
  const vault = useVault();
  const [choice, setChoice] = useState<FillChoice>({ currency: snapshot.catalog.baseCurrency, total: '' });
  const [plan, setPlan] = useState<Plan | null>(null);
  if (!plan) {
    const draw = (chosen: FillChoice) => {
      setPlan(planFill(vault, snapshot, chosen));
      setChoice(chosen);
    };
    return (
      <FillChoiceForm
        choice={choice}
        hasWallets={snapshot.unused.length > 0}
        onDraw={draw}
        onClose={onClose}
      />
    );
  }
  return (
    <PlanPreview
      title="Preview"
      leading="back"
      snapshot={snapshot}
      drawn={plan}
      onRedraw={() => setPlan(planFill(vault, snapshot, choice))}
      onLeave={() => setPlan(null)}
      onAccepted={onClose}
    />
  );
}

function TopUp({ snapshot, onClose }: FlowProps) {
  const vault = useVault();
  const [plan, setPlan] = useState(() => planTopUp(vault, snapshot));
  const [isEmpty] = useState(plan.entries.length === 0);
  const hidden = usePreference('hideNumbers');
  if (isEmpty && !hidden) {
    const isCurrent = daysFrom(snapshot.lastDay ?? vault.today(), vault.today()) <= 3;
    return (
      <Screen title="Missing days" leading="close" onLeave={onClose} lock>
        <EmptyState
          icon={isCurrent ? 'done' : 'wallet'}
          title={isCurrent ? 'Up to date' : 'Nothing to go on'}
          message={
            isCurrent
              ? 'The last entry is recent enough. Come back in a few days.'
              : 'That vault has no everyday wallet with money in it. Unlock it and add one, then come back.'
          }
          action={{ label: 'Done', onPress: onClose }}
        />
      </Screen>
    );
  }
  return (
    <PlanPreview
      title="Missing days"
      leading="close"
      snapshot={snapshot}
      drawn={plan}
      onRedraw={() => setPlan(planTopUp(vault, snapshot))}
      onLeave={onClose}
      onAccepted={onClose}
    />
  );
}

/**
 * Fills an empty decoy or tops up a used one. Where there is none it shows nothing and closes. An unlock
 * code alone can reach it, so it never uses the word.
 */
export function DecoyFillScreen({ onClose }: { onClose: () => void }) {
  const { data: snapshot, isError, refetch } = useSnapshot();
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (snapshot === null) close();
  }, [snapshot]);

  if (isError) {
    return (
      <Screen leading="close" onLeave={onClose} lock>
        <ErrorState onRetry={() => void refetch()} />
      </Screen>
    );
  }
  if (!snapshot) return <Screen />;
  return snapshot.lastDay ? (
    <TopUp snapshot={snapshot} onClose={onClose} />
  ) : (
    <FirstFill snapshot={snapshot} onClose={onClose} />
  );
}
