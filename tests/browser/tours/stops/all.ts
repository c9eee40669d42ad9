import { BACKUP_STOPS } from './backup';
import { BOOKS_STOPS } from './books';
import { EXCHANGE_STOPS } from './exchange';
import { PEOPLE_STOPS } from './people';
import { PRIVACY_STOPS } from './privacy';
import { REPORTS_STOPS } from './reports';
import { SETTINGS_STOPS } from './settings';
import { SYNC_STOPS } from './sync';

/** Every screen, sheet, confirmation and kind of validation error that an unlock code reaches, and the taps that lead there. Each part starts and ends on Home. */
export const STOPS = {
  ...BOOKS_STOPS,
  ...PEOPLE_STOPS,
  ...REPORTS_STOPS,
  ...SETTINGS_STOPS,
  ...EXCHANGE_STOPS,
  ...BACKUP_STOPS,
  ...SYNC_STOPS,
  ...PRIVACY_STOPS,
};
