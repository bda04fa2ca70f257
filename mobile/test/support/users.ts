import type { AuthSession, User } from '@kho-zin/contract';
import { randomUUID } from 'node:crypto';
import type { FakeApi } from './FakeApi';

/** The password of every user of the stand-in. */
export const USER_PASSWORD = 'stand-in-password';

export function buildUser(overrides: Partial<User> = {}): User {
    return {
        id: randomUUID(),
        phone: '0900000001',
        email: null,
        isPhoneVerified: false,
        isEmailVerified: false,
        displayName: 'Tiệm sửa xe Ngã Bảy',
        role: 'buyer',
        tier: 'RETAIL',
        pointsBalance: 0,
        spend12m: 0,
        businessType: null,
        language: 'vi',
        vat: null,
        pushTokens: [],
        deletionRequestedAt: null,
        storeId: null,
        store: null,
        partnerId: null,
        partner: null,
        createdAt: '2026-01-05T02:00:00.000Z',
        ...overrides
    };
}

export function buildStaffUser(overrides: Partial<User> = {}): User {
    const store = { name: 'Phụ tùng Chợ Lớn', status: 'verified', role: 'owner' } as const;
    return buildUser({ role: 'dealer_staff', storeId: randomUUID(), store, ...overrides });
}

export function buildPartnerUser(overrides: Partial<User> = {}): User {
    const partner = {
        name: 'Tiệm sửa xe Ngã Bảy',
        partnerCode: 'DT-0001',
        status: 'certified',
        role: 'owner'
    } as const;
    return buildUser({ role: 'partner', partnerId: randomUUID(), partner, ...overrides });
}

export function issueSession(api: FakeApi, user: User): AuthSession {
    const session = { accessToken: randomUUID(), refreshToken: randomUUID(), user };
    api.usersByAccessToken.set(session.accessToken, user);
    api.usersByRefreshToken.set(session.refreshToken, user);
    return session;
}
