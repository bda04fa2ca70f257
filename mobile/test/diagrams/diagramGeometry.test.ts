import fc from 'fast-check';
import {
    centerViewport,
    clampViewport,
    findClearCorner,
    findTappedSpot,
    projectSpot,
    revealSpots,
    zoomViewport
} from '../../src/utils/diagramGeometry';

const image = { width: 400, height: 300 };
const layout = { canvas: image, image };
const spot = { no: 1, x: 0.25, y: 0.5 };

describe('findTappedSpot', () => {
    const zoomedViewport = { scale: 2, x: -50, y: -100 };

    test('selects a callout where zoom and pan have moved it', () => {
        expect(findTappedSpot([spot], { x: 150, y: 200 }, image, zoomedViewport)).toBe(spot);
    });

    test('does not select it at its unzoomed position', () => {
        expect(findTappedSpot([spot], { x: 100, y: 150 }, image, zoomedViewport)).toBeUndefined();
    });

    test.each([1, 2.5, 6])('has a 44-point target at scale %d', (scale) => {
        const viewport = centerViewport(layout, scale, spot);
        const results = [-23, -21, 21, 23].map((offset) =>
            findTappedSpot([spot], { x: 200 + offset, y: 150 }, image, viewport)
        );
        expect(results).toEqual([undefined, spot, spot, undefined]);
    });

    test('picks the nearest of overlapping callouts', () => {
        const neighbor = { no: 2, x: 0.3, y: 0.5 };
        expect(findTappedSpot([spot, neighbor], { x: 111, y: 150 }, image, centerViewport(layout, 1))).toBe(neighbor);
    });
});

test('zooming keeps the point under the fingers in place', () => {
    const focus = { x: 100, y: 150 };
    expect(projectSpot(spot, image, zoomViewport(centerViewport(layout, 1), focus, 3))).toEqual(focus);
});

test('an unzoomed drawing cannot be dragged away', () => {
    expect(clampViewport({ scale: 1, x: 500, y: -500 }, layout)).toEqual({ scale: 1, x: 0, y: 0 });
});

test('revealSpots brings any set of spots into view from any viewport', () => {
    const fraction = fc.integer({ min: 1, max: 99 }).map((percent) => percent / 100);
    const point = fc.record({ x: fraction, y: fraction });
    const property = fc.property(
        fc.array(point, { minLength: 1, maxLength: 4 }),
        point,
        fc.integer({ min: 1, max: 6 }),
        (spots, center, scale) => {
            const viewport = revealSpots(spots, centerViewport(layout, scale, center), layout);
            return spots
                .map((item) => projectSpot(item, image, viewport))
                .every(({ x, y }) => x >= 0 && x <= 400 && y >= 0 && y <= 300);
        }
    );
    fc.assert(property, { seed: 1 });
});

test('the buttons avoid a corner that has a callout', () => {
    expect(findClearCorner([{ x: 0.1, y: 0.1 }], layout, { width: 140, height: 50 })).toEqual({ top: 0, right: 0 });
});
