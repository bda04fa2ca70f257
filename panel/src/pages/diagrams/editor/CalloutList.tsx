import { getPartKey, isDiagramRowComplete, listCalloutNumbers } from '@kho-zin/contract';
import { Box, Button, Group, Text, UnstyledButton } from '@mantine/core';
import { useElementSize } from '@mantine/hooks';
import { useEffect, useState, type ReactElement } from 'react';
import { IoAlertCircle, IoCheckmarkCircle, IoChevronBack, IoChevronForward, IoListOutline } from 'react-icons/io5';
import { EmptyState, IconButton, SectionCard, ToneBadge } from '../../../components';
import type { DiagramDocument } from './diagram-document';
import classes from './editor.module.css';
import type { DiagramEditorState } from './useDiagramEditor';

const ITEM_HEIGHT = 48;

interface CalloutEntry {
    no: number;
    name: string;
    partNumbers: string;
    isPlaced: boolean;
    problem: string | undefined;
}

function describeCallout(document: DiagramDocument, no: number): CalloutEntry {
    const rows = document.rows.filter((row) => row.no === no);
    const isPlaced = document.spots.some((spot) => spot.no === no);
    function findProblem(): string | undefined {
        if (rows.length === 0 || rows.some((row) => !getPartKey(row.partNo))) return 'Chưa gắn mã phụ tùng';
        if (!rows.every(isDiagramRowComplete)) return 'Chưa có tên phụ tùng';
        return isPlaced ? undefined : 'Chưa đặt lên hình';
    }
    const partNumbers = rows.length > 1 ? `${rows.length} biến thể` : (rows[0]?.partNo ?? '');
    return { no, name: rows[0]?.name || `Số ${no}`, partNumbers, isPlaced, problem: findProblem() };
}

function CalloutItem({ entry, editor }: { entry: CalloutEntry; editor: DiagramEditorState }): ReactElement {
    const { no, name, partNumbers, isPlaced, problem } = entry;
    const isSelected = editor.selected?.no === no;
    function selectCallout(): void {
        editor.select(no);
        if (!isPlaced) editor.setTool('add');
    }
    return (
        <UnstyledButton className={classes.listItem} aria-current={isSelected} onClick={selectCallout}>
            <span className={classes.number} data-selected={isSelected}>
                {no}
            </span>
            <Box flex={1} miw={0}>
                <Text fz={13} lh={1.4} fw={600} truncate>
                    {name}
                </Text>
                <Text size="xs" lh={1.4} c={problem ? 'amber' : 'dimmed'} fw={problem ? 600 : 400} truncate>
                    {problem ?? partNumbers}
                </Text>
            </Box>
            {problem ? (
                <IoAlertCircle size={18} color="var(--kz-amber-hue)" />
            ) : (
                <IoCheckmarkCircle size={18} color="var(--kz-green)" />
            )}
        </UnstyledButton>
    );
}

export function CalloutList({
    editor,
    onPasteList
}: {
    editor: DiagramEditorState;
    onPasteList: () => void;
}): ReactElement {
    const { document, selected } = editor;
    const entries = listCalloutNumbers([...document.spots, ...document.rows]).map((no) =>
        describeCallout(document, no)
    );
    const { ref: listRef, height } = useElementSize();
    const pageSize = Math.max(1, Math.floor(height / ITEM_HEIGHT));

    const selectedIndex = entries.findIndex(({ no }) => no === selected?.no);
    const [visibleIndex, setVisibleIndex] = useState(0);
    useEffect(() => {
        if (selectedIndex >= 0) setVisibleIndex(selectedIndex);
    }, [selectedIndex]);
    const startIndex = Math.max(0, Math.floor(Math.min(visibleIndex, entries.length - 1) / pageSize) * pageSize);
    const endIndex = Math.min(startIndex + pageSize, entries.length);
    const completeCount = entries.filter(({ problem }) => !problem).length;

    return (
        <SectionCard
            title="Danh sách số"
            isFlush
            className={classes.listCard}
            actions={
                <ToneBadge tone="neutral">
                    Đã gắn {completeCount}/{entries.length}
                </ToneBadge>
            }
        >
            <div ref={listRef} className={classes.list}>
                {entries.slice(startIndex, endIndex).map((entry) => (
                    <CalloutItem key={entry.no} entry={entry} editor={editor} />
                ))}
                {entries.length === 0 && (
                    <EmptyState
                        icon={IoListOutline}
                        title="Chưa có phụ tùng"
                        description="Sao chép bảng phụ tùng từ Excel rồi dán vào đây."
                        action={
                            <Button variant="outline" onClick={onPasteList}>
                                Dán danh sách
                            </Button>
                        }
                    />
                )}
            </div>
            {entries.length > 0 && (
                <Group gap={0} className={classes.listFooter}>
                    <Text size="xs" c="dimmed" flex={1}>
                        {startIndex + 1}–{endIndex} trong {entries.length}
                    </Text>
                    <IconButton
                        icon={IoChevronBack}
                        label="Trang trước"
                        variant="transparent"
                        color="brand"
                        bg="none"
                        disabled={startIndex === 0}
                        onClick={() => setVisibleIndex(startIndex - 1)}
                    />
                    <IconButton
                        icon={IoChevronForward}
                        label="Trang sau"
                        variant="transparent"
                        color="brand"
                        bg="none"
                        disabled={endIndex === entries.length}
                        onClick={() => setVisibleIndex(endIndex)}
                    />
                </Group>
            )}
        </SectionCard>
    );
}
