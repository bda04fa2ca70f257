import { isHardwareKind, isPopularKind } from '../lexicon';
import type { Phrase } from './phrase-index';
import type { PhraseMatch, Span } from './phrase-matcher';
import { joinText } from './tokenizer';
import type { Meaning } from './vocabulary';

export interface Segment extends Span {
    /** The equally good readings, likeliest first. Empty for an unknown word. */
    phrases: Phrase<Meaning>[];
    isCorrection: boolean;
    /** The attribute that the last word of a part's phrase also states: rear in "bánh sau". */
    position?: Meaning;
}

const FILLER_WEIGHT = 0.6;
const LONG_PHRASE_BONUS = 0.2;
const POPULAR_KIND_BONUS = 0.08;
const TRAILING_FILLER_PENALTY = 0.5;
const SCORE_TOLERANCE = 0.035;

export function getMeaning(segment: Segment | undefined): Meaning | undefined {
    return segment?.phrases[0]?.meaning;
}

export function isPosition(attributeId: string): boolean {
    return attributeId === 'front' || attributeId === 'rear';
}

function isPart(phrase: Phrase<Meaning>): boolean {
    return phrase.meaning.type === 'part';
}

function scoreMatch({ start, end, phrase: { meaning, tokens }, cost }: PhraseMatch<Meaning>): number {
    const weight = meaning.type === 'filler' ? FILLER_WEIGHT : 1;
    const score = (end - start) * weight + (end - start - 1) * LONG_PHRASE_BONUS - cost;
    if (meaning.type !== 'part') return score;
    // The "xe" of "yên xe" is worth little more than a filler, or it would win over "bọc yên" in "bọc yên xe".
    if (tokens.at(-1)?.text === 'xe' && end - start > 1) return score - TRAILING_FILLER_PENALTY;
    return isPopularKind(meaning.id) && end - start > 1 ? score + POPULAR_KIND_BONUS : score;
}

/** Finds the sequence of matches with the highest score. In a tie, the longer phrase comes first. */
function findBestSegments(tokenCount: number, matches: PhraseMatch<Meaning>[]): Segment[] {
    const bestScores = new Array<number>(tokenCount + 1).fill(0);
    const bestMatches = new Array<PhraseMatch<Meaning> | undefined>(tokenCount);
    for (let start = tokenCount - 1; start >= 0; start--) {
        let bestScore = bestScores[start + 1] ?? 0;
        for (const match of matches) {
            if (match.start !== start) continue;
            const score = scoreMatch(match) + (bestScores[match.end] ?? 0);
            const lengthOrder = Math.sign(match.end - (bestMatches[start]?.end ?? match.end));
            if (score + lengthOrder * SCORE_TOLERANCE <= bestScore) continue;
            bestScore = score;
            bestMatches[start] = match;
        }
        bestScores[start] = bestScore;
    }

    const segments: Segment[] = [];
    for (let start = 0; start < tokenCount;) {
        const { end = start + 1, cost = -1, isCorrection = false } = bestMatches[start] ?? {};
        const phrases = matches
            .filter((match) => match.start === start && match.end === end && match.cost < cost + SCORE_TOLERANCE)
            .sort((first, second) => first.cost - second.cost)
            .map((match) => match.phrase);
        segments.push({ start, end, phrases, isCorrection });
        start = end;
    }
    return segments;
}

/** "den" is a lamp on its own and black in "guong den"; "bo" is a brake lining on its own and a set in "bo guong". */
function resolveNonPartReadings(segments: Segment[]): void {
    const getPriority = (segment: Segment) => segment.phrases.find(isPart)?.priority ?? 0;
    const partSegments = segments.filter(({ phrases }) => phrases.some(isPart));
    const ambiguousSegments = partSegments.filter(({ phrases }) => !phrases.every(isPart));
    const [onlyPart] =
        ambiguousSegments.length === partSegments.length
            ? ambiguousSegments.sort((first, second) => getPriority(first) - getPriority(second))
            : [];
    if (onlyPart && onlyPart.end - onlyPart.start > 1)
        onlyPart.position = onlyPart.phrases.find(({ meaning }) => isPosition(meaning.id))?.meaning;
    for (const segment of ambiguousSegments) {
        segment.phrases = segment.phrases.filter((phrase) => isPart(phrase) === (segment === onlyPart));
    }
}

/** "vỏ" is a tyre on its own and a cover before another part. */
function resolveHardwareReadings(segments: Segment[]): void {
    for (const [index, segment] of segments.entries()) {
        if (segment.phrases.length < 2) continue;
        const nextMeaning = getMeaning(segments[index + 1]);
        const isBeforeOtherPart =
            nextMeaning?.type === 'part' && !segment.phrases.some(({ meaning }) => meaning === nextMeaning);
        const preferredPhrases = segment.phrases.filter(
            ({ meaning }) => isHardwareKind(meaning.id) === isBeforeOtherPart
        );
        const preferredTexts = preferredPhrases.map((phrase) => joinText(phrase.tokens));
        segment.phrases = [
            ...preferredPhrases,
            ...segment.phrases.filter((phrase) => !preferredTexts.includes(joinText(phrase.tokens)))
        ];
    }
}

/** Splits a query or a listing's name into known phrases and unknown words. */
export function segmentTokens(tokenCount: number, matches: PhraseMatch<Meaning>[]): Segment[] {
    const segments = findBestSegments(tokenCount, matches);
    resolveNonPartReadings(segments);
    resolveHardwareReadings(segments);
    return segments;
}
