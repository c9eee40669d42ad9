import { rmSync } from 'node:fs';

import '../../support/setup';
import { fakeAppState } from './app-state';
import { phone } from './phone';

// Only the native modules themselves are faked; everything above them is the code that a phone runs.
jest.mock('react-native-quick-crypto', () => require('node:crypto'));
jest.mock('react-native-quick-base64', () => require('./fakes/quick-base64'));
jest.mock('@react-native-ml-kit/text-recognition', () => require('./fakes/ml-kit-text-recognition'));
jest.mock('../../../modules/vision-text', () => require('./fakes/vision-text'));
jest.mock('expo-camera', () => require('./fakes/expo-camera'));
jest.mock('expo-image-manipulator', () => require('./fakes/expo-image-manipulator'));
jest.mock('expo-document-picker', () => require('./fakes/expo-document-picker'));
jest.mock('expo-alternate-app-icons', () => require('./fakes/expo-alternate-app-icons'));
jest.mock('expo-notifications', () => require('./fakes/expo-notifications'));
jest.mock('expo-network', () => require('./fakes/expo-network'));
jest.mock('expo-sharing', () => require('./fakes/expo-sharing'));
jest.mock('expo-sqlite', () => require('./fakes/expo-sqlite'));
jest.mock('expo-secure-store', () => require('./fakes/expo-secure-store'));
jest.mock('expo-file-system', () => require('./fakes/expo-file-system'));
jest.mock('../../../modules/boot-clock', () => require('./fakes/boot-clock'));
jest.mock('expo-sensors', () => require('./fakes/expo-sensors'));
jest.mock('expo-screen-capture', () => require('./fakes/expo-screen-capture'));
jest.mock('@react-native-async-storage/async-storage', () => require('./fakes/async-storage'));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () =>
  require('./fakes/date-picker'),
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));
// Seeing Node's own Buffer, which no phone has, @exodus/bytes would take Expo's TextDecoder for a complete one.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  const library = jest.requireActual('@exodus/bytes/encoding-lite.js');
  globalThis.Buffer = Buffer;
  return library;
});
require('react-native-gesture-handler/jestSetup');

beforeEach(() => phone.wipe());
beforeEach(fakeAppState);
afterAll(() => rmSync(phone.folder, { recursive: true, force: true }));

// Real storage and key derivation finish outside `act`, and printing each warning about that takes seconds.
const { error } = console;
console.error = (...parts) => String(parts[0]).includes('act(') || error(...parts);
