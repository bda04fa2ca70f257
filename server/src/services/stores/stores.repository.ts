import { foldText } from '@kho-zin/contract';
import type { Insertable, Selectable, Updateable } from 'kysely';
import { buildPrefixPattern, type Database, type Tables } from '../../db';

export type StoreRecord = Selectable<Tables['stores']>;
export type NewStoreRecord = Omit<Insertable<Tables['stores']>, 'foldedName'>;
export type StoreChanges = Omit<Updateable<Tables['stores']>, 'id' | 'foldedName'>;

/** Returns undefined when another store has taken the short code. */
export function insertStore(db: Database, store: NewStoreRecord): Promise<StoreRecord | undefined> {
    return db
        .insertInto('stores')
        .values({ ...store, foldedName: foldText(store.name) })
        .onConflict((conflict) => conflict.column('shortCode').doNothing())
        .returningAll()
        .executeTakeFirst();
}

export async function findShortCodes(db: Database, prefix: string): Promise<Set<string>> {
    const rows = await db
        .selectFrom('stores')
        .select('shortCode')
        .where('shortCode', 'like', buildPrefixPattern(prefix))
        .execute();
    return new Set(rows.map((row) => row.shortCode));
}

/** The lock does not block inserts that refer to the store, such as orders. */
export function findStoreForUpdate(db: Database, storeId: string): Promise<StoreRecord | undefined> {
    return db.selectFrom('stores').selectAll().where('id', '=', storeId).forNoKeyUpdate().executeTakeFirst();
}

export async function updateStoreRecord(db: Database, storeId: string, changes: StoreChanges): Promise<void> {
    await db
        .updateTable('stores')
        .set({ ...changes, foldedName: changes.name && foldText(changes.name) })
        .where('id', '=', storeId)
        .execute();
}

export async function findLicenseId(db: Database, storeId: string): Promise<string | null | undefined> {
    const row = await db.selectFrom('stores').select('licenseId').where('id', '=', storeId).executeTakeFirst();
    return row?.licenseId;
}

export async function deleteStoreWithoutListings(db: Database, storeId: string): Promise<void> {
    await db
        .deleteFrom('stores')
        .where('id', '=', storeId)
        .where((eb) => eb.not(eb.exists(eb.selectFrom('products').select('id').where('storeId', '=', storeId))))
        .execute();
}
