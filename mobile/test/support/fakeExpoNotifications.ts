// jest-expo has no mocks for the Android native modules of expo-notifications, so tests replace the package with this.

const createSubscription = () => ({ remove: jest.fn() });

export const AndroidImportance = { HIGH: 6 };
export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const requestPermissionsAsync = jest.fn();
export const scheduleNotificationAsync = jest.fn();
export const dismissAllNotificationsAsync = jest.fn();
export const getLastNotificationResponse = jest.fn();
export const clearLastNotificationResponse = jest.fn(() => getLastNotificationResponse.mockReturnValue(null));
export const addNotificationReceivedListener = jest.fn(createSubscription);
export const addNotificationResponseReceivedListener = jest.fn(createSubscription);
