import type { Token } from './tokenizer';

// A search document holds the words of a listing and these prefixed facts about it. Every value is made of letters,
// digits and "/.-", so quoting needs no escapes. The quoted form is valid in both tsvector and tsquery literals.
function defineLexeme(prefix: string): (value: string | number) => string {
    return (value) => `'${prefix}${value}'`;
}

export const LEXEMES = {
    word: defineLexeme(''),
    firstWord: defineLexeme('f:'),
    /** The kind of part that the listing is. */
    kind: defineLexeme('h:'),
    /** A kind of part that its name mentions anywhere. */
    mention: defineLexeme('k:'),
    attribute: defineLexeme('a:'),
    brand: defineLexeme('b:'),
    store: defineLexeme('s:'),
    fittedLine: defineLexeme('m:'),
    fittedCode: defineLexeme('c:'),
    namedModel: defineLexeme('l:'),
    namedYear: defineLexeme('y:'),
    namedEngineSize: defineLexeme('e:'),
    partKey: defineLexeme('n:'),
    partKeyTail: defineLexeme('t:')
};

export const FLAGS = {
    /** The listing may be a component of its kind, and not the part itself. */
    compound: "'x:compound'",
    noFittedLine: "'x:unfitted'",
    /** Neither its fitment nor its name has a model. */
    universal: "'x:universal'",
    hasFittedCode: "'x:code'",
    hasNamedYear: "'x:year'",
    hasNamedEngineSize: "'x:engine'"
};

export function getAccentedKey({ folded, marks }: Token): string {
    return marks ? `${folded}~${marks}` : folded;
}

/** Returns the lexeme of a word with the accents that `token` has. */
export function getAccentedLexeme(token: Token): string {
    return LEXEMES.word(getAccentedKey(token));
}
