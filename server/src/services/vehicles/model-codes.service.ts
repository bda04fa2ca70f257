import type { Context } from '../../context';
import { invalidateCache } from '../../events';
import { VEHICLES_CACHE } from './line-names.service';
import { upsertModelCodeRecords, type ModelCodeRecord } from './model-codes.repository';

/** Creates or updates model codes, keeping their pictures. Each `code` must be in upper case and occur once. */
export async function upsertModelCodes(context: Context, modelCodes: ModelCodeRecord[]): Promise<void> {
    if (modelCodes.length === 0) return;
    await upsertModelCodeRecords(context.db, modelCodes);
    invalidateCache(context, VEHICLES_CACHE);
}
