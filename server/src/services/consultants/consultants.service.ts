import type { Consultant, ConsultantInput, ConsultantUpdate } from '@kho-zin/contract';
import { runInTransaction, type Context } from '../../context';
import { createId } from '../../db';
import { AppError, requireFound } from '../../errors';
import type { Actor } from '../access';
import { recordAudit } from '../audit';
import { runIdempotently, type IdempotencyKey } from '../idempotency';
import { deleteConsultantRecord, findConsultantForUpdate, upsertConsultant } from './consultants.repository';

export function createConsultant(
    context: Context,
    admin: Actor,
    input: ConsultantInput,
    idempotencyKey: IdempotencyKey | null
): Promise<Consultant> {
    return runIdempotently(context, idempotencyKey, async (context) => {
        const consultant = { ...input, id: createId(), version: 1 };
        await upsertConsultant(context.db, consultant);
        await recordAudit(context, {
            actorId: admin.userId,
            action: 'consultant.create',
            entityId: consultant.id,
            entityLabel: input.name,
            after: input
        });
        return consultant;
    });
}

export function updateConsultant(
    context: Context,
    admin: Actor,
    id: string,
    { version, ...input }: ConsultantUpdate
): Promise<Consultant> {
    return runInTransaction(context, async (context) => {
        const before = requireFound(await findConsultantForUpdate(context.db, id), `Consultant ${id}`);
        if (before.version !== version)
            throw new AppError('stale_version', `version is ${version}, but the consultant is at ${before.version}.`);
        const consultant = { ...input, id, version: version + 1 };
        await upsertConsultant(context.db, consultant);
        await recordAudit(context, {
            actorId: admin.userId,
            action: 'consultant.update',
            entityId: id,
            entityLabel: input.name,
            before,
            after: input
        });
        return consultant;
    });
}

export function deleteConsultant(context: Context, admin: Actor, id: string): Promise<void> {
    return runInTransaction(context, async (context) => {
        const { name } = requireFound(await findConsultantForUpdate(context.db, id), `Consultant ${id}`);
        await deleteConsultantRecord(context.db, id);
        await recordAudit(context, {
            actorId: admin.userId,
            action: 'consultant.delete',
            entityId: id,
            entityLabel: name
        });
    });
}
