import { tokenizeText } from '@kho-zin/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** True when each word of `query` begins a word of `foldedText`. */
export function buildWordCondition(foldedText: RawBuilder<unknown>, query: string): RawBuilder<SqlBool> {
    // Tokens hold only letters and digits, so they need no escaping.
    const patterns = tokenizeText(query).map((token) => `\\m${token}`);
    return sql`(${foldedText}) ~ all(${patterns}::text[])`;
}
