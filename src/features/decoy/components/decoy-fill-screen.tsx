import { useEffect, useEffectEvent, useState } from 'react';

import { Screen } from '@/components/screen';
import { EmptyState, ErrorState } from '@/components/states';
import { usePreference, useVault } from '@/hooks/use-vault';
import { daysFrom } from '@/ledger/calendar';

import { type FillChoice, planFill, planTopUp, type Survey } from '../decoy.service';
import type { Plan } from '../plan';
import { useSurvey } from '../use-decoy';
import { FillChoiceForm } from './fill-choice-form';
import { PlanPreview } from './plan-preview';

type FlowProps = { survey: Survey; onClose: () => void };

function FirstFill({ survey, onClose }: FlowProps) {
  const vault = useVault();
  const [choice, setChoice] = useState<FillChoice>({ currency: survey.catalog.baseCurrency, total: '' });
  const [plan, setPlan] = useState<Plan | null>(null);
  if (!plan) {
    const draw = (chosen: FillChoice) => {
      setPlan(planFill(vault, survey, chosen));
      setChoice(chosen);
    };
    return (
      <FillChoiceForm choice={choice} hasWallets={survey.unused.length > 0} onDraw={draw} onClose={onClose} />
    );
  }
  return (
    <PlanPreview
      title="Preview"
      leading="back"
      survey={survey}
      drawn={plan}
      onRedraw={() => setPlan(planFill(vault, survey, choice))}
      onLeave={() => setPlan(null)}
      onAccepted={onClose}
    />
  );
}

function TopUp({ survey, onClose }: FlowProps) {
  const vault = useVault();
  const [plan, setPlan] = useState(() => planTopUp(vault, survey));
  const [isEmpty] = useState(plan.entries.length === 0);
  const hidden = usePreference('hideNumbers');
  if (isEmpty && !hidden) {
    const isCurrent = daysFrom(survey.lastDay ?? vault.today(), vault.today()) <= 3;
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
      survey={survey}
      drawn={plan}
      onRedraw={() => setPlan(planTopUp(vault, survey))}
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
  const { data: survey, isError, refetch } = useSurvey();
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (survey === null) close();
  }, [survey]);

  if (isError) {
    return (
      <Screen leading="close" onLeave={onClose} lock>
        <ErrorState onRetry={() => void refetch()} />
      </Screen>
    );
  }
  if (!survey) return <Screen />;
  return survey.lastDay ? (
    <TopUp survey={survey} onClose={onClose} />
  ) : (
    <FirstFill survey={survey} onClose={onClose} />
  );
}
