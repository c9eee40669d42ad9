import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { CODE, DECOY_CODE, find, findText, openApp, press, type, unlock } from '../support/app';

const DAY = 86_400_000;
const PATIENCE = { timeout: 30_000 };

const rows = (name) => screen.findAllByRole('button', { name }, PATIENCE);
const pressFirst = async (name) => {
  const [row] = await rows(name);
  await act(async () => fireEvent.press(row));
};
const walletLabels = async () =>
  (await rows(/^Wallet .*, /)).map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
const gone = (name) =>
  waitFor(() => expect(screen.queryAllByRole('button', { name }).length).toBe(0), PATIENCE);

async function switchTo(code) {
  await press('Lock');
  await unlock(code);
}

afterEach(() => jest.restoreAllMocks());

test('the owner previews, redraws, edits and accepts a decoy, and tops it up from the nudge', async () => {
  await openApp({ decoy: {} });
  await act(async () => router.push('/top-up'));
  await type('Rough total', '3000');
  await press('Preview');
  const first = await walletLabels();
  await press('Redraw');
  expect(await walletLabels()).not.toEqual(first);

  await pressFirst(/^Wallet .*, /);
  await type('Name', 'Biscuit tin');
  await press('Done');
  await pressFirst(/^[^,]+, minus \$/);
  await type('Amount', '50000');
  await press('Done');
  await findText(/would go below zero/);
  await press('Remove this entry');
  const approved = (await walletLabels())[0].match(/\$.*/)[0];
  await press('Accept');
  await gone('Accept');

  await switchTo(DECOY_CODE);
  expect(await find('button', /^Biscuit tin, /)).toHaveTextContent(approved, { exact: false });

  const now = Date.now.bind(Date);
  jest.spyOn(Date, 'now').mockImplementation(() => now() + 21 * DAY);
  await switchTo(CODE);
  await press('Add the missing days');
  await findText(/^\d+ entries$/);
  await press('Accept');
  await findText('Add your first wallet');
  await gone('Add the missing days');

  await switchTo(DECOY_CODE);
  await act(async () => router.push('/top-up'));
  await waitFor(() => expect(router.canGoBack()).toBe(false), PATIENCE);
  await find('button', /^Biscuit tin, /);
});
