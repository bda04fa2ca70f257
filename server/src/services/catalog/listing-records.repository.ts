import { getBarcodeKey, getPartKey, type Page, type PageQuery } from '@kho-zin/contract';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { fetchPage, type Database, type Tables } from '../../db';
import { IS_ARCHIVED, TIER_PRICES } from './listing-columns';
import type { ListingDraft, ListingRecord, ListingValues } from './listing-record';

export type ListingRecordQuery = SelectQueryBuilder<Tables, 'products' | 'stock', ListingRecord>;

const VALUE_COLUMNS = [
    'name',
    'brand',
    'unit',
    'description',
    'vat_rate',
    'barcode',
    'barcode_key',
    'retail_price',
    'price_c04',
    'price_c03',
    'price_c02',
    'price_c01',
    'image_ids',
    'model_line_ids',
    'model_codes',
    'is_retail_serviceable',
    'needs_service_review',
    'archived_at',
    'updated_at'
] as const;

function toColumnValues(listing: ListingValues, now: string): Record<(typeof VALUE_COLUMNS)[number], unknown> {
    return {
        name: listing.name,
        brand: listing.brand,
        unit: listing.unit,
        description: listing.description,
        vat_rate: listing.vatRate,
        barcode: listing.barcode || null,
        barcode_key: getBarcodeKey(listing.barcode) || null,
        retail_price: listing.retailPrice,
        price_c04: listing.tierPrices.C04,
        price_c03: listing.tierPrices.C03,
        price_c02: listing.tierPrices.C02,
        price_c01: listing.tierPrices.C01,
        image_ids: listing.imageIds,
        model_line_ids: listing.modelLineIds,
        model_codes: listing.modelCodes,
        is_retail_serviceable: listing.isRetailServiceable,
        needs_service_review: listing.needsServiceReview,
        archived_at: listing.isArchived ? now : null,
        updated_at: now
    };
}

function joinValueColumns(qualifier = ''): RawBuilder<unknown> {
    return sql.join(VALUE_COLUMNS.map((column) => sql.ref(qualifier + column)));
}

/** Passes any number of rows as one parameter; a VALUES list is limited to 65,535. */
function selectJsonRows(rows: object[]): RawBuilder<unknown> {
    return sql`json_populate_recordset(null::products, ${JSON.stringify(rows)})`;
}

/** Inserts the drafts whose SKU is free, and returns their ids by SKU. */
export async function insertListingRecords(
    db: Database,
    storeId: string,
    draftsBySku: Map<string, ListingDraft>,
    now: string
): Promise<Map<string, number>> {
    const newRows = [...draftsBySku].map(([sku, draft]) =>
        Object.assign(toColumnValues(draft, now), { sku, part_no: draft.partNo, part_key: getPartKey(draft.partNo) })
    );
    const { rows } = await sql<{ id: number; sku: string }>`
        insert into products (store_id, sku, part_no, part_key, ${joinValueColumns()})
        select ${storeId}, sku, part_no, part_key, ${joinValueColumns()} from ${selectJsonRows(newRows)}
        on conflict (sku) do nothing
        returning id, sku`.execute(db);
    return new Map(rows.map(({ sku, id }) => [sku, id]));
}

export async function updateListingRecords(db: Database, listings: ListingRecord[], now: string): Promise<void> {
    const editedRows = listings.map((listing) => Object.assign(toColumnValues(listing, now), { id: listing.id }));
    await sql`
        update products set (${joinValueColumns()}) = (${joinValueColumns('edited.')}), version = products.version + 1
        from ${selectJsonRows(editedRows)} as edited
        where products.id = edited.id`.execute(db);
}

export function selectListingRecords(db: Database): ListingRecordQuery {
    return db
        .selectFrom('products')
        .innerJoin('stock', 'stock.productId', 'products.id')
        .select([
            'products.id',
            'sku',
            'storeId',
            'partNo',
            'partKey',
            'name',
            'brand',
            'unit',
            'description',
            'vatRate',
            'retailPrice',
            'imageIds',
            'modelLineIds',
            'modelCodes',
            'isRetailServiceable',
            'needsServiceReview',
            'products.version',
            'onHand',
            'reserved',
            'stock.version as stockVersion',
            sql<string>`coalesce(barcode, '')`.as('barcode'),
            TIER_PRICES.as('tierPrices'),
            IS_ARCHIVED.as('isArchived')
        ]);
}

/** Inside a transaction, also locks the listings, in id order. Their stock rows stay free, so checkout does not wait. */
export function loadListingRecords(db: Database, query: ListingRecordQuery): Promise<ListingRecord[]> {
    return (db.isTransaction ? query.forNoKeyUpdate('products') : query).orderBy('products.id').execute();
}

export async function findListingRecord(db: Database, sku: string): Promise<ListingRecord | undefined> {
    const [listing] = await loadListingRecords(db, selectListingRecords(db).where('sku', '=', sku));
    return listing;
}

export function findStoreListingRecords(db: Database, storeId: string, partKeys: string[]): Promise<ListingRecord[]> {
    const query = selectListingRecords(db)
        .where('storeId', '=', storeId)
        .where('partKey', '=', sql<string>`any(${partKeys})`);
    return loadListingRecords(db, query);
}

export function findActiveListingRecordPage(
    db: Database,
    storeId: string,
    page: PageQuery
): Promise<Page<ListingRecord>> {
    const query = selectListingRecords(db).where('storeId', '=', storeId).where('archivedAt', 'is', null);
    return fetchPage(query, page, { keys: ['products.id'], direction: 'asc' });
}

export interface ListingStore {
    id: string;
    name: string;
    shortCode: string;
}

export function findListingStore(db: Database, storeId: string): Promise<ListingStore | undefined> {
    return db.selectFrom('stores').select(['id', 'name', 'shortCode']).where('id', '=', storeId).executeTakeFirst();
}
