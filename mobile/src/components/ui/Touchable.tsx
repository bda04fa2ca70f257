import { AndroidHaptics, impactAsync, ImpactFeedbackStyle, performAndroidHapticsAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion, useSharedValue, withSpring } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESS_SPRING = { mass: 0.6, stiffness: 500, damping: 30 };
const PRESSED_OPACITY_DROP = 0.22;
const PRESSED_SCALE_DROP = 0.025;

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress' | 'onPressIn' | 'onPressOut'> {
    onPress: () => void;
    style?: StyleProp<ViewStyle>;
    children?: ReactNode;
}

/** The base of every tappable element. It animates `opacity` and `transform`, so `style` must not set them. */
export function Touchable({ onPress, style, role = 'button', ...pressableProps }: TouchableProps): ReactNode {
    const pressProgress = useSharedValue(0);
    const scaleDrop = useReducedMotion() ? 0 : PRESSED_SCALE_DROP;
    const pressStyle = useAnimatedStyle(() => ({
        opacity: 1 - pressProgress.get() * PRESSED_OPACITY_DROP,
        transform: [{ scale: 1 - pressProgress.get() * scaleDrop }]
    }));

    function handlePress(): void {
        // On Android `impactAsync` runs the vibration motor, even with touch feedback turned off.
        if (Platform.OS === 'android') void performAndroidHapticsAsync(AndroidHaptics.Virtual_Key);
        else void impactAsync(ImpactFeedbackStyle.Light);
        onPress();
    }

    return (
        <AnimatedPressable
            role={role}
            onPress={handlePress}
            onPressIn={() => pressProgress.set(withSpring(1, PRESS_SPRING))}
            onPressOut={() => pressProgress.set(withSpring(0, PRESS_SPRING))}
            style={[style, pressStyle]}
            {...pressableProps}
        />
    );
}
