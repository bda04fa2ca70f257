import { randomBytes, randomUUID } from 'node:crypto';
import { foldText, type StoreRole } from '@kho-zin/contract';
import type { Insertable } from 'kysely';
import type { DevServer } from '../../../dev/server/dev-server';
import type { Tables } from '../../src/db';
import { createUser } from './users';

export const TEST_BANK_ACCOUNT = {
    bankBin: '000000',
    bankName: 'Ngân hàng Mẫu',
    accountNumber: '0000000099',
    accountHolder: 'CUA HANG THU'
};
export const TEST_ADDRESS = {
    name: 'Khách thử',
    phone: '0900000000',
    province: '01',
    ward: '00004',
    street: '1 Đường Mẫu'
};
export const TEST_TAX_CODE = '9900000016';

export type TestStore = Awaited<ReturnType<typeof createStore>>;

export async function createStoreMember(server: DevServer, storeId: string, role: StoreRole = 'staff') {
    const member = await createUser(server, { displayName: role === 'owner' ? 'Chủ cửa hàng thử' : 'Nhân viên thử' });
    await server.context.db
        .insertInto('storeMembers')
        .values({ userId: member.id, storeId, role, createdAt: server.clock.now() })
        .execute();
    return member;
}

/** Creates a verified store that takes VietQR and ships anywhere for 30,000, with a signed-in owner. */
export async function createStore(server: DevServer, overrides: Partial<Insertable<Tables['stores']>> = {}) {
    const name = overrides.name ?? 'Cửa hàng thử';
    const store = await server.context.db
        .insertInto('stores')
        .values({
            ...TEST_ADDRESS,
            id: randomUUID(),
            shortCode: randomBytes(3).toString('hex').toUpperCase(),
            name,
            foldedName: foldText(name),
            status: 'verified',
            taxCode: TEST_TAX_CODE,
            sameProvinceFee: 30_000,
            otherProvinceFee: 30_000,
            bankAccount: JSON.stringify(TEST_BANK_ACCOUNT),
            createdAt: server.clock.now(),
            ...overrides
        })
        .returningAll()
        .executeTakeFirstOrThrow();
    return { ...store, owner: await createStoreMember(server, store.id, 'owner') };
}
