// Stands in for the phone's native modules. Supabase is the real local one.

import 'react-native-gesture-handler/jestSetup';

import { runInThisContext } from 'node:vm';

import { localSupabase } from '@/dev/localSupabase';

process.env.EXPO_PUBLIC_SUPABASE_URL = localSupabase().url;
process.env.EXPO_PUBLIC_SUPABASE_PUBLISHABLE_KEY = localSupabase().publishableKey;

// Expo's fetch is a native module, so Node's takes its place.
globalThis.fetch = runInThisContext('fetch');

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-maps', () => jest.requireActual('./mapsStandIn'));
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('crypto').randomUUID() }));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
}));
