import { jest } from '@jest/globals';
import { authRoutes, buildRouteUrl } from '@kho-zin/contract';
import supertest from 'supertest';
import { getTokenExpiry } from '../../src/services/auth';
import {
    connectSocket,
    createAdmin,
    createApiClient,
    createGuest,
    createUser,
    setUpTestServer,
    waitUntil
} from '../support';

const server = setUpTestServer();

async function startSession() {
    const { login, password } = await createUser(server);
    return createGuest(server).call(authRoutes.signIn, { body: { login, password } });
}

function sendRefresh({ refreshToken }: { refreshToken: string }) {
    return createGuest(server).send(authRoutes.refreshSession, { body: { refreshToken } });
}

async function getProfileStatus({ accessToken }: { accessToken: string }) {
    return (await createApiClient(server.url, () => accessToken).send(authRoutes.getCurrentUser)).status;
}

test('an access token expires after 15 minutes', async () => {
    const session = await startSession();
    server.clock.advance({ minutes: 16 });
    expect(await getProfileStatus(session)).toBe(401);
});

test('a refresh returns a working access token and a new refresh token', async () => {
    const session = await startSession();
    server.clock.advance({ minutes: 16 });
    const { body: refreshed } = await sendRefresh(session);
    expect(refreshed.refreshToken).not.toBe(session.refreshToken);
    expect(await getProfileStatus(refreshed)).toBe(200);
});

test('a refresh token is not accepted as an access token', async () => {
    const { refreshToken } = await startSession();
    expect(await getProfileStatus({ accessToken: refreshToken })).toBe(401);
});

test.each([{ seconds: 1 }, { days: 3 }])('a refresh whose reply was lost can be repeated after %j', async (delay) => {
    const session = await startSession();
    await sendRefresh(session);
    server.clock.advance(delay);
    const { body: repeated } = await sendRefresh(session);
    expect((await sendRefresh(repeated)).status).toBe(200);
});

test('reusing a refresh token after its successor was used ends the session', async () => {
    const first = await startSession();
    const { body: second } = await sendRefresh(first);
    const { body: third } = await sendRefresh(second);
    expect((await sendRefresh(first)).status).toBe(401);
    expect((await sendRefresh(third)).status).toBe(401);
    expect(await getProfileStatus(third)).toBe(401);
});

test('signing out invalidates the access token and disconnects the socket', async () => {
    const session = await startSession();
    const { socket } = await connectSocket(server, { getAccessToken: () => session.accessToken });
    await createGuest(server).call(authRoutes.signOut, { body: { refreshToken: session.refreshToken } });
    expect(await getProfileStatus(session)).toBe(401);
    await waitUntil(() => socket.disconnected, 'the socket to disconnect');
});

test('a socket closes when its access token expires', async () => {
    const { accessToken } = await startSession();
    const timeBeforeExpiry = new Date(getTokenExpiry(accessToken).getTime() - 100);
    const frozenClock = jest.spyOn(server.clock, 'now').mockReturnValue(timeBeforeExpiry);
    const { socket } = await connectSocket(server, { getAccessToken: () => accessToken });
    frozenClock.mockRestore();
    await waitUntil(() => socket.disconnected, 'the socket to disconnect');
});

test('a socket with an invalid token is refused', async () => {
    await expect(connectSocket(server, { getAccessToken: () => 'invalid' })).rejects.toMatchObject({
        data: { code: 'unauthenticated' }
    });
});

describe('the panel session', () => {
    test('keeps the refresh token only in an HttpOnly cookie', async () => {
        const { login, password } = await createAdmin(server);
        const response = await createGuest(server).send(authRoutes.signInToPanel, { body: { login, password } });
        expect(response.body).not.toHaveProperty('refreshToken');
        expect(response.headers['set-cookie']![0]).toMatch(/HttpOnly; SameSite=Strict/);
    });

    test('is restored from the cookie', async () => {
        const { id, login, password } = await createAdmin(server);
        const browser = supertest.agent(server.url);
        await browser.post(buildRouteUrl(authRoutes.signInToPanel)).send({ login, password });
        const response = await browser.post(buildRouteUrl(authRoutes.refreshPanelSession));
        expect(response.body.session.user.id).toBe(id);
    });

    test('is refused to a buyer', async () => {
        const { login, password } = await createUser(server);
        expect(
            await createGuest(server).callExpectingError(authRoutes.signInToPanel, { body: { login, password } })
        ).toMatchObject({ status: 403 });
    });
});
