import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/feedback/states';
import { AppFrame } from '@/components/layout/app-frame';
import { DisplaySettings } from '@/components/layout/display-settings';
import { Screen } from '@/components/layout/screen';
import { reportCrash } from '@/platform/system/crash-reports';

/**
 * Takes the place of the whole app, whose unmounting locks the vault. Anyone may be looking, so it shows
 * nothing of the error or of what the app keeps.
 */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => reportCrash(error), [error]);
  return (
    <DisplaySettings>
      <AppFrame>
        <Screen>
          <View style={styles.centre}>
            <EmptyState
              icon="warning"
              title="Something went wrong"
              message="What you had saved is still there."
              action={{ label: 'Retry', onPress: () => void retry() }}
            />
          </View>
        </Screen>
      </AppFrame>
    </DisplaySettings>
  );
}

const styles = StyleSheet.create({ centre: { flexGrow: 1, justifyContent: 'center' } });
