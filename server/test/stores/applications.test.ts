import { authRoutes, searchRoutes, storeRoutes } from '@kho-zin/contract';
import {
    connectSocket,
    createAdmin,
    createGuest,
    createPhotoFile,
    createProduct,
    createStore,
    createStoreMember,
    createUser,
    setUpTestServer,
    type TestUser
} from '../support';
import { createStoreApplication, TEST_STORE_IDENTITY } from '../support/store-applications';
import { getOwnStore, listAuditEntries, listNotifications } from './store-queries';

const server = setUpTestServer();
const DECLINE = { version: 1, reason: 'Ảnh giấy phép bị mờ' };
let admin: TestUser;

beforeAll(async () => {
    admin = await createAdmin(server);
});

async function listPublicStoreNames(query: object) {
    const { items } = await createGuest(server).call(storeRoutes.listStores, { query });
    return items.map((store) => store.name);
}

describe('applying', () => {
    test('an application is stored with its phone number and tax code normalized', async () => {
        const { applicant } = await createStoreApplication(server, {
            phone: '+84 900 000 031',
            taxCode: '9900.000.016'
        });
        expect(await getOwnStore(applicant)).toMatchObject({
            status: 'submitted',
            phone: '0900000031',
            taxCode: '9900000016'
        });
    });

    test('an applicant has no dealer access', async () => {
        const { applicant } = await createStoreApplication(server);
        expect(await applicant.callExpectingError(storeRoutes.getStoreTeam)).toMatchObject({ status: 403 });
    });

    test('an application is absent from the public list', async () => {
        await createStoreApplication(server, { name: 'Chưa duyệt' });
        expect(await listPublicStoreNames({ q: 'Chưa duyệt' })).toEqual([]);
    });

    test('an application has no public page', async () => {
        const { params } = await createStoreApplication(server);
        expect(await createGuest(server).callExpectingError(storeRoutes.getStorefront, { params })).toMatchObject({
            status: 404
        });
    });

    test("an application raises the admins' live queue count", async () => {
        const { submittedCount } = await admin.call(storeRoutes.getStoreQueueCounts);
        const connection = await connectSocket(server, admin);
        await createStoreApplication(server);
        expect(await connection.waitForEvents('data.changed')).toEqual([{ topic: 'queues' }]);
        expect(await admin.call(storeRoutes.getStoreQueueCounts)).toMatchObject({ submittedCount: submittedCount + 1 });
    });

    test.each([
        ['a wrong tax code check digit', { taxCode: '9900000017' }],
        ['a ward of another province', { province: '79' }],
        ['an invalid phone number', { phone: '12345' }]
    ])('%s is refused', async (_description, overrides) => {
        const user = await createUser(server);
        const request = { body: { ...TEST_STORE_IDENTITY, ...overrides }, file: await createPhotoFile() };
        expect(await user.callExpectingError(storeRoutes.submitStoreApplication, request)).toMatchObject({
            code: 'validation_failed'
        });
    });

    test('a license that is not an image creates nothing', async () => {
        const user = await createUser(server);
        const request = { body: TEST_STORE_IDENTITY, file: { bytes: Buffer.from('text'), name: 'license.jpg' } };
        expect(await user.callExpectingError(storeRoutes.submitStoreApplication, request)).toMatchObject({
            code: 'invalid_image'
        });
        expect(await getOwnStore(user)).toBeNull();
    });

    test('a member of a store cannot apply for another', async () => {
        const { owner } = await createStore(server);
        const request = { body: TEST_STORE_IDENTITY, file: await createPhotoFile() };
        expect(await owner.callExpectingError(storeRoutes.submitStoreApplication, request)).toMatchObject({
            code: 'already_store_member'
        });
    });

    test('a retry with the same idempotency key returns the first application', async () => {
        const user = await createUser(server);
        const request = { body: TEST_STORE_IDENTITY, file: await createPhotoFile(), idempotencyKey: 'first' };
        const store = await user.call(storeRoutes.submitStoreApplication, request);
        expect(await user.call(storeRoutes.submitStoreApplication, request)).toEqual(store);
    });

    test('concurrent applications with the same initials get distinct short codes', async () => {
        const applications = await Promise.all(
            [1, 2, 3].map(() => createStoreApplication(server, { name: 'Đại lý Đông Xuân' }))
        );
        expect(applications.map(({ store }) => store.shortCode).sort()).toEqual(['DX', 'DX2', 'DX3']);
    });

    test('withdrawing deletes the application', async () => {
        const { applicant, params } = await createStoreApplication(server);
        await applicant.call(storeRoutes.withdrawStoreApplication);
        expect(await getOwnStore(applicant)).toBeNull();
        expect(await admin.callExpectingError(storeRoutes.getManagedStore, { params })).toMatchObject({ status: 404 });
    });

    test('a withdrawn application that has listings stays declined, without its license', async () => {
        const { applicant, params } = await createStoreApplication(server);
        await createProduct(server, params.id);
        await applicant.call(storeRoutes.withdrawStoreApplication);
        expect(await admin.call(storeRoutes.getManagedStore, { params })).toMatchObject({
            status: 'declined',
            licenseUrl: null,
            ownerName: null
        });
    });

    test.each(['withdrawStoreApplication', 'resubmitStoreApplication'] as const)(
        '%s is refused for a verified store',
        async (routeName) => {
            const { owner } = await createStore(server);
            expect(await owner.callExpectingError(storeRoutes[routeName], { body: TEST_STORE_IDENTITY })).toMatchObject(
                { code: 'store_status_conflict' }
            );
        }
    );
});

