import * as Sentry from '@sentry/react-native';
import { startCrashReports } from '../../src/gateways/crashReports';

const mockEnvelopes: unknown[] = [];

// The real SDK builds the event; only its transport is replaced, so that nothing leaves the process.
jest.mock('@sentry/react-native', () => {
    jest.useFakeTimers({ advanceTimers: true });
    const sdk = jest.requireActual('@sentry/react-native');
    const createTransport = () => ({
        send: async (envelope: unknown) => mockEnvelopes.push(envelope),
        flush: async () => true
    });
    return {
        ...sdk,
        init: (options: object) => sdk.init({ ...options, transport: createTransport, enableNative: false })
    };
});

const PERSONAL_VALUES = {
    name: 'Tiệm sửa xe Ngã Bảy',
    phone: '0900000001',
    address: '12 Lê Hồng Phong',
    token: 'secret-access-token',
    searchText: 'bố thắng',
    body: 'giao trước 5 giờ'
};

beforeAll(() => {
    // In development the SDK asks Metro to symbolicate each event.
    jest.replaceProperty(globalThis as typeof globalThis & { __DEV__: boolean }, '__DEV__', false);
});

test('without a DSN, Sentry does not start', () => {
    startCrashReports(undefined).reportError(new Error('Render failed'));

    expect(Sentry.getClient()).toBeUndefined();
});

test('an event has the stack trace and no name, phone, address, token, search text or body', async () => {
    const { name, phone, address, token, searchText, body } = PERSONAL_VALUES;
    const { reportError } = startCrashReports('https://key@localhost/1');
    Sentry.setUser({ username: name, phone });
    Sentry.setExtra('address', address);
    Sentry.setContext('order', { address });
    Sentry.addBreadcrumb({ category: 'xhr', data: { url: `/products?q=${searchText}` } });
    Sentry.addEventProcessor((event) => ({
        ...event,
        request: { url: `/products?q=${searchText}`, headers: { Authorization: token }, data: body }
    }));

    reportError(new TypeError(`Cannot parse ${phone}`, { cause: new Error(body) }));
    await Sentry.flush();

    const payload = JSON.stringify(mockEnvelopes);
    expect(payload).toMatch(/"type":"TypeError".*"lineno":\d+/);
    expect(Object.values(PERSONAL_VALUES).filter((value) => payload.includes(value))).toEqual([]);
});
