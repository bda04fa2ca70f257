import { isDeepStrictEqual } from 'node:util';
import { iterateBatches } from '../../batches';
import type { Context } from '../../context';
import { insertListings, saveListings, type ListingDraft, type ListingRecord, type ListingStore } from '../catalog';
import { indexProducts, invalidateSearchLexicon } from '../search';
import { lockStockRows, moveStock, type StockChange } from '../stock';
import { findOrCreateModelLines } from '../vehicles';
import type { ProgressListener } from './import-plan';
import { checkStockChange, type ListingRow } from './listing-row';

const WRITE_BATCH_SIZE = 2000;
const SEARCHABLE_FIELDS = ['name', 'brand', 'barcode', 'modelLineIds', 'modelCodes'] as const;

interface PlannedCreation {
    draft: ListingDraft;
    newLineNames: string[];
}

interface PlannedUpdate extends PlannedCreation {
    row: ListingRow;
    record: ListingRecord;
}

export interface ListingWrites {
    store: ListingStore;
    creations: PlannedCreation[];
    updates: PlannedUpdate[];
}

async function createNewModelLines(context: Context, plannedListings: PlannedCreation[]): Promise<void> {
    const listingsWithNewLines = plannedListings.filter(({ newLineNames }) => newLineNames.length > 0);
    if (listingsWithNewLines.length === 0) return;
    const lineIdsByName = await findOrCreateModelLines(
        context,
        listingsWithNewLines.flatMap((listing) => listing.newLineNames)
    );
    invalidateSearchLexicon(context);
    for (const { draft, newLineNames } of listingsWithNewLines) {
        const lineIds = new Set([
            ...draft.modelLineIds,
            ...newLineNames.flatMap((name) => lineIdsByName.get(name) ?? [])
        ]);
        draft.modelLineIds = [...lineIds].sort((first, second) => first - second);
    }
}

/** Checks each quantity again under the lock, because orders went on meanwhile. A row that fails now is undone. */
async function writeStock(context: Context, updates: PlannedUpdate[], actorId: string | null): Promise<void> {
    const updatesByProductId = new Map(
        updates
            .filter(({ draft, record }) => draft.onHand !== record.onHand)
            .map((update) => [update.record.id, update])
    );
    const changes: StockChange[] = [];
    const rejectedRecords: ListingRecord[] = [];
    for (const stock of await lockStockRows(context.db, { productIds: [...updatesByProductId.keys()] })) {
        const update = updatesByProductId.get(stock.productId);
        if (!update) continue;
        checkStockChange(update.row, update.draft.onHand, { ...stock, stockVersion: stock.version });
        const onHandDelta = update.draft.onHand - stock.onHand;
        if (update.row.outcome === 'faulty') rejectedRecords.push(update.record);
        else if (onHandDelta !== 0) changes.push({ productId: stock.productId, onHandDelta, reservedDelta: 0 });
    }
    await saveListings(context, rejectedRecords);
    await moveStock(context, { kind: 'import', changes, actorId });
}

function hasListingChanges({ draft, record }: PlannedUpdate): boolean {
    return !isDeepStrictEqual({ ...draft, onHand: record.onHand }, record);
}

function hasSearchableChanges({ draft, record }: PlannedUpdate): boolean {
    return SEARCHABLE_FIELDS.some((field) => !isDeepStrictEqual(draft[field], record[field]));
}

/** Checkout waits only for stock rows and their search documents, so those of existing listings are written last. */
export async function writeListingImport(
    context: Context,
    { store, creations, updates }: ListingWrites,
    actorId: string | null,
    onProgress: ProgressListener
): Promise<void> {
    let writtenCount = 0;
    const reportBatch = (batch: unknown[]) =>
        onProgress((writtenCount += batch.length) / (creations.length + updates.length));

    await createNewModelLines(context, [...creations, ...updates]);
    for await (const batch of iterateBatches(creations, WRITE_BATCH_SIZE)) {
        await insertListings(
            context,
            store,
            batch.map((creation) => creation.draft),
            { kind: 'import', actorId }
        );
        await reportBatch(batch);
    }
    const reindexedIds: number[] = [];
    for await (const batch of iterateBatches(updates, WRITE_BATCH_SIZE)) {
        await saveListings(
            context,
            batch.filter(hasListingChanges).map(({ record, draft }) => ({ ...record, ...draft }))
        );
        reindexedIds.push(...batch.filter(hasSearchableChanges).map((update) => update.record.id));
        await reportBatch(batch);
    }

    await writeStock(context, updates, actorId);
    for await (const productIds of iterateBatches(reindexedIds, WRITE_BATCH_SIZE))
        await indexProducts(context, productIds);
}
