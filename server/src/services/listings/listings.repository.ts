import { getPriceFallbackOrder, TIERS, type ProductSummary, type Tier } from '@kho-zin/contract';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { IS_ACTIVE_STORE, selectMediaUrl, type Database, type Tables } from '../../db';

export type ListingQuery<Row> = SelectQueryBuilder<Tables, 'products' | 'stock' | 'stores', Row>;

/** True for a listing that buyers can find and order. Needs `products` and `stores` in the query. */
export const IS_ON_SALE = sql<SqlBool>`(products.archived_at is null and stores.status = 'verified')`;

/** Creates one value for each tier, such as a prepared query that selects its price. */
export function mapTiers<Value>(createValue: (tier: Tier) => Value): Record<Tier, Value> {
    return Object.fromEntries(TIERS.map((tier) => [tier, createValue(tier)])) as Record<Tier, Value>;
}

/** The price that `tier` pays for the `products` row. Other tiers' prices never leave the database. */
export function selectTierPrice(tier: Tier): RawBuilder<number> {
    const priceColumns = [
        ...getPriceFallbackOrder(tier).map((fallbackTier) => `products.price${fallbackTier}`),
        'products.retailPrice'
    ];
    return sql`coalesce(${sql.join(priceColumns.map((column) => sql.ref(column)))})`;
}

/** The columns of a `ProductSummary`. Needs `products`, `stock` and `stores` in the query. */
export function buildSummaryColumns(tier: Tier): { [Key in keyof ProductSummary]: RawBuilder<ProductSummary[Key]> } {
    return {
        sku: sql.ref('products.sku'),
        partNo: sql.ref('products.partNo'),
        name: sql.ref('products.name'),
        brand: sql.ref('products.brand'),
        unit: sql.ref('products.unit'),
        retailPrice: sql.ref('products.retailPrice'),
        storeId: sql.ref('products.storeId'),
        isRetailServiceable: sql.ref('products.isRetailServiceable'),
        storeName: sql.ref('stores.name'),
        price: selectTierPrice(tier),
        stock: sql`case when ${IS_ON_SALE} then stock.on_hand - stock.reserved else 0 end`,
        imageUrl: selectMediaUrl(sql`products.image_ids[1]`)
    };
}

/** Selects every listing as `tier` sees it. Add `.where(IS_ON_SALE)` to hide archived listings and hidden stores. */
export function selectProductSummaries(db: Database, tier: Tier): ListingQuery<ProductSummary> {
    return db
        .selectFrom('products')
        .innerJoin('stock', 'stock.productId', 'products.id')
        .innerJoin('stores', 'stores.id', 'products.storeId')
        .select(Object.entries<RawBuilder<unknown>>(buildSummaryColumns(tier)).map(([name, column]) => column.as(name)))
        .$castTo<ProductSummary>();
}

/** Returns the listings of `skus`, in no particular order. One that was taken off sale has a stock of 0. */
export function findProductSummaries(db: Database, skus: string[], tier: Tier): Promise<ProductSummary[]> {
    return selectProductSummaries(db, tier)
        .where('products.sku', '=', sql<string>`any(${skus})`)
        .where(IS_ACTIVE_STORE)
        .execute();
}

/** Returns the listings on sale for each part key, best first: in stock before sold out, then cheapest. */
export async function findListingsByPartKey(
    db: Database,
    partKeys: string[],
    tier: Tier
): Promise<Map<string, ProductSummary[]>> {
    const rows = await selectProductSummaries(db, tier)
        .select('products.partKey')
        .where('products.partKey', '=', sql<string>`any(${partKeys})`)
        .where(IS_ON_SALE)
        .orderBy(sql`stock.on_hand > stock.reserved`, 'desc')
        .orderBy('price')
        .orderBy('products.id')
        .execute();
    const listingsByPartKey = new Map<string, ProductSummary[]>(partKeys.map((partKey) => [partKey, []]));
    for (const { partKey, ...listing } of rows) listingsByPartKey.get(partKey)?.push(listing);
    return listingsByPartKey;
}
