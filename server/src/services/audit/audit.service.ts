import { isDeepStrictEqual } from 'node:util';
import { foldText, type AuditAction } from '@kho-zin/contract';
import type { Context } from '../../context';
import { insertAuditEntry } from './audit.repository';

export interface AuditRecord {
    /** Null for a job or a CLI command. */
    actorId: string | null;
    action: AuditAction;
    entityId: string;
    /** What an operator calls the entity: a name, a SKU or an order code. */
    entityLabel: string;
    /** Set when the entry holds a user's personal data; erasing that user deletes the entry. */
    subjectUserId?: string;
    before?: object;
    /** Only the fields that differ from `before` are logged. */
    after?: object;
    reason?: string;
}

/** Logs who changed what. Call it in the transaction that makes the change. */
export async function recordAudit(
    context: Context,
    { before = {}, after = {}, ...record }: AuditRecord
): Promise<void> {
    const previousValues = new Map(Object.entries(before));
    const changes = Object.entries(after)
        .map(([field, to]) => ({ field, from: previousValues.get(field) ?? null, to }))
        .filter(({ from, to }) => to !== undefined && !isDeepStrictEqual(from, to));
    await insertAuditEntry(context.db, {
        ...record,
        foldedLabel: foldText(record.entityLabel),
        changes: JSON.stringify(changes),
        createdAt: context.clock.now()
    });
}
