import type { ModelCode, ModelCodeDetails, ModelCodeQuery, NewModelCode, Page } from '@kho-zin/contract';
import { runInTransaction, type Context } from '../../context';
import { AppError, requireFound } from '../../errors';
import { invalidateCache } from '../../events';
import type { Actor } from '../access';
import type { UploadedFile } from '../files';
import { findModelLineId, findOrCreateModelLines, VEHICLES_CACHE } from './line-names.service';
import {
    deleteUnusedModelCode,
    findModelCodePage,
    lockModelCode,
    updateModelCodeImage,
    upsertModelCodeRecords,
    type ModelCodeRecord
} from './model-codes.repository';
import { encodePicture, recordVehicleChange, replacePicture } from './vehicle-changes';

export async function listModelCodes(
    context: Context,
    { modelLine, ...query }: ModelCodeQuery
): Promise<Page<ModelCode>> {
    const lineId = modelLine ? await findModelLineId(context, modelLine) : undefined;
    if (modelLine && !lineId) return { items: [], nextCursor: null };
    return findModelCodePage(context.db, { ...query, lineId });
}

/** Creates or updates model codes, keeping their pictures. Each `code` must be in upper case and occur once. */
export async function upsertModelCodes(context: Context, modelCodes: ModelCodeRecord[]): Promise<void> {
    if (modelCodes.length === 0) return;
    for (const { yearFrom, yearTo } of modelCodes) {
        if (yearTo !== null && yearTo < yearFrom) {
            throw new AppError('model_years_reversed', `yearTo ${yearTo} is before yearFrom ${yearFrom}.`);
        }
    }
    await upsertModelCodeRecords(context.db, modelCodes);
    invalidateCache(context, VEHICLES_CACHE);
}

export function createModelCode(context: Context, admin: Actor, input: NewModelCode): Promise<void> {
    const { modelLine, code, ...details } = input;
    return runInTransaction(context, async (context) => {
        if (await lockModelCode(context.db, code))
            throw new AppError('model_code_taken', `Model code ${code} already exists.`);
        const lineIds = await findOrCreateModelLines(context, [modelLine]);
        const modelLineId = requireFound(lineIds.get(modelLine), `Model line ${modelLine}`);
        await upsertModelCodes(context, [{ code, modelLineId, ...details }]);
        await recordVehicleChange(context, admin, {
            action: 'model_code.create',
            entityId: code,
            entityLabel: code,
            after: input
        });
    });
}

/** The code and its line never change, because listings store both. */
export function updateModelCode(
    context: Context,
    admin: Actor,
    code: string,
    details: ModelCodeDetails
): Promise<void> {
    return runInTransaction(context, async (context) => {
        const before = requireFound(await lockModelCode(context.db, code), `Model code ${code}`);
        await upsertModelCodes(context, [{ code, modelLineId: before.modelLineId, ...details }]);
        await recordVehicleChange(context, admin, {
            action: 'model_code.update',
            entityId: code,
            entityLabel: code,
            before,
            after: details
        });
    });
}

/** A null `file` removes the picture. */
export async function setModelCodeImage(
    context: Context,
    admin: Actor,
    code: string,
    file: UploadedFile | null
): Promise<void> {
    const picture = await encodePicture(file);
    await runInTransaction(context, async (context) => {
        const { imageId } = requireFound(await lockModelCode(context.db, code), `Model code ${code}`);
        await updateModelCodeImage(context.db, code, await replacePicture(context, imageId, picture));
        await recordVehicleChange(context, admin, {
            action: 'model_code.set_image',
            entityId: code,
            entityLabel: code
        });
    });
}

export function deleteModelCode(context: Context, admin: Actor, code: string): Promise<void> {
    return runInTransaction(context, async (context) => {
        const { imageId } = requireFound(await lockModelCode(context.db, code), `Model code ${code}`);
        if (!(await deleteUnusedModelCode(context.db, code))) {
            throw new AppError(
                'model_code_in_use',
                `Model code ${code} is used by a diagram, a saved bike or a listing.`
            );
        }
        await replacePicture(context, imageId, null);
        await recordVehicleChange(context, admin, { action: 'model_code.delete', entityId: code, entityLabel: code });
    });
}
