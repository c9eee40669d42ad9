import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

/** Blocks screenshots and recordings for the life of the process. */
export async function blockScreenCapture(): Promise<void> {
  await preventScreenCaptureAsync();
  // Android's secure flag already blanks the app switcher, and this call throws there.
  if (Platform.OS === 'ios') await enableAppSwitcherProtectionAsync(FULL_BLUR);
}
