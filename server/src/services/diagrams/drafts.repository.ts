import {
    DIAGRAM_SECTIONS,
    foldText,
    tokenizeText,
    type DiagramContent,
    type DiagramDraft,
    type DiagramDraftQuery,
    type DiagramDraftSummary,
    type DiagramHeading,
    type DiagramStatus,
    type Page
} from '@kho-zin/contract';
import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { fetchPage, selectMediaUrl, type Database } from '../../db';
import { buildWordCondition } from './word-search';

export interface DraftRecord extends DiagramHeading, DiagramContent {
    id: string;
    modelCode: string;
    imageId: string | null;
    needsReview: boolean;
    version: number;
    updatedAt: Date;
}

const SORT_KEY_DIGITS = 6;

const DRAFT_STATUS = sql<DiagramStatus>`case when diagrams.id is null then 'draft'
    when diagrams.draft_version = draft.version then 'published' else 'modified' end`;

function selectDraftSummaries(db: Database) {
    return db
        .selectFrom('diagramDrafts as draft')
        .innerJoin('modelCodes', 'modelCodes.code', 'draft.modelCode')
        .leftJoin('diagrams', 'diagrams.id', 'draft.id')
        .select((eb) => [
            'draft.id',
            'draft.modelCode',
            'draft.section',
            'draft.groupCode',
            'draft.name',
            'draft.needsReview',
            'draft.updatedAt',
            'modelCodes.name as modelName',
            DRAFT_STATUS.as('status'),
            sql<number>`jsonb_array_length(draft.rows)`.as('rowCount'),
            jsonObjectFrom(
                eb
                    .selectFrom('files')
                    .select(({ ref }) => [
                        'files.id',
                        selectMediaUrl(ref('files.id')).$notNull().as('url'),
                        ref('files.width').$notNull().as('width'),
                        ref('files.height').$notNull().as('height')
                    ])
                    .whereRef('files.id', '=', 'draft.imageId')
            ).as('image')
        ]);
}

export function findDraftPage(
    db: Database,
    { q = '', modelCode, status, ...page }: DiagramDraftQuery
): Promise<Page<DiagramDraftSummary>> {
    let query = selectDraftSummaries(db);
    if (modelCode) query = query.where('draft.modelCode', '=', modelCode);
    if (status) query = query.where(DRAFT_STATUS, '=', status);
    for (const token of tokenizeText(q)) {
        const matchingCodes = db
            .selectFrom('modelCodes')
            .select('code')
            .where((eb) => eb('nameKey', 'like', `%${token}%`).or(buildWordCondition(sql`lower(code)`, token)));
        query = query.where((eb) =>
            eb('draft.modelCode', 'in', matchingCodes).or(buildWordCondition(sql`draft.folded_name`, token))
        );
    }
    return fetchPage(query, page, { keys: ['draft.modelCode', 'draft.sortKey', 'draft.id'], direction: 'asc' });
}

export function findDraft(db: Database, id: string): Promise<DiagramDraft | undefined> {
    return selectDraftSummaries(db)
        .select(['draft.version', 'draft.spots', 'draft.rows'])
        .where('draft.id', '=', id)
        .executeTakeFirst();
}

export async function lockDraft(db: Database, id: string): Promise<DiagramDraft | undefined> {
    await db.selectFrom('diagramDrafts').select('id').where('id', '=', id).forUpdate().execute();
    return findDraft(db, id);
}

export async function countModelDrafts(db: Database, modelCode: string): Promise<number> {
    const { count } = await db
        .selectFrom('diagramDrafts')
        .select((eb) => eb.fn.countAll<number>().as('count'))
        .where('modelCode', '=', modelCode)
        .executeTakeFirstOrThrow();
    return count;
}

function buildSortKey({ section, groupCode }: DiagramHeading): string {
    const segments = foldText(groupCode).match(/\d+|[a-z]+/g) ?? [];
    return [
        DIAGRAM_SECTIONS.indexOf(section),
        ...segments.map((segment) => (/\d/.test(segment) ? segment.padStart(SORT_KEY_DIGITS, '0') : segment))
    ].join(' ');
}

export async function upsertDraft(db: Database, draft: DraftRecord): Promise<void> {
    const values = {
        ...draft,
        foldedName: foldText(`${draft.groupCode} ${draft.name}`),
        sortKey: buildSortKey(draft),
        spots: JSON.stringify(draft.spots),
        rows: JSON.stringify(draft.rows)
    };
    await db
        .insertInto('diagramDrafts')
        .values(values)
        .onConflict((conflict) => conflict.column('id').doUpdateSet(values))
        .execute();
}

export async function deleteDraft(db: Database, id: string): Promise<void> {
    await db.deleteFrom('diagramDrafts').where('id', '=', id).execute();
}
