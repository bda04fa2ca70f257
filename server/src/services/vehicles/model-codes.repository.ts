import { getNameKey, tokenizeText, type ModelCode, type Page, type PageQuery } from '@kho-zin/contract';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { buildContainsPattern, fetchPage, selectMediaUrl, type Database, type Tables } from '../../db';

export type ModelCodeRecord = Omit<Tables['modelCodes'], 'imageId' | 'nameKey'>;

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
        .values(modelCodes.map((model) => ({ ...model, nameKey: getNameKey(model.name) })))
        .onConflict((conflict) =>
            conflict.column('code').doUpdateSet(({ ref }) => ({
                modelLineId: ref('excluded.modelLineId'),
                name: ref('excluded.name'),
                nameKey: ref('excluded.nameKey'),
                yearFrom: ref('excluded.yearFrom'),
                yearTo: ref('excluded.yearTo'),
                engineCc: ref('excluded.engineCc')
            }))
        )
        .execute();
}

function buildTokenCondition(token: string): RawBuilder<SqlBool> {
    if (/^(19|20)\d\d$/.test(token)) {
        return sql`${Number(token)} between model_codes.year_from and coalesce(model_codes.year_to, 9999)`;
    }
    return sql`concat_ws(' ', lower(model_codes.code), model_codes.name_key, model_lines.name_key,
        model_codes.engine_cc || 'cc', (select name_key from makers where id = model_lines.maker_id)
    ) like ${buildContainsPattern(token)}`;
}

export function findModelCodePage(
    db: Database,
    { lineId, q = '', ...page }: PageQuery & { lineId?: number; q?: string }
): Promise<Page<ModelCode>> {
    let query = selectModelCodes(db).where((eb) => eb.and(tokenizeText(q).map(buildTokenCondition)));
    if (lineId) query = query.where('modelCodes.modelLineId', '=', lineId);
    return fetchPage(query, page, {
        keys: ['modelLines.sortOrder', 'modelLines.nameKey', sql`-model_codes.year_from`, 'modelCodes.code'],
        direction: 'asc'
    });
}

export function findModelCode(db: Database, code: string): Promise<ModelCode | undefined> {
    return selectModelCodes(db).where('modelCodes.code', '=', code).executeTakeFirst();
}

export async function findExistingModelCodes(db: Database, codes: string[]): Promise<string[]> {
    const rows = await db
        .selectFrom('modelCodes')
        .select('code')
        .where('code', '=', sql<string>`any(${codes})`)
        .execute();
    return rows.map(({ code }) => code);
}

export function lockModelCode(
    db: Database,
    code: string
): Promise<(ModelCodeRecord & { imageId: string | null }) | undefined> {
    return db.selectFrom('modelCodes').selectAll().where('code', '=', code).forUpdate().executeTakeFirst();
}

export async function updateModelCodeImage(db: Database, code: string, imageId: string | null): Promise<void> {
    await db.updateTable('modelCodes').set({ imageId }).where('code', '=', code).execute();
}

/** Returns false when a diagram, a saved bike or a listing uses the code. */
export async function deleteUnusedModelCode(db: Database, code: string): Promise<boolean> {
    const { numDeletedRows } = await db
        .deleteFrom('modelCodes')
        .where('code', '=', code)
        .where(sql<SqlBool>`not exists (select from diagram_drafts where model_code = ${code})`)
        .where(sql<SqlBool>`not exists (select from saved_bikes where model_code = ${code})`)
        .where(sql<SqlBool>`not exists (select from products where ${code} = any(products.model_codes))`)
        .executeTakeFirstOrThrow();
    return numDeletedRows > 0;
}
