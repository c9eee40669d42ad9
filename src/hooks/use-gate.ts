import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Gate } from '@/vault/gate';

export const GateContext = createContext<Gate | null>(null);

export function useGate(): Gate {
  const gate = use(GateContext);
  if (!gate) throw new Error('useGate needs the root layout above it.');
  return gate;
}

export const useGateState = () => useStore(useGate().state);

export const usePremium = () => useStore(useGate().device.entitlement.known, ({ premium }) => premium);
