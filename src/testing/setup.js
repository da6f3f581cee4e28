import AsyncStorage from '@react-native-async-storage/async-storage';

import { resetDevice } from './device';
import { StubWebSocket } from './StubWebSocket';

process.env.EXPO_PUBLIC_API_URL = 'https://voisol.example.org';

const START_TIME = Date.now();
const mockSecureItems = new Map();

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('./stubNetInfo').stubNetInfo);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockSecureItems.get(key) ?? null,
  setItemAsync: async (key, value) => mockSecureItems.set(key, value),
  deleteItemAsync: async (key) => mockSecureItems.delete(key),
}));

function resetLocales() {
  require('expo-localization').getLocales.mockReturnValue([{ languageCode: 'en' }]);
}

// i18n reads the locales when it is imported, which is before the first `beforeEach`.
resetLocales();

beforeEach(async () => {
  jest.clearAllTimers();
  jest.setSystemTime(START_TIME);
  resetLocales();
  resetDevice();
  StubWebSocket.instances = [];
  globalThis.WebSocket = StubWebSocket;
  mockSecureItems.clear();
  await AsyncStorage.clear();
});
