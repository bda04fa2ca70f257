import {
    foldText,
    getPartKey,
    listCalloutNumbers,
    type Diagram,
    type DiagramContent,
    type DiagramGroup,
    type DiagramRowInput,
    type DiagramSpot,
    type Page,
    type PageQuery
} from '@kho-zin/contract';
import { sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import {
    buildPrefixPattern,
    definePreparedQuery,
    fetchPage,
    selectMediaUrl,
    type Database,
    type ParamFactory
} from '../../db';
import { buildWordCondition } from './word-search';

export type DiagramRecord = Omit<Diagram, 'callouts'> & { spots: DiagramSpot[]; rows: DiagramRowInput[] };

function selectDiagrams(db: Database) {
    return db
        .selectFrom('diagrams')
        .innerJoin('modelCodes', 'modelCodes.code', 'diagrams.modelCode')
        .innerJoin('modelLines', 'modelLines.id', 'modelCodes.modelLineId')
        .innerJoin('files', 'files.id', 'diagrams.imageId')
        .select((eb) => [
            'diagrams.id',
            'diagrams.modelCode',
            'diagrams.section',
            'diagrams.groupCode',
            'diagrams.name as group',
            'diagrams.spots',
            'modelCodes.name as modelName',
            'modelLines.name as modelLine',
            selectMediaUrl(eb.ref('files.id')).$notNull().as('imageUrl'),
            eb.ref('files.width').$notNull().as('imageWidth'),
            eb.ref('files.height').$notNull().as('imageHeight'),
            jsonArrayFrom(
                eb
                    .selectFrom('diagramRows')
                    .select(['calloutNo as no', 'partNo', 'diagramRows.name', 'quantity', 'note'])
                    .whereRef('diagramId', '=', 'diagrams.id')
                    .orderBy('rowIndex')
            ).as('rows')
        ]);
}

/** Also selects all groups of the same model, in order. */
export const selectDiagramById = definePreparedQuery((db, param: ParamFactory<{ id: string }>) =>
    selectDiagrams(db)
        .select((eb) =>
            jsonArrayFrom(
                eb
                    .selectFrom('diagrams as sibling')
                    .select(['sibling.id', 'sibling.name as group'])
                    .whereRef('sibling.modelCode', '=', 'diagrams.modelCode')
                    .orderBy('sibling.sortKey')
                    .orderBy('sibling.id')
            ).as('groups')
        )
        .where('diagrams.id', '=', param('id'))
);

export function findDiagramPage(
    db: Database,
    { lineId, modelCode, ...page }: PageQuery & { lineId?: number; modelCode?: string }
): Promise<Page<DiagramRecord>> {
    let query = selectDiagrams(db);
    if (lineId) query = query.where('modelLines.id', '=', lineId);
    if (modelCode) query = query.where('diagrams.modelCode', '=', modelCode);
    return fetchPage(query, page, {
        keys: ['diagrams.modelCode', 'diagrams.sortKey', 'diagrams.id'],
        direction: 'asc'
    });
}

/** The parts of `rankedPartKeys` match too, in that order of preference. */
export function findModelGroups(
    db: Database,
    modelCode: string,
    searchText: string,
    rankedPartKeys: string[] = []
): Promise<DiagramGroup[]> {
    const groups = db
        .selectFrom('diagrams')
        .select((eb) => [
            'id',
            'section',
            'groupCode',
            'name as group',
            'partCount',
            selectMediaUrl(eb.ref('imageId')).$notNull().as('imageUrl')
        ])
        .where('modelCode', '=', modelCode)
        .orderBy('sortKey')
        .orderBy('id');
    const partKey = getPartKey(searchText);
    if (!partKey) return groups.select(sql<null>`null`.as('matchedPart')).execute();

    const matchedPart = db
        .selectFrom('diagramRows')
        .select(['calloutNo as no', 'name'])
        .where('diagramId', '=', sql.ref<string>('diagrams.id'))
        .where((eb) =>
            eb.or([
                buildWordCondition(sql`diagram_rows.folded_name`, searchText),
                eb('partKey', 'like', buildPrefixPattern(partKey)),
                eb('partKey', '=', sql<string>`any(${rankedPartKeys})`)
            ])
        )
        .orderBy(sql`array_position(${rankedPartKeys}::text[], diagram_rows.part_key)`)
        // A part is named before its bolts and seals, as in "Má phanh" and "Chốt giữ má phanh".
        .orderBy(sql`nullif(strpos(diagram_rows.folded_name, ${foldText(searchText)}), 0)`)
        .orderBy('rowIndex')
        .limit(1);
    return groups
        .select(jsonObjectFrom(matchedPart).as('matchedPart'))
        .where((eb) => eb.or([buildWordCondition(sql`diagrams.folded_name`, searchText), eb.exists(matchedPart)]))
        .execute();
}

/** Creates or replaces the published copy of a draft. `content.rows` must not be empty. */
export async function upsertPublishedDiagram(db: Database, id: string, { spots, rows }: DiagramContent): Promise<void> {
    const heading = await db
        .selectFrom('diagramDrafts')
        .select([
            'version as draftVersion',
            'modelCode',
            'section',
            'groupCode',
            'name',
            'foldedName',
            'sortKey',
            'imageId'
        ])
        .where('id', '=', id)
        .$narrowType<{ imageId: string }>()
        .executeTakeFirstOrThrow();
    const values = { ...heading, spots: JSON.stringify(spots), partCount: listCalloutNumbers(rows).length };
    await db
        .insertInto('diagrams')
        .values({ id, ...values })
        .onConflict((conflict) => conflict.column('id').doUpdateSet(values))
        .execute();

    await db.deleteFrom('diagramRows').where('diagramId', '=', id).execute();
    await db
        .insertInto('diagramRows')
        .values(
            rows.map(({ no, ...row }, rowIndex) => ({
                ...row,
                diagramId: id,
                rowIndex,
                calloutNo: no,
                partKey: getPartKey(row.partNo),
                foldedName: foldText(row.name)
            }))
        )
        .execute();
}

export async function deletePublishedDiagram(db: Database, id: string): Promise<void> {
    await db.deleteFrom('diagrams').where('id', '=', id).execute();
}
