import { getNameKey } from '@kho-zin/contract';
import type { Context } from '../../context';
import { getCachedValue, invalidateCache } from '../../events';
import { VEHICLES_CACHE } from '../vehicles';
import {
    findPhraseMatches,
    getBuiltInPhrases,
    getBuiltInSymptoms,
    getKindLabel,
    getMeaning,
    indexSymptoms,
    joinFolded,
    joinText,
    PhraseIndex,
    segmentTokens,
    tokenize,
    type Meaning,
    type QueryLexicon,
    type Vocabulary
} from './analysis';
import { MODELS, type SymptomDefinition } from './lexicon';
import {
    findAllSearchTerms,
    findBrandNames,
    findModelCodeRows,
    findModelLineNames,
    type ModelCodeRow,
    type SearchTermRow
} from './lexicon.repository';

interface SearchModel {
    label: string;
    family?: string;
    /** The catalog's lines for this model, however they are spelled: "AB", "Air Blade 125". */
    lineIds: number[];
}

/** The built-in lexicon, joined with the admins' terms and the catalog's brands and model lines. */
export interface SearchLexicon extends QueryLexicon {
    models: Map<string, SearchModel>;
    modelCodes: ModelCodeRow[];
    /** Lines that name no model, such as "Xe số" or "Dùng chung". */
    universalLineIds: number[];
}

const LEXICON_CACHE = `${VEHICLES_CACHE}/search-lexicon`;

function addName(index: PhraseIndex<Meaning>, name: string, meaning: Meaning): void {
    index.addPhrase(
        tokenize(name).map((token) => token.text),
        meaning
    );
}

/** Adds a brand or a model line, unless its name is a number or already has a meaning. */
function addCatalogName(index: PhraseIndex<Meaning>, type: 'brand' | 'model', name: string): void {
    const key = joinFolded(tokenize(name));
    if (key.length > 1 && /\D/.test(key) && !getBuiltInPhrases().findByKey(key)) {
        addName(index, name, { type, id: getNameKey(name), label: name });
    }
}

function indexTerms(terms: SearchTermRow[], models?: Map<string, SearchModel>): PhraseIndex<Meaning> {
    const index = new PhraseIndex<Meaning>();
    for (const { phrase, type, targets } of terms) {
        const [id = ''] = targets;
        if (type === 'part') addName(index, phrase, { type, id, label: getKindLabel(id) });
        if (type === 'model') addName(index, phrase, { type, id, label: models?.get(id)?.label ?? phrase });
    }
    return index;
}

/** Returns the ids of the models that a catalog line stands for. A line that the lexicon lacks is its own model. */
function listLineModelIds(lineName: string): string[] {
    const tokens = tokenize(lineName);
    const meanings = segmentTokens(tokens.length, findPhraseMatches(tokens, [getBuiltInPhrases()])).map(getMeaning);
    const modelIds = meanings.flatMap((meaning) => (meaning?.type === 'model' ? meaning.id : []));
    const isUniversal = meanings.every((meaning) => meaning?.type === 'filler' || meaning?.type === 'attribute');
    return modelIds.length > 0 || isUniversal ? modelIds : [getNameKey(lineName)];
}

async function loadVehicles({ db }: Context): Promise<Omit<SearchLexicon, keyof QueryLexicon>> {
    const models = new Map<string, SearchModel>(
        MODELS.map(([label, , family]) => [
            getNameKey(label),
            { label, family: family && getNameKey(family), lineIds: [] }
        ])
    );
    const universalLineIds: number[] = [];
    for (const line of await findModelLineNames(db)) {
        const modelIds = listLineModelIds(line.name);
        if (modelIds.length === 0) universalLineIds.push(line.id);
        for (const modelId of modelIds) {
            const model = models.get(modelId) ?? { label: line.name, lineIds: [] };
            models.set(modelId, { ...model, lineIds: [...model.lineIds, line.id] });
        }
    }
    return { models, universalLineIds, modelCodes: await findModelCodeRows(db) };
}

async function loadLexicon(context: Context): Promise<SearchLexicon> {
    const vehicles = await loadVehicles(context);
    const terms = await findAllSearchTerms(context.db);
    const phrases = indexTerms(terms, vehicles.models);
    for (const { label } of vehicles.models.values()) addCatalogName(phrases, 'model', label);
    for (const { name } of await findBrandNames(context.db)) addCatalogName(phrases, 'brand', name);
    const addedSymptoms = terms
        .filter((term) => term.type === 'symptom')
        .map(({ phrase, targets }): SymptomDefinition => [phrase, [joinText(tokenize(phrase))], targets]);
    return {
        ...vehicles,
        vocabulary: [phrases, getBuiltInPhrases()],
        symptoms: [indexSymptoms(addedSymptoms), getBuiltInSymptoms()]
    };
}

export function getSearchLexicon(context: Context): Promise<SearchLexicon> {
    return getCachedValue(context, LEXICON_CACHE, () => loadLexicon(context));
}

/** Call after a brand is created. A change of model lines or codes invalidates the lexicon by itself. */
export function invalidateSearchLexicon(context: Context): void {
    invalidateCache(context, LEXICON_CACHE);
}

/** Listings are analyzed without the catalog's brands and lines, so that a new one needs no reindexing. */
export async function loadListingVocabulary({ db }: Context): Promise<Vocabulary> {
    return [indexTerms(await findAllSearchTerms(db)), getBuiltInPhrases()];
}
