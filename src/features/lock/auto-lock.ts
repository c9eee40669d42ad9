import { AppState, type AppStateStatus } from 'react-native';

import { idleMs, isWorking, noteActivity } from '@/hooks/user-activity';
import { type HandOver, pendingHandOver } from '@/platform/files/hand-over';
import { spareSharedFiles } from '@/platform/files/scratch-files';
import type { Gate } from '@/vault/gate';

import { ABSENCE_LIMIT_MS, type Moment, timeAway } from './absence';

/** How long past its time a lock may wait for the system's file picker or a permission prompt. */
const HAND_OVER_GRACE_MS = 5 * 60_000;
/** Before a vault is open. Copying 24 words by hand takes minutes without a touch. */
const SETUP_IDLE_MINUTES = 15;
const IDLE_CHECK_MS = 1000;

const isAway = (status: AppStateStatus) => status === 'background' || status === 'inactive';

const preferencesOf = (gate: Gate) => gate.openVault()?.state.getState().preferences;

/** Locks. While an answer of the system's is awaited it only asks for the code, so that the work can go on. */
function lockOverdue(gate: Gate, overdueMs: number, handOver: HandOver | null) {
  function lock() {
    if (handOver) spareSharedFiles();
    gate.lock();
  }
  if (!handOver?.moreToDo || overdueMs >= HAND_OVER_GRACE_MS) return lock();
  const state = gate.state.getState();
  if (state.phase !== 'open' || state.suspended) return;
  gate.suspend();
  void handOver.moreToDo.then((goesOn) => goesOn || state.vault.signal.aborted || lock());
}

/** Locks when the app is left. `onAway` is given true until it is known whether coming back must lock. */
export function watchAbsence(gate: Gate, onAway: (away: boolean) => void) {
  const { clock } = gate.device;
  const moment = async (): Promise<Moment> => ({ wall: clock.now(), uptime: await clock.uptime() });
  let absence: ReturnType<typeof begin> | null = null;
  let changes = 0;

  function begin() {
    const handOver = pendingHandOver();
    // Where timers run in the background, the keys go without waiting for the return.
    const timers = [0, HAND_OVER_GRACE_MS].map((overdue) =>
      setTimeout(() => lockOverdue(gate, overdue, handOver), ABSENCE_LIMIT_MS + overdue),
    );
    return { since: moment(), handOver, stop: () => timers.forEach(clearTimeout) };
  }

  async function follow(status: AppStateStatus) {
    const change = ++changes;
    if (isAway(status)) {
      onAway(true);
      absence ??= begin();
      // An iPhone is only inactive under Control Centre or an alert, which is not leaving.
      if (status !== 'background') return;
      if (preferencesOf(gate)?.lockOnLeaving === 'at-once') lockOverdue(gate, 0, absence.handOver);
      // The system may end the app before any lock, so deleted text is erased now.
      void gate.openVault()?.compact({ always: true });
      return;
    }
    if (absence) {
      const { since, handOver, stop } = absence;
      absence = null;
      stop();
      const away = await Promise.all([since, moment()]).then(
        ([left, back]) => timeAway(left, back),
        () => Infinity,
      );
      if (away > ABSENCE_LIMIT_MS) lockOverdue(gate, away - ABSENCE_LIMIT_MS, handOver);
    }
    if (change === changes) onAway(false);
  }

  if (isAway(AppState.currentState)) void follow(AppState.currentState);
  const subscription = AppState.addEventListener('change', (status) => void follow(status));
  return () => {
    absence?.stop();
    subscription.remove();
  };
}

/** Locks when nothing has been touched for the chosen time, counted from now. */
export function watchIdleness(gate: Gate) {
  noteActivity();
  const timer = setInterval(() => {
    const overdue = idleMs() - (preferencesOf(gate)?.idleLockMinutes ?? SETUP_IDLE_MINUTES) * 60_000;
    const handOver = pendingHandOver();
    // A job that waits on a sheet which nobody answers is not at work.
    if (overdue >= 0 && (handOver || !isWorking())) lockOverdue(gate, overdue, handOver);
  }, IDLE_CHECK_MS);
  return () => clearInterval(timer);
}
