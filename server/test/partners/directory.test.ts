import { findProvince, partnerRoutes } from '@kho-zin/contract';
import { createAdmin, createGuest, createUser, setUpTestServer } from '../support';
import {
    applyAsPartner,
    createPartner,
    createVoucherFixture,
    redeemVoucher,
    suspendPartner
} from '../support/partners';

const server = setUpTestServer();

function getLocation(province: string, wardIndex = 0) {
    return { province, ward: findProvince(province)!.wards[wardIndex]!.code };
}

async function listPartnerIds(query: object) {
    const { items } = await createGuest(server).call(partnerRoutes.listPartners, { query });
    return items.map((partner) => partner.id);
}

describe('the partner directory', () => {
    test('filters by province and then by ward', async () => {
        const first = await createPartner(server, { ...getLocation('79'), name: 'Tiệm A' });
        const second = await createPartner(server, { ...getLocation('79', 1), name: 'Tiệm B' });
        await createPartner(server, getLocation('48'));
        expect(await listPartnerIds({ province: '79' })).toEqual([first.id, second.id]);
        expect(await listPartnerIds(getLocation('79', 1))).toEqual([second.id]);
    });

    test('omits applications and suspended partners', async () => {
        await applyAsPartner(await createUser(server), getLocation('92'));
        await suspendPartner(await createAdmin(server), await createPartner(server, getLocation('92')));
        expect(await listPartnerIds({ province: '92' })).toEqual([]);
    });

    test('searches by unaccented name and by partner code', async () => {
        await createPartner(server);
        const { id, partnerCode } = await createPartner(server, { name: 'Sửa xe Đồng Khởi' });
        for (const q of ['dong khoi', 'KHỞI sửa', partnerCode, partnerCode.replace('DT-', 'dt')]) {
            expect(await listPartnerIds({ q })).toEqual([id]);
        }
    });

    test("gives each partner's code, address, hours, phone and installation count", async () => {
        const { owner, ...partner } = await createPartner(server, getLocation('31'));
        await redeemVoucher(owner, (await createVoucherFixture(server)).voucher);
        expect(await createGuest(server).call(partnerRoutes.listPartners, { query: { province: '31' } })).toEqual({
            items: [{ ...partner, userId: owner.id, certified: true, installationCount: 1 }],
            nextCursor: null
        });
    });
});

describe('the gold board', () => {
    const CONSULTANT = { name: 'Bàn tư vấn xe ga', specialty: 'Bộ nồi', phone: '0900 000 090' };

    beforeEach(() => server.context.db.deleteFrom('consultants').execute());

    async function listBoard() {
        return (await createGuest(server).call(partnerRoutes.listConsultants)).items;
    }

    test('shows guests the active consultants in their order', async () => {
        const admin = await createAdmin(server);
        for (const overrides of [{ sortOrder: 2 }, { sortOrder: 1 }, { active: false }]) {
            await admin.call(partnerRoutes.createConsultant, { body: { ...CONSULTANT, ...overrides } });
        }
        expect(await listBoard()).toMatchObject([{ sortOrder: 1, phone: '0900000090' }, { sortOrder: 2 }]);
    });

    test('takes an edit once per version', async () => {
        const admin = await createAdmin(server);
        const { id, version } = await admin.call(partnerRoutes.createConsultant, { body: CONSULTANT });
        const request = { params: { id }, body: { ...CONSULTANT, specialty: 'Phun xăng', version } };
        await admin.call(partnerRoutes.updateConsultant, request);
        expect(await listBoard()).toMatchObject([{ specialty: 'Phun xăng' }]);
        expect((await admin.callExpectingError(partnerRoutes.updateConsultant, request)).code).toBe('stale_version');
    });

    test('drops a deleted consultant', async () => {
        const admin = await createAdmin(server);
        const { id } = await admin.call(partnerRoutes.createConsultant, { body: CONSULTANT });
        await admin.call(partnerRoutes.deleteConsultant, { params: { id } });
        expect(await listBoard()).toEqual([]);
    });
});
