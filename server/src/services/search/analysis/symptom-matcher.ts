import { COMPLAINT_INFIXES, SYMPTOMS, TROUBLE, type SymptomDefinition } from '../lexicon';
import { PhraseIndex } from './phrase-index';
import { containsSpan, findInterruptedMatches, listIndexes, type PhraseMatch } from './phrase-matcher';
import { getMeaning, type Segment } from './segmenter';
import { joinText, tokenize, type Token } from './tokenizer';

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
const INFIX_TOKENS = tokenize(COMPLAINT_INFIXES);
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
    if (type === 'filler')
        return segment.phrases.some(({ tokens }) => joinText(tokens) === joinText(match.phrase.tokens));

    // The last group is the complaint, which cannot be inside a name. The groups before it are its subject.
    const { symptom, groupIndex } = match.phrase.meaning;
    if (groupIndex < symptom[1].length - 1) return type === 'part' || type === 'attribute';
    return type === 'part' && segment.end - segment.start === 1;
}

/** Returns the symptom whose keywords cover the most tokens. `assumesTrouble` stands in for a word such as "bị". */
export function findSymptom(tokens: Token[], segments: Segment[], indexes: SymptomIndex[], { assumesTrouble = false } = {}): SymptomMatch | undefined {
    const matchesBySymptom = new Map<SymptomDefinition, PhraseMatch<Keyword>[]>();
    for (const match of findInterruptedMatches(tokens, indexes, INFIX_TOKENS)) {
        const { symptom } = match.phrase.meaning;
        if (isKeyword(match, segments))
            matchesBySymptom.set(symptom, [...(matchesBySymptom.get(symptom) ?? []), match]);
    }

    let bestMatch: SymptomMatch | undefined;
    for (const [[label, keywordGroups, kinds], matches] of matchesBySymptom) {
        const groupCount = keywordGroups.length - Number(assumesTrouble && keywordGroups.includes(TROUBLE));
 if (new Set(matches.map((match) => match.phrase.meaning.groupIndex)).size < groupCount) continue;
        const keywordIndexes = new Set(matches.flatMap(listIndexes));
        if (keywordIndexes.size < groupCount) continue;
        if (keywordIndexes.size > (bestMatch?.keywordIndexes.size ?? 0)) bestMatch = { label, kinds, keywordIndexes };
    }
    return bestMatch;
}
