import { getAppIconName, setAlternateAppIcon } from 'expo-alternate-app-icons';
import { Platform } from 'react-native';

import { APP_ICON_NAMES, type AppIcon, appIconNamed } from './app-icon-names';

export const DISGUISE_REACH =
  Platform.OS === 'ios'
    ? 'The picture on your Home Screen. The name under it stays Alcove, as it does in notifications and Settings.'
    : 'The picture and name on your home screen. Notifications and the system’s list of apps still say Alcove.';

// Android goes on reporting the icon that the app was opened through.
let chosen: AppIcon | undefined;

const reported = () => appIconNamed(getAppIconName());

export const currentAppIcon = (): AppIcon => chosen ?? reported();

/** False on Android between a switch and the next opening, when a second switch would leave two icons. */
export const canSwitchAppIcon = (): boolean => currentAppIcon() === reported();

export async function switchAppIcon(icon: AppIcon): Promise<void> {
  const android = Platform.OS === 'android';
  // The library disables whatever the app was opened through, which has to be one of the launcher's aliases.
  if (android && getAppIconName() === null) throw new Error('The app was not opened from its icon.');
  await setAlternateAppIcon(icon === 'default' && !android ? null : APP_ICON_NAMES[icon]);
  chosen = icon;
}
