import { BACKUP_STOPS } from './backup';
import { BOOKS_STOPS } from './books';
import { EXCHANGE_STOPS } from './exchange';
import { PEOPLE_STOPS } from './people';
import { PRIVACY_STOPS } from './privacy';
import { REPORTS_STOPS } from './reports';
import { SEARCH_STOPS } from './search';
import { SETTINGS_STOPS } from './settings';
import { SYNC_STOPS } from './sync';

const PARTS = {
  books: BOOKS_STOPS,
  search: SEARCH_STOPS,
  people: PEOPLE_STOPS,
  reports: REPORTS_STOPS,
  settings: SETTINGS_STOPS,
  exchange: EXCHANGE_STOPS,
  backup: BACKUP_STOPS,
  sync: SYNC_STOPS,
  privacy: PRIVACY_STOPS,
};

/** Every screen, sheet, confirmation and kind of validation error that an unlock code reaches, and the taps that lead there. Each part starts and ends on Home. */
export const STOPS = Object.fromEntries(
  Object.entries(PARTS).flatMap(([part, stops]) =>
    Object.entries(stops).map(([name, steps]) => [`${part}/${name}`, steps]),
  ),
);
