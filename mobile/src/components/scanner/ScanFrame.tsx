import { palette, radii } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const CORNER_SIZE = 36;
const CORNERS = [
    { top: 0, left: 0 },
    { top: 0, right: 0 },
    { bottom: 0, right: 0 },
    { bottom: 0, left: 0 }
];

/** Shows where to aim. The camera reads the whole picture. */
export function ScanFrame({ shape }: { shape: 'wide' | 'square' }): ReactNode {
    return (
        <View aria-hidden style={[styles.frame, styles[shape]]}>
            {CORNERS.map((position, index) => (
                <View key={index} style={[styles.corner, position, { transform: [{ rotate: `${index * 90}deg` }] }]} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    // The shadow dims everything outside the frame.
    frame: { flexShrink: 1, borderRadius: radii.card, boxShadow: `0 0 0 1000px ${palette.scrim}` },
    wide: { width: '100%', maxWidth: 340, height: 210 },
    square: { width: 220, height: 220 },
    corner: {
        position: 'absolute',
        width: CORNER_SIZE,
        height: CORNER_SIZE,
        borderTopWidth: 4,
        borderLeftWidth: 4,
        borderTopLeftRadius: radii.card,
        borderColor: palette.goldLight
    }
});
