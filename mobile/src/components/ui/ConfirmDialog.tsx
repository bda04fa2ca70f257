import { palette, radii, spacing } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useEntrance } from '../../hooks/useEntrance';
import { createStyles } from '../../hooks/useTheme';
import { closeDialog, type ConfirmOptions } from '../../stores/dialogStore';
import { Button } from './Button';
import { IconCircle } from './IconCircle';
import { Stack } from './Layout';
import { Text } from './Text';

export function ConfirmDialog({ title, message, confirmLabel, cancelLabel, isDestructive }: ConfirmOptions): ReactNode {
    const { t } = useTranslation('ui');
    const styles = useStyles();
    const entranceProgress = useEntrance();
    const entranceStyle = useAnimatedStyle(() => ({ opacity: entranceProgress.get() }));
    return (
        <Animated.View role="alertdialog" aria-modal aria-label={title} style={[styles.scrim, entranceStyle]}>
            <ScrollView style={styles.dialog} contentContainerStyle={styles.content} alwaysBounceVertical={false}>
                <Stack align="center" gap="sm">
                    <IconCircle
                        icon={isDestructive ? 'warning-outline' : 'help'}
                        tone={isDestructive ? 'red' : 'brand'}
                        size={56}
                    />
                    <Text role="heading" variant="title" align="center">
                        {title}
                    </Text>
                    {message ? (
                        <Text color="secondary" align="center">
                            {message}
                        </Text>
                    ) : null}
                </Stack>
                <Stack gap="sm">
                    <Button
                        label={confirmLabel}
                        variant={isDestructive ? 'danger' : 'primary'}
                        onPress={() => closeDialog(true)}
                    />
                    <Button
                        label={cancelLabel ?? t('cancel')}
                        variant="tonal"
                        tone="neutral"
                        onPress={() => closeDialog(false)}
                    />
                </Stack>
            </ScrollView>
        </Animated.View>
    );
}

const useStyles = createStyles(({ colors }) => ({
    scrim: {
        ...StyleSheet.absoluteFill,
        alignItems: 'center',
        justifyContent: 'center',
        padding: spacing.xl,
        backgroundColor: palette.scrim
    },
    dialog: {
        flexGrow: 0,
        width: '100%',
        maxWidth: 340,
        maxHeight: '90%',
        borderRadius: radii.leadCard,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface
    },
    content: { gap: 20, padding: 20 }
}));
