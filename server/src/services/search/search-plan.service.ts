import { getNameKey, type ProductSearchCriteria, type Tier } from '@kho-zin/contract';
import type { Context } from '../../context';
import { findModelLineId } from '../vehicles';
import { FLAGS, hasDigit, isQualifier, LEXEMES, type ParsedQuery, type QueryTerm } from './analysis';
import { isHardwareKind } from './lexicon';
import { getSearchLexicon, type SearchLexicon } from './lexicon.service';
import { listQueryReadings } from './query-reading.service';
import { buildStages, type StageInput } from './ranking-stages';
import { findMatches, hasMatch, type Match, type SearchPlan } from './retrieval.service';
import { matchBrand } from './term-conditions';
import { matchAll, matchAny, matchNone, NOTHING } from './tsquery';

/** A search with its first results. `terms` are those of `reading` that were searched for. */
export interface ResolvedSearch extends StageInput {
    reading: ParsedQuery;
    plan: SearchPlan;
    matches: Match[];
}

interface SearchScope extends Pick<SearchPlan, 'storeId' | 'inStock'> {
    filter: string;
}

// When nothing matches every term, terms are kept in this order for as long as something matches.
const TERM_PRIORITY: QueryTerm['type'][] = [
    'partNumber',
    'symptom',
    'part',
    'model',
    'size',
    'brand',
    'attribute',
    'year',
    'engineSize',
    'word'
];

async function matchModelLine(context: Context, name: string, { models }: SearchLexicon): Promise<string> {
    const lineId = await findModelLineId(context, name);
    const modelIds = [...models].filter(([id, { lineIds }]) =>
        lineId ? lineIds.includes(lineId) : id === getNameKey(name)
    );
    const isNamedOnly = matchAll(FLAGS.noFittedLine, matchAny(...modelIds.map(([id]) => LEXEMES.namedModel(id))));
    return matchAny(lineId ? LEXEMES.fittedLine(lineId) : NOTHING, isNamedOnly);
}

function findModelCode(code: string | undefined, { modelCodes }: SearchLexicon) {
    return code ? modelCodes.find((modelCode) => modelCode.code === code.toUpperCase()) : undefined;
}

/** A listing that names only the model line fits every code of that line. */
function matchModelCode(code: string, lexicon: SearchLexicon): string {
    const modelCode = findModelCode(code, lexicon);
    if (!modelCode) return NOTHING;
    const fitsWholeLine = matchAll(LEXEMES.fittedLine(modelCode.modelLineId), matchNone(FLAGS.hasFittedCode));
    return matchAny(LEXEMES.fittedCode(getNameKey(code)), fitsWholeLine);
}

async function buildScope(
    context: Context,
    criteria: ProductSearchCriteria,
    lexicon: SearchLexicon
): Promise<SearchScope> {
    const { brand, modelLine, modelCode, storeId, inStock } = criteria;
    const conditions: string[] = [];
    if (brand) conditions.push(matchBrand(brand));
    if (modelLine) conditions.push(await matchModelLine(context, modelLine, lexicon));
    if (modelCode) conditions.push(matchModelCode(modelCode, lexicon));
    if (storeId) conditions.push(LEXEMES.store(storeId));
    return { filter: matchAll(...conditions), storeId, inStock };
}

function buildPlan(input: StageInput, { filter, storeId, inStock }: SearchScope, tier?: Tier): SearchPlan {
    return { stages: buildStages(input, filter), pinnedIds: [], storeId, inStock, tier };
}

/** Returns the best listing of each part that a symptom points to, so that the first results cover its likely causes. */
async function findSymptomLeads(context: Context, input: StageInput, scope: SearchScope): Promise<number[]> {
    const symptom = input.terms.find((term) => term.type === 'symptom');
    const leadIds = new Set<number>();
    for (const kind of symptom?.ids ?? []) {
        const terms = input.terms.map((term) => (term === symptom ? { ...term, ids: [kind] } : term));
        const [lead] = await findMatches(context, buildPlan({ ...input, terms }, scope), 1);
        if (lead) leadIds.add(lead.productId);
    }
    return [...leadIds];
}

