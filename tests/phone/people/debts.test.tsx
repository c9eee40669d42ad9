import { screen } from 'expo-router/testing-library';

import { aLedger, aPerson, aWallet } from '../../support/ledgers';
import { find, findText, openApp, press, type } from '../support/app';

test('7. Repayments: a lent debt of 200 refuses 250 and is settled by 200', async () => {
  await openApp({ ledger: aLedger({ wallets: [aWallet()], people: [aPerson('Ana')] }) });
  await press('People', 'tab');
  await press('Lend or borrow');
  await type('Amount', '200');
  await press(/^Person/);
  await press('Ana', 'radio');
  await press('Save');
  await press(/^Ana, \$200.00, Open/);

  await press('Record repayment');
  await type('Amount', '250');
  await press('Save');
  await findText('That is more than remains to be repaid.');
  await type('Amount', '200');
  await press('Save');
  await find('button', /^Repayment, \+\$200.00/);
  expect(screen.getByText('Settled')).toBeTruthy();
  expect(screen.getAllByRole('button', { name: /^Repayment/ })).toHaveLength(1);
  expect(screen.queryByRole('button', { name: 'Record repayment' })).toBeNull();
});
