import { diagramSpotSchema, MAX_DIAGRAM_SPOTS, type DiagramSpot } from '@kho-zin/contract';
import { DomUtils, parseDocument } from 'htmlparser2';
import {
    applyToPoint,
    compose,
    fromDefinition,
    fromTransformAttribute,
    identity,
    type Matrix
} from 'transformation-matrix';

type SvgElement = NonNullable<ReturnType<typeof DomUtils.findOne>>;

interface Box {
    left: number;
    top: number;
    width: number;
    height: number;
}

const CALLOUT_TEXT = /^\s*\(?(\d{1,3})\)?\s*$/;
const UNRENDERED_ELEMENTS = ['defs', 'symbol', 'clipPath', 'mask', 'pattern', 'marker'];
const DEFAULT_FONT_SIZE = 12;
// Typical size of a digit, as fractions of the font size.
const DIGIT_WIDTH = 0.56;
const DIGIT_HEIGHT = 0.72;
const PIXELS_PER_UNIT = new Map([
    ['', 1],
    ['px', 1],
    ['pt', 96 / 72],
    ['mm', 96 / 25.4],
    ['cm', 96 / 2.54],
    ['in', 96]
]);
const ANCHOR_OFFSETS = new Map([
    ['middle', 0],
    ['end', -0.5]
]);

/** Reads the first length of an attribute in pixels; undefined for a relative unit. */
function parseLength(text = ''): number | undefined {
    const [, amount, unit = ''] = /^\s*([-+]?[\d.]+(?:e[-+]?\d+)?)([a-z%]*)/.exec(text) ?? [];
    const factor = PIXELS_PER_UNIT.get(unit);
    return amount && factor ? Number(amount) * factor : undefined;
}

/** Returns `element` and its ancestors, innermost first. */
function listAncestry(element: SvgElement): SvgElement[] {
    const { parent } = element;
    return parent && DomUtils.isTag(parent) ? [element, ...listAncestry(parent)] : [element];
}

function getOwnProperty({ attribs }: SvgElement, name: string): string | undefined {
    const declaration = attribs.style
        ?.split(';')
        .map((text) => text.split(':'))
        .findLast(([property]) => property?.trim() === name);
    return (declaration?.[1] ?? attribs[name])?.trim();
}

function getInheritedProperty(ancestry: SvgElement[], name: string): string {
    return ancestry.map((element) => getOwnProperty(element, name)).find(Boolean) ?? '';
}

function parseTransform({ attribs }: SvgElement): Matrix {
    try {
        return attribs.transform ? compose(fromDefinition(fromTransformAttribute(attribs.transform))) : identity();
    } catch {
        // Renderers ignore an invalid transform too.
        return identity();
    }
}

/** Returns the part of user space that the raster shows: the viewBox, centered in a canvas of `aspectRatio`. */
function getCanvasBox({ attribs }: SvgElement, aspectRatio: number): Box {
    const [left = 0, top = 0, width = NaN, height = NaN] = attribs.viewBox
        ?.trim()
        .split(/[\s,]+/)
        .map(Number) ?? [0, 0, parseLength(attribs.width), parseLength(attribs.height)];
    if (attribs.preserveAspectRatio === 'none') return { left, top, width, height };
    const canvasWidth = Math.max(width, height * aspectRatio);
    const canvasHeight = canvasWidth / aspectRatio;
    return {
        left: left - (canvasWidth - width) / 2,
        top: top - (canvasHeight - height) / 2,
        width: canvasWidth,
        height: canvasHeight
    };
}

/** Estimates the center of a number in the root's user space. */
function getTextCenter(ancestry: SvgElement[], characterCount: number): { x: number; y: number } {
    const textElements = ancestry.filter(({ name }) => name === 'tspan' || name === 'text');
    const getOffset = (name: string): number => parseLength(getInheritedProperty(textElements, name)) ?? 0;
    const fontSize = parseLength(getInheritedProperty(ancestry, 'font-size')) ?? DEFAULT_FONT_SIZE;
    const anchorOffset = ANCHOR_OFFSETS.get(getInheritedProperty(ancestry, 'text-anchor')) ?? 0.5;
    const isCentered = ['middle', 'central'].includes(getInheritedProperty(ancestry, 'dominant-baseline'));
    return applyToPoint(compose(ancestry.map(parseTransform).reverse()), {
        x: getOffset('x') + getOffset('dx') + anchorOffset * characterCount * DIGIT_WIDTH * fontSize,
        y: getOffset('y') + getOffset('dy') - (isCentered ? 0 : (DIGIT_HEIGHT * fontSize) / 2)
    });
}

function readSpot(textElement: SvgElement, canvas: Box): DiagramSpot | undefined {
    const text = DomUtils.textContent(textElement);
    const [, digits] = CALLOUT_TEXT.exec(text) ?? [];
    if (!digits) return undefined;

    const ancestry = listAncestry(
        DomUtils.findOne(({ name }) => name === 'tspan', textElement.children) ?? textElement
    );
    const isHidden = ancestry.some(
        (element) => UNRENDERED_ELEMENTS.includes(element.name) || getOwnProperty(element, 'display') === 'none'
    );
    if (isHidden) return undefined;

    const { x, y } = getTextCenter(ancestry, text.trim().length);
    const roundFraction = (fraction: number): number => Number(fraction.toFixed(4));
    // The schema drops a number that lies outside the canvas.
    return diagramSpotSchema.safeParse({
        no: Number(digits),
        x: roundFraction((x - canvas.left) / canvas.width),
        y: roundFraction((y - canvas.top) / canvas.height)
    }).data;
}

/** Returns a spot for each visible `<text>` element that holds only a number. `aspectRatio` is that of the raster. */
export function detectSvgSpots(svg: string, aspectRatio: number): DiagramSpot[] {
    const root = DomUtils.findOne(({ name }) => name === 'svg', parseDocument(svg, { xmlMode: true }).children);
    if (!root) return [];
    const canvas = getCanvasBox(root, aspectRatio);
    return DomUtils.getElementsByTagName('text', root)
        .flatMap((element) => readSpot(element, canvas) ?? [])
        .slice(0, MAX_DIAGRAM_SPOTS);
}
