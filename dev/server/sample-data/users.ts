import { randomUUID } from 'node:crypto';
import { getNameKey, type BusinessType, type Tier } from '@kho-zin/contract';
import type { Context } from '../../../server/src/context';
import type { Actor } from '../../../server/src/services/access';
import { createAccount } from '../../../server/src/services/auth';
import { adjustPoints } from '../../../server/src/services/points';
import accounts from '../../accounts.json' with { type: 'json' };
import type { AccountKey, SampleContext } from './sample-context';

interface SampleProfile {
    displayName: string;
    phone?: string;
    tier?: Tier;
    businessType?: BusinessType;
    isAdmin?: boolean;
}

const ACCOUNT_PROFILES: Record<AccountKey, SampleProfile> = {
    admin: { displayName: 'Quản trị viên', isAdmin: true },
    retail: { displayName: 'Khách lẻ An Đông', phone: '0900000001', businessType: 'self_repairer' },
    c04: { displayName: 'Tiệm sửa xe Ngã Bảy', phone: '0900000002', tier: 'C04', businessType: 'garage' },
    c01: {
        displayName: 'Nhà phân phối Miền Tây',
        phone: '0900000003',
        tier: 'C01',
        businessType: 'distributor_level_1'
    },
    staff: { displayName: 'Quản lý Chợ Lớn', phone: '0900000004' },
    colleague: { displayName: 'Bán hàng Chợ Lớn', phone: '0900000005' },
    otherStaff: { displayName: 'Quản lý Sông Hàn', phone: '0900000006' },
    partner: { displayName: 'Thợ chính Bến Thành', phone: '0900000007', businessType: 'service_shop' },
    otherPartner: { displayName: 'Thợ chính Ba Đình', phone: '0900000008', businessType: 'service_shop' }
};

const OTHER_BUYER_PROFILES: SampleProfile[] = [
    { displayName: 'Gara Bình Minh', phone: '0900000011', tier: 'C03', businessType: 'garage' },
    { displayName: 'Tiệm xe Cầu Mới', phone: '0900000012', tier: 'C04', businessType: 'mechanic' },
    { displayName: 'Khách lẻ Thủ Đức', phone: '0900000013', businessType: 'self_repairer' },
    { displayName: 'Kho sỉ Long Biên', phone: '0900000014', tier: 'C02', businessType: 'wholesale_shop' },
    { displayName: 'Xe máy Phố Núi', phone: '0900000015', businessType: 'showroom' },
    { displayName: 'Khách lẻ Hải Châu', phone: '0900000016' }
];

const OPENING_POINTS: [AccountKey, number][] = [
    ['retail', 100_000],
    ['c04', 120_000],
    ['c01', 500_000]
];

/** Creates an account and returns it as an actor for service calls. Without `credentials` nobody can sign in to it. */
export async function createSampleActor(
    context: Context,
    profile: SampleProfile,
    credentials: { login: string; password: string } = {
        login: `${getNameKey(profile.displayName)}@example.test`,
        password: randomUUID()
    }
): Promise<Actor> {
    const { displayName, tier = 'RETAIL', isAdmin = false } = profile;
    const userId = await createAccount(context, { ...credentials, displayName }, { ...profile, isEmailVerified: true });
    return {
        userId,
        sessionId: randomUUID(),
        displayName,
        tier,
        isAdmin,
        isDeletionPending: false,
        store: null,
        partner: null
    };
}

export async function seedUsers(context: Context): Promise<Pick<SampleContext, 'actors' | 'otherBuyers'>> {
    const actors = {} as SampleContext['actors'];
    for (const key of Object.keys(ACCOUNT_PROFILES) as AccountKey[]) {
        actors[key] = await createSampleActor(context, ACCOUNT_PROFILES[key], accounts[key]);
    }
    const otherBuyers: Actor[] = [];
    for (const profile of OTHER_BUYER_PROFILES) otherBuyers.push(await createSampleActor(context, profile));

    for (const [key, delta] of OPENING_POINTS) {
        await adjustPoints(context, actors.admin, { userId: actors[key].userId, delta, note: 'Điểm chào mừng' }, null);
    }
    return { actors, otherBuyers };
}
