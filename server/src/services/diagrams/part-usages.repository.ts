import { getPartKey, type CalloutSummary, type Page, type PartUsageQuery } from '@kho-zin/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import { fetchPage, selectMediaUrl, type Database, type Tables } from '../../db';

export function selectCalloutSummaries(
    db: Database
): SelectQueryBuilder<Tables, 'diagramRows' | 'diagrams' | 'modelCodes', CalloutSummary> {
    return db
        .selectFrom('diagramRows')
        .innerJoin('diagrams', 'diagrams.id', 'diagramRows.diagramId')
        .innerJoin('modelCodes', 'modelCodes.code', 'diagrams.modelCode')
        .select(({ ref }) => [
            'diagramRows.diagramId',
            'diagramRows.calloutNo',
            'diagramRows.partNo',
            'diagramRows.name as partName',
            'diagrams.name as group',
            'diagrams.groupCode',
            'diagrams.modelCode',
            'modelCodes.name as modelName',
            'modelCodes.yearFrom',
            'modelCodes.yearTo',
            selectMediaUrl(ref('diagrams.imageId')).$notNull().as('imageUrl')
        ]);
}

/** Finds the first of `partKeys` that is on a diagram of one of `modelCodes`, preferring the newest model. */
export function findPartOnDiagram(
    db: Database,
    partKeys: string[],
    modelCodes: string[]
): Promise<CalloutSummary | undefined> {
    return selectCalloutSummaries(db)
        .where('diagramRows.partKey', '=', sql<string>`any(${partKeys})`)
        .where('diagrams.modelCode', '=', sql<string>`any(${modelCodes})`)
        .orderBy(sql`array_position(${partKeys}::text[], diagram_rows.part_key)`)
        .orderBy('modelCodes.yearFrom', 'desc')
        .orderBy('diagrams.sortKey')
        .limit(1)
        .executeTakeFirst();
}

/** Returns `partKey` and the keys of every part that it replaces. UNION drops repeated rows, which ends a loop. */
async function findReplacedPartKeys(db: Database, partKey: string): Promise<string[]> {
    const { rows } = await sql<{ key: string }>`
        with recursive parts (key) as (
            select ${partKey}::text collate "C"
            union
            select part_key from part_substitutes join parts on substitute_key = parts.key
        )
        select key from parts`.execute(db);
    return rows.map(({ key }) => key);
}

export async function findPartUsagePage(
    db: Database,
    { partNo, preferredModelCode = '', ...pageQuery }: PartUsageQuery
): Promise<Page<CalloutSummary> & { total: number }> {
    const partKeys = await findReplacedPartKeys(db, getPartKey(partNo));
    const usages = // A callout that lists both the old and the new number counts once.
        selectCalloutSummaries(db).where('diagramRows.partKey', '=', sql<string>`any(${partKeys})`)
            .where(sql<boolean>`not exists (
            select from diagram_rows as earlier
            where (earlier.diagram_id, earlier.callout_no) = (diagram_rows.diagram_id, diagram_rows.callout_no)
                and earlier.row_index < diagram_rows.row_index and earlier.part_key = any(${partKeys})
        )`);
    const page = await fetchPage(usages, pageQuery, {
        keys: [
            sql`diagrams.model_code <> ${preferredModelCode}`,
            'modelCodes.name',
            sql`-model_codes.year_from`,
            'diagrams.sortKey',
            'diagrams.id',
            'diagramRows.rowIndex'
        ],
        direction: 'asc'
    });
    const { total } = await usages
        .clearSelect()
        .select((eb) => eb.fn.countAll<number>().as('total'))
        .executeTakeFirstOrThrow();
    return { ...page, total };
}
