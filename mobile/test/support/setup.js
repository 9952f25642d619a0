import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

beforeEach(() => {
  AppState.currentState = 'active';
  AppState.addEventListener.mockClear();
  return AsyncStorage.clear();
});
