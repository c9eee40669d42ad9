import { back, dismiss, first, pick, tab, tap, toHome } from './steps';

export const REPORTS_STOPS = {
  overview: [tab('Reports')],
  'drill-down': [first(/^Net,/)],
  filters: [back, tap('Filters')],
  'custom-period': [dismiss, pick('Custom')],
  'by-category': [dismiss, pick('Category')],
  category: [first(/^Groceries/)],
  'by-person': [back, pick('Person')],
  person: [first(/^Ana/)],
  'by-wallet': [back, pick('Wallet')],
  statement: [first(/^Cash at home/)],
  'statement-line': [first(/^Transfers/)],
  daily: [back, back, pick('Overview'), pick('Last 30 days')],
  'after-reports': [toHome],
};
