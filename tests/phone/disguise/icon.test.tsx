import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { CODE, DECOY_CODE, find, findText, launch, openApp, press, unlock } from '../support/app';
import { launcher, setAlternateAppIcon } from '../support/fakes/expo-alternate-app-icons';

async function openPicker() {
  await press('Settings', 'tab');
  await press(/^App icon/);
}

beforeEach(() => setAlternateAppIcon.mockClear());

// The app remembers its last switch until it is closed, so each test starts on the icon that the one before left.
test('the calculator turns on after a practice with this vault’s code, is the device’s, and goes with its icon', async () => {
  Object.assign(launcher, { icon: 'Calculator', openedThrough: 'Calculator' });
  const FRONT = /^Open as a calculator/;
  async function calculate(...keys) {
    for (const key of [...keys, 'Equals']) await press(key);
  }
  async function holdEquals() {
    const equals = await find('button', 'Equals');
    await act(async () => fireEvent(equals, 'longPress'));
  }
  await openApp({ decoy: {}, code: DECOY_CODE });
  await openPicker();
  await press(FRONT, 'switch');
  await holdEquals();
  await calculate(...CODE);
  await findText(/^That is not your code/);
  await press('Back');
  expect(await find('switch', FRONT)).not.toBeChecked();
  await press(FRONT, 'switch');
  await calculate(...DECOY_CODE);
  await findText(/^2 of 2/);
  await holdEquals();
  expect(await find('switch', FRONT)).toBeChecked();

  await act(async () => screen.unmount());
  launch();
  await calculate('1', 'Divide', '8');
  expect(screen.getByRole('status')).toHaveTextContent('0.125');
  await holdEquals();
  await find('button', 'Forgot');
  await press('Back');
  await calculate(...'135792');
  expect(screen.getByRole('status')).toHaveTextContent('135,792');
  await calculate(...CODE);

  await openPicker();
  expect(await find('switch', FRONT)).toBeChecked();
  await press('Notes', 'radio');
  await press('Lock');
  await unlock();
});

test('the icon is the platform’s, is the same in both vaults, and changes only in the picker', async () => {
  Object.assign(launcher, { icon: 'Notes', openedThrough: 'Notes' });
  await openApp({ decoy: {} });
  await openPicker();
  expect(await find('radio', 'Notes')).toBeChecked();

  setAlternateAppIcon.mockRejectedValueOnce(new Error('Resource temporarily unavailable'));
  await press('Clock', 'radio');
  await findText('The icon could not be changed. Try again.');
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Notes');
  await press('Calculator', 'radio');
  expect(launcher.icon).toBe('Calculator');

  await press('Lock');
  await unlock(DECOY_CODE);
  await openPicker();
  expect(await find('radio', 'Calculator')).toBeChecked();
  expect(setAlternateAppIcon).toHaveBeenCalledTimes(2);

  // A second switch in one launch would leave Android with two icons.
  await press('Alcove', 'radio');
  expect(launcher.icon).toBe(Platform.OS === 'android' ? 'Calculator' : null);
});
