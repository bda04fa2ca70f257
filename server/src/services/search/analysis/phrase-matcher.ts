import type { Phrase, PhraseIndex } from './phrase-index';
import { hasDigit, isTypedFormOf, joinFolded, type Token } from './tokenizer';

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
export const COSTS = {
    unaccentedText: 0.01,
    missingAccent: 0.3,
    wrongAccent: 0.7,
    otherSpacing: 0.25,
    interruption: 0.1,
    abbreviation: 0.7,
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

export function hasExtraMarks(typed: Token[], expected: Token[]): boolean {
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
            // A second token is always tried, because it may be the rest of a split word.
            if (end - start > 2 && !indexes.some((index) => index.continuesKey(key))) break;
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

/** Also finds phrases that `skippedWords` interrupt: "ốp tay lái" in "Ốp trước tay lái". */
export function findInterruptedMatches<Meaning>(
    tokens: Token[],
    indexes: PhraseIndex<Meaning>[],
    skippedWords: Token[]
): PhraseMatch<Meaning>[] {
    const matches = findPhraseMatches(tokens, indexes);
    const isSkipped = (token: Token) => skippedWords.some((word) => isTypedFormOf(token, word));
    const keptTokens = tokens.filter((token, index) => index === 0 || index === tokens.length - 1 || !isSkipped(token));
    if (keptTokens.length === tokens.length) return matches;

    const tokenIndexes = keptTokens.map((token) => tokens.indexOf(token));
    for (const match of findPhraseMatches(keptTokens, indexes)) {
        const start = tokenIndexes[match.start] ?? 0;
        const end = (tokenIndexes[match.end - 1] ?? 0) + 1;
        if (end - start > match.end - match.start)
            matches.push({ ...match, start, end, cost: match.cost + COSTS.interruption });
    }
    return matches;
}

/** Returns the phrases whose first word is cut to its initial, as in "G.XÓC" and "L/GIÓ". */
export function findAbbreviatedMatches<Meaning>(
    tokens: Token[],
    indexes: PhraseIndex<Meaning>[]
): PhraseMatch<Meaning>[] {
    return tokens.flatMap((initial, start) => {
        if (!/^[b-dg-np-tvx]$/.test(initial.folded)) return [];
        return indexes
            .flatMap((index) => index.findBySecondWord(tokens[start + 1]?.folded ?? ''))
            .filter(({ key, tokens: words }) => {
                const typed = tokens.slice(start, start + words.length);
                return (
                    key.startsWith(initial.folded) &&
                    joinFolded(typed.slice(1)) === joinFolded(words.slice(1)) &&
                    !hasExtraMarks(typed, words)
                );
            })
            .map((phrase) => ({
                start,
                end: start + phrase.tokens.length,
                phrase,
                cost: COSTS.abbreviation,
                isCorrection: false
            }));
    });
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
    index: PhraseIndex<Meaning>,
    { hasUnknownWord, endsWithSuspect }: { hasUnknownWord: boolean; endsWithSuspect: boolean }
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
    const completions =
        key.length >= MIN_PREFIX_LENGTH &&
        (hasUnknownWord || (endsWithSuspect && span.end === tokens.length && typed.length > 1))
            ? findCompletions(typed, index)
            : [];
    const editedPhrases = key.length >= MIN_EDITED_LENGTH && hasUnknownWord ? index.findByOneEdit(typed) : [];
    return [
        ...createMatches(regionalPhrases, typed.length > 1 ? COSTS.regionalPhrase : COSTS.regionalWord),
        ...createMatches(typed.length === 1 ? (index.findByKey(key) ?? []) : [], COSTS.regionalWord),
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
    { suspectIndexes, unknownIndexes }: { suspectIndexes: number[]; unknownIndexes: number[] },
    indexes: PhraseIndex<Meaning>[]
): PhraseMatch<Meaning>[] {
    const spans = tokens.flatMap((_, start) =>
        tokens.slice(start, start + MAX_CORRECTED_TOKENS).map((_token, offset) => ({ start, end: start + offset + 1 }))
    );
    const coversAny = ({ start, end }: Span, tokenIndexes: number[]) =>
        tokenIndexes.some((index) => start <= index && index < end);
    return spans
        .filter((span) => coversAny(span, suspectIndexes))
        .flatMap((span) => {
            const suspicion = {
                hasUnknownWord: coversAny(span, unknownIndexes),
                endsWithSuspect: suspectIndexes.includes(span.end - 1)
            };
            return indexes.flatMap((index) => findSpanCorrections(tokens, span, index, suspicion));
        });
}
