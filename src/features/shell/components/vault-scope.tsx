import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import { OverlayHost } from '@/components/overlays/overlay';
import { shakeDetector } from '@/features/lock/shake';
import { useGateState } from '@/hooks/use-gate';
import { usePreference, useVault, VaultContext } from '@/hooks/use-vault';
import { watchAcceleration } from '@/platform/privacy/shake';

import { queriesOf } from '../vault-queries';

const CALENDAR_EVERY_MS = 5_000;
const UNDO_MS = 8_000;

function ShakeLock() {
  const vault = useVault();
  const on = usePreference('shakeLock');
  useEffect(() => (on ? watchAcceleration(shakeDetector(vault.lock)) : undefined), [on, vault]);
  return null;
}

/** Asks, rather than waits for midnight, since sleep, travel or the owner may move the clock. */
function CalendarWatch() {
  const { followCalendar } = useVault();
  useEffect(() => {
    const timer = setInterval(followCalendar, CALENDAR_EVERY_MS);
    return () => clearInterval(timer);
  }, [followCalendar]);
  return null;
}

function UndoExpiry() {
  const { state, forgetUndo } = useVault();
  const undoable = useStore(state, (now) => now.undoable);
  useEffect(() => {
    if (!undoable) return;
    const timer = setTimeout(forgetUndo, UNDO_MS);
    return () => clearTimeout(timer);
  }, [undoable, forgetUndo]);
  return null;
}

/** Mounts its children for one open vault. At lock they all go: routes, dialogs and drafts. */
export function VaultScope({ children }: { children: ReactNode }) {
  const state = useGateState();
  if (state.phase !== 'open') return null;
  return (
    <VaultContext key={state.visit} value={state.vault}>
      <QueryClientProvider client={queriesOf(state.vault)}>
        <ShakeLock />
        <CalendarWatch />
        <UndoExpiry />
        <OverlayHost>{children}</OverlayHost>
      </QueryClientProvider>
    </VaultContext>
  );
}
