import { foldText, tokenizeText, type Consultant, type ConsultantListQuery, type Page } from '@kho-zin/contract';
import { buildContainsPattern, fetchPage, type Database } from '../../db';

const COLUMNS = ['id', 'name', 'specialty', 'phone', 'workingHours', 'sortOrder', 'active', 'version'] as const;

export function findConsultants(
    db: Database,
    { q = '', active, ...page }: ConsultantListQuery
): Promise<Page<Consultant>> {
    const query = db
        .selectFrom('consultants')
        .select(COLUMNS)
        .where((eb) => eb.and({ active }))
        .where((eb) => eb.and(tokenizeText(q).map((token) => eb('searchText', 'like', buildContainsPattern(token)))));
    return fetchPage(query, page, { keys: ['sortOrder', 'id'], direction: 'asc' });
}

export function findConsultantForUpdate(db: Database, id: string): Promise<Consultant | undefined> {
    return db.selectFrom('consultants').select(COLUMNS).where('id', '=', id).forUpdate().executeTakeFirst();
}

export async function upsertConsultant(db: Database, consultant: Consultant): Promise<void> {
    const row = {
        ...consultant,
        searchText: foldText(`${consultant.name} ${consultant.specialty} ${consultant.phone}`)
    };
    await db
        .insertInto('consultants')
        .values(row)
        .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
        .execute();
}

export async function deleteConsultantRecord(db: Database, id: string): Promise<void> {
    await db.deleteFrom('consultants').where('id', '=', id).execute();
}
