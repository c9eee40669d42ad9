import { Platform } from 'react-native';

/** The icon on the home screen, and the one that the app was opened through. */
export const launcher = { icon: null as string | null, openedThrough: null as string | null };

export const getAppIconName = jest.fn(() =>
  Platform.OS === 'android' ? launcher.openedThrough : launcher.icon,
);

export const setAlternateAppIcon = jest.fn(async (name: string | null) => (launcher.icon = name));
