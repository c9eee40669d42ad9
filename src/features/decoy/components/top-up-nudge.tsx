import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { Notice } from '@/components/feedback/notice';

import { useDecoyStatus, usePromptDismissal } from '../use-decoy';
import { PROMPT_TITLE } from './prompt-notice';

/** Opening the other vault waits until Home has drawn its own figures. */
const HEAD_START_MS = 800;

/** For Home, while the decoy is empty, stale or damaged. Others may see it, so it reads as a reminder about the code. */
export function TopUpNudge() {
  const [settled, setSettled] = useState(false);
  const { dismissed, dismiss } = usePromptDismissal();
  const { data: status, isError } = useDecoyStatus({ enabled: settled && !dismissed });
  const isDue = status?.isDue ?? isError;
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setSettled(true), HEAD_START_MS);
      return () => {
        clearTimeout(timer);
        // What it shows is checked again on the way back, and silence is not.
        if (isDue) setSettled(false);
      };
    }, [isDue]),
  );
  if (dismissed || !isDue) return null;
  return (
    <Notice
      icon="code"
      title={PROMPT_TITLE}
      message="Typing it now and then keeps it in your memory."
      action={{ label: 'Practise now', onPress: () => router.push('/practice') }}
      onDismiss={dismiss}
    />
  );
}