describe('the license photo', () => {
    test('only an owner and an admin can download it', async () => {
        const { applicant, store, params } = await createStoreApplication(server);
        await admin.call(storeRoutes.verifyStore, { params, body: { version: 1 } });
        const clients = [
            applicant,
            admin,
            await createStoreMember(server, store.id),
            (await createStore(server)).owner,
            createGuest(server)
        ];
        const responses = await Promise.all(clients.map((client) => client.download(store.licenseUrl!)));
        expect(responses.map((response) => response.status)).toEqual([200, 200, 403, 403, 401]);
    });

    test("another store's license is not served under the caller's store", async () => {
        const ownApplication = await createStoreApplication(server);
        const other = await createStoreApplication(server);
        const response = await ownApplication.applicant.download(
            other.store.licenseUrl!.replace(other.store.id, ownApplication.store.id)
        );
        expect(response.status).toBe(404);
    });

    test('replacing it removes the previous photo', async () => {
        const { applicant, store } = await createStoreApplication(server);
        const { licenseUrl } = await applicant.call(storeRoutes.replaceStoreLicense, { file: await createPhotoFile() });
        expect((await applicant.download(licenseUrl!)).status).toBe(200);
        expect((await applicant.download(store.licenseUrl!)).status).toBe(404);
    });
});

describe('reviewing', () => {
    test('verification makes the applicant dealer staff and the store public', async () => {
        const { applicant, params } = await createStoreApplication(server);
        await admin.call(storeRoutes.verifyStore, { params, body: { version: 1 } });
        expect(await applicant.call(authRoutes.getCurrentUser)).toMatchObject({
            role: 'dealer_staff',
            storeId: params.id
        });
        expect(await createGuest(server).call(storeRoutes.getStorefront, { params })).toMatchObject({
            verified: true,
            acceptsVietQr: false
        });
    });

    test('a decline tells the applicant the reason', async () => {
        const { applicant, params } = await createStoreApplication(server);
        await admin.call(storeRoutes.declineStore, { params, body: DECLINE });
        expect(await getOwnStore(applicant)).toMatchObject({ status: 'declined', statusReason: DECLINE.reason });
        expect(await listNotifications(applicant)).toMatchObject([
            { body: DECLINE.reason, target: { type: 'storeApplication' } }
        ]);
    });

    test('a decision is written to the audit log', async () => {
        const { params } = await createStoreApplication(server);
        await admin.call(storeRoutes.declineStore, { params, body: DECLINE });
        expect((await listAuditEntries(server, params.id)).at(-1)).toMatchObject({
            actorId: admin.id,
            action: 'store.decline',
            reason: DECLINE.reason,
            changes: [{ field: 'status', from: 'submitted', to: 'declined' }]
        });
    });

    test('a declined application returns to the queue when it is corrected', async () => {
        const { applicant, params } = await createStoreApplication(server);
        await admin.call(storeRoutes.declineStore, { params, body: DECLINE });
        const body = { ...TEST_STORE_IDENTITY, name: 'Tên đã sửa' };
        expect(await applicant.call(storeRoutes.resubmitStoreApplication, { body })).toMatchObject({
            status: 'submitted',
            statusReason: null,
            name: 'Tên đã sửa'
        });
    });

    test('an application that changed after the admin opened it is not verified', async () => {
        const { applicant, params } = await createStoreApplication(server);
        await applicant.call(storeRoutes.replaceStoreLicense, { file: await createPhotoFile() });
        expect(await admin.callExpectingError(storeRoutes.verifyStore, { params, body: { version: 1 } })).toMatchObject(
            { code: 'stale_version' }
        );
    });

    test('of a concurrent verification and decline, one wins', async () => {
        const { params } = await createStoreApplication(server);
        const responses = await Promise.all(
            [storeRoutes.verifyStore, storeRoutes.declineStore].map((route) =>
                admin.send(route, { params, body: DECLINE })
            )
        );
        expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
    });

    test('an application cannot be featured', async () => {
        const { params } = await createStoreApplication(server);
        expect(
            await admin.callExpectingError(storeRoutes.setStoreFeatured, { params, body: { isFeatured: true } })
        ).toMatchObject({ code: 'store_status_conflict' });
    });
});

