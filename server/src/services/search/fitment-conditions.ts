import { getNameKey } from '@kho-zin/contract';
import { FLAGS, getBuiltInPhrases, joinFolded, LEXEMES, tokenize, type QueryTerm } from './analysis';
import type { ModelCodeRow } from './lexicon.repository';
import type { SearchLexicon } from './lexicon.service';
import { ANYTHING, matchAll, matchAny, matchNone, matchPhrase, NOTHING } from './tsquery';

/** Conditions on how well a listing fits. Each of the first three includes the one before it. */
export interface FitmentConditions {
    /** The listing states the model, and the year and engine size if any were asked for. */
    exact: string;
    /** It states the model, and no other year or engine size. */
    plausible: string;
    /** It states the model or its family. Its name may have another year, but its model codes may not. */
    sameLine: string;
    /** It states no model, as oils do. */
    universal: string;
    /** Wider conditions that do not list every code of the model line; set when these do. */
    forIndex?: FitmentConditions;
}

function matchCodes(codes: ModelCodeRow[]): string {
    return matchAny(...codes.map(({ code }) => LEXEMES.fittedCode(getNameKey(code))));
}

function matchModel(modelId: string, { models }: SearchLexicon): string {
    const model = models.get(modelId);
    if (!model) return NOTHING;
    const tokens = tokenize(model.label);
    // Documents record built-in models only, so a line that the catalog added is found by its words.
    const isBuiltIn = getBuiltInPhrases().findByKey(joinFolded(tokens));
    const words = isBuiltIn ? NOTHING : matchPhrase(tokens.map((token) => LEXEMES.word(token.folded)));
    return matchAny(...model.lineIds.map(LEXEMES.fittedLine), LEXEMES.namedModel(modelId), words);
}

function isGenerationTerm({ type }: QueryTerm): boolean {
    return type === 'year' || type === 'engineSize';
}

function isInGeneration({ yearFrom, yearTo, engineCc }: ModelCodeRow, { type, ids }: QueryTerm): boolean {
    const value = Number(ids[0]);
    return type === 'year' ? yearFrom <= value && value <= (yearTo ?? value) : (engineCc ?? value) === value;
}

/** Returns when a listing states the term's year or engine size, when it states none, and the codes that have it. */
function matchGeneration(
    term: QueryTerm,
    lineCodes: ModelCodeRow[]
): { stated: string; unstated: string; codes: ModelCodeRow[] } {
    const value = Number(term.ids[0]);
    const isYear = term.type === 'year';
    const codes = lineCodes.filter((code) => isInGeneration(code, term));
    return {
        stated: matchAny(matchCodes(codes), isYear ? LEXEMES.namedYear(value) : LEXEMES.namedEngineSize(value)),
        unstated: matchNone(matchCodes(lineCodes), isYear ? FLAGS.hasNamedYear : FLAGS.hasNamedEngineSize),
        codes
    };
}

/** Returns the models that `terms` name and the members of their families: "wave" is every Wave. */
function listModelIds(terms: QueryTerm[], bike: ModelCodeRow | undefined, { models }: SearchLexicon): string[] {
    const namedIds = terms.flatMap((term) => (term.type === 'model' ? term.ids : []));
    const modelIds = [...namedIds];
    models.forEach(({ family, lineIds }, id) => {
        if ((family && namedIds.includes(family)) || (bike && lineIds.includes(bike.modelLineId))) modelIds.push(id);
    });
    return modelIds;
}

function listLineCodes(modelIds: string[], lexicon: SearchLexicon): ModelCodeRow[] {
    const lineIds = modelIds.flatMap((id) => lexicon.models.get(id)?.lineIds ?? []);
    return lexicon.modelCodes.filter((code) => lineIds.includes(code.modelLineId));
}

/** Returns the model codes that have the model, year and engine size of `terms`. */
export function listMatchingCodes(terms: QueryTerm[], lexicon: SearchLexicon): ModelCodeRow[] {
    return listLineCodes(listModelIds(terms, undefined, lexicon), lexicon).filter((code) =>
        terms.filter(isGenerationTerm).every((term) => isInGeneration(code, term))
    );
}

export function buildFitmentConditions(
    terms: QueryTerm[],
    bike: ModelCodeRow | undefined,
    lexicon: SearchLexicon
): FitmentConditions {
    const modelIds = listModelIds(terms, bike, lexicon);
    const lineCodes = listLineCodes(modelIds, lexicon);
    const generations = terms.filter(isGenerationTerm).map((term) => matchGeneration(term, lineCodes));
    if (bike && generations.length === 0) {
        generations.push({ stated: matchCodes([bike]), unstated: matchNone(matchCodes(lineCodes)), codes: [bike] });
    }

    const hasModel = modelIds.length > 0;
    const model = hasModel ? matchAny(...modelIds.map((id) => matchModel(id, lexicon))) : ANYTHING;
    const families = modelIds.flatMap((id) => lexicon.models.get(id)?.family ?? []);
    const family = matchAny(model, ...families.map((id) => matchModel(id, lexicon)));
    const universal = hasModel
        ? matchAny(FLAGS.universal, ...lexicon.universalLineIds.map(LEXEMES.fittedLine))
        : NOTHING;
    const hasCodes = generations.length > 0 && lineCodes.length > 0;
    const exact = matchAll(model, ...generations.map(({ stated }) => stated));
    return {
        exact,
        plausible: matchAll(model, ...generations.map(({ stated, unstated }) => matchAny(stated, unstated))),
        sameLine: matchAll(
            family,
            ...generations
                .filter(({ codes }) => codes.length > 0)
                .map(({ stated }) => matchAny(stated, matchNone(matchCodes(lineCodes))))
        ),
        universal,
        forIndex: hasCodes ? { exact, plausible: model, sameLine: family, universal } : undefined
    };
}
