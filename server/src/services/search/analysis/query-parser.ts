import type { SearchChip } from '@kho-zin/contract';
import { isHardwareKind, isPopularKind } from '../lexicon';
import { correctSegments } from './corrections';
import { isSyllable } from './input-methods';
import { findPhraseMatches, listIndexes, type Span } from './phrase-matcher';
import { tokenizeQuery, type QueryToken } from './query-tokenizer';
import { getMeaning, isPosition, segmentTokens, type Segment } from './segmenter';
import { findSimilarSymptom, findSymptom, type SymptomIndex, type SymptomMatch } from './symptom-matcher';
import { isSize, parseEngineSize, parseYear, type Token } from './tokenizer';
import { findVocabularyMatches, type Meaning, type Vocabulary } from './vocabulary';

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
    /** The reading is too unlikely to be searched with terms left out. */
    needsEveryTerm?: boolean;
}

export interface QueryLexicon {
    vocabulary: Vocabulary;
    symptoms: SymptomIndex[];
}

const MAX_QUERY_TOKENS = 40;
const MAX_QUERY_TERMS = 12;
const MAX_SYMPTOM_KINDS = 7;
const MIN_COMPLAINT_WORDS = 2;

export function isQualifier({ type }: QueryTerm): boolean {
    return type === 'attribute' || type === 'year' || type === 'engineSize';
}

function createWordTerm(token: QueryToken, start: number, hasModel: boolean): QueryTerm {
    const term = { start, end: start + 1, tokens: [token], ids: [], label: token.text, isInferred: false };
    const year = parseYear(token);
    const engineSize = hasModel || token.folded.endsWith('cc') ? parseEngineSize(token) : undefined;
    if (token.isPartNumber) return { ...term, type: 'partNumber', label: token.text.toUpperCase() };
    if (year) return { ...term, type: 'year', ids: [String(year)] };
    if (engineSize) return { ...term, type: 'engineSize', ids: [String(engineSize)], label: `${engineSize}cc` };
    return { ...term, type: isSize(token) ? 'size' : 'word' };
}

/** Splits the last token of a part's term into a term for `position`. */
function splitPosition(term: QueryTerm, { id, label }: Meaning): QueryTerm[] {
    const lastIndex = term.end - 1;
    return [
        { ...term, end: lastIndex, tokens: term.tokens.slice(0, -1) },
        { ...term, type: 'attribute', label, ids: [id], start: lastIndex, tokens: term.tokens.slice(-1) }
    ];
}

function createTerms(tokens: QueryToken[], segments: Segment[]): QueryTerm[] {
    const hasModel = segments.some((segment) => getMeaning(segment)?.type === 'model');
    return segments.flatMap((segment) => {
        const { start, end, phrases, isCorrection, position } = segment;
        const termTokens = tokens.slice(start, end);
        const meaning = getMeaning(segment);
        if (!meaning) return termTokens.map((token) => createWordTerm(token, start, hasModel));
        const { type, label } = meaning;
        if (type === 'filler') return [];
        const ids = type === 'part' ? [...new Set(phrases.map((phrase) => phrase.meaning.id))] : [meaning.id];
        // Without its accent, the nickname "quây" is the everyday word "quay".
        const isInexactNickname =
            type === 'model' && termTokens.length === 1 && termTokens[0]?.marks !== phrases[0]?.tokens[0]?.marks;
        const term = {
            type,
            label,
            ids,
            start,
            end,
            tokens: termTokens,
            isInferred: isCorrection || isInexactNickname
        };
        return position ? splitPosition(term, position) : term;
    });
}

function describesBike({ type, ids, start, tokens, isInferred }: QueryTerm, { keywordIndexes }: SymptomMatch): boolean {
    // In a complaint, a lone syllable that only resembles a model's nickname is an everyday word.
    if (type === 'model') return !isInferred || tokens.length > 1 || !isSyllable(tokens[0]?.folded ?? '');
    if (ids.some(isPosition)) return keywordIndexes.has(start - 1) || keywordIndexes.has(start);
    return type === 'year' || type === 'engineSize';
}

/** Keeps the bike from a complaint, and puts a part that the buyer named ahead of the symptom's own. */
function createSymptomTerms(tokens: Token[], terms: QueryTerm[], symptom: SymptomMatch): QueryTerm[] {
    const bikeTerms = terms.filter((term) => describesBike(term, symptom));
    const partTerms = terms.filter(
        ({ type, ids, isInferred }) => type === 'part' && !isInferred && !ids.some(isHardwareKind)
    );
    const subjectTerms = partTerms.filter((term) =>
        listIndexes(term).every((index) => symptom.keywordIndexes.has(index))
    );
    // In a sentence, a lone syllable is more often an everyday word than a part.
    const namedTerms = partTerms.filter(
        (term) => !subjectTerms.includes(term) && (term.tokens.length > 1 || term.ids.some(isPopularKind))
    );
    const kinds = [
        ...namedTerms.flatMap((term) => term.ids),
        ...symptom.kinds,
        ...subjectTerms.flatMap((term) => (term.tokens.length > 1 ? term.ids : []))
    ];
    const symptomTerm: QueryTerm = {
        type: 'symptom',
        label: symptom.label,
        ids: [...new Set(kinds)].slice(0, MAX_SYMPTOM_KINDS),
        start: 0,
        end: tokens.length,
        tokens: tokens.filter((token) => !bikeTerms.some((term) => term.tokens.includes(token))),
        isInferred: true
    };
    return [symptomTerm, ...bikeTerms].slice(0, MAX_QUERY_TERMS);
}

/** Reads a query as terms. Nothing is inferred from the tokens at `literalIndexes`. */
export function parseQuery(
    query: string,
    { vocabulary, symptoms }: QueryLexicon,
    literalIndexes: number[] = []
): ParsedQuery {
    const tokens = tokenizeQuery(query, vocabulary, symptoms).slice(0, MAX_QUERY_TOKENS);
    const matches = findVocabularyMatches(tokens, vocabulary);
    const segments = segmentTokens(tokens.length, matches);
    const terms = createTerms(tokens, correctSegments({ tokens, matches, segments }, vocabulary, literalIndexes));
    const symptom = literalIndexes.length === 0 && findSymptom(tokens, segments, symptoms);
    if (symptom) return { tokens, terms: createSymptomTerms(tokens, terms, symptom) };

    // Fillers, attributes and years only qualify something else; on their own they are plain words.
    const hasSubject = !terms.every(isQualifier);
    const subjectTerms = hasSubject
        ? terms
        : tokens.map((token, index): QueryTerm => ({ ...createWordTerm(token, index, false), type: 'word' }));
    return { tokens, terms: subjectTerms.slice(0, MAX_QUERY_TERMS) };
}

/** Reads a sentence that has no symptom's keywords as the symptom that it most resembles. */
export function parseVagueComplaint({ tokens, terms }: ParsedQuery): ParsedQuery | undefined {
    const symptom =
        terms.filter(({ type }) => type === 'word').length >= MIN_COMPLAINT_WORDS && findSimilarSymptom(tokens);
    return symptom ? { tokens, terms: createSymptomTerms(tokens, terms, symptom) } : undefined;
}

/** Reads a part's name as its smaller phrases: "lò xo chân chống" as a spring and a stand. */
export function decomposePhrase(tokens: Token[], vocabulary: Vocabulary): QueryTerm[] {
    const matches = findPhraseMatches(tokens, vocabulary).filter(
        ({ start, end, phrase }) => end - start < tokens.length && phrase.meaning.type === 'part'
    );
    return createTerms(tokens, segmentTokens(tokens.length, matches));
}
