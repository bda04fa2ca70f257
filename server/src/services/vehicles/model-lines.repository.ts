import {
    getNameKey,
    tokenizeText,
    type ManagedModelLine,
    type ModelLine,
    type ModelLineQuery,
    type Page
} from '@kho-zin/contract';
import { sql, type Insertable, type Selectable, type SelectQueryBuilder, type Updateable } from 'kysely';
import { buildContainsPattern, fetchPage, selectMediaUrl, type Database, type Tables } from '../../db';

type ModelLineTable = Tables['modelLines'];

const MAKER_KEY = sql<string>`(select name_key from makers where id = model_lines.maker_id)`;
const MODEL_COUNT = sql<number>`(select count(*) from model_codes where model_line_id = model_lines.id)`;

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

export async function insertMissingModelLines(db: Database, lines: Insertable<ModelLineTable>[]): Promise<void> {
    await db
        .insertInto('modelLines')
        .values(lines)
        .onConflict((conflict) => conflict.column('nameKey').doNothing())
        .execute();
}

function fetchLinePage<Row>(
    lines: SelectQueryBuilder<Tables, 'modelLines', Row>,
    { maker, q = '', ...page }: ModelLineQuery
): Promise<Page<Row>> {
    let query = maker ? lines.where(MAKER_KEY, '=', getNameKey(maker)) : lines;
    for (const token of tokenizeText(q)) {
        query = query.where(
            sql`concat_ws(' ', ${MAKER_KEY}, model_lines.name_key)`,
            'like',
            buildContainsPattern(token)
        );
    }
    return fetchPage(query, page, { keys: ['modelLines.sortOrder', 'modelLines.nameKey'], direction: 'asc' });
}

export function findModelLinePage(db: Database, query: ModelLineQuery): Promise<Page<ModelLine>> {
    return fetchLinePage(selectModelLines(db).where(MODEL_COUNT, '>', 0), query);
}

export function findManagedModelLinePage(db: Database, query: ModelLineQuery): Promise<Page<ManagedModelLine>> {
    return fetchLinePage(
        selectModelLines(db).select(['id', 'makerId', 'sortOrder', MODEL_COUNT.as('modelCount')]),
        query
    );
}

export function insertModelLine(db: Database, line: Insertable<ModelLineTable>): Promise<{ id: number }> {
    return db.insertInto('modelLines').values(line).returning('id').executeTakeFirstOrThrow();
}

export function lockModelLine(db: Database, id: number): Promise<Selectable<ModelLineTable> | undefined> {
    return db.selectFrom('modelLines').selectAll().where('id', '=', id).forUpdate().executeTakeFirst();
}

export async function updateModelLineRecord(
    db: Database,
    id: number,
    changes: Updateable<ModelLineTable>
): Promise<void> {
    await db.updateTable('modelLines').set(changes).where('id', '=', id).execute();
}

/** Returns false when a model code or a listing uses the line. */
export async function deleteUnusedModelLine(db: Database, id: number): Promise<boolean> {
    const { numDeletedRows } = await db
        .deleteFrom('modelLines')
        .where('id', '=', id)
        .where(MODEL_COUNT, '=', 0)
        .where(sql<boolean>`not exists (select from products where ${id} = any(model_line_ids))`)
        .executeTakeFirstOrThrow();
    return numDeletedRows > 0;
}
