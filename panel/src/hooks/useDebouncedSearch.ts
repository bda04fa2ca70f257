import { useDebouncedValue } from '@mantine/hooks';

const SEARCH_DEBOUNCE_MS = 250;

/** Returns `searchText` once typing pauses, for a field that loads its options from the server. */
export function useDebouncedSearch(searchText: string): string {
    const [debouncedText] = useDebouncedValue(searchText, SEARCH_DEBOUNCE_MS);
    return debouncedText;
}
