import type { DeliveryAddress, SavedAddress } from '@kho-zin/contract';
import type { Insertable } from 'kysely';
import type { Database, Tables } from '../../db';

export interface AddressKey {
    id: string;
    userId: string;
}

/** Returns the default address first, then the newest. */
export function findAddresses(db: Database, userId: string): Promise<SavedAddress[]> {
    return db
        .selectFrom('savedAddresses')
        .select(['id', 'name', 'phone', 'province', 'ward', 'street', 'isDefault'])
        .where('userId', '=', userId)
        .orderBy('isDefault', 'desc')
        .orderBy('createdAt', 'desc')
        .orderBy('id', 'desc')
        .execute();
}

export async function insertAddress(db: Database, address: Insertable<Tables['savedAddresses']>): Promise<void> {
    await db.insertInto('savedAddresses').values(address).execute();
}

export async function updateAddressRecord(db: Database, key: AddressKey, address: DeliveryAddress): Promise<void> {
    await db
        .updateTable('savedAddresses')
        .set(address)
        .where((eb) => eb.and(key))
        .execute();
}

export async function deleteAddressRecord(db: Database, key: AddressKey): Promise<void> {
    await db
        .deleteFrom('savedAddresses')
        .where((eb) => eb.and(key))
        .execute();
}

/** Two statements, because the unique index on the default is checked row by row. */
export async function moveDefaultAddress(db: Database, { id, userId }: AddressKey): Promise<void> {
    const update = db.updateTable('savedAddresses').where('userId', '=', userId);
    await update.set({ isDefault: false }).where('isDefault', '=', true).execute();
    await update.set({ isDefault: true }).where('id', '=', id).execute();
}
