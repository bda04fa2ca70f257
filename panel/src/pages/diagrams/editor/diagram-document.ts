import {
    findDiagramMismatches,
    MAX_CALLOUT_NO,
    type DiagramContent,
    type DiagramDraft,
    type DiagramHeading,
    type DiagramImage,
    type DiagramRowInput,
    type DiagramSpot,
    type UploadedDiagramImage
} from '@kho-zin/contract';

/** Everything that the editor changes and can undo. */
export interface DiagramDocument extends DiagramHeading, DiagramContent {
    image: DiagramImage | null;
    needsReview: boolean;
}

export type DocumentChanges = Partial<DiagramDocument>;
export type SpotPosition = Pick<DiagramSpot, 'x' | 'y'>;

export function createDocument({
    section,
    groupCode,
    name,
    image,
    spots,
    rows,
    needsReview
}: DiagramDraft): DiagramDocument {
    return { section, groupCode, name, image, spots, rows, needsReview };
}

export function createEmptyRow(no: number): DiagramRowInput {
    return { no, partNo: '', name: '', quantity: 1, note: '' };
}

export function createSpot(no: number, { x, y }: SpotPosition): DiagramSpot {
    const normalizeFraction = (fraction: number): number => Number(Math.min(1, Math.max(0, fraction)).toFixed(4));
    return { no, x: normalizeFraction(x), y: normalizeFraction(y) };
}

export function moveSpot({ spots }: DiagramDocument, spotIndex: number, position: SpotPosition): DocumentChanges {
    return { spots: spots.map((spot, index) => (index === spotIndex ? createSpot(spot.no, position) : spot)) };
}

/** Returns the number that the next click places: a row that has no spot yet, else a new number. */
export function getNextCalloutNo(document: DiagramDocument, selectedNo = 0): number {
    const { rowsWithoutCallout } = findDiagramMismatches(document);
    const newNo = Math.min(MAX_CALLOUT_NO, Math.max(0, ...document.spots.map(({ no }) => no)) + 1);
    return rowsWithoutCallout.find((no) => no >= selectedNo) ?? rowsWithoutCallout[0] ?? newNo;
}

/** Renumbers one spot. Its rows follow, unless another spot still needs them or `newNo` already has rows. */
export function renumberCallout(
    { spots, rows }: DiagramDocument,
    no: number,
    spotIndex: number,
    newNo: number
): DocumentChanges {
    const renumberedSpots = spots.map((spot, index) => (index === spotIndex ? { ...spot, no: newNo } : spot));
    const keepsRows =
        spotIndex >= 0 && (renumberedSpots.some((spot) => spot.no === no) || rows.some((row) => row.no === newNo));
    return {
        spots: renumberedSpots,
        rows: keepsRows ? rows : rows.map((row) => (row.no === no ? { ...row, no: newNo } : row))
    };
}

/** Replaces the rows of every callout number that occurs in `newRows`. */
export function replaceCalloutRows(
    { rows }: DiagramDocument,
    newRows: DiagramRowInput[]
): Pick<DiagramDocument, 'rows'> {
    return { rows: [...rows.filter((row) => !newRows.some(({ no }) => no === row.no)), ...newRows] };
}

export function replaceImage(
    { spots }: DiagramDocument,
    { image, detectedSpots }: UploadedDiagramImage
): DocumentChanges {
    const keptSpots = spots.filter((spot) => !detectedSpots.some(({ no }) => no === spot.no));
    return { image, spots: [...keptSpots, ...detectedSpots], needsReview: spots.length > 0 };
}
