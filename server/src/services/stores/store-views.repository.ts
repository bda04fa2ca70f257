import {
    normalizePhoneNumber,
    normalizeTaxCode,
    tokenizeText,
    type ManagedStore,
    type ManagedStoreListQuery,
    type Page,
    type Storefront,
    type StoreListQuery,
    type StoreQueueCounts,
    type StoreSummary,
    buildRouteUrl,
    storeRoutes
} from '@kho-zin/contract';
import { sql, type Expression, type ExpressionBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { buildContainsPattern, fetchPage, IS_ACTIVE_STORE, selectMediaUrl, type Database, type Tables } from '../../db';
import { selectStoreSummaries } from './store-summary.repository';

type ManagedStoreRow = Omit<ManagedStore, 'licenseUrl'> & { licenseId: string | null };

function selectStorefronts(db: Database): SelectQueryBuilder<Tables, 'stores', Storefront> {
    return selectStoreSummaries(db).select((eb) => [
        'street',
        'description',
        'openingHours',
        'sameProvinceFee',
        'otherProvinceFee',
        'freeShippingFrom',
        'createdAt',
        selectMediaUrl(eb.ref('coverId')).as('coverUrl'),
        sql<boolean>`bank_account is not null`.as('acceptsVietQr')
    ]);
}

function selectManagedStores(db: Database): SelectQueryBuilder<Tables, 'stores', ManagedStoreRow> {
    return selectStorefronts(db).select((eb) => [
        'shortCode',
        'taxCode',
        'status',
        'statusReason',
        'statusChangedAt',
        'isFeatured',
        'licenseId',
        'bankAccount',
        'version',
        eb
            .selectFrom('storeMembers')
            .innerJoin('users', 'users.id', 'storeMembers.userId')
            .select('users.displayName')
            .whereRef('storeMembers.storeId', '=', 'stores.id')
            .where('storeMembers.role', '=', 'owner')
            .orderBy('storeMembers.createdAt')
            .limit(1)
            .as('ownerName'),
        jsonObjectFrom(
            eb
                .selectFrom('bankChanges as change')
                .select(['change.id', 'change.status', 'account', 'rejectionReason', 'change.createdAt'])
                .whereRef('change.storeId', '=', 'stores.id')
                .orderBy('sequenceNumber', 'desc')
                .limit(1)
        ).as('latestBankChange')
    ]);
}

function toManagedStore({ licenseId, ...store }: ManagedStoreRow): ManagedStore {
    const licenseUrl = licenseId && buildRouteUrl(storeRoutes.getStoreLicense, { id: store.id, fileId: licenseId });
    return { ...store, licenseUrl };
}

function buildNameCondition(eb: ExpressionBuilder<Tables, 'stores'>, text: string): Expression<SqlBool> {
    return eb.and(tokenizeText(text).map((token) => eb('foldedName', 'like', buildContainsPattern(token))));
}

export function findVerifiedStores(
    db: Database,
    { q, province, ...page }: StoreListQuery
): Promise<Page<StoreSummary>> {
    let query = selectStoreSummaries(db).where('status', '=', 'verified');
    if (q) query = query.where((eb) => buildNameCondition(eb, q));
    if (province) query = query.where('province', '=', province);
    return fetchPage(query, page, { keys: [sql`(not is_featured)`, 'foldedName', 'id'], direction: 'asc' });
}

/** A suspended store keeps its page, because its buyers' orders and chats link to it. */
export function findStorefront(db: Database, storeId: string): Promise<Storefront | undefined> {
    return selectStorefronts(db).where('id', '=', storeId).where(IS_ACTIVE_STORE).executeTakeFirst();
}

export async function findManagedStore(db: Database, storeId: string): Promise<ManagedStore | undefined> {
    const row = await selectManagedStores(db).where('id', '=', storeId).executeTakeFirst();
    return row && toManagedStore(row);
}

export async function findManagedStores(
    db: Database,
    { q, province, status, isFeatured, sort, direction, ...page }: ManagedStoreListQuery
): Promise<Page<ManagedStore>> {
    let query = selectManagedStores(db).where((eb) => eb.and({ province, status, isFeatured }));
    if (q) {
        query = query.where((eb) =>
            eb.or([
                buildNameCondition(eb, q),
                eb('phone', '=', normalizePhoneNumber(q) ?? q),
                eb('taxCode', '=', normalizeTaxCode(q) ?? q)
            ])
        );
    }
    const sortColumn = sort === 'name' ? 'foldedName' : 'createdAt';
    const { items, nextCursor } = await fetchPage(query, page, { keys: [sortColumn, 'id'], direction });
    return { items: items.map(toManagedStore), nextCursor };
}

export function countStoreQueues(db: Database): Promise<StoreQueueCounts> {
    return db
        .selectNoFrom([
            sql<number>`(select count(*) from stores where status = 'submitted')`.as('submittedCount'),
            sql<number>`(select count(*) from bank_changes where status = 'pending')`.as('pendingBankChangeCount')
        ])
        .executeTakeFirstOrThrow();
}
