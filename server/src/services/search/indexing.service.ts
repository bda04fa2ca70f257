import { createHash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { runInTransaction, type Context } from '../../context';
import { analyzeListing } from './analysis';
import {
    findIndexedListings,
    lockStaleProductIds,
    upsertSearchDocuments,
    type SearchDocument
} from './documents.repository';
import * as lexicon from './lexicon';
import { loadListingVocabulary } from './lexicon.service';

/** Increase it when a change to the code in analysis/ gives listings other documents. */
const ANALYZER_VERSION = 1;
const LEXICON_VERSION = createHash('sha256')
    .update(JSON.stringify([ANALYZER_VERSION, ...Object.entries(lexicon).sort()]))
    .digest()
    .readUIntBE(0, 3);
// Analysis blocks the event loop for about 25 ms a batch.
const BATCH_SIZE = 400;

/** Makes the listings searchable. Call it last in the transaction that writes them, once their stock rows exist. */
export async function indexProducts(context: Context, productIds: number[]): Promise<void> {
    const vocabulary = await loadListingVocabulary(context);
    const sortedIds = productIds.toSorted((first, second) => first - second);
    let documents: SearchDocument[] = [];
    const saveDocuments = () => documents.length > 0 && upsertSearchDocuments(context.db, documents, LEXICON_VERSION);
    for (let offset = 0; offset < sortedIds.length; offset += BATCH_SIZE) {
        const listings = await findIndexedListings(context.db, sortedIds.slice(offset, offset + BATCH_SIZE));
        const analyzeBatch = () =>
            listings.map((listing) => ({ id: listing.id, ...analyzeListing(listing, vocabulary) }));
        // PostgreSQL writes the previous batch while this one is analyzed.
        [, documents] = await Promise.all([saveDocuments(), setImmediate().then(analyzeBatch)]);
    }
    await saveDocuments();
}

/** Rebuilds the documents that predate a change of the lexicon, and returns their number. */
export async function reindexStaleProducts(context: Context, maxCount = Infinity): Promise<number> {
    let totalCount = 0;
    while (totalCount < maxCount) {
        const batchCount = await runInTransaction(context, async (context) => {
            const productIds = await lockStaleProductIds(context.db, LEXICON_VERSION, BATCH_SIZE);
            if (productIds.length > 0) await indexProducts(context, productIds);
            return productIds.length;
        });
        if (batchCount === 0) break;
        totalCount += batchCount;
    }
    return totalCount;
}
