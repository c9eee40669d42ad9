import { back, first, tab, toHome } from './steps';

export const BACKUP_STOPS = {
  backup: [tab('Settings'), first(/^Backup/)],
  'after-backup': [back, toHome],
};
