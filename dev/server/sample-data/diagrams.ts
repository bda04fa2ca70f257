import { createId } from '../../../server/src/db';
import { storeDiagramImage } from '../../../server/src/services/diagrams';
import { upsertPublishedDiagram } from '../../../server/src/services/diagrams/diagrams.repository';
import { upsertDraft } from '../../../server/src/services/diagrams/drafts.repository';
import { encodeImage } from '../../../server/src/services/files';
import { saveBike } from '../../../server/src/services/vehicles';
import { buildSampleDiagrams } from './diagram-parts';
import { readArtFile, type SampleContext } from './sample-context';

/** Each account's first bike is its primary one. */
const SAVED_BIKES = [
    { account: 'c04', modelCode: 'K66', year: 2019, nickname: '' },
    { account: 'c04', modelCode: 'K89', year: 2020, nickname: 'Xe chở hàng' },
    { account: 'c04', modelCode: '2ND', year: 2017, nickname: 'Xe khách gửi' },
    { account: 'retail', modelCode: 'K44', year: 2018, nickname: 'Xe đi làm' }
] as const;

async function storeDrawings(context: SampleContext, paths: string[]): Promise<Map<string, string>> {
    const drawings = await Promise.all(
        [...new Set(paths)].map(async (path) => ({
            path,
            image: await encodeImage(await readArtFile(path), { kind: 'artwork' })
        }))
    );
    const imageIds = new Map<string, string>();
    for (const { path, image } of drawings) imageIds.set(path, (await storeDiagramImage(context, image)).id);
    return imageIds;
}

export async function seedDiagrams(context: SampleContext): Promise<void> {
    const { diagrams } = buildSampleDiagrams();
    const imageIds = await storeDrawings(
        context,
        diagrams.map(({ image }) => image)
    );

    // The repositories skip the audit log, which hundreds of sample entries would flood.
    for (const { image, ...diagram } of diagrams) {
        const id = createId();
        await upsertDraft(context.db, {
            ...diagram,
            id,
            imageId: imageIds.get(image) ?? null,
            needsReview: false,
            version: 1,
            updatedAt: context.clock.now()
        });
        await upsertPublishedDiagram(context.db, id, diagram);
    }
    for (const { account, ...bike } of SAVED_BIKES) {
        await saveBike(context, context.actors[account].userId, { ...bike, id: createId(), isPrimary: false });
    }
}
