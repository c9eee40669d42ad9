/** What each icon is called on the home screen, in the native projects and in a browser tab. */
export const APP_ICON_NAMES = {
  default: 'Alcove',
  calculator: 'Calculator',
  clock: 'Clock',
  notes: 'Notes',
} as const;

export type AppIcon = keyof typeof APP_ICON_NAMES;

export const APP_ICONS = Object.keys(APP_ICON_NAMES) as AppIcon[];

export const appIconNamed = (name: string | null): AppIcon =>
  APP_ICONS.find((icon) => APP_ICON_NAMES[icon] === name) ?? 'default';
