import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/controls/touchable';
import { StatusPill } from '@/components/feedback/notice';
import { radius } from '@/constants/theme';
import { usePreference } from '@/hooks/use-vault';

import { pendingText, useSyncStatus } from '../use-sync';
import { PHASE_TITLES } from './sync-row';

/** A save that syncs at once should not make Home jump. */
const GRACE_MS = 800;

function Badge({ label, atOnce }: { label: string; atOnce: boolean }) {
  const [late, setLate] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLate(true), GRACE_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!late && !atOnce) return null;
  return (
    <Touchable label={label} onPress={() => router.push('/sync')} style={styles.badge}>
      <StatusPill label={label} tone="warning" icon="sync" />
    </Touchable>
  );
}

/** Shown while changes wait for the server, or sync has something to report. */
export function SyncBadge() {
  const { phase, pending } = useSyncStatus();
  const skipped = usePreference('syncSkipped') > 0 && phase !== 'off';
  if (pending > 0) return <Badge label={pendingText(pending)} atOnce={phase !== 'working'} />;
  if (phase === 'stalled') return <Badge label={PHASE_TITLES.stalled} atOnce />;
  return skipped || phase === 'refused' || phase === 'erased' ? (
    <Badge label="Sync needs a look" atOnce />
  ) : null;
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'center', justifyContent: 'center', marginVertical: -16, borderRadius: radius.round },
});
