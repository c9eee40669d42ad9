import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/button';
import { Explainer } from '@/components/feedback/explainer';
import { StatusPill } from '@/components/feedback/notice';

import { syncAfresh } from '../sync-query';
import { pendingText, useSyncStatus } from '../use-sync';
import { PHASE_TITLES } from './sync-row';

const KEPT = 'Your changes are safe on this device';

/** The card at the top of the Sync screen while sync is on. */
export function SyncStatus({ onResend }: { onResend: () => void }) {
  const queries = useQueryClient();
  const { phase, pending, cause } = useSyncStatus();
  if (phase === 'off') return null;
  const failing = {
    icon: 'offline',
    tone: 'warning',
    message: `${cause} ${KEPT}, and sync keeps trying.`,
  } as const;
  const look = (
    {
      lapsed: {
        icon: 'premium',
        tone: 'warning',
        message: `${KEPT}, and will be sent when Premium is back.`,
      },
      refused: {
        icon: 'error',
        tone: 'danger',
        message: `${cause} ${KEPT}. Check the address and your Premium.`,
      },
      erased: {
        icon: 'offline',
        tone: 'warning',
        message:
          'The server’s copy was erased from another device. This device keeps its books, and sends nothing until you ask.',
      },
      full: {
        icon: 'warning',
        tone: 'warning',
        message: `${KEPT}. Edits and deletions still go through, and deleting photos makes the most room.`,
      },
      stalled: failing,
      retrying: failing,
      working: {
        icon: 'sync',
        tone: 'accent',
        message: 'You can leave this screen. Sync runs while the app is unlocked.',
      },
      settled: { icon: 'done', tone: 'in', message: 'This device and the server hold the same records.' },
    } as const
  )[phase];
  return (
    <Explainer {...look} title={PHASE_TITLES[phase]}>
      {pending > 0 && (
        <View style={styles.pending}>
          <StatusPill label={pendingText(pending)} tone="warning" icon="sync" />
        </View>
      )}
      {phase === 'lapsed' ? (
        <Button label="See Premium" onPress={() => router.push('/premium')} />
      ) : phase === 'erased' ? (
        <Button variant="secondary" icon="sync" label="Send everything again" onPress={onResend} />
      ) : (
        <Button variant="secondary" icon="retry" label="Sync now" onPress={() => void syncAfresh(queries)} />
      )}
    </Explainer>
  );
}

const styles = StyleSheet.create({ pending: { alignItems: 'flex-start' } });
