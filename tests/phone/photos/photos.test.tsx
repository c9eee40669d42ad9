import TextRecognition from '@react-native-ml-kit/text-recognition';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';

import { aLedger, aWallet, TODAY } from '../../support/ledgers';
import { find, findText, openApp, press, type, unlock } from '../support/app';
import { aReceipt, cameraClosed, filesHolding, sceneShown, takePhoto } from '../support/camera';
import { lens } from '../support/fakes/expo-camera';
import { UNREADABLE } from '../support/fakes/expo-image-manipulator';
import { accelerate } from '../support/fakes/expo-sensors';
import { VisionText } from '../support/fakes/vision-text';

const ledger = aLedger({ wallets: [aWallet()] });
const shake = () => act(() => [3, 1, 3].forEach((g, at) => accelerate(g, at * 100)));

beforeEach(() => Object.assign(lens, { allowed: true, exposure: Promise.resolve() }));

test('a denied camera offers the settings, a failed scan loses nothing, and a free scan keeps no image', async () => {
  await openApp({ ledger });
  await press('Add transaction');
  await type('Amount', '7');
  lens.allowed = false;
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await press('Scan receipt');
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
  await press('Close');

  lens.allowed = true;
  (Platform.OS === 'ios' ? VisionText : TextRecognition).recognize.mockRejectedValueOnce(
    new Error('No model'),
  );
  await takePhoto('Scan receipt', aReceipt(TODAY));
  await findText(/^The text could not be read/);
  await takePhoto('Scan receipt', 'a shelf');
  await findText(/^No amount was found/);
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('7');

  await takePhoto('Scan receipt', aReceipt(TODAY));
  await findText(/The image was discarded/);
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('23.47');
  expect(screen.queryByText('Receipt photo')).toBeNull();
  expect(filesHolding('CORNER GROCER')).toEqual([]);
});

test('an unreadable picture can be taken again, and a shake leaves no photo on screen or in a file', async () => {
  await openApp({ ledger });
  await press(/^Cash/);
  await press('Edit');
  lens.scene = UNREADABLE;
  await press('Add photo');
  await press('Take photo');
  await findText(/^That picture could not be used/);
  expect(filesHolding(UNREADABLE)).toEqual([]);
  lens.scene = 'the loose brick';
  await press('Take photo');
  await cameraClosed();
  await press('Save');
  await find('button', 'Edit');
  await press('View location photo');
  expect(await sceneShown('Location photo')).toBe('the loose brick');

  shake();
  await find('button', 'Forgot');
  expect(screen.queryAllByLabelText(/photo/i, { includeHiddenElements: true })).toEqual([]);

  // This time the camera writes its file only after the lock has swept the cache.
  await unlock();
  await press(/^Cash/);
  await press('Edit');
  let expose;
  lens.exposure = new Promise((resolve) => (expose = resolve));
  await press('Retake photo');
  // `press` would wait for the picture.
  fireEvent.press(await find('button', 'Take photo'));
  await press('Lock');
  await find('button', 'Forgot');
  expose();
  await lens.exposure;
  expect(filesHolding('the loose brick')).toHaveLength(1);
  await waitFor(() => expect(filesHolding('the loose brick')).toEqual([]), { timeout: 30_000 });
});
