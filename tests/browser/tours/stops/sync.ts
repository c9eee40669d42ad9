import { back, first, tab, toHome } from './steps';

export const SYNC_STOPS = {
  sync: [tab('Settings'), first(/^Sync/)],
  'after-sync': [back, toHome],
};
