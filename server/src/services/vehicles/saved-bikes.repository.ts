import type { ModelCode, SavedBike } from '@kho-zin/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database, Tables } from '../../db';
import { selectModelCodes } from './model-codes.repository';

export function selectSavedBikes(db: Database, userId: string): SelectQueryBuilder<Tables, 'savedBikes', SavedBike> {
    const model = selectModelCodes(db).where('modelCodes.code', '=', sql.ref<string>('savedBikes.modelCode'));
    return db
        .selectFrom('savedBikes')
        .select(['id', 'nickname', 'year', 'isPrimary', jsonObjectFrom(model).$castTo<ModelCode>().as('model')])
        .where('userId', '=', userId);
}

export async function findPrimaryBike(db: Database, userId: string): Promise<SavedBike | null> {
    return (await selectSavedBikes(db, userId).where('isPrimary', '=', true).executeTakeFirst()) ?? null;
}
