import { Platform } from 'react-native';

export const preventScreenCaptureAsync = jest.fn(async () => {});

export const enableAppSwitcherProtectionAsync = jest.fn(async () => {
  if (Platform.OS !== 'ios') throw new Error('enableAppSwitcherProtectionAsync is not available on android');
});
