import { palette, type DiagramSpot } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, Text as SvgText } from 'react-native-svg';
import { fonts } from '../../constants/theme';
import { projectSpot, type Size, type Viewport } from '../../utils/diagramGeometry';

const HALO_RADIUS = 17;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

const APPEARANCES = {
    idle: { radius: 10.5, fill: palette.white, stroke: palette.ink, text: palette.ink },
    selected: { radius: 12, fill: palette.brand, stroke: palette.brand, text: palette.white },
    checked: { radius: 12, fill: palette.green, stroke: palette.green, text: palette.white }
};

interface CalloutMarkerProps {
    spot: DiagramSpot;
    label: string;
    isSelected: boolean;
    isChecked: boolean;
    image: Size;
    viewport: SharedValue<Viewport>;
    /** For screen readers. Touches go to the canvas, which picks the nearest callout. */
    onActivate: (no: number) => void;
}

/** Follows the drawing without scaling. */
export function CalloutMarker({
    spot,
    label,
    isSelected,
    isChecked,
    image,
    viewport,
    onActivate
}: CalloutMarkerProps): ReactNode {
    const positionStyle = useAnimatedStyle(() => {
        const { x, y } = projectSpot(spot, image, viewport.get());
        return { transform: [{ translateX: x }, { translateY: y }] };
    });
    const uncheckedAppearance = isSelected ? APPEARANCES.selected : APPEARANCES.idle;
    const { radius, fill, stroke, text } = isChecked ? APPEARANCES.checked : uncheckedAppearance;
    return (
        <Animated.View
            accessible
            role="button"
            aria-label={label}
            aria-selected={isSelected || isChecked}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={() => onActivate(spot.no)}
            style={[styles.marker, isSelected && styles.raised, positionStyle]}
        >
            <Svg width={2 * HALO_RADIUS} height={2 * HALO_RADIUS}>
                {isSelected && <Circle cx={HALO_RADIUS} cy={HALO_RADIUS} r={HALO_RADIUS} fill={fill} opacity={0.2} />}
                <Circle
                    cx={HALO_RADIUS}
                    cy={HALO_RADIUS}
                    r={spot.no > 99 ? radius + 3 : radius}
                    fill={fill}
                    stroke={stroke}
                    strokeWidth={1.2}
                />
                <SvgText
                    x={HALO_RADIUS}
                    y={HALO_RADIUS + 4.3}
                    textAnchor="middle"
                    fontSize={12}
                    fontFamily={fonts.bold}
                    fill={text}
                >
                    {spot.no}
                </SvgText>
            </Svg>
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    marker: { position: 'absolute', top: -HALO_RADIUS, left: -HALO_RADIUS },
    raised: { zIndex: 1 }
});
