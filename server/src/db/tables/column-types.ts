import type { ColumnType } from 'kysely';

/** Read as an ISO 8601 string. */
export type Timestamp = ColumnType<string, Date | string, Date | string>;
export type NullableTimestamp = ColumnType<string | null, Date | string | null | undefined, Date | string | null>;

/** A jsonb column: read as `Value`, written as `JSON.stringify(value)`. */
export type Json<Value> = ColumnType<Value, string, string>;
export type NullableJson<Value> = ColumnType<Value | null, string | null | undefined, string | null>;
