import {
    normalizePhoneNumber,
    tokenizeText,
    type ManagedPartner,
    type ManagedPartnerListQuery,
    type Page,
    type Partner,
    type PartnerListQuery
} from '@kho-zin/contract';
import { sql, type Expression, type ExpressionBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { buildContainsPattern, fetchPage, type Database, type Tables } from '../../db';
import { requireFound } from '../../errors';

type PartnerExpressionBuilder = ExpressionBuilder<Tables, 'partners'>;

/** The code loses its dash, so that "DT-0128", "dt0128" and "128" all find it. */
const SEARCH_TEXT = sql<string>`concat(folded_name, ' ', lower(replace(partner_code, '-', '')))`;

function selectFirstOwner(eb: PartnerExpressionBuilder) {
    return eb
        .selectFrom('partnerMembers')
        .whereRef('partnerMembers.partnerId', '=', 'partners.id')
        .where('partnerMembers.role', '=', 'owner')
        .orderBy('partnerMembers.createdAt')
        .limit(1);
}

function selectPartners(db: Database): SelectQueryBuilder<Tables, 'partners', Partner> {
    return db
        .selectFrom('partners')
        .select(['id', 'partnerCode', 'name', 'province', 'ward', 'street', 'phone', 'openingHours'])
        .select((eb) => [
            'installationCount',
            sql<boolean>`status = 'certified'`.as('certified'),
            selectFirstOwner(eb).select('userId').as('userId')
        ]);
}

function selectManagedPartners(db: Database): SelectQueryBuilder<Tables, 'partners', ManagedPartner> {
    return selectPartners(db)
        .select(['status', 'statusReason', 'statusChangedAt', 'note', 'version', 'createdAt'])
        .select((eb) => [
            selectFirstOwner(eb).innerJoin('users', 'users.id', 'userId').select('displayName').as('ownerName'),
            sql<string[]>`array(
                select file_id from partner_photos where partner_id = partners.id order by file_id
            )`.as('photoIds')
        ]);
}

function buildListCondition(
    eb: PartnerExpressionBuilder,
    { q, province, ward }: PartnerListQuery
): Expression<SqlBool> {
    const isInArea = eb.and({ province, ward });
    if (!q) return isInArea;
    const hasEveryToken = eb.and(tokenizeText(q).map((token) => eb(SEARCH_TEXT, 'like', buildContainsPattern(token))));
    return eb.and([isInArea, eb.or([hasEveryToken, eb('phone', '=', normalizePhoneNumber(q) ?? '')])]);
}

export function findCertifiedPartners(db: Database, listQuery: PartnerListQuery): Promise<Page<Partner>> {
    const query = selectPartners(db)
        .where('status', '=', 'certified')
        .where((eb) => buildListCondition(eb, listQuery));
    return fetchPage(query, listQuery, { keys: ['foldedName', 'id'], direction: 'asc' });
}

export function findManagedPartners(
    db: Database,
    { status, sort, direction, ...listQuery }: ManagedPartnerListQuery
): Promise<Page<ManagedPartner>> {
    const query = selectManagedPartners(db)
        .where((eb) => eb.and({ status }))
        .where((eb) => buildListCondition(eb, listQuery));
    return fetchPage(query, listQuery, { keys: [sort === 'name' ? 'foldedName' : sort, 'id'], direction });
}

export async function getManagedPartner(db: Database, partnerId: string): Promise<ManagedPartner> {
    const partner = await selectManagedPartners(db).where('id', '=', partnerId).executeTakeFirst();
    return requireFound(partner, `Partner ${partnerId}`);
}

export function countPartnerQueues(db: Database): Promise<{ submittedCount: number }> {
    return db
        .selectFrom('partners')
        .select((eb) => eb.fn.countAll<number>().as('submittedCount'))
        .where('status', '=', 'submitted')
        .executeTakeFirstOrThrow();
}
