import { palette, radii } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createStyles } from '../../hooks/useTheme';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 18;
const TRACK_PADDING = 3;
const THUMB_TIMING = { duration: 150 };

/** The track and thumb of a switch. The row around it takes the press and carries the role. */
export function SwitchIndicator({ isOn, isDisabled }: { isOn: boolean; isDisabled: boolean }): ReactNode {
    const styles = useStyles();
    const thumbStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, THUMB_TIMING) }]
    }));
    return (
        <View style={[styles.track, isOn && styles.activeTrack, isDisabled && styles.disabledTrack]}>
            <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
    );
}

const useStyles = createStyles(({ colors, isDark }) => ({
    track: {
        width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
        padding: TRACK_PADDING,
        borderRadius: radii.pill,
        backgroundColor: colors.control
    },
    activeTrack: { backgroundColor: isDark ? palette.brandBright : palette.brand },
    disabledTrack: { opacity: 0.45 },
    thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill, backgroundColor: palette.white }
}));
