// React Query runs no timers without `window`, which React Native defines too.
globalThis.window = globalThis;
globalThis.IS_REACT_NATIVE_TEST_ENVIRONMENT = true;

jest.mock('react-native', () => ({ AppState: { addEventListener: () => ({ remove() {} }) } }));
jest.mock('@react-native-community/netinfo', () => ({ configure() {}, addEventListener: () => () => {} }));
jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('@/ui/feedback', () => ({}));
jest.mock('@/state/LiveUpdates', () => ({
  LiveUpdates: require('@/state/chat/hooks').useChatLiveUpdates,
}));

// Each launch loads the app's modules again. These libraries are slow to load, and hold no state of a launch.
for (const name of ['@tanstack/react-query', 'axios', 'react', 'react-test-renderer', 'socket.io-client']) {
  const library = jest.requireActual(name);
  jest.doMock(name, () => library);
}
