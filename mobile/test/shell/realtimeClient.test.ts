import { authRoutes } from '@kho-zin/contract';
import { ApiError } from '../../src/utils/ApiError';
import { startTestServices } from '../support/services';
import { buildUser } from '../support/users';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startConnected() {
    const services = await startTestServices(buildUser());
    await jest.advanceTimersByTimeAsync(0);
    return services;
}

test('listeners receive valid events only', async () => {
    const { realtime, server } = await startConnected();
    const listener = jest.fn();
    realtime.onEvent('data.changed', listener);

    server.socket.emit('data.changed', { topic: 7 } as never);
    server.socket.emit('data.changed', { topic: 'account' });

    expect(listener.mock.calls).toEqual([[{ topic: 'account' }]]);
});

test('the client reconnects after the server disconnects it', async () => {
    const { realtime, server } = await startConnected();
    const listener = jest.fn();
    realtime.onConnect(listener);

    server.socket.disconnectClients();
    await jest.advanceTimersByTimeAsync(500);

    expect(listener).toHaveBeenCalledTimes(1);
});

test('attempts back off while the server is unreachable', async () => {
    const { server } = await startConnected();
    server.api.isReachable = false;
    server.socket.attemptedTokens.length = 0;

    server.socket.disconnectClients();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(server.socket.attemptedTokens.length).toBeGreaterThanOrEqual(6);
    expect(server.socket.attemptedTokens.length).toBeLessThanOrEqual(8);
});

test('the client skips the backoff delay when the network returns', async () => {
    const { server, gateways } = await startConnected();
    server.api.isReachable = false;
    server.socket.disconnectClients();
    await jest.advanceTimersByTimeAsync(60_000);

    server.api.isReachable = true;
    gateways.network.checkReachability();
    await jest.advanceTimersByTimeAsync(0);

    expect(server.socket.clientCount).toBe(1);
});

test('a refused token is renewed before the next attempt', async () => {
    const { session, server } = await startConnected();
    server.api.usersByAccessToken.clear();

    server.socket.disconnectClients();
    await jest.advanceTimersByTimeAsync(2000);

    expect(server.api.getRequests(authRoutes.refreshSession)).toHaveLength(1);
    expect(server.socket.attemptedTokens.at(-1)).toBe(session.getAccessToken());
    expect(server.socket.clientCount).toBe(1);
});

test("sign-out replaces the account's socket with a guest's", async () => {
    const { session, server } = await startConnected();

    await session.signOut();

    expect(server.socket.attemptedTokens.at(-1)).toBeNull();
    expect(server.socket.clientCount).toBe(1);
});

test('an acknowledgement with an error rejects with its code', async () => {
    const { realtime, server } = await startConnected();
    server.socket.handle('stock.watch', () => Promise.reject(new ApiError('rate_limited')));

    await expect(realtime.emit('stock.watch', { skus: [] })).rejects.toMatchObject({ code: 'rate_limited' });
});

test('an event emitted during a reconnect is sent once connected', async () => {
    const { realtime, server } = await startConnected();
    server.socket.disconnectClients();

    const acknowledgement = realtime.emit('stock.watch', { skus: [] });
    await jest.advanceTimersByTimeAsync(500);
    await acknowledgement;

    expect(server.socket.getEvents('stock.watch')).toEqual([{ skus: [] }]);
});

test('an event emitted offline is refused at once', async () => {
    const { realtime, server } = await startConnected();
    server.api.isReachable = false;
    server.socket.disconnectClients();

    await expect(realtime.emit('stock.watch', { skus: [] })).rejects.toMatchObject({ code: 'offline' });
});
