import { CODE } from '../../../../scripts/support/install-ledger';
import { back, dismiss, first, pick, tab, tap, toHome } from './steps';

const keys = (digits) => [...digits].map(tap);
const toggle = (name) => (page) => page.getByRole('switch', { name }).click();

export const PRIVACY_STOPS = {
  'auto-lock': [tab('Settings'), first(/^Auto-lock/)],
  'app-icon': [dismiss, first(/^App icon/)],
  'calculator-icon': [pick('Calculator')],
  'calculator-practice': [toggle(/^Open as a calculator/), ...keys('12'), tap('Plus')],
  codes: [back, back, first(/^Codes and recovery/)],
  'home-again': [back, toHome],
};

/** Only for a vault that has a decoy, and whose Codes page opens with its code. */
export const CODES_STOPS = {
  'codes-page': [tab('Settings'), first(/^Codes and recovery/), ...keys(CODE)],
  'erase-words': [tap('Ask for them')],
  'new-code': [dismiss, first(/^Change the code/)],
  'easy-code': keys('111111'),
  'staying-safe': [dismiss, back, first(/^Staying safe/)],
  'remove-decoy': [back, first(/^Remove the decoy/)],
  'after-codes': [dismiss, back, toHome],
};

export const LOCK_STOPS = { locked: [tap('Lock')], recovery: [tap('Forgot')], 'pad-again': [back] };
