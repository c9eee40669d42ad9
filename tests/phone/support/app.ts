import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { CODE, install } from '../../../scripts/support/install-ledger';
import { phone } from './phone';

export { CODE, DECOY_CODE } from '../../../scripts/support/install-ledger';

const PATIENCE = { timeout: 30_000 };

export const find = (role, name) => screen.findByRole(role, { name }, PATIENCE);
export const findText = async (text) => (await screen.findAllByText(text, {}, PATIENCE))[0];

export async function press(name, role = 'button') {
  const control = await find(role, name);
  await act(async () => fireEvent.press(control));
}

export async function type(label, text) {
  const field = await screen.findByLabelText(label, {}, PATIENCE);
  await act(async () => fireEvent.changeText(field, text));
}

export async function typeCode(code) {
  await find('img', '0 of 6 digits entered');
  const keys = [...code].map((digit) => screen.getByRole('button', { name: digit }));
  await act(async () => keys.forEach((key) => fireEvent.press(key)));
}

export async function newCode(code) {
  await typeCode(code);
  await findText('Enter the same six digits again.');
  await typeCode(code);
}

export async function unlock(code = CODE) {
  await typeCode(code);
  await find('button', 'Lock');
}

/** Starts the app on whatever the phone holds. */
export function launch(initialUrl = '/') {
  renderRouter('./src/app', { initialUrl });
  // renderRouter turns on fake timers, under which real key derivation would never be waited for.
  jest.useRealTimers();
}

/** Puts a vault on the phone. The seed is `install`'s (ledger, preferences, decoy, keepWords), with `premium`. */
export async function plantVault({ premium = false, ...seed } = {}) {
  await phone.disk.entitlement.simulate({ owned: premium });
  const { gate, entropy } = await install(phone.disk, seed);
  await gate.stop();
  return { entropy };
}

export async function openApp({ code = CODE, ...seed } = {}) {
  const planted = await plantVault(seed);
  launch();
  await unlock(code);
  return planted;
}
