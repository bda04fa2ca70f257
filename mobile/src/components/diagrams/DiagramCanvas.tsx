import { palette, type DiagramDetail } from '@kho-zin/contract';
import { selectionAsync } from 'expo-haptics';
import { useEffect, useEffectEvent, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import type { DiagramSelection } from '../../hooks/useDiagramSelection';
import { useDiagramViewport } from '../../hooks/useDiagramViewport';
import {
    createCanvasLayout,
    findClearCorner,
    findTappedSpot,
    MIN_SCALE,
    type CanvasLayout,
    type Point,
    type Size
} from '../../utils/diagramGeometry';
import { Notice, type ButtonAction } from '../ui';
import { CalloutMarker } from './CalloutMarker';
import { CanvasControls, CONTROLS_SIZE } from './CanvasControls';
import { DrawingImage } from './DrawingImage';

const ZOOM_STEP = 1.6;
const TAP_MAX_DISTANCE = 8;

interface DiagramCanvasProps {
    diagram: DiagramDetail;
    state: DiagramSelection;
    /** The third button, which enters or leaves full screen. */
    action: Required<ButtonAction>;
    initialScale?: number;
    style: StyleProp<ViewStyle>;
}

function ZoomableDrawing({
    diagram,
    state,
    action,
    initialScale = MIN_SCALE,
    layout
}: DiagramCanvasProps & { layout: CanvasLayout }): ReactNode {
    const { t } = useTranslation(['diagrams', 'ui']);
    const { callouts, rows, imageUrl } = diagram;
    const { selection, checklist, selectOnDrawing } = state;
    const { viewport, gesture, zoomBy, reveal } = useDiagramViewport(layout, initialScale);
    const [hasImageFailed, setHasImageFailed] = useState(false);

    const revealSelection = useEffectEvent(() => {
        if (selection) reveal(callouts.filter(({ no }) => no === selection.no));
    });
    useEffect(() => revealSelection(), [layout]);
    useEffect(() => {
        // The drawing must not move under the finger that has just tapped it.
        if (selection?.source !== 'drawing') revealSelection();
    }, [selection]);

    function handleTap(point: Point): void {
        const spot = findTappedSpot(callouts, point, layout.image, viewport.get());
        if (!spot) return;
        void selectionAsync();
        selectOnDrawing(spot.no);
    }
    const tap = Gesture.Tap()
        .withTestId('diagram-tap')
        .maxDistance(TAP_MAX_DISTANCE)
        .onStart(({ x, y }) => scheduleOnRN(handleTap, { x, y }));

    if (hasImageFailed) {
        return (
            <View style={styles.failure}>
                <Notice
                    tone="red"
                    message={t('viewer.imageFailed')}
                    action={{ label: t('ui:retry'), onPress: () => setHasImageFailed(false) }}
                />
            </View>
        );
    }
    return (
        <>
            <GestureDetector gesture={Gesture.Simultaneous(gesture, tap)}>
                <View testID="diagram-canvas" collapsable={false} style={styles.surface}>
                    <DrawingImage
                        imageUrl={imageUrl}
                        size={layout.image}
                        viewport={viewport}
                        onError={() => setHasImageFailed(true)}
                    />
                    {[...callouts]
                        .sort((first, second) => first.no - second.no)
                        .map((spot, index) => (
                            <CalloutMarker
                                key={index}
                                spot={spot}
                                label={t('viewer.callout', {
                                    no: spot.no,
                                    name: rows.find(({ no }) => no === spot.no)?.name ?? ''
                                })}
                                isSelected={spot.no === selection?.no}
                                isChecked={checklist?.lines.some(({ no }) => no === spot.no) ?? false}
                                image={layout.image}
                                viewport={viewport}
                                onActivate={selectOnDrawing}
                            />
                        ))}
                </View>
            </GestureDetector>
            <CanvasControls
                style={findClearCorner(callouts, layout, CONTROLS_SIZE)}
                actions={[
                    { icon: 'add', label: t('viewer.zoomIn'), onPress: () => zoomBy(ZOOM_STEP) },
                    { icon: 'remove', label: t('viewer.zoomOut'), onPress: () => zoomBy(1 / ZOOM_STEP) },
                    action
                ]}
            />
        </>
    );
}

export function DiagramCanvas(props: DiagramCanvasProps): ReactNode {
    const [canvasSize, setCanvasSize] = useState<Size>();
    const aspectRatio = props.diagram.imageWidth / props.diagram.imageHeight;
    const layout = useMemo(() => canvasSize && createCanvasLayout(canvasSize, aspectRatio), [canvasSize, aspectRatio]);

    function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
        const { width, height } = nativeEvent.layout;
        // A covered screen can report an empty layout, which would lose the zoom.
        if (height > 0 && (width !== canvasSize?.width || height !== canvasSize.height))
            setCanvasSize({ width, height });
    }

    return (
        <View testID="diagram-frame" onLayout={handleLayout} style={[styles.frame, props.style]}>
            {layout && <ZoomableDrawing {...props} layout={layout} />}
        </View>
    );
}

const styles = StyleSheet.create({
    // Drawings are dark lines, so the ground is white in both color schemes.
    frame: { overflow: 'hidden', backgroundColor: palette.white },
    surface: { flex: 1 },
    failure: { flex: 1, justifyContent: 'center', padding: 24 }
});
