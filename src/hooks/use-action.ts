import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { ZodError } from 'zod';

import { NeedsPremium, Refusal } from '@/ledger/refusal';
import { DamagedStore, isCorruption, isDiskFull } from '@/vault/errors';

/** Any failure in the owner's words. Other errors' messages may hold data, so they are never shown. */
export function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  const issue = error instanceof ZodError ? error.issues[0] : undefined;
  if (issue) return new Refusal(issue.message, issue.path[0]?.toString());
  if (isDiskFull(error))
    return new Refusal(
      'This device has no free space left, so nothing was changed. Free some and try again.',
    );
  if (error instanceof DamagedStore || isCorruption(error))
    return new Refusal(
      'Some data on this device is damaged, so nothing was changed. To repair it, lock, choose Forgot and enter your Recovery Code.',
    );
  const { name = 'Error', code } = Object(error) as { name?: string; code?: unknown };
  return new Refusal(
    `Something unexpected went wrong (${typeof code === 'string' ? code : name}), and nothing was changed. Try again.`,
  );
}

/**
 * Runs a write for a button. A second tap while it is under way is ignored, `NeedsPremium` opens the
 * Paywall, and any other failure becomes `failure`. `run` resolves to whether the write succeeded.
 * A switch passes `everyTap`, since its second tap means something new.
 */
export function useAction<Arguments extends unknown[]>(
  action: (...input: Arguments) => unknown,
  { everyTap = false } = {},
) {
  const underWay = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  async function run(...input: Arguments): Promise<boolean> {
    if (underWay.current && !everyTap) return false;
    underWay.current = true;
    setBusy(true);
    setFailure(null);
    let succeeded = false;
    try {
      await action(...input);
      succeeded = true;
    } catch (error) {
      if (error instanceof NeedsPremium) router.push('/premium');
      else setFailure(asRefusal(error).message);
    }
    underWay.current = false;
    setBusy(false);
    return succeeded;
  }

  return { run, busy, failure };
}
