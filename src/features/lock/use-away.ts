import { useEffect, useState } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { useGate } from '@/hooks/use-gate';

import { ABSENCE_LIMIT_MS, type Moment, stayedAwayTooLong } from './absence';

const isAway = (status: AppStateStatus) => status === 'background' || status === 'inactive';

/** True while the app is not in front, and until it is known whether coming back must lock it. */
export function useAway(): boolean {
  const gate = useGate();
  const [away, setAway] = useState(false);

  useEffect(() => {
    const { clock } = gate.device;
    const moment = async (): Promise<Moment> => ({ wall: clock.now(), uptime: await clock.uptime() });
    let left: Promise<Moment> | null = null;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let changes = 0;

    async function follow(status: AppStateStatus) {
      const change = ++changes;
      if (isAway(status)) {
        setAway(true);
        left ??= moment();
        // Where timers run in the background, the keys go without waiting for the return.
        timer ??= setTimeout(() => gate.lock(), ABSENCE_LIMIT_MS);
        return;
      }
      const since = left;
      clearTimeout(timer);
      [left, timer] = [null, undefined];
      const tooLong =
        since &&
        (await Promise.all([since, moment()]).then(
          ([a, b]) => stayedAwayTooLong(a, b),
          () => true,
        ));
      if (tooLong) gate.lock();
      if (change === changes) setAway(false);
    }

    if (isAway(AppState.currentState)) void follow(AppState.currentState);
    const subscription = AppState.addEventListener('change', (status) => void follow(status));
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [gate]);

  return away;
}
