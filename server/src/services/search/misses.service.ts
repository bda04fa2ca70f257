import { foldText } from '@kho-zin/contract';
import { subDays } from 'date-fns/subDays';
import { subSeconds } from 'date-fns/subSeconds';
import { runInTransaction, type Context } from '../../context';
import { createId } from '../../db';
import { requireFound } from '../../errors';
import type { Actor } from '../access';
import { recordAudit } from '../audit';
import { deleteOldMisses, deleteRecentSingleMisses, deleteSearchMiss, upsertSearchMiss } from './misses.repository';

const TYPING_WINDOW_SECONDS = 30;
const RETENTION_DAYS = 90;
const MAX_MISS_COUNT = 20_000;
const MIN_QUERY_LENGTH = 3;

/** Logs a query that found nothing as typed. It is stored without the buyer's identity. */
export async function recordSearchMiss({ db, clock }: Context, query: string, ignoredWords: string[]): Promise<void> {
    const foldedQuery = foldText(query);
    if (foldedQuery.length < MIN_QUERY_LENGTH) return;
    const now = clock.now();
    // The app searches while the buyer types, so a longer query replaces its half-typed forms.
    const characters = [...foldedQuery];
    const prefixes = characters.map((_, length) => characters.slice(0, length).join(''));
    await deleteRecentSingleMisses(db, prefixes, subSeconds(now, TYPING_WINDOW_SECONDS));
    await upsertSearchMiss(db, {
        id: createId(),
        query,
        foldedQuery,
        ignoredWords,
        searchCount: 1,
        lastSearchedAt: now
    });
}

export function dismissSearchMiss(context: Context, actor: Actor, id: string): Promise<void> {
    return runInTransaction(context, async (context) => {
        const { query } = requireFound(await deleteSearchMiss(context.db, id), `Search miss ${id}`);
        await recordAudit(context, {
            actorId: actor.userId,
            action: 'search_miss.dismiss',
            entityId: id,
            entityLabel: query
        });
    });
}

export function deleteExpiredSearchMisses({ db, clock }: Context): Promise<number> {
    return deleteOldMisses(db, subDays(clock.now(), RETENTION_DAYS), MAX_MISS_COUNT);
}
