import { APP_ICON_NAMES, type AppIcon, appIconNamed } from './app-icon-names';

export const DISGUISE_REACH =
  'The picture and name on this browser’s tab, and on the home screen if you install the app after choosing. The address stays the same.';

// public/boot.js reads the same item, to dress the tab before the app has loaded.
const STORAGE_KEY = 'icon';

export const currentAppIcon = (): AppIcon => appIconNamed(localStorage.getItem(STORAGE_KEY));

export const canSwitchAppIcon = (): boolean => true;

export async function switchAppIcon(icon: AppIcon): Promise<void> {
  localStorage.setItem(STORAGE_KEY, APP_ICON_NAMES[icon]);
  window.dispatchEvent(new Event('iconchange'));
}
