import { radii, spacing } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../../hooks/useTheme';
import { ProductImage } from '../../product';
import { Icon, Stack, Text, Touchable, type IconName } from '../../ui';

const IMAGE_SIZE = 64;

interface CardFrameProps {
    imageUrl: string | null;
    title: string;
    caption: string;
    onPress: () => void;
    /** Further lines under the caption. */
    children: ReactNode;
    footer?: ReactNode;
}

export function CardFrame({ imageUrl, title, caption, onPress, children, footer }: CardFrameProps): ReactNode {
    const styles = useStyles();
    return (
        <View testID="chat-card" style={styles.frame}>
            <Touchable onPress={onPress} style={styles.summary}>
                <ProductImage imageUrl={imageUrl} size={IMAGE_SIZE} />
                <Stack flex>
                    <Text variant="subheading" weight="semibold" numberOfLines={2}>
                        {title}
                    </Text>
                    <Text variant="caption" color="muted" numberOfLines={2}>
                        {caption}
                    </Text>
                    {children}
                </Stack>
            </Touchable>
            {footer}
        </View>
    );
}

interface CardButtonProps {
    icon: IconName;
    label: string;
    onPress: () => void;
}

export function CardButton({ icon, label, onPress }: CardButtonProps): ReactNode {
    const styles = useStyles();
    return (
        <Touchable aria-label={label} onPress={onPress} style={styles.buttonTarget}>
            <View style={styles.button}>
                <Icon name={icon} size={17} color="brand" />
                <Text variant="subheading" color="brand" style={styles.buttonLabel}>
                    {label}
                </Text>
            </View>
        </Touchable>
    );
}

const useStyles = createStyles(({ colors }) => ({
    frame: {
        paddingHorizontal: spacing.sm,
        paddingVertical: spacing.xs,
        borderRadius: radii.field,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface
    },
    summary: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: spacing.xs },
    buttonTarget: { paddingVertical: spacing.xs },
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        minHeight: 36,
        paddingHorizontal: spacing.sm,
        borderRadius: radii.field,
        backgroundColor: colors.brandWash
    },
    buttonLabel: { flexShrink: 1 }
}));
