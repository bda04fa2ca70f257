import type { SearchTermType } from '@kho-zin/contract';
import type { Timestamp } from './column-types';

export interface SearchTables {
    searchDocuments: {
        productId: number;
        lexiconVersion: number;
        /** Unique, lowest first. A trigger on `stock` keeps it current. */
        rank: number;
        storeId: string;
        isArchived: boolean;
        /** The kind of part that the listing is; empty when its name has none. */
        kind: string;
        lexemes: string;
    };
    searchTerms: {
        id: string;
        phrase: string;
        foldedPhrase: string;
        type: SearchTermType;
        /** Kind ids, or the key of a model line. */
        targets: string[];
        createdAt: Timestamp;
    };
    searchMisses: {
        id: string;
        query: string;
        foldedQuery: string;
        ignoredWords: string[];
        searchCount: number;
        lastSearchedAt: Timestamp;
    };
}
