import { MAX_PAGE_SIZE, searchTextSchema, storeRoutes } from '@kho-zin/contract';
import { Select, type SelectProps } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { useApiQuery, useDebouncedSearch } from '../../hooks';

/** Picks a store by id, searching on the server. */
export function StoreSelect({ value, ...selectProps }: SelectProps): ReactElement {
    const [searchText, setSearchText] = useState('');
    const selectedStore = useApiQuery(storeRoutes.getManagedStore, value ? { params: { id: value } } : null).data;
    // Mantine puts the selected name into the search box; that is not a search.
    const q = useDebouncedSearch(searchText === selectedStore?.name ? '' : searchText);
    const query = { q, sort: 'name', direction: 'asc', limit: MAX_PAGE_SIZE } as const;
    const matches =
        useApiQuery(storeRoutes.listManagedStores, { query }, { keepsPreviousData: true }).data?.items ?? [];
    const stores = !selectedStore || matches.some(({ id }) => id === value) ? matches : [...matches, selectedStore];
    return (
        <Select
            searchable
            value={value}
            data={stores.map(({ id, name }) => ({ value: id, label: name }))}
            filter={({ options }) => options}
            maxLength={searchTextSchema.maxLength ?? undefined}
            nothingFoundMessage="Không có cửa hàng nào"
            onSearchChange={setSearchText}
            {...selectProps}
        />
    );
}
