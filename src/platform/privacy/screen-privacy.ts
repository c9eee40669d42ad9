import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { AppState, type NativeEventSubscription, Platform } from 'react-native';

const FULL_BLUR = 1;

let requests = 0;
let returns: NativeEventSubscription | undefined;

// The library ignores a key that it has served, but Android's flag is lost with each activity.
const secureWindow = () => preventScreenCaptureAsync(Platform.OS === 'android' ? `${++requests}` : undefined);

/** Blocks screenshots and recordings, now and at each return to the app. Call it at each mount. */
export async function blockScreenCapture(): Promise<void> {
  returns?.remove();
  returns = AppState.addEventListener('change', (status) => {
    if (status === 'active') void secureWindow();
  });
  // Android's secure flag already blanks the app switcher, and the second call throws there.
  await Promise.all([secureWindow(), Platform.OS === 'ios' && enableAppSwitcherProtectionAsync(FULL_BLUR)]);
}
