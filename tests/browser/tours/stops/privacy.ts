import { back, first, tab, tap, toHome } from './steps';

export const PRIVACY_STOPS = {
  'app-icon': [tab('Settings'), first(/^App icon/)],
  codes: [back, first(/^Codes and recovery/)],
  'home-again': [back, toHome],
};

export const LOCK_STOPS = { locked: [tap('Lock')], recovery: [tap('Forgot')] };
