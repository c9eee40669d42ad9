import { back, dismiss, first, tab, toHome } from './steps';

export const SYNC_STOPS = {
  sync: [tab('Settings'), first(/^Sync/)],
  'sync-erase': [first(/^Erase on the server/)],
  'after-sync': [dismiss, back, toHome],
};
