import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/button';
import { Notice } from '@/components/feedback/notice';
import { EmptyState } from '@/components/feedback/states';
import { Screen } from '@/components/layout/screen';
import { space } from '@/constants/theme';
import { UnlockScreen } from '@/features/codes/components/unlock-screen';
import { useUntilLock } from '@/features/lock/use-until-lock';
import { FirstRun } from '@/features/onboarding/components/first-run';
import { RecoveryFlow } from '@/features/recovery/components/recovery-flow';
import { useGate, useGateState } from '@/hooks/use-gate';
import type { GateState } from '@/vault/gate';

// Anyone may be holding the phone, so none of these says what the app keeps.
const FAILURES = {
  unreadable: { title: 'Something could not be read', message: 'Nothing has been changed.' },
  'in-use': { title: 'Open in another tab', message: 'Close that tab, then try again here.' },
  'newer-format': {
    title: 'An update is needed',
    message: 'A newer version of the app was used here. Install it to go on.',
  },
};

function Entrance({ state }: { state: GateState & { visit: number } }) {
  const gate = useGate();
  const recovering = useUntilLock<true>();
  const recover = () => recovering.set(true);

  if (recovering.value) return <RecoveryFlow onBack={() => recovering.set(null)} />;
  const notice = recovering.interrupted && (
    <Notice
      icon="lock"
      title="Recovery was closed while you were away"
      message="The words that you typed were cleared, so that nobody else could read them."
      action={{ label: 'Start again', onPress: recover }}
      onDismiss={() => recovering.set(null)}
    />
  );
  if (state.phase === 'locked') return <UnlockScreen key={state.visit} notice={notice} onForgot={recover} />;
  return (
    <Screen>
      {notice}
      <View style={styles.centre}>
        {state.phase === 'failed' ? (
          <>
            <EmptyState
              icon="warning"
              {...FAILURES[state.failure]}
              action={{ label: 'Retry', onPress: () => void gate.start() }}
            />
            {state.failure === 'unreadable' && (
              <Button variant="quiet" label="Use the Recovery Code" onPress={recover} />
            )}
          </>
        ) : (
          <EmptyState
            icon="key"
            title="The Recovery Code is needed"
            message="This device no longer knows your code. Nothing is lost."
            action={{ label: 'Use the Recovery Code', onPress: recover }}
          />
        )}
      </View>
    </Screen>
  );
}

/** All that shows while no vault is open. */
export function GateScreen() {
  const state = useGateState();
  if (state.phase === 'starting' || state.phase === 'open') return null;
  return state.phase === 'first-run' ? <FirstRun /> : <Entrance state={state} />;
}

const styles = StyleSheet.create({ centre: { flexGrow: 1, justifyContent: 'center', gap: space.sm } });
