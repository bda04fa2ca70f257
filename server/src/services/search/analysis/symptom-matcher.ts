import { SYMPTOMS, type SymptomDefinition } from '../lexicon';
import { PhraseIndex } from './phrase-index';
import { containsSpan, findPhraseMatches, listIndexes, type PhraseMatch } from './phrase-matcher';
import { getMeaning, type Segment } from './segmenter';
import { joinText, type Token } from './tokenizer';

interface Keyword {
    symptom: SymptomDefinition;
    groupIndex: number;
}
export type SymptomIndex = PhraseIndex<Keyword>;

export interface SymptomMatch {
    label: string;
    kinds: string[];
    keywordIndexes: Set<number>;
}

const MAX_SINGLE_WORD_COST = 0.1;
const MAX_PHRASE_COST = 0.65;
let builtInSymptoms: SymptomIndex | undefined;

export function indexSymptoms(symptoms: SymptomDefinition[]): SymptomIndex {
    const index = new PhraseIndex<Keyword>();
    for (const symptom of symptoms) {
        symptom[1].forEach((keywords, groupIndex) => index.addPatterns(keywords, { symptom, groupIndex }));
    }
    return index;
}

export function getBuiltInSymptoms(): SymptomIndex {
    return (builtInSymptoms ??= indexSymptoms(SYMPTOMS));
}

/** Rejects words that belong to something else: "nhiệt" in "cảm biến nhiệt độ", or "bo" (bộ, not bó) in "bo phanh". */
function isKeyword(match: PhraseMatch<Keyword>, segments: Segment[]): boolean {
    const length = match.end - match.start;
    if (match.cost > (length === 1 ? MAX_SINGLE_WORD_COST : MAX_PHRASE_COST)) return false;
    const segment = segments.find((candidate) => containsSpan(candidate, match));
    const type = getMeaning(segment)?.type;
    if (!segment || !type) return true;
    if (segment.end - segment.start > length) return false;

    const { symptom, groupIndex } = match.phrase.meaning;
    if (type === 'filler')
        return segment.phrases.some(({ tokens }) => joinText(tokens) === joinText(match.phrase.tokens));
    // The last group is the complaint, which a part's or a model's name cannot be.
    return groupIndex < symptom[1].length - 1 || (length === 1 && type === 'part');
}

/** Returns the symptom whose keywords cover the most tokens. */
export function findSymptom(tokens: Token[], segments: Segment[], indexes: SymptomIndex[]): SymptomMatch | undefined {
    const matchesBySymptom = new Map<SymptomDefinition, PhraseMatch<Keyword>[]>();
    for (const match of findPhraseMatches(tokens, indexes)) {
        const { symptom } = match.phrase.meaning;
        if (isKeyword(match, segments))
            matchesBySymptom.set(symptom, [...(matchesBySymptom.get(symptom) ?? []), match]);
    }

    let bestMatch: SymptomMatch | undefined;
    for (const [[label, keywordGroups, kinds], matches] of matchesBySymptom) {
        if (new Set(matches.map((match) => match.phrase.meaning.groupIndex)).size < keywordGroups.length) continue;
        const keywordIndexes = new Set(matches.flatMap(listIndexes));
        if (keywordIndexes.size < keywordGroups.length) continue;
        if (keywordIndexes.size > (bestMatch?.keywordIndexes.size ?? 0)) bestMatch = { label, kinds, keywordIndexes };
    }
    return bestMatch;
}
