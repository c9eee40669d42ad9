import { Workbox } from 'workbox-window';

import type { Gate, GateState } from '@/vault/gate';

/** Not `in-use`: another tab may then have a vault open. */
const isShut = (state: GateState) =>
  state.phase === 'failed'
    ? state.failure !== 'in-use'
    : state.phase !== 'starting' && state.phase !== 'open';

/** Keeps the app for offline use. A newer build takes over only while it is locked and nothing has been typed. */
export function watchUpdates(gate: Gate): () => void {
  // Some private windows have no service workers.
  if (__DEV__ || !('serviceWorker' in navigator)) return () => {};
  const worker = new Workbox('sw.js');
  const watching = new AbortController();
  let untouched = true;
  let nextStep: (() => unknown) | null = null;

  function advance(step = nextStep) {
    const may = untouched && isShut(gate.state.getState()) && !watching.signal.aborted;
    nextStep = may ? null : step;
    if (may) step?.();
  }
  const takeOver = () => worker.messageSkipWaiting();
  const restart = () => gate.stop().finally(() => location.reload());

  worker.addEventListener('waiting', () => {
    worker.addEventListener('controlling', () => advance(restart));
    advance(takeOver);
  });
  for (const input of ['pointerdown', 'keydown'])
    window.addEventListener(input, () => (untouched = false), { capture: true, signal: watching.signal });
  const unsubscribe = gate.state.subscribe((now, before) => {
    if (now.visit !== before.visit) untouched = true;
    advance();
  });
  // Where it is refused, the app still runs while its host can be reached.
  worker.register().catch(() => {});

  return () => {
    unsubscribe();
    watching.abort();
  };
}
