import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Share } from 'react-native';

import { aCategory, aLedger, anEntry, aWallet, daysAgo } from '../../support/ledgers';
import { find, findText, openApp, press } from '../support/app';

const [cash, rent, food] = [aWallet({ openingBalance: '1000' }), aCategory('Rent'), aCategory('Food')];
const ledger = aLedger({
  wallets: [cash],
  categories: [rent, food],
  transactions: [
    anEntry(cash, 'out', '615', { date: daysAgo(60), categoryId: rent.id }),
    anEntry(cash, 'out', '12', { categoryId: food.id }),
  ],
});

function expectNowhere(text) {
  expect(screen.queryAllByText(text, { includeHiddenElements: true })).toEqual([]);
  expect(screen.queryAllByLabelText(text, { includeHiddenElements: true })).toEqual([]);
}

test('9. Free report window: a transaction of 60 days ago is not in Reports, and is after upgrading', async () => {
  await openApp({ ledger });
  await press('Reports', 'tab');
  await find('button', 'Spending, $12.00');
  await press('Category', 'radio');
  await find('button', 'Food, $12.00, 100% of spending, 1 transaction');
  expectNowhere(/615|Rent/);

  await press(/^Period,/);
  await press('Custom', 'radio');
  await press('See Premium');
  await press(/^Buy for/);
  await press('Continue');
  await findText('Custom period');
  await press('Close');
  await press(/^Period,/);
  await press('All time', 'radio');
  await press('Rent, $615.00, 98.1% of spending, 1 transaction');
  expect(await find('button', /^Rent, minus \$615\.00/)).toBeOnTheScreen();
});

test('6. Hide numbers: the eye masks every report, its charts and its drill-down', async () => {
  await openApp({ ledger, premium: true });
  await press('Reports', 'tab');
  const chart = await find('slider', /^Balance chart/);
  await act(async () => fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 364 } } }));
  await act(async () => fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 20 } }));
  await find('button', /^Balance, .*\$1,000\.00$/);

  await press('Hide numbers');
  // Home lies under this tab, and follows one frame later.
  await act(() => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve))));
  const figures = /615|373|1,000|\$|%/;
  expectNowhere(figures);
  for (const [view, row] of [
    ['Wallet', /^Closing total, hidden/],
    ['Category', /^Rent, hidden/],
  ]) {
    await press(view, 'radio');
    await find('button', row);
    expectNowhere(figures);
  }
  await press(/^Rent, hidden/);
  await find('button', 'Rent, hidden, Cash');
  expectNowhere(figures);
});

test('a wallet’s statement is shared as previewed, and not while numbers are hidden', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await openApp({ ledger, premium: true });
  await press('Reports', 'tab');
  await press('Wallet', 'radio');
  await press(/^Cash, \$373\.00/);
  await press('Share statement');
  const preview = await findText(/^Statement of Cash/);
  expect(share).not.toHaveBeenCalled();
  await press('Share');
  expect(share.mock.calls).toEqual([[{ message: preview.props.children }]]);
  expect(preview).toHaveTextContent(/Closing balance: \$373\.00.*Rent −\$615\.00/);

  await press('Hide numbers');
  expectNowhere(/Statement of|Share statement/);
});
