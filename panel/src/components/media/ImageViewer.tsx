import { Group, Modal, Text } from '@mantine/core';
import { useLayoutEffect, useRef, useState, type PointerEvent, type ReactElement } from 'react';
import { IoAdd, IoReloadOutline, IoRemove } from 'react-icons/io5';
import { Z_INDEXES } from '../../theme/z-indexes';
import { IconButton } from '../page/IconButton';
import classes from './media.module.css';

const MIN_ZOOM = 1;
const MAX_ZOOM = 4;
const ZOOM_STEP = 0.5;

interface ImageViewerProps {
    src: string;
    title: string;
    isOpen: boolean;
    onClose: () => void;
}

function panViewport(event: PointerEvent<HTMLElement>): void {
    const isMouseDrag = event.pointerType === 'mouse' && event.buttons === 1;
    if (isMouseDrag) event.currentTarget.scrollBy(-event.movementX, -event.movementY);
}

function ZoomableImage({ src, title }: Pick<ImageViewerProps, 'src' | 'title'>): ReactElement {
    const [zoom, setZoom] = useState(MIN_ZOOM);
    const [quarterTurnCount, setQuarterTurnCount] = useState(0);
    const viewportRef = useRef<HTMLDivElement>(null);
    const zoomPercent = `${zoom * 100}%`;

    useLayoutEffect(() => {
        const viewport = viewportRef.current;
        viewport?.scrollTo(
            (viewport.scrollWidth - viewport.clientWidth) / 2,
            (viewport.scrollHeight - viewport.clientHeight) / 2
        );
    }, [zoom]);

    return (
        <>
            <div ref={viewportRef} className={classes.viewport} tabIndex={0} onPointerMove={panViewport}>
                <div className={classes.canvas} style={{ width: zoomPercent, height: zoomPercent }}>
                    <img
                        src={src}
                        alt={title}
                        draggable={false}
                        data-sideways={quarterTurnCount % 2 === 1}
                        style={{ rotate: `${quarterTurnCount * 90}deg` }}
                    />
                </div>
            </div>
            <Group justify="center" gap="xs" mt="sm">
                <IconButton
                    icon={IoRemove}
                    label="Thu nhỏ"
                    disabled={zoom === MIN_ZOOM}
                    onClick={() => setZoom(zoom - ZOOM_STEP)}
                />
                <Text fw={600} w={48} ta="center">
                    {zoomPercent}
                </Text>
                <IconButton
                    icon={IoAdd}
                    label="Phóng to"
                    disabled={zoom === MAX_ZOOM}
                    onClick={() => setZoom(zoom + ZOOM_STEP)}
                />
                <IconButton
                    icon={IoReloadOutline}
                    label="Xoay ảnh"
                    ml="md"
                    onClick={() => setQuarterTurnCount(quarterTurnCount + 1)}
                />
            </Group>
        </>
    );
}

export function ImageViewer({ src, title, isOpen, onClose }: ImageViewerProps): ReactElement {
    return (
        <Modal opened={isOpen} onClose={onClose} title={title} size="70rem" zIndex={Z_INDEXES.imageViewer}>
            <ZoomableImage src={src} title={title} />
        </Modal>
    );
}
