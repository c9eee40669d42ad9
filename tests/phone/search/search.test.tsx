import { screen, waitFor } from 'expo-router/testing-library';

import { aCategory, aLedger, anEntry, aWallet, daysAgo } from '../../support/ledgers';
import { find, findText, openApp, press, type } from '../support/app';

test('entries are found, filed together and put back; digits find nothing while hidden', async () => {
  const cash = aWallet();
  const transactions = [
    anEntry(cash, 'out', '84.2', { note: 'Vétérinaire' }),
    anEntry(cash, 'out', '10', { note: 'vet parking' }),
    anEntry(cash, 'out', '3', { note: 'Bread' }),
    anEntry(cash, 'out', '7', { note: 'vet', date: daysAgo(90) }),
  ];
  await openApp({ ledger: aLedger({ wallets: [cash], categories: [aCategory('Pets')], transactions }) });
  const expectRows = (name, count) =>
    waitFor(() => expect(screen.queryAllByRole('button', { name })).toHaveLength(count), { timeout: 30_000 });
  await press('See all');
  await type('Search', 'VET');
  await findText('2 transactions');
  await findText('−$94.20');
  await find('button', 'See Premium');

  await press('Select');
  await press('Select all');
  await findText('2 of 2 selected');
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  await press('Category');
  await press(/^Pets/, 'radio');
  await expectRows(/^Pets, minus/, 2);
  await press('Undo');
  await expectRows(/^Uncategorised/, 2);

  await type('Search', '84.20');
  await findText('1 transaction');
  await press('Hide numbers');
  await expectRows(/^Uncategorised/, 0);
  await findText('Digits find nothing while numbers are hidden.');
  expect(screen.getByLabelText('Search')).toHaveDisplayValue('•••••');
});
