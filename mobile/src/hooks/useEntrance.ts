import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

const ENTRANCE_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };

/** Returns a value that eases from 0 to 1 on mount. Reanimated skips the animation under reduced motion. */
export function useEntrance(): SharedValue<number> {
    const progress = useSharedValue(0);
    useEffect(() => progress.set(withTiming(1, ENTRANCE_TIMING)), [progress]);
    return progress;
}
