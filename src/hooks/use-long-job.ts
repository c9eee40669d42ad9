import { useEffect, useRef, useState } from 'react';

import type { Progress, OnProgress } from '@/ledger/progress';

import { useAction } from './use-action';
import { useKeepUnlocked } from './user-activity';

const DRAW_EVERY_MS = 100;

/** `useAction` for work that takes a while: it shows its progress, and stops at `cancel` or when the screen goes. */
export function useLongJob<Arguments extends unknown[]>(
  job: (report: OnProgress, signal: AbortSignal, ...input: Arguments) => Promise<void>,
) {
  const [progress, setProgress] = useState<Progress | null>(null);
  const current = useRef<AbortController>(null);
  useEffect(() => () => current.current?.abort(), []);

  const action = useAction((...input: Arguments) => {
    current.current = new AbortController();
    const { signal } = current.current;
    let drawnAt = -Infinity;
    async function report(next: Progress) {
      if (performance.now() - drawnAt >= DRAW_EVERY_MS) {
        setProgress(next);
        // A phone's cryptography and file calls never yield to the screen by themselves.
        await new Promise((resolve) => setTimeout(resolve));
        drawnAt = performance.now();
      }
      if (signal.aborted) throw new Error('The job was cancelled.');
    }
    return job(report, signal, ...input)
      .catch((error: unknown) => {
        if (!signal.aborted) throw error;
      })
      .finally(() => setProgress(null));
  });
  useKeepUnlocked(action.busy);

  return {
    ...action,
    progress,
    run: async (...input: Arguments) => (await action.run(...input)) && !current.current?.signal.aborted,
    cancel: () => current.current?.abort(),
  };
}
