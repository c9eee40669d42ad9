import { screen } from 'expo-router/testing-library';

import { find, findText, openApp, press, type } from '../support/app';

test('a name that exists says so; a category takes an icon, is found by search, and merges with Undo', async () => {
  await openApp();
  await press('Settings', 'tab');
  await press(/^Categories and people/);
  await press('Add category');
  await type('Name', 'groceries');
  await press('Save');
  await findText('This name is already in use.');
  await type('Name', 'Épicerie');
  await press(/^Icon/);
  await press('Bag', 'radio');
  await press('Save');

  await type('Search', 'epic');
  expect(screen.queryByRole('button', { name: 'Groceries' })).toBeNull();
  await press('Épicerie');
  await find('button', 'Icon, Bag');
  await press('Merge into another');
  await press('Groceries', 'radio');
  await press('Merge');
  await findText('Nothing matches. Try other letters.');
  await press('Undo');
  await find('button', 'Épicerie');
});
