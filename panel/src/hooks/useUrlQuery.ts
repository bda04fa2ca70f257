import { useLocation, useSearchParams } from 'react-router';
import { z } from 'zod';

type QueryValues = Record<string, string>;
export type QueryChanges = Record<string, string | number | boolean | null | undefined>;

const historyStateSchema = z.object({ cursorHistories: z.record(z.string(), z.array(z.string())) });

export interface UrlQuery {
    /** The valid, non-empty value of each field: from the URL, else `defaults`, else the schema's default. */
    values: QueryValues;
    /** The fields that the URL sets to something other than their default. */
    changedNames: string[];
    /** Cursors of the pages before the current one. Kept in the history entry, so it survives a reload. */
    cursorHistory: string[];
    /** `null` clears a field and `undefined` restores its default. */
    applyQueryChanges: (changes: QueryChanges, cursorHistory: string[]) => void;
}

/** Stores the fields of a route's query schema in the page URL, each under `prefix` + its name. */
export function useUrlQuery(schema: z.ZodObject, defaults: QueryChanges, prefix: string): UrlQuery {
    const [searchParams, setSearchParams] = useSearchParams();
    const cursorHistories = historyStateSchema.safeParse(useLocation().state).data?.cursorHistories;
    const getDefault = (name: string): string =>
        String(defaults[name] ?? schema.shape[name]?.safeParse(undefined).data ?? '');

    const values: QueryValues = {};
    for (const [name, fieldSchema] of Object.entries(schema.shape)) {
        const urlValue = searchParams.get(prefix + name);
        const isUsable = urlValue !== null && (urlValue === '' || fieldSchema.safeParse(urlValue).success);
        const value = isUsable ? urlValue : getDefault(name);
        if (value !== '') values[name] = value;
    }

    function applyQueryChanges(changes: QueryChanges, cursorHistory: string[]): void {
        // The address bar is read instead of `searchParams`, which lags until the router's transition commits.
        const nextParams = new URLSearchParams(window.location.search);
        for (const [name, change] of Object.entries(changes)) {
            const value = String(change ?? '');
            if (change === undefined || value === getDefault(name)) nextParams.delete(prefix + name);
            else nextParams.set(prefix + name, value);
        }
        const state = { cursorHistories: { ...cursorHistories, [prefix]: cursorHistory } };
        setSearchParams(nextParams, { state, replace: true, preventScrollReset: true });
    }

    return {
        values,
        changedNames: Object.keys(values).filter((name) => values[name] !== getDefault(name)),
        cursorHistory: cursorHistories?.[prefix] ?? [],
        applyQueryChanges
    };
}
