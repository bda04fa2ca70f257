import { palette, radii, spacing } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useConfirmDiscard } from '../../hooks/useDiscardGuard';
import { useEntrance } from '../../hooks/useEntrance';
import { createStyles } from '../../hooks/useTheme';
import { AppModal } from './AppModal';
import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';
import { Text } from './Text';

const DRAG_ACTIVATION_DISTANCE = 8;
const DISMISS_DISTANCE = 80;
const MIN_BACKDROP_HEIGHT = 56;

export interface SheetProps {
    isOpen: boolean;
    onClose: () => void;
}

interface BottomSheetProps extends SheetProps {
    title: string;
    subtitle?: string;
    /** Pinned under the content, above the keyboard. */
    footer?: ReactNode;
    /** Pass false for a list: the sheet then takes the full height and adds no padding. */
    isScrollable?: boolean;
    /** Asks before the user closes the sheet. */
    hasUnsavedChanges?: boolean;
    children: ReactNode;
}

interface SheetHeaderProps extends Pick<BottomSheetProps, 'title' | 'subtitle' | 'onClose'> {
    dragOffset: SharedValue<number>;
}

function SheetHeader({ title, subtitle, dragOffset, onClose }: SheetHeaderProps): ReactNode {
    const { t } = useTranslation('ui');
    const styles = useStyles();
    const dragGesture = Gesture.Pan()
        .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
        .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
        .onEnd(({ translationY }) => {
            if (translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
            dragOffset.set(withTiming(0));
        });
    return (
        <GestureDetector gesture={dragGesture}>
            <View style={styles.header}>
                <View style={styles.handle} />
                <Row>
                    <Stack flex>
                        <Text role="heading" variant="title">
                            {title}
                        </Text>
                        {subtitle ? (
                            <Text variant="small" color="muted">
                                {subtitle}
                            </Text>
                        ) : null}
                    </Stack>
                    <IconButton
                        icon="close"
                        label={t('close')}
                        variant="tonal"
                        tone="neutral"
                        size={32}
                        onPress={onClose}
                    />
                </Row>
            </View>
        </GestureDetector>
    );
}

function OpenSheet({
    title,
    subtitle,
    footer,
    isScrollable = true,
    hasUnsavedChanges,
    onClose,
    children
}: BottomSheetProps): ReactNode {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const { height } = useWindowDimensions();
    const confirmDiscard = useConfirmDiscard();
    const entranceProgress = useEntrance();
    const dragOffset = useSharedValue(0);
    const scrimStyle = useAnimatedStyle(() => ({ opacity: entranceProgress.get() }));
    const slideStyle = useAnimatedStyle(() => ({
        transform: [{ translateY: (1 - entranceProgress.get()) * height + dragOffset.get() }]
    }));

    async function requestClose(): Promise<void> {
        if (!hasUnsavedChanges || (await confirmDiscard())) onClose();
    }

    return (
        <AppModal label={title} onRequestClose={requestClose}>
            <Animated.View style={[styles.scrim, scrimStyle]} />
            <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.fill}>
                <Pressable
                    accessible={false}
                    tabIndex={-1}
                    onPress={requestClose}
                    style={[
                        styles.backdrop,
                        { minHeight: insets.top + MIN_BACKDROP_HEIGHT },
                        isScrollable && styles.fill
                    ]}
                />
                <Animated.View
                    style={[styles.sheet, !isScrollable && styles.fill, { paddingBottom: insets.bottom }, slideStyle]}
                >
                    <SheetHeader title={title} subtitle={subtitle} dragOffset={dragOffset} onClose={requestClose} />
                    {isScrollable ? (
                        <ScrollView
                            keyboardShouldPersistTaps="handled"
                            alwaysBounceVertical={false}
                            contentContainerStyle={styles.content}
                        >
                            {children}
                        </ScrollView>
                    ) : (
                        <View style={styles.fill}>{children}</View>
                    )}
                    {footer ? <View style={styles.footer}>{footer}</View> : null}
                </Animated.View>
            </KeyboardAvoidingView>
        </AppModal>
    );
}

/** `children` are mounted only while the sheet is open. */
export function BottomSheet(props: BottomSheetProps): ReactNode {
    return props.isOpen ? <OpenSheet {...props} /> : null;
}

const useStyles = createStyles(({ colors }) => ({
    scrim: { ...StyleSheet.absoluteFill, backgroundColor: palette.scrim },
    backdrop: { outlineStyle: 'solid', outlineWidth: 0 },
    fill: { flex: 1 },
    sheet: {
        flexShrink: 1,
        borderTopLeftRadius: radii.leadCard,
        borderTopRightRadius: radii.leadCard,
        backgroundColor: colors.surface
    },
    header: {
        gap: spacing.xs,
        paddingTop: spacing.sm,
        paddingBottom: spacing.xs,
        paddingLeft: spacing.lg,
        paddingRight: 10
    },
    handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: radii.pill, backgroundColor: colors.control },
    content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
    footer: {
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        borderTopWidth: 1,
        borderTopColor: colors.border
    }
}));
