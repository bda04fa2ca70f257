import { foldText } from '@kho-zin/contract';

export interface Token {
    /** Lower case, with its accents. */
    text: string;
    folded: string;
    /** A bit set of the diacritics, whichever letter carries them, so that "hòa" equals "hoà". */
    marks: number;
}

export const MARKS = {
    acute: 1,
    grave: 2,
    hook: 4,
    tilde: 8,
    dot: 16,
    circumflex: 32,
    horn: 64,
    breve: 128,
    stroke: 256
};
// In the bit order of MARKS.
const MARK_PATTERNS = [/\u0301/, /\u0300/, /\u0309/, /\u0303/, /\u0323/, /\u0302/, /\u031b/, /\u0306/, /[đðɖ]/];

// "quy" and "qui", "ly" and "li" are one word; "tay" and "tai" are not.
const INTERCHANGEABLE_Y = /(?<=[bcdghklmnprstvx]|qu)y/g;
const TOKEN = /\d{2,3}\/(?:[6-9]0|100)(?:-\d\d)?(?!\d)|\d\.\d\d-\d\d|[\p{L}\p{N}][\p{L}\p{N}\p{M}]{0,63}/gu;
const SIZE = /^(\d+[/.]\d+(-\d+)?|\d+w\d0|\d+(ml|v|ah|mm|w))$/;

// Folding is the slow step of indexing, and a catalog repeats a few thousand words.
const MAX_FOLDED_WORDS = 10_000;
const foldedWords = new Map<string, Token>();

/** Gives tyre sizes, oil grades and units one spelling each: "90 90 14" is "90/90-14" and "0,8L" is "800ml". */
function normalizeSizes(text: string): string {
    if (!hasDigit(text)) return text;
    return text
        .replace(/\b([5-9]0|1\d0)[ /.-]{0,3}([6-9]0|100)[ /.r-]{1,3}(1\d|21)(?!\d)/g, '$1/$2-$3 ')
        .replace(/\b([23])[.,]?(00|25|50|75)[ /x-]{1,3}(1\d)\b/g, '$1.$2-$3')
        .replace(/\b(\d?[05]) ?w[ -]?([2-9]0)\b/g, '$1w$2')
        .replace(/\b(\d)(?:[.,](\d{1,2}))? ?(?:lít|lit|l)(?![\p{L}\d])/gu, (_match, whole, fraction = '0') => {
            return `${Math.round(Number(`${whole}.${fraction}`) * 1000)}ml`;
        })
        .replace(/\b(\d{1,4}) (ml|v|ah|mm|cc)(?![\p{L}\d])/gu, '$1$2')
        .replace(/\bdot[ -]([345])\b/g, 'dot$1')
        .replace(/\b2k([012]\d)\b/g, '20$1');
}

function foldWord(text: string): Token {
    const decomposedText = text.normalize('NFD');
    return {
        text,
        folded: foldText(text).replace(INTERCHANGEABLE_Y, 'i'),
        marks: MARK_PATTERNS.reduce(
            (marks, pattern, bit) => (pattern.test(decomposedText) ? marks | (1 << bit) : marks),
            0
        )
    };
}

export function createToken(text: string): Token {
    if (/^[ -x]*$/.test(text)) return { text, folded: text, marks: 0 };
    if (foldedWords.size >= MAX_FOLDED_WORDS) foldedWords.clear();
    let word = foldedWords.get(text);
    if (!word) foldedWords.set(text, (word = foldWord(text)));
    // A copy, because the tokens of a text are told apart by identity.
    return { ...word };
}

export function tokenize(text: string): Token[] {
    return (normalizeSizes(text.toLowerCase().normalize('NFKC')).match(TOKEN) ?? []).map(createToken);
}

export function joinFolded(tokens: Token[]): string {
    return tokens.reduce((key, token) => key + token.folded, '');
}

export function joinText(tokens: Token[]): string {
    return tokens.map((token) => token.text).join(' ');
}

/** Reports whether `token` is `word`, typed with its accents or with none. */
export function isTypedFormOf(token: Token, word: Token): boolean {
    return token.folded === word.folded && (token.marks === 0 || token.marks === word.marks);
}

export function hasDigit(text: string): boolean {
    return /\d/.test(text);
}

export function isSize({ folded }: Token): boolean {
    return SIZE.test(folded);
}

export function parseYear({ folded }: Token): number | undefined {
    return /^(199\d|20[0-3]\d)$/.test(folded) ? Number(folded) : undefined;
}

export function parseEngineSize({ folded }: Token): number | undefined {
    const isEngineSize = /^(50|70|100|110|115|125|135|150|155|160|175|200|250|300|350)(cc|i|fi)?$/.test(folded);
    return isEngineSize ? Number.parseInt(folded) : undefined;
}
