import { MAX_MAKERS, type Maker, type Page } from '@kho-zin/contract';
import { runInTransaction, type Context } from '../../context';
import { AppError, requireFound } from '../../errors';
import type { Actor } from '../access';
import { deleteMakerRecord, findMakers, insertMaker, lockMaker, updateMakerName } from './makers.repository';
import { recordVehicleChange, rethrowNameConflict } from './vehicle-changes';

export async function listMakers({ db }: Context): Promise<Page<Maker>> {
    return { items: await findMakers(db), nextCursor: null };
}

export function createMaker(context: Context, admin: Actor, name: string): Promise<{ id: number }> {
    return runInTransaction(context, async (context) => {
        if ((await findMakers(context.db)).length >= MAX_MAKERS) {
            throw new AppError('too_many_makers', `There are already ${MAX_MAKERS} makers.`, { max: MAX_MAKERS });
        }
        const { id } = await insertMaker(context.db, name).catch(rethrowNameConflict);
        await recordVehicleChange(context, admin, { action: 'maker.create', entityId: String(id), entityLabel: name });
        return { id };
    });
}

export function renameMaker(context: Context, admin: Actor, id: number, name: string): Promise<void> {
    return runInTransaction(context, async (context) => {
        const maker = requireFound(await lockMaker(context.db, id), `Maker ${id}`);
        await updateMakerName(context.db, id, name).catch(rethrowNameConflict);
        await recordVehicleChange(context, admin, {
            action: 'maker.update',
            entityId: String(id),
            entityLabel: name,
            before: maker,
            after: { name }
        });
    });
}

export function deleteMaker(context: Context, admin: Actor, id: number): Promise<void> {
    return runInTransaction(context, async (context) => {
        const { name, lineCount } = requireFound(await lockMaker(context.db, id), `Maker ${id}`);
        if (lineCount > 0) throw new AppError('maker_in_use', `Maker ${id} has ${lineCount} model lines.`);
        await deleteMakerRecord(context.db, id);
        await recordVehicleChange(context, admin, { action: 'maker.delete', entityId: String(id), entityLabel: name });
    });
}
