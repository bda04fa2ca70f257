import { getNameKey, palette, PROVINCES, type PartnerListing } from '@kho-zin/contract';
import { subDays } from 'date-fns/subDays';
import { createId } from '../../../../server/src/db';
import { requireFound } from '../../../../server/src/errors';
import type { Actor, PartnerActor } from '../../../../server/src/services/access';
import {
    decidePartnerStatus,
    submitPartnerApplication,
    uploadPartnerPhoto
} from '../../../../server/src/services/partners';
import { insertMember } from '../../../../server/src/services/partners/members.repository';
import { generatePartnerCode, insertPartner } from '../../../../server/src/services/partners/partners.repository';
import { createUser, findUserRecord } from '../../../../server/src/services/users';
import type { SampleContext } from '../sample-context';
import { findWardCode } from '../stores';
import { seedConsultants } from './consultants';
import { drawShopPicture } from './shop-picture';

type ShopLocation = readonly [province: string, wardName: string];

const SHOP_KINDS = ['Sửa xe', 'Gara xe máy', 'Tiệm xe', 'Bảo dưỡng xe'];
const OPENING_HOURS = ['07:00 – 19:00 hằng ngày', '07:30 – 18:00, nghỉ Chủ nhật', '06:30 – 21:00 hằng ngày'];

/** In addition to one shop in the first ward of every province. */
const CITY_LOCATIONS: ShopLocation[] = [
    ['79', 'Bến Thành'],
    ['79', 'Phường An Đông'],
    ['79', 'Phường An Đông'],
    ['79', 'Chợ Lớn'],
    ['79', 'Thủ Đức'],
    ['79', 'Vũng Tàu'],
    ['01', 'Cầu Giấy'],
    ['01', 'Long Biên'],
    ['48', 'Sơn Trà']
];

const APPLICATIONS = [
    {
        location: ['79', 'Tân Định'],
        decision: { action: 'reject', reason: 'Địa chỉ trong hồ sơ không phải tiệm sửa xe.' }
    },
    {
        location: ['01', 'Hà Đông'],
        decision: { action: 'request_info', reason: 'Cần thêm ảnh khu sửa chữa và dụng cụ.' }
    },
    { location: ['48', 'Thanh Khê'], decision: null },
    { location: ['92', 'Cái Răng'], decision: null }
] as const;

function buildListing([province, wardName]: ShopLocation, shopNumber: number): PartnerListing {
    return {
        name: `${SHOP_KINDS[shopNumber % SHOP_KINDS.length]} ${wardName.replace(/^(Phường|Xã|Đặc khu) /, '')}`,
        province,
        ward: findWardCode(province, wardName),
        street: `${18 + shopNumber} Đường Mẫu`,
        phone: `0900000${200 + shopNumber}`,
        openingHours: OPENING_HOURS[shopNumber % OPENING_HOURS.length] ?? ''
    };
}

/** Copies the hash of a password that nobody knows, because hashing one for each of fifty accounts takes seconds. */
async function createShopUser(context: SampleContext, displayName: string, phone: string): Promise<Actor> {
    const template = requireFound(context.otherBuyers[0], 'A sample buyer');
    const { passwordHash } = requireFound(await findUserRecord(context.db, template.userId), 'A sample buyer');
    const email = `${getNameKey(displayName)}${phone.slice(-3)}@example.test`;
    const userId = await createUser(context, { displayName, email, phone, passwordHash, businessType: 'service_shop' });
    return { ...template, userId, displayName, tier: 'RETAIL' };
}

function createOwner(context: SampleContext, { name, phone }: PartnerListing): Promise<Actor> {
    return createShopUser(context, `Quản lý ${name}`, phone);
}

async function createCertifiedPartner(
    context: SampleContext,
    listing: PartnerListing,
    account?: Actor
): Promise<PartnerActor> {
    const { db, clock } = context;
    const owner = account ?? (await createOwner(context, listing));
    const id = createId();
    const createdAt = subDays(clock.now(), 200);
    const partnerCode = await generatePartnerCode(db);
    await insertPartner(db, {
        ...listing,
        id,
        partnerCode,
        status: 'certified',
        statusChangedAt: createdAt,
        createdAt
    });
    await insertMember(db, { partnerId: id, userId: owner.userId, role: 'owner', createdAt });
    return Object.assign(owner, { partner: { id, role: 'owner', isSuspended: false } as const });
}

async function seedApplications(context: SampleContext, firstShopNumber: number): Promise<void> {
    const now = context.clock.now();
    for (const [index, { location, decision }] of APPLICATIONS.entries()) {
        context.clock.set(subDays(now, APPLICATIONS.length - index));
        const listing = buildListing(location, firstShopNumber + index);
        const applicant = await createOwner(context, listing);
        const pictures = [await drawShopPicture(listing.name, palette.brand, 'scooter-blue')];
        if (!decision) pictures.push(await drawShopPicture('Khu sửa chữa', palette.navyBright, 'underbone-red'));
        const photoIds: string[] = [];
        for (const picture of pictures) photoIds.push((await uploadPartnerPhoto(context, applicant, picture)).id);
        const note = 'Tiệm mở 8 năm, có 3 thợ, 2 bàn nâng và máy đọc lỗi FI.';
        const { id, version } = await submitPartnerApplication(context, applicant, { ...listing, note, photoIds });
        if (decision) await decidePartnerStatus(context, context.actors.admin, id, { ...decision, version });
    }
}

export async function seedPartners(context: SampleContext): Promise<void> {
    const { actors, db, clock } = context;
    const { partner } = await createCertifiedPartner(context, buildListing(['79', 'Bến Thành'], 0), actors.partner);
    const { userId } = await createShopUser(context, 'Thợ phụ Bến Thành', '0900000199');
    await insertMember(db, { partnerId: partner.id, userId, role: 'mechanic', createdAt: subDays(clock.now(), 90) });
    await createCertifiedPartner(context, buildListing(['01', 'Ba Đình'], 1), actors.otherPartner);

    let shopNumber = 2;
    const provinceLocations = PROVINCES.map(({ code, wards }): ShopLocation => [code, wards[0]?.name ?? '']);
    for (const location of [...CITY_LOCATIONS, ...provinceLocations]) {
        await createCertifiedPartner(context, buildListing(location, shopNumber++));
    }
    const suspendedOwner = await createCertifiedPartner(context, buildListing(['79', 'Bình Tân'], shopNumber++));
    await decidePartnerStatus(context, actors.admin, suspendedOwner.partner.id, {
        action: 'suspend',
        reason: 'Thu tiền công của khách có phiếu lắp đặt.'
    });
    await seedConsultants(context);
    await seedApplications(context, shopNumber);
}
