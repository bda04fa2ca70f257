import { getPartKey } from '@kho-zin/contract';
import type { Context } from '../../context';
import { getAccentedLexeme, LEXEMES, tokenize } from './analysis';
import { getSearchLexicon } from './lexicon.service';
import { listQueryReadings } from './query-reading.service';
import { buildStages, type Stage } from './ranking-stages';
import { matchBrand } from './term-conditions';
import { ANYTHING, createDocumentQuery, matchAll, matchAny, matchPhrase, NOTHING } from './tsquery';

interface ListingSearch {
    q?: string;
    brand?: string;
    /** Null matches nothing. */
    modelLineId?: number | null;
    storeId?: string;
}

async function buildTextStages(context: Context, text: string, filter: string): Promise<Stage[]> {
    const lexicon = await getSearchLexicon(context);
    const readings = await listQueryReadings(context, text, lexicon);
    const stages = readings.flatMap(({ terms }) =>
        buildStages({ terms, lexicon }, terms.length > 0 ? filter : NOTHING)
    );
    // The readings follow the listings on sale, so an archived one is also matched by its own words and number.
    const words = matchPhrase(tokenize(text).map(getAccentedLexeme));
    const number = getPartKey(text) ? LEXEMES.partKey(getPartKey(text)) : NOTHING;
    return [...stages, createDocumentQuery(matchAll(filter, matchAny(words, number)))];
}

/** Returns what a table of listings matches, archived ones included; undefined when nothing is searched for. */
export async function buildListingStages(
    context: Context,
    { q, brand, modelLineId, storeId }: ListingSearch
): Promise<Stage[] | undefined> {
    const lexemes: string[] = [];
    if (brand) lexemes.push(matchBrand(brand));
    if (modelLineId !== undefined) lexemes.push(modelLineId ? LEXEMES.fittedLine(modelLineId) : NOTHING);
    if (!q && lexemes.length === 0) return undefined;
    const filter = matchAll(storeId ? LEXEMES.store(storeId) : ANYTHING, ...lexemes);
    return q ? buildTextStages(context, q, filter) : [createDocumentQuery(filter)];
}
