import { act, fireEvent, waitFor } from 'expo-router/testing-library';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';

import { wordsOf } from '@/vault/keys/recovery-words';

import { MODEST, staleDecoy, tourLedger } from '../../browser/support/tour-ledger';
import { STOPS } from '../../browser/tours/stops/all';
import { TOP_UP_STOP } from '../../browser/tours/stops/decoy';
import { CODES_STOPS, LOCK_STOPS } from '../../browser/tours/stops/privacy';
import { find, launch, openApp, press, type } from '../support/app';
import { phonePage, viewsInFront } from './page';

const WAYS_OUT = ['Back', 'Close', 'Cancel', 'Keep editing'];

const textInFront = () =>
  viewsInFront()
    .flatMap(({ children }) => children.filter((child) => typeof child === 'string'))
    .join();

(Platform.OS === 'android' ? describe : describe.skip)('Android’s Back', () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
  const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  afterEach(() => exitApp.mockClear());

  async function goBack() {
    const before = textInFront();
    await pressBack();
    expect(exitApp).not.toHaveBeenCalled();
    await waitFor(() => expect(textInFront()).not.toBe(before), { timeout: 20_000 });
  }

  // The tour goes on only if each press leads where the button on the screen would have.
  test('stands in for Back, Close and Cancel on every screen, sheet and dialog of the tour', async () => {
    await openApp({ ledger: tourLedger(MODEST), decoy: staleDecoy(MODEST), premium: true });
    const page = phonePage((view, name) =>
      WAYS_OUT.includes(name) ? goBack() : act(async () => fireEvent.press(view)),
    );
    for (const [stop, steps] of Object.entries({ ...STOPS, ...TOP_UP_STOP, ...CODES_STOPS, ...LOCK_STOPS })) {
      for (const step of steps)
        await step(page).catch((cause) =>
          Promise.reject(new Error(`On the way to ${stop}: ${cause.message}\n${textInFront()}`)),
        );
    }
    await pressBack();
    expect(exitApp).toHaveBeenCalledTimes(1);
  }, 600_000);

  test('steps back through first run', async () => {
    launch();
    await press('Create a vault');
    await press('I have written them down');
    await goBack();
    await goBack();
    for (const source of ['Restore from a backup', 'Join a synced vault']) {
      await press(source);
      await type('Word 1 of 24', wordsOf(new Uint8Array(32)).join(' '));
      await press('Continue');
      await find('heading', source);
      await goBack();
      await goBack();
    }
    await find('heading', 'Alcove');
  });
});
