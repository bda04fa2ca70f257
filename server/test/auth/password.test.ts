import { authRoutes } from '@kho-zin/contract';
import { createApiClient, createGuest, createUser, setUpTestServer } from '../support';

const server = setUpTestServer();
const newPassword = 'mật khẩu mới';

async function requestResetCode(login: string) {
    await createGuest(server).call(authRoutes.requestPasswordReset, { body: { login } });
    return server.outbox.messages.findLast((message) => message.to === login)!.text.match(/\d{6}/)![0];
}

function resetPassword(login: string, code: string) {
    return createGuest(server).send(authRoutes.resetPassword, { body: { login, code, password: newPassword } });
}

test('a mailed code sets a new password', async () => {
    const user = await createUser(server);
    await resetPassword(user.login, await requestResetCode(user.login));
    const session = await createGuest(server).call(authRoutes.signIn, {
        body: { login: user.login, password: newPassword }
    });
    expect(session.user).toMatchObject({ id: user.id, isEmailVerified: true });
});

test('a phone login gets its code by SMS', async () => {
    await createUser(server, { phone: '0900000041' });
    await requestResetCode('0900000041');
    expect(server.outbox.messages.at(-1)).toMatchObject({ channel: 'sms', to: '0900000041' });
});

test('a reset ends the existing sessions', async () => {
    const user = await createUser(server);
    await resetPassword(user.login, await requestResetCode(user.login));
    expect((await user.send(authRoutes.getCurrentUser)).status).toBe(401);
});

test('a code works once', async () => {
    const { login } = await createUser(server);
    const code = await requestResetCode(login);
    await resetPassword(login, code);
    expect((await resetPassword(login, code)).body.error.code).toBe('invalid_verification_code');
});

test('a code expires after ten minutes', async () => {
    const { login } = await createUser(server);
    const code = await requestResetCode(login);
    server.clock.advance({ minutes: 11 });
    expect((await resetPassword(login, code)).body.error.code).toBe('invalid_verification_code');
});

test('five wrong attempts invalidate the code', async () => {
    const { login } = await createUser(server);
    const code = await requestResetCode(login);
    const wrongCode = code === '000000' ? '000001' : '000000';
    for (let attempt = 0; attempt < 5; attempt++) await resetPassword(login, wrongCode);
    expect((await resetPassword(login, code)).body.error.code).toBe('invalid_verification_code');
});

test('a reset request for an unknown login succeeds and sends nothing', async () => {
    const reply = await createGuest(server).call(authRoutes.requestPasswordReset, {
        body: { login: 'nobody@example.test' }
    });
    expect(reply).toEqual({ channel: 'email' });
    expect(server.outbox.messages.map((message) => message.to)).not.toContain('nobody@example.test');
});

test('a password change ends the other sessions and keeps the current one', async () => {
    const user = await createUser(server);
    const otherSession = await createGuest(server).call(authRoutes.signIn, {
        body: { login: user.login, password: user.password }
    });
    await user.call(authRoutes.changePassword, { body: { currentPassword: user.password, newPassword } });
    expect(
        (await createApiClient(server.url, () => otherSession.accessToken).send(authRoutes.getCurrentUser)).status
    ).toBe(401);
    expect((await user.send(authRoutes.getCurrentUser)).status).toBe(200);
});

test('a password change needs the current password', async () => {
    const user = await createUser(server);
    const error = await user.callExpectingError(authRoutes.changePassword, {
        body: { currentPassword: 'incorrect', newPassword }
    });
    expect(error.code).toBe('incorrect_password');
});

describe('without an SMS gateway', () => {
    const serverWithoutSms = setUpTestServer({ dependencies: { sms: null } });

    test('a phone login is directed to the hotline', async () => {
        const reply = await createGuest(serverWithoutSms).call(authRoutes.requestPasswordReset, {
            body: { login: '0900000042' }
        });
        expect(reply).toEqual({ channel: 'hotline' });
    });
});
