import type { SearchChip } from '@kho-zin/contract';
import { POPULAR_KINDS } from '../lexicon';
import { findCorrections, findPhraseMatches, listIndexes, type Span } from './phrase-matcher';
import { tokenizeQuery, type QueryToken } from './query-tokenizer';
import { getMeaning, segmentTokens, type Segment } from './segmenter';
import { findSymptom, type SymptomIndex, type SymptomMatch } from './symptom-matcher';
import { isSize, parseEngineSize, parseYear, type Token } from './tokenizer';
import type { Vocabulary } from './vocabulary';

export interface QueryTerm extends Span {
    type: SearchChip['type'] | 'word';
    label: string;
    /** Kinds (likeliest first), or the one model, brand, attribute, year or engine size. */
    ids: string[];
    tokens: Token[];
    /** The term was inferred from a misspelling, a half-typed phrase or a complaint. */
    isInferred: boolean;
}

export interface ParsedQuery {
    tokens: Token[];
    terms: QueryTerm[];
}

export interface QueryLexicon {
    vocabulary: Vocabulary;
    symptoms: SymptomIndex[];
}

const MAX_QUERY_TOKENS = 40;
const MAX_QUERY_TERMS = 12;
const MAX_SUSPECT_TOKENS = 6;

function createWordTerm(token: QueryToken, start: number, hasModel: boolean): QueryTerm {
    const term = { start, end: start + 1, tokens: [token], ids: [], label: token.text, isInferred: false };
    const year = parseYear(token);
    const engineSize = hasModel || token.folded.endsWith('cc') ? parseEngineSize(token) : undefined;
    if (token.isPartNumber) return { ...term, type: 'partNumber', label: token.text.toUpperCase() };
    if (year) return { ...term, type: 'year', ids: [String(year)] };
    if (engineSize) return { ...term, type: 'engineSize', ids: [String(engineSize)], label: `${engineSize}cc` };
    return { ...term, type: isSize(token) ? 'size' : 'word' };
}

function createTerms(tokens: QueryToken[], segments: Segment[]): QueryTerm[] {
    const hasModel = segments.some((segment) => getMeaning(segment)?.type === 'model');
    return segments.flatMap((segment) => {
        const { start, end, phrases, isCorrection } = segment;
        const termTokens = tokens.slice(start, end);
        const meaning = getMeaning(segment);
        if (!meaning) return termTokens.map((token) => createWordTerm(token, start, hasModel));
        const { type, label } = meaning;
        if (type === 'filler') return [];
        const ids = type === 'part' ? [...new Set(phrases.map((phrase) => phrase.meaning.id))] : [meaning.id];
        return { type, label, ids, start, end, tokens: termTokens, isInferred: isCorrection };
    });
}

/** Keeps the bike from a complaint, and puts a part that the buyer named ahead of the symptom's own. */
function createSymptomTerms(tokens: Token[], terms: QueryTerm[], symptom: SymptomMatch): QueryTerm[] {
    const otherTerms = terms.filter((term) => !listIndexes(term).some((index) => symptom.keywordIndexes.has(index)));
    const bikeTerms = otherTerms.filter(
        ({ type, ids }) => ['model', 'year', 'engineSize'].includes(type) || ids[0] === 'front'
    );
    const namedKinds = otherTerms
        .filter((term) => term.type === 'part' && term.tokens.some(({ folded }) => folded.length > 3))
        .flatMap((term) => term.ids)
        .filter((kind) => [...symptom.kinds, ...POPULAR_KINDS].includes(kind));
    const symptomTerm: QueryTerm = {
        type: 'symptom',
        label: symptom.label,
        ids: [...new Set([...namedKinds, ...symptom.kinds])],
        start: 0,
        end: tokens.length,
        tokens: tokens.filter((token) => !bikeTerms.some((term) => term.tokens.includes(token))),
        isInferred: true
    };
    return [symptomTerm, ...bikeTerms];
}

/** Returns the tokens that may be misspelled: unknown words, then lone words that name no part or model. */
function listSuspectIndexes(segments: Segment[]): number[] {
    const unknownWords = segments.filter((segment) => !getMeaning(segment));
    const weakWords = segments.filter(
        ({ start, end, phrases }) => end - start === 1 && phrases.some(({ meaning }) => meaning.type === 'filler')
    );
    return [...unknownWords, ...weakWords].slice(0, MAX_SUSPECT_TOKENS).map((segment) => segment.start);
}

/** Reads a query as terms. Nothing is inferred from the tokens at `literalIndexes`. */
export function parseQuery(
    query: string,
    { vocabulary, symptoms }: QueryLexicon,
    literalIndexes: number[] = []
): ParsedQuery {
    const tokens = tokenizeQuery(query, vocabulary, symptoms).slice(0, MAX_QUERY_TOKENS);
    const matches = findPhraseMatches(tokens, vocabulary);
    const segments = segmentTokens(tokens.length, matches);
    const symptom = literalIndexes.length === 0 && findSymptom(tokens, segments, symptoms);
    if (symptom) {
        return {
            tokens,
            terms: createSymptomTerms(tokens, createTerms(tokens, segments), symptom).slice(0, MAX_QUERY_TERMS)
        };
    }

    const suspectIndexes = listSuspectIndexes(segments).filter((index) => !literalIndexes.includes(index));
    const corrections = findCorrections(tokens, suspectIndexes, vocabulary).filter(
        ({ phrase }) => phrase.meaning.type !== 'filler'
    );
    const terms = createTerms(tokens, segmentTokens(tokens.length, [...matches, ...corrections]));
    // Fillers, attributes and years only qualify something else; on their own they are plain words.
    const hasSubject = terms.some(({ type }) => !['attribute', 'year', 'engineSize'].includes(type));
    const subjectTerms = hasSubject
        ? terms
        : tokens.map((token, index): QueryTerm => ({ ...createWordTerm(token, index, false), type: 'word' }));
    return { tokens, terms: subjectTerms.slice(0, MAX_QUERY_TERMS) };
}

/** Reads a part's name as its smaller phrases: "lò xo chân chống" as a spring and a stand. */
export function decomposePhrase(tokens: Token[], vocabulary: Vocabulary): QueryTerm[] {
    const matches = findPhraseMatches(tokens, vocabulary).filter(
        ({ start, end, phrase }) => end - start < tokens.length && phrase.meaning.type === 'part'
    );
    return createTerms(tokens, segmentTokens(tokens.length, matches));
}
