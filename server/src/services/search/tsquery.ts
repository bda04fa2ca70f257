// Builds tsquery literals from quoted lexemes.
export const NOTHING = "'x:nothing'";
export const ANYTHING = `!${NOTHING}`;

function combineOperands(operands: string[], operator: string, identity: string): string {
    const distinctOperands = [...new Set(operands)].filter((operand) => operand !== identity);
    return distinctOperands.length > 1 ? `(${distinctOperands.join(operator)})` : (distinctOperands[0] ?? identity);
}

export function matchAll(...operands: string[]): string {
    return operands.includes(NOTHING) ? NOTHING : combineOperands(operands, '&', ANYTHING);
}

export function matchAny(...operands: string[]): string {
    return operands.includes(ANYTHING) ? ANYTHING : combineOperands(operands, '|', NOTHING);
}

export function matchNone(...operands: string[]): string {
    return `!${matchAny(...operands)}`;
}

export function matchPhrase(lexemes: string[]): string {
    return lexemes.length > 1 ? `(${lexemes.join('<->')})` : (lexemes[0] ?? NOTHING);
}

export function matchPrefix(lexeme: string): string {
    return `${lexeme}:*`;
}

export interface DocumentQuery {
    tsquery: string;
    /**
     * Together they match at least what `tsquery` matches. GIN tests every lexeme of a query for every candidate, so
     * several short scans cost less than a long one.
     */
    indexTsqueries: string[];
}

export function createDocumentQuery(tsquery: string): DocumentQuery {
    return { tsquery, indexTsqueries: [tsquery] };
}

export function restrictQuery({ tsquery, indexTsqueries }: DocumentQuery, condition: string): DocumentQuery {
    return {
        tsquery: matchAll(condition, tsquery),
        indexTsqueries: indexTsqueries.map((indexTsquery) => matchAll(condition, indexTsquery))
    };
}
