// Replaces the native modules that Jest cannot load, and gives every test the same clock.
import { configure } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';

import { NOW, TIME_ZONE } from '../support/clock.js';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));
// Where `Buffer` exists, this package takes Expo's TextDecoder for that of Node. Hermes has no `Buffer`.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  const encodingModule = jest.requireActual('@exodus/bytes/encoding-lite.js');
  globalThis.Buffer = Buffer;
  return encodingModule;
});

// React records a stack trace for each element, which is slow with Jest's limit of 100 frames.
Error.stackTraceLimit = 10;

configure({ asyncUtilTimeout: 3000 });

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  getCalendars.mockReturnValue([{ timeZone: TIME_ZONE, firstWeekday: 2, uses24hourClock: true }]);
});
