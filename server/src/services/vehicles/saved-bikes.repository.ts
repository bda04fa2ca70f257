import type { IdentifiedBikeInput, ModelCode, SavedBike } from '@kho-zin/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database, Tables } from '../../db';
import { selectModelCodes } from './model-codes.repository';

export type SavedBikeRecord = IdentifiedBikeInput & { createdAt: string };

function selectSavedBikes(db: Database, userId: string): SelectQueryBuilder<Tables, 'savedBikes', SavedBike> {
    const model = selectModelCodes(db).where('modelCodes.code', '=', sql.ref<string>('savedBikes.modelCode'));
    return db
        .selectFrom('savedBikes')
        .select(['id', 'nickname', 'year', 'isPrimary', jsonObjectFrom(model).$castTo<ModelCode>().as('model')])
        .where('userId', '=', userId);
}

export async function findPrimaryBike(db: Database, userId: string): Promise<SavedBike | null> {
    return (await selectSavedBikes(db, userId).where('isPrimary', '=', true).executeTakeFirst()) ?? null;
}

export function findSavedBikes(db: Database, userId: string): Promise<SavedBike[]> {
    return selectSavedBikes(db, userId).orderBy('createdAt').orderBy('id').execute();
}

/** Locks the user's row, which serializes changes to the list even while it is empty. */
export async function lockSavedBikes(db: Database, userId: string): Promise<SavedBikeRecord[]> {
    await db.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
    return db
        .selectFrom('savedBikes')
        .selectAll()
        .where('userId', '=', userId)
        .orderBy('createdAt')
        .orderBy('id')
        .execute();
}

export async function replaceSavedBikes(db: Database, userId: string, bikes: SavedBikeRecord[]): Promise<void> {
    await db.deleteFrom('savedBikes').where('userId', '=', userId).execute();
    if (bikes.length === 0) return;
    await db
        .insertInto('savedBikes')
        .values(bikes.map((bike) => ({ ...bike, userId })))
        .execute();
}
