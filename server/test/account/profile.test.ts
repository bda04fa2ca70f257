import { randomUUID } from 'node:crypto';
import { accountRoutes, authRoutes, MAX_SAVED_ADDRESSES } from '@kho-zin/contract';
import { requestLoginCode } from '../../src/services/auth';
import {
    createApiClient,
    createGuest,
    createUser,
    setUpTestServer,
    TEST_ADDRESS,
    TEST_TAX_CODE,
    type TestUser
} from '../support';

const server = setUpTestServer();

describe('profile', () => {
    const vat = { taxCode: TEST_TAX_CODE, company: 'Công ty Mẫu', address: '1 Đường Mẫu' };

    test('a change keeps the fields that it does not name', async () => {
        const user = await createUser(server);
        await user.call(accountRoutes.updateProfile, { body: { businessType: 'garage', language: 'en', vat } });
        const profile = await user.call(accountRoutes.updateProfile, { body: { displayName: ' Gara Mới ' } });
        expect(profile).toMatchObject({ displayName: 'Gara Mới', businessType: 'garage', language: 'en', vat });
    });

    test('null clears the invoice details', async () => {
        const user = await createUser(server, { vat: JSON.stringify(vat) });
        expect((await user.call(accountRoutes.updateProfile, { body: { vat: null } })).vat).toBeNull();
    });

    test('a tax code with a wrong check digit is refused', async () => {
        const user = await createUser(server);
        const error = await user.callExpectingError(accountRoutes.updateProfile, {
            body: { vat: { ...vat, taxCode: '9900000017' } }
        });
        expect(error.code).toBe('validation_failed');
    });

    test('the tier, role and logins cannot be set through the profile', async () => {
        const user = await createUser(server);
        const { body } = await user.send(accountRoutes.updateProfile, {
            body: { tier: 'C01', isAdmin: true, email: 'other@example.test' }
        });
        expect(body).toMatchObject({ tier: 'RETAIL', role: 'buyer', email: user.login });
    });
});

describe('phone and e-mail', () => {
    const createEmail = () => `${randomUUID()}@example.test`;

    async function requestCode(user: TestUser, login: string) {
        await user.call(accountRoutes.requestLoginCode, { body: { login, password: user.password } });
        return server.outbox.messages.at(-1)!.text.match(/\d{6}/)![0];
    }

    async function changeLogin(user: TestUser, login: string) {
        return user.send(accountRoutes.confirmLogin, { body: { login, code: await requestCode(user, login) } });
    }

    function signIn(login: string, password: string) {
        return createGuest(server).send(authRoutes.signIn, { body: { login, password } });
    }

    test('an added phone signs in, in its normal form', async () => {
        const user = await createUser(server);
        await changeLogin(user, '+84 900 000 051');
        expect((await signIn('0900000051', user.password)).body.user).toMatchObject({
            email: user.login,
            isPhoneVerified: true
        });
    });

    test('the current e-mail is verified by its code', async () => {
        const user = await createUser(server);
        expect((await changeLogin(user, user.login)).body.isEmailVerified).toBe(true);
    });

    test('a replaced e-mail no longer signs in', async () => {
        const user = await createUser(server);
        await changeLogin(user, createEmail());
        expect((await signIn(user.login, user.password)).status).toBe(401);
    });

    test('the e-mail stays as it is until the code is confirmed', async () => {
        const user = await createUser(server);
        await requestCode(user, createEmail());
        expect((await user.call(authRoutes.getCurrentUser)).email).toBe(user.login);
    });

    test('a code request needs the password', async () => {
        const user = await createUser(server);
        const error = await user.callExpectingError(accountRoutes.requestLoginCode, {
            body: { login: createEmail(), password: 'wrong-password' }
        });
        expect(error.code).toBe('incorrect_password');
    });

    test('a code confirms only the address that received it', async () => {
        const user = await createUser(server);
        const code = await requestCode(user, createEmail());
        const error = await user.callExpectingError(accountRoutes.confirmLogin, {
            body: { login: createEmail(), code }
        });
        expect(error.code).toBe('invalid_verification_code');
    });

    test("without the code, another account's e-mail is answered like a free one", async () => {
        const [user, otherUser] = [await createUser(server), await createUser(server)];
        const wrongCode = (await requestCode(user, otherUser.login)) === '000000' ? '000001' : '000000';
        const error = await user.callExpectingError(accountRoutes.confirmLogin, {
            body: { login: otherUser.login, code: wrongCode }
        });
        expect(error.code).toBe('invalid_verification_code');
    });

    test("another account's e-mail is refused even with the code", async () => {
        const [user, otherUser] = [await createUser(server), await createUser(server)];
        expect((await changeLogin(user, otherUser.login)).body.error.code).toBe('login_taken');
    });

    test('a phone is refused when the server has no SMS gateway', async () => {
        const { id, password } = await createUser(server);
        const request = requestLoginCode(
            { ...server.context, sms: null },
            id,
            { login: '0900000052', password },
            '127.0.0.1'
        );
        await expect(request).rejects.toMatchObject({ code: 'sms_unavailable' });
    });
});

