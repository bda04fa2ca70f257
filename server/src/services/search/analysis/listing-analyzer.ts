import { getNameKey, getPartKey, tokenizeText } from '@kho-zin/contract';
import { AMBIGUOUS_NOUNS, isHardwareKind, KINDS_BY_HONDA_PREFIX, KINDS_BY_SIZE } from '../lexicon';
import { isSyllable } from './input-methods';
import { FLAGS, getAccentedKey, getAccentedLexeme, LEXEMES } from './lexemes';
import { getMeaning, segmentTokens, type Segment } from './segmenter';
import { createToken, parseEngineSize, parseYear, tokenize, type Token } from './tokenizer';
import { findVocabularyMatches, getRelatedKinds, type Vocabulary } from './vocabulary';

export interface IndexedListing {
    sku: string;
    partNo: string;
    name: string;
    brand: string;
    barcodeKey: string | null;
    storeId: string;
    modelLineIds: number[];
    modelCodes: string[];
}

const AMBIGUOUS_NOUN_KEYS = new Set(tokenize(AMBIGUOUS_NOUNS).map((token) => token.folded));
const MAX_SINGLE_WORD_COST = 0.26;
const YEAR_RANGE = /\b(20[0-3]\d) ?(?:-|–|~|->|đến) ?(?:20)?([0-3]\d)\b/giu;
const SEPARATED_CODE = /\b[a-z\d]+(?:[-./][a-z\d]+)+/gi;
const DASHLESS_HONDA_NUMBER = /^(\d{5})([a-z][a-z\d]{2})([a-z\d]{3,5})$/i;

function inferKind(tokens: Token[], partNo: string): string {
    const [, kindBySize] = KINDS_BY_SIZE.find(([size]) => tokens.some((token) => size.test(token.folded))) ?? [];
    return kindBySize ?? KINDS_BY_HONDA_PREFIX[/^\d{5}(?=-?[A-Z])/.exec(partNo)?.[0] ?? ''] ?? '';
}

/** Returns the first part in the name, which is what the listing is: "Nắp bơm xăng" is a cover and not a pump. */
function classifyName(
    tokens: Token[],
    segments: Segment[],
    brandTokens: Token[],
    partNo: string
): { kind: string; isCompound: boolean } {
    const headIndex = segments.findIndex((segment) => getMeaning(segment)?.type === 'part');
    const head = segments[headIndex];
    const kind = getMeaning(head)?.id;
    if (!head || !kind) return { kind: inferKind(tokens, partNo), isCompound: false };

    function isUnknownWord(segment: Segment | undefined): boolean {
        const folded = (segment && !getMeaning(segment) && tokens[segment.start]?.folded) || '';
        return folded.length > 1 && isSyllable(folded) && !brandTokens.some((token) => token.folded === folded);
    }
    const next = segments[headIndex + 1];
    const nextMeaning = getMeaning(next);
    const isBeforeOtherPart =
        nextMeaning?.type === 'part' && ![kind, ...getRelatedKinds(kind)].includes(nextMeaning.id);
    const isCompound =
        segments.slice(0, headIndex).some(isUnknownWord) ||
        (isBeforeOtherPart && ![kind, nextMeaning.id].some(isHardwareKind)) ||
        (AMBIGUOUS_NOUN_KEYS.has(head.phrases[0]?.key ?? '') && isUnknownWord(next));
    return { kind, isCompound };
}

/** "90/90-14" is also found by "90/90" and "14", and "M8x24" by "m8", "8x24" and "24". */
function listSizePieces({ folded }: Token): string[] {
    return [...folded.split(/-|(?<=\d)x(?=\d)/), ...(folded.match(/\d+/g) ?? []), folded.replace(/^m(?=\d)/, '')];
}

function listNamedYears(name: string, tokens: Token[]): number[] {
    const years = tokens.map(parseYear).filter((year) => year !== undefined);
    for (const [, firstYear, lastYear] of name.matchAll(YEAR_RANGE)) {
        for (let year = Number(firstYear); year <= 2000 + Number(lastYear); year++) years.push(year);
    }
    return years;
}

