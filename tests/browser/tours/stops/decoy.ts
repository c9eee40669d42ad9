import { DECOY_CODE } from '../../../../scripts/support/install-ledger';
import { back, dismiss, first, pick, tap } from './steps';

const tick = (name) => (page) => page.getByRole('checkbox', { name }).first().click();

/** Reached only from the Home of a vault whose decoy is stale. Past the first stop, the decoy may be named. */
export const TOP_UP_STOP = {
  practice: [tap('Practise now')],
  'decoy-missing-days': [
    ...[...DECOY_CODE].map(tap),
    (page) => page.getByRole('button', { name: 'Redraw' }).waitFor(),
  ],
  'decoy-ways': [back],
  'decoy-invent': [first(/^Invent a history/)],
  'decoy-wallets': [back, first(/^Copy everyday wallets/), tick(/^Cash at home/)],
  'decoy-copy': [tap('Preview')],
  'decoy-categories': [first(/^Categories, /)],
  'decoy-crossing': [dismiss, first(/^Money from other wallets/)],
  'decoy-loans': [dismiss, first(/^Loans, /)],
  'decoy-left-out': [dismiss, pick('Left out')],
  'decoy-entry': [first(/^Repaid by Ana/)],
  'home-after-decoy': [dismiss, back, back, back],
};
