import { isSyllable } from './input-methods';
import { COSTS, findCorrections, hasExtraMarks, type PhraseMatch } from './phrase-matcher';
import { getMeaning, segmentTokens, type Segment } from './segmenter';
import type { Token } from './tokenizer';
import type { Meaning, Vocabulary } from './vocabulary';

interface SegmentedText {
    tokens: Token[];
    matches: PhraseMatch<Meaning>[];
    segments: Segment[];
}

const MAX_SUSPECT_TOKENS = 6;

/** Returns the well-formed Vietnamese words that the vocabulary lacks. */
function listUnknownSyllables(tokens: Token[], segments: Segment[]): Token[] {
    return segments
        .flatMap((segment) => (getMeaning(segment) ? [] : tokens.slice(segment.start, segment.end)))
        .filter((token) => isSyllable(token.folded));
}

/** Returns the indexes of tokens that match their phrase only with another accent: "bùng" read as "bụng" may be "bùn". */
function listWrongAccentIndexes(tokens: Token[], segments: Segment[]): number[] {
    return segments.flatMap(({ start, end, phrases: [phrase] }) => {
        if (phrase?.tokens.length !== end - start) return [];
        return phrase.tokens.flatMap((expected, offset) => {
            const index = start + offset;
            return hasExtraMarks(tokens.slice(index, index + 1), [expected]) ? index : [];
        });
    });
}

/** Segments the text again with its misspelled and half-typed words corrected, except those at `literalIndexes`. */
export function correctSegments(
    { tokens, matches, segments }: SegmentedText,
    vocabulary: Vocabulary,
    literalIndexes: number[]
): Segment[] {
    const unknownIndexes = segments.filter((segment) => !getMeaning(segment)).map((segment) => segment.start);
    // A misspelling can be another known word: "dó" for "gió".
    const weakIndexes = segments
        .filter(
            ({ start, end, phrases }) =>
                end - start === 1 && phrases.some(({ meaning }) => ['filler', 'attribute'].includes(meaning.type))
        )
        .map((segment) => segment.start);
    const suspectIndexes = [...unknownIndexes, ...weakIndexes, ...listWrongAccentIndexes(tokens, segments)]
        .filter((index) => !literalIndexes.includes(index))
        .slice(0, MAX_SUSPECT_TOKENS);
    if (suspectIndexes.length === 0) return segments;

    const hasMalformedWord = ({ start, end }: PhraseMatch<Meaning>) =>
        tokens.slice(start, end).some((token) => !isSyllable(token.folded));
    const hasPart = segments.some((segment) => getMeaning(segment)?.type === 'part');
    // Well-formed words are edited only into a phrase with the typed accents, and a lone one only when no part is named.
    const isPlausibleSlip = ({ start, end, phrase }: PhraseMatch<Meaning>) =>
        (!hasPart || end - start > 1) && !hasExtraMarks(tokens.slice(start, end), phrase.tokens);
    const corrections = findCorrections(tokens, { suspectIndexes, unknownIndexes }, vocabulary)
        .filter(({ phrase }) => phrase.meaning.type !== 'filler')
        .filter(
            (match) =>
                match.phrase.meaning.type !== 'attribute' || match.phrase.tokens.length === match.end - match.start
        )
        .filter((match) => match.cost < COSTS.oneEdit || hasMalformedWord(match) || isPlausibleSlip(match));
    const correctedSegments = segmentTokens(tokens.length, [...matches, ...corrections]);
    if (listUnknownSyllables(tokens, correctedSegments).length === 0) return correctedSegments;

    // The text has everyday words that no correction explains, so its other well-formed words are likely meant too.
    const safeCorrections = corrections.filter(
        (match) => match.cost <= COSTS.regionalPhrase || hasMalformedWord(match)
    );
    return segmentTokens(tokens.length, [...matches, ...safeCorrections]);
}
