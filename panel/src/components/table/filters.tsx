import { matchesQuery, searchTextSchema, type LocalizedText } from '@kho-zin/contract';
import { CloseButton, SegmentedControl, Select, TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { IoSearchOutline } from 'react-icons/io5';
import type { FilterProps } from '../../hooks/useTableState';

const SEARCH_DEBOUNCE_MS = 300;
const MIN_SEARCHABLE_OPTION_COUNT = 9;

interface Option {
    value: string;
    label: string;
}

interface ChoiceFilterProps extends FilterProps {
    label: string;
    options: Option[];
}

/** Converts labels keyed by enum value to the options of a select or segmented control. */
export function createOptions(labels: Record<string, string | LocalizedText>): Option[] {
    return Object.entries(labels).map(([value, label]) => ({
        value,
        label: typeof label === 'string' ? label : label.vi
    }));
}

export function SearchFilter({ placeholder, value, onChange }: FilterProps & { placeholder: string }): ReactElement {
    const [text, setText] = useState(value ?? '');
    const emittedValueRef = useRef(value);
    const emitChange = useDebouncedCallback((nextText: string) => {
        emittedValueRef.current = nextText.trim() || null;
        onChange(emittedValueRef.current);
    }, SEARCH_DEBOUNCE_MS);

    // Only an external change, such as a filter reset, replaces the text; the echo of typing must not.
    useEffect(() => {
        if (value !== emittedValueRef.current) setText(value ?? '');
        emittedValueRef.current = value;
    }, [value]);

    function changeText(nextText: string): void {
        setText(nextText);
        emitChange(nextText);
    }

    return (
        <TextInput
            type="search"
            aria-label={placeholder}
            placeholder={placeholder}
            maxLength={searchTextSchema.maxLength ?? undefined}
            flex="1 1 15rem"
            maw={400}
            leftSection={<IoSearchOutline size={18} />}
            rightSection={text && <CloseButton size="sm" aria-label="Xóa từ khóa" onClick={() => changeText('')} />}
            value={text}
            onChange={(event) => changeText(event.currentTarget.value)}
        />
    );
}

export function SelectFilter({
    label,
    options,
    width = 180,
    value,
    onChange
}: ChoiceFilterProps & { width?: number }): ReactElement {
    const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;
    return (
        <Select
            aria-label={label}
            placeholder={label}
            data={options}
            w={width}
            clearable
            clearSectionMode="clear"
            searchable={isSearchable}
            filter={({ search }) => options.filter((option) => matchesQuery(option.label, search))}
            comboboxProps={{ width: 'max-content', position: 'bottom-start' }}
            styles={{ dropdown: { minWidth: width, maxWidth: 2 * width } }}
            value={value}
            onChange={(nextValue) => onChange(nextValue)}
        />
    );
}

/** `allLabel` names the leading segment that clears the filter; null omits that segment. */
export function SegmentedFilter({
    label,
    options,
    allLabel = 'Tất cả',
    value,
    onChange
}: ChoiceFilterProps & { allLabel?: string | null }): ReactElement {
    return (
        <SegmentedControl
            aria-label={label}
            data={allLabel === null ? options : [{ value: '', label: allLabel }, ...options]}
            value={value ?? ''}
            onChange={(nextValue) => onChange(nextValue || null)}
        />
    );
}
