import 'react-native-gesture-handler/jestSetup';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 10_000 });

// By default TanStack Query notifies on a timer, which fires after a test's act() has ended.
notifyManager.setScheduler((notify) => void Promise.resolve().then(notify));

// The tab view and FlatList update themselves on timers that no test can wrap in act().
const logError = console.error;
console.error = (...args) => {
  if (!(
    String(args[0]).includes('not wrapped in act') &&
    ['BottomTabView', 'VirtualizedList'].includes(args[1])
  ))
    logError(...args);
};

beforeEach(() => onlineManager.setOnline(true));
afterEach(() => jest.useRealTimers());

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageTag: 'en-US', regionCode: 'US' }]),
  getCalendars: jest.fn(() => [{ firstWeekday: 1, timeZone: 'UTC' }]),
}));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
