import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { addBreadcrumb, close, flush, setUser } from '@sentry/react-native';
import { screen } from 'expo-router/testing-library';

import { VaultLocked } from '@/vault/errors';
import { Gate } from '@/vault/gate';

import { aLedger, aWallet } from '../../support/ledgers';
import { find, findText, openApp, press, unlock } from '../support/app';
import { getAppIconName } from '../support/fakes/expo-alternate-app-icons';
import { nodeFetch } from '../support/node-fetch';

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = { slug: 'alcove', version: '9.8.7' };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});

const SECRET = 'Marguerite owes 4,871.25\n    at Marguerite (4871.25.js:1:1)';

const received = [];
const standIn = createServer(async (request, reply) => {
  received.push({ url: request.url, headers: request.headers, body: await text(request) });
  reply.end('{}');
});

beforeAll(async () => {
  await once(standIn.listen(0, '127.0.0.1'), 'listening');
  process.env.EXPO_PUBLIC_SENTRY_DSN = `http://key@127.0.0.1:${standIn.address().port}/1`;
  globalThis.fetch = nodeFetch;
  // React logs what a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterAll(async () => {
  delete process.env.EXPO_PUBLIC_SENTRY_DSN;
  await close();
  standIn.close();
});

test('a crash locks the vault behind a neutral screen, and Sentry gets its type and stack alone', async () => {
  ErrorUtils.setGlobalHandler(() => {});
  const unlocking = jest.spyOn(Gate.prototype, 'unlock');
  await openApp({ ledger: aLedger({ wallets: [aWallet({ name: 'Tin', openingBalance: '100' })] }) });
  const { vault } = unlocking.mock.contexts[0].state.getState();
  const { stop } = Gate.prototype;
  let finishStopping;
  const slowly = new Promise((resolve) => (finishStopping = resolve));
  jest.spyOn(Gate.prototype, 'stop').mockImplementationOnce(function () {
    return slowly.then(() => stop.call(this));
  });
  addBreadcrumb({ message: SECRET });
  setUser({ username: 'Marguerite' });
  getAppIconName.mockImplementation(function readLauncherIcon() {
    throw new RangeError(SECRET, { cause: new Error(SECRET) });
  });
  await press('Settings', 'tab');
  await press(/^App icon/);

  await findText('Something went wrong');
  expect(screen.queryByText(/Marguerite|Settings|vault/i)).toBeNull();
  expect(vault.signal.aborted).toBe(true);
  await flush();

  for (const uncaught of [new VaultLocked(), new TypeError(SECRET), SECRET]) {
    await ErrorUtils.getGlobalHandler()(uncaught, false);
    await flush();
  }
  const events = received.map(({ body }) => JSON.parse(body.split('\n')[2]));
  const exceptions = events.flatMap(({ exception }) => exception.values);
  expect(exceptions.map(({ type }) => type)).toEqual(['RangeError', 'TypeError', 'NonError']);
  expect(exceptions[0].stacktrace.frames.at(-1).function).toContain('readLauncherIcon');
  expect(JSON.stringify(received)).not.toMatch(/Marguerite|4,?871\.25|breadcrumb/i);
  for (const event of events) {
    expect(Object.keys(event).sort().join(' ')).toBe(
      'event_id exception level platform release sdk tags timestamp',
    );
    expect(event.release).toBe('alcove@9.8.7');
  }

  const starting = jest.spyOn(Gate.prototype, 'start');
  await press('Retry');
  await screen.findByTestId('cover');
  expect(starting).not.toHaveBeenCalled();
  finishStopping();
  await unlock();
  await find('button', 'Tin, Cash, $100.00');
});
