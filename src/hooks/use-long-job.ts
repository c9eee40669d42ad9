import { useEffect, useRef, useState } from 'react';

import type { Headway, OnHeadway } from '@/ledger/headway';

import { useAction } from './use-action';

const DRAW_EVERY_MS = 100;

/** `useAction` for work that takes a while: it shows its headway, and stops when the screen goes. */
export function useLongJob<Arguments extends unknown[]>(
  job: (report: OnHeadway, signal: AbortSignal, ...input: Arguments) => Promise<void>,
) {
  const [headway, setHeadway] = useState<Headway | null>(null);
  const current = useRef<AbortController>(null);
  useEffect(() => () => current.current?.abort(), []);

  const action = useAction((...input: Arguments) => {
    current.current = new AbortController();
    const { signal } = current.current;
    let drawnAt = -Infinity;
    async function report(next: Headway) {
      if (performance.now() - drawnAt >= DRAW_EVERY_MS) {
        setHeadway(next);
        // A phone's cryptography and file calls never yield to the screen by themselves.
        await new Promise((resolve) => setTimeout(resolve));
        drawnAt = performance.now();
      }
      if (signal.aborted) throw new Error('The screen was left.');
    }
    return job(report, signal, ...input).finally(() => setHeadway(null));
  });

  return { ...action, headway };
}
