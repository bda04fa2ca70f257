import { foldText, type Page, type SearchSuggestion } from '@kho-zin/contract';
import type { Context } from '../../context';
import { findCompletions, getKindLabel, joinFolded, joinText, parseQuery, tokenize, type Token } from './analysis';
import { POPULAR_KINDS, SYMPTOMS } from './lexicon';
import { getSearchLexicon, type SearchLexicon } from './lexicon.service';
import { buildStages, matchAnyResult } from './ranking-stages';
import { filterMatchingCandidates } from './retrieval.service';
import { ANYTHING } from './tsquery';

const MAX_SUGGESTIONS = 8;
const MAX_COMPLETIONS = 16;
const MAX_CANDIDATES = 24;
const MAX_COMPLETED_TOKENS = 4;
const SYMPTOM_LABELS = SYMPTOMS.map(([label]) => ({ text: label.toLowerCase(), foldedText: foldText(label) }));

/** Completes the last words of the query as a part, or as a model once something precedes them. One text per meaning. */
function listCompletions(tokens: Token[], { vocabulary }: SearchLexicon): SearchSuggestion[] {
    const suggestions = new Map<string, SearchSuggestion>();
    for (let start = Math.max(0, tokens.length - MAX_COMPLETED_TOKENS); start < tokens.length; start++) {
        const typed = tokens.slice(start);
        const phrases = vocabulary.flatMap((index) => findCompletions(typed, index));
        const typedIds = phrases.filter(({ key }) => key === joinFolded(typed)).map(({ meaning }) => meaning.id);
        for (const { meaning, tokens: phraseTokens } of phrases) {
            const { type, id, label } = meaning;
            if (suggestions.has(id) || typedIds.includes(id)) continue;
            if (type === 'part' && start === 0) suggestions.set(id, { type, text: joinText(phraseTokens) });
            if (type === 'model')
                suggestions.set(id, { type, text: `${joinText(tokens.slice(0, start))} ${label}`.trim() });
        }
    }
    return [...suggestions.values()];
}

/** Offers models after a part, and popular parts for a model or an empty query. */
function listRefinements(query: string, lexicon: SearchLexicon): SearchSuggestion[] {
    const { terms } = parseQuery(query, lexicon);
    if (terms.some((term) => term.isInferred)) return [];
    if (terms.every(({ type }) => ['model', 'year', 'engineSize'].includes(type))) {
        return POPULAR_KINDS.map((kind) => ({
            type: 'part',
            text: `${getKindLabel(kind).toLowerCase()} ${query}`.trim()
        }));
    }
    if (!terms.every(({ type }) => ['part', 'attribute', 'brand'].includes(type))) return [];
    const models = [...lexicon.models.values()].filter(({ lineIds }) => lineIds.length > 0);
    return models.map(({ label }) => ({ type: 'model', text: `${query} ${label}` }));
}

/** Returns queries that continue `query`. Each of them has results. */
export async function listSearchSuggestions(context: Context, query: string): Promise<Page<SearchSuggestion>> {
    const lexicon = await getSearchLexicon(context);
    const completions = listCompletions(tokenize(query), lexicon);
    const foldedQuery = foldText(query);
    const symptoms = SYMPTOM_LABELS.filter(({ foldedText }) => foldedQuery && foldedText.startsWith(foldedQuery));
    const candidates: SearchSuggestion[] = [
        ...completions.slice(0, MAX_COMPLETIONS),
        ...symptoms.slice(0, 3).map(({ text }): SearchSuggestion => ({ type: 'symptom', text })),
        ...listRefinements(query, lexicon)
    ];

    const searches = candidates
        .filter(({ text }, index) => text !== query && candidates.findIndex((other) => other.text === text) === index)
        .slice(0, MAX_CANDIDATES)
        .map((suggestion) => {
            const stages = buildStages({ terms: parseQuery(suggestion.text, lexicon).terms, lexicon }, ANYTHING);
            return { suggestion, query: matchAnyResult(stages.filter((stage) => stage.kind === stages[0]?.kind)) };
        });
    const matchingSearches = await filterMatchingCandidates(context, searches, MAX_SUGGESTIONS);
    return { items: matchingSearches.map(({ suggestion }) => suggestion), nextCursor: null };
}
