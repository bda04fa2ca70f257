import { getNameKey, type ModelLine, type ModelLineInput, type ModelLineQuery, type Page } from '@kho-zin/contract';
import { runInTransaction, type Context } from '../../context';
import { AppError, requireFound } from '../../errors';
import type { Actor } from '../access';
import type { UploadedFile } from '../files';
import { splitLineName } from './line-names.service';
import { findMakerNamesWithModels, lockMaker } from './makers.repository';
import {
    deleteUnusedModelLine,
    findModelLinePage,
    insertModelLine,
    lockModelLine,
    updateModelLineRecord
} from './model-lines.repository';
import { encodePicture, recordVehicleChange, replacePicture, rethrowNameConflict } from './vehicle-changes';

export async function listModelLines(
    { db }: Context,
    query: ModelLineQuery
): Promise<Page<ModelLine> & { makers: string[] }> {
    return { ...(await findModelLinePage(db, query)), makers: await findMakerNamesWithModels(db) };
}

/** Stores "Honda Vision" as "Vision", as an import does, so that the two never become separate lines. */
async function buildLineRecord(context: Context, input: ModelLineInput): Promise<ModelLineInput> {
    if (input.makerId !== null) requireFound(await lockMaker(context.db, input.makerId), `Maker ${input.makerId}`);
    const { name, makerId } = await splitLineName(context, input.name);
    return { ...input, name, makerId: input.makerId ?? makerId };
}

export function createModelLine(context: Context, admin: Actor, input: ModelLineInput): Promise<{ id: number }> {
    return runInTransaction(context, async (context) => {
        const line = await buildLineRecord(context, input);
        const { id } = await insertModelLine(context.db, { ...line, nameKey: getNameKey(line.name) }).catch(
            rethrowNameConflict
        );
        await recordVehicleChange(context, admin, {
            action: 'model_line.create',
            entityId: String(id),
            entityLabel: line.name,
            after: line
        });
        return { id };
    });
}

export function updateModelLine(context: Context, admin: Actor, id: number, input: ModelLineInput): Promise<void> {
    return runInTransaction(context, async (context) => {
        const before = requireFound(await lockModelLine(context.db, id), `Model line ${id}`);
        const line = await buildLineRecord(context, input);
        await updateModelLineRecord(context.db, id, { ...line, nameKey: getNameKey(line.name) }).catch(
            rethrowNameConflict
        );
        await recordVehicleChange(context, admin, {
            action: 'model_line.update',
            entityId: String(id),
            entityLabel: line.name,
            before,
            after: line
        });
    });
}

/** A null `file` removes the picture. */
export async function setModelLineImage(
    context: Context,
    admin: Actor,
    id: number,
    file: UploadedFile | null
): Promise<void> {
    const picture = await encodePicture(file);
    await runInTransaction(context, async (context) => {
        const line = requireFound(await lockModelLine(context.db, id), `Model line ${id}`);
        await updateModelLineRecord(context.db, id, { imageId: await replacePicture(context, line.imageId, picture) });
        await recordVehicleChange(context, admin, {
            action: 'model_line.set_image',
            entityId: String(id),
            entityLabel: line.name
        });
    });
}

export function deleteModelLine(context: Context, admin: Actor, id: number): Promise<void> {
    return runInTransaction(context, async (context) => {
        const line = requireFound(await lockModelLine(context.db, id), `Model line ${id}`);
        if (!(await deleteUnusedModelLine(context.db, id))) {
            throw new AppError('model_line_in_use', `Model line ${id} is used by a model code or a listing.`);
        }
        await replacePicture(context, line.imageId, null);
        await recordVehicleChange(context, admin, {
            action: 'model_line.delete',
            entityId: String(id),
            entityLabel: line.name
        });
    });
}
