import {
    decomposePhrase,
    FLAGS,
    getAccentedKey,
    getAccentedLexeme,
    getKindLabel,
    getRelatedKinds,
    LEXEMES,
    tokenize,
    type QueryTerm
} from './analysis';
import { buildFitmentConditions, type FitmentConditions } from './fitment-conditions';
import type { ModelCodeRow } from './lexicon.repository';
import type { SearchLexicon } from './lexicon.service';
import { buildTermCondition, listPartKeys, mergeConditions } from './term-conditions';
import { ANYTHING, matchAll, matchAny, matchNone, matchPhrase, NOTHING } from './tsquery';

/** Results are the matches of each stage in turn. Within a stage they follow the documents' rank: stock, then sales. */
export interface Stage {
    /** Set when every match is of this kind, so that only its range of the index is walked. */
    kind?: string;
    tsquery: string;
    /** The stage holds covers, bolts and other parts that only mention the searched one. */
    isSecondary?: boolean;
    /** A later stage has all of its matches, so it only affects their order. */
    isSubset?: boolean;
}

export interface StageInput {
    terms: QueryTerm[];
    bike?: ModelCodeRow;
    lexicon: SearchLexicon;
}

function createKindStages(kinds: string[], ...conditions: string[]): Stage[] {
    return kinds.map((kind) => ({ kind, tsquery: matchAll(...conditions, LEXEMES.kind(kind)) }));
}

/** The part itself by how well it fits, with the kinds that it may be sold under after it at each level. */
function buildKindStages(kinds: string[], fitment: FitmentConditions, preferred: string): Stage[] {
    const allKinds = [...new Set(kinds.flatMap((kind) => [kind, ...getRelatedKinds(kind)]))];
    const isPartItself = matchNone(FLAGS.compound);
    const betterFits = [
        ...allKinds.flatMap((kind) => [
            ...createKindStages([kind], fitment.exact, preferred, isPartItself),
            ...createKindStages([kind], fitment.plausible, preferred, isPartItself),
            ...createKindStages(kinds.includes(kind) ? [kind] : [], fitment.plausible, isPartItself)
        ]),
        ...createKindStages(allKinds, fitment.sameLine, isPartItself),
        ...createKindStages(kinds, fitment.universal, preferred, isPartItself),
        ...createKindStages(allKinds, fitment.universal, isPartItself)
    ];
    return [
        ...betterFits.map((stage) => ({ ...stage, isSubset: true })),
        ...createKindStages(allKinds, matchAny(fitment.sameLine, fitment.universal))
    ];
}

/** Matches a name that has the words of a part's phrase with others between them: "Lò xo hồi vị chân chống". */
function matchScatteredPhrase(term: QueryTerm, { vocabulary }: SearchLexicon): string {
    const phrases = [term.tokens, ...term.ids.map((kind) => tokenize(getKindLabel(kind)))];
    const conditions = phrases
        .filter((tokens) => tokens.length > 1)
        .map((tokens) =>
            decomposePhrase(tokens, vocabulary).map((piece, index) => {
                if (piece.type === 'part')
                    return matchAny(...piece.ids.map(index === 0 ? LEXEMES.kind : LEXEMES.mention));
                return matchAll(
                    ...piece.tokens.map((token) =>
                        index === 0 ? LEXEMES.firstWord(token.folded) : getAccentedLexeme(token)
                    )
                );
            })
        );
    return matchAny(...conditions.map((pieces) => matchAll(...pieces)));
}

function buildPartStages(
    term: QueryTerm,
    fitment: FitmentConditions,
    preferred: string,
    lexicon: SearchLexicon
): Stage[] {
    const anyFit = matchAny(fitment.sameLine, fitment.universal);
    return [
        ...buildKindStages(term.ids, fitment, preferred),
        { tsquery: matchAll(matchScatteredPhrase(term, lexicon), anyFit), isSecondary: true },
        { tsquery: matchAll(matchAny(...term.ids.map(LEXEMES.mention)), anyFit), isSecondary: true }
    ];
}

/** The number itself, the numbers that supersede it, then numbers that contain it. */
function buildPartNumberStages(term: QueryTerm): Stage[] {
    return [listPartKeys(term.label), term.ids]
        .map((partKeys) => ({ tsquery: matchAny(...partKeys.map(LEXEMES.partKey)) }))
        .concat({ tsquery: ANYTHING });
}

/** Plain token search: names that begin with the words, names that have their accents, then the rest. */
function buildWordStages(terms: QueryTerm[], fitment: FitmentConditions, preferred: string): Stage[] {
    const words = terms.flatMap((term) => (term.type === 'word' ? term.tokens : []));
    const beginsWithWords = words[0]
        ? matchAll(LEXEMES.firstWord(getAccentedKey(words[0])), matchPhrase(words.slice(0, 2).map(getAccentedLexeme)))
        : NOTHING;
    const hasSubject = terms.some(({ type }) => type === 'word' || type === 'size');
    return [
        matchAll(fitment.plausible, preferred, beginsWithWords),
        matchAll(fitment.exact, preferred),
        matchAll(fitment.plausible, preferred),
        fitment.sameLine,
        hasSubject ? fitment.universal : NOTHING
    ].map((tsquery) => ({ tsquery }));
}

/** Returns the stages of a query, best first. Every stage also requires `filter`. */
export function buildStages({ terms, bike, lexicon }: StageInput, filter: string): Stage[] {
    const subject = terms.find(({ type }) => type === 'part' || type === 'symptom');
    const partNumber = terms.find(({ type }) => type === 'partNumber');
    const fitment = buildFitmentConditions(terms, bike, lexicon);
    const { required, preferred } = mergeConditions(
        terms.filter((term) => term !== subject).map((term) => buildTermCondition(term, terms))
    );

    let stages: Stage[];
    if (subject?.type === 'symptom')
        stages = subject.ids.flatMap((kind) => buildKindStages([kind], fitment, preferred));
    else if (subject) stages = buildPartStages(subject, fitment, preferred, lexicon);
    else if (partNumber) stages = buildPartNumberStages(partNumber);
    else stages = buildWordStages(terms, fitment, preferred);

    return stages
        .filter((stage, index) => stages.findIndex(({ tsquery }) => tsquery === stage.tsquery) === index)
        .map((stage) => ({ ...stage, tsquery: matchAll(required, filter, stage.tsquery) }))
        .filter((stage) => stage.tsquery !== NOTHING);
}

export function matchAnyStage(stages: Stage[]): string {
    return matchAny(...stages.map((stage) => stage.tsquery));
}

/** Equals `matchAnyStage` when no stage of a kind is left out, and is several times shorter. */
export function matchAnyResult(stages: Stage[]): string {
    return matchAnyStage(stages.filter((stage) => !stage.isSubset));
}
