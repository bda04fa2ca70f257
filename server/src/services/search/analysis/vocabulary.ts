import { getNameKey } from '@kho-zin/contract';
import {
    ATTRIBUTES,
    FILLERS,
    KINDS,
    MAKERS,
    MODELS,
    NAME_INFIXES,
    PART_BRANDS,
    POPULAR_KINDS,
    type KindDefinitions,
    type KindId
} from '../lexicon';
import { PhraseIndex } from './phrase-index';
import { findAbbreviatedMatches, findInterruptedMatches, type PhraseMatch } from './phrase-matcher';
import { joinText, tokenize, type Token } from './tokenizer';

export interface Meaning {
    type: 'part' | 'model' | 'brand' | 'attribute' | 'filler';
    id: string;
    label: string;
}

/** The phrases from the database, then the built-in ones. */
export type Vocabulary = PhraseIndex<Meaning>[];

const KIND_DEFINITIONS: KindDefinitions = KINDS;
const INFIX_TOKENS = tokenize(NAME_INFIXES);
let builtInPhrases: PhraseIndex<Meaning> | undefined;

export function getKindLabel(kind: string): string {
    return KIND_DEFINITIONS[kind]?.[0] ?? kind;
}

export function getRelatedKinds(kind: string): string[] {
    return KIND_DEFINITIONS[kind]?.[2] ?? [];
}

function indexBuiltInPhrases(): PhraseIndex<Meaning> {
    const index = new PhraseIndex<Meaning>();
    const addNames = (meaning: Meaning, names = '') =>
        index.addPatterns(`${joinText(tokenize(meaning.label))}, ${names}`, meaning);
    const addKind = (id: KindId) => addNames({ type: 'part', id, label: KINDS[id][0] }, KINDS[id][1]);

    POPULAR_KINDS.forEach(addKind);
    for (const [label, nicknames] of MODELS) addNames({ type: 'model', id: getNameKey(label), label }, nicknames);
    for (const [id, [label, names]] of Object.entries(ATTRIBUTES)) addNames({ type: 'attribute', id, label }, names);
    (Object.keys(KINDS) as KindId[]).filter((id) => !POPULAR_KINDS.includes(id)).forEach(addKind);
    for (const [label, nicknames] of MAKERS) addNames({ type: 'brand', id: getNameKey(label), label }, nicknames);
    for (const label of PART_BRANDS) addNames({ type: 'brand', id: getNameKey(label), label });
    index.addPatterns(FILLERS, { type: 'filler', id: '', label: '' });
    return index;
}

/** Built on first use, so that commands which never search start quickly. */
export function getBuiltInPhrases(): PhraseIndex<Meaning> {
    return (builtInPhrases ??= indexBuiltInPhrases());
}

export function findVocabularyMatches(tokens: Token[], vocabulary: Vocabulary): PhraseMatch<Meaning>[] {
    return [...findInterruptedMatches(tokens, vocabulary, INFIX_TOKENS), ...findAbbreviatedMatches(tokens, vocabulary)];
}
