import type { Phrase, PhraseIndex } from './phrase-index';
import { hasDigit, joinFolded, type Token } from './tokenizer';

/** The tokens from `start` up to, but not including, `end`. */
export interface Span {
    start: number;
    end: number;
}

export interface PhraseMatch<Meaning> extends Span {
    phrase: Phrase<Meaning>;
    /** How far the text is from the phrase. A token that matches exactly is worth 1. */
    cost: number;
    isCorrection: boolean;
}

const MAX_PHRASE_TOKENS = 8;
const MAX_CORRECTED_TOKENS = 5;
const MIN_EDITED_LENGTH = 4;
const MIN_PREFIX_LENGTH = 3;
const COSTS = {
    unaccentedText: 0.01,
    missingAccent: 0.3,
    wrongAccent: 0.7,
    otherSpacing: 0.25,
    regionalPhrase: 0.15,
    regionalWord: 0.5,
    finalPrefix: 0.55,
    oneEdit: 0.8,
    innerPrefix: 0.9
};

export function containsSpan(outer: Span, inner: Span): boolean {
    return outer.start <= inner.start && inner.end <= outer.end;
}

export function listIndexes({ start, end }: Span): number[] {
    return Array.from({ length: end - start }, (_, offset) => start + offset);
}

function mergeMarks(tokens: Token[]): number {
    return tokens.reduce((marks, token) => marks | token.marks, 0);
}

function hasExtraMarks(typed: Token[], expected: Token[]): boolean {
    return (mergeMarks(typed) & ~mergeMarks(expected)) !== 0;
}

/** Returns the cost of reading `typed` as `expected`, which has the same letters; Infinity when it is another word. */
function getAccentCost(typed: Token[], expected: Token[], isTextAccented: boolean): number {
    if (typed.length !== expected.length) {
        const isRespelledLoanword = mergeMarks(expected) === 0 && joinFolded(typed).length > MIN_EDITED_LENGTH;
        return hasExtraMarks(typed, expected) && !isRespelledLoanword ? Infinity : COSTS.otherSpacing;
    }
    let cost = 0;
    for (const [index, { folded, marks }] of typed.entries()) {
        const expectedToken = expected[index];
        if (folded !== expectedToken?.folded) return Infinity;
        if (marks & ~expectedToken.marks) cost += typed.length > 1 ? COSTS.wrongAccent : Infinity;
        else if (marks !== expectedToken.marks) cost += isTextAccented ? COSTS.missingAccent : COSTS.unaccentedText;
    }
    return cost;
}

/** Returns every phrase that `tokens` spell, overlapping ones included. */
export function findPhraseMatches<Meaning>(tokens: Token[], indexes: PhraseIndex<Meaning>[]): PhraseMatch<Meaning>[] {
    const isTextAccented = mergeMarks(tokens) !== 0;
    const matches: PhraseMatch<Meaning>[] = [];
    for (let start = 0; start < tokens.length; start++) {
        let key = '';
        for (let end = start + 1; end <= Math.min(tokens.length, start + MAX_PHRASE_TOKENS); end++) {
            key += tokens[end - 1]?.folded;
            for (const index of indexes) {
                index.findByKey(key)?.forEach((phrase) => {
                    const cost = getAccentCost(tokens.slice(start, end), phrase.tokens, isTextAccented);
                    if (cost < 1) matches.push({ start, end, phrase, cost, isCorrection: false });
                });
            }
        }
    }
    return matches;
}

/** Returns the phrases that begin with `typed`, whose last word may be incomplete. */
export function findCompletions<Meaning>(typed: Token[], index: PhraseIndex<Meaning>): Phrase<Meaning>[] {
    const completeTokens = typed.slice(0, -1);
    return index
        .findByPrefix(typed)
        .filter(({ tokens }) => completeTokens.every((token, offset) => token.folded === tokens[offset]?.folded))
        .filter(({ tokens }) =>
            typed.every((token, offset) => !hasExtraMarks([token], tokens.slice(offset, offset + 1)))
        );
}

function findSpanCorrections<Meaning>(
    tokens: Token[],
    span: Span,
    index: PhraseIndex<Meaning>
): PhraseMatch<Meaning>[] {
    const typed = tokens.slice(span.start, span.end);
    const key = joinFolded(typed);
    if (hasDigit(key)) return [];
    const createMatches = (phrases: Phrase<Meaning>[], cost: number) =>
        phrases.map((phrase) => {
            // Among equally close phrases, prefer one that has the typed accents and as many words.
            const mismatchCount =
                Number(hasExtraMarks(typed, phrase.tokens)) + Number(phrase.tokens.length < typed.length);
            return { ...span, phrase, cost: cost + mismatchCount * 0.05, isCorrection: true };
        });

    const regionalPhrases = index
        .findBySound(typed)
        .filter((phrase) => phrase.key !== key && !hasExtraMarks(typed, phrase.tokens));
    const completions = key.length < MIN_PREFIX_LENGTH ? [] : findCompletions(typed, index);
    const editedPhrases = key.length < MIN_EDITED_LENGTH ? [] : index.findByOneEdit(typed);
    return [
        ...createMatches(regionalPhrases, typed.length > 1 ? COSTS.regionalPhrase : COSTS.regionalWord),
        ...createMatches(typed.length === 1 ? (index.findByKey(key) ?? []) : [], COSTS.oneEdit),
        ...createMatches(completions.slice(0, 1), span.end === tokens.length ? COSTS.finalPrefix : COSTS.innerPrefix),
        // An edit that deletes a whole one-letter word is no correction.
        ...createMatches(
            editedPhrases.filter(
                (phrase) => phrase.tokens.length >= typed.length || typed.every(({ folded }) => folded.length > 1)
            ),
            COSTS.oneEdit
        )
    ];
}

/** Returns the phrases that the text around the tokens at `suspectIndexes` may be a misspelled or half-typed form of. */
export function findCorrections<Meaning>(
    tokens: Token[],
    suspectIndexes: number[],
    indexes: PhraseIndex<Meaning>[]
): PhraseMatch<Meaning>[] {
    const spans = tokens.flatMap((_, start) =>
        tokens.slice(start, start + MAX_CORRECTED_TOKENS).map((_token, offset) => ({ start, end: start + offset + 1 }))
    );
    return spans
        .filter(({ start, end }) => suspectIndexes.some((index) => start <= index && index < end))
        .flatMap((span) => indexes.flatMap((index) => findSpanCorrections(tokens, span, index)));
}
