import {
    diagramAdminRoutes,
    formatErrorText,
    formatNumber,
    MAX_DIAGRAM_ROWS,
    MAX_PARTS_LIST_LENGTH,
    type DiagramRowInput,
    type ParsedPartsList
} from '@kho-zin/contract';
import { Alert, Button, Checkbox, Group, Modal, ScrollArea, Stack, Table, Textarea } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { useState, type ReactElement } from 'react';
import { ErrorAlert } from '../../../components';
import { useApiQuery } from '../../../hooks';
import { replaceCalloutRows } from './diagram-document';
import type { DiagramEditorState } from './useDiagramEditor';

const PARSE_DEBOUNCE_MS = 300;

const COLUMN_LABELS: Record<keyof DiagramRowInput, string> = {
    no: 'Số',
    partNo: 'Mã phụ tùng',
    name: 'Tên',
    quantity: 'Số lượng',
    note: 'Ghi chú'
};

function ParsedRows({ rows, problems }: ParsedPartsList): ReactElement {
    return (
        <>
            {problems.length > 0 && (
                <Alert color="amber" title={`${problems.length} dòng sẽ bị bỏ qua`}>
                    <ScrollArea.Autosize mah={96} type="auto">
                        {problems.map(({ line, column, value }) => (
                            <div key={line}>
                                Dòng {line}, cột {COLUMN_LABELS[column]}:{' '}
                                {value ? `“${value}” không hợp lệ` : 'còn trống'}
                            </div>
                        ))}
                    </ScrollArea.Autosize>
                </Alert>
            )}
            {rows.length > 0 && (
                <ScrollArea.Autosize mah={220} type="auto">
                    <Table
                        stickyHeader
                        verticalSpacing={6}
                        data={{
                            head: Object.values(COLUMN_LABELS),
                            body: rows.map(({ no, partNo, name, quantity, note }) => [no, partNo, name, quantity, note])
                        }}
                    />
                </ScrollArea.Autosize>
            )}
        </>
    );
}

interface PartsListModalProps {
    editor: DiagramEditorState;
    isOpen: boolean;
    onClose: () => void;
}

/** Stays mounted, so that closing it keeps the pasted text. */
export function PartsListModal({ editor, isOpen, onClose }: PartsListModalProps): ReactElement {
    const [pastedText, setPastedText] = useState('');
    const [keepsOtherRows, setKeepsOtherRows] = useState(true);
    const [text] = useDebouncedValue(pastedText, PARSE_DEBOUNCE_MS);
    const isTooLong = text.length > MAX_PARTS_LIST_LENGTH;
    const { data: list, error } = useApiQuery(
        diagramAdminRoutes.parsePartsList,
        text.trim() && !isTooLong ? { body: { text } } : null,
        { staleTime: Infinity }
    );

    const pastedRows = list?.rows ?? [];
    const { rows } = keepsOtherRows ? replaceCalloutRows(editor.document, pastedRows) : { rows: pastedRows };
    const hasTooManyRows = rows.length > MAX_DIAGRAM_ROWS;

    function applyRows(): void {
        editor.edit(() => ({ rows }));
        setPastedText('');
        onClose();
    }

    return (
        <Modal opened={isOpen} title="Dán danh sách phụ tùng" size="xl" onClose={onClose}>
            <Stack>
                <Textarea
                    label="Nội dung sao chép từ bảng tính"
                    description="Không có dòng tiêu đề thì các cột theo thứ tự: Số, Mã phụ tùng, Tên, Số lượng, Ghi chú. Các dòng trùng số là biến thể."
                    rows={6}
                    data-autofocus
                    error={isTooLong && `Nội dung dài quá ${formatNumber(MAX_PARTS_LIST_LENGTH)} ký tự.`}
                    value={pastedText}
                    onChange={(event) => setPastedText(event.currentTarget.value)}
                />
                <ErrorAlert
                    error={
                        hasTooManyRows ? formatErrorText('parts_list_too_long', { max: MAX_DIAGRAM_ROWS }, 'vi') : error
                    }
                />
                {list && <ParsedRows {...list} />}
                <Group gap="xs">
                    {editor.document.rows.length > 0 && (
                        <Checkbox
                            label="Giữ các số không có trong bảng này"
                            checked={keepsOtherRows}
                            onChange={(event) => setKeepsOtherRows(event.currentTarget.checked)}
                        />
                    )}
                    <Button variant="default" ml="auto" onClick={onClose}>
                        Quay lại
                    </Button>
                    <Button
                        disabled={pastedRows.length === 0 || hasTooManyRows || text !== pastedText}
                        onClick={applyRows}
                    >
                        Dùng {pastedRows.length} dòng
                    </Button>
                </Group>
            </Stack>
        </Modal>
    );
}
