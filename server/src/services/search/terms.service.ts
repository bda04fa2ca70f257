import {
    foldText,
    MAX_SEARCH_TERM_COUNT,
    MAX_SEARCH_TERM_WORDS,
    type LexiconListQuery,
    type Page,
    type SearchTargets,
    type SearchTerm,
    type SearchTermInput
} from '@kho-zin/contract';
import { runInTransaction, type Context } from '../../context';
import { createId } from '../../db';
import { AppError, requireFound } from '../../errors';
import type { Actor } from '../access';
import { recordAudit } from '../audit';
import { findPhraseMatches, getBuiltInPhrases, getKindLabel, joinFolded, LEXEMES, tokenize } from './analysis';
import { markDocumentsStale } from './documents.repository';
import { reindexStaleProducts } from './indexing.service';
import { KINDS, SYMPTOMS } from './lexicon';
import {
    deleteSearchTermRow,
    findAllSearchTerms,
    findSearchTermPage,
    insertSearchTerm,
    type SearchTermRow
} from './lexicon.repository';
import { getSearchLexicon, invalidateSearchLexicon, type SearchLexicon } from './lexicon.service';
import { deleteMissesWithPhrase } from './misses.repository';
import { matchAny, matchPhrase } from './tsquery';

// The reindex-search job takes over beyond this, so that the admin's request stays short.
const MAX_INLINE_REINDEX_COUNT = 10_000;

function formatTerm({ id, phrase, type, targets, createdAt }: SearchTermRow, { models }: SearchLexicon): SearchTerm {
    const getLabel = (target: string) =>
        type === 'model' ? (models.get(target)?.label ?? target) : getKindLabel(target);
    return { id, phrase, type, createdAt, targets: targets.map((target) => ({ id: target, label: getLabel(target) })) };
}

function assertValidTerm({ phrase, type, targets }: SearchTermInput, { models }: SearchLexicon): void {
    const unknownTarget = targets.find(
        (target) => !(type === 'model' ? models.has(target) : Object.hasOwn(KINDS, target))
    );
    if (unknownTarget !== undefined || (type !== 'symptom' && targets.length > 1)) {
        throw new AppError(
            'validation_failed',
            `targets [${targets.join(', ')}] are not valid for a term of type ${type}.`
        );
    }
    const tokens = tokenize(phrase);
    if (tokens.length === 0 || tokens.length > MAX_SEARCH_TERM_WORDS) {
        throw new AppError(
            'search_term_invalid',
            `phrase has ${tokens.length} words; expected 1 to ${MAX_SEARCH_TERM_WORDS}.`
        );
    }
    const builtInMatch = findPhraseMatches(tokens, [getBuiltInPhrases()]).find(
        (match) => match.end - match.start === tokens.length && match.cost === 0
    );
    if (builtInMatch) throw new AppError('search_term_exists', `phrase "${phrase}" is in the built-in lexicon.`);
}

/** Commits a change of one term, then reindexes the listings whose names hold its phrase. */
async function changeTerm(
    context: Context,
    { userId }: Actor,
    action: 'search_term.create' | 'search_term.delete',
    writeTerm: (context: Context) => Promise<SearchTermRow>
): Promise<SearchTermRow> {
    const changedTerm = await runInTransaction(context, async (context) => {
        const term = await writeTerm(context);
        if (term.type !== 'symptom') {
            const tokens = tokenize(term.phrase);
            const words = matchPhrase(tokens.map((token) => LEXEMES.word(token.folded)));
            await markDocumentsStale(context.db, matchAny(words, LEXEMES.word(joinFolded(tokens))));
        }
        await recordAudit(context, { actorId: userId, action, entityId: term.id, entityLabel: term.phrase });
        invalidateSearchLexicon(context);
        return term;
    });
    await reindexStaleProducts(context, MAX_INLINE_REINDEX_COUNT);
    return changedTerm;
}

export async function createSearchTerm(context: Context, actor: Actor, input: SearchTermInput): Promise<SearchTerm> {
    const lexicon = await getSearchLexicon(context);
    assertValidTerm(input, lexicon);
    const createdTerm = await changeTerm(context, actor, 'search_term.create', async ({ db, clock }) => {
        if ((await findAllSearchTerms(db)).length >= MAX_SEARCH_TERM_COUNT) {
            throw new AppError(
                'search_term_limit_reached',
                `The lexicon already has ${MAX_SEARCH_TERM_COUNT} added terms.`
            );
        }
        const foldedPhrase = foldText(input.phrase);
        const term = await insertSearchTerm(db, { ...input, id: createId(), foldedPhrase, createdAt: clock.now() });
        if (!term) throw new AppError('search_term_exists', `phrase "${input.phrase}" was already added.`);
        await deleteMissesWithPhrase(db, foldedPhrase);
        return term;
    });
    return formatTerm(createdTerm, lexicon);
}

export async function deleteSearchTerm(context: Context, actor: Actor, id: string): Promise<void> {
    await changeTerm(context, actor, 'search_term.delete', async ({ db }) =>
        requireFound(await deleteSearchTermRow(db, id), `Search term ${id}`)
    );
}

export async function listSearchTerms(context: Context, query: LexiconListQuery): Promise<Page<SearchTerm>> {
    const lexicon = await getSearchLexicon(context);
    const page = await findSearchTermPage(context.db, query);
    return { ...page, items: page.items.map((term) => formatTerm(term, lexicon)) };
}

export async function listSearchTargets(context: Context): Promise<SearchTargets> {
    const { models } = await getSearchLexicon(context);
    return {
        kinds: Object.entries(KINDS).map(([id, [label]]) => ({ id, label })),
        modelLines: [...models].map(([id, { label }]) => ({ id, label })),
        symptomCount: new Set(SYMPTOMS.map(([label]) => label)).size
    };
}
