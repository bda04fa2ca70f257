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
import { ANYTHING, matchAll, matchAny, matchNone, matchPhrase, NOTHING, type DocumentQuery } from './tsquery';

/** Results are the matches of each stage in turn. Within a stage they follow the documents' rank: stock, then sales. */
export interface Stage extends DocumentQuery {
    /** Set when every match is of this kind, so that only its range of the index is walked. */
    kind?: string;
    /** The stage holds covers, bolts and other parts that only mention the searched one. */
    isSecondary?: boolean;
    /** A later stage has all of its matches, so it only affects their order. */
    isSubset?: boolean;
}

type StageDraft = Omit<Stage, 'indexTsqueries'>;

export interface StageInput {
    terms: QueryTerm[];
    bike?: ModelCodeRow;
    lexicon: SearchLexicon;
}

function createKindStages(kinds: string[], ...conditions: string[]): StageDraft[] {
    return kinds.map((kind) => ({ kind, tsquery: matchAll(LEXEMES.kind(kind), ...conditions) }));
}

/** The part itself by how well it fits, with the kinds that it may be sold under after it at each level. */
function buildKindStages(kinds: string[], fitment: FitmentConditions, preferred: string): StageDraft[] {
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
        ...betterFits.map(({ kind, tsquery }) => ({ kind, tsquery, isSubset: true })),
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
): StageDraft[] {
    const anyFit = matchAny(fitment.sameLine, fitment.universal);
    return [
        ...buildKindStages(term.ids, fitment, preferred),
        { tsquery: matchAll(matchScatteredPhrase(term, lexicon), anyFit), isSecondary: true },
        { tsquery: matchAll(matchAny(...term.ids.map(LEXEMES.mention)), anyFit), isSecondary: true }
    ];
}

/** The number itself, the numbers that supersede it, then numbers that contain it. */
function buildPartNumberStages(term: QueryTerm): StageDraft[] {
    return [listPartKeys(term.label), term.ids]
        .map((partKeys) => ({ tsquery: matchAny(...partKeys.map(LEXEMES.partKey)) }))
        .concat({ tsquery: ANYTHING });
}

/** Plain token search: names that begin with the words, names that have their accents, then the rest. */
function buildWordStages(terms: QueryTerm[], fitment: FitmentConditions, preferred: string): StageDraft[] {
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

    function buildDrafts(conditions: FitmentConditions): StageDraft[] {
        if (subject?.type === 'symptom')
            return subject.ids.flatMap((kind) => buildKindStages([kind], conditions, preferred));
        if (subject) return buildPartStages(subject, conditions, preferred, lexicon);
        return partNumber ? buildPartNumberStages(partNumber) : buildWordStages(terms, conditions, preferred);
    }

    const drafts = buildDrafts(fitment);
    const indexDrafts = fitment.forIndex && buildDrafts(fitment.forIndex);
    const stages: Stage[] = [];
    for (const [index, { kind, isSecondary, isSubset, tsquery: condition }] of drafts.entries()) {
        if (drafts.findIndex((draft) => draft.tsquery === condition) < index) continue;
        const tsquery = matchAll(required, filter, condition);
        const indexDraft = indexDrafts?.[index];
        const indexTsquery = indexDraft ? matchAll(required, filter, indexDraft.tsquery) : tsquery;
        if (tsquery !== NOTHING) stages.push({ kind, isSecondary, isSubset, tsquery, indexTsqueries: [indexTsquery] });
    }
    return stages;
}

/** Matches what any of `stages` matches, provided that no stage of a kind is left out. */
export function matchAnyResult(stages: Stage[]): DocumentQuery {
    const widestStages = stages.filter((stage) => !stage.isSubset);
    return {
        tsquery: matchAny(...widestStages.map((stage) => stage.tsquery)),
        indexTsqueries: [...new Set(widestStages.flatMap((stage) => stage.indexTsqueries))]
    };
}
