import { createToken, MARKS, type Token } from './tokenizer';

const { acute, grave, hook, tilde, dot, circumflex, horn, breve, stroke } = MARKS;
const TONES = acute | grave | hook | tilde | dot;
// prettier-ignore
const TONE_KEYS: Record<string, number> = {
    s: acute, f: grave, r: hook, x: tilde, j: dot, z: 0,
    1: acute, 2: grave, 3: hook, 4: tilde, 5: dot, 0: 0
};
const VNI_SHAPE_KEYS: Record<string, number> = { 6: circumflex, 7: horn, 8: breve, 9: stroke };
const VOWEL = /[aeiouy]/;
const SYLLABLE = /^(ngh?|[cgknpt]h|tr|qu|gi|[bcdghklmnprstvx])?[aeiouy]{1,3}(ch|n[gh]|[cmnpt])?$/;

/** Reports whether a folded word has the form of a Vietnamese syllable. */
export function isSyllable(folded: string): boolean {
    return SYLLABLE.test(folded);
}

/** Returns the mark that `key` adds to `letters`, or undefined when `key` is a letter of the word. */
function getShapeMark(key: string, letters: string): number | undefined {
    if (key === 'w') return /(?<!q)u|o(?!a)/.test(letters) ? horn : breve;
    if (key === 'd' && letters.startsWith('d')) return stroke;
    // The second "o" of "ngoao" and "ngoeo" is a letter.
    if ('aeo'.includes(key) && letters.includes(key) && !/o[ae]o$/.test(letters + key)) return circumflex;
    return letters ? VNI_SHAPE_KEYS[key] : undefined;
}

/** Reads unconverted Telex or VNI keys, such as "loops" or "lo61p" for "lốp". Undefined unless they spell a syllable. */
export function decodeKeystrokes(token: Token): Token | undefined {
    let letters = '';
    let { marks } = token;
    for (const key of token.folded) {
        // Telex types "ư" as a lone "w".
        if (key === 'w' && !/[aou]/.test(letters)) letters += 'u';
        const tone = VOWEL.test(letters) ? TONE_KEYS[key] : undefined;
        const shape = getShapeMark(key, letters);
        if (tone !== undefined) marks = (marks & ~TONES) | tone;
        else if (shape === stroke) marks |= stroke;
        else if (shape) marks = (marks & (TONES | stroke)) | shape;
        else letters += key;
    }
    if (letters === token.folded || !isSyllable(letters)) return undefined;
    return { text: token.text, folded: createToken(letters).folded, marks };
}
