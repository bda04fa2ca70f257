import { formatLocation, searchWards, type CheckoutRequest, type Tier } from '@kho-zin/contract';
import { requireFound } from '../../../../server/src/errors';
import type { Actor } from '../../../../server/src/services/access';
import { findProductSummaries } from '../../../../server/src/services/listings';
import { findUserRecord } from '../../../../server/src/services/users';
import type { SampleContext } from '../sample-context';

const MIN_STOCK = 60;
const ASSORTMENT_SIZE = 24;

/** Small enough that no buyer's delivered spend reaches a higher tier. */
const CART_SIZES: Record<Tier, { lineCount: number; qty: number }> = {
    RETAIL: { lineCount: 2, qty: 1 },
    C04: { lineCount: 4, qty: 2 },
    C03: { lineCount: 6, qty: 3 },
    C02: { lineCount: 8, qty: 4 },
    C01: { lineCount: 12, qty: 5 }
};

const DEFAULT_LOCATION = { province: '79', wardName: 'An Đông' };
const LOCATIONS_BY_BUYER: Record<string, typeof DEFAULT_LOCATION> = {
    'Nhà phân phối Miền Tây': { province: '92', wardName: 'Ninh Kiều' },
    'Khách lẻ Thủ Đức': { province: '79', wardName: 'Thủ Đức' },
    'Kho sỉ Long Biên': { province: '01', wardName: 'Long Biên' },
    'Xe máy Phố Núi': { province: '66', wardName: 'Buôn Ma Thuột' },
    'Khách lẻ Hải Châu': { province: '48', wardName: 'Hải Châu' }
};

/** Returns the SKUs of a store's best sellers, serviceable parts first and each with a different picture. */
export async function findAssortment({ db }: SampleContext, storeId: string): Promise<string[]> {
    const bestSellers = db
        .selectFrom('products')
        .innerJoin('stock', 'stock.productId', 'products.id')
        .distinctOn('imageIds')
        .select(['sku', 'isRetailServiceable', 'soldCount'])
        .where('storeId', '=', storeId)
        .where('archivedAt', 'is', null)
        .where('onHand', '>=', MIN_STOCK)
        .where((eb) => eb(eb.fn('cardinality', ['imageIds']), '>', 0))
        .orderBy('imageIds')
        .orderBy('soldCount', 'desc');
    const rows = await db
        .selectFrom(bestSellers.as('bestSellers'))
        .select('sku')
        .orderBy('isRetailServiceable', 'desc')
        .orderBy('soldCount', 'desc')
        .limit(ASSORTMENT_SIZE)
        .execute();
    return rows.map((row) => row.sku);
}

/** Builds a cart that suits the buyer's tier. `variation` shifts which parts of `assortment` it takes. */
export async function buildCart(
    { db }: SampleContext,
    buyer: Actor,
    assortment: string[],
    variation: number
): Promise<Pick<CheckoutRequest, 'items' | 'address' | 'vat'>> {
    const { lineCount, qty } = CART_SIZES[buyer.tier];
    const startIndex = variation % (ASSORTMENT_SIZE / 2);
    const listings = await findProductSummaries(db, assortment.slice(startIndex, startIndex + lineCount), buyer.tier);
    const { province, wardName } = LOCATIONS_BY_BUYER[buyer.displayName] ?? DEFAULT_LOCATION;
    const user = await findUserRecord(db, buyer.userId);
    const address = {
        name: buyer.displayName,
        phone: requireFound(user?.phone, `The phone of ${buyer.displayName}`),
        province,
        ward: requireFound(searchWards(province, wardName)[0], `Ward ${wardName}`).code,
        street: '12 Đường số 3'
    };
    const vat = user?.vat ?? {
        taxCode: '9900000016',
        company: `Công ty TNHH ${buyer.displayName}`,
        address: formatLocation(address)
    };
    return {
        items: listings.filter(({ stock }) => stock > qty).map(({ sku, price }) => ({ sku, qty, unitPrice: price })),
        address,
        vat: buyer.tier === 'RETAIL' ? null : vat
    };
}
