import { useEffect, useRef, useState } from 'react';

import { usePreference, useVault } from '@/hooks/use-vault';
import { reportCrash } from '@/platform/system/crash-reports';
import { replaceReminders } from '@/platform/system/notifications';

import { reminderMoments } from '../due-days';
import { useDueDays, useNotificationAccess } from '../use-reminders';

/** Home reads the due days once it has drawn its figures. This wait is for an unlock that lands elsewhere. */
const HEAD_START_MS = 800;

/**
 * The system's reminders belong to the vault opened last: one that this vault cannot explain would be a sign
 * of another. They outlive the lock.
 */
export function ReminderScheduler() {
  const vault = useVault();
  const on = usePreference('remindersOn');
  const [settled, setSettled] = useState(false);
  const dueDays = useDueDays({ enabled: settled });
  const { access, ask } = useNotificationAccess();
  const known = useRef<number[]>(undefined);
  const asked = useRef(false);
  const scheduled = useRef<string>(undefined);

  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), HEAD_START_MS);
    return () => clearTimeout(timer);
  }, []);

  // Its first run has no due days yet, and so withdraws the last vault's reminders at once.
  useEffect(() => {
    const wanted = on && access === 'granted' ? reminderMoments(dueDays ?? [], vault.device.clock.now()) : [];
    if (vault.signal.aborted || scheduled.current === wanted.join()) return;
    scheduled.current = wanted.join();
    replaceReminders(wanted).catch((error: unknown) => {
      scheduled.current = undefined;
      reportCrash(error);
    });
  }, [vault, on, access, dueDays]);

  // The system's question makes sense just after a due day is added. It never greets an unlock.
  useEffect(() => {
    if (!dueDays) return;
    const before = known.current;
    known.current = reminderMoments(dueDays, vault.device.clock.now());
    const added = before && known.current.some((moment) => !before.includes(moment));
    if (!added || !on || access !== 'undecided' || asked.current) return;
    asked.current = true;
    ask().catch(reportCrash);
  }, [vault, on, access, ask, dueDays]);

  return null;
}
