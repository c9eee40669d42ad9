import { useEffect, useId } from 'react';

import { keepAwake } from '@/platform/ui/keep-awake';

const now = () => ({ wall: Date.now(), running: performance.now() });

let last = now();
const jobs = new Set<string>();

/** Called at each touch, press and typed letter. */
export function noteActivity(): void {
  last = now();
}

/** The wall clock can be set back, and the other stops while a laptop sleeps, so whichever moved more counts. */
export const idleMs = () => Math.max(Date.now() - last.wall, performance.now() - last.running);

export const isWorking = () => jobs.size > 0;

/** Long work is not idleness: while `working`, neither Auto-lock nor the display's own timeout cuts it short. */
export function useKeepUnlocked(working: boolean) {
  const id = useId();
  useEffect(() => {
    if (!working) return;
    jobs.add(id);
    const allowSleep = keepAwake(id);
    return () => {
      jobs.delete(id);
      allowSleep();
      noteActivity();
    };
  }, [id, working]);
}
