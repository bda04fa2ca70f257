import { foldText, palette, searchWards, type BankAccount, type StoreRole } from '@kho-zin/contract';
import type { Context } from '../../../server/src/context';
import { createId } from '../../../server/src/db';
import { requireFound } from '../../../server/src/errors';
import type { Actor, StaffActor } from '../../../server/src/services/access';
import { setStoreImage } from '../../../server/src/services/stores';
import type { SampleContext, SampleStore } from './sample-context';
import { drawStoreCover } from './store-pictures';
import { createSampleActor } from './users';

const STORE_PROFILES = [
    {
        shortCode: 'CL',
        name: 'Phụ tùng Chợ Lớn',
        province: '79',
        wardName: 'Chợ Lớn',
        description: 'Phụ tùng Honda và Yamaha chính hãng, bán sỉ và lẻ. Giao trong ngày ở nội thành.'
    },
    {
        shortCode: 'SH',
        name: 'Đại lý Sông Hàn',
        province: '48',
        wardName: 'Hải Châu',
        description: 'Kho phụ tùng xe tay ga cho thợ và cửa hàng miền Trung.'
    },
    {
        shortCode: 'TL',
        name: 'Phụ tùng Thăng Long',
        province: '01',
        wardName: 'Hai Bà Trưng',
        description: 'Đồ máy, đồ điện và dàn nhựa zin cho xe số và xe ga.'
    },
    {
        shortCode: 'DC',
        name: 'Đại lý Đất Cảng',
        province: '31',
        wardName: 'Lê Chân',
        description: 'Nhông sên dĩa, lốp, ắc quy và dầu nhớt chính hãng.'
    },
    {
        shortCode: 'TD',
        name: 'Phụ tùng Tây Đô',
        province: '92',
        wardName: 'Ninh Kiều',
        description: 'Giao sỉ khắp miền Tây, có xuất hóa đơn VAT.'
    },
    {
        shortCode: 'CN',
        name: 'Đại lý Cao Nguyên',
        province: '66',
        wardName: 'Buôn Ma Thuột',
        description: 'Phụ tùng xe số và xe côn tay đi đường đèo dốc.'
    }
];

/** The first stores have a cover; the others show the app's default. */
const COVERS = [
    {
        color: palette.brand,
        picturePaths: ['goods/battery.webp', 'parts/driven-pulley-6.webp', 'goods/engine-oil.webp']
    },
    { color: palette.navyBright, picturePaths: ['goods/headlight-bulb.webp', 'goods/helmet.webp', 'goods/horn.webp'] }
];

export const SAMPLE_TAX_CODE = '9900000016';

export function findWardCode(province: string, wardName: string): string {
    return requireFound(searchWards(province, wardName)[0], `Ward ${wardName}`).code;
}

/** No bank has this BIN, so no banking app can pay a sample QR code. */
function createUnpayableAccount(storeName: string, storeIndex: number): BankAccount {
    return {
        bankBin: '000000',
        bankName: 'Ngân hàng Mẫu',
        accountNumber: `000000000${storeIndex}`,
        accountHolder: foldText(storeName).toUpperCase()
    };
}

async function addMember({ db, clock }: Context, actor: Actor, storeId: string, role: StoreRole): Promise<StaffActor> {
    await db
        .insertInto('storeMembers')
        .values({ userId: actor.userId, storeId, role, createdAt: clock.now() })
        .execute();
    return Object.assign(actor, { store: { id: storeId, role } });
}

export async function seedStores(context: Context, actors: SampleContext['actors']): Promise<SampleStore[]> {
    const stores: SampleStore[] = [];
    for (const [index, { wardName, ...profile }] of STORE_PROFILES.entries()) {
        const id = createId();
        const takesVietQr = index < STORE_PROFILES.length - 1;
        await context.db
            .insertInto('stores')
            .values({
                ...profile,
                id,
                foldedName: foldText(profile.name),
                status: 'verified',
                isFeatured: index < 4,
                ward: findWardCode(profile.province, wardName),
                street: `${index + 1} Đường Mẫu`,
                phone: `090000002${index}`,
                taxCode: SAMPLE_TAX_CODE,
                openingHours: 'Thứ Hai – Thứ Bảy, 07:30 – 18:00',
                sameProvinceFee: 25_000,
                otherProvinceFee: 30_000,
                freeShippingFrom: index % 2 === 0 ? 5_000_000 : null,
                bankAccount: takesVietQr ? JSON.stringify(createUnpayableAccount(profile.name, index)) : null,
                createdAt: context.clock.now()
            })
            .execute();
        const ownerAccount =
            [actors.staff, actors.otherStaff][index] ??
            (await createSampleActor(context, { displayName: `Quản lý ${profile.name}` }));
        const owner = await addMember(context, ownerAccount, id, 'owner');
        const cover = COVERS[index];
        if (cover) await setStoreImage(context, owner, 'cover', await drawStoreCover(cover.color, cover.picturePaths));
        stores.push({ id, shortCode: profile.shortCode, owner });
        if (index === 0) await addMember(context, actors.colleague, id, 'staff');
    }
    return stores;
}
