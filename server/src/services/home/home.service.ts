import { getPartKey, type HomeContent, type ProductSummary } from '@kho-zin/contract';
import type { Context } from '../../context';
import { getViewerTier, type Actor } from '../access';
import { getSettings } from '../settings';
import { findPrimaryBike } from '../vehicles';
import { findBestSellers, findFeaturedStores, findLeadingModelLines } from './home.repository';

const MODEL_LINE_COUNT = 6;
const STORE_COUNT = 6;
const BEST_SELLER_COUNT = 8;
const BEST_SELLER_CANDIDATE_COUNT = 32;

function keepFirstSellerOfEachPart(products: ProductSummary[]): ProductSummary[] {
    const partKeys = products.map((product) => getPartKey(product.partNo));
    return products.filter((product, index) => partKeys.indexOf(getPartKey(product.partNo)) === index);
}

export async function getHomeContent(context: Context, actor: Actor | null): Promise<HomeContent> {
    const { db } = context;
    const [modelLines, featuredStores, candidates, primaryBike, { hotline }] = await Promise.all([
        findLeadingModelLines(db, MODEL_LINE_COUNT),
        findFeaturedStores(db, STORE_COUNT),
        findBestSellers(db, getViewerTier(actor), BEST_SELLER_CANDIDATE_COUNT),
        actor && findPrimaryBike(db, actor.userId),
        getSettings(context)
    ]);
    const bestSellers = keepFirstSellerOfEachPart(candidates).slice(0, BEST_SELLER_COUNT);
    return { modelLines, featuredStores, primaryBike, bestSellers, hotline };
}
