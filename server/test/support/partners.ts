import { randomUUID } from 'node:crypto';
import {
    parseVoucherQrPayload,
    partnerRoutes,
    type PartnerListing,
    type PartnerRole,
    type ServiceVoucher
} from '@kho-zin/contract';
import type { DevServer } from '../../../dev/server/dev-server';
import { insertMember } from '../../src/services/partners/members.repository';
import { generatePartnerCode, insertPartner } from '../../src/services/partners/partners.repository';
import type { ApiClient } from './api-client';
import { createPhotoFile } from './files';
import { deliverOrder, placeOrder } from './orders';
import { createProduct } from './products';
import { createStore, TEST_ADDRESS } from './stores';
import { createUser, type TestUser } from './users';

export const TEST_PARTNER_LISTING = { ...TEST_ADDRESS, name: 'Tiệm sửa xe thử', openingHours: '07:00 – 19:00' };

export async function addPartnerMember(
    server: DevServer,
    partnerId: string,
    role: PartnerRole = 'mechanic',
    user?: TestUser
) {
    const member = user ?? (await createUser(server, { displayName: role === 'owner' ? 'Chủ tiệm thử' : 'Thợ thử' }));
    await insertMember(server.context.db, { partnerId, userId: member.id, role, createdAt: server.clock.now() });
    return member;
}

/** Creates a certified partner with a signed-in owner. */
export async function createPartner(server: DevServer, overrides: Partial<PartnerListing> = {}, owner?: TestUser) {
    const { db } = server.context;
    const now = server.clock.now();
    const partner = {
        ...TEST_PARTNER_LISTING,
        ...overrides,
        id: randomUUID(),
        partnerCode: await generatePartnerCode(db)
    };
    await insertPartner(db, { ...partner, status: 'certified', statusChangedAt: now, createdAt: now });
    return { ...partner, owner: await addPartnerMember(server, partner.id, 'owner', owner) };
}

export async function applyAsPartner(applicant: ApiClient, overrides: Partial<PartnerListing & { note: string }> = {}) {
    const { id } = await applicant.call(partnerRoutes.uploadPartnerPhoto, { file: await createPhotoFile() });
    return applicant.call(partnerRoutes.submitPartnerApplication, {
        body: { ...TEST_PARTNER_LISTING, ...overrides, photoIds: [id] }
    });
}

export function suspendPartner(admin: ApiClient, { id }: { id: string }) {
    return admin.call(partnerRoutes.decidePartnerStatus, {
        params: { id },
        body: { action: 'suspend', reason: 'Thu tiền công của khách' }
    });
}

/** Delivers a retail order of `voucherCount` serviceable parts. */
export async function createVoucherFixture(
    server: DevServer,
    { voucherCount = 1, user }: { voucherCount?: number; user?: TestUser } = {}
) {
    const [store, buyer] = await Promise.all([createStore(server), user ?? createUser(server)]);
    const products = await Promise.all(
        Array.from({ length: voucherCount }, () => createProduct(server, store.id, { isRetailServiceable: true }))
    );
    const order = await placeOrder(buyer, products);
    await deliverOrder(store.owner, order);
    const { items: vouchers } = await buyer.call(partnerRoutes.listVouchers, { query: { limit: voucherCount } });
    return { store, buyer, order, vouchers, voucher: vouchers[0]! };
}

export function buildTypedRequest({ code }: { code: string }) {
    return { params: { code }, body: {} };
}

export function buildScannedRequest({ qrPayload }: ServiceVoucher) {
    const { code, secret } = parseVoucherQrPayload(qrPayload!)!;
    return { params: { code }, body: { secret } };
}

export function redeemVoucher(mechanic: ApiClient, voucher: { code: string }) {
    return mechanic.call(partnerRoutes.redeemVoucher, buildTypedRequest(voucher));
}
