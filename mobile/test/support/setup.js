jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));
jest.mock('expo-camera', () => require('./fakeCamera'));
jest.mock('expo-crypto', () => ({
    getRandomBytes: (count) => new Uint8Array(require('node:crypto').randomBytes(count))
}));

// FlashList renders no row until native layout has measured it.
jest.mock('@shopify/flash-list', () => ({
    ...jest.requireActual('@shopify/flash-list'),
    FlashList: require('react-native').FlatList
}));

require('react-native-reanimated').setUpTests();
// The first render of a test file also loads React Native's lazily required modules.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 15_000 });

const { notifyManager, timeoutManager } = require('@tanstack/react-query');
const { act } = require('@testing-library/react-native');

// Background refetches finish between a test's steps; React expects such updates inside `act`.
notifyManager.setNotifyFunction((notify) => (globalThis.IS_REACT_ACT_ENVIRONMENT ? act(() => notify()) : notify()));
// The cache's garbage collection timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
    setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
    clearTimeout: (timer) => clearTimeout(timer),
    setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
    clearInterval: (timer) => clearInterval(timer)
});

// These library components update their own state from timers, which no test step can wrap in `act`.
const SELF_UPDATING_COMPONENTS = ['BottomTabView', 'VirtualizedList'];
const logError = console.error;
console.error = (format, ...values) => {
    if (!SELF_UPDATING_COMPONENTS.includes(values[0]) || !format.includes('not wrapped in act'))
        logError(format, ...values);
};
