import { getNameKey, type Maker } from '@kho-zin/contract';
import { sql } from 'kysely';
import type { Database } from '../../db';

function selectMakers(db: Database) {
    const lineCount = sql<number>`(select count(*) from model_lines where maker_id = makers.id)`;
    return db.selectFrom('makers').select(['id', 'name', lineCount.as('lineCount')]);
}

export function findMakers(db: Database): Promise<Maker[]> {
    return selectMakers(db).orderBy('id').execute();
}

export async function findMakerNamesWithModels(db: Database): Promise<string[]> {
    const makerIds = db
        .selectFrom('modelLines')
        .innerJoin('modelCodes', 'modelCodes.modelLineId', 'modelLines.id')
        .select('makerId');
    const makers = await db.selectFrom('makers').select('name').where('id', 'in', makerIds).orderBy('id').execute();
    return makers.map(({ name }) => name);
}

export function lockMaker(db: Database, id: number): Promise<Maker | undefined> {
    return selectMakers(db).where('id', '=', id).forUpdate().executeTakeFirst();
}

export function insertMaker(db: Database, name: string): Promise<{ id: number }> {
    return db
        .insertInto('makers')
        .values({ name, nameKey: getNameKey(name) })
        .returning('id')
        .executeTakeFirstOrThrow();
}

export async function updateMakerName(db: Database, id: number, name: string): Promise<void> {
    await db
        .updateTable('makers')
        .set({ name, nameKey: getNameKey(name) })
        .where('id', '=', id)
        .execute();
}

export async function deleteMakerRecord(db: Database, id: number): Promise<void> {
    await db.deleteFrom('makers').where('id', '=', id).execute();
}
