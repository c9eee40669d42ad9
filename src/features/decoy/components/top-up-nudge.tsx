import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { Notice } from '@/components/feedback/notice';

import { isStale } from '../decoy.service';
import { useFreshness } from '../use-decoy';

/** Opening the other vault waits until Home has drawn its own figures. */
const HEAD_START_MS = 800;

/** For Home, while the decoy is empty or two weeks stale. Others may see this screen, so its words name no second vault. */
export function TopUpNudge() {
  const [settled, setSettled] = useState(false);
  const [dismissed, setDismissed] = useState(false);
  const { data: freshness } = useFreshness({ enabled: settled && !dismissed });
  const stale = Boolean(freshness && isStale(freshness));
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setSettled(true), HEAD_START_MS);
      return () => {
        clearTimeout(timer);
        // What it shows is checked again on the way back, and silence is not.
        if (stale) setSettled(false);
      };
    }, [stale]),
  );
  if (dismissed || !freshness || !stale) return null;
  const empty = freshness.age === null;
  return (
    <Notice
      icon="history"
      title={empty ? 'One thing is left to set up' : 'Time for a top-up'}
      message={empty ? 'It takes about a minute.' : `It has been ${freshness.age} days.`}
      action={{
        label: empty ? 'Add everyday entries' : 'Add the missing days',
        onPress: () => router.push('/top-up'),
      }}
      onDismiss={() => setDismissed(true)}
    />
  );
}