function listFitmentLexemes(listing: IndexedListing, tokens: Token[], namedModels: string[]): string[] {
    const hasModel = namedModels.length + listing.modelLineIds.length > 0;
    const years = listNamedYears(listing.name, tokens);
    const engineSizes = hasModel ? tokens.map(parseEngineSize).filter((size) => size !== undefined) : [];
    return [
        ...listing.modelLineIds.map(LEXEMES.fittedLine),
        ...listing.modelCodes.map(getNameKey).map(LEXEMES.fittedCode),
        ...namedModels.map(LEXEMES.namedModel),
        ...years.map(LEXEMES.namedYear),
        ...engineSizes.map(LEXEMES.namedEngineSize),
        hasModel ? '' : FLAGS.universal,
        listing.modelLineIds.length > 0 ? '' : FLAGS.noFittedLine,
        listing.modelCodes.length > 0 ? FLAGS.hasFittedCode : '',
        years.length > 0 ? FLAGS.hasNamedYear : '',
        engineSizes.length > 0 ? FLAGS.hasNamedEngineSize : ''
    ];
}

/** Makes a number findable whole, by each of its groups, and from any group on. */
function listNumberLexemes({ sku, partNo, name, barcodeKey }: IndexedListing): string[] {
    const groups = tokenizeText(partNo.replace(DASHLESS_HONDA_NUMBER, '$1-$2-$3'));
    const tails = groups.slice(1, -1).map((_, index) => groups.slice(index + 1).join(''));
    const numbers = new Set([partNo, sku, barcodeKey ?? partNo]);
    return [
        ...[...numbers].map(getPartKey).map(LEXEMES.partKey),
        ...[...tails, ...(name.match(SEPARATED_CODE) ?? [])].map(getPartKey).map(LEXEMES.partKeyTail),
        ...groups.map((group) => LEXEMES.word(createToken(group).folded))
    ];
}

/** Returns the kind of a listing and its search document, as a tsvector literal. */
export function analyzeListing(listing: IndexedListing, vocabulary: Vocabulary): { kind: string; lexemes: string } {
    const tokens = tokenize(listing.name);
    const brandTokens = tokenize(listing.brand);
    // In an accented name, a lone word without its accents is another word: "đen" is not "đèn".
    const matches = findVocabularyMatches(tokens, vocabulary).filter(
        ({ start, end, cost }) => end - start > 1 || cost <= MAX_SINGLE_WORD_COST
    );
    const segments = segmentTokens(tokens.length, matches);
    const { kind, isCompound } = classifyName(tokens, segments, brandTokens, listing.partNo);

    const lexemes = [LEXEMES.store(listing.storeId), LEXEMES.brand(getNameKey(listing.brand))];
    if (kind) lexemes.push(LEXEMES.kind(kind), LEXEMES.mention(kind));
    if (isCompound) lexemes.push(FLAGS.compound);
    for (const [index, token] of [...tokens, ...brandTokens].entries()) {
        lexemes.push(`${LEXEMES.word(token.folded)}:${index + 1}`);
        if (token.marks) lexemes.push(`${getAccentedLexeme(token)}:${index + 1}`);
        if (/\d\D|\D\d/.test(token.folded)) lexemes.push(...listSizePieces(token).map(LEXEMES.word));
    }
    const firstWord = tokens[segments.find((segment) => getMeaning(segment)?.type !== 'filler')?.start ?? 0];
    if (firstWord) lexemes.push(LEXEMES.firstWord(firstWord.folded), LEXEMES.firstWord(getAccentedKey(firstWord)));
    for (const { phrase } of matches) {
        if (phrase.meaning.type === 'part') lexemes.push(LEXEMES.mention(phrase.meaning.id));
        if (phrase.meaning.type === 'attribute') lexemes.push(LEXEMES.attribute(phrase.meaning.id));
    }
    const namedModels = segments.map(getMeaning).flatMap((meaning) => (meaning?.type === 'model' ? meaning.id : []));
    lexemes.push(...listFitmentLexemes(listing, tokens, namedModels), ...listNumberLexemes(listing));
    return { kind, lexemes: lexemes.join(' ') };
}
