import {
    calloutNoSchema,
    MAX_CALLOUT_NO,
    MAX_DIAGRAM_ROW_NAME_LENGTH,
    MAX_SKU_LENGTH,
    referenceRoutes,
    type DiagramRowInput
} from '@kho-zin/contract';
import { Autocomplete, NumberInput } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { IoSearchOutline } from 'react-icons/io5';
import { IntegerInput, ProductCell } from '../../../components';
import { useApiQuery, useDebouncedSearch } from '../../../hooks';
import { createEmptyRow, moveSpot, renumberCallout, replaceCalloutRows } from './diagram-document';
import type { DiagramEditorState, SelectedCallout } from './useDiagramEditor';

const SUGGESTION_COUNT = 6;

export interface CalloutFieldProps {
    editor: DiagramEditorState;
    callout: SelectedCallout;
}

/** Applies the number on blur, so that typing "12" does not pass through callout 1. */
export function NumberField({ editor, callout: { no, spotIndex } }: CalloutFieldProps): ReactElement {
    const [typedValue, setTypedValue] = useState<string | number>();
    function applyNumber(): void {
        const newNo = calloutNoSchema.safeParse(Number(typedValue)).data;
        setTypedValue(undefined);
        if (!newNo || newNo === no) return;
        editor.edit((document) => renumberCallout(document, no, spotIndex, newNo));
        editor.select(newNo, spotIndex);
    }
    return (
        <IntegerInput
            label="Số"
            max={MAX_CALLOUT_NO}
            clampBehavior="strict"
            value={typedValue ?? no}
            onChange={setTypedValue}
            onBlur={applyNumber}
            onKeyDown={(event) => event.key === 'Enter' && applyNumber()}
        />
    );
}

/** Edits the callout's first row. Choosing a part of the catalog also takes its name. */
export function PartNumberField({ editor, callout: { no, rows } }: CalloutFieldProps): ReactElement {
    const [row = createEmptyRow(no), ...variants] = rows;
    const [searchText, setSearchText] = useState('');
    const q = useDebouncedSearch(searchText.trim());
    const parts =
        useApiQuery(referenceRoutes.listReferenceParts, q ? { query: { q, limit: SUGGESTION_COUNT } } : null).data
            ?.items ?? [];
    const findPart = (partNo: string) => parts.find((part) => part.partNo === partNo);

    function updateRow(changes: Partial<DiagramRowInput>): void {
        editor.edit((document) => {
            const currentRow = document.rows.find((candidate) => candidate.no === no) ?? row;
            return replaceCalloutRows(document, [{ ...currentRow, ...changes }, ...variants]);
        }, `part-${no}`);
    }

    return (
        <Autocomplete
            label="Mã phụ tùng"
            placeholder="Gõ mã hoặc tên để tìm"
            maxLength={MAX_SKU_LENGTH}
            rightSection={<IoSearchOutline size={18} />}
            data={parts.map((part) => part.partNo)}
            filter={({ options }) => options}
            renderOption={({ option }) => {
                const part = findPart(option.value);
                return part && <ProductCell product={part} />;
            }}
            maxDropdownHeight={360}
            value={row.partNo}
            onChange={(partNo) => {
                setSearchText(partNo);
                updateRow({ partNo });
            }}
            onOptionSubmit={(partNo) =>
                updateRow({ name: findPart(partNo)?.name.slice(0, MAX_DIAGRAM_ROW_NAME_LENGTH) ?? row.name })
            }
        />
    );
}

export function CoordinateField({
    editor,
    callout: { spot, spotIndex },
    axis
}: CalloutFieldProps & { axis: 'x' | 'y' }): ReactElement {
    const percent = spot && Number((spot[axis] * 100).toFixed(1));
    function applyPercent(value: string | number): void {
        if (!spot || value === '' || Number(value) === percent) return;
        editor.edit(
            (document) => moveSpot(document, spotIndex, { ...spot, [axis]: (Number(value) || 0) / 100 }),
            `${axis}-${spotIndex}`
        );
    }
    return (
        <NumberInput
            label={axis === 'x' ? 'Ngang (X)' : 'Dọc (Y)'}
            suffix="%"
            max={100}
            step={0.1}
            clampBehavior="strict"
            decimalScale={1}
            fixedDecimalScale
            allowNegative={false}
            disabled={!spot}
            value={percent ?? ''}
            onChange={applyPercent}
        />
    );
}
