import { foldText } from '@kho-zin/contract';
import { createAccountStore } from './createAccountStore';

const MAX_RECENT_SEARCHES = 8;

/** Newest first. */
export const useRecentSearchStore = createAccountStore<{ queries: string[] }>('recent-searches', () => ({
    queries: []
}));

function listOtherQueries(query: string): string[] {
    return useRecentSearchStore.getState().queries.filter((recentQuery) => foldText(recentQuery) !== foldText(query));
}

export function addRecentSearch(query: string): void {
    if (query)
        useRecentSearchStore.setState({ queries: [query, ...listOtherQueries(query)].slice(0, MAX_RECENT_SEARCHES) });
}

export function removeRecentSearch(query: string): void {
    useRecentSearchStore.setState({ queries: listOtherQueries(query) });
}

export function clearRecentSearches(): void {
    useRecentSearchStore.setState({ queries: [] });
}
