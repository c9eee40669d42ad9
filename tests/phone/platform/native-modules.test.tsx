import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { Input } from '@/components/forms/field';
import { readReceipt } from '@/ledger/receipt/receipt-reader';
import { readText } from '@/platform/camera/text-reader';
import { thisDevice } from '@/platform/device';
import { switchAppIcon } from '@/platform/privacy/app-icon';
import { blockScreenCapture } from '@/platform/privacy/screen-privacy';

import { TODAY } from '../../support/ledgers';
import { moveApp } from '../support/app-state';
import { filesHolding } from '../support/camera';
import { launcher, NO_ALIAS } from '../support/fakes/expo-alternate-app-icons';
import { photograph } from '../support/fakes/expo-camera';
import { appWindow } from '../support/fakes/expo-screen-capture';
import { phone } from '../support/phone';

const android = Platform.OS === 'android';

test.each([
  ['USD', 'Tea\t3.10\nBun\t2.00\nTax\t0.40\nTOTAL\t5.50\nCASH\t10.00', '5.5'],
  ['JPY', 'お茶\t¥150\n合計\t¥660\nお預り\t¥1,000', '660'],
])(
  'a receipt in %s is read as the camera stored it, and no copy is left',
  async (currency, scene, amount) => {
    const boxes = await readText(photograph(scene).uri, currency, new AbortController().signal);
    expect(readReceipt(boxes, 'en-US', TODAY, currency).amount).toBe(amount);
    expect(filesHolding(scene)).toHaveLength(1);
  },
);

test('the uptime clock counts sleep', async () => {
  const { clock } = thisDevice();
  const before = await clock.uptime();
  phone.slept += 900_000;
  expect(await clock.uptime()).toBeGreaterThanOrEqual(before + 900_000);
});

test('only a secret gets the keyboard that cannot compose', () => {
  render(
    <>
      <Input label="Name" />
      <Input label="Word" secret />
    </>,
  );
  expect(screen.getByLabelText('Name').props.keyboardType).toBeUndefined();
  expect(screen.getByLabelText('Word').props.keyboardType).toBe(
    android ? 'visible-password' : 'ascii-capable',
  );
});

test('the way back from a disguise leaves the app’s own icon in the launcher', async () => {
  Object.assign(launcher, { icon: 'Clock', openedThrough: 'Clock' });
  await switchAppIcon('default');
  expect(launcher.icon).toBeNull();
});

if (android) {
  test('the icon stays when a change would disable the activity itself', async () => {
    Object.assign(launcher, { icon: null, openedThrough: NO_ALIAS });
    await expect(switchAppIcon('notes')).rejects.toThrow();
    expect(launcher.icon).toBeNull();
  });

  test('each new activity is secured, at a mount or a return', async () => {
    for (const arrive of [blockScreenCapture, blockScreenCapture, () => moveApp('background', 'active')]) {
      appWindow.secure = false;
      await arrive();
      expect(appWindow.secure).toBe(true);
    }
  });
}
