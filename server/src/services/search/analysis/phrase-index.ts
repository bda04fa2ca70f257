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

interface CorrectionIndexes<Meaning> {
    bySound: Map<string, Phrase<Meaning>[]>;
    byLength: Map<number, Phrase<Meaning>[]>;
    byInitial: Map<string, Phrase<Meaning>[]>;
}

/** Finds phrases by their exact, regional, misspelled or half-typed form. Callers compare the accents. */
export class PhraseIndex<Meaning> {
    private readonly phrasesByKey = new Map<string, Phrase<Meaning>[]>();
    private readonly phrasesBySecondWord = new Map<string, Phrase<Meaning>[]>();
    private readonly words = new Map<string, Token>();
    private readonly marksByFoldedWord = new Map<string, number[]>();
    private readonly keyPrefixes = new Set<string>();
    private readonly phrases: Phrase<Meaning>[] = [];
    /** Built at first use, because the symptoms' index is never searched by them. */
    private correctionIndexes?: CorrectionIndexes<Meaning>;

    addPatterns(patterns: PhrasePatterns, meaning: Meaning): void {
        for (const text of new Set(patterns.split(',').flatMap(expandChoices))) {
            if (text) this.addPhrase(text.split(' '), meaning);
        }
    }

    addPhrase(wordTexts: string[], meaning: Meaning): void {
        const tokens = wordTexts.map((text) => this.internWord(text));
        let key = '';
        for (const token of tokens) {
            this.keyPrefixes.add(key);
            key += token.folded;
        }
        const phrase = { tokens, key, meaning, priority: this.phrases.length };
        this.phrases.push(phrase);
        this.correctionIndexes = undefined;
        appendToGroup(this.phrasesByKey, key, phrase);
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
        const soundKey = tokens.map((token) => getSoundKey(token.folded)).join(' ');
        return this.getCorrectionIndexes().bySound.get(soundKey) ?? [];
    }

    findByOneEdit(tokens: Token[]): Phrase<Meaning>[] {
        const key = joinFolded(tokens);
        const { byLength } = this.getCorrectionIndexes();
        return [key.length - 1, key.length, key.length + 1].flatMap(
            (length) => byLength.get(length)?.filter((phrase) => isOneEditApart(key, phrase.key)) ?? []
        );
    }

    findByPrefix(tokens: Token[]): Phrase<Meaning>[] {
        const key = joinFolded(tokens);
        const { byInitial } = this.getCorrectionIndexes();
        return byInitial.get(key.charAt(0))?.filter((phrase) => phrase.key.startsWith(key)) ?? [];
    }

    private getCorrectionIndexes(): CorrectionIndexes<Meaning> {
        if (this.correctionIndexes) return this.correctionIndexes;
        const soundKeys = new Map([...this.words.values()].map((token) => [token, getSoundKey(token.folded)]));
        const indexes: CorrectionIndexes<Meaning> = { bySound: new Map(), byLength: new Map(), byInitial: new Map() };
        for (const phrase of this.phrases) {
            appendToGroup(indexes.bySound, phrase.tokens.map((token) => soundKeys.get(token)).join(' '), phrase);
            appendToGroup(indexes.byLength, phrase.key.length, phrase);
            appendToGroup(indexes.byInitial, phrase.key.charAt(0), phrase);
        }
        return (this.correctionIndexes = indexes);
    }

    private internWord(text: string): Token {
        let token = this.words.get(text);
        if (!token) {
            token = createToken(text);
            this.words.set(text, token);
            appendToGroup(this.marksByFoldedWord, token.folded, token.marks);
        }
        return token;
    }
}
