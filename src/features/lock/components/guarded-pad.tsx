import { type ReactNode, useEffect, useState } from 'react';

import { CodePad } from '@/components/controls/code-pad';
import { useGate } from '@/hooks/use-gate';
import { FORGIVE_EVERY_MINUTES } from '@/vault/keys/lockout';

const WHY_THE_WAIT = `Wrong codes add up, even after a right one. One is forgiven every ${FORGIVE_EVERY_MINUTES} minutes.`;

const clockText = (seconds: number) => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

type GuardedPadProps = { check: (code: string) => Promise<boolean>; corner?: ReactNode };

/** The pad for an existing code, with the lockout's countdown. `check` counts the attempt. */
export function GuardedPad({ check, corner }: GuardedPadProps) {
  const { lockout } = useGate();
  const [wait, setWait] = useState(0);
  const [failures, setFailures] = useState(0);
  const [problem, setProblem] = useState<string | null>(null);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let showing = true;
    async function countDown() {
      // An unreadable count leaves the pad usable, and the attempt then fails with the error.
      const remaining = await lockout.remainingWait().catch(() => 0);
      if (!showing) return;
      setWait(remaining);
      if (remaining === 0) return;
      setProblem(null);
      timer = setTimeout(countDown, remaining % 1000 || 1000);
    }
    void countDown();
    return () => {
      showing = false;
      clearTimeout(timer);
    };
  }, [lockout, failures]);

  async function submit(code: string) {
    setProblem(null);
    const right = await check(code).catch(() => null);
    if (right) return true;
    setFailures((count) => count + 1);
    setProblem(right === null ? 'That could not be checked. Try again.' : 'Wrong code');
    return false;
  }

  const waiting = wait > 0;
  return (
    <CodePad
      onCode={submit}
      disabled={waiting}
      message={waiting ? `Try again in ${clockText(Math.ceil(wait / 1000))}` : problem}
      detail={waiting ? WHY_THE_WAIT : null}
      alarming={!waiting}
      corner={corner}
    />
  );
}
