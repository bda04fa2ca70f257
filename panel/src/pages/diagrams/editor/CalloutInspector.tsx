import { Button, Group, Kbd, Stack, Text } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { IoCreateOutline, IoTrashOutline } from 'react-icons/io5';
import { SectionCard } from '../../../components';
import { CoordinateField, NumberField, PartNumberField, type CalloutFieldProps } from './CalloutFields';
import { CalloutRowsModal } from './CalloutRowsModal';
import classes from './editor.module.css';
import type { DiagramEditorState } from './useDiagramEditor';

function ShortcutHelp(): ReactElement {
    return (
        <Stack gap="xs">
            <Text fw={700} fz={16}>
                Chọn một số để sửa
            </Text>
            <Group gap="xs" fz="xs" c="dimmed" style={{ columnGap: 24 }}>
                <span>
                    <Kbd>← ↑ → ↓</Kbd> dịch số 0,1% (giữ Shift: 1%)
                </span>
                <span>
                    <Kbd>Shift</Kbd> + bấm lên hình: thêm vị trí cho số đang chọn
                </span>
                <span>
                    <Kbd>Delete</Kbd> xóa số
                </span>
                <span>
                    <Kbd>Ctrl Z</Kbd> hoàn tác
                </span>
                <span>
                    <Kbd>Ctrl S</Kbd> lưu
                </span>
            </Group>
        </Stack>
    );
}

function CalloutForm(props: CalloutFieldProps): ReactElement {
    const { no, spot, rows } = props.callout;
    const [isEditingRows, setIsEditingRows] = useState(false);
    return (
        <>
            <Group gap="xs" wrap="nowrap" h={28}>
                <span className={classes.number} data-selected>
                    {no}
                </span>
                <Text fw={700} fz={16} truncate>
                    {rows[0]?.name || 'Chưa có tên'}
                </Text>
                <Text size="xs" c="dimmed" flex={1} truncate>
                    {spot ? 'Kéo số trên hình để đổi vị trí' : 'Bấm lên hình để đặt số này'}
                </Text>
                <Button
                    size="xs"
                    variant="subtle"
                    color="gray"
                    px={6}
                    flex="none"
                    leftSection={<IoCreateOutline size={16} />}
                    onClick={() => setIsEditingRows(true)}
                >
                    Tên và biến thể
                </Button>
                <Button
                    size="xs"
                    variant="subtle"
                    color="red"
                    px={6}
                    flex="none"
                    leftSection={<IoTrashOutline size={16} />}
                    onClick={props.editor.deleteSelected}
                >
                    {spot ? 'Xóa số' : 'Xóa dòng'}
                </Button>
            </Group>
            <div className={classes.inspectorFields}>
                <NumberField {...props} />
                <PartNumberField {...props} />
                <CoordinateField {...props} axis="x" />
                <CoordinateField {...props} axis="y" />
            </div>
            {isEditingRows && <CalloutRowsModal {...props} onClose={() => setIsEditingRows(false)} />}
        </>
    );
}

export function CalloutInspector({ editor }: { editor: DiagramEditorState }): ReactElement {
    return (
        <SectionCard className={classes.inspector}>
            {editor.selected ? (
                <CalloutForm key={editor.selected.spotIndex} editor={editor} callout={editor.selected} />
            ) : (
                <ShortcutHelp />
            )}
        </SectionCard>
    );
}
