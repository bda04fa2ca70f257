import { buildMediaUrl, type Product, type StoreSummary, type Tier } from '@kho-zin/contract';
import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { definePreparedQuery, IS_ACTIVE_STORE, type Database, type ParamFactory } from '../../db';
import { IS_ON_SALE, mapTiers, selectProductSummaries } from '../listings';
import { selectStoreSummaries } from '../stores';
import { MODEL_LINE_NAMES } from './listing-columns';

export type ProductRow = Omit<Product, 'substituteSkus'> & { partKey: string; hasSubstitutes: boolean };

const IMAGE_URLS = sql<string[]>`array(select ${sql.lit(buildMediaUrl(''))} || unnest(products.image_ids))`;

const MODELS = sql<Product['models']>`(
    select coalesce(json_agg(model), '[]') from (
        select code, model_codes.name, model_lines.name as model_line, year_from, year_to
        from model_codes join model_lines on model_lines.id = model_line_id
        where code = any(products.model_codes)
        order by sort_order, model_lines.name, year_from
    ) as model)`;

function defineProductQuery(tier: Tier) {
    return definePreparedQuery((db, param: ParamFactory<{ sku: string }>) =>
        selectProductSummaries(db, tier)
            .select([
                'products.partKey',
                'products.description',
                'products.barcode',
                'products.modelCodes',
                IMAGE_URLS.as('images'),
                MODEL_LINE_NAMES.as('modelLines'),
                MODELS.as('models'),
                IS_ON_SALE.$castTo<boolean>().as('isOnSale'),
                sql<boolean>`exists (select from part_substitutes where part_key = products.part_key)`.as(
                    'hasSubstitutes'
                ),
                jsonObjectFrom(selectStoreSummaries(db).where('stores.id', '=', sql.ref<string>('products.storeId')))
                    .$castTo<StoreSummary>()
                    .as('store')
            ])
            .where('products.sku', '=', param('sku'))
            .where(IS_ACTIVE_STORE)
    );
}

const PRODUCT_QUERIES = mapTiers(defineProductQuery);

export async function findProductRow(db: Database, sku: string, tier: Tier): Promise<ProductRow | undefined> {
    const [row] = await PRODUCT_QUERIES[tier](db, { sku });
    return row;
}

/** Returns the parts whose listings have the barcode or the SKU. */
export const findScannedParts = definePreparedQuery((db, param: ParamFactory<{ barcodeKey: string; sku: string }>) =>
    db
        .selectFrom('products')
        .innerJoin('stores', 'stores.id', 'products.storeId')
        .select('partKey')
        .where((eb) => eb.or([eb('barcodeKey', '=', param('barcodeKey')), eb('sku', '=', param('sku'))]))
        .orderBy(IS_ON_SALE, 'desc')
        .orderBy('products.id')
        .limit(sql.lit(100))
);
