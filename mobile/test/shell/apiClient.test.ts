import { authRoutes, buildMediaUrl, mediaRoutes, pointsRoutes, settingsRoutes } from '@kho-zin/contract';
import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { createHttpTransport } from '../../src/services/api/httpTransport';
import { useSessionStore } from '../../src/stores/sessionStore';
import { ApiError } from '../../src/utils/ApiError';
import { startTestServices } from '../support/services';
import { buildUser, issueSession } from '../support/users';

const { getPointsHistory } = pointsRoutes;
const user = buildUser({ pointsBalance: 120_000 });

/** Starts a call whose access token and refresh token the server both refuses. */
async function startCallOnEndedSession() {
    const services = await startTestServices(user);
    services.server.api.usersByAccessToken.clear();
    services.server.api.usersByRefreshToken.clear();
    const outcome = services.api.call(getPointsHistory, {}).catch((error) => error);
    await waitFor(() => expect(useSessionStore.getState().isExpired).toBe(true));
    return { ...services, outcome };
}

test('six concurrent 401 replies cause one refresh and six replays', async () => {
    const { api, server } = await startTestServices(user);
    server.api.usersByAccessToken.clear();

    const replies = await Promise.all(Array.from({ length: 6 }, () => api.call(getPointsHistory, {})));

    expect(replies.map((reply) => reply.balance)).toEqual(Array(6).fill(120_000));
    expect(server.api.getRequests(authRoutes.refreshSession)).toHaveLength(1);
    expect(useSessionStore.getState()).toMatchObject({ userId: user.id, isExpired: false });
});

test.each(['offline', 'timeout', 'rate_limited', 'internal_error'] as const)(
    'a refresh that fails with %s keeps the session',
    async (code) => {
        const { api, server, gateways } = await startTestServices(user);
        server.api.usersByAccessToken.clear();
        server.api.handle(authRoutes.refreshSession, () => Promise.reject(new ApiError(code)));

        await expect(api.call(getPointsHistory, {})).rejects.toMatchObject({ code });

        expect(useSessionStore.getState()).toMatchObject({ userId: user.id, isExpired: false });
        expect(gateways.secureStorage.values.size).toBe(1);
    }
);

test('a call on an ended session is replayed after the same user signs in again', async () => {
    const { session, server, outcome } = await startCallOnEndedSession();

    await session.signIn(issueSession(server.api, user));

    expect(await outcome).toMatchObject({ balance: 120_000 });
});

test('a call on an ended session is not replayed as another user', async () => {
    const { session, server, outcome } = await startCallOnEndedSession();

    await session.signIn(issueSession(server.api, buildUser()));

    expect(await outcome).toMatchObject({ code: 'unauthenticated' });
    expect(server.api.getRequests(getPointsHistory)).toEqual([]);
});

test('public routes answer while the session is ended', async () => {
    const { api } = await startCallOnEndedSession();

    await expect(api.call(settingsRoutes.getPublicSettings, {})).resolves.toMatchObject({ isSmsAvailable: false });
});

test('a reply that arrives after sign-out is discarded', async () => {
    const { api, session, server } = await startTestServices(user);
    server.api.handle(getPointsHistory, async () => {
        await session.signOut();
        return { items: [], nextCursor: null, balance: 120_000 };
    });

    await expect(api.call(getPointsHistory, {})).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('a refresh that completes after sign-out stores no token', async () => {
    const { session, server, gateways } = await startTestServices(user);
    server.api.handle(authRoutes.refreshSession, async () => {
        await session.signOut();
        return issueSession(server.api, user);
    });

    await session.renewAccessToken(session.getAccessToken()!);

    expect(session.getAccessToken()).toBeNull();
    expect(gateways.secureStorage.values.size).toBe(0);
});

test('a reply that fails its schema rejects with invalid_response', async () => {
    const { api, server } = await startTestServices(user);
    server.api.handle(getPointsHistory, () => ({ balance: 'many' }) as never);

    await expect(api.call(getPointsHistory, {})).rejects.toMatchObject({ code: 'invalid_response' });
});

test('a failed call to an unreachable server sets the app offline', async () => {
    const { api, server } = await startTestServices(user);
    server.api.isReachable = false;

    await expect(api.call(getPointsHistory, {})).rejects.toMatchObject({ code: 'offline' });

    expect(onlineManager.isOnline()).toBe(false);
});

test('a download renews an expired access token', async () => {
    const { api, server } = await startTestServices(user);
    const content = { bytes: new Uint8Array([1, 2, 3]), mimeType: 'image/jpeg' };
    server.api.handle(mediaRoutes.getPublicImage, () => content);
    server.api.usersByAccessToken.clear();

    expect(await api.download(buildMediaUrl(randomUUID()))).toEqual(content);
});

test('a request has a 15-second timeout', async () => {
    const { config, gateways } = await startTestServices();
    const http = jest.fn().mockResolvedValue({ status: 200, headers: {}, data: '{}' });

    await createHttpTransport(config.apiUrl, { ...gateways, http })({ url: '/health' }, null);

    expect(http).toHaveBeenCalledWith(expect.objectContaining({ timeout: 15_000 }));
});

test("a proxy's error page rejects with service_unavailable", async () => {
    const { config, gateways } = await startTestServices();
    const http = jest.fn().mockResolvedValue({ status: 502, headers: {}, config: {}, data: '<h1>Bad Gateway</h1>' });
    const sendRequest = createHttpTransport(config.apiUrl, { ...gateways, http });

    await expect(sendRequest({ url: '/health' }, null)).rejects.toMatchObject({ code: 'service_unavailable' });
});
