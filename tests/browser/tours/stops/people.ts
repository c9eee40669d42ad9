import { back, dismiss, first, pick, tab, tap, toHome, type } from './steps';

export const PEOPLE_STOPS = {
  people: [tab('People')],
  debt: [first(/^Ana/)],
  'edit-debt': [tap('Edit')],
  'delete-debt': [tap('Close'), tap('Delete')],
  'edit-repayment': [dismiss, first(/^Repayment/)],
  'repayment-error': [dismiss, tap('Record repayment'), type('Amount', '500'), tap('Save')],
  'repay-in-full': [pick('Repay in full')],
  settled: [tap('Save')],
  'settled-debts': [back, pick('Settled')],
  'new-debt': [tap('Add debt')],
  'after-people': [tap('Close'), toHome],
};
