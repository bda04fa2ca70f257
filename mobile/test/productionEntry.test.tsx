import * as Sentry from '@sentry/react-native';
import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { Linking } from 'react-native';
import { io } from 'socket.io-client';
import { parseProductionConfig } from '../src/config';
import { InsecureServerScreen } from '../src/screens/InsecureServerScreen';

const API_URL = 'https://localhost';
const SENTRY_DSN = 'https://key@localhost/1';

// The entry uses the real gateways. Libraries that need a connection or a native module are replaced.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock('expo-notifications', () => jest.requireActual('./support/fakeExpoNotifications'));
jest.mock('axios', () => ({
    ...jest.requireActual('axios'),
    getAdapter: () => () => new Promise(() => undefined)
}));
jest.mock('socket.io-client', () => ({
    io: jest.fn((url, options) => jest.requireActual('socket.io-client').io(url, { ...options, autoConnect: false }))
}));

test('the production entry starts crash reports and renders the app', async () => {
    Object.assign(process.env, { EXPO_PUBLIC_API_URL: `${API_URL}/`, EXPO_PUBLIC_SENTRY_DSN: SENTRY_DSN });
    jest.mocked(Linking.getInitialURL).mockResolvedValue('khozin://sign-in');

    jest.requireActual('../index');
    const [App] = jest.mocked(registerRootComponent).mock.lastCall!;
    render(<App />);

    expect(await screen.findByRole('heading', { name: 'Đăng nhập' })).toBeOnTheScreen();
    expect(io).toHaveBeenCalledWith(API_URL, expect.objectContaining({ transports: ['websocket'] }));
    expect(Sentry.init).toHaveBeenCalledWith(expect.objectContaining({ dsn: SENTRY_DSN }));
    expect(Sentry.captureException).not.toHaveBeenCalled();
});

test.each([undefined, '', 'http://api.example.test', 'api.example.test', 'https://'])(
    'the server address %p is refused',
    (apiUrl) => {
        expect(parseProductionConfig(apiUrl)).toBeNull();
    }
);

test('a build with a refused address explains why it does not connect', async () => {
    render(<InsecureServerScreen />);

    expect(await screen.findByText(/chưa có địa chỉ máy chủ HTTPS/)).toBeOnTheScreen();
});
