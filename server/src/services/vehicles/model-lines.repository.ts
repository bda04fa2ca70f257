import type { ModelLine } from '@kho-zin/contract';
import type { Insertable, SelectQueryBuilder } from 'kysely';
import { selectMediaUrl, type Database, type Tables } from '../../db';

export function selectModelLines(db: Database): SelectQueryBuilder<Tables, 'modelLines', ModelLine> {
    return db
        .selectFrom('modelLines')
        .select((eb) => [
            'modelLines.name',
            'modelLines.bodyStyle',
            eb.selectFrom('makers').select('makers.name').whereRef('makers.id', '=', 'modelLines.makerId').as('maker'),
            selectMediaUrl(eb.ref('modelLines.imageId')).as('imageUrl')
        ]);
}

export async function findIdsByNameKey(db: Database, table: 'makers' | 'modelLines'): Promise<Map<string, number>> {
    const rows = await db.selectFrom(table).select(['nameKey', 'id']).execute();
    return new Map(rows.map(({ nameKey, id }) => [nameKey, id]));
}

export async function insertMissingModelLines(db: Database, lines: Insertable<Tables['modelLines']>[]): Promise<void> {
    await db
        .insertInto('modelLines')
        .values(lines)
        .onConflict((conflict) => conflict.column('nameKey').doNothing())
        .execute();
}
