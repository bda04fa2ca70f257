import {
    findDiagramMismatches,
    getPublishableContent,
    MAX_GROUPS_PER_MODEL,
    type DiagramContent,
    type DiagramDraft,
    type DiagramDraftInput,
    type DiagramHeading,
    type DiagramPublication,
    type NewDiagram
} from '@kho-zin/contract';
import { runInTransaction, type Context } from '../../context';
import { createId, isConstraintViolation } from '../../db';
import { AppError, requireFound } from '../../errors';
import type { Actor } from '../access';
import { recordAudit } from '../audit';
import { lockModelCode } from '../vehicles';
import { deletePublishedDiagram, upsertPublishedDiagram } from './diagrams.repository';
import {
    countModelDrafts,
    deleteDraft,
    findDraft,
    lockDraft,
    upsertDraft,
    type DraftRecord
} from './drafts.repository';
import { markImageUsed } from './images.repository';

export async function getDiagramDraft({ db }: Context, id: string): Promise<DiagramDraft> {
    return requireFound(await findDraft(db, id), `Diagram ${id}`);
}

async function requireLockedDraft({ db }: Context, id: string, expectedVersion?: number): Promise<DiagramDraft> {
    const draft = requireFound(await lockDraft(db, id), `Diagram ${id}`);
    if (expectedVersion !== undefined && draft.version !== expectedVersion) {
        throw new AppError('stale_version', `Diagram ${id} is at version ${draft.version}, not ${expectedVersion}.`);
    }
    return draft;
}

async function writeDraft(context: Context, draft: Omit<DraftRecord, 'updatedAt'>): Promise<DiagramDraft> {
    try {
        await upsertDraft(context.db, { ...draft, updatedAt: context.clock.now() });
    } catch (error) {
        if (!isConstraintViolation(error, 'diagram_drafts_group_key')) throw error;
        const { modelCode, groupCode } = draft;
        throw new AppError('diagram_group_taken', `Model code ${modelCode} already has the group ${groupCode}.`, {
            groupCode
        });
    }
    return getDiagramDraft(context, draft.id);
}

function summarizeDraft({ section, groupCode, name, spots, rows }: DiagramHeading & DiagramContent) {
    return { section, groupCode, name, spotCount: spots.length, rowCount: rows.length };
}

function recordDraftChange(
    context: Context,
    admin: Actor,
    verb: 'create' | 'update' | 'publish' | 'unpublish' | 'delete',
    draft: DiagramDraft,
    previousDraft = draft
): Promise<void> {
    return recordAudit(context, {
        actorId: admin.userId,
        action: `diagram.${verb}`,
        entityId: draft.id,
        entityLabel: `${draft.modelCode} · ${draft.groupCode} · ${draft.name}`,
        before: summarizeDraft(previousDraft),
        after: summarizeDraft(draft)
    });
}

export function createDiagramDraft(
    context: Context,
    admin: Actor,
    { sourceId, ...heading }: NewDiagram
): Promise<DiagramDraft> {
    return runInTransaction(context, async (context) => {
        const { modelCode } = heading;
        requireFound(await lockModelCode(context.db, modelCode), `Model code ${modelCode}`);
        if ((await countModelDrafts(context.db, modelCode)) >= MAX_GROUPS_PER_MODEL) {
            throw new AppError(
                'too_many_diagram_groups',
                `Model code ${modelCode} has ${MAX_GROUPS_PER_MODEL} groups.`,
                { max: MAX_GROUPS_PER_MODEL }
            );
        }
        const source = sourceId ? await getDiagramDraft(context, sourceId) : undefined;
        const draft = await writeDraft(context, {
            ...heading,
            id: createId(),
            imageId: source?.image?.id ?? null,
            spots: source?.spots ?? [],
            rows: source?.rows ?? [],
            needsReview: source?.needsReview ?? false,
            version: 1
        });
        await recordDraftChange(context, admin, 'create', draft);
        return draft;
    });
}

export function saveDiagramDraft(
    context: Context,
    admin: Actor,
    id: string,
    { version, isReviewed, ...changes }: DiagramDraftInput
): Promise<DiagramDraft> {
    return runInTransaction(context, async (context) => {
        const previous = await requireLockedDraft(context, id, version);
        const now = context.clock.now();
        // The editor can undo past a save, so the replaced image starts a new retention period.
        if (previous.image) await markImageUsed(context.db, previous.image.id, now);
        if (changes.imageId && !(await markImageUsed(context.db, changes.imageId, now))) {
            throw new AppError('diagram_image_expired', `imageId ${changes.imageId} is not a stored diagram image.`);
        }

        const isImageReplaced = previous.spots.length > 0 && changes.imageId !== (previous.image?.id ?? null);
        const draft = await writeDraft(context, {
            ...changes,
            id,
            modelCode: previous.modelCode,
            needsReview: (previous.needsReview || isImageReplaced) && !isReviewed,
            version: version + 1
        });
        await recordDraftChange(context, admin, 'update', draft, previous);
        return draft;
    });
}

function assertPublishable(draft: DiagramDraft, acceptsMismatches: boolean): void {
    if (!draft.image || getPublishableContent(draft).spots.length === 0) {
        throw new AppError(
            'diagram_incomplete',
            `Diagram ${draft.id} needs an image and a callout with a complete row.`
        );
    }
    if (draft.needsReview) {
        throw new AppError(
            'diagram_needs_review',
            `The image of diagram ${draft.id} was replaced; save it with isReviewed.`
        );
    }
    const mismatches = findDiagramMismatches(draft);
    if (!acceptsMismatches && Object.values(mismatches).flat().length > 0) {
        throw new AppError(
            'diagram_has_mismatches',
            `Diagram ${draft.id} has mismatches; fix them or set acceptsMismatches.`,
            mismatches
        );
    }
}

export function publishDiagram(
    context: Context,
    admin: Actor,
    id: string,
    { version, acceptsMismatches }: DiagramPublication
): Promise<DiagramDraft> {
    return runInTransaction(context, async (context) => {
        const draft = await requireLockedDraft(context, id, version);
        assertPublishable(draft, acceptsMismatches);
        await upsertPublishedDiagram(context.db, id, getPublishableContent(draft));
        await recordDraftChange(context, admin, 'publish', draft);
        return { ...draft, status: 'published' };
    });
}

export function unpublishDiagram(context: Context, admin: Actor, id: string): Promise<DiagramDraft> {
    return runInTransaction(context, async (context) => {
        const draft = await requireLockedDraft(context, id);
        await deletePublishedDiagram(context.db, id);
        await recordDraftChange(context, admin, 'unpublish', draft);
        return { ...draft, status: 'draft' };
    });
}

export function deleteDiagram(context: Context, admin: Actor, id: string): Promise<void> {
    return runInTransaction(context, async (context) => {
        const draft = await requireLockedDraft(context, id);
        await deleteDraft(context.db, id);
        await recordDraftChange(context, admin, 'delete', draft);
    });
}