describe('suspension', () => {
    async function createSuspendedStore(name?: string) {
        const store = await createStore(server, name ? { name } : {});
        await createProduct(server, store.id);
        await admin.call(storeRoutes.suspendStore, { params: { id: store.id }, body: { reason: 'Bán hàng giả' } });
        return store;
    }

    async function countListingsOnSale(storeId: string) {
        return (await createGuest(server).call(searchRoutes.searchProducts, { query: { storeId } })).items.length;
    }

    test('a suspended store and its listings leave the public lists', async () => {
        const store = await createSuspendedStore('Bị ngưng');
        expect(await listPublicStoreNames({ q: 'Bị ngưng' })).toEqual([]);
        expect(await countListingsOnSale(store.id)).toBe(0);
    });

    test('the staff of a suspended store keep dealer access', async () => {
        const { owner } = await createSuspendedStore();
        expect((await owner.call(storeRoutes.getStoreTeam)).members).toHaveLength(1);
    });

    test('restoring puts the listings back on sale', async () => {
        const store = await createSuspendedStore();
        await admin.call(storeRoutes.restoreStore, { params: { id: store.id } });
        expect(await countListingsOnSale(store.id)).toBe(1);
    });
});

describe('a store created by an admin', () => {
    test('it is verified and owned by the named user', async () => {
        const user = await createUser(server);
        await admin.call(storeRoutes.createStore, {
            body: { ...TEST_STORE_IDENTITY, ownerLogin: user.login.toUpperCase() }
        });
        expect((await user.call(authRoutes.getCurrentUser)).store).toMatchObject({ status: 'verified', role: 'owner' });
    });

    test('an unknown owner is refused', async () => {
        const body = { ...TEST_STORE_IDENTITY, ownerLogin: 'unknown@example.test' };
        expect(await admin.callExpectingError(storeRoutes.createStore, { body })).toMatchObject({
            code: 'store_owner_not_found'
        });
    });

    test('an owner who is due for deletion is refused', async () => {
        const user = await createUser(server, { deletionRequestedAt: server.clock.now() });
        const body = { ...TEST_STORE_IDENTITY, ownerLogin: user.login };
        expect(await admin.callExpectingError(storeRoutes.createStore, { body })).toMatchObject({
            code: 'team_owner_unavailable'
        });
    });
});

describe('store lists', () => {
    beforeAll(async () => {
        await createStore(server, { name: 'Kho Đèo Cả' });
        await createStore(server, { name: 'Kho Đèo Ngang', isFeatured: true });
        await createStore(server, { name: 'Kho Đèo An Khê', province: '52', phone: '0900000077' });
    });

    test('a search ignores accents, and featured stores precede the rest by name', async () => {
        expect(await listPublicStoreNames({ q: 'deo KHO' })).toEqual(['Kho Đèo Ngang', 'Kho Đèo An Khê', 'Kho Đèo Cả']);
    });

    test('the next page continues after the featured stores', async () => {
        const { nextCursor } = await createGuest(server).call(storeRoutes.listStores, {
            query: { q: 'deo', limit: 1 }
        });
        expect(await listPublicStoreNames({ q: 'deo', cursor: nextCursor })).toEqual(['Kho Đèo An Khê', 'Kho Đèo Cả']);
    });

    test('the public list filters by province', async () => {
        expect(await listPublicStoreNames({ province: '52' })).toEqual(['Kho Đèo An Khê']);
    });

    test('an admin finds a store by its phone number, however it is typed', async () => {
        const { items } = await admin.call(storeRoutes.listManagedStores, { query: { q: '0900 000 077' } });
        expect(items).toMatchObject([{ name: 'Kho Đèo An Khê', ownerName: 'Chủ cửa hàng thử' }]);
    });

    test('the rating is the mean, to one decimal', async () => {
        const { id } = await createStore(server, { ratingSum: 14, ratingCount: 3 });
        expect(await createGuest(server).call(storeRoutes.getStorefront, { params: { id } })).toMatchObject({
            rating: 4.7,
            ratingCount: 3
        });
    });
});
