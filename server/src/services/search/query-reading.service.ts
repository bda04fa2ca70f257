import type { Context } from '../../context';
import { findReachableSubstitutions } from '../listings';
import {
    createToken,
    getAccentedLexeme,
    hasDigit,
    LEXEMES,
    listIndexes,
    parseQuery,
    parseVagueComplaint,
    type ParsedQuery,
    type QueryTerm
} from './analysis';
import type { SearchLexicon } from './lexicon.service';
import { hasMatch } from './retrieval.service';
import { listPartKeys } from './term-conditions';
import { createDocumentQuery, matchAll, matchAny, matchNone, matchPhrase } from './tsquery';

const MAX_SUBSTITUTES = 50;
const CODE_TEXT = /^[\w ./-]{4,64}$/;

function hasListing(context: Context, tsquery: string): Promise<boolean> {
    return hasMatch(context, { stages: [createDocumentQuery(tsquery)], pinnedIds: [] });
}

/** Returns the keys of a typed part number, followed by those of the numbers that supersede it. */
async function listCurrentPartKeys(context: Context, partNumber: string): Promise<string[]> {
    const partKeys = listPartKeys(partNumber);
    const links = await findReachableSubstitutions(context.db, partKeys);
    return [...partKeys, ...links.slice(0, MAX_SUBSTITUTES).map((link) => link.substituteKey)];
}

/** Reads the whole query as one number when a listing has it, because a shop's code such as "AB 125" can look like words. */
async function readAsPartNumber(context: Context, query: string): Promise<ParsedQuery | undefined> {
    if (!hasDigit(query) || !CODE_TEXT.test(query)) return undefined;
    const ids = await listCurrentPartKeys(context, query);
    if (!(await hasListing(context, matchAny(...ids.map(LEXEMES.partKey))))) return undefined;
    const tokens = [createToken(query.toLowerCase())];
    const label = query.toUpperCase();
    return { tokens, terms: [{ type: 'partNumber', label, ids, tokens, start: 0, end: 1, isInferred: false }] };
}

/** Reports whether a listing has the term's words as they were typed, and without the inferred meaning. */
function isCatalogWording(context: Context, { type, tokens, ids }: QueryTerm): Promise<boolean> {
    const meanings = type === 'symptom' ? [] : [LEXEMES.mention, LEXEMES.namedModel, LEXEMES.attribute, LEXEMES.brand];
    const hasOtherMeaning = matchNone(...meanings.flatMap((createLexeme) => ids.map(createLexeme)));
    return hasListing(context, matchAll(matchPhrase(tokens.map(getAccentedLexeme)), hasOtherMeaning));
}

/** Returns the readings of a query, likeliest first. Words that the catalog uses are taken literally before they are corrected. */
export async function listQueryReadings(
    context: Context,
    query: string,
    lexicon: SearchLexicon
): Promise<[ParsedQuery, ...ParsedQuery[]]> {
    const partNumberReading = await readAsPartNumber(context, query);
    if (partNumberReading) return [partNumberReading];

    const inferredReading = parseQuery(query, lexicon);
    const literalIndexes: number[] = [];
    for (const term of inferredReading.terms) {
        if (term.isInferred && (await isCatalogWording(context, term))) literalIndexes.push(...listIndexes(term));
    }
    const readings: [ParsedQuery, ...ParsedQuery[]] = [inferredReading];
    if (literalIndexes.length > 0) readings.unshift(parseQuery(query, lexicon, literalIndexes));
    const correctedIndexes = inferredReading.terms
        .filter(({ type, isInferred }) => isInferred && type !== 'symptom')
        .flatMap(listIndexes);
    if (correctedIndexes.length > literalIndexes.length)
        readings.push({ ...parseQuery(query, lexicon, correctedIndexes), needsEveryTerm: true });
    const complaintReading = parseVagueComplaint(inferredReading);
    if (complaintReading) readings.push(complaintReading);
    for (const term of readings.flatMap((reading) => reading.terms)) {
        if (term.type === 'partNumber') term.ids = await listCurrentPartKeys(context, term.label);
    }
    return readings;
}
