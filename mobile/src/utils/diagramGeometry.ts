import { MIN_TOUCH_TARGET } from '@kho-zin/contract';

export const MIN_SCALE = 1;
const MAX_SCALE = 6;
const IMAGE_MARGIN = 6;
/** How far a zoomed image can be dragged past its edge, to free a callout from under the buttons. */
const MAX_OVERSCROLL = 64;
const TARGET_RADIUS = MIN_TOUCH_TARGET / 2;
const REVEAL_MARGIN = 60;

export interface Point {
    x: number;
    y: number;
}

export interface Size {
    width: number;
    height: number;
}

/** `x` and `y` are the position of the image's top left corner on the canvas. */
export interface Viewport extends Point {
    scale: number;
}

export interface CanvasLayout {
    canvas: Size;
    /** The drawn size at scale 1. */
    image: Size;
}

export function createCanvasLayout(canvas: Size, aspectRatio: number): CanvasLayout {
    const width = Math.min(canvas.width - 2 * IMAGE_MARGIN, (canvas.height - 2 * IMAGE_MARGIN) * aspectRatio);
    return { canvas, image: { width, height: width / aspectRatio } };
}

/** Converts fractions of the image to canvas coordinates. */
export function projectSpot(spot: Point, image: Size, { scale, x, y }: Viewport): Point {
    'worklet';
    return { x: x + spot.x * image.width * scale, y: y + spot.y * image.height * scale };
}

/** Returns the viewport that has `spot` in the middle of the canvas. */
export function centerViewport(
    { canvas, image }: CanvasLayout,
    scale: number,
    spot: Point = { x: 0.5, y: 0.5 }
): Viewport {
    return {
        scale,
        x: canvas.width / 2 - spot.x * image.width * scale,
        y: canvas.height / 2 - spot.y * image.height * scale
    };
}

function clampOffset(offset: number, canvasLength: number, imageLength: number, scale: number): number {
    'worklet';
    const centeredOffset = (canvasLength - imageLength * scale) / 2;
    const range = Math.max(0, Math.min(1, scale - MIN_SCALE) * MAX_OVERSCROLL - centeredOffset);
    return Math.min(centeredOffset + range, Math.max(centeredOffset - range, offset));
}

export function clampViewport({ scale, x, y }: Viewport, { canvas, image }: CanvasLayout): Viewport {
    'worklet';
    return {
        scale,
        x: clampOffset(x, canvas.width, image.width, scale),
        y: clampOffset(y, canvas.height, image.height, scale)
    };
}

/** Multiplies the scale by `factor`, keeping the image point under `focus` in place. */
export function zoomViewport(viewport: Viewport, focus: Point, factor: number): Viewport {
    'worklet';
    const scale = Math.min(MAX_SCALE, Math.max(MIN_SCALE, viewport.scale * factor));
    const ratio = scale / viewport.scale;
    return { scale, x: focus.x - (focus.x - viewport.x) * ratio, y: focus.y - (focus.y - viewport.y) * ratio };
}

/** Returns the nearest of the spots whose touch target, 44 points at any scale, contains `tap`. */
export function findTappedSpot<Spot extends Point>(
    spots: Spot[],
    tap: Point,
    image: Size,
    { scale, x, y }: Viewport
): Spot | undefined {
    const tapOnImage = { x: (tap.x - x) / scale, y: (tap.y - y) / scale };
    const [nearest] = spots
        .map((spot) => ({
            spot,
            offsets: [Math.abs(spot.x * image.width - tapOnImage.x), Math.abs(spot.y * image.height - tapOnImage.y)]
        }))
        .filter(({ offsets }) => Math.max(...offsets) <= TARGET_RADIUS / scale)
        .sort((first, second) => Math.hypot(...first.offsets) - Math.hypot(...second.offsets));
    return nearest?.spot;
}

/** Returns `viewport` if it shows all of `spots`; otherwise centers them, zooming out only as far as needed. */
export function revealSpots(spots: Point[], viewport: Viewport, layout: CanvasLayout): Viewport {
    const { canvas, image } = layout;
    const areVisible = spots
        .map((spot) => projectSpot(spot, image, viewport))
        .every(({ x, y }) => Math.min(x, y, canvas.width - x, canvas.height - y) >= REVEAL_MARGIN);
    if (areVisible) return viewport;

    const measureAxis = (axis: keyof Point, dimension: keyof Size) => {
        const fractions = spots.map((spot) => spot[axis]);
        const [start, end] = [Math.min(...fractions), Math.max(...fractions)];
        return {
            center: (start + end) / 2,
            maxScale: (canvas[dimension] - MIN_TOUCH_TARGET) / ((end - start) * image[dimension])
        };
    };
    const horizontal = measureAxis('x', 'width');
    const vertical = measureAxis('y', 'height');
    const scale = Math.max(MIN_SCALE, Math.min(viewport.scale, horizontal.maxScale, vertical.maxScale));
    return clampViewport(centerViewport(layout, scale, { x: horizontal.center, y: vertical.center }), layout);
}

const CORNERS = [
    { top: 0, left: 0 },
    { top: 0, right: 0 },
    { bottom: 0, left: 0 },
    { bottom: 0, right: 0 }
] as const;

/** Returns the first corner where an overlay of `size` covers no spot of the unzoomed drawing. */
export function findClearCorner(spots: Point[], layout: CanvasLayout, size: Size): (typeof CORNERS)[number] {
    const points = spots.map((spot) => projectSpot(spot, layout.image, centerViewport(layout, MIN_SCALE)));
    const clearCorner = CORNERS.find((corner) =>
        points.every(({ x, y }) => {
            const horizontalDistance = 'left' in corner ? x : layout.canvas.width - x;
            const verticalDistance = 'top' in corner ? y : layout.canvas.height - y;
            return horizontalDistance > size.width || verticalDistance > size.height;
        })
    );
    return clearCorner ?? CORNERS[0];
}
