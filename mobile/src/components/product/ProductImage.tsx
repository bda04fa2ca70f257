import { palette, radii, type ImageVariant } from '@kho-zin/contract';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useServerImage } from '../../hooks/useServerImage';
import { createStyles } from '../../hooks/useTheme';
import { Icon } from '../ui';

const MAX_FALLBACK_ICON_SIZE = 72;

interface ProductImageProps {
    /** Server-relative. */
    imageUrl: string | null;
    /** The side of the square; `style` can override the width. */
    size?: number;
    variant?: ImageVariant;
    style?: StyleProp<ViewStyle>;
}

export function ProductImage({ imageUrl, size = 88, variant = 'thumbnail', style }: ProductImageProps): ReactNode {
    const styles = useStyles();
    const imageProps = useServerImage(imageUrl, variant);
    const shape = { width: size, height: size, borderRadius: Math.min(radii.field, size / 5) };
    return (
        <View aria-hidden style={[styles.frame, imageProps && styles.artFrame, shape, style]}>
            {imageProps ? (
                <>
                    <Image {...imageProps} contentFit="contain" style={styles.image} />
                    {/* Part pictures have a white ground; tinting it with the frame makes one even tile. */}
                    <View style={styles.tint} />
                </>
            ) : (
                <View style={styles.fallback}>
                    <Icon name="cog-outline" size={Math.min(size * 0.55, MAX_FALLBACK_ICON_SIZE)} color="muted" />
                </View>
            )}
        </View>
    );
}

const useStyles = createStyles(({ colors }) => ({
    frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.inset },
    artFrame: { backgroundColor: palette.white },
    tint: { ...StyleSheet.absoluteFill, backgroundColor: palette.artOverlay },
    image: { width: '100%', height: '100%' },
    fallback: { opacity: 0.5 }
}));
