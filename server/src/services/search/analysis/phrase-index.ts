import type { PhrasePatterns } from '../lexicon';
import { getSoundKey, isOneEditApart } from './spelling';
import { createToken, joinFolded, type Token } from './tokenizer';

export interface Phrase<Meaning> {
    tokens: Token[];
    /** The folded words without spaces, so that "bugi" and "bu gi" meet. */
    key: string;
    meaning: Meaning;
    /** The order in which phrases were added. The lowest wins a tie. */
    priority: number;
}

const INNERMOST_CHOICE = /[([]([^()[\]]*)[)\]]/;

function expandChoices(pattern: string): string[] {
    const [choice, options] = INNERMOST_CHOICE.exec(pattern) ?? [];
    if (!choice || options === undefined) return [pattern.trim().replace(/ +/g, ' ')];
    const values = [...(choice.startsWith('[') ? [''] : []), ...options.split('|')];
    return values.flatMap((value) => expandChoices(pattern.replace(choice, value)));
}

function appendToGroup<Key, Value>(groups: Map<Key, Value[]>, key: Key, value: Value): void {
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
}

/** Finds phrases by their exact, regional, misspelled or half-typed form. Callers compare the accents. */
export class PhraseIndex<Meaning> {
    private readonly phrasesByKey = new Map<string, Phrase<Meaning>[]>();
    private readonly phrasesBySound = new Map<string, Phrase<Meaning>[]>();
    private readonly phrasesByLength = new Map<number, Phrase<Meaning>[]>();
    private readonly phrasesByInitial = new Map<string, Phrase<Meaning>[]>();
    private readonly phrasesBySecondWord = new Map<string, Phrase<Meaning>[]>();
    private readonly words = new Map<string, { token: Token; soundKey: string }>();
    private readonly marksByFoldedWord = new Map<string, number[]>();
    private readonly keyPrefixes = new Set<string>();
    private phraseCount = 0;

    addPatterns(patterns: PhrasePatterns, meaning: Meaning): void {
        for (const text of new Set(patterns.split(',').flatMap(expandChoices))) {
            if (text) this.addPhrase(text.split(' '), meaning);
        }
    }

    addPhrase(wordTexts: string[], meaning: Meaning): void {
        const words = wordTexts.map((text) => this.internWord(text));
        const tokens = words.map((word) => word.token);
        let key = '';
        for (const token of tokens) {
            this.keyPrefixes.add(key);
            key += token.folded;
        }
        const phrase = { tokens, key, meaning, priority: this.phraseCount++ };
        appendToGroup(this.phrasesByKey, key, phrase);
        appendToGroup(this.phrasesBySound, words.map((word) => word.soundKey).join(' '), phrase);
        appendToGroup(this.phrasesByLength, key.length, phrase);
        appendToGroup(this.phrasesByInitial, key.charAt(0), phrase);
        if (tokens[1]) appendToGroup(this.phrasesBySecondWord, tokens[1].folded, phrase);
    }

    hasWord({ folded, marks }: Token): boolean {
        return this.marksByFoldedWord.get(folded)?.includes(marks) ?? false;
    }

    /** Reports whether a longer phrase begins with the words of `key`. */
    continuesKey(key: string): boolean {
        return this.keyPrefixes.has(key);
    }

    findByKey(key: string): Phrase<Meaning>[] | undefined {
        return this.phrasesByKey.get(key);
    }

    findBySecondWord(folded: string): Phrase<Meaning>[] {
        return this.phrasesBySecondWord.get(folded) ?? [];
    }

    findBySound(tokens: Token[]): Phrase<Meaning>[] {
        return this.phrasesBySound.get(tokens.map((token) => getSoundKey(token.folded)).join(' ')) ?? [];
    }

    findByOneEdit(tokens: Token[]): Phrase<Meaning>[] {
        const key = joinFolded(tokens);
        return [key.length - 1, key.length, key.length + 1].flatMap(
            (length) => this.phrasesByLength.get(length)?.filter((phrase) => isOneEditApart(key, phrase.key)) ?? []
        );
    }

    findByPrefix(tokens: Token[]): Phrase<Meaning>[] {
        const key = joinFolded(tokens);
        return this.phrasesByInitial.get(key.charAt(0))?.filter((phrase) => phrase.key.startsWith(key)) ?? [];
    }

    private internWord(text: string) {
        let word = this.words.get(text);
        if (!word) {
            const token = createToken(text);
            word = { token, soundKey: getSoundKey(token.folded) };
            this.words.set(text, word);
            appendToGroup(this.marksByFoldedWord, token.folded, token.marks);
        }
        return word;
    }
}
