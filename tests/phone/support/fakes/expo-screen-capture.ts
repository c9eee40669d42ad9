import { Platform } from 'react-native';

/** Android makes a new window with each activity. */
export const appWindow = { secure: false };

const servedKeys = new Set<string>();

export const preventScreenCaptureAsync = jest.fn(async (key = 'default') => {
  if (servedKeys.has(key)) return;
  servedKeys.add(key);
  appWindow.secure = true;
});

export const enableAppSwitcherProtectionAsync = jest.fn(async () => {
  if (Platform.OS !== 'ios') throw new Error('enableAppSwitcherProtectionAsync is not available on android');
});
