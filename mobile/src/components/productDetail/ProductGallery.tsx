import { palette, radii, spacing } from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useServerUrl } from '../../hooks/useServerUrl';
import { createStyles } from '../../hooks/useTheme';
import { ProductImage } from '../product';
import { Chip, Icon, ImageViewer, Text, Touchable } from '../ui';

export const GALLERY_HEIGHT = 216;

export function ProductGallery({ imageUrls }: { imageUrls: string[] }): ReactNode {
    const { t } = useTranslation('catalog');
    const styles = useStyles();
    const getServerUrl = useServerUrl();
    const { width } = useWindowDimensions();
    const [visibleIndex, setVisibleIndex] = useState(0);
    const [zoomedIndex, setZoomedIndex] = useState<number | null>(null);
    return (
        <View>
            {imageUrls.length === 0 ? (
                <View style={styles.placeholder}>
                    <Icon name="image-outline" size={40} color="muted" />
                    <Text variant="caption" color="muted">
                        {t('product.noImage')}
                    </Text>
                </View>
            ) : (
                <ScrollView
                    horizontal
                    pagingEnabled
                    showsHorizontalScrollIndicator={false}
                    scrollEventThrottle={32}
                    onScroll={({ nativeEvent }) => setVisibleIndex(Math.round(nativeEvent.contentOffset.x / width))}
                    style={styles.pages}
                >
                    {imageUrls.map((imageUrl, index) => (
                        <Touchable
                            key={imageUrl}
                            aria-label={t('product.zoomImage', { position: index + 1 })}
                            onPress={() => setZoomedIndex(index)}
                        >
                            <ProductImage
                                imageUrl={imageUrl}
                                variant="original"
                                size={GALLERY_HEIGHT}
                                style={[styles.image, { width }]}
                            />
                        </Touchable>
                    ))}
                </ScrollView>
            )}
            <Chip tone="gold" icon="shield-checkmark" label={t('product.genuine')} style={styles.genuineChip} />
            {imageUrls.length > 1 && (
                <View style={styles.counter}>
                    <Text variant="caption" weight="semibold">
                        {Math.min(visibleIndex + 1, imageUrls.length)}/{imageUrls.length}
                    </Text>
                </View>
            )}
            <ImageViewer
                sources={imageUrls.map((imageUrl) => ({ uri: getServerUrl(imageUrl) }))}
                openIndex={zoomedIndex}
                onClose={() => setZoomedIndex(null)}
            />
        </View>
    );
}

const useStyles = createStyles(({ colors }) => ({
    pages: { backgroundColor: palette.artBackground },
    image: { borderRadius: 0 },
    placeholder: {
        alignItems: 'center',
        gap: spacing.xs,
        paddingTop: spacing.xxl,
        paddingBottom: 48,
        backgroundColor: colors.inset
    },
    genuineChip: { position: 'absolute', left: spacing.lg, bottom: spacing.md },
    counter: {
        position: 'absolute',
        right: spacing.lg,
        bottom: spacing.md,
        paddingHorizontal: 10,
        paddingVertical: spacing.xs,
        borderRadius: radii.pill,
        backgroundColor: colors.surface
    }
}));
