import { MAX_DIAGRAM_SPOTS, type DiagramRowInput, type DiagramSpot } from '@kho-zin/contract';
import { useState } from 'react';
import { showErrorToast } from '../../../hooks';
import { createSpot, getNextCalloutNo, type DiagramDocument, type SpotPosition } from './diagram-document';
import { useEditHistory, type EditHistory } from './useEditHistory';

type EditorTool = 'move' | 'add';

export interface SelectedCallout {
    no: number;
    /** -1 for a number that is not on the drawing. */
    spotIndex: number;
    spot: DiagramSpot | undefined;
    rows: DiagramRowInput[];
}

export interface DiagramEditorState extends EditHistory<DiagramDocument> {
    tool: EditorTool;
    setTool: (tool: EditorTool) => void;
    selected: SelectedCallout | null;
    select: (no: number, spotIndex?: number) => void;
    nextNo: number;
    addSpot: (no: number, position: SpotPosition) => void;
    /** Deletes the selected spot or, when its number has none, its rows. */
    deleteSelected: () => void;
}

/** An undo can remove or renumber the selected spot, so the selection is resolved against each document. */
function resolveSelection(
    { spots, rows }: DiagramDocument,
    no: number,
    preferredIndex: number
): SelectedCallout | null {
    const spotIndex = spots[preferredIndex]?.no === no ? preferredIndex : spots.findIndex((spot) => spot.no === no);
    const calloutRows = rows.filter((row) => row.no === no);
    return spotIndex < 0 && calloutRows.length === 0
        ? null
        : { no, spotIndex, spot: spots[spotIndex], rows: calloutRows };
}

export function useDiagramEditor(initialDocument: DiagramDocument): DiagramEditorState {
    const history = useEditHistory(initialDocument);
    const { document, edit } = history;
    const [tool, setTool] = useState<EditorTool>(document.spots.length > 0 ? 'move' : 'add');
    const [selection, setSelection] = useState({ no: 0, spotIndex: -1 });
    const selected = resolveSelection(document, selection.no, selection.spotIndex);

    return {
        ...history,
        tool,
        setTool,
        selected,
        nextNo: getNextCalloutNo(document, selected?.no),
        select: (no, spotIndex = -1) => setSelection({ no, spotIndex }),
        addSpot(no, position) {
            if (document.spots.length >= MAX_DIAGRAM_SPOTS)
                return showErrorToast(`Mỗi sơ đồ có tối đa ${MAX_DIAGRAM_SPOTS} vị trí số.`);
            edit(({ spots }) => ({ spots: [...spots, createSpot(no, position)] }));
            setSelection({ no, spotIndex: document.spots.length });
        },
        deleteSelected() {
            if (selected?.spot)
                edit(({ spots }) => ({ spots: spots.filter((_spot, index) => index !== selected.spotIndex) }));
            else if (selected) edit(({ rows }) => ({ rows: rows.filter((row) => row.no !== selected.no) }));
        }
    };
}
