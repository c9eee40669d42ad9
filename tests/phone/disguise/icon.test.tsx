import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { DECOY_CODE, find, findText, openApp, press, unlock } from '../support/app';
import { launcher, setAlternateAppIcon } from '../support/fakes/expo-alternate-app-icons';

async function openPicker() {
  await press('Settings', 'tab');
  await press(/^App icon/);
}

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
