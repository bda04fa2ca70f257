import { tokenizeText } from '@kho-zin/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { buildContainsPattern } from '../../db';

/** True when each word of `query` begins a word of `foldedText`. */
export function buildWordCondition(foldedText: RawBuilder<unknown>, query: string): RawBuilder<SqlBool> {
    // Tokens hold only letters and digits, so they need no escaping.
    const tokens = tokenizeText(query);
    // LIKE rules out most rows more cheaply than the regular expression.
    return sql`((${foldedText}) like all(${tokens.map(buildContainsPattern)}::text[])
        and (${foldedText}) ~ all(${tokens.map((token) => `\\m${token}`)}::text[]))`;
}
