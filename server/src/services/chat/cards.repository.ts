import { getTierPrice, type DiagramChatCard, type ProductChatCard, type Tier } from '@kho-zin/contract';
import type { Database } from '../../db';
import { selectCalloutSummaries } from '../diagrams';
import { findProductSummaries, mapTiers } from '../listings';

export async function findProductCards(db: Database, skus: string[], tier: Tier): Promise<ProductChatCard[]> {
    const products = await findProductSummaries(db, skus, tier);
    return products.map((product) => ({ type: 'product', ...product }));
}

export async function findPricesByTier(db: Database, sku: string): Promise<Record<Tier, number>> {
    const { retailPrice, priceC04, priceC03, priceC02, priceC01 } = await db
        .selectFrom('products')
        .select(['retailPrice', 'priceC04', 'priceC03', 'priceC02', 'priceC01'])
        .where('sku', '=', sku)
        .executeTakeFirstOrThrow();
    const ladder = { retailPrice, tierPrices: { C04: priceC04, C03: priceC03, C02: priceC02, C01: priceC01 } };
    return mapTiers((tier) => getTierPrice(ladder, tier));
}

/** A callout with several rows is described by its first. */
export async function findDiagramCards(
    db: Database,
    callouts: { diagramId: string; calloutNo: number }[]
): Promise<DiagramChatCard[]> {
    const summaries = await selectCalloutSummaries(db)
        .distinctOn(['diagramId', 'calloutNo'])
        .where((eb) => eb.or(callouts.map(({ diagramId, calloutNo }) => eb.and({ diagramId, calloutNo }))))
        .orderBy('diagramId')
        .orderBy('calloutNo')
        .orderBy('rowIndex')
        .execute();
    return summaries.map((summary) => ({ type: 'diagram', ...summary }));
}
