/** Returns the initials of the last two words, which identify a Vietnamese name: "Phụ tùng Chợ Lớn" gives "CL". */
export function getInitials(name: string): string {
    const words = name.normalize('NFC').match(/[\p{L}\p{N}]+/gu) ?? [];
    return words
        .slice(-2)
        .map(([initial]) => initial)
        .join('')
        .toUpperCase();
}

/** Returns one of `choices`, always the same one for the same `name`. */
export function pickByName<Choice>(choices: readonly [Choice, ...Choice[]], name: string): Choice {
    const hash = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
    return choices[hash % choices.length] ?? choices[0];
}
