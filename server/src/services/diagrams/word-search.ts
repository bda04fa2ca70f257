import { tokenizeText } from '@kho-zin/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** True when each word of `query` begins a word of `foldedText`. */
export function buildWordCondition(foldedText: RawBuilder<unknown>, query: string): RawBuilder<SqlBool> {
    // Tokens hold only letters and digits, so they need no escaping.
    const tokens = tokenizeText(query);
    // LIKE rules out most rows at a tenth of the regular expression's cost.
    return sql`((${foldedText}) like all(${tokens.map((token) => `%${token}%`)}::text[])
        and (${foldedText}) ~ all(${tokens.map((token) => `\\m${token}`)}::text[]))`;
}
