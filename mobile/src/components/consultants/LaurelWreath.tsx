import { palette } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

/** Degrees from the bottom of the wreath to each pair of leaves. */
const LEAF_ANGLES = [14, 34, 54, 74, 94, 114];
const LEAF_PATH = 'M0 0Q-7-5.5-17 0Q-7 5.5 0 0z';

function Leaf({ angle, tilt, fill }: { angle: number; tilt: number; fill: string }): ReactNode {
    return <Path d={LEAF_PATH} fill={fill} transform={`rotate(${angle}) translate(0 39) rotate(${tilt})`} />;
}

function Branch(): ReactNode {
    return (
        <>
            <Path
                d="M5 42L0 39A39 39 0 0 1-29-26"
                fill="none"
                stroke={palette.gold}
                strokeWidth={1.4}
                strokeLinecap="round"
            />
            {LEAF_ANGLES.map((angle) => (
                <G key={angle}>
                    <Leaf angle={angle} tilt={-24} fill={palette.goldLight} />
                    <Leaf angle={angle} tilt={40} fill={palette.gold} />
                </G>
            ))}
            <Leaf angle={130} tilt={8} fill={palette.goldLight} />
        </>
    );
}

/** A gold wreath around `children`, for a dark background. */
export function LaurelWreath({ size, children }: { size: number; children: ReactNode }): ReactNode {
    return (
        <View aria-hidden style={[styles.wreath, { width: size, height: size }]}>
            <Svg viewBox="-52 -52 104 104" width={size} height={size} style={StyleSheet.absoluteFill}>
                <Branch />
                <G transform="scale(-1 1)">
                    <Branch />
                </G>
            </Svg>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({ wreath: { alignItems: 'center', justifyContent: 'center' } });
