import { storeRoutes } from '@kho-zin/contract';
import {
    createAdmin,
    createGuest,
    createPhotoFile,
    createStore,
    createStoreMember,
    setUpTestServer,
    TEST_BANK_ACCOUNT,
    type TestStore,
    type TestUser
} from '../support';
import { TEST_STORE_IDENTITY } from '../support/store-applications';
import { getOwnStore, listAuditEntries, listNotifications } from './store-queries';

const server = setUpTestServer();
const STOREFRONT = { phone: '0900000032', description: 'Bán sỉ và lẻ', openingHours: 'Hằng ngày, 08:00 – 17:00' };
const FEES = { sameProvinceFee: 15_000, otherProvinceFee: 35_000, freeShippingFrom: 2_000_000 };
const BANK_INPUT = { bankBin: '970436', accountNumber: '0000 000 001', accountHolder: 'Cửa hàng Đông Đô' };
const NEW_ACCOUNT = {
    bankBin: '970436',
    bankName: 'Vietcombank',
    accountNumber: '0000000001',
    accountHolder: 'CUA HANG DONG DO'
};
let admin: TestUser;
let store: TestStore;

beforeAll(async () => {
    admin = await createAdmin(server);
});
beforeEach(async () => {
    store = await createStore(server);
});

function getStorefront() {
    return createGuest(server).call(storeRoutes.getStorefront, { params: { id: store.id } });
}

describe('the storefront', () => {
    test('an edit shows on the public page', async () => {
        await store.owner.call(storeRoutes.updateStorefront, { body: { ...STOREFRONT, version: 1 } });
        expect(await getStorefront()).toMatchObject(STOREFRONT);
    });

    test('shipping fees show on the public page', async () => {
        await store.owner.call(storeRoutes.updateShippingFees, { body: { ...FEES, version: 1 } });
        expect(await getStorefront()).toMatchObject(FEES);
    });

    test('an edit logs the changed fields', async () => {
        const body = { sameProvinceFee: 15_000, otherProvinceFee: 30_000, freeShippingFrom: null, version: 1 };
        await store.owner.call(storeRoutes.updateShippingFees, { body });
        expect(await listAuditEntries(server, store.id)).toMatchObject([
            { actorId: store.owner.id, changes: [{ field: 'sameProvinceFee', from: 30_000, to: 15_000 }] }
        ]);
    });

    test('a stale edit changes nothing', async () => {
        await store.owner.call(storeRoutes.updateShippingFees, { body: { ...FEES, version: 1 } });
        const error = await store.owner.callExpectingError(storeRoutes.updateShippingFees, {
            body: { ...FEES, sameProvinceFee: 0, version: 1 }
        });
        expect(error.code).toBe('stale_version');
        expect(await getStorefront()).toMatchObject(FEES);
    });

    test.each([-1, 1.5, 5_000_001])('a fee of %d is refused', async (sameProvinceFee) => {
        const body = { ...FEES, sameProvinceFee, version: 1 };
        expect(await store.owner.callExpectingError(storeRoutes.updateShippingFees, { body })).toMatchObject({
            status: 400
        });
    });

    test('an owner cannot change the verified name', async () => {
        await store.owner.send(storeRoutes.updateStorefront, { body: { ...STOREFRONT, name: 'Tên khác', version: 1 } });
        expect(await getStorefront()).toMatchObject({ ...STOREFRONT, name: store.name });
    });

    test('a store that an admin renamed is found by its new name', async () => {
        const body = { ...TEST_STORE_IDENTITY, name: 'Đổi Tên', version: 1 };
        await admin.call(storeRoutes.updateStoreIdentity, { params: { id: store.id }, body });
        expect((await admin.call(storeRoutes.listStores, { query: { q: 'doi ten' } })).items).toMatchObject([
            { id: store.id }
        ]);
    });

    test.each(['updateStorefront', 'updateShippingFees', 'requestBankChange', 'createStoreInvitation'] as const)(
        'staff cannot call %s',
        async (routeName) => {
            const member = await createStoreMember(server, store.id);
            expect(await member.callExpectingError(storeRoutes[routeName])).toMatchObject({ status: 403 });
        }
    );

    test('a new logo is public and replaces the previous file', async () => {
        const request = { params: { kind: 'logo' as const }, file: await createPhotoFile() };
        const first = await store.owner.call(storeRoutes.setStoreImage, request);
        const second = await store.owner.call(storeRoutes.setStoreImage, request);
        expect((await createGuest(server).download(second.logoUrl!)).status).toBe(200);
        expect((await createGuest(server).download(first.logoUrl!)).status).toBe(404);
    });

    test('removing the cover leaves the version unchanged', async () => {
        const params = { kind: 'cover' as const };
        await store.owner.call(storeRoutes.setStoreImage, { params, file: await createPhotoFile() });
        expect(await store.owner.call(storeRoutes.removeStoreImage, { params })).toMatchObject({
            coverUrl: null,
            version: 1
        });
    });
});

