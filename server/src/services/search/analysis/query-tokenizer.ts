import { MODELS } from '../lexicon';
import { decodeKeystrokes } from './input-methods';
import type { PhraseIndex } from './phrase-index';
import { createToken, hasDigit, isSize, parseEngineSize, parseYear, tokenize, type Token } from './tokenizer';
import type { Vocabulary } from './vocabulary';

export interface QueryToken extends Token {
    /** A part number or a shop's code, kept whole with its separators. */
    isPartNumber?: boolean;
}

const MODEL_NAMES = MODELS.map(([label]) => label.toLowerCase());
const MIN_JOINED_LENGTH = 5;
const CODE = /^[a-z\d]+([-._/–—][a-z\d]*)*$/i;
// The letter O is often typed for 0.
const HONDA_NUMBER_START = /^(?=(?:\D*\d){3})[a-z]?[\do]{4}[a-z\d]/i;
const YAMAHA_NUMBER_START = /^[a-z\d]{3} [a-z\d][\do]{4}/i;
const NUMBER_GROUP = /^[a-z\d]{1,6}([-._/][a-z\d]+)*$|^-$/i;

function isKnownKey(key: string, vocabulary: Vocabulary): boolean {
    return vocabulary.some((index) => index.findByKey(key));
}

function isYearOrSize(token: Token): boolean {
    return isSize(token) || Boolean(parseYear(token) ?? parseEngineSize(token));
}

/** Splits "ab125" or "locgiovision" into known phrases. Returns undefined when the word is not made of them. */
function splitJoinedWord(token: Token, vocabulary: Vocabulary, maxPieceCount = 3): Token[] | undefined {
    const isName = vocabulary.some((index) =>
        index.findByKey(token.folded)?.some(({ meaning }) => meaning.type !== 'filler')
    );
    if (isName || isYearOrSize(token)) return [token];
    for (let length = token.text.length - 2; length >= 2 && maxPieceCount > 1; length--) {
        const head = splitJoinedWord(createToken(token.text.slice(0, length)), vocabulary, 1);
        const tail = head && splitJoinedWord(createToken(token.text.slice(length)), vocabulary, maxPieceCount - 1);
        if (head && tail) return [...head, ...tail];
    }
    return undefined;
}

function splitToken(token: Token, vocabulary: Vocabulary): Token[] {
    if (token.text.length < MIN_JOINED_LENGTH || /^\d/.test(token.text)) return [token];
    const pieces = splitJoinedWord(token, vocabulary) ?? [];
    // Short syllables spell many unrelated words, so one piece must be long or a number.
    return pieces.some(({ folded }) => folded.length >= 4 || hasDigit(folded)) ? pieces : [token];
}

function isKnownChunk(chunk: string, vocabulary: Vocabulary): boolean {
    return tokenize(chunk)
        .flatMap((token) => splitToken(token, vocabulary))
        .every((token) => isYearOrSize(token) || isKnownKey(token.folded, vocabulary));
}

/** Returns how many of the whitespace-separated `chunks` form a part number at their start. */
function countPartNumberChunks(chunks: string[], vocabulary: Vocabulary): number {
    const [first = '', second = ''] = chunks;
    if (!CODE.test(first) || !hasDigit(first + second) || isKnownChunk(first, vocabulary)) return 0;
    if (!HONDA_NUMBER_START.test(first) && !YAMAHA_NUMBER_START.test(`${first} ${second}`)) {
        return Number(hasDigit(first) && /[a-z]|\d{4}/i.test(first) && tokenize(first).length > 1);
    }
    const isNumberGroup = (chunk: string) =>
        NUMBER_GROUP.test(chunk) && (/^(.|\d{2,3})$/.test(chunk) || !isKnownChunk(chunk, vocabulary));
    const endIndex = chunks.findIndex((chunk, index) => index > 0 && !isNumberGroup(chunk));
    return endIndex === -1 ? chunks.length : endIndex;
}

/** Converts Telex and VNI keys when they spell a known word, and the keys themselves do not. */
function decodeToken(token: Token, wordIndexes: PhraseIndex<unknown>[]): Token {
    const isKnownWord = (word: Token) => wordIndexes.some((index) => index.hasWord(word));
    if (isKnownWord(token) || MODEL_NAMES.some((name) => name.startsWith(token.text))) return token;
    const decodedToken = decodeKeystrokes(token);
    return decodedToken && isKnownWord(decodedToken) ? decodedToken : token;
}

export function tokenizeQuery(query: string, vocabulary: Vocabulary, symptoms: PhraseIndex<unknown>[]): QueryToken[] {
    const tokenizeWords = (words: string[]) =>
        tokenize(words.join(' ')).flatMap((token) =>
            splitToken(decodeToken(token, [...vocabulary, ...symptoms]), vocabulary)
        );

    const chunks = query.split(/[\s,;:?!()"*#]+/);
    for (let start = 0; start < chunks.length; start++) {
        const end = start + countPartNumberChunks(chunks.slice(start), vocabulary);
        if (end === start) continue;
        const text = chunks.slice(start, end).join(' ');
        return [
            ...tokenizeWords(chunks.slice(0, start)),
            { text, folded: text, marks: 0, isPartNumber: true },
            ...tokenizeQuery(chunks.slice(end).join(' '), vocabulary, symptoms)
        ];
    }
    return tokenizeWords([query]);
}
