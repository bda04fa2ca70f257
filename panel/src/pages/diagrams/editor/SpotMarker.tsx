import type { DiagramSpot } from '@kho-zin/contract';
import { useEffect, useRef, type KeyboardEvent, type MouseEvent, type PointerEvent, type ReactElement } from 'react';
import { moveSpot, type SpotPosition } from './diagram-document';
import classes from './editor.module.css';
import type { DiagramEditorState } from './useDiagramEditor';

const NUDGE_STEP = 0.001;
const LARGE_NUDGE_STEP = 0.01;
const DRAG_THRESHOLD_PIXELS = 3;

const NUDGE_DIRECTIONS: Record<string, SpotPosition> = {
    ArrowLeft: { x: -1, y: 0 },
    ArrowRight: { x: 1, y: 0 },
    ArrowUp: { x: 0, y: -1 },
    ArrowDown: { x: 0, y: 1 }
};

interface SpotMarkerProps {
    spot: DiagramSpot;
    spotIndex: number;
    editor: DiagramEditorState;
    getPointerPosition: (event: MouseEvent) => SpotPosition;
}

export function SpotMarker({ spot, spotIndex, editor, getPointerPosition }: SpotMarkerProps): ReactElement {
    const markerRef = useRef<HTMLButtonElement>(null);
    const dragRef = useRef<{ start: PointerEvent; isActive: boolean }>(null);
    const isActive = editor.selected?.spotIndex === spotIndex;

    // Focusing scrolls a zoomed drawing to the spot and directs the arrow keys to it.
    useEffect(() => {
        if (isActive) markerRef.current?.focus();
    }, [isActive]);

    function startDrag(event: PointerEvent): void {
        event.currentTarget.setPointerCapture(event.pointerId);
        dragRef.current = { start: event, isActive: false };
        editor.select(spot.no, spotIndex);
    }

    function continueDrag(event: PointerEvent): void {
        const drag = dragRef.current;
        if (!drag) return;
        drag.isActive ||=
            Math.hypot(event.clientX - drag.start.clientX, event.clientY - drag.start.clientY) > DRAG_THRESHOLD_PIXELS;
        if (!drag.isActive) return;
        const position = getPointerPosition(event);
        editor.edit((document) => moveSpot(document, spotIndex, position), `drag-${drag.start.timeStamp}`);
    }

    function handleKeyDown(event: KeyboardEvent): void {
        if (event.key === 'Delete' || event.key === 'Backspace') return editor.deleteSelected();
        const direction = NUDGE_DIRECTIONS[event.key];
        if (!direction) return;
        event.preventDefault();
        const step = event.shiftKey ? LARGE_NUDGE_STEP : NUDGE_STEP;
        const position = { x: spot.x + direction.x * step, y: spot.y + direction.y * step };
        editor.edit((document) => moveSpot(document, spotIndex, position), `nudge-${spotIndex}`);
    }

    return (
        <button
            ref={markerRef}
            type="button"
            aria-label={`Số ${spot.no} trên hình`}
            aria-pressed={isActive}
            data-selected={editor.selected?.no === spot.no}
            className={classes.marker}
            style={{ left: `${spot.x * 100}%`, top: `${spot.y * 100}%` }}
            onFocus={() => editor.select(spot.no, spotIndex)}
            onPointerDown={startDrag}
            onPointerMove={continueDrag}
            onLostPointerCapture={() => (dragRef.current = null)}
            onKeyDown={isActive ? handleKeyDown : undefined}
        >
            {spot.no}
        </button>
    );
}
