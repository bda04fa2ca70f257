import { getPartKey } from '@kho-zin/contract';
import { sql } from 'kysely';
import { insertListings, loadFitmentIndex } from '../../../../server/src/services/catalog';
import { buildSampleDiagrams, type SamplePart } from '../diagram-parts';
import { storeArtImage, type SampleContext } from '../sample-context';
import { buildCatalogParts, type CatalogPart } from './catalog-parts';
import { buildOffers, type SampleOffer } from './offers';

async function storePartImages(context: SampleContext, parts: CatalogPart[]): Promise<Map<string | null, string[]>> {
    const paths = [...new Set(parts.flatMap((part) => part.image ?? []))];
    return new Map(await Promise.all(paths.map(async (path): Promise<[string, string[]]> => [path, [await storeArtImage(context, path)]])));
}

async function buildAllOffers(context: SampleContext, parts: CatalogPart[]): Promise<SampleOffer[]> {
    const imageIdsByPath = await storePartImages(context, parts);
    const { lineIdsByModelCode } = await loadFitmentIndex(context.db);
    return parts.flatMap((part, partIndex) => {
        const imageIds = imageIdsByPath.get(part.image) ?? [];
        const modelLineIds = [...new Set(part.modelCodes.flatMap((code) => lineIdsByModelCode.get(code) ?? []))];
        const offers = buildOffers(part, partIndex);
        for (const offer of offers) Object.assign(offer.draft, { imageIds, modelLineIds });
        return offers;
    });
}

async function seedSubstitutes(context: SampleContext, diagramParts: SamplePart[]): Promise<void> {
    const links = diagramParts.flatMap(({ partNo: originalPartNo, supersededBy }) =>
        supersededBy.map((substituteNo, index) => {
            const partNo = supersededBy[index - 1] ?? originalPartNo;
            return { partNo, partKey: getPartKey(partNo), substituteNo, substituteKey: getPartKey(substituteNo) };
        })
    );
    await context.db.insertInto('partSubstitutes').values(links).execute();
}

export async function seedCatalog(context: SampleContext): Promise<void> {
    const { parts: diagramParts } = buildSampleDiagrams();
    const offers = await buildAllOffers(context, buildCatalogParts(diagramParts));
    await seedSubstitutes(context, diagramParts);
    for (const [storeIndex, store] of context.stores.entries()) {
        const drafts = offers.filter((offer) => offer.storeIndex === storeIndex).map((offer) => offer.draft);
        await insertListings(context, store, drafts, { kind: 'import', actorId: null });
    }
    // The later seeders query these tables in the same transaction, before autovacuum can see the rows.
    await sql`analyze products, stock`.execute(context.db);
}
