import type { ModelCode } from '@kho-zin/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import { selectMediaUrl, type Database, type Tables } from '../../db';

export type ModelCodeRecord = Omit<Tables['modelCodes'], 'imageId'>;

/** A model code without its own picture shows that of its line. */
export function selectModelCodes(db: Database): SelectQueryBuilder<Tables, 'modelCodes' | 'modelLines', ModelCode> {
    return db
        .selectFrom('modelCodes')
        .innerJoin('modelLines', 'modelLines.id', 'modelCodes.modelLineId')
        .select((eb) => [
            'modelCodes.code',
            'modelCodes.name',
            'modelCodes.yearFrom',
            'modelCodes.yearTo',
            'modelCodes.engineCc',
            'modelLines.name as modelLine',
            'modelLines.bodyStyle',
            selectMediaUrl(eb.fn.coalesce('modelCodes.imageId', 'modelLines.imageId')).as('imageUrl'),
            sql<number>`(select count(*) from diagrams where model_code = model_codes.code)`.as('diagramCount')
        ]);
}

export async function upsertModelCodeRecords(db: Database, modelCodes: ModelCodeRecord[]): Promise<void> {
    await db
        .insertInto('modelCodes')
        .values(modelCodes)
        .onConflict((conflict) =>
            conflict.column('code').doUpdateSet(({ ref }) => ({
                modelLineId: ref('excluded.modelLineId'),
                name: ref('excluded.name'),
                yearFrom: ref('excluded.yearFrom'),
                yearTo: ref('excluded.yearTo'),
                engineCc: ref('excluded.engineCc')
            }))
        )
        .execute();
}
