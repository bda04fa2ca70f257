import type { DiagramImage } from '@kho-zin/contract';
import { Badge } from '@mantine/core';
import { useRef, type MouseEvent, type ReactElement } from 'react';
import type { SpotPosition } from './diagram-document';
import classes from './editor.module.css';
import { SpotMarker } from './SpotMarker';
import type { DiagramEditorState } from './useDiagramEditor';

interface EditorCanvasProps {
    image: DiagramImage;
    zoom: number;
    editor: DiagramEditorState;
}

export function EditorCanvas({ image, zoom, editor }: EditorCanvasProps): ReactElement {
    const { document, tool, selected, nextNo } = editor;
    const stageRef = useRef<HTMLDivElement>(null);
    const aspectRatio = image.width / image.height;

    function getPointerPosition({ clientX, clientY }: MouseEvent): SpotPosition {
        const { left, top, width, height } = stageRef.current?.getBoundingClientRect() ?? new DOMRect();
        return { x: (clientX - left) / width, y: (clientY - top) / height };
    }

    function placeSpot(event: MouseEvent): void {
        if (event.shiftKey && selected) editor.addSpot(selected.no, getPointerPosition(event));
        else if (tool === 'add') editor.addSpot(nextNo, getPointerPosition(event));
    }

    return (
        <>
            <div className={classes.viewport}>
                <div
                    ref={stageRef}
                    className={classes.stage}
                    data-tool={tool}
                    style={{ width: `calc(min(100cqw, 100cqh * ${aspectRatio}) * ${zoom} - 2px)` }}
                >
                    <img
                        src={image.url}
                        alt="Hình sơ đồ"
                        draggable={false}
                        style={{ aspectRatio }}
                        onClick={placeSpot}
                    />
                    {selected?.spot && (
                        <div
                            className={classes.guides}
                            style={{ width: `${selected.spot.x * 100}%`, height: `${selected.spot.y * 100}%` }}
                        />
                    )}
                    {document.spots.map((spot, index) => (
                        <SpotMarker
                            key={index}
                            spot={spot}
                            spotIndex={index}
                            editor={editor}
                            getPointerPosition={getPointerPosition}
                        />
                    ))}
                </div>
            </div>
            {tool === 'add' && <Badge className={classes.hint}>Bấm lên hình để đặt số {nextNo}</Badge>}
        </>
    );
}
