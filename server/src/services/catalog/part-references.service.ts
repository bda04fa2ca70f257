import { getPartKey, type PartPrefixInput, type SubstituteLink } from '@kho-zin/contract';
import { runInTransaction, type Context } from '../../context';
import { AppError, requireFound } from '../../errors';
import type { Actor } from '../access';
import { recordAudit, type AuditRecord } from '../audit';
import {
    deleteOtherSubstituteLinks,
    deletePartPrefix,
    deleteSubstituteLink,
    findPartPrefixes,
    insertSubstituteLinks,
    upsertPartPrefixes
} from './part-references.repository';

function auditReference(
    context: Context,
    actor: Actor,
    action: AuditRecord['action'],
    key: string,
    changes: Pick<AuditRecord, 'before' | 'after'>
): Promise<void> {
    return recordAudit(context, { actorId: actor.userId, action, entityId: key, entityLabel: key, ...changes });
}

/** Makes `substitutes` the direct substitutes of `partNo`. */
export async function replaceSubstitutes({ db }: Context, partNo: string, substitutes: string[]): Promise<void> {
    if (substitutes.map(getPartKey).includes(getPartKey(partNo))) {
        throw new AppError('substitute_is_same_part', `substitutes contains the part's own number ${partNo}.`);
    }
    await deleteOtherSubstituteLinks(db, partNo, substitutes);
    await insertSubstituteLinks(
        db,
        substitutes.map((substituteNo) => ({ partNo, substituteNo }))
    );
}

export function addSubstitute(context: Context, actor: Actor, link: SubstituteLink): Promise<void> {
    return runInTransaction(context, async (context) => {
        if ((await insertSubstituteLinks(context.db, [link])) === 0) return;
        await auditReference(context, actor, 'substitute.create', link.partNo, {
            after: { substituteNo: link.substituteNo }
        });
    });
}

export function removeSubstitute(context: Context, actor: Actor, link: SubstituteLink): Promise<void> {
    return runInTransaction(context, async (context) => {
        const before = requireFound(
            await deleteSubstituteLink(context.db, link),
            `Substitute ${link.substituteNo} of ${link.partNo}`
        );
        await auditReference(context, actor, 'substitute.delete', before.partNo, {
            before,
            after: { substituteNo: null }
        });
    });
}

export function savePartPrefix(context: Context, actor: Actor, input: PartPrefixInput): Promise<void> {
    return runInTransaction(context, async (context) => {
        const [before] = await findPartPrefixes(context.db, [input.prefix]);
        await upsertPartPrefixes(context.db, [input]);
        await auditReference(context, actor, before ? 'prefix.update' : 'prefix.create', input.prefix, {
            before,
            after: input
        });
    });
}

export function removePartPrefix(context: Context, actor: Actor, prefix: string): Promise<void> {
    return runInTransaction(context, async (context) => {
        const before = requireFound(await deletePartPrefix(context.db, prefix), `Prefix ${prefix}`);
        await auditReference(context, actor, 'prefix.delete', prefix, { before, after: { name: null } });
    });
}
