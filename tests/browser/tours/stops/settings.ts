import { back, dismiss, first, pick, type, tab, tap, toHome } from './steps';

export const SETTINGS_STOPS = {
  settings: [tab('Settings')],
  rates: [first(/^Currency and rates/)],
  'edit-rate': [first(/^From /)],
  'base-currency': [dismiss, first(/^Base currency/), type('Search', 'Euro'), pick('EUR, Euro')],
  'rate-error': [dismiss, tap('Add GOLD-G rate'), tap('Save')],
  labels: [dismiss, back, first(/^Categories and people/)],
  'edit-label': [tap('Groceries')],
  premium: [dismiss, back, first(/^Premium/)],
  'after-settings': [tap('Close'), toHome],
};