describe('devices', () => {
    async function signInDevice({ login, password }: TestUser, deviceName: string) {
        const { accessToken } = await createGuest(server).call(authRoutes.signIn, {
            body: { login, password, deviceName }
        });
        return createApiClient(server.url, () => accessToken);
    }

    test("the list separates the caller's device from the others, newest first", async () => {
        const user = await createUser(server);
        await signInDevice(user, 'Máy quầy');
        await signInDevice(user, 'Máy kho');
        expect(await user.call(accountRoutes.listSessions)).toMatchObject({
            current: { id: user.sessionId },
            items: [{ deviceName: 'Máy kho' }, { deviceName: 'Máy quầy' }]
        });
    });

    test('ending one device signs out that device alone', async () => {
        const user = await createUser(server);
        const keptDevice = await signInDevice(user, 'Máy quầy');
        const endedDevice = await signInDevice(user, 'Máy kho');
        const { current } = await endedDevice.call(accountRoutes.listSessions);
        await user.call(accountRoutes.endSession, { params: { id: current.id } });
        expect((await endedDevice.send(authRoutes.getCurrentUser)).status).toBe(401);
        expect((await keptDevice.send(authRoutes.getCurrentUser)).status).toBe(200);
    });

    test('ending the other devices keeps the caller signed in', async () => {
        const user = await createUser(server);
        await signInDevice(user, 'Máy quầy');
        await user.call(accountRoutes.endOtherSessions);
        expect((await user.call(accountRoutes.listSessions)).items).toEqual([]);
    });

    test("another account's session cannot be ended", async () => {
        const [user, otherUser] = [await createUser(server), await createUser(server)];
        await user.call(accountRoutes.endSession, { params: { id: otherUser.sessionId } });
        expect((await otherUser.send(authRoutes.getCurrentUser)).status).toBe(200);
    });
});

describe('saved addresses', () => {
    function createAddress(user: TestUser, name: string, isDefault?: boolean) {
        return user.call(accountRoutes.createAddress, { body: { ...TEST_ADDRESS, name, isDefault } });
    }

    async function listAddresses(user: TestUser) {
        return (await user.call(accountRoutes.listAddresses)).items;
    }

    test('the first address becomes the default and is listed first', async () => {
        const user = await createUser(server);
        await createAddress(user, 'Nhà');
        await createAddress(user, 'Kho');
        expect(await listAddresses(user)).toMatchObject([
            { name: 'Nhà', isDefault: true },
            { name: 'Kho', isDefault: false }
        ]);
    });

    test('an edit can move the default', async () => {
        const user = await createUser(server);
        await createAddress(user, 'Nhà');
        const { id } = await createAddress(user, 'Kho');
        await user.call(accountRoutes.updateAddress, {
            params: { id },
            body: { ...TEST_ADDRESS, name: 'Kho mới', isDefault: true }
        });
        expect(await listAddresses(user)).toMatchObject([
            { name: 'Kho mới', isDefault: true },
            { name: 'Nhà', isDefault: false }
        ]);
    });

    test('deleting the default passes it to the newest address', async () => {
        const user = await createUser(server);
        const { id } = await createAddress(user, 'Nhà');
        await createAddress(user, 'Kho');
        await createAddress(user, 'Tiệm');
        await user.call(accountRoutes.deleteAddress, { params: { id } });
        expect(await listAddresses(user)).toMatchObject([
            { name: 'Tiệm', isDefault: true },
            { name: 'Kho', isDefault: false }
        ]);
    });

    test('concurrent saves keep the limit and one default', async () => {
        const user = await createUser(server);
        const body = { ...TEST_ADDRESS, isDefault: true };
        const responses = await Promise.all(
            Array.from({ length: MAX_SAVED_ADDRESSES + 1 }, () => user.send(accountRoutes.createAddress, { body }))
        );
        expect(responses.flatMap((response) => response.body.error?.code ?? [])).toEqual(['address_limit_reached']);
        expect((await listAddresses(user)).filter(({ isDefault }) => isDefault)).toHaveLength(1);
    });

    test('a retried save stores one address', async () => {
        const user = await createUser(server);
        const request = { body: TEST_ADDRESS, idempotencyKey: randomUUID() };
        await user.call(accountRoutes.createAddress, request);
        await user.call(accountRoutes.createAddress, request);
        expect(await listAddresses(user)).toHaveLength(1);
    });

    test('a ward of another province is refused', async () => {
        const user = await createUser(server);
        const error = await user.callExpectingError(accountRoutes.createAddress, {
            body: { ...TEST_ADDRESS, province: '79' }
        });
        expect(error.code).toBe('validation_failed');
    });

    test("another account's address cannot be edited or deleted", async () => {
        const [user, otherUser] = [await createUser(server), await createUser(server)];
        const address = await createAddress(otherUser, 'Nhà');
        const params = { id: address.id };
        expect((await user.send(accountRoutes.updateAddress, { params, body: TEST_ADDRESS })).status).toBe(404);
        await user.call(accountRoutes.deleteAddress, { params });
        expect(await listAddresses(otherUser)).toEqual([address]);
    });
});
