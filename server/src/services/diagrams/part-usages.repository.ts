import type { CalloutSummary } from '@kho-zin/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import { selectMediaUrl, type Database, type Tables } from '../../db';

function selectCalloutSummaries(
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

/** Describes a callout of a published diagram by its first row. */
export function findCalloutSummary(
    db: Database,
    diagramId: string,
    calloutNo: number
): Promise<CalloutSummary | undefined> {
    return selectCalloutSummaries(db)
        .where('diagramRows.diagramId', '=', diagramId)
        .where('diagramRows.calloutNo', '=', calloutNo)
        .orderBy('diagramRows.rowIndex')
        .executeTakeFirst();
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
