import { COMPLAINT_INFIXES, COMPLAINT_MARKERS, SYMPTOMS, TROUBLE, type SymptomDefinition } from '../lexicon';
import { PhraseIndex } from './phrase-index';
import { containsSpan, findInterruptedMatches, listIndexes, type PhraseMatch } from './phrase-matcher';
import { getMeaning, type Segment } from './segmenter';
import { isTypedFormOf, joinText, tokenize, type Token } from './tokenizer';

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
const MIN_SHARED_WORDS = 2;
// Two words that each occur in about one symptom in twelve.
const MIN_SIMILARITY = 5;
const LEADING_KIND_COUNT = 3;
const INFIX_TOKENS = tokenize(COMPLAINT_INFIXES);
const MARKER_TOKENS = tokenize(COMPLAINT_MARKERS);
let builtInSymptoms: SymptomIndex | undefined;
let symptomsByWord: SymptomIndex | undefined;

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

function indexSymptomWords(): SymptomIndex {
    const splitIntoWords = (keywords: string) =>
        tokenize(keywords)
            .map((token) => token.text)
            .join();
    return indexSymptoms(
        SYMPTOMS.map(([label, keywordGroups, kinds]) => [label, keywordGroups.map(splitIntoWords), kinds])
    );
}

/** Rejects words that belong to something else: "nhiệt" in "cảm biến nhiệt độ", or "bo" (bộ, not bó) in "bo phanh". */
function isKeyword(match: PhraseMatch<Keyword>, segments: Segment[]): boolean {
    if (match.cost > (match.end - match.start === 1 ? MAX_SINGLE_WORD_COST : MAX_PHRASE_COST)) return false;
    const segment = segments.find((candidate) => containsSpan(candidate, match));
    const type = getMeaning(segment)?.type;
    if (!segment || !type) return true;
    if (type === 'filler') {
        // "máy", typed with its accent, is the keyword and not a slip for the filler "mấy".
        const isAccented = match.phrase.tokens.some((token) => token.text !== token.folded);
        if (isAccented && match.cost === 0 && containsSpan(match, segment)) return true;
        return segment.phrases.some(({ tokens }) => joinText(tokens) === joinText(match.phrase.tokens));
    }

    // The last group is the complaint, which cannot be inside a name. The groups before it are its subject.
    const { symptom, groupIndex } = match.phrase.meaning;
    // "dây ga bị đứt" names its part, so it is not general trouble with the throttle.
    if (symptom[1].includes(TROUBLE) && type === 'part' && !containsSpan(match, segment)) return false;
    if (groupIndex < symptom[1].length - 1) return type === 'part' || type === 'attribute';
    return type === 'part' && segment.end - segment.start === 1;
}

/** Returns the symptoms that have a keyword of every group in the text. Those that cover more tokens come first. */
function findKeywordSymptoms(tokens: Token[], segments: Segment[], indexes: SymptomIndex[]): SymptomMatch[] {
    const matchesBySymptom = new Map<SymptomDefinition, PhraseMatch<Keyword>[]>();
    for (const match of findInterruptedMatches(tokens, indexes, INFIX_TOKENS)) {
        const { symptom } = match.phrase.meaning;
        if (isKeyword(match, segments))
            matchesBySymptom.set(symptom, [...(matchesBySymptom.get(symptom) ?? []), match]);
    }

    const symptoms: SymptomMatch[] = [];
    for (const [[label, keywordGroups, kinds], matches] of matchesBySymptom) {
        if (new Set(matches.map((match) => match.phrase.meaning.groupIndex)).size < keywordGroups.length) continue;
        const keywordIndexes = new Set(matches.flatMap(listIndexes));
        if (keywordIndexes.size >= keywordGroups.length) symptoms.push({ label, kinds, keywordIndexes });
    }
    return symptoms.sort((first, second) => second.keywordIndexes.size - first.keywordIndexes.size);
}

/** Returns the symptom that shares the most words with a complaint, in any order. A rarer word weighs more. */
export function findSimilarSymptom(tokens: Token[], ignoredIndexes = new Set<number>()): SymptomMatch | undefined {
    if (!tokens.some((token) => MARKER_TOKENS.some((marker) => isTypedFormOf(token, marker)))) return undefined;
    symptomsByWord ??= indexSymptomWords();
    const overlaps = new Map<SymptomDefinition, { similarity: number; keywordIndexes: Set<number> }>();
    const symptomsWithSubject = new Set<SymptomDefinition>();
    for (const [index, token] of tokens.entries()) {
        if (ignoredIndexes.has(index) || tokens.findIndex(({ text }) => text === token.text) < index) continue;
        const words = symptomsByWord
            .findByKey(token.folded)
            ?.filter((word) => word.tokens.every((form) => isTypedFormOf(token, form)));
        const symptoms = new Set(words?.map((word) => word.meaning.symptom));
        for (const { meaning } of words ?? []) if (meaning.groupIndex === 0) symptomsWithSubject.add(meaning.symptom);
        for (const symptom of symptoms) {
            const { similarity = 0, keywordIndexes = new Set<number>() } = overlaps.get(symptom) ?? {};
            overlaps.set(symptom, {
                similarity: similarity + Math.log(SYMPTOMS.length / symptoms.size),
                keywordIndexes: keywordIndexes.add(index)
            });
        }
    }

    const [closest] = [...overlaps]
        .filter(([symptom]) => symptomsWithSubject.has(symptom))
        .filter(
            ([, { similarity, keywordIndexes }]) =>
                similarity >= MIN_SIMILARITY && keywordIndexes.size >= MIN_SHARED_WORDS
        )
        .sort(([, first], [, second]) => second.similarity - first.similarity);
    if (!closest) return undefined;
    const [[label, , kinds], { keywordIndexes }] = closest;
    return { label, kinds, keywordIndexes };
}

/** Finds a symptom by its keywords. When the rest of the sentence resembles another, its likeliest parts are added. */
export function findSymptom(tokens: Token[], segments: Segment[], indexes: SymptomIndex[]): SymptomMatch | undefined {
    const [symptom, ...otherSymptoms] = findKeywordSymptoms(tokens, segments, indexes);
    if (!symptom) return undefined;
    const secondSymptom = otherSymptoms.find(
        ({ label, keywordIndexes }) =>
            label !== symptom.label && [...keywordIndexes].some((index) => !symptom.keywordIndexes.has(index))
    );
    const otherKinds = (secondSymptom ?? findSimilarSymptom(tokens, symptom.keywordIndexes))?.kinds.slice(0, 2) ?? [];
    return {
        label: symptom.label,
        kinds: symptom.kinds.toSpliced(LEADING_KIND_COUNT, 0, ...otherKinds),
        // The "nhớt" of a second complaint, "hao nhớt", is not a part that the buyer asks for.
        keywordIndexes: new Set([...symptom.keywordIndexes, ...(secondSymptom?.keywordIndexes ?? [])])
    };
}
