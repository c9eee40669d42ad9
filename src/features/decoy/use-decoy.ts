import { useQuery } from '@tanstack/react-query';

import { useAction } from '@/hooks/use-action';
import { useGate } from '@/hooks/use-gate';
import { useToday, useVault } from '@/hooks/use-vault';

import { acceptPlan, readFreshness, type Survey, surveyDecoy } from './decoy.service';
import type { Plan } from './plan';

const FRESHNESS_KEY = 'other-vault-age';

/** Read again at each mount, since the decoy may have been made or removed meanwhile. */
export function useFreshness({ enabled = true } = {}) {
  const [gate, vault] = [useGate(), useVault()];
  return useQuery({
    queryKey: [FRESHNESS_KEY, useToday()],
    queryFn: () => readFreshness(gate, vault),
    staleTime: 0,
    refetchOnWindowFocus: false,
    enabled,
  });
}

/** Kept only while its screen shows. */
export function useSurvey() {
  const [gate, vault] = [useGate(), useVault()];
  return useQuery({ queryKey: ['other-vault-survey'], queryFn: () => surveyDecoy(gate, vault), gcTime: 0 });
}

export function useAcceptance(survey: Survey, onAccepted: (plan: Plan) => void) {
  const [gate, vault] = [useGate(), useVault()];
  return useAction(async (plan: Plan) => {
    await acceptPlan(gate, vault, survey, plan);
    await vault.queries.invalidateQueries({ queryKey: [FRESHNESS_KEY] });
    if (!vault.signal.aborted) onAccepted(plan);
  });
}
