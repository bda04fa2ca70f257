import { diagramAdminRoutes, MAX_IMAGE_BYTES } from '@kho-zin/contract';
import { Box, Button, Group, Modal, Stack, Text } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import type { IconType } from 'react-icons';
import {
    IoAdd,
    IoAddCircleOutline,
    IoArrowRedoOutline,
    IoArrowUndoOutline,
    IoClipboardOutline,
    IoImageOutline,
    IoMoveOutline,
    IoRemove
} from 'react-icons/io5';
import { ErrorAlert, FileDropArea, IconButton, SectionCard } from '../../../components';
import { useApiMutation } from '../../../hooks';
import { replaceImage } from './diagram-document';
import classes from './editor.module.css';
import { EditorCanvas } from './EditorCanvas';
import type { DiagramEditorState } from './useDiagramEditor';

const IMAGE_EXTENSIONS = ['.png', '.jpg', '.jpeg', '.webp', '.svg'];
const ZOOM_STEP = 0.5;
const MAX_ZOOM = 4;

function ToolButton({
    icon: Icon,
    label,
    isActive,
    onClick
}: {
    icon: IconType;
    label: string;
    isActive?: boolean;
    onClick: () => void;
}): ReactElement {
    return (
        <Button
            size="xs"
            px={10}
            variant={isActive ? 'filled' : 'light'}
            color={isActive ? undefined : 'gray'}
            aria-pressed={isActive}
            leftSection={<Icon size={15} />}
            onClick={onClick}
        >
            {label}
        </Button>
    );
}

function DrawingUpload({ editor, onUploaded }: { editor: DiagramEditorState; onUploaded?: () => void }): ReactElement {
    const upload = useApiMutation(diagramAdminRoutes.uploadDiagramImage, {
        successMessage: ({ detectedSpots: { length } }) =>
            length > 0 ? `Đã tự đặt ${length} số theo tệp SVG` : 'Đã tải ảnh lên',
        onSuccess: (uploadedImage) => {
            editor.edit((document) => replaceImage(document, uploadedImage));
            if (uploadedImage.detectedSpots.length > 0) editor.setTool('move');
            onUploaded?.();
        }
    });
    return (
        <Stack gap="xs">
            <FileDropArea
                title="Hình sơ đồ"
                extensions={IMAGE_EXTENSIONS}
                maxBytes={MAX_IMAGE_BYTES}
                uploadPercent={upload.isPending ? upload.uploadPercent : undefined}
                // The refusal is shown under the drop area instead of in a toast.
                onFile={(file) => upload.mutateAsync({ file }).catch(() => undefined)}
            />
            <ErrorAlert error={upload.error} />
            <Text size="xs" c="dimmed" ta="center">
                Các số viết bằng chữ trong tệp SVG được tự đặt vào đúng vị trí.
            </Text>
        </Stack>
    );
}

export function DrawingCard({
    editor,
    onPasteList
}: {
    editor: DiagramEditorState;
    onPasteList: () => void;
}): ReactElement {
    const { tool, setTool, undo, redo } = editor;
    const { image } = editor.document;
    const [zoom, setZoom] = useState(1);
    const [isReplacingImage, setIsReplacingImage] = useState(false);
    return (
        <SectionCard isFlush className={classes.canvasCard}>
            <Group justify="space-between" gap="xs" className={classes.toolbar}>
                <Group gap="xs">
                    <ToolButton
                        icon={IoMoveOutline}
                        label="Di chuyển"
                        isActive={tool === 'move'}
                        onClick={() => setTool('move')}
                    />
                    <ToolButton
                        icon={IoAddCircleOutline}
                        label="Thêm số"
                        isActive={tool === 'add'}
                        onClick={() => setTool('add')}
                    />
                    {image && (
                        <ToolButton icon={IoImageOutline} label="Đổi ảnh" onClick={() => setIsReplacingImage(true)} />
                    )}
                    <ToolButton icon={IoClipboardOutline} label="Dán bảng" onClick={onPasteList} />
                </Group>
                <Group gap="xs">
                    <IconButton icon={IoArrowUndoOutline} label="Hoàn tác" disabled={!undo} onClick={undo} />
                    <IconButton icon={IoArrowRedoOutline} label="Làm lại" disabled={!redo} onClick={redo} />
                    <IconButton
                        icon={IoRemove}
                        label="Thu nhỏ"
                        ml="md"
                        disabled={zoom === 1}
                        onClick={() => setZoom(zoom - ZOOM_STEP)}
                    />
                    <Text fz={13} fw={600}>
                        {zoom * 100}%
                    </Text>
                    <IconButton
                        icon={IoAdd}
                        label="Phóng to"
                        disabled={zoom === MAX_ZOOM}
                        onClick={() => setZoom(zoom + ZOOM_STEP)}
                    />
                </Group>
            </Group>
            {image ? (
                <EditorCanvas image={image} zoom={zoom} editor={editor} />
            ) : (
                <Box m="auto" w="min(30rem, 90%)">
                    <DrawingUpload editor={editor} />
                </Box>
            )}
            <Modal opened={isReplacingImage} title="Đổi ảnh sơ đồ" size="lg" onClose={() => setIsReplacingImage(false)}>
                <DrawingUpload editor={editor} onUploaded={() => setIsReplacingImage(false)} />
            </Modal>
        </SectionCard>
    );
}
