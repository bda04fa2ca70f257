import { authRoutes } from '@kho-zin/contract';
import { createApiClient, createGuest, createUser, setUpTestServer } from '../support';

const server = setUpTestServer({ rateLimitFactor: 1 });
const password = 'mật khẩu đủ dài';

function sendRegistration(login: string) {
    return createGuest(server).call(authRoutes.register, { body: { login, password, displayName: 'Khách thử' } });
}

function signInExpectingError(body: object) {
    return createGuest(server).callExpectingError(authRoutes.signIn, { body });
}

test('a new account is a retail buyer with no points', async () => {
    const { accessToken } = await sendRegistration('new@example.test');
    const user = await createApiClient(server.url, () => accessToken).call(authRoutes.getCurrentUser);
    expect(user).toMatchObject({
        email: 'new@example.test',
        role: 'buyer',
        tier: 'RETAIL',
        pointsBalance: 0,
        storeId: null
    });
});

test.each([
    ['0900 000 031', '+84 900.000.031'],
    ['Mixed.Case@Example.test', ' mixed.case@example.TEST ']
])('an account registered as "%s" signs in as "%s"', async (registeredLogin, typedLogin) => {
    const { user } = await sendRegistration(registeredLogin);
    const session = await createGuest(server).call(authRoutes.signIn, { body: { login: typedLogin, password } });
    expect(session.user.id).toBe(user.id);
});

test('a password typed with decomposed accents signs in', async () => {
    const { user } = await sendRegistration('accents@example.test');
    const session = await createGuest(server).call(authRoutes.signIn, {
        body: { login: 'accents@example.test', password: password.normalize('NFD') }
    });
    expect(session.user.id).toBe(user.id);
});

test('another spelling of a registered phone number is taken', async () => {
    await sendRegistration('0900000032');
    const error = await createGuest(server).callExpectingError(authRoutes.register, {
        body: { login: '84900000032', password, displayName: 'Khách thử' }
    });
    expect(error).toMatchObject({ status: 409, code: 'login_taken' });
});

test('a wrong password and an unknown account get the same error', async () => {
    const user = await createUser(server);
    const wrongPasswordError = await signInExpectingError({ login: user.login, password });
    const unknownAccountError = await signInExpectingError({ login: 'nobody@example.test', password });
    expect(wrongPasswordError).toEqual({ ...unknownAccountError, status: 401, requestId: expect.any(String) });
});

test('ten wrong passwords lock the login, even for the right password', async () => {
    const user = await createUser(server);
    for (let attempt = 0; attempt < 10; attempt++) await signInExpectingError({ login: user.login, password });
    expect(await signInExpectingError({ login: user.login, password: user.password })).toMatchObject({
        status: 429,
        code: 'rate_limited'
    });
});

test('successful sign-ins do not count toward the lock', async () => {
    const { login, password } = await createUser(server);
    for (let attempt = 0; attempt < 12; attempt++) {
        expect((await createGuest(server).send(authRoutes.signIn, { body: { login, password } })).status).toBe(200);
    }
});

test('a suspended account cannot sign in', async () => {
    const { login, password } = await createUser(server, { suspendedAt: new Date() });
    expect(await signInExpectingError({ login, password })).toMatchObject({ status: 403, code: 'account_suspended' });
});

test('sign-in fails 24 hours after a deletion request, before any job has run', async () => {
    const { login, password } = await createUser(server, { deletionRequestedAt: server.clock.now() });
    server.clock.advance({ hours: 24 });
    expect(await signInExpectingError({ login, password })).toMatchObject({ status: 401, code: 'invalid_credentials' });
});
