import { back, dismiss, tap, type } from './steps';

export const SEARCH_STOPS = {
  entries: [tap('Search')],
  'entry-filters': [tap('Filters')],
  'nothing-found': [dismiss, type('Search', 'quokka')],
  found: [type('Search', 'market')],
  selected: [tap('Select'), tap('Select all')],
  'bulk-category': [tap('Category')],
  'bulk-person': [dismiss, tap('Person')],
  'bulk-delete': [dismiss, tap('Delete')],
  'after-search': [dismiss, back],
};