/** Returns as many of the terms as match together, or undefined when what is left would answer another question. */
async function dropUnmatchedTerms(
    context: Context,
    input: StageInput,
    scope: SearchScope
): Promise<QueryTerm[] | undefined> {
    // In "ốc bơm nước" the pump says more than the bolt.
    const getPriority = ({ type, ids }: QueryTerm) =>
        TERM_PRIORITY.indexOf(type === 'part' && ids.every(isHardwareKind) ? 'size' : type);
    let keptTerms: QueryTerm[] = [];
    const candidates = input.terms.toSorted((first, second) => getPriority(first) - getPriority(second));
    // A qualifier alone matches nearly everything, so it gets a second turn after the words.
    for (const candidate of [...candidates, ...candidates.filter(isQualifier)]) {
        if (keptTerms.includes(candidate) || (keptTerms.length === 0 && isQualifier(candidate))) continue;
        const terms = input.terms.filter((term) => term === candidate || keptTerms.includes(term));
        if (await hasMatch(context, buildPlan({ ...input, terms }, scope))) keptTerms = terms;
    }

    const droppedTerms = input.terms.filter((term) => !keptTerms.includes(term));
    const isSubject = ({ type }: QueryTerm) => type === 'partNumber' || type === 'symptom' || type === 'part';
    if (keptTerms.some(isSubject)) return keptTerms;
    // A dropped number must not leave the neighbouring numbers as results.
    if (
        droppedTerms.some((term) => !isQualifier(term) && hasDigit(term.label)) ||
        droppedTerms.length > keptTerms.length
    )
        return undefined;
    // Without its part, a query is worth answering only if the other words can name a part that the lexicon lacks.
    const keptWordCount = keptTerms.filter(({ type }) => type === 'word').length;
    return droppedTerms.some(isSubject) && keptWordCount < 2 ? undefined : keptTerms;
}

/** Finds the first reading of the criteria that has results, giving up the buyer's bike and then words if it must. */
export async function resolveSearch(
    context: Context,
    criteria: ProductSearchCriteria,
    limit: number,
    tier?: Tier
): Promise<ResolvedSearch> {
    const lexicon = await getSearchLexicon(context);
    const scope = await buildScope(context, criteria, lexicon);
    const readings = await listQueryReadings(context, criteria.q ?? '', lexicon);
    const [firstReading] = readings;
    const emptySearch = {
        reading: firstReading,
        terms: firstReading.terms,
        lexicon,
        plan: { stages: [], pinnedIds: [] },
        matches: []
    };
    if (criteria.q && firstReading.terms.length === 0) return emptySearch;

    async function searchTerms(reading: ParsedQuery, terms: QueryTerm[]): Promise<ResolvedSearch | undefined> {
        const hasOwnFitment =
            criteria.modelLine ||
            criteria.modelCode ||
            reading.terms.some(({ type }) => type === 'model' || type === 'partNumber');
        const buyerBike = hasOwnFitment ? undefined : findModelCode(criteria.bike, lexicon);
        for (const bike of new Set([buyerBike, undefined])) {
            const input = { terms, bike, lexicon };
            const plan = buildPlan(input, scope, tier);
            plan.pinnedIds = await findSymptomLeads(context, input, scope);
            const matches = await findMatches(context, plan, limit);
            if (matches.length > 0) return { terms, bike, lexicon, reading, plan, matches };
        }
        return undefined;
    }

    for (const reading of readings) {
        const search = await searchTerms(reading, reading.terms);
        if (search) return search;
    }
    for (const reading of readings.filter(({ terms, needsEveryTerm }) => terms.length > 1 && !needsEveryTerm)) {
        const terms = await dropUnmatchedTerms(context, { terms: reading.terms, lexicon }, scope);
        const search = terms && (await searchTerms(reading, terms));
        if (search) return search;
    }
    return emptySearch;
}
