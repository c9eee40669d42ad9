import { Platform } from 'react-native';

const OWN_ALIAS = 'Alcove';

/** The icon on the home screen, and the one that the app was opened through. Null is the app's own. */
export const launcher = { icon: null as string | null, openedThrough: null as string | null };

/** For `openedThrough`: Android's activity itself, as a development build starts it. */
export const NO_ALIAS = '';

export const getAppIconName = jest.fn(() =>
  Platform.OS === 'android' ? (launcher.openedThrough ?? OWN_ALIAS) || null : launcher.icon,
);

export const setAlternateAppIcon = jest.fn(async (name: string | null) => {
  // On Android, null enables the activity itself, which no launcher lists.
  launcher.icon = Platform.OS === 'ios' ? name : name === OWN_ALIAS ? null : (name ?? NO_ALIAS);
  return name;
});
