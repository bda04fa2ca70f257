import type { CartQuote } from '@kho-zin/contract';
import type { Context } from '../../context';
import { getParties, type Actor } from '../access';
import { findProductSummaries } from '../listings';
import { getPointsBalance } from '../points';
import { findCartStores } from './checkout.repository';

export function isOwnStore(actor: Actor, storeId: string): boolean {
    return getParties(actor, { storeId }).includes('staff');
}

export async function quoteCart({ db }: Context, actor: Actor, skus: string[]): Promise<CartQuote> {
    const [listings, pointsBalance] = await Promise.all([
        findProductSummaries(db, skus, actor.tier),
        getPointsBalance(db, actor.userId)
    ]);
    const stores = await findCartStores(db, [...new Set(listings.map((listing) => listing.storeId))]);
    return {
        listings,
        stores: stores.map((store) => ({ ...store, isOwnStore: isOwnStore(actor, store.id) })),
        pointsBalance
    };
}
