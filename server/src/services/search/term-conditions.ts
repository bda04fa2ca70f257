import { getBarcodeKey, getNameKey, getPartKey } from '@kho-zin/contract';
import {
    decodeKeystrokes,
    getAccentedLexeme,
    hasDigit,
    LEXEMES,
    tokenize,
    type QueryTerm,
    type Token
} from './analysis';
import { ATTRIBUTES, MAKERS } from './lexicon';
import { ANYTHING, matchAll, matchAny, matchNone, matchPhrase, matchPrefix, NOTHING } from './tsquery';

export interface TermCondition {
    required: string;
    /** Listings that also meet this come first. */
    preferred: string;
}

const MAKER_IDS = MAKERS.map(([label]) => getNameKey(label));
// A shorter prefix matches too many index entries to read quickly.
const MIN_WORD_PREFIX_LENGTH = 3;
const MIN_NUMBER_PREFIX_LENGTH = 4;

/** Returns the keys that a typed number may stand for: as typed, with O read as 0, and as a barcode. */
export function listPartKeys(text: string): string[] {
    return [...new Set([text, text.replace(/o/gi, '0'), getBarcodeKey(text)].map(getPartKey))];
}

export function matchBrand(brand: string): string {
    return getNameKey(brand) ? LEXEMES.brand(getNameKey(brand)) : NOTHING;
}

function matchPartKeyPrefix(text: string): string {
    const keys = listPartKeys(text).filter((key) => key.length >= MIN_NUMBER_PREFIX_LENGTH);
    return matchAny(...[...keys.map(LEXEMES.partKey), ...keys.map(LEXEMES.partKeyTail)].map(matchPrefix));
}

function buildWordCondition(token: Token, isLastTerm: boolean): TermCondition {
    const { folded } = token;
    const readings = [token, decodeKeystrokes(token) ?? token];
    const alternatives = readings.map((reading) => LEXEMES.word(reading.folded));
    const isPrefix = hasDigit(folded)
        ? folded.length >= MIN_NUMBER_PREFIX_LENGTH
        : isLastTerm && folded.length >= MIN_WORD_PREFIX_LENGTH;
    if (isPrefix) alternatives.push(matchPrefix(LEXEMES.word(folded)));
    if (hasDigit(folded)) alternatives.push(matchPartKeyPrefix(token.text));
    const modelCode = LEXEMES.fittedCode(getNameKey(token.text));
    return {
        required: matchAny(...alternatives, modelCode),
        preferred: matchAny(...readings.map(getAccentedLexeme), modelCode)
    };
}

/** Returns the condition of a term other than the searched part and the bike. `terms` is the whole query. */
export function buildTermCondition(term: QueryTerm, terms: QueryTerm[]): TermCondition {
    const [id = ''] = term.ids;
    switch (term.type) {
        case 'word':
        case 'size': {
            const conditions = term.tokens.map((token) => buildWordCondition(token, term === terms.at(-1)));
            return mergeConditions(conditions);
        }
        case 'partNumber': {
            const words = matchAll(...tokenize(term.label).map((token) => LEXEMES.word(token.folded)));
            const required = matchAny(...term.ids.map(LEXEMES.partKey), matchPartKeyPrefix(term.label), words);
            return { required, preferred: ANYTHING };
        }
        case 'part': {
            const words = matchAll(...term.tokens.map(getAccentedLexeme));
            return { required: matchAny(...term.ids.map(LEXEMES.mention), words), preferred: ANYTHING };
        }
        case 'attribute': {
            const opposite = ATTRIBUTES[id]?.[2];
            const preferred = LEXEMES.attribute(id);
            return {
                required: opposite ? matchAny(preferred, matchNone(LEXEMES.attribute(opposite))) : ANYTHING,
                preferred
            };
        }
        case 'brand': {
            const words = matchPhrase(tokenize(term.label).map((token) => LEXEMES.word(token.folded)));
            // In "Honda Vision" the maker belongs to the bike, and a part of any brand may fit it.
            const isBikeMaker = MAKER_IDS.includes(id) && terms.some(({ type }) => type === 'model');
            return { required: isBikeMaker ? ANYTHING : matchAny(words, LEXEMES.brand(id)), preferred: ANYTHING };
        }
        default:
            return { required: ANYTHING, preferred: ANYTHING };
    }
}

export function mergeConditions(conditions: TermCondition[]): TermCondition {
    return {
        required: matchAll(...conditions.map(({ required }) => required)),
        preferred: matchAll(...conditions.map(({ preferred }) => preferred))
    };
}
