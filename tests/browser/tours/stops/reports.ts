import { back, dismiss, first, pick, tab, tap, toHome } from './steps';

export const REPORTS_STOPS = {
  overview: [tab('Reports')],
  'drill-down': [first(/^Net,/)],
  'rate-changes': [back, first(/^Rate changes/)],
  opened: [back, first(/^Wallet opened/)],
  ahead: [back, first(/^Dated ahead/)],
  filters: [back, tap('Filters')],
  periods: [dismiss, first(/^Period,/)],
  'custom-period': [pick('Custom')],
  'by-category': [dismiss, pick('Category')],
  category: [first(/^Groceries/)],
  'by-person': [back, pick('Person')],
  owed: [first(/^Owed to me at the end/)],
  'by-wallet': [back, pick('Wallet')],
  statement: [first(/^Cash at home/)],
  'statement-line': [first(/^Transfers in/)],
  daily: [back, back, pick('Overview'), first(/^Period,/), pick('Last 30 days')],
  'own-currency': [first(/^Report in GOLD-G/)],
  'after-reports': [toHome],
};
