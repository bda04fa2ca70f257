import { formatModelYears, MAX_PAGE_SIZE, vehicleRoutes } from '@kho-zin/contract';
import { Select, Text, type SelectProps } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { useApiQuery, useDebouncedSearch } from '../../hooks';

/** Searches the server by code, name or year. The field itself shows only the code. */
export function ModelCodeSelect({ value, ...selectProps }: SelectProps): ReactElement {
    const [searchText, setSearchText] = useState('');
    const q = useDebouncedSearch(searchText === value ? '' : searchText);
    const models =
        useApiQuery(vehicleRoutes.listModelCodes, { query: { q, limit: MAX_PAGE_SIZE } }, { keepsPreviousData: true })
            .data?.items ?? [];
    const descriptions = new Map(models.map((model) => [model.code, `${model.name} ${formatModelYears(model)}`]));
    return (
        <Select
            searchable
            data={[...new Set([...descriptions.keys(), ...(value ? [value] : [])])]}
            filter={({ options }) => options}
            renderOption={({ option }) => (
                <>
                    <Text fw={700} miw={40}>
                        {option.value}
                    </Text>
                    <Text>{descriptions.get(option.value)}</Text>
                </>
            )}
            comboboxProps={{ width: 320, position: 'bottom-start' }}
            value={value || null}
            onSearchChange={setSearchText}
            {...selectProps}
        />
    );
}
