import { LABELS_STOPS } from './labels';
import { back, dismiss, first, pick, tab, tap, toHome, type } from './steps';

const choose = (role, name) => (page) => page.getByRole(role, { name }).last().click();

export const PEOPLE_STOPS = {
  people: [tab('People')],
  debt: [first(/^Ana/)],
  'edit-debt': [tap('Edit')],
  'delete-debt': [tap('Close'), tap('Delete')],
  forgive: [dismiss, tap('Forgive')],
  forgiven: [tap('Save')],
  'reopen-debt': [tap('Reopen')],
  'edit-repayment': [tap('Reopen debt'), first(/^Repayment/)],
  'repayment-error': [dismiss, tap('Record repayment'), type('Amount', '500'), tap('Save')],
  'repay-in-full': [pick('Repay in full'), first(/^Into wallet/), choose('radio', /^Cold storage/)],
  settled: [type('Amount received', '0.001'), tap('Save')],
  'settled-debts': [back, pick('Settled')],
  everyone: [pick('Everyone')],
  'new-debt': [tap('Ben'), tap('Lend'), choose('switch', /^An earlier debt/)],
  person: [type('Amount', '100'), tap('Save')],
  'delete-person': [tap('Edit person'), tap('Delete person')],
  'which-payment': [dismiss, dismiss, tap('Record payment')],
  payment: [choose('radio', /^Payment to Ben/), pick('Repay in full')],
  'after-people': [dismiss, back, pick('Open'), toHome],
  ...LABELS_STOPS,
};
