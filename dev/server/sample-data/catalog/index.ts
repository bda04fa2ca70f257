import { foldText, getPartKey } from '@kho-zin/contract';
import { subYears } from 'date-fns/subYears';
import { sql } from 'kysely';
import { insertListings, loadFitmentIndex, mergeFitment } from '../../../../server/src/services/catalog';
import { storeFile } from '../../../../server/src/services/files';
import { buildSampleDiagrams, type SamplePart } from '../diagram-parts';
import { readArtFile, type SampleContext } from '../sample-context';
import { buildCatalogParts, listHondaPrefixes, type CatalogPart } from './catalog-parts';
import { seedImportHistory } from './import-history';
import { buildOffers, type SampleOffer } from './offers';

const PART_IMAGE_SIZE = { width: 480, height: 480 };
const ASSEMBLY_IMAGE_SIZE = { width: 1600, height: 1100 };

/** The pictures are small WebP files already; encoding them again would take half of the load time. */
async function storePartImages(context: SampleContext, parts: CatalogPart[]): Promise<Map<string, string>> {
    const imageIdsByPath = new Map<string, string>();
    for (const path of new Set(parts.flatMap((part) => part.images))) {
        const bytes = await readArtFile(path);
        const size = path.startsWith('diagrams/') ? ASSEMBLY_IMAGE_SIZE : PART_IMAGE_SIZE;
        const image = { bytes, thumbnailBytes: bytes, contentType: 'image/webp', ...size };
        imageIdsByPath.set(path, await storeFile(context, image, { isPublic: true, ownerId: null }));
    }
    return imageIdsByPath;
}

async function buildAllOffers(context: SampleContext, parts: CatalogPart[]): Promise<SampleOffer[]> {
    const imageIdsByPath = await storePartImages(context, parts);
    const fitmentIndex = await loadFitmentIndex(context.db);
    return parts.flatMap((part, partIndex) => {
        const imageIds = part.images.flatMap((path) => imageIdsByPath.get(path) ?? []);
        const fitment = mergeFitment(
            { modelLineIds: [], modelCodes: [] },
            { modelCodes: part.modelCodes },
            fitmentIndex
        );
        const offers = buildOffers(part, partIndex);
        for (const offer of offers) Object.assign(offer.draft, { imageIds, ...fitment });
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

async function seedPrefixes(context: SampleContext, diagramParts: SamplePart[]): Promise<void> {
    const prefixes = [...listHondaPrefixes(diagramParts)].map(([prefix, name]) => ({
        prefix,
        name,
        maker: 'Honda',
        foldedName: foldText(name)
    }));
    await context.db.insertInto('partPrefixes').values(prefixes).execute();
}

export async function seedCatalog(context: SampleContext): Promise<void> {
    context.clock.set(subYears(context.clock.now(), 1));
    const { parts: diagramParts } = buildSampleDiagrams();
    const offers = await buildAllOffers(context, buildCatalogParts(diagramParts));
    await seedSubstitutes(context, diagramParts);
    await seedPrefixes(context, diagramParts);
    for (const [storeIndex, store] of context.stores.entries()) {
        const drafts = offers.filter((offer) => offer.storeIndex === storeIndex).map((offer) => offer.draft);
        await insertListings(context, store, drafts, { kind: 'import', actorId: null });
    }
    // The later seeders query these tables in the same transaction, before autovacuum can see the rows.
    await sql`analyze products, stock`.execute(context.db);
    await seedImportHistory(context);
}
