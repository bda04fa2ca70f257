// Spellings that sound alike in the north or the south, and the shortcuts of phone typing.
const SOUND_RULES: [RegExp, string][] = [
    [/^(gi(?=[aeou])|g(?=i)|dz|[rzj])/, 'd'],
    [/^s(?!h)/, 'x'],
    [/^tr/, 'ch'],
    [/^f/, 'ph'],
    [/^k(?!h)/, 'c'],
    [/^w/, 'qu'],
    [/^(n?g)h/, '$1'],
    [/^n(?![gh])/, 'l'],
    [/(ch|[tk])$/, 'c'],
    [/n[gh]$/, 'n'],
    [/y$/, 'i']
];

/** Returns one key for the regional spellings of a folded syllable: "xen" and "sen", "do" and "gio". */
export function getSoundKey(folded: string): string {
    return SOUND_RULES.reduce((key, [pattern, replacement]) => key.replace(pattern, replacement), folded);
}

/** Reports whether one insertion, deletion, substitution or swap of adjacent letters turns `first` into `second`. */
export function isOneEditApart(first: string, second: string): boolean {
    let start = 0;
    let firstEnd = first.length;
    let secondEnd = second.length;
    while (start < firstEnd && first[start] === second[start]) start++;
    while (firstEnd > start && secondEnd > start && first[firstEnd - 1] === second[secondEnd - 1]) {
        firstEnd--;
        secondEnd--;
    }
    const changedLength = Math.max(firstEnd, secondEnd) - start;
    if (changedLength !== 2 || firstEnd !== secondEnd) return changedLength === 1;
    return first[start] === second[start + 1] && first[start + 1] === second[start];
}
