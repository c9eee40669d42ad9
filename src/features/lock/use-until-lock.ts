import { useEffect, useState } from 'react';

import { useGate } from '@/hooks/use-gate';

/** State for a flow that holds secrets while no vault is open. A lock drops it, and `interrupted` then says so. */
export function useUntilLock<Value>() {
  const gate = useGate();
  const [state, setState] = useState({ value: null as Value | null, interrupted: false });
  useEffect(
    () =>
      gate.state.subscribe((now, before) => {
        if (now.visit === before.visit) return;
        setState((held) => (held.value === null ? held : { value: null, interrupted: true }));
      }),
    [gate],
  );
  return { ...state, set: (value: Value | null) => setState({ value, interrupted: false }) };
}
