import { back, dismiss, first, pick, tab, tap, toHome } from './steps';

export const LABELS_STOPS = {
  'category-icon': [tab('Settings'), first(/^Categories and people/), tap('Rent'), first(/^Icon/)],
  'merge-into': [dismiss, tap('Merge into another')],
  merge: [pick('Groceries')],
  'after-labels': [dismiss, dismiss, back, toHome],
};
