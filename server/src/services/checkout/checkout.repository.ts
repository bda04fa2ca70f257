import { type BankAccount, type CartStore, type ShippingRates, type Tier } from '@kho-zin/contract';
import { sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { definePreparedQuery, type Database, type ParamFactory } from '../../db';
import { IS_ON_SALE, mapTiers, selectTierPrice } from '../listings';
import type { NewOrderLine } from '../orders';
import { selectStoreSummaries } from '../stores';

export interface CheckoutStore extends ShippingRates {
    id: string;
    name: string;
    bankAccount: BankAccount | null;
}

export interface CheckoutListing extends Omit<NewOrderLine, 'qty' | 'isVoucherEligible'> {
    isRetailServiceable: boolean;
    availableQty: number;
    store: CheckoutStore;
}

function defineListingLock(tier: Tier) {
    return definePreparedQuery((db, param: ParamFactory<{ skus: string[] }>) =>
        db
            .selectFrom('products')
            .innerJoin('stock', 'stock.productId', 'products.id')
            .innerJoin('stores', 'stores.id', 'products.storeId')
            .select((eb) => [
                'stock.productId',
                'products.sku',
                'products.partNo',
                'products.name',
                'products.unit',
                'products.vatRate',
                'products.isRetailServiceable',
                selectTierPrice(tier).as('unitPrice'),
                sql<number>`stock.on_hand - stock.reserved`.as('availableQty'),
                jsonBuildObject({
                    id: eb.ref('stores.id'),
                    name: eb.ref('stores.name'),
                    bankAccount: eb.ref('stores.bankAccount'),
                    province: eb.ref('stores.province'),
                    sameProvinceFee: eb.ref('stores.sameProvinceFee'),
                    otherProvinceFee: eb.ref('stores.otherProvinceFee'),
                    freeShippingFrom: eb.ref('stores.freeShippingFrom')
                }).as('store')
            ])
            .where('products.sku', '=', sql<string>`any((select ${param('skus')}::text[])::text[])`)
            .where(IS_ON_SALE)
            .orderBy('stock.productId')
            .forNoKeyUpdate('stock')
    );
}

const LISTING_LOCKS = mapTiers(defineListingLock);

/** Reads the listings of `skus` that are on sale, and locks their stock rows in the order of `lockStockRows`. */
export function lockListings(db: Database, skus: string[], tier: Tier): Promise<CheckoutListing[]> {
    return LISTING_LOCKS[tier](db, { skus });
}

export function findCartStores(db: Database, storeIds: string[]): Promise<Omit<CartStore, 'isOwnStore'>[]> {
    return selectStoreSummaries(db)
        .select([
            'sameProvinceFee',
            'otherProvinceFee',
            'freeShippingFrom',
            sql<boolean>`stores.bank_account is not null`.as('acceptsVietQr')
        ])
        .where('stores.id', '=', sql<string>`any(${storeIds})`)
        .execute();
}
