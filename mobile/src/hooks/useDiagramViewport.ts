import { useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import {
    centerViewport,
    clampViewport,
    revealSpots,
    zoomViewport,
    type CanvasLayout,
    type Point,
    type Viewport
} from '../utils/diagramGeometry';

const DOUBLE_TAP_SCALE = 2.5;
const DOUBLE_TAP_MAX_DISTANCE = 20;
const PAN_MIN_DISTANCE = 8;
const TIMING = { duration: 220 };

interface DiagramViewport {
    viewport: SharedValue<Viewport>;
    /** Pinch, pan and double tap. They run on the UI thread and cause no React render. */
    gesture: ComposedGesture;
    zoomBy: (factor: number) => void;
    reveal: (spots: Point[]) => void;
}

export function useDiagramViewport(layout: CanvasLayout, initialScale: number): DiagramViewport {
    const viewport = useSharedValue(centerViewport(layout, initialScale));
    const firstTap = useSharedValue<Point>({ x: 0, y: 0 });

    return useMemo(() => {
        const animateTo = (target: Viewport): void => {
            'worklet';
            viewport.set(withTiming({ ...clampViewport(target, layout) }, TIMING));
        };

        const pan = Gesture.Pan()
            .withTestId('diagram-pan')
            .minDistance(PAN_MIN_DISTANCE)
            .averageTouches(true)
            .onChange(({ changeX, changeY }) => {
                const { scale, x, y } = viewport.get();
                viewport.set(clampViewport({ scale, x: x + changeX, y: y + changeY }, layout));
            });
        const pinch = Gesture.Pinch()
            .withTestId('diagram-pinch')
            .onChange(({ focalX, focalY, scaleChange }) => {
                viewport.set(
                    clampViewport(zoomViewport(viewport.get(), { x: focalX, y: focalY }, scaleChange), layout)
                );
            });
        const doubleTap = Gesture.Tap()
            .numberOfTaps(2)
            .maxDistance(DOUBLE_TAP_MAX_DISTANCE)
            .onBegin(({ x, y }) => firstTap.set({ x, y }))
            .onStart(({ x, y }) => {
                // Quick taps on two callouts are not a double tap; `maxDistance` only limits movement within a tap.
                if (Math.hypot(x - firstTap.get().x, y - firstTap.get().y) > DOUBLE_TAP_MAX_DISTANCE) return;
                const { scale } = viewport.get();
                animateTo(
                    zoomViewport(viewport.get(), { x, y }, scale < DOUBLE_TAP_SCALE ? DOUBLE_TAP_SCALE : 1 / scale)
                );
            });

        const canvasCenter = { x: layout.canvas.width / 2, y: layout.canvas.height / 2 };
        return {
            viewport,
            gesture: Gesture.Simultaneous(pan, pinch, doubleTap),
            zoomBy: (factor) => animateTo(zoomViewport(viewport.get(), canvasCenter, factor)),
            reveal: (spots) => animateTo(revealSpots(spots, viewport.get(), layout))
        };
    }, [layout, viewport, firstTap]);
}
