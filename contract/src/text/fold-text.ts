const COMBINING_MARKS = /[\u0300-\u036f]/g;
// U+0111 is the Vietnamese letter; U+00F0 (eth) and U+0256 are look-alikes that some keyboards and fonts produce.
const D_WITH_STROKE = /[\u0111\u00f0\u0256]/g;

/** Returns `text` in lower case, without diacritics and with single spaces, for accent-insensitive comparison. */
export function foldText(text: string): string {
    return text
        .toLowerCase()
        .normalize('NFD')
        .replace(COMBINING_MARKS, '')
        .replace(D_WITH_STROKE, 'd')
        .replace(/\s+/g, ' ')
        .trim();
}

/** Returns the folded alphanumeric tokens of `text`. */
export function tokenizeText(text: string): string[] {
    return foldText(text).match(/[a-z0-9]+/g) ?? [];
}

/** Reports whether every token of `query` occurs in `text`, ignoring case and diacritics. */
export function matchesQuery(text: string, query: string): boolean {
    const foldedText = foldText(text);
    return tokenizeText(query).every((token) => foldedText.includes(token));
}

/** Returns the comparison key of a brand, maker or model line: "Air Blade" and "AIRBLADE" are one name. */
export function getNameKey(name: string): string {
    return tokenizeText(name).join('');
}