describe('the bank account', () => {
    async function requestBankChange(overrides = {}) {
        const { latestBankChange } = await store.owner.call(storeRoutes.requestBankChange, {
            body: { ...BANK_INPUT, ...overrides }
        });
        return { id: latestBankChange!.id };
    }

    test('the bank list has one entry for each six-digit BIN', async () => {
        const bins = (await store.owner.call(storeRoutes.listBanks)).banks.map((bank) => bank.bin);
        expect(bins).toContain('970436');
        expect(bins).toEqual([...new Set(bins)].filter((bin) => /^\d{6}$/.test(bin)));
    });

    test('a request leaves the current account in use', async () => {
        await requestBankChange();
        expect(await getOwnStore(store.owner)).toMatchObject({
            bankAccount: TEST_BANK_ACCOUNT,
            latestBankChange: { status: 'pending', account: NEW_ACCOUNT }
        });
    });

    test('an admin sees the previous account beside the requested one', async () => {
        await requestBankChange();
        const { items } = await admin.call(storeRoutes.listBankChanges, {
            query: { storeId: store.id, status: 'pending' }
        });
        expect(items).toMatchObject([{ previousAccount: TEST_BANK_ACCOUNT, account: NEW_ACCOUNT }]);
    });

    test('a request notifies the other owners', async () => {
        const otherOwner = await createStoreMember(server, store.id, 'owner');
        await requestBankChange();
        expect(await listNotifications(otherOwner)).toMatchObject([{ title: 'Có yêu cầu đổi tài khoản nhận tiền' }]);
    });

    test('approval replaces the account', async () => {
        await admin.call(storeRoutes.approveBankChange, { params: await requestBankChange() });
        expect(await getOwnStore(store.owner)).toMatchObject({ bankAccount: NEW_ACCOUNT });
    });

    test('a rejection keeps the account and gives the reason', async () => {
        await admin.call(storeRoutes.rejectBankChange, {
            params: await requestBankChange(),
            body: { reason: 'Sai tên' }
        });
        expect(await getOwnStore(store.owner)).toMatchObject({
            bankAccount: TEST_BANK_ACCOUNT,
            latestBankChange: { status: 'rejected', rejectionReason: 'Sai tên' }
        });
    });

    test('a request that a newer one replaced cannot be approved', async () => {
        const params = await requestBankChange();
        await requestBankChange({ accountNumber: '0000000002' });
        expect(await admin.callExpectingError(storeRoutes.approveBankChange, { params })).toMatchObject({
            code: 'bank_change_closed'
        });
    });

    test('a withdrawn request cannot be approved', async () => {
        const params = await requestBankChange();
        await store.owner.call(storeRoutes.cancelBankChange);
        expect(await admin.callExpectingError(storeRoutes.approveBankChange, { params })).toMatchObject({
            code: 'bank_change_closed'
        });
    });

    test('requesting the account in use is refused', async () => {
        await admin.call(storeRoutes.approveBankChange, { params: await requestBankChange() });
        expect(await store.owner.callExpectingError(storeRoutes.requestBankChange, { body: BANK_INPUT })).toMatchObject(
            { code: 'bank_account_unchanged' }
        );
    });

    test.each([
        [{ bankBin: '123456' }, 'bank_not_supported'],
        [{ accountNumber: '1'.repeat(20) }, 'validation_failed']
    ])('%j is refused with %s', async (overrides, code) => {
        const body = { ...BANK_INPUT, ...overrides };
        expect(await store.owner.callExpectingError(storeRoutes.requestBankChange, { body })).toMatchObject({ code });
    });
});
