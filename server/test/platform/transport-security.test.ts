import { buildRouteUrl, settingsRoutes } from '@kho-zin/contract';
import { io } from 'socket.io-client';
import supertest from 'supertest';
import { setUpTestServer, type TestServer } from '../support';

const FORWARDED_HTTPS = { 'X-Forwarded-Proto': 'https' };

function requestSettings(server: TestServer, headers = {}) {
    return supertest(server.url).get(buildRouteUrl(settingsRoutes.getPublicSettings)).set(headers);
}

function canConnectSocket(server: TestServer, extraHeaders = {}) {
    const socket = io(server.url, { transports: ['websocket'], extraHeaders, reconnection: false, forceNew: true });
    return new Promise((resolve) =>
        socket.once('connect', () => resolve(true)).once('connect_error', () => resolve(false))
    );
}

describe('behind a trusted proxy', () => {
    const server = setUpTestServer({ requireHttps: true, trustedProxies: ['loopback'] });

    test('plain HTTP is refused', async () => {
        expect((await requestSettings(server)).body.error.code).toBe('https_required');
    });

    test('the health check works over plain HTTP', async () => {
        expect((await supertest(server.url).get('/health')).body).toEqual({ status: 'ok' });
    });

    test('a forwarded HTTPS request gets HSTS', async () => {
        expect(await requestSettings(server, FORWARDED_HTTPS)).toMatchObject({
            status: 200,
            headers: { 'strict-transport-security': expect.stringContaining('max-age=') }
        });
    });

    test('a plain WebSocket is refused', async () => {
        expect(await canConnectSocket(server)).toBe(false);
    });

    test('a forwarded secure WebSocket connects', async () => {
        expect(await canConnectSocket(server, FORWARDED_HTTPS)).toBe(true);
    });
});

describe('when the client is not the trusted proxy', () => {
    const server = setUpTestServer({ requireHttps: true, trustedProxies: ['127.0.0.2'] });

    test('its X-Forwarded-Proto is ignored for HTTP', async () => {
        expect((await requestSettings(server, FORWARDED_HTTPS)).body.error.code).toBe('https_required');
    });

    test('its X-Forwarded-Proto is ignored for a WebSocket', async () => {
        expect(await canConnectSocket(server, FORWARDED_HTTPS)).toBe(false);
    });
});

describe('with a limit of three requests a minute', () => {
    const server = setUpTestServer({ rateLimitFactor: 0.001 });

    test('the fourth request is refused, whatever address the client claims', async () => {
        const statuses = [];
        for (let index = 1; index <= 4; index++) {
            statuses.push((await requestSettings(server, { 'X-Forwarded-For': `127.0.1.${index}` })).status);
        }
        expect(statuses).toEqual([200, 200, 200, 429]);
    });

    test('the fourth WebSocket connection is refused', async () => {
        const results = [];
        for (let index = 1; index <= 4; index++) results.push(await canConnectSocket(server));
        expect(results).toEqual([true, true, true, false]);
    });
});
