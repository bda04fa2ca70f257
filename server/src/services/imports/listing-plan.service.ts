import { getPartKey, listingPartNoSchema } from '@kho-zin/contract';
import { iterateBatches } from '../../batches';
import type { Context } from '../../context';
import {
    createListingDraft,
    findStoreListingRecords,
    loadFitmentIndex,
    reviewPriceCut,
    type ListingStore
} from '../catalog';
import { getSettings } from '../settings';
import { FitmentReader } from './fitment-reader';
import type { ImportPlan, ProgressListener } from './import-plan';
import { checkStockChange, readListingValues, recordValueChanges, type ListingRow } from './listing-row';
import { writeListingImport, type ListingWrites } from './listing-write.service';
import { createRepeatCheck } from './row-reader';

function identifyRow(row: ListingRow) {
    const partNo = row.validate('partNo', listingPartNoSchema, row.readText('partNo')) ?? '';
    if (row.getText('partNo').includes('\n')) row.reject('partNo', 'Ô có nhiều dòng. Mỗi dòng chỉ ghi một mã');
    if (!partNo) row.reject('partNo', 'Thiếu mã hàng');
    return { row, partNo, partKey: getPartKey(partNo) };
}

/** Compares each row with the store's listing of the same part. A code is never matched approximately. */
export async function planListingImport(
    context: Context,
    store: ListingStore,
    rows: ListingRow[],
    onProgress: ProgressListener
): Promise<ImportPlan> {
    const settings = await getSettings(context);
    const fitmentReader = new FitmentReader(context, await loadFitmentIndex(context.db));
    const checkRepeat = createRepeatCheck('partNo');
    const writes: ListingWrites = { store, creations: [], updates: [] };
    let plannedCount = 0;

    for await (const batch of iterateBatches(rows)) {
        const identifiedRows = batch.map(identifyRow);
        const records = await findStoreListingRecords(
            context.db,
            store.id,
            identifiedRows.map((entry) => entry.partKey)
        );
        const recordsByPartKey = new Map(records.map((record) => [record.partKey, record]));

        for (const { row, partNo, partKey } of identifiedRows) {
            if (partKey) checkRepeat(row, partKey);
            const record = recordsByPartKey.get(partKey);
            const current = record ?? createListingDraft({ partNo, name: '', retailPrice: 0 }, settings);
            const { newLineNames, ...fitment } = await fitmentReader.readFitment(row, current);
            const draft = reviewPriceCut(current, Object.assign(readListingValues(row, current), fitment), settings);
            row.subject = { code: partNo || row.getText('partNo'), name: draft.name, isNew: !record };
            if (record) {
                recordValueChanges(row, record, draft);
                checkStockChange(row, draft.onHand, record);
            }

            if (row.outcome === 'created') writes.creations.push({ draft, newLineNames });
            if (row.outcome === 'updated' && record) writes.updates.push({ row, record, draft, newLineNames });
        }
        plannedCount += batch.length;
        await onProgress(plannedCount / rows.length);
    }
    return (context, actorId, onWriteProgress) => writeListingImport(context, writes, actorId, onWriteProgress);
}
