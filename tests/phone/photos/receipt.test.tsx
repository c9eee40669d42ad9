import { screen } from 'expo-router/testing-library';

import { dayText } from '@/ledger/day-text';

import { aLedger, aWallet, daysAgo } from '../../support/ledgers';
import { find, launch, openApp, press, unlock } from '../support/app';
import { aReceipt, filesHolding, sceneShown, takePhoto } from '../support/camera';
import { phone } from '../support/phone';

test('8. Receipt photo: a Premium scan is in its transaction, also after a lapse, and in no file', async () => {
  const receipt = aReceipt(daysAgo(3));
  await openApp({ premium: true, ledger: aLedger({ wallets: [aWallet({ openingBalance: '100' })] }) });
  await press('Add transaction');
  await takePhoto('Scan receipt', receipt);
  await find('button', `Date, ${dayText(daysAgo(3))}`);
  await press('Save');
  await find('button', 'Cash, Cash, $76.53');
  expect(filesHolding('CORNER GROCER')).toEqual([]);

  await press('Lock');
  screen.unmount();
  await phone.disk.entitlement.simulate({ owned: false });
  launch();
  await unlock();
  await press(/^Cash/);
  await press(/23\.47/);
  expect(await sceneShown('Receipt photo')).toBe(receipt);
  expect(screen.queryByText('Retake photo')).toBeNull();
});
