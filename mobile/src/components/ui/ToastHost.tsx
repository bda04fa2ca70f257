import { palette, radii, spacing, type Tone } from '@kho-zin/contract';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shadows } from '../../constants/theme';
import { useEntrance } from '../../hooks/useEntrance';
import { createStyles } from '../../hooks/useTheme';
import { useIsTopLayer } from '../../stores/modalStore';
import { hideToast, useToastStore, type ToastOptions, type ToastTone } from '../../stores/toastStore';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Stack } from './Layout';
import { Text } from './Text';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 5000;
const SLIDE_DISTANCE = 32;

const APPEARANCES: Record<ToastTone, { tone: Tone; icon: IconName; haptic?: NotificationFeedbackType }> = {
    success: { tone: 'green', icon: 'checkmark-circle', haptic: NotificationFeedbackType.Success },
    error: { tone: 'red', icon: 'alert-circle', haptic: NotificationFeedbackType.Error },
    info: { tone: 'gold', icon: 'notifications' }
};

function Toast({ message, title, tone = 'info', action }: ToastOptions): ReactNode {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const entranceProgress = useEntrance();
    const entranceStyle = useAnimatedStyle(() => ({
        opacity: entranceProgress.get(),
        transform: [{ translateY: (entranceProgress.get() - 1) * SLIDE_DISTANCE }]
    }));

    function handleAction(): void {
        hideToast();
        action?.onPress();
    }

    return (
        <View style={[styles.layer, !action && styles.passive, { top: insets.top + spacing.xs }]}>
            <Animated.View role="alert" style={[styles.toast, entranceStyle]}>
                <Pressable onPress={hideToast} style={styles.body}>
                    <IconCircle icon={APPEARANCES[tone].icon} tone={APPEARANCES[tone].tone} size={32} />
                    <Stack flex style={styles.text}>
                        {title ? (
                            <Text variant="subheading" color="onBrand" numberOfLines={1}>
                                {title}
                            </Text>
                        ) : null}
                        <Text variant={title ? 'small' : 'label'} color="onBrand" numberOfLines={title ? 2 : undefined}>
                            {message}
                        </Text>
                    </Stack>
                </Pressable>
                {action && <Button label={action.label} variant="gold" size="small" onPress={handleAction} />}
            </Animated.View>
        </View>
    );
}

/** Draws the current toast when `modalId` names the top layer. */
export function ToastOutlet({ modalId }: { modalId?: string }): ReactNode {
    const { toast, sequence } = useToastStore();
    const isTopLayer = useIsTopLayer(modalId);
    return toast && isTopLayer ? <Toast key={sequence} {...toast} /> : null;
}

/** Mounted once, after the navigator. Announces each toast and hides it after its duration. */
export function ToastHost(): ReactNode {
    const toast = useToastStore((state) => state.toast);

    useEffect(() => {
        if (!toast) return undefined;
        const { haptic } = APPEARANCES[toast.tone ?? 'info'];
        if (haptic) void notificationAsync(haptic);
        AccessibilityInfo.announceForAccessibility(toast.message);
        const timer = setTimeout(
            hideToast,
            toast.action || toast.tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS
        );
        return () => clearTimeout(timer);
    }, [toast]);

    return <ToastOutlet />;
}

const useStyles = createStyles(({ colors, isDark }) => ({
    layer: { position: 'absolute', left: spacing.sm, right: spacing.sm },
    // Without an action, touches reach the header underneath.
    passive: { pointerEvents: 'none' },
    toast: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        minHeight: 56,
        paddingHorizontal: spacing.md,
        borderRadius: radii.card,
        borderWidth: 1,
        borderColor: isDark ? colors.control : palette.ink,
        backgroundColor: isDark ? colors.border : palette.ink,
        boxShadow: shadows.floating
    },
    body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    text: { paddingVertical: spacing.sm }
}));
