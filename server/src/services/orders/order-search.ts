import { MAX_MONEY_AMOUNT, normalizePhoneNumber, tokenizeText } from '@kho-zin/contract';
import { buildContainsPattern } from '../../db';

const TRIGRAM_LENGTH = 3;
const MAX_SEARCH_TOKENS = 8;
// Digit groups with an optional currency suffix, after folding.
const NUMERIC_QUERY = /^(\d+)(d|vnd)?$/;
const CODE_QUERY = /^kz\d+$/;
const CODE_FRAGMENT = /^(k|k?z\d*|\d{3,})$/;

export interface OrderSearch {
    /** LIKE patterns that must all match `orders.search_text`. */
    patterns: string[];
    /** Only a name or a phone number can match, so `order_contacts` can answer the search. */
    isContactSearch?: boolean;
    /** An order total that matches regardless of `patterns`. */
    total?: number;
    /** The start of an order code. It replaces `patterns`, because every code has the same first trigrams. */
    codePrefix?: string;
}

export function buildSearchText(values: string[]): string {
    return [...new Set(values.flatMap(tokenizeText))].map((token) => ` ${token}`).join('');
}

/** The trigram index serves a shorter token only as a word prefix. */
function buildTokenPattern(token: string): string {
    return buildContainsPattern(token.length < TRIGRAM_LENGTH ? ` ${token}` : token);
}

export function parseOrderSearch(query: string): OrderSearch {
    const tokens = tokenizeText(query).slice(0, MAX_SEARCH_TOKENS);
    const joinedTokens = tokens.join('');
    if (CODE_QUERY.test(joinedTokens)) return { patterns: [], codePrefix: joinedTokens.toUpperCase() };
    const digits = NUMERIC_QUERY.exec(joinedTokens)?.[1];
    if (!digits) {
        const isContactSearch = tokens.length > 0 && !tokens.some((token) => CODE_FRAGMENT.test(token));
        return { patterns: tokens.map(buildTokenPattern), isContactSearch };
    }
    // A full number can be typed with +84, or without its leading 0, when it can also be part of a code or a total.
    const nationalNumber = normalizePhoneNumber(query)?.replace(/^0/, '');
    const patterns = [buildTokenPattern(nationalNumber ?? digits)];
    if (nationalNumber && nationalNumber !== digits) return { patterns, isContactSearch: true };
    return { patterns, total: Number(digits) <= MAX_MONEY_AMOUNT ? Number(digits) : undefined };
}
