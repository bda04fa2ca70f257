import type { Page, PageQuery } from '@kho-zin/contract';
import { z } from 'zod';
import type { Context } from '../../context';
import { createPage, decodeCursor } from '../../db';
import { findMatchingParts, matchPositionSchema, START_POSITION } from '../search';
import { findSubstitutionsByKey, IS_SUBSTITUTE, type Substitution } from './reference.repository';

/** A part can supersede several numbers, so a page can end between them. */
const substitutionCursorSchema = matchPositionSchema.extend({ partKey: z.string(), substituteKey: z.string() });

export async function searchPartKeys(
    context: Context,
    q: string,
    { limit, cursor }: PageQuery
): Promise<Page<{ partKey: string }>> {
    const after = cursor ? decodeCursor(cursor, matchPositionSchema) : START_POSITION;
    const parts = await findMatchingParts(context, q, { limit: limit + 1, after });
    return createPage(parts, limit, (part) => matchPositionSchema.parse(part));
}

/** Pages through the substitutions whose new number has a listing that matches `q`. */
export async function searchSubstitutions(
    context: Context,
    q: string,
    { limit, cursor }: PageQuery
): Promise<Page<Substitution>> {
    const last = cursor ? decodeCursor(cursor, substitutionCursorSchema) : undefined;
    // Starts at the previous page's last part, which may have no number left.
    const after = last ? { stageIndex: last.stageIndex, rank: last.rank - 1 } : START_POSITION;
    const parts = await findMatchingParts(context, q, { limit: limit + 2, after, condition: IS_SUBSTITUTE });
    const substitutions = await findSubstitutionsByKey(
        context.db,
        parts.map((part) => part.partKey)
    );
    const rows = parts
        .flatMap(({ partKey, stageIndex, rank }) =>
            substitutions.filter((row) => row.substituteKey === partKey).map((row) => ({ stageIndex, rank, ...row }))
        )
        .filter((row) => row.substituteKey !== last?.substituteKey || row.partKey > last.partKey);
    return createPage(rows, limit, (row) => substitutionCursorSchema.parse(row));
}
